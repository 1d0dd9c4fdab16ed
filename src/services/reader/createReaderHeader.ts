import type { ReaderArticle, ReaderHeader } from "../../types/reader";
import { formatDate, formatReadingTime, joinDetails } from "../format";
import { getDomain } from "../links/webUrls";

// A longer site name is a slogan or a list of keywords.
const MAX_SITE_NAME_LENGTH = 40;

export function createReaderHeader(article: ReaderArticle): ReaderHeader {
  const { title, author, publishedAt, wordCount } = article;
  const siteName = getSiteLabel(article);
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

function getSiteLabel({ siteName, url }: ReaderArticle): string | null {
  return siteName && siteName.length <= MAX_SITE_NAME_LENGTH ? siteName : url && getDomain(url);
}
