import { spawnSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { expect, it } from "vitest";

import { createTemporaryDirectory } from "../temporaryDirectories";

const SCRIPT_PATH = path.resolve(__dirname, "../../.ci/checkBundles.js");

function checkBundles({
  platforms = ["ios", "android"],
  content = Buffer.from("c61fbc03c103191f62000000", "hex"),
  sources = ["/index.tsx"],
}) {
  const outputDirectory = createTemporaryDirectory();
  for (const platform of platforms) {
    const directory = path.join(outputDirectory, "_expo/static/js", platform);
    fs.mkdirSync(directory, { recursive: true });
    fs.writeFileSync(path.join(directory, "index.hbc"), content);
    fs.writeFileSync(path.join(directory, "index.hbc.map"), JSON.stringify({ sources }));
  }
  return spawnSync(process.execPath, [SCRIPT_PATH, outputDirectory], { encoding: "utf8" });
}

it("accepts a library's own dev directory", () => {
  const result = checkBundles({ sources: ["/index.tsx", "/node_modules/a/dev/b.js"] });

  expect(result).toMatchObject({ status: 0, stderr: "" });
});

it.each([
  [{ platforms: ["ios"] }, "no Hermes bundle for platform android"],
  [{ content: Buffer.from("var a") }, "is not Hermes bytecode"],
  [{ sources: [] }, "does not name /index.tsx"],
  [{ sources: ["/index.tsx", "/dev/a.ts"] }, "development source /dev/a.ts"],
  [{ sources: ["/index.tsx", "/test/a.ts"] }, "development source /test/a.ts"],
  [{ sources: ["/index.tsx", "/bench/a.ts"] }, "development source /bench/a.ts"],
])("fails for %j", (output, message) => {
  expect(checkBundles(output)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(message),
  });
});
