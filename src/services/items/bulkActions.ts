import { selectCollection } from "../../database/collections";
import {
  countFavorites,
  deleteItemRows,
  selectItemCollectionIds,
  updateItemRows,
} from "../../database/items";
import { runWithoutMerging } from "../../database/searchIndex";
import type { Dependencies } from "../../types/dependencies";
import type { Item } from "../../types/items";
import { groupByKey, splitIntoBatches } from "../arrays";
import { discardPath } from "../files/fileOperations";
import { getItemDirectory } from "../files/storagePaths";
import { reindexItemTags } from "../search/reindexItems";
import { assignTags } from "../tags/assignTags";
import { yieldToEventLoop } from "../yieldToEventLoop";
import { notifyLibraryChange } from "./itemWrites";

const DELETE_BATCH_SIZE = 20;

export type CollectionAssignment = Pick<Item, "id" | "collectionId">;

/** Returns each item's previous collection, which `undoMove` restores. */
export async function moveItems(
  dependencies: Dependencies,
  itemIds: string[],
  collectionId: string | null,
): Promise<CollectionAssignment[]> {
  const previousAssignments = await dependencies.database.runTransaction(async (transaction) => {
    const assignments = await selectItemCollectionIds(transaction, itemIds);
    await updateItemRows(transaction, itemIds, { collectionId, updatedAt: dependencies.getNow() });
    return assignments;
  });
  notifyLibraryChange(dependencies, itemIds);
  return previousAssignments;
}

/** An item whose previous collection was deleted in the meantime becomes uncollected. */
export async function undoMove(dependencies: Dependencies, assignments: CollectionAssignment[]) {
  await dependencies.database.runTransaction(async (transaction) => {
    for (const [collectionId, group] of groupByKey(assignments, (item) => item.collectionId)) {
      const collection = collectionId ? await selectCollection(transaction, collectionId) : null;
      await updateItemRows(
        transaction,
        group.map((item) => item.id),
        {
          collectionId: collection?.id ?? null,
          updatedAt: dependencies.getNow(),
        },
      );
    }
  });
  notifyLibraryChange(
    dependencies,
    assignments.map((item) => item.id),
  );
}

export async function addTags(dependencies: Dependencies, itemIds: string[], tagNames: string[]) {
  const assignments = itemIds.flatMap((itemId) => tagNames.map((tagName) => ({ itemId, tagName })));
  await dependencies.database.runTransaction(async (transaction) => {
    await assignTags(dependencies, transaction, assignments);
    await reindexItemTags(transaction, itemIds);
  });
  notifyLibraryChange(dependencies, itemIds);
}

export function setFavorite(dependencies: Dependencies, itemIds: string[], favorite: boolean) {
  return updateFlags(dependencies, itemIds, { favorite });
}

/** Makes all of `itemIds` favorites or, if they all are already, none. Returns the new value. */
export async function toggleFavorites(
  dependencies: Dependencies,
  itemIds: string[],
): Promise<boolean> {
  const favorite = (await countFavorites(dependencies.database, itemIds)) < itemIds.length;
  await setFavorite(dependencies, itemIds, favorite);
  return favorite;
}

/** Marking an item unread also resets its reading position. */
export function setRead(dependencies: Dependencies, itemIds: string[], isRead: boolean) {
  const changes = isRead ? { readAt: dependencies.getNow() } : { readAt: null, readProgress: 0 };
  return updateFlags(dependencies, itemIds, changes);
}

export async function deleteItems(dependencies: Dependencies, itemIds: string[]): Promise<void> {
  await dependencies.database.runTransaction((transaction) =>
    runWithoutMerging(transaction, () => deleteItemRows(transaction, itemIds)),
  );
  notifyLibraryChange(dependencies, itemIds);
  // File deletion blocks the JavaScript thread on a phone.
  for (const batch of splitIntoBatches(itemIds, DELETE_BATCH_SIZE)) {
    for (const itemId of batch) await discardPath(dependencies, getItemDirectory(itemId));
    await yieldToEventLoop();
  }
}

async function updateFlags(
  { database, getNow, notifyChange }: Dependencies,
  itemIds: string[],
  changes: Partial<Pick<Item, "favorite" | "readAt" | "readProgress">>,
) {
  await updateItemRows(database, itemIds, { ...changes, updatedAt: getNow() });
  notifyChange({ table: "items", ids: itemIds });
}
