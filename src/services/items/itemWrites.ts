import { upsertArticle } from "../../database/articles";
import { insertItemRows, updateItemRows } from "../../database/items";
import type { SqlExecutor } from "../../types/adapters/database";
import type { ArticleContent } from "../../types/articles";
import type { Dependencies } from "../../types/dependencies";
import { AppError } from "../../types/errors";
import type { CaptureOptions, Item } from "../../types/items";
import { createSortKey } from "../names";
import { reindexItems } from "../search/reindexItems";
import { assignTags } from "../tags/assignTags";

export type NewItem = Item & { tagNames: string[] };

/** Returns an unsaved item with a new id and defaults for everything that `fields` omits. */
export function buildItem(
  { createUuid, getNow }: Pick<Dependencies, "createUuid" | "getNow">,
  fields: Pick<Item, "type" | "title"> & Partial<Item>,
  options: CaptureOptions = {},
): NewItem {
  const now = getNow();
  return {
    id: createUuid(),
    hasCustomTitle: false,
    url: null,
    normalizedUrl: null,
    domain: null,
    body: null,
    quoteSource: null,
    excerpt: null,
    notes: "",
    extractStatus: "none",
    lastError: null,
    attemptCount: 0,
    nextAttemptAt: 0,
    fetchPriority: 0,
    fetchedAt: null,
    thumbnailUrl: null,
    thumbnailPath: null,
    mediaPath: null,
    mimeType: null,
    sizeBytes: null,
    durationSec: null,
    favorite: false,
    readProgress: 0,
    readAt: null,
    author: null,
    siteName: null,
    language: null,
    direction: null,
    wordCount: null,
    publishedAt: null,
    createdAt: now,
    updatedAt: now,
    origin: options.origin ?? "manual",
    collectionId: options.collectionId ?? null,
    tagNames: options.tagNames ?? [],
    ...fields,
  };
}

/** Inserts `items` with their tags and search rows. */
export async function insertItems(
  dependencies: Pick<Dependencies, "createUuid">,
  transaction: SqlExecutor,
  items: NewItem[],
): Promise<void> {
  await insertItemRows(
    transaction,
    items.map((item) => ({ ...item, sortTitle: createSortKey(item.title) })),
  );
  await assignTags(
    dependencies,
    transaction,
    items.flatMap((item) => item.tagNames.map((tagName) => ({ itemId: item.id, tagName }))),
  );
  await reindexItems(
    transaction,
    items.map((item) => item.id),
  );
}

/** Updates an item, its article if one is given, and its search rows. Throws not_found. */
export async function writeItemChanges(
  transaction: SqlExecutor,
  itemId: string,
  changes: Partial<Item>,
  article?: ArticleContent,
): Promise<void> {
  const rowCount = await updateItemRows(transaction, [itemId], {
    ...changes,
    sortTitle: changes.title === undefined ? undefined : createSortKey(changes.title),
    wordCount: article ? article.wordCount : changes.wordCount,
  });
  if (rowCount === 0) throw new AppError("not_found", `itemId ${itemId} does not exist`);
  if (article) await upsertArticle(transaction, itemId, article);
  await reindexItems(transaction, [itemId]);
}

/** Reports a change to `itemIds` that can also affect counts and suggestions. */
export function notifyLibraryChange(
  { notifyChange }: Pick<Dependencies, "notifyChange">,
  itemIds?: string[],
): void {
  notifyChange({ table: "items", ids: itemIds });
  notifyChange({ table: "collections" });
  notifyChange({ table: "tags" });
}
