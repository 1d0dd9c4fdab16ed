import type { ExternalFile } from "../../types/adapters/files";
import type { Dependencies } from "../../types/dependencies";
import { AppError } from "../../types/errors";
import { TEMPORARY_DIRECTORY } from "./storagePaths";

type FileDependencies = Pick<Dependencies, "fileStore" | "logger" | "createUuid">;

export function assertFileSize(name: string, sizeBytes: number | null, maxBytes: number): void {
  if (sizeBytes !== null && sizeBytes > maxBytes) {
    throw new AppError("file_too_large", `sizeBytes ${sizeBytes} exceeds maxBytes ${maxBytes}`, {
      name,
      maxBytes,
    });
  }
}

export async function assertFreeSpace({ fileStore }: FileDependencies, requiredBytes: number) {
  const availableBytes = await fileStore.getAvailableBytes();
  if (availableBytes !== null && requiredBytes > availableBytes) {
    throw new AppError(
      "storage_full",
      `requiredBytes ${requiredBytes} exceeds availableBytes ${availableBytes}`,
    );
  }
}

/** Copies `file` to `path` and returns its size. After a failure, the caller discards `path`. */
export async function copyExternalFile(
  dependencies: FileDependencies,
  file: ExternalFile,
  path: string,
  maxBytes: number,
): Promise<number> {
  assertFileSize(file.name, file.sizeBytes, maxBytes);
  await assertFreeSpace(dependencies, file.sizeBytes ?? 0);
  const sizeBytes = await dependencies.fileStore.copyFromUri(file.uri, path);
  // A content provider can omit or misreport the size.
  assertFileSize(file.name, sizeBytes, maxBytes);
  return sizeBytes;
}

/** Deletes a path that no row names. A failure is only logged, because cleanup deletes it later. */
export async function discardPath({ fileStore, logger }: FileDependencies, path: string) {
  try {
    await fileStore.deletePath(path);
  } catch (error) {
    logger.logWarning(`deletePath failed for path ${path}`, error);
  }
}

/** Passes a new temporary directory path to `callback`, and discards the directory afterwards. */
export async function runInTemporaryDirectory<Result>(
  dependencies: FileDependencies,
  callback: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = `${TEMPORARY_DIRECTORY}/${dependencies.createUuid()}`;
  try {
    return await callback(directory);
  } finally {
    await discardPath(dependencies, directory);
  }
}

/** Reads a picked file through a copy, because Android cannot open every content URI directly. */
export function readExternalFile(
  dependencies: FileDependencies,
  file: ExternalFile,
  maxBytes: number,
): Promise<Uint8Array> {
  return runInTemporaryDirectory(dependencies, async (directory) => {
    const path = `${directory}/input`;
    await copyExternalFile(dependencies, file, path, maxBytes);
    return dependencies.fileStore.readBytes(path);
  });
}
