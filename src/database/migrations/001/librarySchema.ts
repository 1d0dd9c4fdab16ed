export const LIBRARY_SCHEMA = `
CREATE TABLE collections (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
  -- The case-folded name. COLLATE NOCASE folds only ASCII.
  nameKey TEXT NOT NULL UNIQUE,
  color TEXT NOT NULL,
  createdAt INTEGER NOT NULL
) STRICT;

CREATE TABLE items (
  -- An explicit rowid survives VACUUM. The search tables use it as their key.
  rowId INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  type TEXT NOT NULL CHECK (type IN ('link', 'note', 'quote', 'image', 'file', 'audio')),
  collectionId TEXT REFERENCES collections (id) ON DELETE SET NULL,
  favorite INTEGER NOT NULL CHECK (favorite IN (0, 1)),
  readProgress REAL NOT NULL CHECK (readProgress BETWEEN 0 AND 1),
  readAt INTEGER,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL,
  origin TEXT NOT NULL CHECK (origin IN ('manual', 'share', 'feed', 'watcher')),
  title TEXT NOT NULL,
  sortTitle TEXT NOT NULL,
  hasCustomTitle INTEGER NOT NULL CHECK (hasCustomTitle IN (0, 1)),
  url TEXT,
  normalizedUrl TEXT UNIQUE,
  domain TEXT,
  extractStatus TEXT NOT NULL CHECK (extractStatus IN ('none', 'pending', 'ok', 'failed')),
  lastError TEXT,
  attemptCount INTEGER NOT NULL,
  nextAttemptAt INTEGER NOT NULL,
  fetchPriority INTEGER NOT NULL,
  fetchedAt INTEGER,
  thumbnailUrl TEXT,
  thumbnailPath TEXT,
  mediaPath TEXT,
  mimeType TEXT,
  sizeBytes INTEGER,
  durationSec INTEGER,
  author TEXT,
  siteName TEXT,
  language TEXT,
  direction TEXT CHECK (direction IN ('ltr', 'rtl')),
  wordCount INTEGER,
  publishedAt INTEGER,
  quoteSource TEXT,
  excerpt TEXT,
  -- The unbounded columns are last, so list queries never read their overflow pages.
  notes TEXT NOT NULL,
  body TEXT,
  CHECK ((type = 'link') = (normalizedUrl IS NOT NULL))
) STRICT;

-- One index per library filter and sort column, so a page is a range scan.
CREATE INDEX items_all_createdAt ON items (createdAt);
CREATE INDEX items_all_sortTitle ON items (sortTitle);
CREATE INDEX items_type_createdAt ON items (type, createdAt);
CREATE INDEX items_type_sortTitle ON items (type, sortTitle);
CREATE INDEX items_collection_createdAt ON items (collectionId, createdAt);
CREATE INDEX items_collection_sortTitle ON items (collectionId, sortTitle);
CREATE INDEX items_favorite_createdAt ON items (createdAt) WHERE favorite = 1;
CREATE INDEX items_favorite_sortTitle ON items (sortTitle) WHERE favorite = 1;
CREATE INDEX items_unread_createdAt ON items (createdAt) WHERE type = 'link' AND readAt IS NULL;
CREATE INDEX items_unread_sortTitle ON items (sortTitle) WHERE type = 'link' AND readAt IS NULL;

CREATE INDEX items_pending ON items (fetchPriority, createdAt, nextAttemptAt, domain)
  WHERE extractStatus = 'pending';
CREATE INDEX items_uncollected ON items (domain, id) WHERE collectionId IS NULL;

CREATE TABLE articles (
  itemId TEXT PRIMARY KEY REFERENCES items (id) ON DELETE CASCADE,
  text TEXT NOT NULL,
  html TEXT NOT NULL
) STRICT;

CREATE TABLE tags (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL UNIQUE CHECK (length(name) BETWEEN 1 AND 40)
) STRICT;

-- The sort columns are copied from items, so a tag's page is a range scan too.
CREATE TABLE itemTags (
  itemId TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
  tagId TEXT NOT NULL REFERENCES tags (id) ON DELETE CASCADE,
  rowId INTEGER NOT NULL,
  createdAt INTEGER NOT NULL,
  sortTitle TEXT NOT NULL,
  PRIMARY KEY (itemId, tagId)
) STRICT, WITHOUT ROWID;

CREATE INDEX itemTags_tag_createdAt ON itemTags (tagId, createdAt, rowId);
CREATE INDEX itemTags_tag_sortTitle ON itemTags (tagId, sortTitle, rowId);

CREATE TRIGGER items_copySortColumns AFTER UPDATE OF createdAt, sortTitle ON items BEGIN
  UPDATE itemTags SET createdAt = new.createdAt, sortTitle = new.sortTitle WHERE itemId = new.id;
END;

-- Open suggestions and their items are derived from items; a row records the user's decision.
CREATE TABLE collectionSuggestions (
  id TEXT PRIMARY KEY,
  basis TEXT NOT NULL CHECK (basis IN ('tag', 'domain')),
  name TEXT NOT NULL,
  dismissed INTEGER NOT NULL CHECK (dismissed IN (0, 1)),
  createdAt INTEGER NOT NULL,
  UNIQUE (basis, name)
) STRICT;

CREATE TABLE shareDrafts (
  id TEXT PRIMARY KEY,
  content TEXT NOT NULL CHECK (json_valid(content)),
  createdAt INTEGER NOT NULL
) STRICT;
`;
