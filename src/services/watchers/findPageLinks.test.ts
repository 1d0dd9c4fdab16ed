import fc from "fast-check";
import { expect, it } from "vitest";

import { findPageLinks } from "./findPageLinks";

async function listUrls(html, filter = null) {
  return [...(await findPageLinks(html, "https://example.com/news/", filter)).values()];
}

it.each([
  ['<a href="one">', ["https://example.com/news/one"]],
  ["<A HREF=/a?b=1&amp;c=2>", ["https://example.com/a?b=1&c=2"]],
  ['<base href="/archive/"><a href="one">', ["https://example.com/archive/one"]],
  ['<a href="/a"><a href="/a#comments">', ["https://example.com/a"]],
  [
    '<a href="#top"><a href="/news/"><a href="mailto:a@example.com"><a href="javascript:void(0)">',
    [],
  ],
  ['<!-- <a href="/a"> --><script>"<a href=/b>"</script><a>', []],
])("finds in %s the links %j", async (html, expected) => {
  expect(await listUrls(html)).toEqual(expected);
});

it("matches the filter without regard to case or percent encoding", async () => {
  expect(await listUrls('<a href="/caf%C3%A9/1"><a href="/tea/1">', "CAFÉ")).toEqual([
    "https://example.com/caf%C3%A9/1",
  ]);
});

it("returns only http(s) URLs for malformed HTML", async () => {
  const fragment = fc.oneof(
    fc.constantFrom("<a href=", "<base href=", '"', ">", "//", "&#x", "%", "<!--"),
    fc.string(),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(fragment, { size: "medium" }), async (fragments) =>
      (await listUrls(fragments.join(""))).every((url) => /^https?:\/\//.test(url)),
    ),
  );
});
