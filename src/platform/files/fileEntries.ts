import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";

import { MEGABYTE } from "../../services/limits";
import { AppError } from "../../types/errors";
import { STAGING_URI } from "./storageUris";

const STORAGE_FULL_PATTERN = /ENOSPC|no space left|out of space|enough space/i;

/** `exists` is false for an entry of the other type, so both types are tried. */
export function findEntry(uri: string): File | Directory | null {
  const file = new File(uri);
  if (file.exists) return file;
  const directory = new Directory(uri);
  return directory.exists ? directory : null;
}

export function listEntries(directoryUri: string): (File | Directory)[] {
  const directory = new Directory(directoryUri);
  return directory.exists ? directory.list() : [];
}

export function listFiles(directoryUri: string): File[] {
  return listEntries(directoryUri).filter((entry) => entry instanceof File);
}

export function createDirectory(uri: string): void {
  new Directory(uri).create({ intermediates: true, idempotent: true });
}

export function createParentDirectory(uri: string): void {
  createDirectory(uri.slice(0, uri.lastIndexOf("/")));
}

/** Throws storage_full if a full disk caused `error`. Call it before deleting partial output. */
export function assertStorageNotFull(error: unknown): void {
  // Several native errors do not name their cause. iOS can report the free space as null.
  const availableBytes = Paths.availableDiskSpace ?? Infinity;
  if (STORAGE_FULL_PATTERN.test(String(error)) || availableBytes < MEGABYTE) {
    throw new AppError(
      "storage_full",
      `write failed at availableBytes ${availableBytes}`,
      {},
      error,
    );
  }
}

/** Lets `writeFile` create a staging file, and moves that to `targetUri` only after a success. */
export async function writeThroughStagingFile(
  targetUri: string,
  writeFile: (stagingUri: string) => unknown,
): Promise<void> {
  const stagingUri = STAGING_URI + randomUUID();
  try {
    createDirectory(STAGING_URI);
    await writeFile(stagingUri);
    createParentDirectory(targetUri);
    await new File(stagingUri).move(new File(targetUri), { overwrite: true });
  } catch (error) {
    assertStorageNotFull(error);
    throw error;
  } finally {
    findEntry(stagingUri)?.delete();
  }
}
