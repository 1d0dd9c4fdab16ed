import fc from "fast-check";
import { expect, it } from "vitest";

import { decodeText } from "../decodeText";
import { formatOpml, parseOpml } from "./opml";

const FEEDS = [
  {
    title: 'Café "A" & <B>',
    feedUrl: "https://example.com/a?b=1&c=2",
    siteUrl: null,
    groupName: null,
  },
  {
    title: "Rails",
    feedUrl: "https://example.com/rails",
    siteUrl: "https://example.com/",
    groupName: "Travel",
  },
];

function parseBody(xml: string) {
  return parseOpml(`<opml><body>${xml}</body></opml>`);
}

it.each(["A & B", 'The "best" blog', "a < b > c"])("reads the unescaped title %s", (title) => {
  expect(parseBody(`<outline text="${title}" xmlUrl="https://example.com/a"/>`)).toMatchObject([
    { title, feedUrl: "https://example.com/a" },
  ]);
});

it("reads xmlurl in lowercase", () => {
  expect(parseBody("<outline xmlurl='https://example.com/a' />")[0].feedUrl).toBe(
    "https://example.com/a",
  );
});

it("reads the address after a long and an unquoted attribute", () => {
  const xml = `<outline description="${"a".repeat(20_000)}" type=rss xmlUrl="a"/>`;

  expect(parseBody(xml)).toMatchObject([{ feedUrl: "a" }]);
});

it("puts a nested feed in its innermost group", () => {
  const feeds = parseBody(`<outline text="News">
      <outline text="Empty"/>
      <outline text="Local"><outline xmlUrl="a"></outline></outline>
      <outline xmlUrl="b"/>
    </outline><outline xmlUrl="c"/>`);

  expect(feeds.map((feed) => feed.groupName)).toEqual(["Local", "News", null]);
});

it("ignores a commented-out feed", () => {
  expect(parseBody('<!-- <outline xmlUrl="a"/> -->')).toEqual([]);
});

it.each([
  ["UTF-8", Buffer.from(formatOpml(FEEDS))],
  ["a BOM", Buffer.from(`\ufeff${formatOpml(FEEDS)}`)],
  ["UTF-16", Buffer.from(`\ufeff${formatOpml(FEEDS)}`, "utf16le")],
  ["ISO-8859-1", Buffer.from(formatOpml(FEEDS).replace("UTF-8", "ISO-8859-1"), "latin1")],
  ["CRLF line ends", Buffer.from(formatOpml(FEEDS).replaceAll("\n", "\r\n"))],
])("reads its own export saved with %s", (_variant, bytes) => {
  expect(parseOpml(decodeText(bytes))).toEqual(FEEDS);
});

it.each([
  ["<html></html>", "opml_invalid"],
  ['<opml><body><outline xmlUrl="a"/>', "opml_truncated"],
])("rejects %s with %s", (text, code) => {
  expect(() => parseOpml(text)).toThrow(expect.objectContaining({ code }));
});

it("returns feeds or a typed error for malformed input", () => {
  const unit = fc.constantFrom("<outline ", "</outline>", 'xmlUrl="', '"', "/>", ">", "<!--", "a");
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 40, size: "max" }), (body) => {
      try {
        return Array.isArray(parseBody(body));
      } catch (error) {
        return error.code === "opml_truncated";
      }
    }),
  );
});
