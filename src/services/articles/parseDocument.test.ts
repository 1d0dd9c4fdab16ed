import { expect, it } from "vitest";

import { MAX_PAGE_DEPTH, MAX_PAGE_ELEMENTS } from "../limits";
import { parseDocument } from "./parseDocument";
import { parseHtml } from "./parseHtml";

const PAGE_URL = "https://example.com/a";

it.each([
  "<html><head><title>T</title></head><body><p>Text</p></body></html>",
  "<title>T</title><p>Text",
  "<html><head><title>T</title><p>Text</p></html>",
  "<html><head><title>T</title></head><body></body></html><p>Text</p>",
  '<?xml version="1.0"?><HTML><BODY><TITLE>T</TITLE><BODY><P>Text</P>',
])("gives %s a head and a body", (html) => {
  const document = parseDocument(html, PAGE_URL);

  expect([document.title, document.body.innerHTML]).toEqual(["T", "<p>Text</p>"]);
});

it("lowercases attribute names and keeps the first of two equal ones", () => {
  const document = parseDocument('<A HREF="/first" href="/second">Link</A>', PAGE_URL);

  expect(document.querySelector("a[href]")?.getAttribute("href")).toBe("/first");
});

it("does not take an icon's title for the page's", () => {
  expect(parseDocument("<svg><title>Menu</title></svg><title>T</title>", PAGE_URL).title).toBe("T");
});

it("keeps the text before a tag that is cut off", () => {
  expect(parseDocument('<p>Text <a href="/b', PAGE_URL).body.textContent).toBe("Text ");
});

it("accepts nesting of exactly MAX_PAGE_DEPTH", () => {
  const document = parseDocument(`${"<div>".repeat(MAX_PAGE_DEPTH)}Text`, PAGE_URL);

  expect(document.body.textContent).toBe("Text");
});

it("refuses deeper nesting and names the limit", () => {
  expect(() => parseDocument("<div>".repeat(MAX_PAGE_DEPTH + 1), PAGE_URL)).toThrow(
    expect.objectContaining({ code: "page_too_complex", details: { maxDepth: MAX_PAGE_DEPTH } }),
  );
});

it("refuses too many elements before it builds any", () => {
  let builtCount = 0;
  const builder = { openElement: () => builtCount++, closeElement() {}, addText() {} };

  expect(() => parseHtml("<br>".repeat(MAX_PAGE_ELEMENTS + 1), builder)).toThrow(
    expect.objectContaining({
      code: "page_too_complex",
      details: { maxElements: MAX_PAGE_ELEMENTS },
    }),
  );
  expect(builtCount).toBe(0);
});

it("does not count unclosed paragraphs as nesting, or markup in a script as elements", () => {
  const html = `<script>${"<div>".repeat(MAX_PAGE_ELEMENTS + 1)}</script>${"<p>a".repeat(600)}`;

  expect(parseDocument(html, PAGE_URL).body.children).toHaveLength(600);
});
