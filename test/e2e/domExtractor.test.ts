import type { Browser, Page } from "playwright-core";
import { afterAll, beforeAll, expect, it } from "vitest";

import type { WebViewSession } from "../../src/platform/extraction/createWebViewSession";
import { extractPage } from "../../src/services/articles/extractPage";
import { MAX_PAGE_DEPTH } from "../../src/services/limits";
import { createArticlePage, PAGE_URL } from "../fixtures/articlePages";
import { createTemporaryDirectory } from "../temporaryDirectories";
import { exportDomExtractor, openDomExtractor } from "./domExtractorPage";
import { launchChromium } from "./launchChromium";

let browser: Browser;
let page: Page;
let session: WebViewSession;

beforeAll(async () => {
  browser = await launchChromium();
  page = await browser.newPage({ offline: true });
  session = await openDomExtractor(page, await exportDomExtractor(createTemporaryDirectory()));
});

afterAll(() => browser.close());

it.each([
  '<figure><img src="/blank.gif" data-src="/photo?id=1"><figcaption>Dawn</figcaption></figure>',
  '<p>Slow.<sup><a href="#n1">1</a></sup></p><ol><li id="n1">Nine hours.</li></ol>',
  '<pre>`${a}` \\n "b" &lt;/script> \u2028 東京 🚆</pre>',
])("extracts the same page as in process for %s", async (middleHtml) => {
  const html = createArticlePage(middleHtml, '<meta property="og:image" content="/cover.jpg">');
  const expectedPage = extractPage(html, PAGE_URL);

  const response = await session.sendRequest({ operation: "extractPage", html, url: PAGE_URL });

  expect(expectedPage.article).not.toBeNull();
  expect(response).toEqual({ result: expectedPage });
});

it("sanitizes a feed entry's fragment", async () => {
  const html = "<p>Text.<script>alert(1)</script></p>";

  const response = await session.sendRequest({
    operation: "sanitizeFragment",
    html,
    url: PAGE_URL,
  });

  expect(response).toMatchObject({ result: { html: "<p>Text.</p>" } });
});

it("returns the code and details of a refusal", async () => {
  const html = "<div>".repeat(MAX_PAGE_DEPTH + 1);

  expect(
    await session.sendRequest({ operation: "extractPage", html, url: PAGE_URL }),
  ).toMatchObject({
    error: { code: "page_too_complex", details: { maxDepth: MAX_PAGE_DEPTH } },
  });
});

it("runs none of a page's scripts and requests none of its resources", async () => {
  const requestedUrls: string[] = [];
  page.on("request", (request) => requestedUrls.push(request.url()));
  const html =
    createArticlePage(`<script>window.hasRun = true</script><iframe src="/frame"></iframe>
    <img src="/a.jpg" onerror="window.hasRun = true"><link rel="stylesheet" href="/a.css">`);

  await session.sendRequest({ operation: "extractPage", html, url: PAGE_URL });

  expect(await page.evaluate("window.hasRun")).toBeUndefined();
  expect(requestedUrls).toEqual([]);
});
