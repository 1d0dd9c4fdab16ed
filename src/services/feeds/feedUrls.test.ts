import fc from "fast-check";
import { expect, it } from "vitest";

import { normalizeUrl } from "../links/normalizeUrl";
import { normalizeFeedUrl, parseFeedAddress, resolveFeedUrl } from "./feedUrls";

it.each([
  [" example.com ", "https://example.com"],
  ["feed://example.com/rss", "https://example.com/rss"],
  ["feed:http://example.com/rss", "http://example.com/rss"],
])("reads the typed address %s as %s", (input, expected) => {
  expect(parseFeedAddress(input)).toBe(expected);
});

it("normalizes every resolved URL as the library does", () => {
  const unit = fc.constantFrom(..."a B 1 . .. / ? = & # - , ~ %2e utm_x xn-- .com :80".split(" "));
  const prefix = fc.constantFrom("https://", "https://example.com", "http://example.com/");
  fc.assert(
    fc.property(prefix, fc.string({ unit, maxLength: 6 }), (prefix, rest) => {
      const url = resolveFeedUrl(prefix + rest);
      return url === null || normalizeFeedUrl(url) === normalizeUrl(url);
    }),
    { numRuns: 5000 },
  );
});
