import { countArticlesAfter, selectLatestRowId } from "../../database/feedArticleLists";
import { selectDueFeeds, selectFeed, selectFeeds, updateFeeds } from "../../database/feeds";
import type { Dependencies } from "../../types/dependencies";
import type { Feed, FeedProgress, FeedScope, RefreshReport } from "../../types/feeds";
import { assertOnline, isInterrupted } from "../network/fetchResource";
import { type DownloadedFeed, readFeedResponse, requestFeed } from "./downloadFeed";
import { getFailureChanges, getSuccessChanges } from "./feedStates";
import { queueFeedTask, waitForAll } from "./feedTasks";
import { fetchMissingFullText } from "./fullText";
import { storeEntries } from "./storeEntries";

type RefreshOptions = { signal?: AbortSignal; onProgress?: (progress: FeedProgress) => void };

/** `download` is null after a 304 or a failure. */
type RequestOutcome = { download: DownloadedFeed | null; error?: unknown };

/** Refreshes the overdue feeds. Costs one query when there are none, and does nothing offline. */
export async function refreshDueFeeds(
  dependencies: Dependencies,
  signal?: AbortSignal,
  onProgress?: RefreshOptions["onProgress"],
): Promise<void> {
  const feeds = await selectDueFeeds(dependencies.database, dependencies.getNow());
  if (feeds.length === 0 || (await isInterrupted(dependencies, signal))) return;
  await refreshEachFeed(dependencies, feeds, { signal, onProgress });
  await fetchMissingFullText(dependencies, feeds, signal);
}

/** Refreshes the feeds in `scope` at the user's request, due or not. Rejects with offline. */
export async function refreshFeeds(
  dependencies: Dependencies,
  scope: FeedScope = {},
  onProgress?: RefreshOptions["onProgress"],
): Promise<RefreshReport> {
  const { database, logger } = dependencies;
  await assertOnline(dependencies);
  const latestRowId = await selectLatestRowId(database);
  await refreshEachFeed(dependencies, await selectFeeds(database, scope), { onProgress });
  await assertOnline(dependencies);

  const feeds = await selectFeeds(database, scope);
  // The articles are listed already, so the user does not wait for their pages.
  fetchMissingFullText(dependencies, feeds).catch((error) =>
    logger.logWarning("fetchMissingFullText failed", error),
  );
  return {
    newArticleCount: await countArticlesAfter(database, { scope, filter: "all" }, latestRowId),
    failedFeedCount: feeds.filter((feed) => feed.status === "error").length,
  };
}

async function refreshEachFeed(dependencies: Dependencies, feeds: Feed[], options: RefreshOptions) {
  let completedCount = 0;
  options.onProgress?.({ completedCount, totalCount: feeds.length });
  await waitForAll(
    feeds.map(async (feed) => {
      await queueFeedTask(dependencies, { id: feed.id, url: feed.feedUrl, priority: 1 }, () =>
        refreshFeed(dependencies, feed, options.signal),
      );
      completedCount += 1;
      options.onProgress?.({ completedCount, totalCount: feeds.length });
    }),
  );
}

async function refreshFeed(dependencies: Dependencies, feed: Feed, signal?: AbortSignal) {
  if (signal?.aborted) return;
  let outcome: RequestOutcome;
  try {
    const response = await requestFeed(dependencies, feed, signal);
    outcome = { download: response.status === 304 ? null : await readFeedResponse(response) };
  } catch (error) {
    if (await isInterrupted(dependencies, signal)) return;
    outcome = { download: null, error };
  }
  try {
    await commitOutcome(dependencies, feed, outcome);
  } catch (error) {
    // Otherwise the feed would stay due, and every run of the due jobs would download it again.
    await commitOutcome(dependencies, feed, { download: null, error: outcome.error ?? error });
    throw error;
  }
}

/** The validators and the entries share a transaction, or a 304 could hide entries that were lost. */
async function commitOutcome(
  dependencies: Dependencies,
  { id: feedId, feedUrl }: Feed,
  { download, error }: RequestOutcome,
): Promise<void> {
  const articleIds = await dependencies.database.runTransaction(async (transaction) => {
    // The user can edit or remove the feed during the request.
    const feed = await selectFeed(transaction, feedId);
    if (feed?.feedUrl !== feedUrl) return [];
    const now = dependencies.getNow();
    const changes = error
      ? getFailureChanges(feed, error, now)
      : getSuccessChanges(feed, download, now);
    await updateFeeds(transaction, { feedId }, changes);
    return download ? storeEntries(dependencies, transaction, feedId, download.entries) : [];
  });
  dependencies.notifyChange({ table: "feeds", ids: [feedId] });
  if (articleIds.length > 0) dependencies.notifyChange({ table: "feedArticles", ids: articleIds });
}
