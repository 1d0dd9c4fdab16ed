import type { SqlExecutor } from "../types/adapters/database";
import type { FeedArticle, FeedScope, StoredEntryKey } from "../types/feeds";
import { getScopeCondition } from "./feedScopes";
import { insertRows, JSON_LIST } from "./parameters";

export const ENTRY_KEY_COLUMNS = [
  "id",
  "guid",
  "storyKey",
  "linkTitleHash",
  "contentHash",
  "publishedAt",
] as const;

const FIXED_COLUMNS = ["id", "feedId", "storyKey", "read", "fetchedAt", "sortAt"] as const;

const EDITABLE_COLUMNS = [
  "guid",
  "linkTitleHash",
  "contentHash",
  "publishedAt",
  "wordCount",
  "link",
  "normalizedLink",
  "title",
  "summary",
  "author",
  "imageUrl",
  "enclosureUrl",
  "enclosureType",
] as const;

/** An existing article keeps its read state and its position in the list. */
export async function upsertFeedArticles(
  executor: SqlExecutor,
  articles: Omit<FeedArticle, "savedItemId">[],
): Promise<void> {
  const assignments = EDITABLE_COLUMNS.map((column) => `${column} = excluded.${column}`);
  await insertRows(
    executor,
    "feedArticles",
    [...FIXED_COLUMNS, ...EDITABLE_COLUMNS],
    articles,
    `ON CONFLICT (id) DO UPDATE SET ${assignments.join(", ")}`,
  );
}

/** Frees the guids of `articleIds` for other rows, because SQLite checks uniqueness row by row. */
export async function releaseGuids(executor: SqlExecutor, articleIds: string[]): Promise<void> {
  if (articleIds.length === 0) return;
  await executor.runStatement(`UPDATE feedArticles SET guid = id WHERE id IN ${JSON_LIST}`, [
    JSON.stringify(articleIds),
  ]);
}

/** Returns the keys of the feed's articles and pruned entries that share any value in `values`. */
export async function selectEntryKeys(
  executor: SqlExecutor,
  feedId: string,
  values: { guids: string[]; linkTitleHashes: number[]; storyKeys: number[] },
): Promise<StoredEntryKey[]> {
  const columns = ENTRY_KEY_COLUMNS.join(", ");
  const lists = [values.guids, values.linkTitleHashes, values.storyKeys];
  const rows = await executor.getRows<Omit<StoredEntryKey, "isPruned"> & { isPruned: number }>(
    `SELECT * FROM (
       SELECT ${columns}, 0 AS isPruned FROM feedArticles WHERE feedId = ?
       UNION ALL SELECT ${columns}, 1 FROM feedPrunedEntries WHERE feedId = ?
     ) WHERE guid IN ${JSON_LIST} OR linkTitleHash IN ${JSON_LIST} OR storyKey IN ${JSON_LIST}`,
    [feedId, feedId, ...lists.map((list) => JSON.stringify(list))],
  );
  return rows.map((row) => ({ ...row, isPruned: row.isPruned === 1 }));
}

/** Also updates the copies in other feeds, and returns the ids of all copies. */
export async function updateStoryReadState(
  executor: SqlExecutor,
  articleId: string,
  read: boolean,
): Promise<string[]> {
  const isCopy = "storyKey = (SELECT storyKey FROM feedArticles WHERE id = ?)";
  const rows = await executor.getRows<{ id: string }>(
    `SELECT id FROM feedArticles WHERE ${isCopy}`,
    [articleId],
  );
  await executor.runStatement(`UPDATE feedArticles SET read = ? WHERE ${isCopy}`, [
    Number(read),
    articleId,
  ]);
  return rows.map((row) => row.id);
}

/** Returns a JSON array, so that a long list crosses the native bridge as one value. */
export async function selectUnreadStoryKeys(
  executor: SqlExecutor,
  scope: FeedScope,
  maxRowId: number,
): Promise<{ storyKeysJson: string; storyCount: number }> {
  const { sql, parameters } = getScopeCondition(scope);
  const row = await executor.getFirstRow<{ storyKeysJson: string; storyCount: number }>(
    `SELECT json_group_array(storyKey) AS storyKeysJson, count(*) AS storyCount
     FROM (SELECT DISTINCT storyKey FROM feedArticles WHERE ${sql} AND read = 0 AND +rowId <= ?)`,
    [...parameters, maxRowId],
  );
  return row ?? { storyKeysJson: "[]", storyCount: 0 };
}

export async function updateStoriesReadState(
  executor: SqlExecutor,
  storyKeysJson: string,
  read: boolean,
): Promise<void> {
  // The subquery makes SQLite visit the rows in storage order instead of hash order.
  await executor.runStatement(
    `UPDATE feedArticles SET read = ?
     WHERE rowId IN (SELECT rowId FROM feedArticles WHERE storyKey IN ${JSON_LIST})`,
    [Number(read), storyKeysJson],
  );
}

/** Returns the newest unread articles of a feed whose page is still to be fetched. */
export function selectArticlesWithoutFullText(
  executor: SqlExecutor,
  feedId: string,
  limit: number,
): Promise<{ id: string; link: string }[]> {
  return executor.getRows(
    `SELECT id, link FROM feedArticles
     WHERE feedId = ? AND read = 0 AND isFullTextAttempted = 0 AND link IS NOT enclosureUrl
       AND link IS NOT NULL
     ORDER BY sortAt DESC LIMIT ?`,
    [feedId, limit],
  );
}

export async function markFullTextAttempted(executor: SqlExecutor, articleId: string) {
  await executor.runStatement("UPDATE feedArticles SET isFullTextAttempted = 1 WHERE id = ?", [
    articleId,
  ]);
}
