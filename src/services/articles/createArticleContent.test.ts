import { expect, it } from "vitest";

import { createArticleContent } from "./createArticleContent";
import { listImageSources } from "./imageSources";

const BASE_URL = "https://example.com/blog/post";

it("returns the text with one block per line, and its word count", () => {
  const content = createArticleContent(
    "<h1>One</h1>Two <b>th</b>ree<ul><li>Four<li>Five</ul>",
    BASE_URL,
  );

  expect(content).toEqual({
    html: "<h2>One</h2><p>Two <b>th</b>ree</p><ul><li>Four</li><li>Five</li></ul>",
    text: "One\nTwo three\nFour\nFive",
    wordCount: 5,
  });
});

it.each([
  '<img src="/blank.gif" data-src="/photo?id=1">',
  '<img src="data:image/gif;base64,R0lG" data-lazy-src="/photo?id=1" width="1" height="1">',
  '<img src="/small" srcset="/c_fit,w_400 400w, /photo?id=1 1400w,/huge 4000w">',
  '<img data-srcset="/small, /photo?id=1 2x">',
  '<picture><source srcset="/other.webp"><img src="/photo?id=1"></picture>',
  '<picture><source type="image/jxl" srcset="/a.jxl"><source srcset="/photo?id=1"><img></picture>',
  '<img src="/blurred.jpg"><noscript><img src="/photo?id=1"></noscript>',
  '<noscript><img src="/photo?id=1"></noscript><img data-src="/photo?id=1">',
  '<picture><source srcset="/photo?id=1"><img></picture><noscript><img src="/photo?id=1"></noscript>',
  '<figure><div data-src="/photo?id=1"></div></figure>',
  '<img src="/photo?id=1" width="570" height="0"><img src="/count" width="1" height="1">',
])("finds the real image, once, in %s", (html) => {
  const { html: sanitizedHtml } = createArticleContent(html, BASE_URL);

  expect(sanitizedHtml.match(/<img/g)).toHaveLength(1);
  expect(listImageSources(sanitizedHtml)).toEqual(["https://example.com/photo?id=1"]);
});

it.each([
  ['<p onclick="a()" style="color:red" class="x">Text<script>a()</script></p>', "<p>Text</p>"],
  ['<a href=" jav&#9;ascript:a()">Text</a>', "<p><a>Text</a></p>"],
  ['<a href="../about">Text</a>', '<p><a href="https://example.com/about">Text</a></p>'],
  ['<a href="mailto:a@example.com">Text</a>', '<p><a href="mailto:a@example.com">Text</a></p>'],
  ['<img src="file:///secret"><img src=""><iframe src="/ad"></iframe>', ""],
  ['<p id="body" name="cookie">Text</p>', "<p>Text</p>"],
  [
    '<iframe src="https://player.vimeo.com/video/42"></iframe>',
    '<figure><a href="https://vimeo.com/42">Play on vimeo.com</a></figure>',
  ],
  [
    '<video><source src="/a.mp4">Unsupported</video>',
    '<figure><a href="https://example.com/a.mp4">Play on example.com</a></figure>',
  ],
  ["<b><p>One</p><p>Two</p></b>", "<p><b>One</b></p><p><b>Two</b></p>"],
  ["<li>One</li><td>Two</td>", "<p>One</p><p>Two</p>"],
])("converts %s to %j", (html, expected) => {
  expect(createArticleContent(html, BASE_URL).html).toBe(expected);
});
