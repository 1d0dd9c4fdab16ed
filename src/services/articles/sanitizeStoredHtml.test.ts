import { expect, it } from "vitest";

import { sanitizeStoredHtml } from "./sanitizeStoredHtml";

it.each(["media/item-1/image-a1.jpg", "https://example.com/a.jpg?b=1&amp;c=2"])(
  "keeps the image %s",
  (source) => {
    expect(sanitizeStoredHtml(`<img src="${source}">`, "item-1")).toBe(`<img src="${source}">`);
  },
);

it.each([
  "media/item-2/a.jpg",
  "media/item-10/a.jpg",
  "media/item-1/../item-2/a.jpg",
  "media/item-1/%2e%2e/a.jpg",
  "media/item-1/..\\a.jpg",
  "/media/item-1/a.jpg",
  "//example.com/a.jpg",
  "file:///library.db",
  "data:image/svg+xml,a",
])("removes the image %s", (source) => {
  expect(sanitizeStoredHtml(`<p>Text<img alt="" src="${source}"></p>`, "item-1")).toBe(
    "<p>Text</p>",
  );
});

it("removes scripts, handlers, relative links and unprefixed ids", () => {
  const html = '<P ID="body" onclick="a()"><a href="../library.db">Text</a><script>a()</script>';

  expect(sanitizeStoredHtml(html, "item-1")).toBe("<p><a>Text</a></p>");
});
