import { unzipSync } from "fflate";
import fs from "node:fs";
import { afterAll, beforeAll, expect, it } from "vitest";

import { launchChromium } from "./launchChromium";
import { chooseFiles, getControl, getVisibleText, openPreview } from "./previewPage";

let browser;

beforeAll(async () => {
  browser = await launchChromium();
});

afterAll(() => browser.close());

async function openSettings(options?) {
  const page = await openPreview(browser, options);
  await getControl(page, /^More/, "tab").click();
  await getControl(page, /^Settings/).click();
  return page;
}

async function downloadSampleExport(buttonName) {
  const page = await openSettings({ hasSamples: true });
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    getControl(page, buttonName).click(),
  ]);
  const buffer = fs.readFileSync(await download.path());
  await page.close();
  return { name: download.suggestedFilename(), mimeType: "application/zip", buffer };
}

it("imports a Pocket file from the empty library", async () => {
  const page = await openPreview(browser);
  const buffer = Buffer.from("title,url\nMy trains,https://slowroutes.example/\nBroken,ftp://a");

  await chooseFiles(page, "Import", [{ name: "pocket.csv", mimeType: "text/csv", buffer }]);

  const report = await getVisibleText(page, /^Added/).innerText();
  await getControl(page, "OK").click();
  await getControl(page, /^My trains/).waitFor();
  expect(report).toMatch(/^Added 1 link\..*Skipped 1 row/s);
});

it("shows the images of an export that is restored into an empty library", async () => {
  const file = await downloadSampleExport(/^Export,/);
  const page = await openSettings();
  await getControl(page, "Restore").click();

  await chooseFiles(page, /^Choose a file/, [file]);
  await getControl(page, "Replace library").click();
  await getControl(page, "OK").click();

  await getControl(page, "Back").click();
  await getControl(page, "Back").click();
  await getControl(page, "Library", "tab").click();
  const image = page.locator('img[src^="blob:"]').first();
  await expect.poll(() => image.evaluate((element) => element.naturalWidth)).toBeGreaterThan(0);
});

it("exports the notes as Markdown files", async () => {
  const { buffer } = await downloadSampleExport(/^Export notes/);

  expect(Object.keys(unzipSync(buffer))).toContainEqual(expect.stringMatching(/^[^/]+\.md$/));
});
