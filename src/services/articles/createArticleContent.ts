import type { Nodes } from "hast";
import { fromHtml } from "hast-util-from-html";
import { sanitize } from "hast-util-sanitize";
import { toHtml } from "hast-util-to-html";

import type { ArticleContent } from "../../types/articles";

/** Sanitizes an HTML fragment, such as the content of a feed entry. */
export function createArticleContent(html: string, _baseUrl: string): ArticleContent {
  const tree = sanitize(fromHtml(html, { fragment: true }));
  const text = getText(tree).trim();
  return { html: toHtml(tree), text, wordCount: text.split(/\s+/).length };
}

function getText(node: Nodes): string {
  if (node.type === "text") return node.value;
  const text = "children" in node ? node.children.map(getText).join("") : "";
  return node.type === "element" && node.tagName === "p" ? `${text}\n` : text;
}
