import fc from "fast-check";
import { expect, it } from "vitest";

import { parseDate } from "./parseDate";

it.each([
  "2024-03-05T09:00:00Z",
  "2024-03-05T09:00Z",
  "2024-03-05T11:00:00+02:00",
  "2024-03-05T14:30:00+0530",
  "2024-03-05T04:00:00-05",
  "2024-03-05 09:00:00",
  "2024-3-5 9:00:00",
  "2024/03/05 18:00:00 JST",
  "20240305T090000Z",
  "Tue, 05 Mar 2024 09:00:00 GMT",
  "Tue, 05 Mar 2024 09:00 UT",
  "Tue, 05 Mar 2024 01:00:00 PST",
  "Tue, 05 Mar 2024 11:00:00 CEST",
  "Tue, 5 Mar 2024 17:00:00+0800",
  "Tue, 05 Mar 2024 11:00:00 GMT+2",
  "Tuesday, 05-Mar-24 09:00:00 GMT",
  "Tue, Mar 5 2024 09:00:00 +0000",
  "Tue Mar 05 2024 10:00:00 GMT+0100 (Central European Standard Time)",
  "Tue Mar  5 09:00:00 2024",
  "Tue Mar 05 10:00:00 +0100 2024",
  "5 Mar 24 10:00 CET",
  "March 5th, 2024 at 9:00 a.m.",
  "mar, 05 mar 2024 10:00:00 +0100",
  "Di, 5. März 2024 10:00:00 MEZ",
  "05.03.2024 09:00",
  "\n  Tue, 05 Mar 2024\n 09:00:00 Z ",
])("reads %j as 2024-03-05T09:00Z", (text) => {
  expect(parseDate(text)).toBe(Date.UTC(2024, 2, 5, 9));
});

it.each([
  ["2024-03-05", "2024-03-05T00:00:00.000Z"],
  ["2024-03-05+02:00", "2024-03-05T00:00:00.000Z"],
  ["2024-03-05T09:00:00.123456Z", "2024-03-05T09:00:00.123Z"],
  ["Mar 5, 2024 12:30 AM", "2024-03-05T00:30:00.000Z"],
  ["Mar 5, 2024 1:30 PM EST", "2024-03-05T18:30:00.000Z"],
  ["Seg, 24 Set 2018 19:42:40 -0300", "2018-09-24T22:42:40.000Z"],
  ["31 Dec 99 23:59 GMT", "1999-12-31T23:59:00.000Z"],
  ["25/03/2024", "2024-03-25T00:00:00.000Z"],
  ["Mon, 03/25/2024 - 10:15", "2024-03-25T10:15:00.000Z"],
])("reads %j as %s", (text, expected) => {
  expect(new Date(parseDate(text)).toISOString()).toBe(expected);
});

it.each([
  "",
  "yesterday",
  "1700000000",
  "2024-02-30",
  "2024-13-01",
  "0001-01-01T00:00:00Z",
  "2024-03-05T25:00:00Z",
  "5 Foo 2024",
  "01/02/2024",
])("returns null for %j", (text) => {
  expect(parseDate(text)).toBeNull();
});

it("inverts toISOString and toUTCString", () => {
  fc.assert(
    fc.property(fc.nat(2 ** 31 - 1), (seconds) => {
      const date = new Date(seconds * 1000);
      expect(parseDate(date.toISOString())).toBe(date.getTime());
      expect(parseDate(date.toUTCString())).toBe(date.getTime());
    }),
  );
});

it("returns an integer or null for malformed input", () => {
  const fragment = fc.constantFrom("2024", "5", "03", "Mar", "T", ":", "-", "+", " ", ".", "pm");
  fc.assert(
    fc.property(fc.string({ unit: fragment, maxLength: 20 }), (text) => {
      expect(Number.isInteger(parseDate(text) ?? 0)).toBe(true);
    }),
  );
});
