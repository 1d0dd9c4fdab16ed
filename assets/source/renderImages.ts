import fs from "node:fs";
import path from "node:path";

import { launchChromium } from "../../test/e2e/launchChromium";

/** Writes a PNG to `assets/` for each SVG in this directory, at the SVG's own size. */
async function renderImages() {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ viewport: { width: 1200, height: 1200 } });
    for (const fileName of fs.readdirSync(__dirname).filter((name) => name.endsWith(".svg"))) {
      await page.setContent(fs.readFileSync(path.join(__dirname, fileName), "utf8"));
      const outputPath = path.join(__dirname, "..", fileName.replace(/svg$/, "png"));
      await page.locator("svg").screenshot({ path: outputPath, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void renderImages();
