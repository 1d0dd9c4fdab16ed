export const ITEM_TYPES = ["link", "note", "quote", "image", "file", "audio"] as const;

export type ItemType = (typeof ITEM_TYPES)[number];
export type ExtractStatus = "none" | "pending" | "ok" | "failed";
export type ItemOrigin = "manual" | "share" | "feed" | "watcher";
export type TextDirection = "ltr" | "rtl";

/** Timestamps are epoch milliseconds. Paths are FileStore paths under `media/<id>/`. */
export type Item = {
  id: string;
  type: ItemType;
  title: string;
  /** True when the user typed or imported `title`; fetched metadata then leaves it unchanged. */
  hasCustomTitle: boolean;
  url: string | null;
  /** The identity of a link. Null for every other type, including a quote that has a `url`. */
  normalizedUrl: string | null;
  domain: string | null;
  /** The Markdown of a note or the text of a quote. */
  body: string | null;
  quoteSource: string | null;
  excerpt: string | null;
  notes: string;
  /** "ok" means that the page was fetched; a video or a PDF is "ok" and has no article. */
  extractStatus: ExtractStatus;
  /** The cause of the last failed fetch, in the user's words. */
  lastError: string | null;
  attemptCount: number;
  nextAttemptAt: number;
  /** Pending links with a higher value are fetched first. */
  fetchPriority: number;
  /** When the page was stored. A pending link that has this value only lacks its images. */
  fetchedAt: number | null;
  /** The URL that `thumbnailPath` is downloaded from. */
  thumbnailUrl: string | null;
  thumbnailPath: string | null;
  mediaPath: string | null;
  mimeType: string | null;
  sizeBytes: number | null;
  durationSec: number | null;
  collectionId: string | null;
  favorite: boolean;
  readProgress: number;
  readAt: number | null;
  origin: ItemOrigin;
  author: string | null;
  siteName: string | null;
  language: string | null;
  direction: TextDirection | null;
  /** Null exactly when the item has no stored article. */
  wordCount: number | null;
  publishedAt: number | null;
  createdAt: number;
  updatedAt: number;
};

export type Collection = { id: string; name: string; color: string; createdAt: number };
export type CollectionWithCount = Collection & { itemCount: number };

export type Tag = { id: string; name: string };
export type TagWithCount = Tag & { itemCount: number };

export type SuggestionBasis = "tag" | "domain";
export type CollectionSuggestion = { basis: SuggestionBasis; name: string; itemCount: number };

export type ItemDetail = Item & { tagNames: string[]; collection: Collection | null };

/** The fields that a card, a list row or a search result shows. */
export type ItemSummary = Pick<
  Item,
  | "id"
  | "type"
  | "title"
  | "domain"
  | "quoteSource"
  | "excerpt"
  | "extractStatus"
  | "attemptCount"
  | "thumbnailPath"
  | "mimeType"
  | "sizeBytes"
  | "durationSec"
  | "favorite"
  | "readProgress"
  | "readAt"
  | "wordCount"
  | "createdAt"
> & { tagNames: string[] };

/** The collection and tags that a form assigns to an item. */
export type Organization = { collectionId: string | null; tagNames: string[] };

export type CaptureOptions = Partial<Organization> & { origin?: ItemOrigin };

export type SaveResult = { itemId: string; isDuplicate: boolean };
