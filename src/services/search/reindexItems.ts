import {
  replaceSearchDocuments,
  type SearchDocument,
  selectSearchDocuments,
  selectTagDocuments,
  updateSearchTags,
} from "../../database/searchIndex";
import type { SqlExecutor } from "../../types/adapters/database";
import { splitIntoBatches } from "../arrays";
import { decodeUrlText } from "../links/webUrls";
import { normalizeSearchText } from "./normalizeSearchText";

const REINDEX_BATCH_SIZE = 250;

/** Rebuilds the search rows of `itemIds` from the items, their tags and their articles. */
export async function reindexItems(transaction: SqlExecutor, itemIds: string[]): Promise<void> {
  for (const batch of splitIntoBatches(itemIds, REINDEX_BATCH_SIZE)) {
    const documents = await selectSearchDocuments(transaction, batch);
    await replaceSearchDocuments(transaction, documents.map(normalizeDocument));
  }
}

/** Updates the search rows of `itemIds` after a change that affects only their tags. */
export async function reindexItemTags(transaction: SqlExecutor, itemIds: string[]): Promise<void> {
  const documents = await selectTagDocuments(transaction, itemIds);
  await updateSearchTags(
    transaction,
    documents.map(({ rowId, tags }) => ({ rowId, tags: normalizeSearchText(tags) })),
  );
}

function normalizeDocument(document: SearchDocument): SearchDocument {
  return {
    rowId: document.rowId,
    title: normalizeSearchText(document.title),
    tags: normalizeSearchText(document.tags),
    domain: normalizeSearchText(document.domain),
    url: normalizeSearchText(decodeUrlText(document.url)),
    excerpt: normalizeSearchText(document.excerpt),
    quoteSource: normalizeSearchText(document.quoteSource),
    notes: normalizeSearchText(document.notes),
    body: normalizeSearchText(document.body),
    articleText: normalizeSearchText(document.articleText),
  };
}
