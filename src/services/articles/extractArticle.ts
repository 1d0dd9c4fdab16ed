import type { ArticleContent } from "../../types/articles";
import { attachCaptions } from "./cleanup/attachCaptions";
import { createFigures } from "./cleanup/createFigures";
import { collectFootnotes, restoreFootnotes } from "./cleanup/footnotes";
import { normalizeImages } from "./cleanup/normalizeImages";
import { protectContent, unwrapContent } from "./cleanup/protectContent";
import { removeBoilerplate } from "./cleanup/removeBoilerplate";
import { removePageChrome } from "./cleanup/removePageChrome";
import { convertToBlocks } from "./content/convertToBlocks";
import { getBaseUrl } from "./content/links";
import { serializeContent } from "./content/serializeContent";
import { isAccessNotice } from "./isAccessNotice";
import { type ContentMetadata, selectContent } from "./selectContent";

export type Article = ArticleContent & ContentMetadata;

/**
 * Returns the main content of `document`, or null if it has none or is only a cookie or JavaScript
 * notice. Modifies `document`.
 */
export function extractArticle(document: Document, url: string): Article | null {
  const { body } = document;
  const baseUrl = getBaseUrl(document, url);
  // linkedom gives Readability this attribute as the base URL without resolving it.
  document.head.querySelector("base")?.setAttribute("href", baseUrl);

  const footnotes = collectFootnotes(body, baseUrl);
  protectContent(body);
  removePageChrome(body);
  normalizeImages(body);
  createFigures(body);
  unwrapContent(body);

  const selection = selectContent(document);
  if (!selection) return null;
  const { content, metadata } = selection;

  restoreFootnotes(content, footnotes, baseUrl);
  const blocks = removeBoilerplate(attachCaptions(convertToBlocks(content, baseUrl)), {
    pageUrl: baseUrl,
    title: metadata.title,
    author: metadata.byline ?? null,
    hasDate: Boolean(metadata.publishedTime),
  });
  const article = serializeContent(blocks, baseUrl);
  return article.html === "" || isAccessNotice(article.text) ? null : { ...article, ...metadata };
}
