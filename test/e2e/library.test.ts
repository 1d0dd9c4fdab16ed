import { afterAll, afterEach, beforeAll, describe, expect, it } from "vitest";

import { drawIllustration } from "../../dev/sampleSite/illustrations";
import { launchChromium } from "./launchChromium";
import { chooseFiles, getControl, getVisibleText, openPreview } from "./previewPage";

const IMAGE_FILE = {
  name: "Harbour.svg",
  mimeType: "image/svg+xml",
  buffer: Buffer.from(drawIllustration("ferry")),
};
const TEXT_FILE = { name: "Ticket.txt", mimeType: "text/plain", buffer: Buffer.from("Berth 41") };

let browser, page;
beforeAll(async () => {
  browser = await launchChromium([
    "--use-fake-device-for-media-stream",
    "--use-fake-ui-for-media-stream",
  ]);
});
afterEach(() => page.close());
afterAll(() => browser.close());

function pressControl(name, role) {
  return getControl(page, name, role).click();
}

function enterText(label, text) {
  return getControl(page, label, "textbox").fill(text);
}

async function recordAudio() {
  await pressControl("Record");
  await page.getByRole("timer").filter({ hasNotText: "0:00" }).waitFor();
  await pressControl("Stop");
  await getControl(page, "Title", "textbox").waitFor();
}

describe.each([
  [
    "Link",
    /^How to read a tide table/,
    "Title",
    () => enterText("Address", "slowroutes.example/tide-tables"),
  ],
  ["Note", /^Socks, Note/, "Title", () => enterText("Text", "Socks")],
  ["Quote", /^Go slowly, Quote/, "Quote text", () => enterText("Quote text", "Go slowly")],
  ["Image", /^Harbour, Image/, "Title", () => chooseFiles(page, "Gallery", [IMAGE_FILE])],
  ["File", /^Ticket, File/, "Title", () => chooseFiles(page, "Choose files", [TEXT_FILE])],
  ["Audio", /^Recording, .*Audio/, "Title", recordAudio],
])("a captured %s", (tabName, cardName, editedField, fillForm) => {
  async function captureItem() {
    page = await openPreview(browser);
    await pressControl("New capture");
    await pressControl(tabName, "tab");
    await fillForm();
    await pressControl("Save");
    await pressControl(cardName);
  }

  it("is found by its edited text after a reload", async () => {
    await captureItem();
    await pressControl("Edit");
    await enterText(editedField, "Zeppelin");
    await pressControl("Save");
    await getControl(page, "Edit").waitFor();

    await page.reload();
    await pressControl("Search everything");
    await enterText("Search", "zepp");

    await expect.poll(() => getControl(page, /^Zeppelin/).count()).toBe(1);
  });

  it("can be deleted", async () => {
    await captureItem();

    await pressControl("Delete");
    await page.getByRole("alertdialog").getByRole("button", { name: "Delete" }).click();

    await expect.poll(() => getVisibleText(page, "Your library is empty").count()).toBe(1);
  });
});

it("marks a link as read when its list row is swiped left", async () => {
  page = await openPreview(browser, { hasSamples: true });
  await pressControl("Show as list");
  const row = getControl(page, /^The quiet return/);
  await row.hover();
  const { y, height } = await row.boundingBox();

  await page.mouse.down();
  await page.mouse.move(20, y + height / 2, { steps: 10 });
  await page.mouse.up();

  await expect.poll(() => row.getAttribute("aria-label")).toContain("Read ·");
});
