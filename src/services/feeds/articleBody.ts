import { escapeAttribute } from "entities";

import { selectFeedArticleContent } from "../../database/feedArticleContents";
import type { ArticleContent } from "../../types/articles";
import type { Dependencies } from "../../types/dependencies";
import type { FeedArticleDetail } from "../../types/feeds";
import type { ReaderArticle } from "../../types/reader";
import { createArticleContent } from "../articles/createArticleContent";
import { getArticleTitle, getMediaKind } from "./feedLabels";
import { getFeedArticle } from "./listFeedArticles";
import { decodeEntryContent, findImageUrl } from "./parsing/previewContent";

// A shorter entry is sanitized before the extractor's web view would have started.
const MAX_IN_PROCESS_LENGTH = 32_000;
const BLOCK_TAG_PATTERN = /<(p|br|div|[uod]l|h\d|pre|table|blockquote|figure)\b/i;
const BARE_URL_PATTERN = /https?:\/\/[^\s"]*[^\s".,;:!?)]/g;

/** Returns the sanitized article: the page's text if that was loaded, else the entry's. */
export async function getFeedArticleBody(
  dependencies: Pick<Dependencies, "database" | "articleExtractor">,
  articleId: string,
): Promise<ArticleContent> {
  const content = await selectFeedArticleContent(dependencies.database, articleId);
  const article = await getFeedArticle(dependencies, articleId);
  const fullHtml = content?.fullHtml ?? null;
  const html = fullHtml ?? (content ? formatPlainText(decodeEntryContent(content)) : "");
  const baseUrl = content?.baseUrl ?? article.link ?? "";
  const hasImage = findImageUrl({ format: "html", baseUrl, source: html }) !== null;
  const image =
    article.imageUrl && !hasImage
      ? `<p><img src="${escapeAttribute(article.imageUrl)}" alt=""></p>`
      : "";
  const fragment = image + formatEnclosureLink(article) + html;
  return fragment.length > MAX_IN_PROCESS_LENGTH
    ? dependencies.articleExtractor.sanitizeFragment(fragment, baseUrl)
    : createArticleContent(fragment, baseUrl);
}

export async function getReaderArticle(
  dependencies: Pick<Dependencies, "database" | "articleExtractor">,
  articleId: string,
): Promise<ReaderArticle> {
  const article = await getFeedArticle(dependencies, articleId);
  const { html, wordCount } = await getFeedArticleBody(dependencies, articleId);
  const { id, link: url, feedTitle: siteName, author, publishedAt, language } = article;
  const title = getArticleTitle(article);
  return {
    id,
    title,
    url,
    siteName,
    author,
    publishedAt,
    language,
    direction: null,
    wordCount,
    html,
  };
}

/** Podcast and video descriptions are often plain text, with line breaks and bare URLs. */
function formatPlainText(html: string): string {
  if (html === "" || BLOCK_TAG_PATTERN.test(html)) return html;
  const linkedHtml = html.includes("<")
    ? html
    : html.replace(BARE_URL_PATTERN, '<a href="$&">$&</a>');
  return linkedHtml
    .split(/\n\s*\n/)
    .map((paragraph) => `<p>${paragraph.trim().replaceAll("\n", "<br>")}</p>`)
    .join("");
}

function formatEnclosureLink({ link, enclosureUrl, enclosureType }: FeedArticleDetail): string {
  if (enclosureUrl === null) return "";
  const { url, label } = {
    audio: { url: enclosureUrl, label: "Listen to this episode" },
    video: { url: link ?? enclosureUrl, label: "Watch this video" },
    file: { url: enclosureUrl, label: "Open the attachment" },
  }[getMediaKind(enclosureType) ?? "file"];
  return `<p><a href="${escapeAttribute(url)}">${label}</a></p>`;
}
