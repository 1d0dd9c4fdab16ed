import { copyItemTags, selectTaggedItemIds } from "../../database/itemTags";
import { deleteTagRow, selectTagByName, selectTags, updateTagName } from "../../database/tags";
import type { SqlExecutor } from "../../types/adapters/database";
import type { Dependencies } from "../../types/dependencies";
import { AppError } from "../../types/errors";
import type { TagWithCount } from "../../types/items";
import { notifyLibraryChange } from "../items/itemWrites";
import { sortByText } from "../names";
import { reindexItemTags } from "../search/reindexItems";
import { parseTagName } from "./assignTags";

export async function listTags({ database }: Dependencies): Promise<TagWithCount[]> {
  return sortByText(await selectTags(database), (tag) => tag.name);
}

export async function renameTag(dependencies: Dependencies, tagId: string, input: string) {
  const name = parseTagName(input);
  await changeTag(dependencies, tagId, async (transaction) => {
    const conflict = await selectTagByName(transaction, name);
    if (conflict && conflict.id !== tagId) {
      throw new AppError("name_taken", `name "${name}" belongs to tag ${conflict.id}`, { name });
    }
    await updateTagName(transaction, tagId, name);
  });
}

/** Gives the target tag to every item of the source tag, and deletes the source tag. */
export async function mergeTag(
  dependencies: Dependencies,
  sourceTagId: string,
  targetTagId: string,
) {
  if (sourceTagId === targetTagId) return;
  await changeTag(dependencies, sourceTagId, async (transaction) => {
    await copyItemTags(transaction, sourceTagId, targetTagId);
    await deleteTagRow(transaction, sourceTagId);
  });
}

export async function deleteTag(dependencies: Dependencies, tagId: string) {
  await changeTag(dependencies, tagId, (transaction) => deleteTagRow(transaction, tagId));
}

async function changeTag(
  dependencies: Dependencies,
  tagId: string,
  applyChange: (transaction: SqlExecutor) => Promise<void>,
) {
  const changedItemIds = await dependencies.database.runTransaction(async (transaction) => {
    const itemIds = await selectTaggedItemIds(transaction, tagId);
    await applyChange(transaction);
    await reindexItemTags(transaction, itemIds);
    return itemIds;
  });
  notifyLibraryChange(dependencies, changedItemIds);
}
