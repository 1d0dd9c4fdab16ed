import {
  insertMissingRows,
  selectColumns,
  selectStoredIds,
} from "../../database/backup/libraryTables";
import type { SqlExecutor } from "../../types/adapters/database";
import type { MergeCount, MergeCounts, ProgressListener } from "../../types/backup";
import { CHANGE_TABLES, type Dependencies } from "../../types/dependencies";
import { getCollectionNameKey } from "../collections/collectionNames";
import { getFeedUrlKey } from "../feeds/feedUrls";
import { type IdMap, mergeByKey } from "./mergeByKey";
import { mergeItems } from "./mergeItems";
import type { OpenBackup } from "./openBackup";
import type { RecordBatch } from "./parseRecords";
import { readLibraryJson } from "./readLibraryJson";
import type { EntityRecord } from "./recordSchemas";

type MergeContext = Awaited<ReturnType<typeof mergeParents>>;
type WatcherTarget = Pick<EntityRecord<"watchers">, "url" | "filter">;

/** Adds everything in `backup` that the library lacks. It changes no stored entity. */
export async function mergeBackup(
  dependencies: Dependencies,
  transaction: SqlExecutor,
  backup: OpenBackup,
  onProgress?: ProgressListener,
): Promise<MergeCounts> {
  const context = await mergeParents(transaction, backup);
  await readLibraryJson(dependencies.fileStore, backup.libraryPath, async (batch, offsetBytes) => {
    await mergeBatch(dependencies, context, batch);
    onProgress?.({ step: "adding", fraction: offsetBytes / backup.librarySizeBytes });
  });
  return context.counts;
}

export function notifyAllTables({ notifyChange }: Dependencies): void {
  CHANGE_TABLES.forEach((table) => notifyChange({ table }));
}

async function mergeParents(transaction: SqlExecutor, backup: OpenBackup) {
  const { parents } = backup;
  await insertMissingRows(transaction, "tags", parents.tags);
  const collections = await mergeByKey(
    transaction,
    parents.collections.map((row) => ({ ...row, nameKey: getCollectionNameKey(row.name) })),
    { table: "collections", column: "nameKey" },
  );
  const feeds = await mergeByKey(transaction, parents.feeds, {
    table: "feeds",
    column: "feedUrl",
    getKey: getFeedUrlKey,
  });
  const watchers = await selectColumns<WatcherTarget>(transaction, "watchers", ["url", "filter"]);
  return {
    transaction,
    backup,
    collectionIds: collections.ids,
    feedIds: feeds.ids,
    watcherKeys: new Set(watchers.map(getWatcherKey)),
    addedItemIds: new Set<string | null>(),
    counts: {
      items: { addedCount: 0, skippedCount: 0 },
      collections: collections.count,
      feeds: feeds.count,
      watchers: { addedCount: 0, skippedCount: 0 },
    },
  };
}

async function mergeBatch(dependencies: Dependencies, context: MergeContext, batch: RecordBatch) {
  const { transaction, backup, collectionIds, counts } = context;
  switch (batch.entity) {
    case "items": {
      const records = mapCollectionIds(batch.records, collectionIds);
      const itemIds = await mergeItems(dependencies, transaction, backup, records);
      itemIds.forEach((itemId) => context.addedItemIds.add(itemId));
      return updateCount(counts.items, batch, itemIds.length);
    }
    case "watchers": {
      const rows = mapCollectionIds(batch.records, collectionIds).filter(
        (watcher) => !context.watcherKeys.has(getWatcherKey(watcher)),
      );
      const addedCount = await insertMissingRows(transaction, "watchers", rows);
      return updateCount(counts.watchers, batch, addedCount);
    }
    case "feedArticles":
      return mergeFeedArticles(context, batch.records);
    case "feedPrunedEntries":
      return insertMissingRows(
        transaction,
        batch.entity,
        mapFeedIds(batch.records, context.feedIds),
      );
    case "collectionSuggestions":
      return insertMissingRows(transaction, batch.entity, batch.records);
  }
}

async function mergeFeedArticles(
  { transaction, feedIds, addedItemIds }: MergeContext,
  records: EntityRecord<"feedArticles">[],
) {
  const rows = mapFeedIds(records, feedIds).map(({ content: _content, ...row }) => ({
    ...row,
    // When the saved item was skipped, a trigger finds the library's own item by link.
    savedItemId: addedItemIds.has(row.savedItemId) ? row.savedItemId : null,
  }));
  if ((await insertMissingRows(transaction, "feedArticles", rows)) === 0) return;
  const storedIds = await selectStoredIds(transaction, "feedArticles", rows);
  const contentRows = records.flatMap(({ id, content }) =>
    content && storedIds.has(id) ? { articleId: id, ...content } : [],
  );
  await insertMissingRows(transaction, "feedArticleContents", contentRows);
}

/** A record whose collection is not in the backup becomes uncollected. */
function mapCollectionIds<Row extends { collectionId: string | null }>(rows: Row[], ids: IdMap) {
  return rows.map((row) => ({ ...row, collectionId: ids.get(row.collectionId ?? "") ?? null }));
}

/** A record whose feed is not in the backup is dropped. */
function mapFeedIds<Row extends { feedId: string }>(rows: Row[], ids: IdMap): Row[] {
  return rows.flatMap((row) => {
    const feedId = ids.get(row.feedId);
    return feedId ? { ...row, feedId } : [];
  });
}

function getWatcherKey({ url, filter }: WatcherTarget): string {
  return JSON.stringify([url, filter]);
}

function updateCount(count: MergeCount, batch: RecordBatch, addedCount: number): void {
  count.addedCount += addedCount;
  count.skippedCount += batch.records.length - addedCount;
}
