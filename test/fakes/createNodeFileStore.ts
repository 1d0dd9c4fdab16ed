import fs from "node:fs";
import path from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

import type { FileStore } from "../../src/types/adapters/files";
import { AppError } from "../../src/types/errors";

export type NodeFileStore = FileStore & {
  resolvePath: (storagePath: string) => string;
  /** Returns the sorted paths of all files under `directory`. */
  listAllFiles: (directory?: string) => string[];
};

export function createNodeFileStore(rootDirectory: string): NodeFileStore {
  function resolvePath(storagePath: string) {
    return path.join(rootDirectory, storagePath);
  }

  function prepareTarget(storagePath: string) {
    fs.mkdirSync(path.dirname(resolvePath(storagePath)), { recursive: true });
    return resolvePath(storagePath);
  }

  function listAllFiles(directory = "") {
    if (!fs.existsSync(resolvePath(directory))) return [];
    return fs
      .readdirSync(resolvePath(directory), { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => path.relative(rootDirectory, path.join(entry.parentPath, entry.name)))
      .sort();
  }

  return {
    resolvePath,
    listAllFiles,
    getUri: (storagePath) => pathToFileURL(resolvePath(storagePath)).href,
    writeBytes: async (storagePath, bytes) => fs.writeFileSync(prepareTarget(storagePath), bytes),
    appendBytes: async (storagePath, bytes) => fs.appendFileSync(prepareTarget(storagePath), bytes),
    async readBytes(storagePath, range) {
      const descriptor = fs.openSync(resolvePath(storagePath), "r");
      try {
        const bytes = new Uint8Array(range?.length ?? fs.fstatSync(descriptor).size);
        const byteCount = fs.readSync(descriptor, bytes, 0, bytes.length, range?.offset ?? 0);
        return bytes.subarray(0, byteCount);
      } finally {
        fs.closeSync(descriptor);
      }
    },
    async copyFromUri(sourceUri, storagePath) {
      if (!fs.existsSync(fileURLToPath(sourceUri))) {
        throw new AppError("file_unreadable", `sourceUri ${sourceUri} does not exist`);
      }
      fs.copyFileSync(fileURLToPath(sourceUri), prepareTarget(storagePath));
      return fs.statSync(resolvePath(storagePath)).size;
    },
    async movePath(sourcePath, targetPath) {
      if (fs.existsSync(resolvePath(targetPath)))
        throw new Error(`targetPath ${targetPath} exists`);
      fs.renameSync(resolvePath(sourcePath), prepareTarget(targetPath));
    },
    deletePath: async (storagePath) =>
      fs.rmSync(resolvePath(storagePath), { recursive: true, force: true }),
    listNames: async (directory) =>
      fs.existsSync(resolvePath(directory)) ? [...fs.readdirSync(resolvePath(directory))] : [],
    async getInfo(storagePath) {
      const stats = fs.statSync(resolvePath(storagePath), { throwIfNoEntry: false });
      if (!stats) return null;
      const filePaths = stats.isDirectory() ? listAllFiles(storagePath) : [storagePath];
      const sizeBytes = filePaths.reduce(
        (sum, file) => sum + fs.statSync(resolvePath(file)).size,
        0,
      );
      return { sizeBytes, modifiedAt: Math.floor(stats.mtimeMs) };
    },
    getAvailableBytes: async () => null,
  };
}
