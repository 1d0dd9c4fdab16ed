export type BackupErrorCode =
  | "backup_corrupt"
  | "backup_not_recognized"
  | "backup_too_new"
  | "backup_json_invalid"
  | "backup_record_invalid"
  | "backup_record_too_large"
  | "backup_path_unsafe"
  | "backup_media_missing"
  | "backup_unverified"
  | "import_file_empty"
  | "import_format_unknown"
  | "import_is_opml"
  | "import_is_workbook"
  | "import_has_passwords"
  | "import_url_column_missing"
  | "import_date_ambiguous"
  | "import_date_rounded"
  | "export_has_no_notes";

/** The arrays of `library.json`. */
export type BackupEntity =
  | "watchers"
  | "items"
  | "feedArticles"
  | "feedPrunedEntries"
  | "feeds"
  | "collections"
  | "tags"
  | "collectionSuggestions";

/** A "safety" backup holds the library as it was before a restore. */
export type BackupKind = "manual" | "automatic" | "safety";

export type BackupRecord = {
  id: string;
  path: string;
  kind: BackupKind;
  createdAt: number;
  itemCount: number;
  sizeBytes: number;
};

/** An automatic backup that has not succeeded. `lastError` is null if it was interrupted. */
export type BackupAttempt = { startedAt: number; lastError: string | null };

export type ProgressStep = "preparing" | "checking" | "writing" | "compressing" | "adding";

/** `fraction` is between 0 and 1, or null when the step reports no progress. */
export type Progress = { step: ProgressStep; fraction: number | null };

export type ProgressListener = (progress: Progress) => void;

/** A link in another app's export. `title` and `notes` are empty when the file has none. */
export type ExportedLink = {
  url: string;
  title: string;
  tags: string[];
  notes: string;
  createdAt: number | null;
  isFavorite: boolean;
  isRead: boolean;
};

/** `invalidCount` is the number of rows without an http(s) URL. */
export type LinkExport = { links: ExportedLink[]; invalidCount: number };

export type LinkImportReport = {
  source: "links";
  addedCount: number;
  duplicateCount: number;
  invalidCount: number;
};

export type MergeCount = { addedCount: number; skippedCount: number };

export type MergeCounts = Record<"items" | "collections" | "feeds" | "watchers", MergeCount>;

export type ImportReport = LinkImportReport | ({ source: "backup" } & MergeCounts);

export type StorageCategory =
  "database" | "link" | "image" | "file" | "audio" | "backups" | "temporary";

/** Sizes in bytes. */
export type StorageUsage = Record<StorageCategory, number>;
