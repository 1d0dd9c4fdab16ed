import { expect, it, onTestFinished } from "vitest";

import { createPageResponse } from "../libraryFixtures";
import { launchChromium } from "./launchChromium";
import { getControl, openPreview } from "./previewPage";
import { startPageServer } from "./startPageServer";

it("finds and shows a saved page after a reload, without another request", async () => {
  const { body } = createPageResponse({
    title: "Night trains",
    content: "<p>Bring earplugs for the journey.</p>",
  });
  const { origin, requestedPaths } = await startPageServer({ "/trains": body });
  const browser = await launchChromium();
  onTestFinished(() => browser.close());
  const page = await openPreview(browser);
  await getControl(page, "Capture").click();
  await getControl(page, "Address", "textbox").fill(`${origin}/trains`);
  await getControl(page, "Save").click();
  await getControl(page, /^Night trains/).waitFor();

  await page.reload();
  await getControl(page, "Search everything").click();
  await getControl(page, "Search", "textbox").fill("earplugs");
  await getControl(page, /^Night trains/).click();
  await getControl(page, "Read").click();

  await expect
    .poll(() => page.frameLocator("iframe").locator("body").innerText())
    .toContain("Bring earplugs");
  expect(requestedPaths).toEqual(["/trains"]);
});
