import { AppError } from "../../types/errors";
import { DAY_MS } from "../limits";
import { parseDate } from "../parseDate";

// Spreadsheets add digit grouping and a decimal part: "1,700,000,000.00" or "1.700.000.000,00".
const NUMBER_PATTERN = /^(\d{1,3}(?:[\s,.'’]\d{3}){3,6}|\d{5,19})(?:[.,](\d+))?$/;
const EXPONENT_PATTERN = /^\d(?:[.,](\d+))?e\+?\d\d?$/i;
const YEAR_LAST_PATTERN = /^(\d\d?)([./-])(\d\d?)\2(\d{4}|\d\d)(?!\d)/;

// Spreadsheets count days from 1899-12-30.
const EPOCH_SERIAL_DAY = 25_569;
const MAX_SERIAL_DAY = 100_000;
// From 1973 to 2286, the ranges of seconds, milliseconds and microseconds do not overlap.
const MIN_EPOCH_SEC = 1e8;
const MAX_EPOCH_SEC = 1e10;
// With fewer decimals, such as "1.7E+12", a timestamp is wrong by more than a day.
const MIN_EXPONENT_DECIMALS = 4;

/** Parses a date as text, a spreadsheet's day number, or epoch seconds to nanoseconds. */
export function parseExportDate(text: string): number | null {
  if (text === "") return null;
  const value = parseNumber(text);
  if (value === null) return parseDate(text);
  if (value > EPOCH_SERIAL_DAY && value < MAX_SERIAL_DAY) {
    return Math.round(((value - EPOCH_SERIAL_DAY) * DAY_MS) / 1000) * 1000;
  }
  const epochSec = [value, value / 1e3, value / 1e6, value / 1e9].find(
    (candidate) => candidate >= MIN_EPOCH_SEC && candidate < MAX_EPOCH_SEC,
  );
  return epochSec === undefined ? parseDate(text) : Math.floor(epochSec) * 1000;
}

/**
 * Parses a column of dates, in which "25/02/2024" settles the order of "01/02/2024". An unreadable
 * value becomes null. Throws if most values are ambiguous or rounded, because a second import
 * would skip the links as duplicates and could not correct their dates.
 */
export function parseDateColumn(texts: string[]): (number | null)[] {
  const isDayFirst = detectDayFirst(texts);
  const dates = texts.map((text) =>
    isRounded(text) ? null : parseExportDate(moveYearFirst(text, isDayFirst)),
  );
  const unreadableTexts = texts.filter((text, index) => text !== "" && dates[index] === null);
  const readableCount = dates.filter((date) => date !== null).length;
  if (unreadableTexts.length > readableCount) unreadableTexts.forEach(assertNotLossy);
  return dates;
}

function parseNumber(text: string): number | null {
  if (EXPONENT_PATTERN.test(text)) return Number(text.replace(",", "."));
  const match = NUMBER_PATTERN.exec(text);
  return match && Number(`${match[1]?.replace(/\D/g, "")}.${match[2] ?? 0}`);
}

function isRounded(text: string): boolean {
  const match = EXPONENT_PATTERN.exec(text);
  return match !== null && (match[1] ?? "").length < MIN_EXPONENT_DECIMALS;
}

/** Returns null when no value settles the order, or when values disagree. */
function detectDayFirst(texts: string[]): boolean | null {
  const matches = texts.map((text) => YEAR_LAST_PATTERN.exec(text));
  const hasDayFirst = matches.some((match) => Number(match?.[1]) > 12 || match?.[2] === ".");
  const hasMonthFirst = matches.some((match) => Number(match?.[3]) > 12);
  return hasDayFirst === hasMonthFirst ? null : hasDayFirst;
}

function moveYearFirst(text: string, isDayFirst: boolean | null): string {
  return text.replace(YEAR_LAST_PATTERN, (date, first, _separator, second, year) => {
    if (isDayFirst === null && first !== second) return date;
    const fullYear = year.padStart(4, "20");
    return isDayFirst ? `${fullYear}-${second}-${first}` : `${fullYear}-${first}-${second}`;
  });
}

function assertNotLossy(value: string): void {
  if (isRounded(value)) {
    throw new AppError("import_date_rounded", `date "${value}" has lost digits`, { value });
  }
  const match = YEAR_LAST_PATTERN.exec(value);
  if (match && [match[1], match[3]].every((part) => Number(part) >= 1 && Number(part) <= 12)) {
    throw new AppError("import_date_ambiguous", `date "${value}" has no known field order`, {
      value: match[0],
    });
  }
}
