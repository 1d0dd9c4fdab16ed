import type { ReaderArticle, ReaderHeader } from "../../types/reader";
import { formatDate, formatReadingTime, joinDetails } from "../format";
import { getDomain } from "../links/webUrls";

export function createReaderHeader(article: ReaderArticle): ReaderHeader {
  const { title, url, author, publishedAt, wordCount } = article;
  const siteName = article.siteName ?? (url && getDomain(url));
  return {
    overline: joinDetails(siteName, wordCount ? formatReadingTime(wordCount) : null),
    title,
    byline: joinDetails(
      author !== siteName && author,
      publishedAt !== null && formatDate(publishedAt),
    ),
    language: article.language ?? "",
    direction: article.direction ?? "auto",
  };
}
