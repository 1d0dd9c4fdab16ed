import type { ItemSummary } from "../types/items";
import type { LibraryFilter } from "../types/library";
import { TAG_NAMES_JSON } from "./itemTags";

export const SUMMARY_COLUMNS = `items.id, type, title, domain, quoteSource, excerpt, extractStatus,
  attemptCount, thumbnailPath, mimeType, sizeBytes, durationSec, favorite, readProgress, readAt,
  wordCount, items.createdAt, ${TAG_NAMES_JSON} AS tagNames`;

type EncodedColumns = { favorite: number; tagNames: string };

export type SummaryRow = Omit<ItemSummary, keyof EncodedColumns> & EncodedColumns;

export function decodeSummary<Row extends SummaryRow>({ favorite, tagNames, ...columns }: Row) {
  return { ...columns, favorite: favorite === 1, tagNames: JSON.parse(tagNames) as string[] };
}

/** Returns the WHERE terms of `filter`. A `tagId` requires `itemTags` in the FROM clause. */
export function createFilterTerms(filter: LibraryFilter) {
  const { type, collectionId, tagId } = filter;
  const terms = [
    filter.isFavorite && "favorite = 1",
    filter.isUnread && "type = 'link' AND readAt IS NULL",
    type && "type = ?",
    collectionId && "collectionId = ?",
    tagId && "itemTags.tagId = ?",
  ];
  return {
    sql: terms.filter(Boolean).join(" AND ") || "true",
    parameters: [type, collectionId, tagId].filter((value) => value !== undefined),
  };
}
