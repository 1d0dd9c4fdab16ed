import { buildSync } from "esbuild";
import { execFile } from "node:child_process";
import path from "node:path";

import { createTemporaryDirectory } from "../temporaryDirectories";

const MAX_HEAP_MEGABYTES = 96;

/** Bundles `entryName`, and returns a function that runs it in a process with a capped heap. */
export function createProcessRunner(entryName) {
  const bundlePath = path.join(createTemporaryDirectory(), "child.js");
  buildSync({
    entryPoints: [path.join(__dirname, entryName)],
    outfile: bundlePath,
    bundle: true,
    platform: "node",
    external: ["better-sqlite3"],
  });
  const env = { ...process.env, NODE_PATH: path.join(__dirname, "../../node_modules") };

  return (options) =>
    new Promise((resolve) => {
      const heapFlag = `--max-old-space-size=${MAX_HEAP_MEGABYTES}`;
      const args = [heapFlag, bundlePath, JSON.stringify(options)];
      execFile(process.execPath, args, { env }, (error, stdout, stderr) =>
        resolve({ signal: error?.signal ?? null, output: `${stdout}${stderr}`.trim() }),
      );
    });
}
