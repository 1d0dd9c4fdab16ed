export const BACKUP_SCHEMA = `
CREATE TABLE backupRecords (
  id TEXT PRIMARY KEY,
  path TEXT NOT NULL UNIQUE,
  kind TEXT NOT NULL CHECK (kind IN ('manual', 'automatic', 'safety')),
  createdAt INTEGER NOT NULL,
  itemCount INTEGER NOT NULL,
  sizeBytes INTEGER NOT NULL
) STRICT;
`;
