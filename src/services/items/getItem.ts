import { selectCollection } from "../../database/collections";
import { selectItem } from "../../database/items";
import { selectTagNames } from "../../database/itemTags";
import type { SqlExecutor } from "../../types/adapters/database";
import type { Dependencies } from "../../types/dependencies";
import { AppError } from "../../types/errors";
import type { Item, ItemDetail } from "../../types/items";

export async function getItemDetail(
  { database }: Dependencies,
  itemId: string,
): Promise<ItemDetail | null> {
  const item = await selectItem(database, itemId);
  if (!item) return null;
  return {
    ...item,
    tagNames: await selectTagNames(database, itemId),
    collection: item.collectionId ? await selectCollection(database, item.collectionId) : null,
  };
}

export async function requireItem(executor: SqlExecutor, itemId: string): Promise<Item> {
  const item = await selectItem(executor, itemId);
  if (!item) throw new AppError("not_found", `itemId ${itemId} does not exist`);
  return item;
}
