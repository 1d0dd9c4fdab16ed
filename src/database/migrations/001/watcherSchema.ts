export const WATCHER_SCHEMA = `
CREATE TABLE watchers (
  id TEXT PRIMARY KEY,
  url TEXT NOT NULL,
  filter TEXT,
  intervalHours INTEGER NOT NULL CHECK (intervalHours IN (1, 6, 12, 24)),
  collectionId TEXT REFERENCES collections (id) ON DELETE SET NULL,
  status TEXT NOT NULL CHECK (status IN ('active', 'paused')),
  consecutiveFailures INTEGER NOT NULL,
  newLinkCount INTEGER NOT NULL,
  lastCheckedAt INTEGER,
  lastError TEXT,
  createdAt INTEGER NOT NULL,
  -- A JSON array, least recently seen first. NULL until the baseline is recorded.
  knownLinks TEXT CHECK (knownLinks IS NULL OR json_valid(knownLinks))
) STRICT;
`;
