import { insertBackupRecord } from "../../database/backup/backupRecords";
import { insertCleanupCandidates } from "../../database/backup/cleanupCandidates";
import { deleteLibraryRows } from "../../database/backup/libraryTables";
import type { ExternalFile } from "../../types/adapters/files";
import type { ProgressListener } from "../../types/backup";
import type { Dependencies } from "../../types/dependencies";
import { AppError } from "../../types/errors";
import type { Settings } from "../../types/settings";
import { copyPickedFile, openArchive } from "./archives";
import { requireBackup, reserveBackupPath, writeBackupFile } from "./localBackups";
import { mergeBackup, notifyAllTables } from "./mergeBackup";
import { openBackup } from "./openBackup";
import { runStorageOperation } from "./storageOperation";

export type RestoreSource = { backupId: string } | { file: ExternalFile };

/** The caller applies `settings`. */
export type RestoreResult = { itemCount: number; settings: Settings };

/** Validates the backup, makes a safety backup, then replaces the library in one transaction. */
export function restoreLibrary(
  dependencies: Dependencies,
  source: RestoreSource,
  onProgress?: ProgressListener,
): Promise<RestoreResult> {
  return runStorageOperation(dependencies, async (directory) => {
    const archivePath = await getArchivePath(dependencies, source, directory);
    const archive = await openArchive(dependencies, archivePath, directory);
    const backup = await openBackup(dependencies, archive, onProgress);
    const targetPath = await reserveBackupPath(dependencies);

    const counts = await dependencies.database.runTransaction(async (transaction) => {
      // Inside the transaction, no save can fall between the safety backup and the deletion.
      const options = { kind: "safety" as const, directory, targetPath, onProgress };
      const { record, mediaPaths } = await writeBackupFile(dependencies, transaction, options);
      await insertBackupRecord(transaction, record);
      await insertCleanupCandidates(transaction, mediaPaths);
      onProgress?.({ step: "adding", fraction: null });
      await deleteLibraryRows(transaction);
      return mergeBackup(dependencies, transaction, backup, onProgress);
    });
    notifyAllTables(dependencies);
    return { itemCount: counts.items.addedCount, settings: backup.settings };
  });
}

async function getArchivePath(
  dependencies: Dependencies,
  source: RestoreSource,
  directory: string,
): Promise<string> {
  if ("backupId" in source) {
    const { path } = await requireBackup(dependencies.database, source.backupId);
    if (await dependencies.fileStore.getInfo(path)) return path;
    throw new AppError("not_found", `path ${path} does not exist`);
  }
  const { path, isZip } = await copyPickedFile(dependencies, source.file, directory);
  if (isZip) return path;
  throw new AppError("backup_not_recognized", `file ${source.file.name} is not a zip`);
}
