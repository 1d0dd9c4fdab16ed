import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { refreshFeeds } from "../../src/services/feeds/refreshFeeds";
import { createExternalFile, createTestDependencies } from "../createTestDependencies";
import {
  createRss,
  createRssItem,
  FEED_URL,
  followItems,
  refreshWithItems,
} from "../fixtures/feedFixtures";
import { enterText, findControl, longPressControl, pressControl, renderApp } from "../renderApp";

const ITEMS = [
  createRssItem("Tides", { description: "<p>Low water at noon.</p>" }),
  createRssItem("Swifts", { description: "<p>Forty over the church.</p>" }),
];

async function openFeedsTab(dependencies = createTestDependencies()) {
  await renderApp(dependencies);
  await pressControl("Feeds", "tab");
  return dependencies;
}

async function openSubscriptions(items = ITEMS, options = {}) {
  const dependencies = createTestDependencies();
  await followItems(dependencies, items, options);
  return openFeedsTab(dependencies);
}

async function openAllArticles(items = ITEMS) {
  const dependencies = await openSubscriptions(items);
  await pressControl(/^All Articles/);
  await screen.findByRole("heading", { name: "Today" });
  return dependencies;
}

async function searchForFeeds(address: string) {
  await pressControl("Add feed");
  await enterText("Site or feed address", address);
  await pressControl("Find feeds");
}

async function chooseOption(menuTitle: string, option: string) {
  await pressControl(`Options for ${menuTitle}`);
  await pressControl(option);
}

function expectRows(...expectedLabels: string[]) {
  return waitFor(() => {
    const rows = screen.getAllByRole("button", { name: /, Field Notes, / });
    expect(rows.map((row) => row.props.accessibilityLabel)).toEqual(expectedLabels);
  });
}

it("check 8: refreshing an added feed twice lists no duplicates", async () => {
  const { httpFetcher } = await openFeedsTab();
  httpFetcher.setResponse(FEED_URL, { body: createRss(ITEMS) });
  await searchForFeeds(FEED_URL);
  await pressControl("Follow Field Notes");
  await pressControl("All Articles, 2 unread");
  httpFetcher.requests.length = 0;

  await pressControl("Refresh");
  await screen.findByText("No new articles");
  await pressControl("Refresh");
  await waitFor(() => expect(screen.queryByRole("progressbar")).toBeNull());
  await pressControl("All");

  expect(httpFetcher.requests).toHaveLength(2);
  await expectRows("Tides, Field Notes, unread", "Swifts, Field Notes, unread");
});

it("check 9: Save adds a link to the library and marks the article as saved", async () => {
  await openAllArticles();
  await pressControl(/^Tides/);

  await pressControl("Save");

  expect(await findControl("Saved, view in library")).toBeOnTheScreen();
  await pressControl("Back");
  expect(await findControl("Tides, Field Notes, read, saved")).toBeOnTheScreen();
  await pressControl("Library", "tab");
  await pressControl("Links");
  expect(await findControl(/^Tides/)).toBeOnTheScreen();
});

describe("subscribing", () => {
  it("says so when a site has no feed", async () => {
    const { httpFetcher } = await openFeedsTab();
    httpFetcher.setResponse("https://example.com", { body: "<html></html>" });

    await searchForFeeds("example.com");

    expect(await screen.findByText("Couldn't find a feed on example.com.")).toBeOnTheScreen();
  });

  it("says so when the feed is already followed", async () => {
    await openSubscriptions();

    await searchForFeeds(FEED_URL);

    expect(await screen.findByText("You already follow this feed.")).toBeOnTheScreen();
  });

  it("moves a feed into a new group", async () => {
    await openSubscriptions();
    await chooseOption("Field Notes", "Edit");

    await enterText("Group (optional)", "Nature");
    await pressControl("Save");

    expect(await findControl("Nature, 2 unread")).toBeOnTheScreen();
  });

  it("hides the feeds of a collapsed group", async () => {
    await openSubscriptions(ITEMS, { groupName: "Nature" });

    await pressControl("Collapse Nature");

    expect(screen.queryByText("Field Notes")).toBeNull();
  });

  it("returns to the Feeds tab after unsubscribing from the open feed", async () => {
    await openSubscriptions();
    await pressControl("Field Notes, 2 unread");

    await chooseOption("Field Notes", "Unsubscribe");
    await pressControl("Unsubscribe");

    expect(await screen.findByText("No feeds yet")).toBeOnTheScreen();
  });

  it("reports what an OPML import added and skipped", async () => {
    const { mediaPicker } = await openSubscriptions();
    const opml = `<opml><outline xmlUrl="${FEED_URL}"/><outline xmlUrl="example.org/rss"/></opml>`;
    mediaPicker.nextFiles = [createExternalFile("feeds.opml", opml)];

    await chooseOption("Feeds", "Import OPML");

    expect(await screen.findByText("Added 1 feed")).toBeOnTheScreen();
    expect(screen.getByText("Skipped 1 duplicate feed.")).toBeOnTheScreen();
  });

  it("shows a feed's error until Retry succeeds", async () => {
    const dependencies = await openSubscriptions();
    dependencies.httpFetcher.setResponse(FEED_URL, { status: 500 });
    await act(() => refreshFeeds(dependencies));
    await screen.findByText("example.com answered with an error (500).");
    dependencies.httpFetcher.setResponse(FEED_URL, { body: createRss(ITEMS) });

    await pressControl("Retry");

    await waitFor(() => expect(screen.queryByText(/answered with an error/)).toBeNull());
  });
});

describe("the article list", () => {
  it("keeps a read article in the Unread list after returning from it", async () => {
    await openAllArticles();
    await pressControl(/^Tides/);

    await pressControl("Back");

    await expectRows("Tides, Field Notes, read", "Swifts, Field Notes, unread");
  });

  it("inserts new articles only when the user asks for them", async () => {
    const dependencies = await openAllArticles([ITEMS[1]]);

    await act(() => refreshWithItems(dependencies, ITEMS));

    await findControl("1 new article");
    await expectRows("Swifts, Field Notes, unread");
    await pressControl("1 new article");
    await expectRows("Tides, Field Notes, unread", "Swifts, Field Notes, unread");
  });

  it("undoes Mark all as read", async () => {
    await openAllArticles();
    await pressControl("Mark all as read");
    await expectRows("Tides, Field Notes, read", "Swifts, Field Notes, read");

    await pressControl("Undo");

    await expectRows("Tides, Field Notes, unread", "Swifts, Field Notes, unread");
  });

  it("lists an article under Saved after saving it from its menu", async () => {
    await openAllArticles();
    await longPressControl(/^Swifts/);
    await pressControl("Save");
    await screen.findByText("Saved to library");

    await act(async () => void fireEvent.press(screen.getByLabelText("Saved")));

    await expectRows("Swifts, Field Notes, unread, saved");
  });
});

describe("the reader", () => {
  it("shows the next article while offline", async () => {
    const { networkMonitor } = await openAllArticles();
    await act(async () => networkMonitor.setOnline(false));
    await pressControl(/^Tides/);

    await pressControl("Next article");

    expect(await screen.findByText(/Forty over the church/)).toBeOnTheScreen();
  });

  it("replaces a summary with the full article", async () => {
    const { httpFetcher } = await openAllArticles();
    const text = "The harbour empties twice a day, and the boats lie on the mud. ".repeat(20);
    httpFetcher.setResponse(ITEMS[0].link, { body: `<article><p>${text}</p></article>` });
    await pressControl(/^Tides/);

    await pressControl("Load full article");

    expect(await screen.findByText(/The harbour empties/)).toBeOnTheScreen();
  });
});
