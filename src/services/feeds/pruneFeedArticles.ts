import { hasPrunableArticles, pruneArticleRows } from "../../database/feedPrunedEntries";
import type { Dependencies } from "../../types/dependencies";
import { DAY_MS } from "../limits";

export const RETENTION_MS = 90 * DAY_MS;

// Other queries run between two batches.
const PRUNE_BATCH_SIZE = 1000;

/** Deletes the unsaved articles that were fetched over RETENTION_MS ago, and returns their count. */
export async function pruneFeedArticles({
  database,
  getNow,
  notifyChange,
}: Pick<Dependencies, "database" | "getNow" | "notifyChange">): Promise<number> {
  const now = getNow();
  const cutoff = now - RETENTION_MS;
  let prunedCount = 0;
  while (await hasPrunableArticles(database, cutoff)) {
    prunedCount += await database.runTransaction((transaction) =>
      pruneArticleRows(transaction, { cutoff, limit: PRUNE_BATCH_SIZE, now }),
    );
  }
  if (prunedCount > 0) notifyChange({ table: "feedArticles" });
  return prunedCount;
}
