import fs from "node:fs";
import os from "node:os";
import path from "node:path";

/** Under a test runner, `test/setup/temporaryRoot.js` deletes the directory after the run. */
export function createTemporaryDirectory(): string {
  return fs.mkdtempSync(path.join(process.env.TUCKLEAF_TEMPORARY_ROOT ?? os.tmpdir(), "tuckleaf-"));
}
