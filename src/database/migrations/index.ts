import { BACKUP_SCHEMA } from "./001/backupSchema";
import { FEED_SCHEMA } from "./001/feedSchema";
import { LIBRARY_SCHEMA } from "./001/librarySchema";
import { SEARCH_SCHEMA } from "./001/searchSchema";
import { WATCHER_SCHEMA } from "./001/watcherSchema";

/** The script at index N migrates `user_version` N to N + 1. A released script never changes. */
export const MIGRATIONS = [
  [LIBRARY_SCHEMA, SEARCH_SCHEMA, FEED_SCHEMA, WATCHER_SCHEMA, BACKUP_SCHEMA].join("\n"),
];
