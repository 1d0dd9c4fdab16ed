import { beforeEach, expect, it, vi } from "vitest";

import {
  createTestDependencies,
  type TestDependencies,
} from "../../../test/createTestDependencies";
import {
  createRss,
  createRssItem,
  FEED_URL,
  followItems,
  listTitles,
  refreshWithItems,
} from "../../../test/fixtures/feedFixtures";
import { selectFeed } from "../../database/feeds";
import { HOUR_MS, MAX_FEED_BYTES, MINUTE_MS } from "../limits";
import { refreshDueFeeds, refreshFeeds } from "./refreshFeeds";
import { unfollowFeed } from "./subscriptions";

const UPDATED_RSS = createRss([createRssItem("New"), createRssItem("Stored")]);

let dependencies: TestDependencies;
let feedId: string;

beforeEach(async () => {
  dependencies = createTestDependencies();
  feedId = (await followItems(dependencies, [createRssItem("Stored")])).id;
  dependencies.httpFetcher.requests.length = 0;
});

function getFeed() {
  return selectFeed(dependencies.database, feedId);
}

it("reports its progress and the number of new articles", async () => {
  const onProgress = vi.fn();
  dependencies.httpFetcher.setResponse(FEED_URL, { body: UPDATED_RSS });

  const report = await refreshFeeds(dependencies, {}, onProgress);

  expect(report).toEqual({ newArticleCount: 1, failedFeedCount: 0 });
  expect(onProgress).toHaveBeenLastCalledWith({ completedCount: 1, totalCount: 1 });
});

it("sends the stored validators", async () => {
  const headers = { etag: '"v2"', "last-modified": "Tue, 05 Mar 2024 09:00:00 GMT" };
  dependencies.httpFetcher.setResponse(FEED_URL, { headers, body: UPDATED_RSS });
  await refreshFeeds(dependencies);

  await refreshFeeds(dependencies);

  expect(dependencies.httpFetcher.requests[1].headers).toMatchObject({
    "If-None-Match": headers.etag,
    "If-Modified-Since": headers["last-modified"],
  });
});

it("changes nothing after a 304", async () => {
  const feed = await getFeed();
  dependencies.httpFetcher.setResponse(FEED_URL, { status: 304 });

  await refreshFeeds(dependencies);

  expect(await getFeed()).toEqual(feed);
  expect(await listTitles(dependencies)).toEqual(["Stored"]);
});

it.each([
  ["a sign-in page", { body: "<html><body>Sign in</body></html>" }, /doesn't return a feed/],
  ["a truncated feed", { body: UPDATED_RSS.slice(0, -30) }, /incomplete/],
  ["status 500", { status: 500 }, /answered with an error \(500\)/],
  ["over 25 MB", { body: new Uint8Array(MAX_FEED_BYTES + 1) }, /larger than 25 MB/],
])(
  "records an error and keeps the articles when the response is %s",
  async (_name, response, message) => {
    dependencies.httpFetcher.setResponse(FEED_URL, { ...response, headers: { etag: '"bad"' } });

    await refreshFeeds(dependencies);

    expect(await getFeed()).toMatchObject({
      status: "error",
      lastError: expect.stringMatching(message),
      etag: null,
    });
    expect(await listTitles(dependencies)).toEqual(["Stored"]);
  },
);

it("clears the error at the next success", async () => {
  dependencies.httpFetcher.setResponse(FEED_URL, { status: 500 });
  await refreshFeeds(dependencies);

  await refreshWithItems(dependencies, []);

  expect(await getFeed()).toMatchObject({ status: "active", lastError: null });
});

it.each([
  [30, 0],
  [60, 1],
])("after %i minutes, sends %i automatic requests", async (minuteCount, requestCount) => {
  dependencies.advanceTime(minuteCount * MINUTE_MS);

  await refreshDueFeeds(dependencies);

  expect(dependencies.httpFetcher.requests).toHaveLength(requestCount);
});

it.each(["seconds", "a date"])("waits until a Retry-After given as %s", async (format) => {
  const date = new Date(dependencies.getNow() + 3 * HOUR_MS).toUTCString();
  const headers = { "retry-after": format === "seconds" ? "10800" : date };
  dependencies.httpFetcher.setResponse(FEED_URL, { status: 429, headers });
  await refreshFeeds(dependencies);

  const hourlyRequestCounts = [];
  for (let hour = 1; hour <= 3; hour += 1) {
    dependencies.advanceTime(HOUR_MS);
    await refreshDueFeeds(dependencies);
    hourlyRequestCounts.push(dependencies.httpFetcher.requests.length);
  }

  expect(hourlyRequestCounts).toEqual([1, 1, 2]);
});

it.each(["goes offline", "aborts"])("leaves the feed due when the run %s", async (cause) => {
  const controller = new AbortController();
  const feed = await getFeed();
  dependencies.advanceTime(HOUR_MS);
  dependencies.httpFetcher.setResponse(FEED_URL, () => {
    if (cause === "aborts") controller.abort();
    else dependencies.networkMonitor.setOnline(false);
    throw new Error("connection closed");
  });

  await refreshDueFeeds(dependencies, controller.signal);

  expect(await getFeed()).toEqual(feed);
});

it("rejects a manual refresh while offline", async () => {
  dependencies.networkMonitor.setOnline(false);

  await expect(refreshFeeds(dependencies)).rejects.toMatchObject({ code: "offline" });
});

it("commits a feed while another has not answered", async () => {
  await followItems(dependencies, [], { feedUrl: "https://example.org/feed" });
  dependencies.httpFetcher.setResponse(FEED_URL, () => new Promise(() => {}));
  dependencies.httpFetcher.setResponse("https://example.org/feed", { body: UPDATED_RSS });

  void refreshFeeds(dependencies);

  await expect.poll(() => listTitles(dependencies), { timeout: 60_000 }).toContain("New");
});

it("stores nothing for a feed that was removed during its request", async () => {
  dependencies.httpFetcher.setResponse(FEED_URL, async () => {
    await unfollowFeed(dependencies, feedId);
    return { body: UPDATED_RSS };
  });

  await refreshFeeds(dependencies);

  expect(await listTitles(dependencies)).toEqual([]);
});
