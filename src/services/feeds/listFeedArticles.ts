import {
  countArticlesAfter,
  selectArticleDetail,
  selectArticlePage,
  selectArticleSummaries,
  selectLatestRowId,
} from "../../database/feedArticleLists";
import type { Dependencies } from "../../types/dependencies";
import { AppError } from "../../types/errors";
import type {
  FeedArticleCursor,
  FeedArticleDetail,
  FeedArticlePage,
  FeedArticleQuery,
  FeedArticleSummary,
} from "../../types/feeds";

const FEED_PAGE_SIZE = 50;

export async function listFeedArticles(
  { database }: Pick<Dependencies, "database">,
  query: FeedArticleQuery,
  cursor: FeedArticleCursor | null = null,
): Promise<FeedArticlePage> {
  // Both queries are queued at once, so no refresh commits between them.
  const [latestRowId, rows] = await Promise.all([
    selectLatestRowId(database),
    selectArticlePage(database, query, cursor, FEED_PAGE_SIZE + 1),
  ]);
  const lastArticle = rows.length > FEED_PAGE_SIZE ? rows[FEED_PAGE_SIZE - 1] : undefined;
  return {
    articles: rows.slice(0, FEED_PAGE_SIZE),
    nextCursor: lastArticle ? { sortAt: lastArticle.sortAt, rowId: lastArticle.rowId } : null,
    latestRowId,
  };
}

/** Counts the articles that a list which was loaded at `latestRowId` lacks. */
export function countNewArticles(
  { database }: Pick<Dependencies, "database">,
  { latestRowId, ...query }: FeedArticleQuery & { latestRowId: number },
): Promise<number> {
  return countArticlesAfter(database, query, latestRowId);
}

export async function getArticleSummaries(
  { database }: Pick<Dependencies, "database">,
  articleIds: string[],
): Promise<Record<string, FeedArticleSummary>> {
  const articles = await selectArticleSummaries(database, articleIds);
  return Object.fromEntries(articles.map((article) => [article.id, article]));
}

export async function getFeedArticle(
  { database }: Pick<Dependencies, "database">,
  articleId: string,
): Promise<FeedArticleDetail> {
  const article = await selectArticleDetail(database, articleId);
  if (!article) throw new AppError("not_found", `articleId ${articleId} does not exist`);
  return article;
}

export function getArticleLink({ id, link }: FeedArticleSummary): string {
  if (link === null) throw new AppError("feed_article_unlinked", `articleId ${id} has no link`);
  return link;
}
