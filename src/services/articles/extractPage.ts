import { Readability } from "@mozilla/readability";
import { parseHTML } from "linkedom/worker";

import type { ExtractedPage } from "../../types/articles";
import { resolveWebUrl } from "../links/webUrls";
import { createArticleContent } from "./createArticleContent";

export function extractPage(html: string, url: string): ExtractedPage {
  const { document } = parseHTML(html, { location: { href: url } });
  const readMeta = (property: string) =>
    document.querySelector(`meta[property="${property}"]`)?.getAttribute("content");
  const imageUrl = readMeta("og:image");
  const isVideo = readMeta("og:type")?.startsWith("video") ?? false;
  const result = new Readability(document).parse();
  return {
    title: result?.title || document.title || null,
    excerpt: result?.excerpt ?? null,
    author: result?.byline ?? null,
    siteName: result?.siteName ?? null,
    publishedAt: null,
    language: result?.lang ?? null,
    direction: result?.dir === "rtl" ? "rtl" : null,
    thumbnailUrl: imageUrl ? resolveWebUrl(imageUrl, url) : null,
    isVideo,
    article: result?.content ? createArticleContent(result.content, url) : null,
  };
}
