import { expect, it } from "vitest";

import { addQuotationMarks, formatAge, formatBytes, formatCount, formatDuration } from "./format";

it.each([
  [0, "0 bytes"],
  [1, "1 byte"],
  [1536, "1.5 KB"],
  [200 * 1024 * 1024, "200 MB"],
])("formats %d bytes as %s", (sizeBytes, expected) => {
  expect(formatBytes(sizeBytes)).toBe(expected);
});

it.each([
  [59.9, "0:59"],
  [134, "2:14"],
  [3600, "1:00:00"],
])("formats %d seconds as %s", (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});

it.each([
  [1, "1 item"],
  [1200, "1,200 items"],
])("formats the count %d as %s", (count, expected) => {
  expect(formatCount(count, "item")).toBe(expected);
});

it.each([
  ["5 min ago", new Date(2025, 2, 10, 11, 55)],
  ["2 h ago", new Date(2025, 2, 10, 10)],
  ["Yesterday", new Date(2025, 2, 9, 8)],
  ["Mar 5", new Date(2025, 2, 5)],
  ["Mar 5, 2024", new Date(2024, 2, 5)],
])("formats an age as %s at noon on March 10, 2025", (expected, date) => {
  expect(formatAge(date.getTime(), new Date(2025, 2, 10, 12).getTime())).toBe(expected);
});

it.each(["Go slowly.", "“Go slowly.”"])("shows %s with one pair of quotation marks", (text) => {
  expect(addQuotationMarks(text)).toBe("“Go slowly.”");
});
