import { deleteItemTags } from "../../database/itemTags";
import type { Dependencies } from "../../types/dependencies";
import { AppError } from "../../types/errors";
import type { Item, Organization } from "../../types/items";
import { buildLinkItem, findLinkItemId, PENDING_STATE } from "../links/saveLink";
import { assignTags } from "../tags/assignTags";
import { collapseWhitespace } from "../text";
import { requireItem } from "./getItem";
import { notifyLibraryChange, writeItemChanges } from "./itemWrites";
import { parseNoteFields, parseQuoteFields } from "./textFields";

const EMPTY_PAGE_FIELDS = {
  fetchedAt: null,
  thumbnailUrl: null,
  thumbnailPath: null,
  excerpt: null,
  author: null,
  siteName: null,
  publishedAt: null,
  language: null,
  direction: null,
};

export type EditableText = { title: string; url: string; body: string; source: string };

/** An omitted field keeps its stored value. */
export type ItemEdits = Partial<EditableText & Organization>;

export function getEditableText(item: Item): EditableText {
  return {
    title: item.type === "note" && !item.hasCustomTitle ? "" : item.title,
    url: item.url ?? "",
    body: item.body ?? "",
    source: item.quoteSource ?? "",
  };
}

/** Once a link has a saved copy, its address is fixed, so that the two always agree. */
export function isUrlEditable(item: Item): boolean {
  return item.type === "link" && item.wordCount === null && item.mediaPath === null;
}

export async function editItem(dependencies: Dependencies, itemId: string, edits: ItemEdits) {
  const { collectionId, tagNames, ...textEdits } = edits;
  await dependencies.database.runTransaction(async (transaction) => {
    const changes = getTextChanges(dependencies, await requireItem(transaction, itemId), textEdits);
    if (changes.normalizedUrl && (await findLinkItemId(transaction, changes.normalizedUrl))) {
      throw new AppError("url_taken", `normalizedUrl ${changes.normalizedUrl} is already stored`);
    }
    if (tagNames) {
      await deleteItemTags(transaction, itemId);
      await assignTags(
        dependencies,
        transaction,
        tagNames.map((tagName) => ({ itemId, tagName })),
      );
    }
    await writeItemChanges(transaction, itemId, {
      ...changes,
      collectionId,
      updatedAt: dependencies.getNow(),
    });
  });
  notifyLibraryChange(dependencies, [itemId]);
}

export async function saveItemNotes(dependencies: Dependencies, itemId: string, notes: string) {
  await dependencies.database.runTransaction((transaction) =>
    writeItemChanges(transaction, itemId, { notes, updatedAt: dependencies.getNow() }),
  );
  dependencies.notifyChange({ table: "items", ids: [itemId] });
}

function getTextChanges(
  dependencies: Dependencies,
  item: Item,
  edits: Partial<EditableText>,
): Partial<Item> {
  const text = { ...getEditableText(item), ...edits };
  if (item.type === "note") return parseNoteFields(text);
  if (item.type === "quote") return parseQuoteFields(text);
  const title = collapseWhitespace(text.title);
  if (title === "") throw new AppError("title_required", "title is empty");
  return {
    ...(isUrlEditable(item) && getUrlChanges(dependencies, item, text.url)),
    ...(title !== item.title && { title, hasCustomTitle: true }),
  };
}

/** A link to another page is fetched anew. */
function getUrlChanges(dependencies: Dependencies, item: Item, typedUrl: string): Partial<Item> {
  const { url, normalizedUrl, domain, title, fetchPriority } = buildLinkItem(dependencies, {
    url: typedUrl,
  });
  if (normalizedUrl === item.normalizedUrl) return { url };
  return {
    ...PENDING_STATE,
    ...EMPTY_PAGE_FIELDS,
    url,
    normalizedUrl,
    domain,
    fetchPriority,
    title: item.hasCustomTitle ? item.title : title,
  };
}
