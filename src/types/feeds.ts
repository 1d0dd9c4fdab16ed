export type FeedErrorCode =
  | "feed_not_found"
  | "feed_invalid"
  | "feed_truncated"
  | "feed_already_followed"
  | "feed_article_unlinked"
  | "feed_full_text_unavailable"
  | "opml_invalid"
  | "opml_truncated";

/** Timestamps are epoch milliseconds. */
export type Feed = {
  id: string;
  title: string;
  /** True when the user typed or imported `title`; a refresh then leaves it unchanged. */
  hasCustomTitle: boolean;
  feedUrl: string;
  siteUrl: string | null;
  iconUrl: string | null;
  language: string | null;
  groupName: string | null;
  fetchesFullText: boolean;
  /** The time of the last successful request. */
  lastFetchedAt: number | null;
  /** No automatic request is sent before this time. */
  nextRefreshAt: number;
  etag: string | null;
  lastModified: string | null;
  status: "active" | "error";
  /** The cause of the last failure, in the user's words. */
  lastError: string | null;
};

/** An entry's content as the feed wrote it. "escapedHtml" still has its XML entities. */
export type EntryContent = { format: "html" | "escapedHtml"; baseUrl: string; source: string };

/** URLs are absolute and http(s). Text fields are plain text. */
export type FeedEntry = {
  /** The feed's own identifier, without a fallback. */
  guid: string | null;
  link: string | null;
  /** The page that `link` redirects to, when `link` is FeedBurner's click counter. */
  originalLink: string | null;
  /** Empty for an untitled entry. */
  title: string;
  publishedAt: number | null;
  author: string | null;
  summary: string | null;
  /** Extrapolated from the start of the text. */
  wordCount: number;
  imageUrl: string | null;
  enclosureUrl: string | null;
  enclosureType: string | null;
  content: EntryContent;
};

export type ParsedFeed = Pick<Feed, "title" | "siteUrl" | "iconUrl" | "language"> & {
  entries: FeedEntry[];
};

/** What identifies an entry across refreshes. */
export type EntryKey = {
  guid: string;
  linkTitleHash: number;
  /** Null for an entry without content. */
  contentHash: number | null;
  publishedAt: number | null;
};

export type StoredEntryKey = EntryKey & { id: string; storyKey: number; isPruned: boolean };

export type FeedArticle = Omit<FeedEntry, "guid" | "originalLink" | "content"> &
  EntryKey & {
    id: string;
    feedId: string;
    /** Equal for the copies of one story in several feeds, and unique within a feed. */
    storyKey: number;
    normalizedLink: string | null;
    read: boolean;
    savedItemId: string | null;
    fetchedAt: number;
    /** `publishedAt`, or `fetchedAt` when that is missing or in the future. */
    sortAt: number;
  };

/** Without `feedId` or `groupName`, the scope is every feed. */
export type FeedScope = { feedId?: string; groupName?: string };

export type FeedArticleFilter = "unread" | "all" | "saved";

export type FeedArticleQuery = { scope: FeedScope; filter: FeedArticleFilter };

/** One loading of a list. A new `snapshotId` loads the same query again. */
export type FeedListKey = FeedArticleQuery & { snapshotId: string };

/** A position in an article list. `rowId` increases in order of arrival. */
export type FeedArticleCursor = { sortAt: number; rowId: number };

/** The fields that a list row shows. */
export type FeedArticleSummary = FeedArticleCursor &
  Pick<
    FeedArticle,
    | "id"
    | "link"
    | "title"
    | "summary"
    | "imageUrl"
    | "enclosureType"
    | "wordCount"
    | "read"
    | "savedItemId"
  > & { feedTitle: string };

export type FeedArticlePage = {
  articles: FeedArticleSummary[];
  nextCursor: FeedArticleCursor | null;
  /** The `rowId` of the newest article in the database when the page was read. */
  latestRowId: number;
};

export type FeedArticleDetail = FeedArticleSummary &
  Pick<FeedArticle, "author" | "publishedAt" | "enclosureUrl"> &
  Pick<Feed, "language"> & { hasFullText: boolean };

export type Subscription = Feed & { unreadCount: number };

export type FeedGroup = { name: string; unreadCount: number; feeds: Subscription[] };

/** A story that several feeds link counts once in `unreadCount`. */
export type SubscriptionList = {
  unreadCount: number;
  groups: FeedGroup[];
  ungroupedFeeds: Subscription[];
};

/** A feed that discovery found. `followedFeedId` is set when the user already follows it. */
export type FeedCandidate = Pick<Feed, "feedUrl" | "title" | "iconUrl"> & {
  latestEntries: Pick<FeedEntry, "title" | "publishedAt">[];
  followedFeedId: string | null;
};

export type FeedProgress = { completedCount: number; totalCount: number };

export type RefreshReport = { newArticleCount: number; failedFeedCount: number };

export type OpmlImportReport = { addedCount: number; skippedCount: number; invalidCount: number };
