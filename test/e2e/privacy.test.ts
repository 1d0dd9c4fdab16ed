import { expect, it, onTestFinished } from "vitest";

import { PROXY_PATH } from "../../dev/previewUrls";
import { SAMPLE_SITES } from "../../dev/sampleSite/content";
import { launchChromium } from "./launchChromium";
import { openPreview } from "./previewPage";
import { visitEveryScreen } from "./visitEveryScreen";

const REQUEST_WAIT_MS = 500;

/** The sample library's links and their images, its feeds and its watcher. */
const ALLOWED_URLS = [
  "https://fieldnotes.example/notices",
  ...SAMPLE_SITES.flatMap(({ host, articles }) =>
    ["feed", ...articles.flatMap(({ slug, scene }) => [slug, `${scene}.svg`])].map(
      (name) => `https://${host}/${name}`,
    ),
  ),
];

/** Returns the URL that a request is for, or null for one of the preview's own files. */
function getExternalUrl(request) {
  const url = new URL(request.url());
  if (url.pathname === PROXY_PATH) return url.searchParams.get("url");
  return url.origin === process.env.PREVIEW_URL || !url.protocol.startsWith("http")
    ? null
    : url.href;
}

it("requests only what the user added, from start-up through every screen", async () => {
  const browser = await launchChromium();
  onTestFinished(() => browser.close());
  const requests = [];
  const page = await openPreview(browser, {
    hasSamples: true,
    onRequest: (request) => requests.push(request),
  });

  await visitEveryScreen(page, () => page.waitForTimeout(REQUEST_WAIT_MS));

  const externalUrls = requests.map(getExternalUrl).filter((url) => url !== null);
  expect(externalUrls).toContain("https://slowroutes.example/night-train");
  expect(externalUrls.filter((url) => !ALLOWED_URLS.includes(url))).toEqual([]);
});
