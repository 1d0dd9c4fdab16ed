import path from "node:path";

import { launchChromium } from "../test/e2e/launchChromium";
import { openPreview } from "../test/e2e/previewPage";
import setUpPreview from "../test/e2e/setUpPreview";
import { visitEveryScreen } from "../test/e2e/visitEveryScreen";

const OUTPUT_DIRECTORY = path.join(__dirname, "../docs/screenshots");
const SCREEN_NAMES = ["library", "capture", "reader", "articles", "search"];
const ANIMATION_WAIT_MS = 2000;

async function captureScreenshots() {
  const stopPreview = await setUpPreview();
  const browser = await launchChromium();
  const page = await openPreview(browser, { hasSamples: true, deviceScaleFactor: 2 });
  await visitEveryScreen(page, async (name) => {
    if (!SCREEN_NAMES.includes(name)) return;
    await page.waitForTimeout(ANIMATION_WAIT_MS);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`) });
  });
  await browser.close();
  stopPreview?.();
}

void captureScreenshots();
