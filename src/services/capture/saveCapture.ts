import type { SqlExecutor } from "../../types/adapters/database";
import type { CaptureContent } from "../../types/capture";
import type { Dependencies } from "../../types/dependencies";
import { AppError } from "../../types/errors";
import type { CaptureOptions, SaveResult } from "../../types/items";
import { requireItem } from "../items/getItem";
import {
  buildItem,
  insertItems,
  type NewItem,
  notifyLibraryChange,
  writeItemChanges,
} from "../items/itemWrites";
import { parseNoteFields, parseQuoteFields } from "../items/textFields";
import { upsertLink } from "../links/saveLink";
import { copyFileItems, discardItemFiles } from "./fileItems";

/** `itemId` is the first of `itemCount` items. */
export type CaptureResult = SaveResult & { itemCount: number };

type SaveOptions = CaptureOptions & {
  /** Runs first in the transaction that inserts the items. */
  prepareCommit?: (transaction: SqlExecutor) => Promise<void>;
};

/** Saves all of `content` or, after a failure, none of it. */
export async function saveCapture(
  dependencies: Dependencies,
  content: CaptureContent,
  options: SaveOptions = {},
): Promise<CaptureResult> {
  switch (content.kind) {
    case "link":
      return commitLink(dependencies, content, options);
    case "note": {
      const note = buildItem(dependencies, { type: "note", ...parseNoteFields(content) }, options);
      return commitItems(dependencies, [note], options);
    }
    case "quote": {
      const quote = buildItem(
        dependencies,
        { type: "quote", ...parseQuoteFields(content) },
        options,
      );
      return commitItems(dependencies, [quote], options);
    }
    case "files":
      return commitItems(
        dependencies,
        await copyFileItems(dependencies, content, options),
        options,
      );
  }
}

async function commitLink(
  dependencies: Dependencies,
  { url, title, notes }: CaptureContent & { kind: "link" },
  options: SaveOptions,
): Promise<CaptureResult> {
  const result = await dependencies.database.runTransaction(async (transaction) => {
    await options.prepareCommit?.(transaction);
    const link = await upsertLink(dependencies, transaction, { ...options, url, title });
    if (notes) await appendNotes(transaction, link.itemId, notes);
    return link;
  });
  notifyLibraryChange(dependencies, [result.itemId]);
  return { ...result, itemCount: 1 };
}

async function appendNotes(transaction: SqlExecutor, itemId: string, text: string) {
  const { notes } = await requireItem(transaction, itemId);
  if (notes.includes(text)) return;
  await writeItemChanges(transaction, itemId, { notes: notes ? `${notes}\n\n${text}` : text });
}

async function commitItems(
  dependencies: Dependencies,
  items: NewItem[],
  options: SaveOptions,
): Promise<CaptureResult> {
  const [firstItem] = items;
  if (!firstItem) throw new AppError("file_required", "files is empty");
  try {
    await dependencies.database.runTransaction(async (transaction) => {
      await options.prepareCommit?.(transaction);
      await insertItems(dependencies, transaction, items);
    });
  } catch (error) {
    await discardItemFiles(dependencies, items);
    throw error;
  }
  notifyLibraryChange(
    dependencies,
    items.map((item) => item.id),
  );
  return { itemId: firstItem.id, isDuplicate: false, itemCount: items.length };
}
