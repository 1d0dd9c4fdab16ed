import { act, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";

import { findSavedItem } from "../../src/services/browser/findSavedItem";
import { getArticleHtml } from "../../src/services/reader/savedArticles";
import {
  ARTICLE_URL,
  createArticlePage,
  createLibraryWithArticle,
  createParagraphs,
} from "../fixtures/readerFixtures";
import { describePlatform } from "../native/describePlatform";
import { findControl, pressControl, renderApp } from "../renderApp";

const OTHER_URL = "http://ferries.example/members";
const OTHER_ADDRESS = "ferries.example, not secure";
const ARTICLE_ADDRESS = "example.com, secure";

/** Opens a saved link in the browser. `fetchedHtml` is what a request without cookies received. */
async function openBrowser(
  renderedPage: { html: string; finalUrl?: string } | null = { html: createArticlePage() },
  fetchedHtml = createArticlePage(),
) {
  const { dependencies, itemId } = await createLibraryWithArticle(fetchedHtml);
  const { browser } = dependencies.webViews;
  if (renderedPage) browser.setPage(ARTICLE_URL, renderedPage);
  browser.setPage(OTHER_URL, { html: createArticlePage("Ferries", createParagraphs(12)) });
  await renderApp(dependencies);
  await pressControl(/^(Night trains|example.com\/night-trains)/);
  await pressControl("Open in browser");
  await findControl("Close browser");
  return {
    dependencies,
    itemId,
    browser,
    followLink: (url: string) => act(async () => browser.followLink(url)),
  };
}

async function updateSavedCopy() {
  await pressControl("More actions");
  await pressControl(/^Update saved copy/);
}

it("moves back and forward, and shows each page's host and security", async () => {
  const { followLink } = await openBrowser();
  expect(await findControl("Previous page")).toBeDisabled();

  await followLink(OTHER_URL);
  await pressControl("Previous page");
  expect(await screen.findByLabelText(ARTICLE_ADDRESS)).toBeOnTheScreen();
  await pressControl("Next page");

  expect(await screen.findByLabelText(OTHER_ADDRESS)).toBeOnTheScreen();
});

it("shows progress and Stop while a page loads", async () => {
  const { browser } = await openBrowser();

  await act(async () => browser.getEvents().onProgress(0.6));
  expect(await findControl("Loading page", "progressbar")).toHaveAccessibilityValue({ now: 60 });
  await pressControl("Stop loading");
  await pressControl("Reload");

  expect(browser.requestedUrls).toEqual([ARTICLE_URL, ARTICLE_URL]);
});

it("shares, copies and opens externally the page now shown", async () => {
  const { dependencies, followLink } = await openBrowser();
  await followLink(OTHER_URL);

  await pressControl("Share");
  await pressControl("More actions");
  await pressControl(/^Copy link/);
  await pressControl("More actions");
  await pressControl("Open externally");

  expect(dependencies.clipboard.text).toBe(OTHER_URL);
  expect(dependencies.externalApps.calls).toEqual([
    { method: "shareText", value: OTHER_URL },
    { method: "openUrl", value: OTHER_URL },
  ]);
});

it("saves the rendered text of the page now shown", async () => {
  const { dependencies, followLink } = await openBrowser();
  await followLink(OTHER_URL);

  await pressControl("Save to library");

  await findControl("Saved in library");
  const item = await findSavedItem(dependencies, [OTHER_URL]);
  expect(await getArticleHtml(dependencies, item!.id)).toContain("Paragraph 12");
});

it("saves the link, and names the limit, when the page is too complex", async () => {
  const { browser, followLink } = await openBrowser();
  browser.setPage(OTHER_URL, { html: "<div>".repeat(600) });
  await followLink(OTHER_URL);

  await pressControl("Save to library");

  await screen.findByText("Saved the link only. This page is nested more than 500 levels deep.");
  expect(await findControl("Saved in library")).toBeOnTheScreen();
});

it("shows a saved link as saved after it redirects", async () => {
  await openBrowser({ html: createArticlePage(), finalUrl: "https://m.example.com/night-trains/" });

  expect(await findControl("Saved in library")).toBeOnTheScreen();
});

it("repairs a failed link with Update saved copy", async () => {
  const { dependencies, itemId } = await openBrowser(
    undefined,
    "<p>Please enable JavaScript to continue.</p>",
  );

  await updateSavedCopy();

  await screen.findByText("Saved copy updated");
  expect(await getArticleHtml(dependencies, itemId)).toContain("Paragraph 8");
});

it("asks before a teaser replaces the whole saved copy", async () => {
  const { dependencies, itemId } = await openBrowser({
    html: createArticlePage("Night trains", createParagraphs(3)),
  });

  await updateSavedCopy();
  await screen.findByText(/This page has \d+ words, and your saved copy has \d+ words/);
  await pressControl("Cancel");

  expect(await getArticleHtml(dependencies, itemId)).toContain("Paragraph 8");
});

it("replaces the saved copy by a page at another address after confirmation", async () => {
  const { dependencies, itemId, followLink } = await openBrowser();
  await followLink(OTHER_URL);

  await updateSavedCopy();
  await pressControl("Replace");

  await screen.findByText("Saved copy updated");
  expect(await getArticleHtml(dependencies, itemId)).toContain("Paragraph 12");
});

it("switches to the clean view and back without saving or reloading", async () => {
  const { dependencies, browser, followLink } = await openBrowser();
  await followLink(OTHER_URL);

  await pressControl("Reader");
  await screen.findByText(/Paragraph 12/);
  await pressControl("Back");

  await screen.findByLabelText(OTHER_ADDRESS);
  expect(await findSavedItem(dependencies, [OTHER_URL])).toBeNull();
  expect(browser.requestedUrls).toEqual([ARTICLE_URL, OTHER_URL]);
});

it("shows the cause of a load error, and loads the page on Retry", async () => {
  const { browser } = await openBrowser(null);
  await screen.findByText("Couldn't reach example.com.");
  browser.setPage(ARTICLE_URL, { html: createArticlePage() });

  await pressControl("Retry");

  expect(await screen.findByLabelText(ARTICLE_ADDRESS)).toBeOnTheScreen();
});

it("returns from a failed link to the page before it", async () => {
  const { followLink } = await openBrowser();
  await followLink("https://down.example/");
  await screen.findByText("Couldn't reach down.example.");

  await pressControl("Previous page");

  expect(await screen.findByLabelText(ARTICLE_ADDRESS)).toBeOnTheScreen();
});

it("offers the saved copy while offline", async () => {
  const { dependencies } = await openBrowser(null);
  await act(async () => dependencies.networkMonitor.setOnline(false));
  await findControl("You're offline", "heading");

  await pressControl("Read saved copy");

  expect(await screen.findByText(/Paragraph 8/)).toBeOnTheScreen();
});

it("reloads the current page after the renderer ends, but not in a loop", async () => {
  const { browser, followLink } = await openBrowser();
  await followLink(OTHER_URL);

  await act(async () => browser.getEvents().onTerminate());
  await act(async () => browser.getEvents().onTerminate());

  await screen.findByText("This page on ferries.example keeps crashing.");
  expect(browser.requestedUrls).toEqual([ARTICLE_URL, OTHER_URL, OTHER_URL]);
});

it("opens another scheme only after confirmation", async () => {
  const { dependencies, followLink } = await openBrowser();

  await followLink("mailto:desk@example.com");
  await screen.findByText("Open in another app?");
  expect(dependencies.externalApps.calls).toEqual([]);
  await pressControl("Open");

  expect(dependencies.externalApps.calls).toEqual([
    { method: "openUrl", value: "mailto:desk@example.com" },
  ]);
});

it("can be closed while a page repeats a refused request", async () => {
  const { followLink } = await openBrowser();
  await followLink("market://details");
  await pressControl("Cancel");

  await followLink("market://details");
  await pressControl("Close browser");

  expect(await findControl("Open in browser")).toBeOnTheScreen();
});

it("offers to open a download externally", async () => {
  const { dependencies, browser } = await openBrowser();

  await act(async () => browser.getEvents().onDownload("https://example.com/map.zip"));
  await pressControl("Open");

  expect(dependencies.externalApps.calls).toEqual([
    { method: "openUrl", value: "https://example.com/map.zip" },
  ]);
});

describePlatform("android", () => {
  it("goes through the clean view and the page history before the back button closes it", async () => {
    const pressBack = () => act(async () => DeviceEventEmitter.emit("hardwareBackPress"));
    const { followLink } = await openBrowser();
    await followLink(OTHER_URL);
    await pressControl("Reader");
    await findControl("Reading settings");

    await pressBack();
    await screen.findByLabelText(OTHER_ADDRESS);
    await pressBack();
    await screen.findByLabelText(ARTICLE_ADDRESS);
    await pressBack();

    expect(await findControl("Open in browser")).toBeOnTheScreen();
  });
});

describePlatform("ios", () => {
  it("leaves the swipe to the web view while there is page history", async () => {
    const isSwipeDisabled = () =>
      screen.UNSAFE_queryAllByProps({ gestureEnabled: false }).length > 0;
    const { followLink } = await openBrowser();

    await followLink(OTHER_URL);
    expect(isSwipeDisabled()).toBe(true);
    await pressControl("Previous page");

    expect(isSwipeDisabled()).toBe(false);
  });
});
