import type { Browser, Locator, Page } from "playwright-core";
import { afterAll, beforeAll, expect, it } from "vitest";

import { launchChromium } from "./launchChromium";
import { chooseFiles, getControl, getVisibleText, openPreview } from "./previewPage";

let browser: Browser;

beforeAll(async () => {
  browser = await launchChromium();
});

afterAll(() => browser.close());

async function openArticlesOf(address: string): Promise<Page> {
  const page = await openPreview(browser);
  await getControl(page, "Feeds", "tab").click();
  await getControl(page, "Add feed").click();
  await getControl(page, "Site or feed address", "textbox").fill(address);
  await getControl(page, "Find feeds").click();
  await getControl(page, /^Follow /)
    .first()
    .click();
  await getControl(page, /^All Articles/).click();
  return page;
}

async function swipeRow(page: Page, row: Locator, distance: number) {
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 20 });
  await page.mouse.up();
}

it("follows a site by its domain and shows an article's image from the cache", async () => {
  const page = await openArticlesOf("slowroutes.example");

  await getControl(page, /^The quiet return/).click();

  const image = page.frameLocator('iframe[title="Article"]').locator("img").first();
  await expect
    .poll(() => image.evaluate((element: HTMLImageElement) => element.naturalWidth))
    .toBeGreaterThan(0);
  expect(await image.getAttribute("src")).not.toMatch(/^http/);
});

it.each([
  ["right", 150, /, read$/],
  ["left", -150, /, unread, saved$/],
])("applies the action of a swipe to the %s", async (_direction, distance, expectedLabel) => {
  const page = await openArticlesOf("slowroutes.example");
  const row = getControl(page, /^The quiet return/);

  await swipeRow(page, row, distance);

  await expect.poll(() => row.getAttribute("aria-label")).toMatch(expectedLabel);
});

it("imports an OPML file and fetches its feeds into their group", async () => {
  const page = await openPreview(browser);
  const opml =
    '<opml><outline text="Nature"><outline xmlUrl="https://fieldnotes.example/feed"/></outline></opml>';
  await getControl(page, "Feeds", "tab").click();

  await chooseFiles(page, "Import an OPML file", [
    { name: "feeds.opml", mimeType: "text/xml", buffer: Buffer.from(opml) },
  ]);
  await getVisibleText(page, "Added 1 feed").waitFor();
  await getControl(page, "Done").click();

  await expect.poll(() => getControl(page, /^Nature, [1-9]\d* unread/).count()).toBe(1);
});
