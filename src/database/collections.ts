import type { SqlExecutor } from "../types/adapters/database";
import type { Collection, CollectionWithCount } from "../types/items";

const COLLECTION_COLUMNS = "id, name, color, createdAt";

export function selectCollections(executor: SqlExecutor): Promise<CollectionWithCount[]> {
  return executor.getRows(
    `SELECT ${COLLECTION_COLUMNS},
       (SELECT count(*) FROM items WHERE collectionId = collections.id) AS itemCount
     FROM collections`,
  );
}

export function selectCollection(executor: SqlExecutor, collectionId: string) {
  return executor.getFirstRow<Collection>(
    `SELECT ${COLLECTION_COLUMNS} FROM collections WHERE id = ?`,
    [collectionId],
  );
}

export function selectCollectionByNameKey(executor: SqlExecutor, nameKey: string) {
  return executor.getFirstRow<Collection>(
    `SELECT ${COLLECTION_COLUMNS} FROM collections WHERE nameKey = ?`,
    [nameKey],
  );
}

export async function upsertCollection(
  executor: SqlExecutor,
  collection: Collection,
  nameKey: string,
): Promise<void> {
  await executor.runStatement(
    `INSERT INTO collections (id, name, nameKey, color, createdAt) VALUES (?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE
       SET name = excluded.name, nameKey = excluded.nameKey, color = excluded.color`,
    [collection.id, collection.name, nameKey, collection.color, collection.createdAt],
  );
}

export async function deleteCollectionRow(executor: SqlExecutor, collectionId: string) {
  await executor.runStatement("DELETE FROM collections WHERE id = ?", [collectionId]);
}
