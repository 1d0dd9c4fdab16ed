import { format } from "date-fns/format";

import type {
  Feed,
  FeedArticleSummary,
  FeedProgress,
  OpmlImportReport,
  RefreshReport,
} from "../../types/feeds";
import { formatAge, formatCount, formatReadingTime, joinDetails } from "../format";
import { DAY_MS } from "../limits";
import { truncateText } from "../text";

const MAX_DERIVED_TITLE_LENGTH = 100;
// A shorter entry is usually a summary, whose reading time would mislead.
const MIN_TIMED_WORD_COUNT = 150;
const MEDIA_LABELS = { audio: "Audio", video: "Video" };

/** An untitled entry, as in a microblog, is named by the start of its text. */
export function getArticleTitle({ title, summary }: Pick<FeedArticleSummary, "title" | "summary">) {
  return title || truncateText(summary ?? "Untitled", MAX_DERIVED_TITLE_LENGTH);
}

export function getMediaKind(enclosureType: string | null): "audio" | "video" | null {
  if (enclosureType?.startsWith("audio")) return "audio";
  // YouTube still declares its videos as Flash.
  return /^video|shockwave-flash/.test(enclosureType ?? "") ? "video" : null;
}

/** Returns "2 h ago · 7 min" or "9:30 AM · Audio". The list's heading gives the day. */
export function describeArticle(article: FeedArticleSummary, now: number): string {
  const { sortAt, wordCount } = article;
  const mediaKind = getMediaKind(article.enclosureType);
  const readingTime = wordCount >= MIN_TIMED_WORD_COUNT && formatReadingTime(wordCount);
  return joinDetails(
    now - sortAt < DAY_MS ? formatAge(sortAt, now) : format(sortAt, "p"),
    mediaKind ? MEDIA_LABELS[mediaKind] : readingTime,
  );
}

export function describeLastRefresh(feeds: Feed[], now: number): string {
  const fetchedAt = feeds.reduce((latest, feed) => Math.max(latest, feed.lastFetchedAt ?? 0), 0);
  if (fetchedAt === 0) return "Not updated yet";
  const age = formatAge(fetchedAt, now).replace(/^(Just|Yesterday)/, (word) => word.toLowerCase());
  return `Updated ${age}`;
}

export function describeProgress({ completedCount, totalCount }: FeedProgress): string {
  return totalCount > 1 ? `Checked ${completedCount} of ${totalCount} feeds…` : "Refreshing…";
}

export function describeRefresh({ newArticleCount, failedFeedCount }: RefreshReport): string {
  const details = joinDetails(
    newArticleCount > 0 && formatCount(newArticleCount, "new article"),
    failedFeedCount > 0 && `Couldn't refresh ${formatCount(failedFeedCount, "feed")}`,
  );
  return details || "No new articles";
}

export function describeOpmlImport(report: OpmlImportReport): string {
  const { addedCount, skippedCount, invalidCount } = report;
  if (addedCount + skippedCount + invalidCount === 0) return "This file lists no feeds.";
  const sentences = [
    skippedCount > 0 && `Skipped ${formatCount(skippedCount, "duplicate feed")}.`,
    invalidCount > 0 && `${formatCount(invalidCount, "entry", "entries")} had no valid address.`,
  ];
  return sentences.filter(Boolean).join(" ") || "Nothing was skipped.";
}
