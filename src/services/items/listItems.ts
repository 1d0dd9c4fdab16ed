import {
  selectLibraryEntries,
  selectLibraryPage,
  selectMatchingItemIds,
  SORT_ORDERS,
} from "../../database/libraryPages";
import type { Dependencies } from "../../types/dependencies";
import type {
  LibraryCursor,
  LibraryEntry,
  LibraryFilter,
  LibraryPage,
  LibraryQuery,
  LibrarySort,
} from "../../types/library";
import { compareKeys } from "../names";

export const LIBRARY_PAGE_SIZE = 40;

export async function listItems(
  { database }: Dependencies,
  query: LibraryQuery,
  cursor: LibraryCursor | null = null,
): Promise<LibraryPage> {
  const entries = await selectLibraryPage(database, query, cursor, LIBRARY_PAGE_SIZE);
  const lastEntry = entries[LIBRARY_PAGE_SIZE - 1];
  return {
    entries,
    nextCursor: lastEntry ? { sortKey: lastEntry.sortKey, rowId: lastEntry.rowId } : null,
  };
}

export function listItemsById({ database }: Dependencies, query: LibraryQuery, itemIds: string[]) {
  return selectLibraryEntries(database, query, itemIds);
}

export function listMatchingItemIds({ database }: Dependencies, filter: LibraryFilter) {
  return selectMatchingItemIds(database, filter);
}

/**
 * Returns `pages` without `changedIds`, and with `currentEntries` at their sorted positions.
 * An entry that sorts after the last loaded page is omitted; paging reaches it.
 */
export function mergeEntries(
  pages: LibraryPage[],
  sort: LibrarySort,
  changedIds: string[],
  currentEntries: LibraryEntry[],
): LibraryPage[] {
  const sign = SORT_ORDERS[sort].direction === "ASC" ? 1 : -1;
  const comparePositions = (left: LibraryCursor, right: LibraryCursor) =>
    sign * (compareKeys(left.sortKey, right.sortKey) || left.rowId - right.rowId);
  const findPage = (entry: LibraryEntry) =>
    pages.find(({ nextCursor }) => !nextCursor || comparePositions(entry, nextCursor) <= 0);
  const removedIds = new Set(changedIds);

  return pages.map((page) => ({
    nextCursor: page.nextCursor,
    entries: [
      ...page.entries.filter((entry) => !removedIds.has(entry.id)),
      ...currentEntries.filter((entry) => findPage(entry) === page),
    ].sort(comparePositions),
  }));
}
