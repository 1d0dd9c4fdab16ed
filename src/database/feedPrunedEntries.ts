import type { SqlExecutor } from "../types/adapters/database";
import type { StoredEntryKey } from "../types/feeds";
import { ENTRY_KEY_COLUMNS } from "./feedArticles";
import { insertRows } from "./parameters";

const PRUNABLE_ROW_IDS = `SELECT rowId FROM feedArticles
  WHERE fetchedAt < ? AND savedItemId IS NULL ORDER BY fetchedAt, rowId LIMIT ?`;

export async function hasPrunableArticles(executor: SqlExecutor, cutoff: number): Promise<boolean> {
  return (await executor.getFirstRow(PRUNABLE_ROW_IDS, [cutoff, 1])) !== null;
}

/** Replaces up to `limit` unsaved articles that were fetched before `cutoff` with their keys. */
export async function pruneArticleRows(
  transaction: SqlExecutor,
  { cutoff, limit, now }: { cutoff: number; limit: number; now: number },
): Promise<number> {
  const columns = [...ENTRY_KEY_COLUMNS, "feedId"].join(", ");
  await transaction.runStatement(
    `INSERT OR REPLACE INTO feedPrunedEntries (${columns}, lastSeenAt)
     SELECT ${columns}, ? FROM feedArticles WHERE rowId IN (${PRUNABLE_ROW_IDS})`,
    [now, cutoff, limit],
  );
  return transaction.runStatement(`DELETE FROM feedArticles WHERE rowId IN (${PRUNABLE_ROW_IDS})`, [
    cutoff,
    limit,
  ]);
}

export async function upsertPrunedEntries(
  executor: SqlExecutor,
  entries: (Omit<StoredEntryKey, "isPruned"> & { feedId: string; lastSeenAt: number })[],
): Promise<void> {
  const columns = [...ENTRY_KEY_COLUMNS, "feedId", "lastSeenAt"] as const;
  const assignments = columns.map((column) => `${column} = excluded.${column}`);
  const conflictClause = `ON CONFLICT (id) DO UPDATE SET ${assignments.join(", ")}`;
  await insertRows(executor, "feedPrunedEntries", columns, entries, conflictClause);
}

export async function deletePrunedEntries(executor: SqlExecutor, feedId: string, cutoff: number) {
  await executor.runStatement("DELETE FROM feedPrunedEntries WHERE feedId = ? AND lastSeenAt < ?", [
    feedId,
    cutoff,
  ]);
}
