import {
  deleteCleanupCandidates,
  insertCleanupCandidates,
  selectCleanupCandidates,
} from "../../database/backup/cleanupCandidates";
import type { Dependencies } from "../../types/dependencies";
import { TEMPORARY_DIRECTORY } from "../files/storagePaths";

const CLEANUP_BATCH_SIZE = 100;

/**
 * Runs `callback` under `storageMutex` with a new temporary directory. `callback` registers each
 * file as a cleanup candidate before it creates the file or removes the row that names it.
 */
export function runStorageOperation<Result>(
  dependencies: Dependencies,
  callback: (directory: string) => Promise<Result>,
): Promise<Result> {
  return dependencies.storageMutex.runExclusive(async () => {
    const directory = `${TEMPORARY_DIRECTORY}/${dependencies.createUuid()}`;
    await deleteUnreferencedFiles(dependencies);
    try {
      await insertCleanupCandidates(dependencies.database, [directory]);
      return await callback(directory);
    } finally {
      await deleteUnreferencedFiles(dependencies);
    }
  });
}

/** Deletes what a killed backup, import or restore left behind. A running one does so itself. */
export async function cleanUpInterruptedOperation(dependencies: Dependencies): Promise<void> {
  const { storageMutex } = dependencies;
  if (storageMutex.isLocked()) return;
  await storageMutex.runExclusive(() => deleteUnreferencedFiles(dependencies));
}

/** A failure is only logged, because the candidate stays registered for the next call. */
async function deleteUnreferencedFiles({ database, fileStore, logger }: Dependencies) {
  try {
    for (let cursor = ""; ;) {
      const candidates = await selectCleanupCandidates(database, cursor, CLEANUP_BATCH_SIZE);
      if (candidates.length === 0) return;
      const settledPaths = [];
      for (const { path, isReferenced } of candidates) {
        cursor = path;
        try {
          if (!isReferenced) await fileStore.deletePath(path);
          settledPaths.push(path);
        } catch (error) {
          logger.logWarning(`deletePath failed for path ${path}`, error);
        }
      }
      await deleteCleanupCandidates(database, settledPaths);
    }
  } catch (error) {
    logger.logWarning("cleanupCandidates could not be read or updated", error);
  }
}
