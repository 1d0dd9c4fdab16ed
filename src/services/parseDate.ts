import { MINUTE_MS } from "./limits";

// Name prefixes in English, German, Dutch, French, Italian, Portuguese, Spanish and Russian.
const MONTH_PATTERNS = [
  /^(jan|jän|gen|ene|янв)/,
  /^(f[eé][bv]|фев)/,
  /^(m[aä]r|maa|mr[tz]|мар)/,
  /^(a[pbv]r|апр)/,
  /^(ma[yig]|mei|ма[йя])/,
  /^(jun|juin|giu|июн)/,
  /^(jul|juil|lug|июл)/,
  /^(aug|ago|ao[uû]|авг)/,
  /^(se[pt]|сен)/,
  /^(o[cktu]t|окт)/,
  /^(nov|ноя)/,
  /^(d[eé][cz]|dic|дек)/,
];

// IST is absent because it names three zones. An unknown zone is read as UTC.
const ZONE_OFFSET_HOURS = new Map(
  Object.entries({
    ...{ hst: -10, akst: -9, akdt: -8, pst: -8, pdt: -7, mst: -7, mdt: -6, cst: -6, cdt: -5 },
    ...{ est: -5, edt: -4, ast: -4, adt: -3, brt: -3, bst: 1, west: 1, cet: 1, mez: 1, cest: 2 },
    ...{ mesz: 2, eet: 2, sast: 2, eest: 3, msk: 3, hkt: 8, sgt: 8, awst: 8, jst: 9, kst: 9 },
    ...{ acst: 9.5, aest: 10, acdt: 10.5, aedt: 11, nzst: 12, nzdt: 13 },
  }),
);

const MAX_DATE_LENGTH = 100;
const YEAR_FIRST_PATTERN = /^\D*(\d{4})[-/.](\d\d?)[-/.](\d\d?)(?!\d)/;
const COMPACT_PATTERN = /^(\d{4})(\d\d)(\d\d)(?:t(\d\d)(\d\d)(\d\d)|$)/;
const DAY_FIRST_PATTERN =
  /^\D*(\d\d?)(?:st|nd|rd|th)?[ ./-]+(?:de |of )?([^\d ,./-]+)[ ,./-]+(?:de )?(\d{4}|\d\d)(?![\d:])/;
const MONTH_FIRST_PATTERN =
  /([^\d ,.]+)\.? (\d\d?)(?:st|nd|rd|th)?,? (?:(\d\d?:[\d:]+ (?:\S+ )?)(?=\d{4}$))?(\d{4}|\d\d)(?![\d:])/;
const YEAR_LAST_PATTERN = /^\D*(\d\d?)([./-])(\d\d?)\2(\d{4})(?!\d)/;
const TIME_PATTERN =
  /^(?![+-])\D*(\d\d?):(\d\d?)(?::(\d\d?)(?:[.,](\d+))?)? ?(?:([ap])\.?m\b\.?)? ?([a-z]*) ?(?:([+-])(\d\d?):?(\d\d)?(?!\d))?/;

/** `month` starts at 1. `timeText` is the part of the input that can hold the time and zone. */
type CalendarDate = { year: number; month: number; day: number; timeText: string };

/**
 * Returns epoch milliseconds for ISO 8601, RFC 822 and their common variants. A date without a
 * zone is UTC. Returns null for an invalid date and for an ambiguous one, such as "01/02/2024".
 */
export function parseDate(text: string): number | null {
  const trimmedText = text.trim();
  if (trimmedText.length > MAX_DATE_LENGTH) return null;
  const date = parseCalendarDate(trimmedText.toLowerCase().replace(/\s+/g, " "));
  if (!date) return null;
  const midnight = new Date(Date.UTC(date.year, date.month - 1, date.day));
  // Date.UTC rolls February 30 over into March, and maps the years 0 to 99 to the 1900s.
  if (midnight.getUTCFullYear() !== date.year || midnight.getUTCDate() !== date.day) return null;
  const timeMs = parseTime(date.timeText);
  return timeMs === null ? null : midnight.getTime() + timeMs;
}

function parseCalendarDate(text: string): CalendarDate | null {
  const getRest = (match: RegExpExecArray) => text.slice(match.index + match[0].length);

  let match = YEAR_FIRST_PATTERN.exec(text);
  if (match) return createCalendarDate(match[1], match[2], match[3], getRest(match));

  match = DAY_FIRST_PATTERN.exec(text);
  if (match) return createCalendarDate(match[3], match[2], match[1], getRest(match));

  match = MONTH_FIRST_PATTERN.exec(text);
  if (match) return createCalendarDate(match[4], match[1], match[2], match[3] ?? getRest(match));

  match = COMPACT_PATTERN.exec(text);
  if (match) {
    const timeText = match[4] ? match.slice(4).join(":") + getRest(match) : "";
    return createCalendarDate(match[1], match[2], match[3], timeText);
  }

  match = YEAR_LAST_PATTERN.exec(text);
  if (!match) return null;
  const [, first, separator, second, year] = match;
  if (separator === "." || Number(first) > 12 || Number(first) === Number(second)) {
    return createCalendarDate(year, second, first, getRest(match));
  }
  return Number(second) > 12 ? createCalendarDate(year, first, second, getRest(match)) : null;
}

function createCalendarDate(year = "", month = "", day = "", timeText = ""): CalendarDate {
  // RFC 2822 puts the two-digit years 00 to 49 in the 2000s.
  const century = Number(year) < 50 ? 2000 : 1900;
  return {
    year: Number(year) + (year.length === 2 ? century : 0),
    month: Number(month) || MONTH_PATTERNS.findIndex((pattern) => pattern.test(month)) + 1,
    day: Number(day),
    timeText,
  };
}

/** Returns the milliseconds after midnight UTC: 0 without a time, null for an invalid one. */
function parseTime(timeText: string): number | null {
  const match = TIME_PATTERN.exec(timeText);
  if (!match) return 0;
  const [, hour, minute, second = "0", fraction = "", meridiem, zone = "", sign] = match;
  if (Number(hour) > 24 || Number(minute) > 59 || Number(second) > 60) return null;

  const isTwelveHour = meridiem !== undefined && Number(hour) <= 12;
  const hours = isTwelveHour ? (Number(hour) % 12) + (meridiem === "p" ? 12 : 0) : Number(hour);
  const offsetMinutes = sign
    ? (sign === "-" ? -1 : 1) * (Number(match[8]) * 60 + Number(match[9] ?? 0))
    : (ZONE_OFFSET_HOURS.get(zone) ?? 0) * 60;
  const minutes = hours * 60 + Number(minute) - offsetMinutes;
  return minutes * MINUTE_MS + Number(second) * 1000 + Number(fraction.padEnd(3, "0").slice(0, 3));
}
