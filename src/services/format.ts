import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";

import { HOUR_MS, MINUTE_MS } from "./limits";

const BYTE_UNITS = ["bytes", "KB", "MB", "GB"];
const WORDS_PER_MINUTE = 230;

/** Returns "1 item" or "1,200 items". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString("en-US")} ${count === 1 ? singular : plural}`;
}

export function formatBytes(sizeBytes: number): string {
  const unitIndex = Math.min(
    Math.floor(Math.log2(Math.max(sizeBytes, 1)) / 10),
    BYTE_UNITS.length - 1,
  );
  if (unitIndex === 0) return formatCount(sizeBytes, "byte");
  const size = sizeBytes / 1024 ** unitIndex;
  return `${Number(size.toFixed(size < 10 ? 1 : 0))} ${BYTE_UNITS[unitIndex]}`;
}

/** Returns "2:14" or "1:02:14". */
export function formatDuration(durationSec: number): string {
  const hours = Math.floor(durationSec / 3600);
  const minutes = Math.floor(durationSec / 60) % 60;
  const seconds = String(Math.floor(durationSec) % 60).padStart(2, "0");
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, "0")}:${seconds}`
    : `${minutes}:${seconds}`;
}

export function formatReadingTime(wordCount: number): string {
  return `${Math.max(1, Math.round(wordCount / WORDS_PER_MINUTE))} min`;
}

export function formatDate(timestamp: number): string {
  return format(timestamp, "MMM d, yyyy");
}

/** Returns "Today", "Yesterday", "Mar 5" or, for another year, "Mar 5, 2024". */
export function formatDay(timestamp: number, now: number): string {
  const dayCount = differenceInCalendarDays(now, timestamp);
  if (dayCount === 0) return "Today";
  if (dayCount === 1) return "Yesterday";
  return isSameYear(timestamp, now) ? format(timestamp, "MMM d") : formatDate(timestamp);
}

/** Returns "Just now", "5 min ago", "2 h ago" or, after 24 hours, the day. */
export function formatAge(timestamp: number, now: number): string {
  const ageMs = now - timestamp;
  if (ageMs < MINUTE_MS) return "Just now";
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  if (ageMs < 24 * HOUR_MS) return `${Math.floor(ageMs / HOUR_MS)} h ago`;
  return formatDay(timestamp, now);
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}

export function addQuotationMarks(text: string): string {
  return /^["“„«「]/.test(text) ? text : `“${text}”`;
}
