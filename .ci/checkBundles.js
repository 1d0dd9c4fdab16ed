// Checks the output of `npm run build`. Usage: node .ci/checkBundles.js [OUTPUT_DIRECTORY]
const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const path = require("node:path");

const PROJECT_ROOT = path.resolve(__dirname, "..");
const PLATFORMS = ["ios", "android"];
const HERMES_MAGIC = Buffer.from("c61fbc03c103191f", "hex");
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|bench)\//;

function listFiles(directory, extension) {
  if (!fs.existsSync(directory)) return [];
  return fs
    .readdirSync(directory, { recursive: true })
    .filter((name) => name.endsWith(extension))
    .map((name) => path.join(directory, name));
}

function readSources(sourceMapPath) {
  const { sources } = JSON.parse(fs.readFileSync(sourceMapPath, "utf8"));
  return sources.map((source) => source.replace(PROJECT_ROOT, "").replaceAll("\\", "/"));
}

function findBundleErrors(outputDirectory, platform) {
  const [bundlePath] = listFiles(path.join(outputDirectory, "_expo/static/js", platform), ".hbc");
  if (!bundlePath) return [`${outputDirectory} has no Hermes bundle for platform ${platform}`];
  if (!fs.readFileSync(bundlePath).subarray(0, HERMES_MAGIC.length).equals(HERMES_MAGIC)) {
    return [`${bundlePath} is not Hermes bytecode`];
  }
  // Without the entry file in this form, DEVELOPMENT_SOURCE_PATTERN could never match.
  const sourceMapPath = `${bundlePath}.map`;
  const hasEntry =
    fs.existsSync(sourceMapPath) && readSources(sourceMapPath).includes("/index.tsx");
  return hasEntry ? [] : [`${sourceMapPath} is missing or does not name /index.tsx`];
}

/** Includes the source maps of DOM components. */
function findSourceErrors(outputDirectory) {
  return listFiles(outputDirectory, ".map").flatMap((sourceMapPath) =>
    readSources(sourceMapPath)
      .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
      .map((source) => `${sourceMapPath} names the development source ${source}`),
  );
}

/** The command exits with status 0 even when it finds duplicates. */
function findDuplicateModuleErrors() {
  const commandPath = require.resolve("expo/bin/autolinking");
  const output = execFileSync(process.execPath, [commandPath, "verify", "--json"], {
    cwd: PROJECT_ROOT,
  });
  return JSON.parse(output).duplicates.map(
    ({ name }) => `native module ${name} is installed more than once`,
  );
}

const outputDirectory = path.resolve(process.argv[2] ?? path.join(PROJECT_ROOT, "dist"));
const errors = [
  ...PLATFORMS.flatMap((platform) => findBundleErrors(outputDirectory, platform)),
  ...findSourceErrors(outputDirectory),
  ...findDuplicateModuleErrors(),
];
if (errors.length > 0) {
  console.error(errors.join("\n"));
  process.exitCode = 1;
} else {
  console.log("Both Hermes bundles exist, without development code or duplicate native modules.");
}
