import { selectArticleHtml } from "../../database/articles";
import { selectItem, updateItemRows } from "../../database/items";
import type { Dependencies } from "../../types/dependencies";
import type { Item } from "../../types/items";

export function getArticleHtml({ database }: Dependencies, itemId: string) {
  return selectArticleHtml(database, itemId);
}

/** An article that was left at its end starts from the top again. */
export function getResumePosition({ readProgress }: Pick<Item, "readProgress">): number {
  return readProgress < 1 ? readProgress : 0;
}

/** Stores `position`, which marks the item read when it is 1. The search index is not involved. */
export async function saveReadPosition(
  { database, getNow, notifyChange }: Dependencies,
  itemId: string,
  position: number,
): Promise<void> {
  const isNewlyRead = position === 1 && (await selectItem(database, itemId))?.readAt === null;
  await updateItemRows(database, [itemId], {
    readProgress: position,
    readAt: isNewlyRead ? getNow() : undefined,
  });
  notifyChange({ table: "items", ids: [itemId] });
}
