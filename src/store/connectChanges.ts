import { groupByKey, removeDuplicates } from "../services/arrays";
import { enqueueDueLinks } from "../services/links/processPendingLinks";
import type { ChangeTable, DataChange, Dependencies } from "../types/dependencies";
import { baseApi, getTableTag } from "./baseApi";
import type { AppStore } from "./createStore";
import { patchItemLists } from "./patchItemLists";

// Above this count, refetching the loaded pages is cheaper than patching them.
const MAX_PATCHED_ROWS = 100;
// The first change is applied at once. Those that follow within this time are applied together.
const BATCH_INTERVAL_MS = 100;

type ListPatcher = (store: AppStore, dependencies: Dependencies, ids: string[]) => Promise<void>;

const LIST_PATCHERS: Partial<Record<ChangeTable, ListPatcher>> = { items: patchItemLists };

/** Maps the services' change notifications to cache updates. Returns a function that stops it. */
export function connectChanges(store: AppStore, dependencies: Dependencies): () => void {
  const pendingChanges: DataChange[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function flushChanges() {
    if (pendingChanges.length === 0) {
      timer = undefined;
      return;
    }
    const changesByTable = groupByKey(pendingChanges.splice(0), (change) => change.table);
    for (const [table, changes] of changesByTable)
      await updateCache(store, dependencies, table, changes);
    if (changesByTable.has("items")) startLinkQueue(dependencies);
    timer = setTimeout(flushChanges, BATCH_INTERVAL_MS);
  }

  const unsubscribe = dependencies.subscribeToChanges((change) => {
    pendingChanges.push(change);
    timer ??= setTimeout(flushChanges, 0);
  });
  return () => {
    unsubscribe();
    pendingChanges.length = 0;
    clearTimeout(timer);
  };
}

async function updateCache(
  store: AppStore,
  dependencies: Dependencies,
  table: ChangeTable,
  changes: DataChange[],
) {
  const { invalidateTags } = baseApi.util;
  const ids = removeDuplicates(changes.flatMap((change) => change.ids ?? []));
  if (changes.some((change) => !change.ids) || ids.length > MAX_PATCHED_ROWS) {
    store.dispatch(invalidateTags([table]));
    return;
  }
  store.dispatch(invalidateTags([getTableTag(table), ...ids.map((id) => ({ type: table, id }))]));
  try {
    await LIST_PATCHERS[table]?.(store, dependencies, ids);
  } catch (error) {
    dependencies.logger.logWarning(`patching the lists of table ${table} failed`, error);
    store.dispatch(invalidateTags([table]));
  }
}

function startLinkQueue(dependencies: Dependencies) {
  enqueueDueLinks(dependencies).catch((error) =>
    dependencies.logger.logWarning("enqueueDueLinks failed", error),
  );
}
