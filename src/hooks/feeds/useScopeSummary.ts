import type { FeedScope, Subscription } from "../../types/feeds";
import { useSubscriptions } from "./useSubscriptions";

type ScopeSummary = { title: string; unreadCount: number; feeds: Subscription[] };

/** Returns undefined while loading, and null when the feed or group no longer exists. */
export function useScopeSummary({ feedId, groupName }: FeedScope): ScopeSummary | null | undefined {
  const { data } = useSubscriptions();
  if (!data) return undefined;
  if (groupName !== undefined) {
    const group = data.groups.find(({ name }) => name === groupName);
    return group ? { ...group, title: group.name } : null;
  }
  const feeds = [...data.groups.flatMap((group) => group.feeds), ...data.ungroupedFeeds];
  if (feedId === undefined) return { title: "All Articles", unreadCount: data.unreadCount, feeds };
  const feed = feeds.find(({ id }) => id === feedId);
  return feed ? { title: feed.title, unreadCount: feed.unreadCount, feeds: [feed] } : null;
}
