import { updateItemRows } from "../../database/items";
import type { ExtractedPage } from "../../types/articles";
import type { Dependencies } from "../../types/dependencies";
import { AppError } from "../../types/errors";
import type { Item } from "../../types/items";
import { requireItem } from "../items/getItem";
import { assertOnline } from "../network/fetchResource";
import { downloadLink, type LinkContent } from "./downloadLink";
import { FETCH_PRIORITY, PENDING_STATE } from "./saveLink";
import { notifyLinkChange, storeFile, storePage } from "./storeLinkContent";

/** Puts a failed or waiting link at the front of the queue, with three new attempts. */
export async function retryLink({ database, notifyChange }: Dependencies, itemId: string) {
  await updateItemRows(database, [itemId], {
    ...PENDING_STATE,
    fetchPriority: FETCH_PRIORITY.interactive,
  });
  notifyChange({ table: "items", ids: [itemId] });
}

/** Fetches the page again, and replaces the stored copy only on success. */
export async function refetchLink(dependencies: Dependencies, itemId: string): Promise<void> {
  await assertOnline(dependencies);
  const item = await requireItem(dependencies.database, itemId);
  const content = await downloadLink(dependencies, item.url ?? "");
  assertSameFileType(item, content);
  if ("file" in content) {
    await storeFile(dependencies, item, content.file);
    await retryLink(dependencies, itemId);
  } else {
    assertComparableLength(item, content.page);
    await replaceSavedCopy(dependencies, itemId, content.page);
  }
}

/** Stores `page`, such as one extracted from the in-app browser, as the item's copy. */
export async function replaceSavedCopy(
  dependencies: Dependencies,
  itemId: string,
  page: ExtractedPage,
) {
  await dependencies.database.runTransaction(async (transaction) => {
    const item = await requireItem(transaction, itemId);
    if (!page.article && (item.wordCount !== null || !page.title)) {
      throw new AppError("article_not_found", `page for itemId ${itemId} has no article`);
    }
    await storePage(dependencies, transaction, item, page);
    await updateItemRows(transaction, [itemId], { fetchPriority: FETCH_PRIORITY.interactive });
  });
  notifyLinkChange(dependencies, itemId);
}

/** A request has no cookies, so it may get only the teaser of a copy that was saved logged in. */
function assertComparableLength(item: Item, { article }: ExtractedPage) {
  if (article && item.wordCount !== null && article.wordCount < item.wordCount / 2) {
    throw new AppError(
      "article_shorter",
      `wordCount ${article.wordCount} is less than half of the stored ${item.wordCount}`,
    );
  }
}

/** An expired link to a file often answers 200, with an error message or a sign-in page. */
function assertSameFileType(item: Item, content: LinkContent) {
  const mimeType = "file" in content ? content.file.mimeType : "text/html";
  if (item.mediaPath !== null && mimeType !== item.mimeType) {
    throw new AppError(
      "file_type_changed",
      `mimeType ${mimeType} differs from the stored ${item.mimeType}`,
    );
  }
}
