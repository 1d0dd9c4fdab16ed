import type { ExtractedPage } from "../../types/articles";
import { MAX_EXCERPT_LENGTH } from "../limits";
import { getDomain } from "../links/webUrls";
import { parseDate } from "../parseDate";
import { truncateText } from "../text";
import { getBaseUrl } from "./content/links";
import { extractArticle } from "./extractArticle";
import { parseAuthorName } from "./findByline";
import { hasAccessDemand } from "./isAccessNotice";
import { cleanText, readMetadata } from "./readMetadata";
import { parseDocument } from "./parseDocument";
import { detectDirection } from "./textStatistics";

/** With fewer words, the text of a video page is only what surrounds the player. */
const MIN_VIDEO_ARTICLE_WORDS = 50;
/** With fewer words and no sentence, the text beside a notice is only the site's header. */
const MIN_UNPUNCTUATED_WORDS = 20;
const MAX_TITLE_LENGTH = 500;
const MAX_SITE_NAME_LENGTH = 200;

/** Returns the metadata and the article of the page `html` from `url`. Throws page_too_complex. */
export function extractPage(html: string, url: string): ExtractedPage {
  const document = parseDocument(html, url);
  const metadata = readMetadata(document, getBaseUrl(document, url));
  const declaredDirection = document.documentElement.getAttribute("dir");

  const result = extractArticle(document, url);
  const { text = "", wordCount = 0 } = result ?? {};
  const hasProse = wordCount >= MIN_UNPUNCTUATED_WORDS || /[.!?](?:\s|$)|。/.test(text);
  // Extraction has removed any notice from `document`.
  const isBlocked = !hasProse && hasAccessDemand(parseDocument(html, url).body);
  const isVideoOnly = metadata.isVideo && wordCount < MIN_VIDEO_ARTICLE_WORDS;
  const article = isBlocked || isVideoOnly ? null : result;

  const siteName = metadata.siteName ?? cleanText(article?.siteName);
  // The title of a blocked page is the notice's, as in "Just a moment…".
  const title =
    cleanText(article?.title) ?? metadata.title ?? (isBlocked ? null : cleanText(document.title));
  const excerpt = cleanText(article?.excerpt) ?? metadata.excerpt;
  const author = [cleanText(article?.byline), metadata.author].map(parseAuthorName).find(Boolean);
  return {
    ...metadata,
    title: title && truncateText(removeSiteName(title, siteName, url), MAX_TITLE_LENGTH),
    excerpt: excerpt && truncateText(excerpt, MAX_EXCERPT_LENGTH),
    author: author ?? null,
    siteName: siteName && truncateText(siteName, MAX_SITE_NAME_LENGTH),
    publishedAt: parseDate(article?.publishedTime ?? "") ?? metadata.publishedAt,
    direction: detectDirection(article?.text ?? title ?? "", article?.dir ?? declaredDirection),
    article: article && { html: article.html, text, wordCount },
  };
}

/** Removes the ending from "Night trains | Example" if it names the site or its domain. */
function removeSiteName(title: string, siteName: string | null, url: string): string {
  const [, headline, ending] = /^(.+) [|–—·•»-] (.+)$/.exec(title) ?? [];
  if (!headline || !ending) return title;
  const domain = getDomain(url);
  const names = [siteName ?? "", domain, ...domain.split(".").slice(0, -1)].map(normalizeName);
  return names.includes(normalizeName(ending)) ? headline : title;
}

function normalizeName(name: string): string {
  return name.toLowerCase().replace(/^the|[\s-]/g, "");
}
