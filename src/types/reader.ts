import type { TextDirection } from "./items";

export type ReaderArticle = {
  /** While this stays the same, a change of `html` keeps the reading position. */
  id: string;
  title: string;
  url: string | null;
  siteName: string | null;
  author: string | null;
  publishedAt: number | null;
  language: string | null;
  /** Null takes the direction from the text. */
  direction: TextDirection | null;
  wordCount: number | null;
  /** Sanitized HTML, which may be empty. */
  html: string;
};

/** "library" shows only stored images and makes no request; "cache" downloads remote ones. */
export type ImageStorage = "library" | "cache";

export type ReaderHeader = {
  overline: string;
  title: string;
  byline: string;
  language: string;
  direction: TextDirection | "auto";
};

/** What the app sends to the reader document. */
export type ReaderCommand =
  /** `properties` are CSS custom properties, without the leading "--". */
  | { type: "setAppearance"; properties: Record<string, string> }
  | { type: "setHeader"; header: ReaderHeader }
  /** Maps an image's source to its URI, or to null if it is missing. Others are still loading. */
  | { type: "setImages"; imageUris: Record<string, string | null> }
  /** `position` applies only when the document does not show `articleId` yet. */
  | { type: "setContent"; articleId: string; html: string; position: number }
  | { type: "clearSelection" };

export type ReaderLink = { url: string; label: string };

/** The heights, in points, of the bars that cover the document. */
export type ReaderInsets = { top: number; bottom: number };
