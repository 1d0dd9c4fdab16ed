import type { SqlExecutor } from "../types/adapters/database";
import type { LibraryCursor, LibraryEntry, LibraryFilter, LibraryQuery } from "../types/library";
import {
  createFilterTerms,
  decodeSummary,
  SUMMARY_COLUMNS,
  type SummaryRow,
} from "./itemSummaries";
import { JSON_LIST } from "./parameters";

export const SORT_ORDERS = {
  newest: { column: "createdAt", direction: "DESC" },
  oldest: { column: "createdAt", direction: "ASC" },
  titleAscending: { column: "sortTitle", direction: "ASC" },
  titleDescending: { column: "sortTitle", direction: "DESC" },
} as const;

export async function selectLibraryPage(
  executor: SqlExecutor,
  { filter, sort }: LibraryQuery,
  cursor: LibraryCursor | null,
  limit: number,
): Promise<LibraryEntry[]> {
  const { column, direction } = SORT_ORDERS[sort];
  const table = filter.tagId ? "itemTags" : "items";
  const terms = createFilterTerms(filter);
  const comparison = direction === "ASC" ? ">" : "<";
  const cursorTerm = cursor ? `(${table}.${column}, ${table}.rowId) ${comparison} (?, ?)` : "true";
  const rows = await executor.getRows<SummaryRow & LibraryCursor>(
    `SELECT ${SUMMARY_COLUMNS}, items.${column} AS sortKey, items.rowId AS rowId
     FROM ${getIndexedSource(filter, column)}
     WHERE ${terms.sql} AND ${cursorTerm}
     ORDER BY ${table}.${column} ${direction}, ${table}.rowId ${direction} LIMIT ?`,
    [...terms.parameters, ...(cursor ? [cursor.sortKey, cursor.rowId] : []), limit],
  );
  return rows.map(decodeSummary);
}

/** Returns those of `itemIds` that match the query, in no particular order. */
export async function selectLibraryEntries(
  executor: SqlExecutor,
  { filter, sort }: LibraryQuery,
  itemIds: string[],
): Promise<LibraryEntry[]> {
  const terms = createFilterTerms(filter);
  const rows = await executor.getRows<SummaryRow & LibraryCursor>(
    `SELECT ${SUMMARY_COLUMNS}, items.${SORT_ORDERS[sort].column} AS sortKey, items.rowId AS rowId
     FROM ${JSON_LIST} AS requested CROSS JOIN items ON items.id = requested.value
     ${filter.tagId ? "CROSS JOIN itemTags ON itemTags.itemId = items.id" : ""}
     WHERE ${terms.sql}`,
    [JSON.stringify(itemIds), ...terms.parameters],
  );
  return rows.map(decodeSummary);
}

export async function selectMatchingItemIds(executor: SqlExecutor, filter: LibraryFilter) {
  const terms = createFilterTerms(filter);
  const row = await executor.getFirstRow<{ itemIds: string }>(
    `SELECT json_group_array(items.id) AS itemIds
     FROM ${getIndexedSource(filter, "createdAt")} WHERE ${terms.sql}`,
    terms.parameters,
  );
  return JSON.parse(row?.itemIds ?? "[]") as string[];
}

/** Names the index of the filter's most selective field; the planner has no statistics to go by. */
function getIndexedSource(filter: LibraryFilter, sortColumn: string): string {
  if (filter.tagId) {
    return `itemTags INDEXED BY itemTags_tag_${sortColumn}
      CROSS JOIN items ON items.rowId = itemTags.rowId`;
  }
  return `items INDEXED BY items_${getIndexScope(filter)}_${sortColumn}`;
}

function getIndexScope(filter: LibraryFilter): string {
  if (filter.collectionId) return "collection";
  if (filter.isFavorite) return "favorite";
  if (filter.type && filter.type !== "link") return "type";
  if (filter.isUnread) return "unread";
  return filter.type ? "type" : "all";
}
