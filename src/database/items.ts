import type { SqlExecutor } from "../types/adapters/database";
import type { Item } from "../types/items";
import { insertRows, JSON_LIST } from "./parameters";

const ITEM_COLUMNS = [
  "id",
  "type",
  "title",
  "hasCustomTitle",
  "url",
  "normalizedUrl",
  "domain",
  "body",
  "quoteSource",
  "excerpt",
  "notes",
  "extractStatus",
  "lastError",
  "attemptCount",
  "nextAttemptAt",
  "fetchPriority",
  "fetchedAt",
  "thumbnailUrl",
  "thumbnailPath",
  "mediaPath",
  "mimeType",
  "sizeBytes",
  "durationSec",
  "collectionId",
  "favorite",
  "readProgress",
  "readAt",
  "origin",
  "author",
  "siteName",
  "language",
  "direction",
  "wordCount",
  "publishedAt",
  "createdAt",
  "updatedAt",
] as const satisfies (keyof Item)[];

export type SortableItem = Item & { sortTitle: string };

type ItemRow = Omit<Item, "favorite" | "hasCustomTitle"> & {
  favorite: number;
  hasCustomTitle: number;
};

export async function insertItemRows(executor: SqlExecutor, items: SortableItem[]): Promise<void> {
  await insertRows(executor, "items", [...ITEM_COLUMNS, "sortTitle"], items);
}

export async function selectItem(executor: SqlExecutor, itemId: string): Promise<Item | null> {
  const row = await executor.getFirstRow<ItemRow>(
    `SELECT ${ITEM_COLUMNS.join(", ")} FROM items WHERE id = ?`,
    [itemId],
  );
  return row && { ...row, favorite: row.favorite === 1, hasCustomTitle: row.hasCustomTitle === 1 };
}

/** Maps each of `normalizedUrls` that is in the library to its item id. */
export async function selectItemIdsByUrl(
  executor: SqlExecutor,
  normalizedUrls: string[],
): Promise<Map<string, string>> {
  const rows = await executor.getRows<{ id: string; normalizedUrl: string }>(
    `SELECT id, normalizedUrl FROM items WHERE normalizedUrl IN ${JSON_LIST}`,
    [JSON.stringify(normalizedUrls)],
  );
  return new Map(rows.map((row) => [row.normalizedUrl, row.id]));
}

export function selectItemCollectionIds(
  executor: SqlExecutor,
  itemIds: string[],
): Promise<Pick<Item, "id" | "collectionId">[]> {
  return executor.getRows(`SELECT id, collectionId FROM items WHERE id IN ${JSON_LIST}`, [
    JSON.stringify(itemIds),
  ]);
}

export async function countFavorites(executor: SqlExecutor, itemIds: string[]): Promise<number> {
  const row = await executor.getFirstRow<{ itemCount: number }>(
    `SELECT total(favorite) AS itemCount FROM items WHERE id IN ${JSON_LIST}`,
    [JSON.stringify(itemIds)],
  );
  return row?.itemCount ?? 0;
}

/** Sets the defined fields of `changes` and returns the row count. It does not update the index. */
export function updateItemRows(
  executor: SqlExecutor,
  itemIds: string[],
  changes: Partial<SortableItem>,
): Promise<number> {
  const entries = Object.entries(changes).filter(([, value]) => value !== undefined);
  const assignments = entries.map(([column]) => `${column} = ?`);
  const values = entries.map(([, value]) => (typeof value === "boolean" ? Number(value) : value));
  return executor.runStatement(
    `UPDATE items SET ${assignments.join(", ")} WHERE id IN ${JSON_LIST}`,
    [...values, JSON.stringify(itemIds)],
  );
}

export function deleteItemRows(executor: SqlExecutor, itemIds: string[]): Promise<number> {
  return executor.runStatement(`DELETE FROM items WHERE id IN ${JSON_LIST}`, [
    JSON.stringify(itemIds),
  ]);
}
