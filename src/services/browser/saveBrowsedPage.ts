import type { ExtractedPage } from "../../types/articles";
import type { Dependencies } from "../../types/dependencies";
import type { SaveResult } from "../../types/items";
import { getFeedArticleBody } from "../feeds/articleBody";
import { saveFeedArticle } from "../feeds/saveFeedArticle";
import { requireItem } from "../items/getItem";
import { notifyLibraryChange } from "../items/itemWrites";
import { upsertLink } from "../links/saveLink";
import { storePage } from "../links/storeLinkContent";

type BrowsedPage = {
  url: string;
  title: string;
  /** Null when the rendered page could not be captured. The link queue then fetches it. */
  page: ExtractedPage | null;
  /** The feed article whose link is `url`. */
  feedArticleId?: string;
};

/** Commits the link together with its rendered page, so that no request without cookies follows. */
export async function saveBrowsedPage(
  dependencies: Dependencies,
  { url, title, page, feedArticleId }: BrowsedPage,
): Promise<SaveResult> {
  if (feedArticleId) {
    const { wordCount } = await getFeedArticleBody(dependencies, feedArticleId);
    if (wordCount > (page?.article?.wordCount ?? 0))
      return saveFeedArticle(dependencies, feedArticleId);
  }
  const result = await dependencies.database.runTransaction(async (transaction) => {
    const origin = feedArticleId ? "feed" : "manual";
    const link = await upsertLink(dependencies, transaction, { url, title, origin });
    if (!link.isDuplicate && (page?.article || page?.title)) {
      await storePage(dependencies, transaction, await requireItem(transaction, link.itemId), page);
    }
    return link;
  });
  notifyLibraryChange(dependencies, [result.itemId]);
  return result;
}
