import type { ExtractedPage } from "../../types/articles";
import { MAX_EXCERPT_LENGTH } from "../limits";
import { parseDate } from "../parseDate";
import { truncateText } from "../text";
import { getBaseUrl } from "./content/links";
import { type Article, extractArticle } from "./extractArticle";
import { hasAccessDemand } from "./isAccessNotice";
import { parseAuthorName } from "./metadata/findByline";
import { cleanText, readMetadata } from "./metadata/readMetadata";
import { shortenTitle } from "./metadata/shortenTitle";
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

  const result = extractArticle(document, url);
  // The page is parsed again because extraction has removed any notice from `document`.
  const isBlocked = !hasProse(result) && hasAccessDemand(parseDocument(html, url).body);
  const isVideoOnly = metadata.isVideo && (result?.wordCount ?? 0) < MIN_VIDEO_ARTICLE_WORDS;
  const article = isBlocked || isVideoOnly ? null : result;

  // The title of a blocked page is the notice's, as in "Just a moment…".
  const title =
    cleanText(article?.title) ??
    metadata.sharingTitle ??
    (isBlocked ? null : metadata.documentTitle);
  const excerpt = cleanText(article?.excerpt) ?? metadata.excerpt;
  const author = parseAuthorName(cleanText(article?.byline)) ?? metadata.author;
  const siteName = metadata.siteName ?? cleanText(article?.siteName);
  const titleContext = { url, heading: metadata.heading, names: [siteName, author] };
  return {
    title: title && shortenTitle(truncateText(title, MAX_TITLE_LENGTH), titleContext),
    excerpt: excerpt && truncateText(excerpt, MAX_EXCERPT_LENGTH),
    author,
    siteName: siteName && truncateText(siteName, MAX_SITE_NAME_LENGTH),
    publishedAt: parseDate(article?.publishedTime ?? "") ?? metadata.publishedAt,
    language: metadata.language,
    direction: detectDirection(
      article?.text ?? title ?? "",
      article?.dir ?? metadata.declaredDirection,
    ),
    thumbnailUrl: metadata.thumbnailUrl,
    isVideo: metadata.isVideo || (metadata.hasPlayer && !article),
    article: article && { html: article.html, text: article.text, wordCount: article.wordCount },
  };
}

function hasProse(article: Article | null): boolean {
  if (!article) return false;
  return article.wordCount >= MIN_UNPUNCTUATED_WORDS || /[.!?](?:\s|$)|。/.test(article.text);
}
