const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");

/** Gives this process and its workers one temporary directory, which is deleted on exit. */
module.exports = function createTemporaryRoot() {
  const rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "tuckleaf-run-"));
  process.env.TUCKLEAF_TEMPORARY_ROOT = rootDirectory;
  process.once("exit", () => fs.rmSync(rootDirectory, { recursive: true, force: true }));
};
