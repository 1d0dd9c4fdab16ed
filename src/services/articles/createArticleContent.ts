import type { ArticleContent } from "../../types/articles";
import { createFigures } from "./cleanup/createFigures";
import { normalizeImages } from "./cleanup/normalizeImages";
import { convertToBlocks } from "./content/convertToBlocks";
import { indexLinkTargets } from "./content/links";
import { serializeContent } from "./content/serializeContent";
import { parseDocument } from "./parseDocument";

/** Sanitizes an HTML fragment, such as the content of a feed entry. Throws page_too_complex. */
export function createArticleContent(html: string, baseUrl: string): ArticleContent {
  const { body } = parseDocument(html, baseUrl);
  normalizeImages(body);
  createFigures(body);
  const blocks = convertToBlocks(body, { baseUrl, getTargetId: indexLinkTargets(body, baseUrl) });
  return serializeContent(blocks, baseUrl);
}
