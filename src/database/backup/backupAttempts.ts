import type { SqlExecutor } from "../../types/adapters/database";
import type { BackupAttempt } from "../../types/backup";

export function selectBackupAttempt(executor: SqlExecutor): Promise<BackupAttempt | null> {
  return executor.getFirstRow("SELECT startedAt, lastError FROM backupAttempts");
}

export async function upsertBackupAttempt(executor: SqlExecutor, attempt: BackupAttempt) {
  await executor.runStatement(
    "INSERT OR REPLACE INTO backupAttempts (id, startedAt, lastError) VALUES (1, ?, ?)",
    [attempt.startedAt, attempt.lastError],
  );
}

export async function deleteBackupAttempt(executor: SqlExecutor): Promise<void> {
  await executor.runStatement("DELETE FROM backupAttempts");
}
