import fc from "fast-check";
import { expect, it } from "vitest";

import { findUrls } from "./findUrls";

it.each([
  ["(see https://example.com/A_(b)).", ["https://example.com/A_(b)"]],
  ["“https://example.com/café,b”", ["https://example.com/café,b"]],
  ["‘https://example.com/a’", ["https://example.com/a"]],
  [
    "Read https://example.com/a, then http://example.org/b?c=1#d!",
    ["https://example.com/a", "http://example.org/b?c=1#d"],
  ],
  ["[trains](https://example.com/a)", ["https://example.com/a"]],
  ["Source:https://example.com/a", ["https://example.com/a"]],
  ["详见https://example.com/東京。谢谢", ["https://example.com/東京"]],
  ["HTTPS://Example.com/A", ["HTTPS://Example.com/A"]],
  [
    "https://example.com/web/2020/https://example.org/a",
    ["https://example.com/web/2020/https://example.org/a"],
  ],
  ["https://example.com/Washington,_D.C.", ["https://example.com/Washington,_D.C."]],
  ["A title\nhttps://example.com/Hello!", ["https://example.com/Hello!"]],
  ["edit notes.md tonight", []],
  ["ftp://example.com/a", []],
])("finds in %j the URLs %j", (text, expected) => {
  expect(findUrls(text)).toEqual(expected);
});

it("returns only substrings of its input", () => {
  const fragment = fc.string({ unit: "binary" });
  fc.assert(
    fc.property(fragment, fragment, (before, after) => {
      const text = `${before}https://example.com/${after}`;
      return findUrls(text).every((url) => text.includes(url));
    }),
  );
});
