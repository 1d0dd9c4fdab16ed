import type { Browser, Page } from "playwright-core";
import { afterAll, afterEach, beforeAll, beforeEach, expect, it, vi } from "vitest";

import { createPageCapturer } from "../../src/services/browser/createPageCapturer";
import { createTestDependencies } from "../createTestDependencies";
import { createArticlePage, createParagraphs } from "../fixtures/readerFixtures";
import { launchChromium } from "./launchChromium";
import { startPageServer } from "./startPageServer";

let browser: Browser;
let page: Page;

beforeAll(async () => void (browser = await launchChromium()));
afterAll(() => browser.close());
beforeEach(async () => void (page = await browser.newPage()));
afterEach(() => page.close());

async function openPage(html: string, headers?: Record<string, string>) {
  const { origin } = await startPageServer({ "/": html }, headers);
  await page.goto(origin);
  return origin;
}

async function capturePage(dependencies = createTestDependencies()) {
  const capturer = createPageCapturer(dependencies);
  await page.exposeFunction("postToApp", capturer.handleMessage);
  await page.evaluate("window.ReactNativeWebView = { postMessage: (data) => postToApp(data) }");
  return capturer.capturePage(page.url(), (script) => void page.evaluate(script));
}

it("captures an article that JavaScript rendered", async () => {
  await openPage(`${createArticlePage("Night trains", "Please enable JavaScript.")}
    <script>document.querySelector("article").innerHTML = "${createParagraphs(8)}"</script>`);

  expect(await capturePage()).toMatchObject({
    title: "Night trains",
    author: "Travel Desk",
    article: { html: createParagraphs(8) },
  });
});

it("captures an article that needs the user's cookie", async () => {
  const { origin } = await startPageServer({
    "/login": '<script>document.cookie = "session=1"</script>',
    "/members": ({ headers }) =>
      headers.cookie ? createArticlePage() : "<p>Sign in to read on.</p>",
  });
  await page.goto(`${origin}/login`);
  await page.goto(`${origin}/members`);

  expect((await capturePage())?.article?.html).toBe(createParagraphs(8));
});

it("captures shadow trees with their slotted text in order", async () => {
  await openPage(
    createArticlePage(
      "Night trains",
      `<div><template shadowrootmode="open">${createParagraphs(8)}<slot></slot></template><p>The train arrives at dawn.</p></div>`,
    ),
  );

  expect((await capturePage())?.article?.html).toBe(
    `${createParagraphs(8)}<p>The train arrives at dawn.</p>`,
  );
});

it("keeps markup in text as text, and the fallback of a lazy image", async () => {
  const origin = await openPage(
    createArticlePage(
      "Night trains",
      `${createParagraphs(8)}<pre>&lt;b&gt; &amp;amp; "x"</pre>
      <figure><img class="lazy" src="/blank.gif"><noscript><img src="/cabin.jpg"></noscript></figure>`,
    ),
  );

  const article = (await capturePage())?.article;

  expect(article?.text).toContain('<b> &amp; "x"');
  expect(article?.html).toContain(`src="${origin}/cabin.jpg"`);
});

it("leaves form fields in the page", async () => {
  const dependencies = createTestDependencies();
  const extractPage = vi.spyOn(dependencies.articleExtractor, "extractPage");
  await openPage(
    `${createArticlePage()}<input type="password" value="typed text"><textarea>typed text</textarea>`,
  );

  await capturePage(dependencies);

  expect(extractPage).toHaveBeenCalledWith(expect.not.stringContaining("typed text"), page.url());
});

it("captures a page that requires Trusted Types", async () => {
  await openPage(createArticlePage(), {
    "content-security-policy": "require-trusted-types-for 'script'",
  });

  expect((await capturePage())?.article?.html).toBe(createParagraphs(8));
});

it("captures nothing from a document that is not HTML", async () => {
  await openPage("Plain text", { "content-type": "text/plain" });

  expect(await capturePage()).toBeNull();
});
