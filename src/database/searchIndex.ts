import type { SqlExecutor } from "../types/adapters/database";
import { TAG_NAMES_JSON } from "./itemTags";
import { encodeRows, insertRows, JSON_LIST } from "./parameters";

const DEFAULT_AUTOMERGE = 4;

const SEARCH_TABLE_COLUMNS = {
  titleSearch: ["title", "tags", "domain"],
  contentSearch: ["title", "url", "excerpt", "quoteSource", "notes", "body", "articleText"],
} as const;

export type SearchTable = keyof typeof SEARCH_TABLE_COLUMNS;
type SearchColumn = (typeof SEARCH_TABLE_COLUMNS)[SearchTable][number];

export type SearchDocument = { rowId: number } & Record<SearchColumn, string>;
export type TagDocument = Pick<SearchDocument, "rowId" | "tags">;

const TAGS_TEXT = `(SELECT coalesce(group_concat(value, ', '), '') FROM json_each(${TAG_NAMES_JSON}))`;

/** Returns the searchable text of each item, before normalization. */
export function selectSearchDocuments(executor: SqlExecutor, itemIds: string[]) {
  return executor.getRows<SearchDocument>(
    `SELECT items.rowId AS rowId, title, notes, ${TAGS_TEXT} AS tags,
       coalesce(domain, '') AS domain, coalesce(url, '') AS url, coalesce(excerpt, '') AS excerpt,
       coalesce(quoteSource, '') AS quoteSource, coalesce(body, '') AS body,
       coalesce(articles.text, '') AS articleText
     FROM items LEFT JOIN articles ON articles.itemId = items.id
     WHERE items.id IN ${JSON_LIST} ORDER BY items.rowId`,
    [JSON.stringify(itemIds)],
  );
}

export function selectTagDocuments(executor: SqlExecutor, itemIds: string[]) {
  return executor.getRows<TagDocument>(
    `SELECT rowId, ${TAGS_TEXT} AS tags FROM items WHERE id IN ${JSON_LIST} ORDER BY rowId`,
    [JSON.stringify(itemIds)],
  );
}

export async function replaceSearchDocuments(executor: SqlExecutor, documents: SearchDocument[]) {
  const rowIds = JSON.stringify(documents.map((document) => document.rowId));
  for (const [table, columns] of Object.entries(SEARCH_TABLE_COLUMNS)) {
    await executor.runStatement(`DELETE FROM ${table} WHERE rowid IN ${JSON_LIST}`, [rowIds]);
    await insertRows(executor, table, ["rowId", ...columns], documents);
  }
}

export async function updateSearchTags(executor: SqlExecutor, documents: TagDocument[]) {
  await executor.runStatement(
    `UPDATE titleSearch SET tags = document.value ->> 1
     FROM json_each(?) AS document WHERE titleSearch.rowid = document.value ->> 0`,
    [encodeRows(documents, ["rowId", "tags"])],
  );
}

/**
 * Runs `callback` without merging index segments. After a large deletion, FTS5 would otherwise
 * rewrite the index before the commit; later writes do that work a little at a time.
 */
export async function runWithoutMerging(
  transaction: SqlExecutor,
  callback: () => Promise<unknown>,
) {
  const sql =
    "INSERT INTO contentSearch (contentSearch, rank) VALUES ('automerge', CAST(? AS INTEGER))";
  await transaction.runStatement(sql, [0]);
  await callback();
  await transaction.runStatement(sql, [DEFAULT_AUTOMERGE]);
}
