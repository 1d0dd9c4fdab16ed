import type { TextDirection } from "./items";

export type ArticleContent = {
  /** Sanitized HTML. An image's `src` is an absolute http(s) URL or, once stored, a media path. */
  html: string;
  /** The plain text of `html`, one block element per line. */
  text: string;
  wordCount: number;
};

export type ExtractedPage = {
  title: string | null;
  excerpt: string | null;
  author: string | null;
  siteName: string | null;
  publishedAt: number | null;
  language: string | null;
  direction: TextDirection | null;
  /** The absolute http(s) URL of `og:image` or an equivalent. */
  thumbnailUrl: string | null;
  /** True when the page declares itself a video, so a null `article` is not a failure. */
  isVideo: boolean;
  /** Null when the page has no article, as on a video page or a cookie notice. */
  article: ArticleContent | null;
};
