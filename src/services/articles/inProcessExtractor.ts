import type { ArticleExtractor } from "../../types/dependencies";
import { createArticleContent } from "./createArticleContent";
import { extractPage } from "./extractPage";

export const inProcessExtractor: ArticleExtractor = {
  extractPage: async (html, url) => extractPage(html, url),
  sanitizeFragment: async (html, baseUrl) => createArticleContent(html, baseUrl),
};
