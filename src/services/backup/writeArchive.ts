import type { SqlExecutor } from "../../types/adapters/database";
import type { ProgressListener } from "../../types/backup";
import type { Dependencies } from "../../types/dependencies";
import { AppError, hasErrorCode } from "../../types/errors";
import { getEntryKey, LIBRARY_FILE_NAME } from "./backupFormat";
import { type LibrarySummary, writeLibraryJson } from "./writeLibraryJson";

const MAX_ATTEMPTS = 3;

export type ArchiveOptions = {
  /** A temporary directory. */
  directory: string;
  targetPath: string;
  onProgress?: ProgressListener;
};

/** Writes the library and its media to a zip, which appears at `targetPath` once it is verified. */
export async function writeArchive(
  dependencies: Dependencies,
  executor: SqlExecutor,
  { directory, targetPath, onProgress }: ArchiveOptions,
): Promise<LibrarySummary> {
  const { fileStore, zipArchiver, logger } = dependencies;
  const attemptDirectory = `${directory}/attempt`;
  const contentDirectory = `${attemptDirectory}/content`;
  const archivePath = `${attemptDirectory}/output.zip`;
  const path = `${contentDirectory}/${LIBRARY_FILE_NAME}`;
  const lostPaths = new Set<string>();

  async function runAttempt() {
    const summary = await writeLibraryJson(dependencies, executor, { path, lostPaths, onProgress });
    onProgress?.({ step: "compressing", fraction: null });
    await zipArchiver
      .createArchive(archivePath, { contentDirectory, includesMedia: true })
      .catch(rethrowAsUnverified);
    const missingPaths = await findMissingMedia(dependencies, archivePath, summary);
    for (const missingPath of missingPaths) {
      if (!(await fileStore.getInfo(missingPath))) lostPaths.add(missingPath);
    }
    if (missingPaths.length > 0) {
      throw new AppError("backup_unverified", `media path ${missingPaths[0]} has no entry`);
    }
    await fileStore.movePath(archivePath, targetPath);
    return summary;
  }

  // A file that the user deletes meanwhile fails the compression or is missing from the zip.
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await runAttempt();
    } catch (error) {
      if (attemptCount === MAX_ATTEMPTS || !hasErrorCode(error, "backup_unverified")) throw error;
      logger.logWarning(`attempt ${attemptCount} for targetPath ${targetPath} failed`, error);
    } finally {
      await fileStore.deletePath(attemptDirectory);
    }
  }
}

function rethrowAsUnverified(error: unknown): never {
  if (hasErrorCode(error, "storage_full")) throw error;
  throw new AppError("backup_unverified", "zipArchiver rejected the new archive", {}, error);
}

/** Throws backup_unverified unless the archive opens and holds all of library.json. */
async function findMissingMedia(
  { zipArchiver }: Dependencies,
  archivePath: string,
  { sizeBytes, mediaPaths }: LibrarySummary,
): Promise<string[]> {
  const entries = await zipArchiver.listEntries(archivePath).catch(rethrowAsUnverified);
  const entrySizes = new Map(entries.map((entry) => [getEntryKey(entry.name), entry.sizeBytes]));
  if (entrySizes.get(LIBRARY_FILE_NAME) !== sizeBytes) {
    throw new AppError("backup_unverified", `${LIBRARY_FILE_NAME} lacks sizeBytes ${sizeBytes}`);
  }
  return mediaPaths.filter((path) => !entrySizes.has(getEntryKey(path)));
}
