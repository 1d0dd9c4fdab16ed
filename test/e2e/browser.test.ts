import type { Browser, Page } from "playwright-core";
import { afterAll, beforeAll, expect, it } from "vitest";

import { createArticlePage, createParagraphs } from "../fixtures/readerFixtures";
import { launchChromium } from "./launchChromium";
import { getControl, getVisibleText, openPreview } from "./previewPage";
import { startPageServer } from "./startPageServer";

let browser: Browser;

beforeAll(async () => void (browser = await launchChromium()));
afterAll(() => browser.close());

async function openSharedLink(url: string, title: RegExp): Promise<Page> {
  const page = await openPreview(browser);
  await page.evaluate((text) => window.previewControls?.shareText(text), url);
  await getControl(page, "Save").click();
  await getControl(page, title).click();
  await getControl(page, "Open in browser").click();
  return page;
}

it("saves a page that JavaScript renders, and resumes reading it offline after a restart", async () => {
  const { origin, requestedPaths } = await startPageServer({
    "/": createArticlePage(
      "Routes",
      `${createParagraphs(2)}<a href="/trains" target="_blank">Trains</a>`,
    ),
    "/trains": `${createArticlePage("Night trains", "")}
      <script>document.querySelector("article").innerHTML = "${createParagraphs(60)}"</script>`,
  });
  const page = await openSharedLink(origin, /^Routes/);
  const webPage = page.frameLocator('iframe[title="Web page"]');
  const paragraph = page.frameLocator('iframe[title="Article"]').getByText("Paragraph 30 ");
  await webPage.getByText("Trains").click();
  await webPage.getByText("Paragraph 60 ").waitFor();

  await getControl(page, "Save to library").click();
  await getControl(page, "View").click();
  await getControl(page, "Read").click();
  await paragraph.evaluate((element) => element.scrollIntoView());
  await page.getByText("Continue reading").waitFor({ state: "attached" });
  await page.reload();
  await getVisibleText(page, /min left/).waitFor({ timeout: 60_000 });
  await page.evaluate(() => window.previewControls?.setOnline(false));
  await getControl(page, /^Night trains/).click();
  await getControl(page, "Continue reading").click();

  await expect
    .poll(() => paragraph.evaluate((element) => Math.abs(element.getBoundingClientRect().top)))
    .toBeLessThan(30);
  expect(requestedPaths.filter((path) => path === "/trains")).toHaveLength(1);
});

it("gives a browsed page an opaque origin in the preview", async () => {
  const { origin } = await startPageServer({ "/": createArticlePage("Routes") });

  const page = await openSharedLink(origin, /^Routes/);

  const article = page.frameLocator('iframe[title="Web page"]').locator("article");
  expect(await article.evaluate(() => window.origin)).toBe("null");
});
