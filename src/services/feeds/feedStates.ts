import { hasErrorCode } from "../../types/errors";
import type { Feed } from "../../types/feeds";
import { describeError } from "../describeError";
import { MINUTE_MS } from "../limits";
import { getDomain } from "../links/webUrls";
import { parseDate } from "../parseDate";
import { truncateText } from "../text";
import type { DownloadedFeed } from "./downloadFeed";

export const MAX_FEED_TITLE_LENGTH = 200;

// Under an hour, so that an hourly background task which starts early still finds the feed due.
const REFRESH_INTERVAL_MS = 55 * MINUTE_MS;
const FIRST_RETRY_DELAY_MS = 10 * MINUTE_MS;

/** Returns an unsaved feed that is due for its first refresh. */
export function buildFeed(fields: Pick<Feed, "id" | "feedUrl"> & Partial<Feed>): Feed {
  return {
    hasCustomTitle: false,
    siteUrl: null,
    iconUrl: null,
    language: null,
    groupName: null,
    fetchesFullText: false,
    lastFetchedAt: null,
    nextRefreshAt: 0,
    etag: null,
    lastModified: null,
    status: "active",
    lastError: null,
    ...fields,
    title: truncateText(fields.title || getDomain(fields.feedUrl), MAX_FEED_TITLE_LENGTH),
  };
}

/** Returns the changes to `feed` after a successful request. `download` is null after a 304. */
export function getSuccessChanges(
  feed: Feed,
  download: DownloadedFeed | null,
  now: number,
): Partial<Feed> {
  const changes: Partial<Feed> = {
    status: "active",
    lastError: null,
    lastFetchedAt: now,
    nextRefreshAt: now + REFRESH_INTERVAL_MS,
  };
  if (!download) return changes;
  const { iconUrl, language, etag, lastModified } = download;
  const title = feed.hasCustomTitle
    ? feed.title
    : truncateText(download.title || feed.title, MAX_FEED_TITLE_LENGTH);
  const siteUrl = download.siteUrl ?? feed.siteUrl;
  return { ...changes, title, siteUrl, iconUrl, language, etag, lastModified };
}

export function getFailureChanges(feed: Feed, error: unknown, now: number): Partial<Feed> {
  const isFirstFailure = feed.status === "active" && !hasErrorCode(error, "http_status");
  const delayMs = isFirstFailure ? FIRST_RETRY_DELAY_MS : REFRESH_INTERVAL_MS;
  return {
    status: "error",
    lastError: describeError(error),
    nextRefreshAt: Math.max(now + delayMs, getRetryAfterTime(error, now)),
  };
}

/** Retry-After holds either seconds or a date. Returns 0 when there is neither. */
function getRetryAfterTime(error: unknown, now: number): number {
  if (!hasErrorCode(error, "http_status")) return 0;
  const value = String(error.details.retryAfter).trim();
  return /^\d{1,9}$/.test(value) ? now + Number(value) * 1000 : (parseDate(value) ?? 0);
}
