import type { SqlExecutor } from "../types/adapters/database";
import type { Watcher } from "../types/watchers";
import { insertRows } from "./parameters";

const WATCHER_COLUMNS = [
  "id",
  "url",
  "filter",
  "intervalHours",
  "collectionId",
  "status",
  "consecutiveFailures",
  "newLinkCount",
  "lastCheckedAt",
  "lastError",
  "createdAt",
] as const satisfies (keyof Watcher)[];

export function selectWatchers(executor: SqlExecutor): Promise<Watcher[]> {
  return executor.getRows(
    `SELECT ${WATCHER_COLUMNS.join(", ")} FROM watchers ORDER BY createdAt DESC`,
  );
}

export function selectWatcher(executor: SqlExecutor, watcherId: string): Promise<Watcher | null> {
  return executor.getFirstRow(`SELECT ${WATCHER_COLUMNS.join(", ")} FROM watchers WHERE id = ?`, [
    watcherId,
  ]);
}

export async function upsertWatcher(executor: SqlExecutor, watcher: Watcher): Promise<void> {
  const assignments = WATCHER_COLUMNS.map((column) => `${column} = excluded.${column}`);
  await insertRows(
    executor,
    "watchers",
    WATCHER_COLUMNS,
    [watcher],
    `ON CONFLICT (id) DO UPDATE SET ${assignments.join(", ")}`,
  );
}

export async function deleteWatcherRow(executor: SqlExecutor, watcherId: string): Promise<void> {
  await executor.runStatement("DELETE FROM watchers WHERE id = ?", [watcherId]);
}

/** Returns null until the baseline is recorded. */
export async function selectKnownLinks(executor: SqlExecutor, watcherId: string) {
  const row = await executor.getFirstRow<{ knownLinks: string | null }>(
    "SELECT knownLinks FROM watchers WHERE id = ?",
    [watcherId],
  );
  return row?.knownLinks ? (JSON.parse(row.knownLinks) as string[]) : null;
}

export async function updateKnownLinks(
  executor: SqlExecutor,
  watcherId: string,
  knownLinks: string[] | null,
) {
  await executor.runStatement("UPDATE watchers SET knownLinks = ? WHERE id = ?", [
    knownLinks && JSON.stringify(knownLinks),
    watcherId,
  ]);
}
