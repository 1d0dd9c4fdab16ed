import type { MutexInterface } from "async-mutex";

import type { AudioDevice } from "./adapters/audio";
import type { MediaPicker, ShareReceiver } from "./adapters/capture";
import type { Database } from "./adapters/database";
import type { FileStore, ImageResizer, ZipArchiver } from "./adapters/files";
import type { HttpFetcher, NetworkMonitor } from "./adapters/network";
import type {
  BackgroundScheduler,
  Clipboard,
  ExternalApps,
  Haptics,
  Logger,
  Notifier,
  SettingsStorage,
} from "./adapters/system";
import type { WebViews } from "./adapters/webViews";
import type { ArticleContent, ExtractedPage } from "./articles";
import type { Settings } from "./settings";

export type ArticleExtractor = {
  /** `url` is the final URL after redirects. Rejects with page_too_complex. */
  extractPage: (html: string, url: string) => Promise<ExtractedPage>;
  /** Sanitizes the HTML of a feed entry, keeping all of its text. Rejects with page_too_complex. */
  sanitizeFragment: (html: string, baseUrl: string) => Promise<ArticleContent>;
};

/** The capabilities that an entry point supplies. */
export type Adapters = {
  database: Database;
  httpFetcher: HttpFetcher;
  networkMonitor: NetworkMonitor;
  fileStore: FileStore;
  zipArchiver: ZipArchiver;
  imageResizer: ImageResizer;
  articleExtractor: ArticleExtractor;
  mediaPicker: MediaPicker;
  shareReceiver: ShareReceiver;
  audioDevice: AudioDevice;
  webViews: WebViews;
  notifier: Notifier;
  clipboard: Clipboard;
  externalApps: ExternalApps;
  haptics: Haptics;
  backgroundScheduler: BackgroundScheduler;
  settingsStorage: SettingsStorage;
  logger: Logger;
  /** Returns a new UUID. */
  createUuid: () => string;
  /** Returns the current time in epoch milliseconds. */
  getNow: () => number;
};

export const CHANGE_TABLES = [
  "items",
  "articles",
  "collections",
  "tags",
  "collectionSuggestions",
  "shareDrafts",
  "feeds",
  "feedArticles",
  "watchers",
  "backupRecords",
] as const;

export type ChangeTable = (typeof CHANGE_TABLES)[number];

/** Rows of `table` were inserted, updated or deleted. Without `ids`, any row may have changed. */
export type DataChange = { table: ChangeTable; ids?: string[] };

export type SettingsReader = { readSettings: () => Promise<Settings> };

export type HostTask = { key: string; host: string; priority?: number };

/** Runs tasks with bounded concurrency, overall and per host. */
export type HostQueue<Result> = {
  /** While a task with the same `key` is waiting or running, returns that task's promise. */
  addTask: (task: HostTask, runTask: () => Promise<Result>) => Promise<Result>;
  /** Returns the tasks that are waiting or running. */
  listTasks: () => HostTask[];
  waitUntilIdle: () => Promise<void>;
};

/** The adapters, plus the state that the screens and the background task share. */
export type Dependencies = Adapters & {
  settingsReader: SettingsReader;
  /** Services call this after a commit. */
  notifyChange: (change: DataChange) => void;
  subscribeToChanges: (listener: (change: DataChange) => void) => () => void;
  linkQueue: HostQueue<void>;
  feedQueue: HostQueue<void>;
  /** Held by `runDueJobs`, so that two runs never overlap. */
  jobMutex: MutexInterface;
  /** Held by backup, import, restore and file cleanup. Acquire it after `jobMutex`, never before. */
  storageMutex: MutexInterface;
};
