import { updateFullHtml } from "../../database/feedArticleContents";
import { markFullTextAttempted, selectArticlesWithoutFullText } from "../../database/feedArticles";
import type { Dependencies } from "../../types/dependencies";
import { AppError } from "../../types/errors";
import type { Feed } from "../../types/feeds";
import { downloadLink } from "../links/downloadLink";
import { assertOnline, isInterrupted } from "../network/fetchResource";
import { queueFeedTask, waitForAll } from "./feedTasks";
import { getFeedArticleBody } from "./articleBody";
import { getArticleLink, getFeedArticle } from "./listFeedArticles";

const MAX_PAGES_PER_REFRESH = 25;

/** Replaces the entry's text in the reader with the article on its page, if that is longer. */
export async function loadFullArticle(
  dependencies: Dependencies,
  articleId: string,
): Promise<void> {
  await assertOnline(dependencies);
  await storeFullText(dependencies, articleId, await extractFullHtml(dependencies, articleId));
}

/** Fetches the pages of the newest unread articles of those `feeds` that have `fetchesFullText`. */
export async function fetchMissingFullText(
  dependencies: Dependencies,
  feeds: Feed[],
  signal?: AbortSignal,
): Promise<void> {
  const articles = [];
  for (const { id } of feeds.filter((feed) => feed.fetchesFullText)) {
    articles.push(
      ...(await selectArticlesWithoutFullText(dependencies.database, id, MAX_PAGES_PER_REFRESH)),
    );
  }
  await waitForAll(
    articles.map(({ id, link }) =>
      queueFeedTask(dependencies, { id, url: link, priority: 0 }, () =>
        attemptFullText(dependencies, id, signal),
      ),
    ),
  );
}

/** After a failure, the entry's own text stays and the reader offers "Load full article". */
async function attemptFullText(
  dependencies: Dependencies,
  articleId: string,
  signal?: AbortSignal,
) {
  if (signal?.aborted) return;
  let fullHtml = null;
  try {
    fullHtml = await extractFullHtml(dependencies, articleId, signal);
  } catch (error) {
    if (await isInterrupted(dependencies, signal)) return;
    dependencies.logger.logWarning(`extractFullHtml failed for articleId ${articleId}`, error);
  }
  await storeFullText(dependencies, articleId, fullHtml);
}

async function extractFullHtml(
  dependencies: Dependencies,
  articleId: string,
  signal?: AbortSignal,
) {
  const url = getArticleLink(await getFeedArticle(dependencies, articleId));
  const content = await downloadLink(dependencies, url, signal);
  const article = "page" in content ? content.page.article : null;
  const body = await getFeedArticleBody(dependencies, articleId);
  if (!article || article.wordCount <= body.wordCount) {
    throw new AppError("feed_full_text_unavailable", `url ${url} has no longer article`);
  }
  return article.html;
}

async function storeFullText(dependencies: Dependencies, articleId: string, html: string | null) {
  await dependencies.database.runTransaction(async (transaction) => {
    await markFullTextAttempted(transaction, articleId);
    if (html !== null) await updateFullHtml(transaction, articleId, html);
  });
  dependencies.notifyChange({ table: "feedArticles", ids: [articleId] });
}
