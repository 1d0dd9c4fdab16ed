import {
  deleteBackupAttempt,
  selectBackupAttempt,
  upsertBackupAttempt,
} from "../../database/backup/backupAttempts";
import type { Dependencies } from "../../types/dependencies";
import { describeError } from "../describeError";
import { DAY_MS, HOUR_MS } from "../limits";
import { createBackup, listAutomaticBackups } from "./localBackups";
import { cleanUpInterruptedOperation } from "./storageOperation";

const INTERVALS_MS = { daily: DAY_MS, weekly: 7 * DAY_MS };
const RETRY_DELAY_MS = HOUR_MS;

/** Creates a backup if one is due. One that failed or was killed is retried after RETRY_DELAY_MS. */
export async function runAutomaticBackup(dependencies: Dependencies): Promise<void> {
  const { database, getNow, notifyChange } = dependencies;
  await cleanUpInterruptedOperation(dependencies);
  if (!(await isBackupDue(dependencies))) return;
  const startedAt = getNow();
  await upsertBackupAttempt(database, { startedAt, lastError: null });
  try {
    await createBackup(dependencies, "automatic");
  } catch (error) {
    await upsertBackupAttempt(database, { startedAt, lastError: describeError(error) });
    notifyChange({ table: "backupRecords" });
    throw error;
  }
  await deleteBackupAttempt(database);
}

/** Returns why the latest automatic backup failed, in the user's words, or null if it did not. */
export async function getAutomaticBackupError({ database }: Dependencies): Promise<string | null> {
  return (await selectBackupAttempt(database))?.lastError ?? null;
}

async function isBackupDue({ database, settingsReader, getNow }: Dependencies): Promise<boolean> {
  const { automaticBackup } = await settingsReader.readSettings();
  if (automaticBackup === "off") return false;
  // With Math.abs, a timestamp from a clock that was far ahead does not suspend backups.
  const hasElapsed = (durationMs: number, timestamp = -Infinity) =>
    Math.abs(getNow() - timestamp) >= durationMs;
  const [latestBackup] = await listAutomaticBackups(database);
  return (
    hasElapsed(INTERVALS_MS[automaticBackup], latestBackup?.createdAt) &&
    hasElapsed(RETRY_DELAY_MS, (await selectBackupAttempt(database))?.startedAt)
  );
}
