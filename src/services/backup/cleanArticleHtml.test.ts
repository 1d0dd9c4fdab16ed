import { expect, it } from "vitest";

import { cleanArticleHtml } from "./cleanArticleHtml";

it.each([
  '<h2 id="user-content-a">A</h2><p dir="rtl">1 &lt; 2<br></p>',
  '<p><a href="https://example.com/?a=1&amp;b=2">A</a></p>',
  '<img src="media/item/image-0a.jpg" alt="A"><img src="https://example.com/a.jpg">',
  "<math><mi>x</mi></math>",
])("keeps %s", (html) => {
  expect(cleanArticleHtml(html, "item")).toBe(html);
});

it.each([
  ["<p>A</p><script>alert(1)</script>", "<p>A</p>"],
  ['<p onclick="alert(1)">A</p>', "<p>A</p>"],
  ['<p dir="a>b" onclick="alert(1)">A</p>', "<p>A</p>"],
  ['<a href="javascript:alert(1)">A</a>', "<a>A</a>"],
  ['<meta http-equiv="refresh" content="0;url=https://example.com/">', ""],
  ['<p>A</p><img alt="', "<p>A</p>"],
  ['<img src="media/other/image-0a.jpg">', ""],
  ['<img src="media/item/../../library.db">', ""],
  ['<img src="file:///a.jpg">', ""],
])("reduces %s to '%s'", (html, expected) => {
  expect(cleanArticleHtml(html, "item")).toBe(expected);
});
