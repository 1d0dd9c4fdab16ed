import { selectItem } from "../../database/items";
import type { Dependencies } from "../../types/dependencies";
import type { Item } from "../../types/items";
import { findLinkItemId } from "../links/saveLink";

/** Returns the link for the first of `urls` that is in the library. */
export async function findSavedItem(
  { database }: Dependencies,
  urls: string[],
): Promise<Item | null> {
  for (const url of urls) {
    const itemId = await findLinkItemId(database, url);
    if (itemId) return selectItem(database, itemId);
  }
  return null;
}
