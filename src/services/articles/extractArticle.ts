import { Readability } from "@mozilla/readability";

import type { ArticleContent } from "../../types/articles";
import { attachCaptions } from "./cleanup/attachCaptions";
import { createFigures } from "./cleanup/createFigures";
import { collectFootnotes, restoreFootnotes } from "./cleanup/footnotes";
import { normalizeImages } from "./cleanup/normalizeImages";
import { protectContent, unwrapContent } from "./cleanup/protectContent";
import { removeBoilerplate } from "./cleanup/removeBoilerplate";
import { removePageChrome } from "./cleanup/removePageChrome";
import { convertToBlocks } from "./content/convertToBlocks";
import { PLAYER_URL_PATTERN } from "./content/embeds";
import { getBaseUrl, indexLinkTargets } from "./content/links";
import { serializeContent } from "./content/serializeContent";
import { isElement } from "./elements";
import { isAccessNotice } from "./isAccessNotice";

/** The content, with the metadata as Readability found it. */
export type Article = ArticleContent & {
  title: string;
  byline?: string | null;
  excerpt?: string | null;
  siteName?: string | null;
  publishedTime?: string | null;
  dir?: string | null;
};

/**
 * Returns the main content of `document`, or null if it has none or is only a cookie or JavaScript
 * notice. Modifies `document`.
 */
export function extractArticle(document: Document, url: string): Article | null {
  const { body } = document;
  const baseUrl = getBaseUrl(document, url);
  // linkedom gives Readability this attribute as the base URL without resolving it.
  document.querySelector("base")?.setAttribute("href", baseUrl);

  const footnotes = collectFootnotes(body, baseUrl);
  protectContent(body);
  removePageChrome(body);
  normalizeImages(body);
  createFigures(body);
  unwrapContent(body);

  const result = new Readability(document, {
    allowedVideoRegex: PLAYER_URL_PATTERN,
    keepClasses: true,
    serializer: (node) => node,
  }).parse();
  if (!result?.content || !isElement(result.content)) return null;
  const { content, byline = null, excerpt, siteName, publishedTime, dir } = result;
  const title = result.title ?? "";

  restoreFootnotes(content, footnotes, baseUrl);
  const blocks = convertToBlocks(content, {
    baseUrl,
    getTargetId: indexLinkTargets(content, baseUrl),
  });
  const keptBlocks = removeBoilerplate(attachCaptions(blocks), {
    pageUrl: baseUrl,
    title,
    author: byline,
  });
  const article = serializeContent(keptBlocks, baseUrl);
  if (article.html === "" || isAccessNotice(article.text)) return null;
  return { ...article, title, byline, excerpt, siteName, publishedTime, dir };
}
