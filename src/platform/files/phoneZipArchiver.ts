import { Mutex } from "async-mutex";
import { File } from "expo-file-system";
import { BEST_SPEED, listContents, unzip, zip } from "react-native-zip-archive";

import type { ZipArchiver, ZipEntry } from "../../types/adapters/files";
import { AppError } from "../../types/errors";
import {
  assertStorageNotFull,
  createDirectory,
  createParentDirectory,
  writeThroughStagingFile,
} from "./fileEntries";
import { encodePath, getStorageUri, MEDIA_PARENT_URI } from "./storageUris";

/** `storedName` is the archive's own spelling of `name`: iOS writes decomposed Unicode. */
type StoredEntry = ZipEntry & { storedName: string };

// The library's progress and cancellation state is global.
const mutex = new Mutex();

export const phoneZipArchiver: ZipArchiver = {
  createArchive: (archivePath, { contentDirectory, includesMedia }) =>
    mutex.runExclusive(() =>
      writeThroughStagingFile(getStorageUri(archivePath), (stagingUri) => {
        const sourceUris = [getStorageUri(contentDirectory)];
        if (includesMedia) sourceUris.push(MEDIA_PARENT_URI);
        sourceUris.forEach(createDirectory);
        return zip(sourceUris.map(getNativePath), getNativePath(stagingUri), {
          compressionLevel: BEST_SPEED,
        });
      }),
    ),

  async listEntries(archivePath) {
    const entries = await mutex.runExclusive(() => readEntries(archivePath));
    return entries.map(({ name, sizeBytes }) => ({ name, sizeBytes }));
  },

  extractEntries: (archivePath, entryNames, outputDirectory) =>
    mutex.runExclusive(async () => {
      const outputUri = getStorageUri(outputDirectory);
      await extractPaths(archivePath, entryNames, outputUri);
      for (const entry of await readEntries(archivePath)) {
        if (entry.name !== entry.storedName) await renameExtractedFile(entry, outputUri);
      }
    }),
};

/** The library strips "file://" without decoding the rest. */
function getNativePath(uri: string): string {
  return decodeURIComponent(uri.slice("file://".length));
}

function createCorruptArchiveError(archivePath: string, cause: unknown): AppError {
  return new AppError("backup_corrupt", `archivePath ${archivePath} is not a valid zip`, {}, cause);
}

async function readEntries(archivePath: string): Promise<StoredEntry[]> {
  try {
    return (await listContents(getNativePath(getStorageUri(archivePath))))
      .filter(({ isDirectory }) => !isDirectory)
      .map(({ path, size }) => ({
        name: path.normalize("NFC"),
        storedName: path,
        sizeBytes: size,
      }));
  } catch (error) {
    throw createCorruptArchiveError(archivePath, error);
  }
}

async function extractPaths(archivePath: string, entries: string[], outputUri: string) {
  try {
    await unzip(getNativePath(getStorageUri(archivePath)), getNativePath(outputUri), { entries });
  } catch (error) {
    assertStorageNotFull(error);
    throw createCorruptArchiveError(archivePath, error);
  }
}

/** Android distinguishes the composed and decomposed spellings of a name; iOS does not. */
async function renameExtractedFile({ name, storedName }: StoredEntry, outputUri: string) {
  const source = new File(`${outputUri}/${encodePath(storedName)}`);
  const target = new File(`${outputUri}/${encodePath(name)}`);
  if (!source.exists || target.exists) return;
  createParentDirectory(target.uri);
  await source.move(target);
}
