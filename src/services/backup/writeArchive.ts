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

/**
 * Writes the library and its media to a zip, which appears at `targetPath` only once it is verified.
 * If a file that the library names has been deleted, the zip is written again without that name.
 */
export async function writeArchive(
  dependencies: Dependencies,
  executor: SqlExecutor,
  { directory, targetPath, onProgress }: ArchiveOptions,
): Promise<LibrarySummary> {
  const { fileStore, zipArchiver } = dependencies;
  const contentDirectory = `${directory}/content`;
  const archivePath = `${directory}/output.zip`;
  const path = `${contentDirectory}/${LIBRARY_FILE_NAME}`;
  const lostPaths = new Set<string>();

  for (let attemptCount = 0; attemptCount < MAX_ATTEMPTS; attemptCount += 1) {
    const summary = await writeLibraryJson(dependencies, executor, { path, lostPaths, onProgress });
    onProgress?.({ step: "compressing", fraction: null });
    await zipArchiver.createArchive(archivePath, { contentDirectory, includesMedia: true });
    await fileStore.deletePath(contentDirectory);

    const missingPaths = await findMissingMedia(dependencies, archivePath, summary);
    if (missingPaths.length === 0) {
      await fileStore.movePath(archivePath, targetPath);
      return summary;
    }
    await fileStore.deletePath(archivePath);
    for (const missingPath of missingPaths) {
      if (!(await fileStore.getInfo(missingPath))) lostPaths.add(missingPath);
    }
  }
  throw new AppError("backup_unverified", `media is missing after ${MAX_ATTEMPTS} attempts`);
}

/** Throws backup_unverified unless the archive opens and holds all of library.json. */
async function findMissingMedia(
  { zipArchiver }: Dependencies,
  archivePath: string,
  { sizeBytes, mediaPaths }: LibrarySummary,
): Promise<string[]> {
  const entries = await zipArchiver.listEntries(archivePath).catch((error: unknown) => {
    if (hasErrorCode(error, "backup_corrupt")) return [];
    throw error;
  });
  const entrySizes = new Map(entries.map((entry) => [getEntryKey(entry.name), entry.sizeBytes]));
  if (entrySizes.get(LIBRARY_FILE_NAME) !== sizeBytes) {
    throw new AppError("backup_unverified", `${LIBRARY_FILE_NAME} lacks sizeBytes ${sizeBytes}`);
  }
  return mediaPaths.filter((path) => !entrySizes.has(getEntryKey(path)));
}
