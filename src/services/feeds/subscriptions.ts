import { countUnreadStories, selectGroupUnreadCounts } from "../../database/feedArticleLists";
import {
  deleteFeedRow,
  insertFeeds,
  selectFeed,
  selectFeeds,
  selectSubscriptions,
  updateFeeds,
} from "../../database/feeds";
import type { Dependencies } from "../../types/dependencies";
import { AppError } from "../../types/errors";
import type { Feed, SubscriptionList } from "../../types/feeds";
import { groupByKey } from "../arrays";
import { parseName, sortByText } from "../names";
import { assertOnline } from "../network/fetchResource";
import { downloadFeed } from "./downloadFeed";
import { resolveGroupName } from "./feedGroups";
import { buildFeed, getSuccessChanges, MAX_FEED_TITLE_LENGTH } from "./feedStates";
import { getFeedUrlKey, parseFeedAddress } from "./feedUrls";
import { storeEntries } from "./storeEntries";

export type FeedEdit = Pick<Feed, "id" | "title" | "feedUrl" | "groupName" | "fetchesFullText">;

export async function listSubscriptions({
  database,
}: Pick<Dependencies, "database">): Promise<SubscriptionList> {
  const feeds = sortByText(await selectSubscriptions(database), (feed) => feed.title);
  const feedsByGroup = groupByKey(feeds, (feed) => feed.groupName);
  const groups = sortByText(await selectGroupUnreadCounts(database), (group) => group.name);
  return {
    unreadCount: await countUnreadStories(database, {}),
    groups: groups.map((group) => ({ ...group, feeds: feedsByGroup.get(group.name) ?? [] })),
    ungroupedFeeds: feedsByGroup.get(null) ?? [],
  };
}

/** Subscribes to the feed at `input.feedUrl` and stores its current entries. */
export async function followFeed(
  dependencies: Dependencies,
  input: { feedUrl: string; groupName?: string | null },
): Promise<Feed> {
  const feedUrl = parseFeedAddress(input.feedUrl);
  await assertOnline(dependencies);
  const download = await downloadFeed(dependencies, feedUrl);

  const followedFeed = await dependencies.database.runTransaction(async (transaction) => {
    const feeds = await selectFeeds(transaction);
    assertNotFollowed(feeds, [feedUrl, download.finalUrl]);
    const groupName = resolveGroupName(input.groupName ?? null, feeds);
    const newFeed = buildFeed({ id: dependencies.createUuid(), feedUrl, groupName });
    const feed = { ...newFeed, ...getSuccessChanges(newFeed, download, dependencies.getNow()) };
    await insertFeeds(transaction, [feed]);
    await storeEntries(dependencies, transaction, feed.id, download.entries);
    return feed;
  });
  notifySubscriptionChange(dependencies, followedFeed.id);
  return followedFeed;
}

/** A new address is accepted only if it returns a feed. The stored articles stay. */
export async function editFeed(dependencies: Dependencies, edit: FeedEdit): Promise<void> {
  const { id: feedId, fetchesFullText } = edit;
  const title = parseName(edit.title, MAX_FEED_TITLE_LENGTH);
  const feedUrl = parseFeedAddress(edit.feedUrl);
  const feed = await selectFeed(dependencies.database, feedId);
  if (!feed) throw new AppError("not_found", `feedId ${feedId} does not exist`);
  if (feedUrl !== feed.feedUrl) await assertOnline(dependencies);
  const download = feedUrl === feed.feedUrl ? null : await downloadFeed(dependencies, feedUrl);

  await dependencies.database.runTransaction(async (transaction) => {
    const otherFeeds = (await selectFeeds(transaction)).filter(({ id }) => id !== feedId);
    const changes = {
      title,
      feedUrl,
      fetchesFullText,
      hasCustomTitle: feed.hasCustomTitle || title !== feed.title,
      groupName: resolveGroupName(edit.groupName, otherFeeds),
      // The next run of the due jobs then fetches the pages of the unread articles.
      nextRefreshAt: fetchesFullText && !feed.fetchesFullText && !feed.lastError ? 0 : undefined,
    };
    if (download) {
      assertNotFollowed(otherFeeds, [feedUrl, download.finalUrl]);
      const now = dependencies.getNow();
      await updateFeeds(transaction, { feedId }, getSuccessChanges(feed, download, now));
      await storeEntries(dependencies, transaction, feedId, download.entries);
    }
    await updateFeeds(transaction, { feedId }, changes);
  });
  notifySubscriptionChange(dependencies, feedId);
}

/** Removes the feed with its articles. Items that were saved from it stay in the library. */
export async function unfollowFeed(dependencies: Dependencies, feedId: string): Promise<void> {
  await deleteFeedRow(dependencies.database, feedId);
  notifySubscriptionChange(dependencies, feedId);
}

/** Returns the feed whose address is a variant of any of `urls`. */
export function findFollowedFeed(feeds: Feed[], urls: string[]): Feed | undefined {
  const urlKeys = urls.map(getFeedUrlKey);
  return feeds.find((feed) => urlKeys.includes(getFeedUrlKey(feed.feedUrl)));
}

function assertNotFollowed(feeds: Feed[], urls: string[]): void {
  const feed = findFollowedFeed(feeds, urls);
  if (feed) {
    const { feedUrl, title } = feed;
    throw new AppError("feed_already_followed", `feedUrl ${feedUrl} is followed`, { title });
  }
}

function notifySubscriptionChange({ notifyChange }: Dependencies, feedId: string): void {
  notifyChange({ table: "feeds", ids: [feedId] });
  notifyChange({ table: "feedArticles" });
}
