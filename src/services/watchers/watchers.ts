import {
  deleteWatcherRow,
  selectWatcher,
  selectWatchers,
  updateKnownLinks,
  upsertWatcher,
} from "../../database/watchers";
import type { SqlExecutor } from "../../types/adapters/database";
import type { Dependencies } from "../../types/dependencies";
import { AppError } from "../../types/errors";
import type { Watcher, WatcherInput } from "../../types/watchers";
import { normalizeUrl } from "../links/normalizeUrl";
import { parseTypedUrl } from "../links/webUrls";

export const ACTIVE_STATE = { status: "active", consecutiveFailures: 0, lastError: null } as const;
const UNCHECKED_STATE = { ...ACTIVE_STATE, newLinkCount: 0, lastCheckedAt: null };

export function listWatchers({ database }: Dependencies): Promise<Watcher[]> {
  return selectWatchers(database);
}

export async function requireWatcher(executor: SqlExecutor, watcherId: string): Promise<Watcher> {
  const watcher = await selectWatcher(executor, watcherId);
  if (!watcher) throw new AppError("not_found", `watcherId ${watcherId} does not exist`);
  return watcher;
}

export async function addWatcher(
  dependencies: Dependencies,
  input: WatcherInput,
): Promise<Watcher> {
  const { database, createUuid, getNow, notifyChange } = dependencies;
  const watcher = {
    ...parseWatcherInput(input),
    ...UNCHECKED_STATE,
    id: createUuid(),
    createdAt: getNow(),
  };
  await database.runTransaction((transaction) => writeUniqueWatcher(transaction, watcher));
  notifyChange({ table: "watchers" });
  return watcher;
}

/** Another URL or filter needs a new baseline; otherwise existing links would count as new. */
export async function editWatcher(
  dependencies: Dependencies,
  watcherId: string,
  input: WatcherInput,
): Promise<Watcher> {
  const fields = parseWatcherInput(input);
  const editedWatcher = await dependencies.database.runTransaction(async (transaction) => {
    const stored = await requireWatcher(transaction, watcherId);
    const needsBaseline = fields.url !== stored.url || fields.filter !== stored.filter;
    const watcher = { ...stored, ...fields, ...(needsBaseline && UNCHECKED_STATE) };
    await writeUniqueWatcher(transaction, watcher);
    if (needsBaseline) await updateKnownLinks(transaction, watcherId, null);
    return watcher;
  });
  dependencies.notifyChange({ table: "watchers" });
  return editedWatcher;
}

export async function resumeWatcher({ database, notifyChange }: Dependencies, watcherId: string) {
  await database.runTransaction(async (transaction) => {
    const watcher = await requireWatcher(transaction, watcherId);
    await upsertWatcher(transaction, { ...watcher, ...ACTIVE_STATE });
  });
  notifyChange({ table: "watchers" });
}

export async function deleteWatcher({ database, notifyChange }: Dependencies, watcherId: string) {
  await deleteWatcherRow(database, watcherId);
  notifyChange({ table: "watchers" });
}

async function writeUniqueWatcher(transaction: SqlExecutor, watcher: Watcher) {
  const conflict = (await selectWatchers(transaction)).find(
    ({ id, url, filter }) =>
      id !== watcher.id &&
      filter === watcher.filter &&
      normalizeUrl(url) === normalizeUrl(watcher.url),
  );
  if (conflict)
    throw new AppError("watcher_exists", `url ${watcher.url} belongs to watcher ${conflict.id}`);
  await upsertWatcher(transaction, watcher);
}

function parseWatcherInput({
  url,
  filter,
  intervalHours,
  collectionId,
}: WatcherInput): WatcherInput {
  return { url: parseTypedUrl(url), filter: filter?.trim() || null, intervalHours, collectionId };
}
