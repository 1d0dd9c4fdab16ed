import { selectCollectionByNameKey } from "../../database/collections";
import {
  insertDismissal,
  selectSuggestedItemIds,
  selectSuggestions,
  type SuggestionKey,
} from "../../database/collectionSuggestions";
import { updateItemRows } from "../../database/items";
import type { Dependencies } from "../../types/dependencies";
import type { Collection, CollectionSuggestion } from "../../types/items";
import { notifyLibraryChange } from "../items/itemWrites";
import { MAX_COLLECTION_NAME_LENGTH } from "../limits";
import { takePrefix } from "../text";
import { getCollectionNameKey } from "./collectionNames";
import { insertCollection } from "./collections";

const MIN_ITEM_COUNT = 5;
const MAX_SUGGESTION_COUNT = 20;

export function listSuggestions({ database }: Dependencies): Promise<CollectionSuggestion[]> {
  return selectSuggestions(database, MIN_ITEM_COUNT, MAX_SUGGESTION_COUNT);
}

export async function dismissSuggestion(dependencies: Dependencies, key: SuggestionKey) {
  const { database, createUuid, getNow, notifyChange } = dependencies;
  await insertDismissal(database, { ...key, id: createUuid(), createdAt: getNow() });
  notifyChange({ table: "collectionSuggestions" });
}

/** Moves the items that are still uncollected into a new or existing collection of that name. */
export async function acceptSuggestion(
  dependencies: Dependencies,
  key: SuggestionKey,
): Promise<{ collection: Collection; itemIds: string[] }> {
  const name = takePrefix(key.name, MAX_COLLECTION_NAME_LENGTH);
  const result = await dependencies.database.runTransaction(async (transaction) => {
    const collection =
      (await selectCollectionByNameKey(transaction, getCollectionNameKey(name))) ??
      (await insertCollection(dependencies, transaction, { name }));
    const itemIds = await selectSuggestedItemIds(transaction, key);
    await updateItemRows(transaction, itemIds, {
      collectionId: collection.id,
      updatedAt: dependencies.getNow(),
    });
    return { collection, itemIds };
  });
  notifyLibraryChange(dependencies, result.itemIds);
  return result;
}
