export const FEED_SCHEMA = `
CREATE TABLE feeds (
  id TEXT PRIMARY KEY,
  title TEXT NOT NULL,
  feedUrl TEXT NOT NULL UNIQUE,
  siteUrl TEXT,
  groupName TEXT,
  lastFetchedAt INTEGER,
  etag TEXT,
  lastModified TEXT,
  status TEXT NOT NULL CHECK (status IN ('active', 'error')),
  lastError TEXT
) STRICT;

CREATE TABLE feedArticles (
  id TEXT PRIMARY KEY,
  feedId TEXT NOT NULL REFERENCES feeds (id) ON DELETE CASCADE,
  guid TEXT NOT NULL,
  link TEXT,
  title TEXT NOT NULL,
  summary TEXT,
  publishedAt INTEGER,
  read INTEGER NOT NULL CHECK (read IN (0, 1)),
  savedItemId TEXT REFERENCES items (id) ON DELETE SET NULL,
  fetchedAt INTEGER NOT NULL,
  UNIQUE (feedId, guid)
) STRICT;

CREATE INDEX feedArticles_savedItemId ON feedArticles (savedItemId) WHERE savedItemId IS NOT NULL;
`;
