import type { ArticleContent } from "../../types/articles";
import { createFigures } from "./cleanup/createFigures";
import { normalizeImages } from "./cleanup/normalizeImages";
import { convertToBlocks } from "./content/convertToBlocks";
import { serializeContent } from "./content/serializeContent";
import { parseDocument } from "./parseDocument";

/** Sanitizes an HTML fragment, such as the content of a feed entry. Throws page_too_complex. */
export function createArticleContent(html: string, baseUrl: string): ArticleContent {
  const { body } = parseDocument(html, baseUrl);
  normalizeImages(body);
  createFigures(body);
  return serializeContent(convertToBlocks(body, baseUrl), baseUrl);
}
