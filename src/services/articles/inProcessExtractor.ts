import type { ArticleExtractor } from "../../types/dependencies";
import { extractPage } from "./extractPage";

export const inProcessExtractor: ArticleExtractor = {
  extractPage: async (html, url) => extractPage(html, url),
};
