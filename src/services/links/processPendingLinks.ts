import { selectItem, updateItemRows } from "../../database/items";
import { selectPendingLinks } from "../../database/pendingLinks";
import type { ExtractedPage } from "../../types/articles";
import type { Dependencies } from "../../types/dependencies";
import { AppError, hasErrorCode } from "../../types/errors";
import type { Item } from "../../types/items";
import { describeError } from "../describeError";
import { requireItem } from "../items/getItem";
import { LINK_RETRY_DELAYS_MS } from "../limits";
import { isInterrupted } from "../network/fetchResource";
import { archiveImages } from "./archiveImages";
import { downloadLink } from "./downloadLink";
import { PENDING_STATE } from "./saveLink";
import { notifyLinkChange, storeFile, storePage } from "./storeLinkContent";

// Only this many links are queued at a time, so a new save overtakes a large import.
const QUEUE_WINDOW_SIZE = 16;

/** Fetches due links until none is left. Calls may overlap: the queue runs each link once. */
export async function processPendingLinks(
  dependencies: Dependencies,
  signal?: AbortSignal,
): Promise<void> {
  await enqueueDueLinks(dependencies, signal);
  await dependencies.linkQueue.waitUntilIdle();
}

/** Queues the due links that are not queued yet, and waits for those and for their successors. */
export async function enqueueDueLinks(
  dependencies: Dependencies,
  signal?: AbortSignal,
): Promise<void> {
  const { database, linkQueue, getNow } = dependencies;
  if (await isInterrupted(dependencies, signal)) return;
  const dueLinks = await selectPendingLinks(database, getNow(), QUEUE_WINDOW_SIZE);
  const queuedIds = new Set(linkQueue.listTasks().map((task) => task.key));
  await Promise.all(
    dueLinks
      .filter((link) => !queuedIds.has(link.id))
      .map(async ({ id, domain, fetchPriority }) => {
        const task = { key: id, host: domain, priority: fetchPriority };
        await linkQueue.addTask(task, () => processLink(dependencies, id, signal));
        await enqueueDueLinks(dependencies, signal);
      }),
  );
}

async function processLink(dependencies: Dependencies, itemId: string, signal?: AbortSignal) {
  const item = await selectItem(dependencies.database, itemId);
  if (item?.extractStatus !== "pending" || item.nextAttemptAt > dependencies.getNow()) return;
  try {
    if (item.fetchedAt === null) await fetchFirstCopy(dependencies, item, signal);
    await archiveImages(dependencies, itemId, signal);
  } catch (error) {
    if (!(await isInterrupted(dependencies, signal)))
      await recordFailure(dependencies, item, error);
  }
}

async function fetchFirstCopy(dependencies: Dependencies, item: Item, signal?: AbortSignal) {
  const content = await downloadLink(dependencies, item.url ?? "", signal);
  if ("file" in content) {
    await storeFile(dependencies, item, content.file);
  } else {
    await dependencies.database.runTransaction(async (transaction) => {
      const current = await requireItem(transaction, item.id);
      // During the request, the user may have saved the page from the browser or edited the URL.
      if (current.fetchedAt !== null || current.normalizedUrl !== item.normalizedUrl) return;
      await storePage(
        dependencies,
        transaction,
        current,
        selectImprovements(current, content.page),
      );
    });
  }
  notifyLinkChange(dependencies, item.id);
}

function hasFeedText(item: Item): boolean {
  return item.wordCount !== null && item.fetchedAt === null;
}

/** A shorter page never replaces the text that was saved from a feed entry. */
function selectImprovements(item: Item, page: ExtractedPage): ExtractedPage {
  if (hasFeedText(item)) {
    const isShorter = (page.article?.wordCount ?? 0) < (item.wordCount ?? 0);
    return isShorter ? { ...page, title: null, excerpt: null, article: null } : page;
  }
  if (!page.article && !page.title && !page.thumbnailUrl) {
    throw new AppError("article_not_found", `url ${item.url} has no article, title or image`);
  }
  return page;
}

async function recordFailure(dependencies: Dependencies, attemptedItem: Item, error: unknown) {
  const { id } = attemptedItem;
  if (!(error instanceof AppError))
    dependencies.logger.logWarning(`processLink failed for itemId ${id}`, error);
  await dependencies.database.runTransaction(async (transaction) => {
    const item = await selectItem(transaction, id);
    if (item?.extractStatus !== "pending" || item.normalizedUrl !== attemptedItem.normalizedUrl)
      return;
    await updateItemRows(transaction, [id], getFailureChanges(item, error, dependencies.getNow()));
  });
  dependencies.notifyChange({ table: "items", ids: [id] });
}

function getFailureChanges(item: Item, error: unknown, now: number): Partial<Item> {
  const isPermanent = hasErrorCode(
    error,
    "response_too_large",
    "page_too_complex",
    "article_not_found",
  );
  const retryDelayMs = isPermanent ? undefined : LINK_RETRY_DELAYS_MS[item.attemptCount];
  const failure = { attemptCount: item.attemptCount + 1, lastError: describeError(error) };
  if (retryDelayMs !== undefined) return { ...failure, nextAttemptAt: now + retryDelayMs };
  // The feed entry's text becomes the saved copy, and the queue continues with its images.
  if (hasFeedText(item)) return { ...PENDING_STATE, fetchedAt: now };
  return { ...failure, extractStatus: "failed" };
}
