import {
  deleteBackupRecords,
  insertBackupRecord,
  selectBackupRecords,
} from "../../database/backup/backupRecords";
import { insertCleanupCandidates } from "../../database/backup/cleanupCandidates";
import type { SqlExecutor } from "../../types/adapters/database";
import type { BackupKind, BackupRecord, ProgressListener } from "../../types/backup";
import type { Dependencies } from "../../types/dependencies";
import { AppError } from "../../types/errors";
import { BACKUPS_DIRECTORY } from "../files/storagePaths";
import { runStorageOperation } from "./storageOperation";
import { type ArchiveOptions, writeArchive } from "./writeArchive";

export const MAX_AUTOMATIC_BACKUPS = 5;

/** Returns the newest backup first. */
export function listBackups({ database }: Dependencies): Promise<BackupRecord[]> {
  return selectBackupRecords(database);
}

export async function listAutomaticBackups(executor: SqlExecutor): Promise<BackupRecord[]> {
  return (await selectBackupRecords(executor)).filter((record) => record.kind === "automatic");
}

export async function requireBackup(executor: SqlExecutor, backupId: string) {
  const record = (await selectBackupRecords(executor)).find(({ id }) => id === backupId);
  if (!record) throw new AppError("not_found", `backupId ${backupId} does not exist`);
  return record;
}

/** Old automatic backups are deleted in the transaction that records the verified new one. */
export async function createBackup(
  dependencies: Dependencies,
  kind: "manual" | "automatic",
  onProgress?: ProgressListener,
): Promise<BackupRecord> {
  const backup = await runStorageOperation(dependencies, async (directory) => {
    const { database } = dependencies;
    const targetPath = await reserveBackupPath(dependencies);
    const options = { kind, directory, targetPath, onProgress };
    const { record } = await writeBackupFile(dependencies, database, options);
    await database.runTransaction(async (transaction) => {
      await insertBackupRecord(transaction, record);
      const automaticBackups = await listAutomaticBackups(transaction);
      await releaseBackups(transaction, automaticBackups.slice(MAX_AUTOMATIC_BACKUPS));
    });
    return record;
  });
  dependencies.notifyChange({ table: "backupRecords" });
  return backup;
}

export async function deleteBackup(dependencies: Dependencies, backupId: string): Promise<void> {
  await runStorageOperation(dependencies, () =>
    dependencies.database.runTransaction(async (transaction) =>
      releaseBackups(transaction, [await requireBackup(transaction, backupId)]),
    ),
  );
  dependencies.notifyChange({ table: "backupRecords" });
}

/** Returns a new path whose file the storage operation deletes unless a record names it. */
export async function reserveBackupPath({ database, createUuid }: Dependencies): Promise<string> {
  const path = `${BACKUPS_DIRECTORY}/${createUuid()}.zip`;
  await insertCleanupCandidates(database, [path]);
  return path;
}

/** Returns the unsaved record of the new file, and the media paths that the library names. */
export async function writeBackupFile(
  dependencies: Dependencies,
  executor: SqlExecutor,
  options: ArchiveOptions & { kind: BackupKind },
): Promise<{ record: BackupRecord; mediaPaths: string[] }> {
  const { fileStore, createUuid, getNow } = dependencies;
  const { kind, targetPath: path } = options;
  const createdAt = getNow();
  const { itemCount, mediaPaths } = await writeArchive(dependencies, executor, options);
  const sizeBytes = (await fileStore.getInfo(path))?.sizeBytes ?? 0;
  return { record: { id: createUuid(), path, kind, createdAt, itemCount, sizeBytes }, mediaPaths };
}

async function releaseBackups(transaction: SqlExecutor, records: BackupRecord[]): Promise<void> {
  const paths = records.map((record) => record.path);
  await insertCleanupCandidates(transaction, paths);
  await deleteBackupRecords(transaction, paths);
}
