import { act, screen, waitFor, within } from "@testing-library/react-native";
import { AppState, PixelRatio } from "react-native";

import { HomeTabs } from "../../src/navigation/HomeTabs";
import { findSavedItem } from "../../src/services/browser/findSavedItem";
import { requireItem } from "../../src/services/items/getItem";
import { saveLink } from "../../src/services/links/saveLink";
import { PALETTES } from "../../src/theme/tokens";
import { createTestDependencies } from "../createTestDependencies";
import {
  ARTICLE_URL,
  createArticlePage,
  createLibraryWithArticle,
  createParagraphs,
} from "../fixtures/readerFixtures";
import { findControl, pressControl, renderApp } from "../renderApp";

const READ_BUTTON = /^(Read|Continue reading)$/;
const LINK = { url: "https://example.com/ferries", label: "the ferries" };

type Library = Awaited<ReturnType<typeof createLibraryWithArticle>>;

async function findArticleText(text: string | RegExp) {
  return within(await screen.findByLabelText("Article")).findByText(text);
}

async function renderReaderRoute({ dependencies, itemId }: Library) {
  await renderApp(dependencies);
  const { navigation } = screen.UNSAFE_getByType(HomeTabs).props;
  await act(async () => navigation.navigate("Reader", { itemId }));
}

async function openReader(library?: Library) {
  const { dependencies, itemId } = library ?? (await createLibraryWithArticle());
  const { reader } = dependencies.webViews;
  await renderApp(dependencies);
  await pressControl(/^Night trains/);
  await pressControl(READ_BUTTON);
  await findArticleText(/Paragraph 8/);
  const sendMessage = (message: object) => act(async () => reader.sendMessage(message));
  return {
    dependencies,
    itemId,
    reader,
    sendMessage,
    scrollTo: (position: number) =>
      sendMessage({ type: "scroll", position, progress: position, isToolbarHidden: false }),
    getItem: () => requireItem(dependencies.database, itemId),
  };
}

it("check 7: applies size 22 and sepia at once, and keeps them when the article is reopened", async () => {
  const { reader } = await openReader();
  const expected = {
    size: `${22 * PixelRatio.getFontScale()}px`,
    background: PALETTES.sepia.background,
  };

  await pressControl("Reading settings");
  for (let size = 19; size < 22; size += 1) await pressControl("Increase text size");
  await pressControl("Sepia", "radio");
  expect(reader.getState().properties).toMatchObject(expected);

  await pressControl("Close");
  await pressControl("Back");
  expect(reader.getState()).toEqual({});
  await pressControl(READ_BUTTON);
  await findArticleText(/Paragraph 8/);
  expect(reader.getState().properties).toMatchObject(expected);
});

it("follows the system theme again after Auto is chosen", async () => {
  const { reader } = await openReader();
  await pressControl("Reading settings");
  await pressControl("Dark", "radio");

  await pressControl("Auto", "radio");

  expect(reader.getState().properties?.background).toBe(PALETTES.light.background);
});

it("stops the line height at 2.0", async () => {
  const { reader } = await openReader();
  await pressControl("Reading settings");

  for (let count = 0; count < 4; count += 1) await pressControl("Increase line height");

  expect(reader.getState().properties?.lineHeight).toBe("2");
  expect(await findControl("Increase line height")).toBeDisabled();
});

it("shows the title, site, author, date and reading time", async () => {
  const { reader } = await openReader();

  expect(reader.getState().header).toEqual({
    overline: "example.com · 1 min",
    title: "Night trains",
    byline: expect.stringMatching(/^Travel Desk · Mar [56], 2024$/),
    language: "en",
    direction: "ltr",
  });
});

it("reopens an article where it was left", async () => {
  const { reader, scrollTo } = await openReader();

  await scrollTo(0.4);
  expect(await findControl("Reading progress", "progressbar")).toHaveAccessibilityValue({
    now: 40,
  });
  await pressControl("Back");
  await pressControl("Continue reading");

  await waitFor(() => expect(reader.getState().position).toBe(0.4));
});

it("saves the position as soon as the app goes to the background", async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  const { scrollTo, getItem } = await openReader();
  await scrollTo(0.4);

  await act(async () => {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls)
      listener("background");
  });

  expect((await getItem()).readProgress).toBe(0.4);
});

it("marks the item read at the end, even if the user scrolls back at once", async () => {
  const { scrollTo } = await openReader();

  await scrollTo(1);
  await scrollTo(0.7);
  await pressControl("More actions");

  expect(await findControl("Mark unread")).toBeOnTheScreen();
});

it("does not send the article again when the position, the item or a setting changes", async () => {
  const { reader, scrollTo } = await openReader();

  await scrollTo(1);
  await pressControl("Favorite");
  await findControl("Unfavorite");
  await pressControl("Reading settings");
  await pressControl("Sans", "radio");

  expect(reader.commandTypes.filter((type) => type === "setContent")).toHaveLength(1);
});

it("restores the article and the position after the renderer ends", async () => {
  const { reader, scrollTo } = await openReader();
  await scrollTo(0.4);

  await act(async () => reader.terminateRenderer());

  expect(await findArticleText(/Paragraph 8/)).toBeOnTheScreen();
  expect(reader.getState().position).toBe(0.4);
});

it("makes no request for an image that was not stored", async () => {
  const library = await createLibraryWithArticle(
    createArticlePage("Night trains", `<img src="/missing.jpg">${createParagraphs(8)}`),
  );
  library.dependencies.httpFetcher.requests.length = 0;

  const { dependencies, reader } = await openReader(library);

  expect(reader.getState().imageUris).toEqual({ "https://example.com/missing.jpg": null });
  expect(dependencies.httpFetcher.requests).toEqual([]);
});

it("opens a stored image full screen", async () => {
  const dependencies = createTestDependencies();
  dependencies.httpFetcher.setResponse("https://example.com/cabin.jpg", { body: "JPEG" });
  const html = createArticlePage("Night trains", `<img src="/cabin.jpg">${createParagraphs(8)}`);
  const { reader, sendMessage } = await openReader(
    await createLibraryWithArticle(html, dependencies),
  );
  const [source] = Object.keys(reader.getState().imageUris ?? {});

  await sendMessage({ type: "image", source, label: "A cabin" });

  expect(await screen.findByLabelText("A cabin")).toBeOnTheScreen();
});

it("saves a link from its menu", async () => {
  const { dependencies, sendMessage } = await openReader();

  await sendMessage({ type: "link", ...LINK });
  await pressControl("Save to library");

  await screen.findByText("Saved to library");
  expect(await findSavedItem(dependencies, [LINK.url])).toMatchObject({ type: "link" });
});

it("opens a link in the browser from its menu", async () => {
  const { dependencies, sendMessage } = await openReader();

  await sendMessage({ type: "link", ...LINK });
  await pressControl(/^Open in browser/);

  await findControl("Close browser");
  expect(dependencies.webViews.browser.requestedUrls).toEqual([LINK.url]);
});

it("shows a footnote, and copies its link", async () => {
  const { dependencies, sendMessage } = await openReader();

  await sendMessage({ type: "footnote", marker: "1", text: "Except on Sundays.", links: [LINK] });
  await screen.findByText("Except on Sundays.");
  await pressControl(/^the ferries/);
  await pressControl("Copy link");

  expect(dependencies.clipboard.text).toBe(LINK.url);
});

it("saves selected text as a quote with its source and URL", async () => {
  const { dependencies, sendMessage } = await openReader();

  await sendMessage({ type: "selection", text: "rows of lamps" });
  await pressControl("Save as quote");

  await screen.findByText("Quote saved");
  expect(
    await dependencies.database.getRows(
      "SELECT body, quoteSource, url FROM items WHERE type = 'quote'",
    ),
  ).toEqual([
    { body: "rows of lamps", quoteSource: "Travel Desk, Night trains", url: ARTICLE_URL },
  ]);
});

it("copies selected text", async () => {
  const { dependencies, sendMessage } = await openReader();

  await sendMessage({ type: "selection", text: "rows of lamps" });
  await pressControl("Copy");

  expect(dependencies.clipboard.text).toBe("rows of lamps");
});

it("keeps the article when Fetch again fails", async () => {
  const { dependencies } = await openReader();
  dependencies.httpFetcher.setResponse(ARTICLE_URL, { status: 404 });

  await pressControl("More actions");
  await pressControl("Fetch again");

  await screen.findByText("example.com has nothing at this address (404).");
  expect(await findArticleText(/Paragraph 8/)).toBeOnTheScreen();
});

it("waits for a connection, then shows a pending article", async () => {
  const dependencies = createTestDependencies();
  dependencies.networkMonitor.setOnline(false);
  dependencies.httpFetcher.setResponse(ARTICLE_URL, { body: createArticlePage() });
  const { itemId } = await saveLink(dependencies, { url: ARTICLE_URL, title: "Night trains" });
  await renderReaderRoute({ dependencies, itemId });
  await findControl("Waiting for a connection", "heading");

  await act(async () => dependencies.networkMonitor.setOnline(true));

  expect(await findArticleText(/Paragraph 8/)).toBeOnTheScreen();
});

it("offers the browser and Retry when extraction failed", async () => {
  const { dependencies, itemId } = await createLibraryWithArticle(
    "<p>Please enable JavaScript to continue.</p>",
  );
  await renderReaderRoute({ dependencies, itemId });
  await findControl("Couldn't extract article", "heading");
  await findControl("Open in browser");
  dependencies.httpFetcher.setResponse(ARTICLE_URL, { body: createArticlePage() });

  await pressControl("Retry");

  expect(await findArticleText(/Paragraph 8/)).toBeOnTheScreen();
});
