import type { Browser, Locator, Page } from "playwright-core";
import { afterAll, beforeAll, expect, it } from "vitest";

import { launchChromium } from "./launchChromium";
import { chooseFiles, getControl, getVisibleText, openPreview } from "./previewPage";

const SWIPE_STEP_COUNT = 15;

let browser: Browser;

beforeAll(async () => {
  browser = await launchChromium();
});

afterAll(() => browser.close());

async function openArticlesOf(address: string): Promise<Page> {
  const page = await openPreview(browser, { hasTouch: true });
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

/** Uses touch events, because a browser turns a mouse drag within one element into a click. */
async function swipeRow(page: Page, row: Locator, distance: number) {
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= SWIPE_STEP_COUNT; step += 1) {
    await session.send("Input.dispatchTouchEvent", {
      type: step === 0 ? "touchStart" : "touchMove",
      touchPoints: [{ x: x + width / 2 + (distance * step) / SWIPE_STEP_COUNT, y: y + height / 2 }],
    });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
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
