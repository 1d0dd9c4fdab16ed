import type { Dependencies } from "../../types/dependencies";
import type { SaveResult } from "../../types/items";
import { notifyLibraryChange, writeItemChanges } from "../items/itemWrites";
import { upsertLink } from "../links/saveLink";
import { getArticleTitle } from "./feedLabels";
import { getFeedArticleBody } from "./articleBody";
import { getArticleLink, getFeedArticle } from "./listFeedArticles";

/**
 * Saves the article as a link that is readable at once from the entry's text. The link stays
 * pending, so the link queue fetches its page and images afterwards.
 */
export async function saveFeedArticle(
  dependencies: Dependencies,
  articleId: string,
): Promise<SaveResult> {
  const article = await getFeedArticle(dependencies, articleId);
  if (article.savedItemId) return { itemId: article.savedItemId, isDuplicate: true };
  const url = getArticleLink(article);
  const body = await getFeedArticleBody(dependencies, articleId);
  const { summary: excerpt, feedTitle: siteName, author, language, publishedAt } = article;

  const result = await dependencies.database.runTransaction(async (transaction) => {
    const title = getArticleTitle(article);
    const link = await upsertLink(dependencies, transaction, { url, title, origin: "feed" });
    if (!link.isDuplicate) {
      const changes = { excerpt, siteName, author, language, publishedAt };
      await writeItemChanges(transaction, link.itemId, changes, body.html ? body : undefined);
    }
    return link;
  });
  notifyLibraryChange(dependencies, [result.itemId]);
  return result;
}
