export const FEED_SCHEMA = `
CREATE TABLE feeds (
  id TEXT PRIMARY KEY,
  title TEXT NOT NULL,
  hasCustomTitle INTEGER NOT NULL DEFAULT 0 CHECK (hasCustomTitle IN (0, 1)),
  feedUrl TEXT NOT NULL UNIQUE,
  siteUrl TEXT,
  iconUrl TEXT,
  language TEXT,
  groupName TEXT,
  fetchesFullText INTEGER NOT NULL DEFAULT 0 CHECK (fetchesFullText IN (0, 1)),
  lastFetchedAt INTEGER,
  nextRefreshAt INTEGER NOT NULL DEFAULT 0,
  etag TEXT,
  lastModified TEXT,
  status TEXT NOT NULL CHECK (status IN ('active', 'error')),
  lastError TEXT
) STRICT;

CREATE INDEX feeds_groupName ON feeds (groupName, id);

CREATE TABLE feedArticles (
  -- Arrival order. An explicit rowid survives VACUUM.
  rowId INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  feedId TEXT NOT NULL REFERENCES feeds (id) ON DELETE CASCADE,
  guid TEXT NOT NULL,
  -- Equal for the copies of one story in several feeds, which share their read state.
  storyKey INTEGER NOT NULL,
  linkTitleHash INTEGER NOT NULL,
  contentHash INTEGER,
  read INTEGER NOT NULL CHECK (read IN (0, 1)),
  -- Maintained by the triggers below.
  savedItemId TEXT REFERENCES items (id) ON DELETE SET NULL,
  isFullTextAttempted INTEGER NOT NULL DEFAULT 0 CHECK (isFullTextAttempted IN (0, 1)),
  publishedAt INTEGER,
  fetchedAt INTEGER NOT NULL,
  sortAt INTEGER NOT NULL,
  wordCount INTEGER NOT NULL,
  link TEXT,
  normalizedLink TEXT,
  title TEXT NOT NULL,
  summary TEXT,
  author TEXT,
  imageUrl TEXT,
  enclosureUrl TEXT,
  enclosureType TEXT,
  UNIQUE (feedId, guid),
  UNIQUE (storyKey, feedId)
) STRICT;

-- One index per scope and filter, so a page is a range scan and a count reads no table row.
CREATE INDEX feedArticles_all ON feedArticles (sortAt);
CREATE INDEX feedArticles_unread ON feedArticles (sortAt) WHERE read = 0;
CREATE INDEX feedArticles_saved ON feedArticles (sortAt) WHERE savedItemId IS NOT NULL;
CREATE INDEX feedArticles_feed_all ON feedArticles (feedId, sortAt);
CREATE INDEX feedArticles_feed_unread ON feedArticles (feedId, sortAt, rowId, storyKey)
  WHERE read = 0;
CREATE INDEX feedArticles_feed_saved ON feedArticles (feedId, sortAt)
  WHERE savedItemId IS NOT NULL;

CREATE INDEX feedArticles_unreadStories ON feedArticles (storyKey) WHERE read = 0;
CREATE INDEX feedArticles_savedItemId ON feedArticles (savedItemId) WHERE savedItemId IS NOT NULL;
CREATE INDEX feedArticles_normalizedLink ON feedArticles (normalizedLink);
CREATE INDEX feedArticles_prunable ON feedArticles (fetchedAt) WHERE savedItemId IS NULL;

CREATE TABLE feedArticleContents (
  articleId TEXT PRIMARY KEY REFERENCES feedArticles (id) ON DELETE CASCADE,
  format TEXT NOT NULL CHECK (format IN ('html', 'escapedHtml')),
  baseUrl TEXT NOT NULL,
  -- As the feed wrote it. It is decoded and sanitized when the article is opened or saved.
  source TEXT NOT NULL,
  -- The article extracted from the entry's page.
  fullHtml TEXT
) STRICT;

-- The keys of pruned articles, so that an entry which its feed still lists does not return.
CREATE TABLE feedPrunedEntries (
  id TEXT PRIMARY KEY,
  feedId TEXT NOT NULL REFERENCES feeds (id) ON DELETE CASCADE,
  guid TEXT NOT NULL,
  storyKey INTEGER NOT NULL,
  linkTitleHash INTEGER NOT NULL,
  contentHash INTEGER,
  publishedAt INTEGER,
  lastSeenAt INTEGER NOT NULL
) STRICT;

CREATE INDEX feedPrunedEntries_feedId ON feedPrunedEntries (feedId);

-- An article is saved exactly while its link is in the library, however the link got there.
CREATE TRIGGER items_markFeedArticlesSaved AFTER INSERT ON items BEGIN
  UPDATE feedArticles SET savedItemId = new.id WHERE normalizedLink = new.normalizedUrl;
END;

CREATE TRIGGER items_moveSavedMark AFTER UPDATE OF normalizedUrl ON items BEGIN
  UPDATE feedArticles SET savedItemId = NULL WHERE savedItemId = new.id;
  UPDATE feedArticles SET savedItemId = new.id WHERE normalizedLink = new.normalizedUrl;
END;

CREATE TRIGGER feedArticles_findSavedItem AFTER INSERT ON feedArticles BEGIN
  UPDATE feedArticles SET savedItemId = items.id
  FROM items WHERE feedArticles.rowId = new.rowId AND items.normalizedUrl = new.normalizedLink;
END;

-- A saved article keeps its item when the feed changes its link.
CREATE TRIGGER feedArticles_updateSavedItem AFTER UPDATE OF normalizedLink ON feedArticles
WHEN new.savedItemId IS NULL BEGIN
  UPDATE feedArticles SET savedItemId = items.id
  FROM items WHERE feedArticles.rowId = new.rowId AND items.normalizedUrl = new.normalizedLink;
END;

CREATE TRIGGER feedArticles_shareReadState AFTER INSERT ON feedArticles
WHEN EXISTS (SELECT 1 FROM feedArticles WHERE storyKey = new.storyKey AND read <> new.read) BEGIN
  UPDATE feedArticles SET read = 1 WHERE storyKey = new.storyKey;
END;
`;
