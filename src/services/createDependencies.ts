import { Mutex } from "async-mutex";

import type { Adapters, DataChange, Dependencies } from "../types/dependencies";
import { createHostQueue } from "./network/createHostQueue";
import { createSettingsReader } from "./settings/createSettingsReader";

const LINK_QUEUE_LIMITS = { concurrency: 4, hostConcurrency: 2 };
const FEED_QUEUE_LIMITS = { concurrency: 12, hostConcurrency: 2 };

/** Call once per process: the screens and the background task must share the queues and mutexes. */
export function createDependencies<Supplied extends Adapters>(
  adapters: Supplied,
): Supplied & Dependencies {
  const changeListeners = new Set<(change: DataChange) => void>();
  return {
    ...adapters,
    settingsReader: createSettingsReader(adapters.settingsStorage),
    notifyChange: (change) => changeListeners.forEach((listener) => listener(change)),
    subscribeToChanges(listener) {
      changeListeners.add(listener);
      return () => changeListeners.delete(listener);
    },
    linkQueue: createHostQueue(LINK_QUEUE_LIMITS),
    feedQueue: createHostQueue(FEED_QUEUE_LIMITS),
    jobMutex: new Mutex(),
    storageMutex: new Mutex(),
  };
}
