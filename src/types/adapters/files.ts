/** A file outside app storage, from a picker, the recorder or another app. */
export type ExternalFile = {
  uri: string;
  name: string;
  mimeType: string | null;
  /** Null when the source does not declare a size. */
  sizeBytes: number | null;
};

/**
 * App storage. A path is relative, uses "/" and starts with one of these directories:
 * - `media/<itemId>/`: an item's files
 * - `shares/<draftId>/`: shared files that are not saved yet
 * - `backups/`: backup archives
 * - `temporary/<id>/`: work in progress, which cleanup deletes after a day
 * - `cache/`: files that the operating system may delete
 *
 * Writes create parent directories, and reject with storage_full when the disk is full.
 */
export type FileStore = {
  /** Returns a URI that image views, players and the share sheet can open. */
  getUri: (path: string) => string;
  /** Replaces the file. A failed write leaves no partial file at `path`. */
  writeBytes: (path: string, bytes: Uint8Array) => Promise<void>;
  /** Creates the file if it is missing. */
  appendBytes: (path: string, bytes: Uint8Array) => Promise<void>;
  /** With `range`, returns fewer than `length` bytes at the end of the file. */
  readBytes: (path: string, range?: { offset: number; length: number }) => Promise<Uint8Array>;
  /** Copies `sourceUri` to `path` and returns its size in bytes. Rejects with file_unreadable. */
  copyFromUri: (sourceUri: string, path: string) => Promise<number>;
  /** Moves a file or a directory. Rejects if `targetPath` exists. */
  movePath: (sourcePath: string, targetPath: string) => Promise<void>;
  /** Deletes a file, or a directory with its contents. A missing path is not an error. */
  deletePath: (path: string) => Promise<void>;
  /** Returns the names of the direct children, or none for a missing directory. */
  listNames: (directory: string) => Promise<string[]>;
  /** Returns null for a missing path. A directory's `sizeBytes` is the total of its contents. */
  getInfo: (path: string) => Promise<{ sizeBytes: number; modifiedAt: number } | null>;
  /** Returns null when the operating system does not report it. */
  getAvailableBytes: () => Promise<number | null>;
};

export type ZipEntry = { name: string; sizeBytes: number };

/** All paths are FileStore paths. Reading an invalid archive rejects with backup_corrupt. */
export type ZipArchiver = {
  /** Puts the contents of `contentDirectory` at the archive's root, and optionally `media/`. */
  createArchive: (
    archivePath: string,
    sources: { contentDirectory: string; includesMedia: boolean },
  ) => Promise<void>;
  /** Lists files, without directories. `sizeBytes` is the declared uncompressed size. */
  listEntries: (archivePath: string) => Promise<ZipEntry[]>;
  /** A directory's name selects its contents. Keep `entryNames` short: each costs one pass. */
  extractEntries: (
    archivePath: string,
    entryNames: string[],
    outputDirectory: string,
  ) => Promise<void>;
};

export type ImageResizer = {
  /**
   * Writes `sourcePath`, at most `maxWidth` pixels wide, to `targetPath`: as WebP, which keeps
   * transparency, for the extension ".webp", else as JPEG. Rejects for an undecodable source.
   */
  writeThumbnail: (sourcePath: string, targetPath: string, maxWidth: number) => Promise<void>;
};
