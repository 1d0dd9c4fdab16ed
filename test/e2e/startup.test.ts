import { expect, it, onTestFinished } from "vitest";

import { launchChromium } from "./launchChromium";
import { getControl, openPreview } from "./previewPage";

const PARSER_PATTERN =
  /node_modules\/(linkedom|@mozilla|htmlparser2|hast|fast-xml-parser|papaparse|markdown-it|linkifyjs|zod|@exodus)/;

/** Runs in the page, where Metro's development runtime lists its modules. */
function listEvaluatedModules() {
  return [...globalThis.__r.getModules().values()]
    .filter((module) => module.isInitialized)
    .map((module) => module.verboseName);
}

it("shows the first page of the library without evaluating a parser", async () => {
  const browser = await launchChromium();
  onTestFinished(() => browser.close());
  const page = await openPreview(browser, { hasSamples: true });

  await page.reload();
  await getControl(page, /^The quiet return/).waitFor();

  const moduleNames = await page.evaluate(listEvaluatedModules);
  expect(moduleNames).toContainEqual(expect.stringContaining("LibraryCell"));
  expect(moduleNames.filter((name) => PARSER_PATTERN.test(name))).toEqual([]);
});
