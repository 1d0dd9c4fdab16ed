import type { SqlExecutor } from "../../types/adapters/database";
import type { BackupRecord } from "../../types/backup";
import { insertRows, JSON_LIST } from "../parameters";

const BACKUP_COLUMNS = ["id", "path", "kind", "createdAt", "itemCount", "sizeBytes"] as const;

/** Returns the newest record first. */
export function selectBackupRecords(executor: SqlExecutor): Promise<BackupRecord[]> {
  return executor.getRows(
    `SELECT ${BACKUP_COLUMNS.join(", ")} FROM backupRecords ORDER BY rowId DESC`,
  );
}

export async function insertBackupRecord(executor: SqlExecutor, record: BackupRecord) {
  await insertRows(executor, "backupRecords", BACKUP_COLUMNS, [record]);
}

export async function deleteBackupRecords(executor: SqlExecutor, paths: string[]) {
  await executor.runStatement(`DELETE FROM backupRecords WHERE path IN ${JSON_LIST}`, [
    JSON.stringify(paths),
  ]);
}
