import type { SqlExecutor } from "../types/adapters/database";
import type {
  FeedArticleCursor,
  FeedArticleDetail,
  FeedArticleFilter,
  FeedArticleQuery,
  FeedArticleSummary,
  FeedScope,
} from "../types/feeds";
import { getScopeCondition } from "./feedScopes";
import { JSON_LIST } from "./parameters";

const SUMMARY_COLUMNS = `article.rowId AS rowId, article.id, article.title, feeds.title AS feedTitle,
  sortAt, link, summary, imageUrl, enclosureType, wordCount, read, savedItemId`;

const FILTER_CONDITIONS: Record<FeedArticleFilter, string> = {
  all: "true",
  unread: "read = 0",
  saved: "savedItemId IS NOT NULL",
};

type SummaryRow = Omit<FeedArticleSummary, "read"> & { read: number };

function convertSummaryRow(row: SummaryRow): FeedArticleSummary {
  return { ...row, read: row.read === 1 };
}

/** The condition holds for the first copy of each story that matches `query`. */
function getListCondition({ scope, filter }: FeedArticleQuery) {
  const { sql, parameters } = getScopeCondition(scope);
  const condition = `${sql} AND ${FILTER_CONDITIONS[filter]}`;
  return {
    sql: `${condition} AND NOT EXISTS (
      SELECT 1 FROM feedArticles
      WHERE storyKey = article.storyKey AND +rowId < article.rowId AND +(${condition})
    )`,
    parameters: [...parameters, ...parameters],
  };
}

/** Returns up to `limit` articles after `cursor`, newest first. */
export async function selectArticlePage(
  executor: SqlExecutor,
  query: FeedArticleQuery,
  cursor: FeedArticleCursor | null,
  limit: number,
): Promise<FeedArticleSummary[]> {
  const { sql, parameters } = getListCondition(query);
  const index = `feedArticles_${parameters.length > 0 ? "feed_" : ""}${query.filter}`;
  const rows = await executor.getRows<SummaryRow>(
    `SELECT ${SUMMARY_COLUMNS} FROM feedArticles AS article CROSS JOIN feeds ON feeds.id = feedId
     WHERE article.rowId IN (
       SELECT rowId FROM feedArticles AS article INDEXED BY ${index}
       WHERE ${sql} AND (sortAt, rowId) < (?, ?) ORDER BY sortAt DESC, rowId DESC LIMIT ?
     ) ORDER BY sortAt DESC, article.rowId DESC`,
    [...parameters, cursor?.sortAt ?? Number.MAX_SAFE_INTEGER, cursor?.rowId ?? 0, limit],
  );
  return rows.map(convertSummaryRow);
}

export async function selectArticleSummaries(
  executor: SqlExecutor,
  articleIds: string[],
): Promise<FeedArticleSummary[]> {
  const rows = await executor.getRows<SummaryRow>(
    `SELECT ${SUMMARY_COLUMNS} FROM feedArticles AS article CROSS JOIN feeds ON feeds.id = feedId
     WHERE article.id IN ${JSON_LIST}`,
    [JSON.stringify(articleIds)],
  );
  return rows.map(convertSummaryRow);
}

export async function selectArticleDetail(
  executor: SqlExecutor,
  articleId: string,
): Promise<FeedArticleDetail | null> {
  type Flags = Record<"read" | "hasFullText", number>;
  const row = await executor.getFirstRow<Omit<FeedArticleDetail, keyof Flags> & Flags>(
    `SELECT ${SUMMARY_COLUMNS}, author, publishedAt, enclosureUrl, language,
       (SELECT fullHtml IS NOT NULL FROM feedArticleContents WHERE articleId = article.id)
         AS hasFullText
     FROM feedArticles AS article JOIN feeds ON feeds.id = feedId WHERE article.id = ?`,
    [articleId],
  );
  return row && { ...row, read: row.read === 1, hasFullText: row.hasFullText === 1 };
}

export async function selectLatestRowId(executor: SqlExecutor): Promise<number> {
  const row = await executor.getFirstRow<{ rowId: number | null }>(
    "SELECT max(rowId) AS rowId FROM feedArticles",
  );
  return row?.rowId ?? 0;
}

/** Counts the articles of the list `query` that arrived after `rowId`. */
export async function countArticlesAfter(
  executor: SqlExecutor,
  query: FeedArticleQuery,
  rowId: number,
): Promise<number> {
  const { sql, parameters } = getListCondition(query);
  const row = await executor.getFirstRow<{ count: number }>(
    `SELECT count(*) AS count FROM feedArticles AS article NOT INDEXED WHERE rowId > ? AND ${sql}`,
    [rowId, ...parameters],
  );
  return row?.count ?? 0;
}

export async function countUnreadStories(executor: SqlExecutor, scope: FeedScope): Promise<number> {
  const { sql, parameters } = getScopeCondition(scope);
  const row = await executor.getFirstRow<{ count: number }>(
    `SELECT count(DISTINCT storyKey) AS count FROM feedArticles WHERE ${sql} AND read = 0`,
    parameters,
  );
  return row?.count ?? 0;
}

export function selectGroupUnreadCounts(
  executor: SqlExecutor,
): Promise<{ name: string; unreadCount: number }[]> {
  return executor.getRows(
    `SELECT groupName AS name, count(DISTINCT storyKey) AS unreadCount
     FROM feeds LEFT JOIN feedArticles ON feedId = feeds.id AND read = 0
     WHERE groupName IS NOT NULL GROUP BY groupName`,
  );
}
