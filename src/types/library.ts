import type { ItemSummary, ItemType } from "./items";

export const LIBRARY_SORTS = ["newest", "oldest", "titleAscending", "titleDescending"] as const;

export type LibrarySort = (typeof LIBRARY_SORTS)[number];

/** An item matches when it satisfies every field that is set. */
export type LibraryFilter = {
  type?: ItemType;
  isFavorite?: boolean;
  isUnread?: boolean;
  collectionId?: string;
  tagId?: string;
};

export type LibraryQuery = { filter: LibraryFilter; sort: LibrarySort };

/** A position in a sorted list. `rowId` orders items that have the same `sortKey`. */
export type LibraryCursor = { sortKey: string | number; rowId: number };

export type LibraryEntry = ItemSummary & LibraryCursor;

export type LibraryPage = { entries: LibraryEntry[]; nextCursor: LibraryCursor | null };
