import fc from "fast-check";
import { expect, it } from "vitest";

import { parseDateColumn, parseExportDate } from "./exportDates";

it.each([
  "1700000000",
  "1700000000.0",
  "1,700,000,000",
  "1.700.000.000,00",
  "1.70000E+09",
  "45244.92592593",
  "2023-11-14 22:13:20",
  "14.11.2023 22:13:20",
  "11/14/23 10:13:20 PM",
])("reads %s as 2023-11-14T22:13:20Z", (text) => {
  expect(parseDateColumn([text])).toEqual([Date.UTC(2023, 10, 14, 22, 13, 20)]);
});

it.each(["", "0", "-1", "not-a-timestamp", "31/31/2024"])("reads '%s' as no date", (text) => {
  expect(parseDateColumn([text])).toEqual([null]);
});

it.each([
  ["25/02/2024", Date.UTC(2024, 1, 1)],
  ["02/25/2024", Date.UTC(2024, 0, 2)],
])("takes the field order of 01/02/2024 from %s in the same column", (otherText, expected) => {
  expect(parseDateColumn(["01/02/2024", otherText])[0]).toBe(expected);
});

it("refuses a column whose field order is unknown", () => {
  expect(() => parseDateColumn(["01/02/2024", "03/04/2024"])).toThrow(
    expect.objectContaining({ code: "import_date_ambiguous", details: { value: "01/02/2024" } }),
  );
});

it("refuses a column of timestamps that a spreadsheet rounded", () => {
  expect(() => parseDateColumn(["1.7E+12", "1.65E+12"])).toThrow(
    expect.objectContaining({ code: "import_date_rounded" }),
  );
});

it("does not refuse a column for one ambiguous value", () => {
  expect(parseDateColumn(["1700000000", "01/02/2024"])).toEqual([1_700_000_000_000, null]);
});

it("returns an integer or null for malformed input", () => {
  const text = fc.string({ unit: fc.constantFrom(..."0123456789012345 ,./:-+eTZ"), maxLength: 24 });

  fc.assert(
    fc.property(text, (value) => Number.isSafeInteger(parseExportDate(value) ?? 0)),
    { numRuns: 1000 },
  );
});
