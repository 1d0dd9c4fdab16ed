import { Directory, File, type FileHandle, FileMode, Paths } from "expo-file-system";
import { copyAsync } from "expo-file-system/legacy";

import type { FileStore } from "../../types/adapters/files";
import { AppError } from "../../types/errors";
import {
  assertStorageNotFull,
  createParentDirectory,
  findEntry,
  listEntries,
  writeThroughStagingFile,
} from "./fileEntries";
import { getStorageUri } from "./storageUris";

export const phoneFileStore: FileStore = {
  getUri: getStorageUri,

  writeBytes: async (path, bytes) =>
    writeThroughStagingFile(getStorageUri(path), (stagingUri) => appendToFile(stagingUri, bytes)),

  appendBytes: async (path, bytes) => appendToFile(getStorageUri(path), bytes),

  async readBytes(path, range) {
    const file = new File(getStorageUri(path));
    if (!range) return file.bytes();
    return runWithHandle(file, FileMode.ReadOnly, (handle) => {
      handle.offset = range.offset;
      return handle.readBytes(range.length);
    });
  },

  async copyFromUri(sourceUri, path) {
    const targetUri = getStorageUri(path);
    await writeThroughStagingFile(targetUri, (stagingUri) => copyFile(sourceUri, stagingUri));
    return new File(targetUri).size;
  },

  async movePath(sourcePath, targetPath) {
    const source = findEntry(getStorageUri(sourcePath));
    const targetUri = getStorageUri(targetPath);
    if (!source) throw new Error(`sourcePath ${sourcePath} does not exist`);
    // `move` would put the source inside an existing directory.
    if (findEntry(targetUri)) throw new Error(`targetPath ${targetPath} exists`);
    createParentDirectory(targetUri);
    await source.move(source instanceof File ? new File(targetUri) : new Directory(targetUri));
  },

  deletePath: async (path) => findEntry(getStorageUri(path))?.delete(),

  // iOS stores names in decomposed form.
  listNames: async (directory) =>
    listEntries(getStorageUri(directory)).map((entry) => entry.name.normalize("NFC")),

  async getInfo(path) {
    const info = findEntry(getStorageUri(path))?.info();
    return info ? { sizeBytes: info.size ?? 0, modifiedAt: info.modificationTime ?? 0 } : null;
  },

  getAvailableBytes: async () => Paths.availableDiskSpace ?? null,
};

/** On a full disk, `File.write` crashes on iOS when appending, and can stop short on Android. */
function appendToFile(uri: string, bytes: Uint8Array): void {
  try {
    const file = new File(uri);
    if (!file.exists) file.create({ intermediates: true });
    runWithHandle(file, FileMode.Append, (handle) => handle.writeBytes(bytes));
  } catch (error) {
    assertStorageNotFull(error);
    throw error;
  }
}

function runWithHandle<Result>(
  file: File,
  mode: FileMode,
  callback: (handle: FileHandle) => Result,
): Result {
  const handle = file.open(mode);
  try {
    return callback(handle);
  } finally {
    handle.close();
  }
}

async function copyFile(sourceUri: string, targetUri: string): Promise<void> {
  try {
    const source = new File(sourceUri);
    const target = new File(targetUri);
    await source.copy(target);
    if (target.size > 0 || !sourceUri.startsWith("content:")) return;
    // `copy` trusts the descriptor's size, which is 0 for a pipe. `copyAsync` reads a stream.
    await copyAsync({ from: sourceUri, to: targetUri });
    if (target.size === 0 && source.size > 0) throw new Error("the copy is empty");
  } catch (error) {
    assertStorageNotFull(error);
    throw new AppError("file_unreadable", `copying sourceUri ${sourceUri} failed`, {}, error);
  }
}
