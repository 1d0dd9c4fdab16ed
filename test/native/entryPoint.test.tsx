import { AppRegistry } from "react-native";

import { getDefinedTask } from "./mockBackgroundTask";
import { disk, listNativeFiles } from "./mockFileSystem";
import { nativeNetworkState } from "./mockNetInfo";
import "./mockSqlite";
import type { FetchFunction } from "../../src/platform/createHttpFetcher";
import { openPhoneConnection } from "../../src/platform/openPhoneConnection";
import { followFeed } from "../../src/services/feeds/subscriptions";
import { DAY_MS } from "../../src/services/limits";
import { saveLink } from "../../src/services/links/saveLink";
import { createTestDependencies, type TestDependencies } from "../createTestDependencies";
import { describePlatform } from "./describePlatform";

jest.mock("expo/fetch", () => ({ fetch: jest.fn() }));
jest.mock("expo-audio", () => jest.requireActual("./nativeAudio"));
jest.mock("expo-notifications", () => ({}));
jest.mock("@react-native-documents/viewer", () => ({}));
jest.mock("../../App", () => ({}));
jest.mock("../../src/platform/extraction/DomExtractor", () => ({}));
jest.mock("../../src/platform/webViews/phoneWebViews", () => ({}));

const FEED_URL = "https://example.com/feed.xml";
const PAGE_URL = "https://example.com/night-trains";
const PDF_URL = "https://example.com/Time%20table%20(2).pdf";
const PARAGRAPH = "<p>The train leaves at dusk, and reaches the coast before the cafés open.</p>";

const RESPONSES: Record<string, [contentType: string, body: string]> = {
  [FEED_URL]: ["application/rss+xml", createFeed(["Old", "New"])],
  [PAGE_URL]: [
    "text/html",
    `<title>Night trains</title><article>${PARAGRAPH.repeat(20)}</article>`,
  ],
  [PDF_URL]: ["application/pdf", "%PDF-1.7"],
};

const fetchMock: jest.MockedFunction<FetchFunction> = jest.requireMock("expo/fetch").fetch;
const registerComponentSpy = jest.spyOn(AppRegistry, "registerComponent");

/** Stands for the previous run of the app, a day ago, on the same database. */
let previousRun: TestDependencies;

function createFeed(titles: string[]) {
  const items = titles.map((title) => `<item><guid>${title}</guid><title>${title}</title></item>`);
  return `<rss><channel><title>Rail</title>${items.join("")}</channel></rss>`;
}

async function createResponse(url: string) {
  const [contentType, text] = RESPONSES[url]!;
  const body = new ReadableStream({
    start(controller) {
      controller.enqueue(new Uint8Array(Buffer.from(text)));
      controller.close();
    },
  });
  return { status: 200, url, body, headers: new Headers({ "Content-Type": contentType }) };
}

function getItems() {
  return previousRun.database.getRows("SELECT title, extractStatus, attemptCount FROM items");
}

beforeAll(async () => {
  jest.requireActual("../../index");
  const connection = { ...(await openPhoneConnection()), close() {} };
  previousRun = createTestDependencies({ connection });
  previousRun.advanceTime(-DAY_MS);
});

beforeEach(async () => {
  fetchMock.mockReset().mockImplementation(createResponse);
  await previousRun.database.runStatement("DELETE FROM items");
});

it("registers the root component", () => {
  expect(registerComponentSpy).toHaveBeenCalledWith("main", expect.any(Function));
});

describe("the background task, with no React tree mounted", () => {
  it("refreshes a due feed", async () => {
    previousRun.httpFetcher.setResponse(FEED_URL, { body: createFeed(["Old"]) });
    await followFeed(previousRun, { feedUrl: FEED_URL });

    await getDefinedTask().runTask();

    const articles = await previousRun.database.getRows(
      "SELECT title FROM feedArticles ORDER BY 1",
    );
    expect(articles).toEqual([{ title: "New" }, { title: "Old" }]);
  });

  it("fetches a pending link", async () => {
    await saveLink(previousRun, { url: PAGE_URL });

    await getDefinedTask().runTask();

    expect(await getItems()).toMatchObject([{ title: "Night trains", extractStatus: "ok" }]);
  });

  it("stores a linked document in app storage", async () => {
    const { itemId } = await saveLink(previousRun, { url: PDF_URL });

    await getDefinedTask().runTask();

    expect(listNativeFiles(`${disk.documentPath}/library/media/${itemId}`)).toEqual([
      expect.stringMatching(/^Time table \(2\).*\.pdf$/),
    ]);
  });

  it("sends no request while offline", async () => {
    await saveLink(previousRun, { url: PAGE_URL });
    nativeNetworkState.isConnected = false;

    await getDefinedTask().runTask();

    expect(fetchMock).not.toHaveBeenCalled();
  });

  describePlatform("ios", () => {
    it("does not count an expiration as a failed attempt", async () => {
      await saveLink(previousRun, { url: PAGE_URL });
      const { addExpirationListener } = jest.requireMock("expo-background-task");
      fetchMock.mockImplementation(
        () => new Promise(() => addExpirationListener.mock.lastCall[0]()),
      );

      await getDefinedTask().runTask();

      expect(fetchMock).toHaveBeenCalledTimes(1);
      expect(await getItems()).toMatchObject([{ extractStatus: "pending", attemptCount: 0 }]);
    });
  });
});
