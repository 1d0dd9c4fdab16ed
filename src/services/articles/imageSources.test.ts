import { escapeUTF8 } from "entities";
import fc from "fast-check";
import { expect, it } from "vitest";

import { createArticleContent } from "./createArticleContent";
import { listImageSources, replaceImageSources } from "./imageSources";
import { parseDocument } from "./parseDocument";

const BASE_URL = "https://example.com/";

const hostileText = fc.string({
  unit: fc.constantFrom(...`"'<>&=\`\n x`, '<img src="/decoy">', "<img>", " src=", "$&", "&quot;"),
  minLength: 1,
});

it("lists each source once, decoded", () => {
  const html =
    '<img src="https://example.com/?a&amp;b"><img alt="" src="https://example.com/?a&amp;b">';

  expect(listImageSources(html)).toEqual(["https://example.com/?a&b"]);
});

it("removes an image whose new source is null", () => {
  expect(replaceImageSources('<p>A<img src="x">B</p>', () => null)).toBe("<p>AB</p>");
});

it("finds and replaces only the real source, whatever the text and other attributes contain", () => {
  fc.assert(
    fc.property(hostileText, hostileText, (text, newSource) => {
      const value = escapeUTF8(text);
      const fragment = `<p>${value}<a href="mailto:${value}">a</a><img alt="${value}" src="/real"></p><pre>${value}</pre>`;
      const { html } = createArticleContent(fragment, BASE_URL);
      const expectedBody = parseDocument(html, BASE_URL).body;
      expectedBody.querySelector("img")?.setAttribute("src", newSource);

      const replacedHtml = replaceImageSources(html, () => newSource);

      expect(listImageSources(html)).toEqual(["https://example.com/real"]);
      expect(parseDocument(replacedHtml, BASE_URL).body.innerHTML).toBe(expectedBody.innerHTML);
    }),
  );
});
