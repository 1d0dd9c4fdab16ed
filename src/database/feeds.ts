import type { SqlExecutor } from "../types/adapters/database";
import type { Feed, FeedScope, Subscription } from "../types/feeds";
import { getScopeCondition } from "./feedScopes";
import { encodeRows, insertRows } from "./parameters";

const FEED_COLUMNS = [
  "id",
  "title",
  "hasCustomTitle",
  "feedUrl",
  "siteUrl",
  "iconUrl",
  "language",
  "groupName",
  "fetchesFullText",
  "lastFetchedAt",
  "nextRefreshAt",
  "etag",
  "lastModified",
  "status",
  "lastError",
] as const satisfies (keyof Feed)[];

type FeedFlags = Record<"hasCustomTitle" | "fetchesFullText", number>;
type FeedRow = Omit<Feed, keyof FeedFlags> & FeedFlags;

function convertFeedRow(row: FeedRow): Feed {
  return {
    ...row,
    hasCustomTitle: row.hasCustomTitle === 1,
    fetchesFullText: row.fetchesFullText === 1,
  };
}

export async function insertFeeds(executor: SqlExecutor, feeds: Feed[]): Promise<void> {
  await insertRows(executor, "feeds", FEED_COLUMNS, feeds);
}

export async function selectFeeds(executor: SqlExecutor, scope: FeedScope = {}): Promise<Feed[]> {
  const { sql, parameters } = getScopeCondition(scope, "id");
  const rows = await executor.getRows<FeedRow>(`SELECT * FROM feeds WHERE ${sql}`, parameters);
  return rows.map(convertFeedRow);
}

export async function selectFeed(executor: SqlExecutor, feedId: string): Promise<Feed | null> {
  return (await selectFeeds(executor, { feedId }))[0] ?? null;
}

/** The longest overdue come first, so that runs which the system cuts short reach every feed. */
export async function selectDueFeeds(executor: SqlExecutor, now: number): Promise<Feed[]> {
  const rows = await executor.getRows<FeedRow>(
    "SELECT * FROM feeds WHERE nextRefreshAt <= ? ORDER BY nextRefreshAt",
    [now],
  );
  return rows.map(convertFeedRow);
}

export async function selectSubscriptions(executor: SqlExecutor): Promise<Subscription[]> {
  const rows = await executor.getRows<FeedRow & { unreadCount: number }>(
    `SELECT *, (SELECT count(*) FROM feedArticles WHERE feedId = feeds.id AND read = 0) AS unreadCount
     FROM feeds`,
  );
  return rows.map((row) => ({ ...convertFeedRow(row), unreadCount: row.unreadCount }));
}

/** Sets `changes` on every feed in `scope` and returns the row count. */
export function updateFeeds(
  executor: SqlExecutor,
  scope: FeedScope,
  changes: Partial<Feed>,
): Promise<number> {
  const { sql, parameters } = getScopeCondition(scope, "id");
  const columns = FEED_COLUMNS.filter((column) => changes[column] !== undefined);
  const assignments = columns.map((column, index) => `${column} = changes.value ->> ${index}`);
  return executor.runStatement(
    `UPDATE feeds SET ${assignments.join(", ")}
     FROM (SELECT value FROM json_each(?)) AS changes WHERE ${sql}`,
    [encodeRows([changes], columns), ...parameters],
  );
}

export async function deleteFeedRow(executor: SqlExecutor, feedId: string): Promise<void> {
  await executor.runStatement("DELETE FROM feeds WHERE id = ?", [feedId]);
}
