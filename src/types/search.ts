import type { ItemSummary } from "./items";
import type { LibraryFilter } from "./library";

export type SearchFilter = Pick<LibraryFilter, "type" | "collectionId">;
export type SearchQuery = { text: string; filter: SearchFilter };

export type TextSegment = { text: string; isMatch: boolean };

export type SearchResult = { item: ItemSummary; title: TextSegment[]; context: TextSegment[] };

export type SearchHit = { rowId: number; isContentMatch: boolean };

export type SearchCursor = {
  /** Hits that are ranked but not yet returned. */
  hits: SearchHit[];
  /** The tier, and the exclusive upper bound within it, of the next matches to rank. */
  tierIndex: number;
  beforeRowId: number;
};

export type SearchPage = { results: SearchResult[]; nextCursor: SearchCursor | null };
