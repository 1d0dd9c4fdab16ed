import { unzipSync, zipSync } from "fflate";

import type { FileStore, ZipArchiver } from "../../src/types/adapters/files";
import { AppError } from "../../src/types/errors";

export type ListableFileStore = FileStore & { listAllFiles: (directory: string) => string[] };

export function createNodeZipArchiver(fileStore: ListableFileStore): ZipArchiver {
  async function readEntries(archivePath: string) {
    const bytes = await fileStore.readBytes(archivePath);
    try {
      return Object.entries(unzipSync(bytes)).filter(([name]) => !name.endsWith("/"));
    } catch (error) {
      throw new AppError("backup_corrupt", `archivePath ${archivePath} is not a zip`, {}, error);
    }
  }

  return {
    async createArchive(archivePath, { contentDirectory, includesMedia }) {
      const entries: Record<string, Uint8Array> = {};
      for (const path of fileStore.listAllFiles(contentDirectory)) {
        entries[path.slice(contentDirectory.length + 1)] = await fileStore.readBytes(path);
      }
      for (const path of includesMedia ? fileStore.listAllFiles("media") : []) {
        entries[path] = await fileStore.readBytes(path);
      }
      await fileStore.writeBytes(archivePath, zipSync(entries, { level: 1 }));
    },
    listEntries: async (archivePath) =>
      (await readEntries(archivePath)).map(([name, bytes]) => ({ name, sizeBytes: bytes.length })),
    async extractEntries(archivePath, entryNames, outputDirectory) {
      for (const [name, bytes] of await readEntries(archivePath)) {
        if (entryNames.some((entryName) => `${name}/`.startsWith(`${entryName}/`)))
          await fileStore.writeBytes(`${outputDirectory}/${name}`, bytes);
      }
    },
  };
}
