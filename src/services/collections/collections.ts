import {
  deleteCollectionRow,
  selectCollection,
  selectCollectionByNameKey,
  selectCollections,
  upsertCollection,
} from "../../database/collections";
import type { SqlExecutor } from "../../types/adapters/database";
import type { Dependencies } from "../../types/dependencies";
import { AppError } from "../../types/errors";
import type { Collection, CollectionWithCount } from "../../types/items";
import { hashText } from "../hashText";
import { notifyLibraryChange } from "../items/itemWrites";
import { sortByText } from "../names";
import { getCollectionNameKey, parseCollectionName } from "./collectionNames";

export const COLLECTION_COLORS = [
  { name: "Blue", value: "#4A7FAB" },
  { name: "Teal", value: "#3F8F8A" },
  { name: "Green", value: "#628A55" },
  { name: "Gold", value: "#AD8530" },
  { name: "Clay", value: "#BC6F45" },
  { name: "Rose", value: "#B85C6E" },
  { name: "Plum", value: "#8A68A8" },
  { name: "Slate", value: "#717C8F" },
] as const;

type CollectionInput = { name: string; color?: string };

export async function listCollections({ database }: Dependencies): Promise<CollectionWithCount[]> {
  return sortByText(await selectCollections(database), (collection) => collection.name);
}

export async function insertCollection(
  { createUuid, getNow }: Dependencies,
  transaction: SqlExecutor,
  input: CollectionInput,
): Promise<Collection> {
  const name = parseCollectionName(input.name);
  const color = input.color ?? getDefaultColor(name);
  const collection = { id: createUuid(), name, color, createdAt: getNow() };
  await writeCollection(transaction, collection);
  return collection;
}

export async function createCollection(dependencies: Dependencies, input: CollectionInput) {
  const collection = await dependencies.database.runTransaction((transaction) =>
    insertCollection(dependencies, transaction, input),
  );
  dependencies.notifyChange({ table: "collections" });
  return collection;
}

export async function editCollection(
  { database, notifyChange }: Dependencies,
  collectionId: string,
  input: Required<CollectionInput>,
): Promise<void> {
  const name = parseCollectionName(input.name);
  await database.runTransaction(async (transaction) => {
    const collection = await selectCollection(transaction, collectionId);
    if (!collection) throw new AppError("not_found", `collectionId ${collectionId} does not exist`);
    await writeCollection(transaction, { ...collection, name, color: input.color });
  });
  notifyChange({ table: "collections" });
}

/** The collection's items and watchers remain, without a collection. */
export async function deleteCollection(dependencies: Dependencies, collectionId: string) {
  await deleteCollectionRow(dependencies.database, collectionId);
  notifyLibraryChange(dependencies);
  dependencies.notifyChange({ table: "watchers" });
}

async function writeCollection(transaction: SqlExecutor, collection: Collection) {
  const nameKey = getCollectionNameKey(collection.name);
  const conflict = await selectCollectionByNameKey(transaction, nameKey);
  if (conflict && conflict.id !== collection.id) {
    throw new AppError("name_taken", `nameKey "${nameKey}" belongs to collection ${conflict.id}`, {
      name: conflict.name,
    });
  }
  await upsertCollection(transaction, collection, nameKey);
}

function getDefaultColor(name: string): string {
  const index = parseInt(hashText(name).slice(0, 8), 16) % COLLECTION_COLORS.length;
  return (COLLECTION_COLORS[index] ?? COLLECTION_COLORS[0]).value;
}
