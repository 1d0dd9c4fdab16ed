import fc from "fast-check";
import { fromHtml } from "hast-util-from-html";
import { describe, expect, it } from "vitest";

import { createArticlePage, PAGE_URL } from "../../../test/fixtures/articlePages";
import { listElements } from "./content/nodes";
import { createArticleContent } from "./createArticleContent";
import { extractPage } from "./extractPage";
import { sanitizeStoredHtml } from "./sanitizeStoredHtml";

const UNSAFE_TAGS = `base button embed form iframe input link meta noscript object picture script
  source style svg template textarea title video xmp`.split(/\s+/);
const OTHER_TAGS =
  `a a article aside b blockquote body br caption dd div div dl dt figcaption figure
  font h1 h2 head hr html img img li main math mi mtext nav ol p p pre rt ruby section span table
  tbody td th tr ul x-y`.split(/\s+/);
const ATTRIBUTES = [
  'onerror="alert(1)"',
  "ONCLICK=alert(1)",
  'href="javascript:alert(1)"',
  'href=" JaVa&#10;Script:alert(1)"',
  'href="data:text/html,a"',
  'href="/a?b=\'&amp;c=`"',
  'href="#cookie"',
  'href="http://["',
  'src="/a\'b.jpg?c&amp;d=`"',
  'src="file:///a"',
  'src="https://www.youtube.com/embed/a"',
  'srcset="javascript:a 2x"',
  'data-src="/b.jpg"',
  'id="cookie"',
  'name="body"',
  'class="caption"',
  'style="background:url(/a)"',
  'alt="</p><img src=x onerror=alert(1)>"',
  'dir="rtl"',
  'width="007"',
  'reversed="no"',
  "__proto__=a",
  "constructor",
  "hidden",
];
const TEXTS = [
  "Some words, and more.",
  "1",
  " ",
  "\n",
  "\r",
  "&nbsp;",
  "&lt;script>",
  "&#0;",
  "<",
  '"',
  "<!--",
  "-->",
  "<![CDATA[",
  "\ud800",
];

const tagName = fc.oneof(
  { arbitrary: fc.constantFrom(...OTHER_TAGS), weight: 8 },
  { arbitrary: fc.constantFrom(...UNSAFE_TAGS), weight: 1 },
);
const startTag = fc
  .tuple(tagName, fc.shuffledSubarray(ATTRIBUTES, { maxLength: 5 }))
  .map(([name, attributes]) => `<${name} ${attributes.join(" ")}>`);
const token = fc.oneof(
  startTag,
  startTag,
  tagName.map((name) => `</${name}>`),
  fc.constantFrom(...TEXTS),
);
const malformedHtml = fc
  .array(token, { maxLength: 60, size: "max" })
  .map((tokens) => tokens.join(""));

/** Parses `html` as a browser does, with a parser that the app does not use. */
function expectInert(html: string): void {
  const { children } = fromHtml(html, { fragment: true });
  for (const { tagName, properties } of listElements(
    children.filter((node) => node.type === "element"),
  )) {
    const { href = "#", src = "http://", id = "user-content-" } = properties;
    expect(UNSAFE_TAGS).not.toContain(tagName);
    expect(Object.keys(properties).join(" ")).not.toMatch(/\b(?:on|style|srcSet|name|data)/);
    expect(href).toMatch(/^(?:https?:\/\/|#)/);
    expect(src).toMatch(/^https?:\/\//);
    expect(id).toMatch(/^user-content-/);
  }
}

describe.each([
  ["a page", (html: string) => extractPage(html, PAGE_URL).article?.html ?? ""],
  [
    "an article",
    (html: string) => extractPage(createArticlePage(html), PAGE_URL).article?.html ?? "",
  ],
  ["a feed entry", (html: string) => createArticleContent(html, PAGE_URL).html],
])("malformed HTML in %s", (_name, getHtml) => {
  it("leaves nothing executable", () => {
    fc.assert(fc.property(malformedHtml, (html) => expectInert(getHtml(html))));
  });

  it("gives HTML that a backup import does not change", () => {
    fc.assert(
      fc.property(malformedHtml, (html) => {
        const storedHtml = getHtml(html);

        expect(sanitizeStoredHtml(storedHtml, "item-1")).toBe(storedHtml);
      }),
    );
  });
});

it("leaves nothing executable of malformed HTML in a backup", () => {
  fc.assert(fc.property(malformedHtml, (html) => expectInert(sanitizeStoredHtml(html, "item-1"))));
});
