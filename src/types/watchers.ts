export const WATCHER_INTERVALS = [1, 6, 12, 24] as const;

export type WatcherInterval = (typeof WATCHER_INTERVALS)[number];

export type Watcher = {
  id: string;
  url: string;
  filter: string | null;
  intervalHours: WatcherInterval;
  collectionId: string | null;
  status: "active" | "paused";
  consecutiveFailures: number;
  /** The number of items that the last successful check added. */
  newLinkCount: number;
  lastCheckedAt: number | null;
  lastError: string | null;
  createdAt: number;
};

export type WatcherInput = Pick<Watcher, "url" | "filter" | "intervalHours" | "collectionId">;
