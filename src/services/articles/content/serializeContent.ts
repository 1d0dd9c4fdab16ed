import type { ArticleContent } from "../../../types/articles";
import { countWords } from "../textStatistics";
import { resolveLinks } from "./links";
import { getPlainText, type HastNode } from "./nodes";
import { serializeSanitized } from "./sanitizeTree";

export function serializeContent(blocks: HastNode[], baseUrl: string): ArticleContent {
  resolveLinks(blocks, baseUrl);
  const text = getPlainText(blocks);
  return { html: serializeSanitized(blocks), text, wordCount: countWords(text) };
}
