export const BACKUP_SCHEMA = `
CREATE TABLE backupRecords (
  -- Creation order, which a change of the clock does not affect.
  rowId INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  path TEXT NOT NULL UNIQUE,
  kind TEXT NOT NULL CHECK (kind IN ('manual', 'automatic', 'safety')),
  createdAt INTEGER NOT NULL,
  itemCount INTEGER NOT NULL,
  sizeBytes INTEGER NOT NULL
) STRICT;

-- Has a row from the start of an automatic backup until one succeeds.
CREATE TABLE backupAttempts (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  startedAt INTEGER NOT NULL,
  lastError TEXT
) STRICT;

-- Paths to delete unless a row names them. They survive the death of the process that wrote them.
CREATE TABLE cleanupCandidates (path TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;
`;
