import { beforeEach, expect, it } from "vitest";

import {
  createTestDependencies,
  type TestDependencies,
} from "../../../test/createTestDependencies";
import {
  createRss,
  createRssItem,
  FEED_URL,
  followItems,
} from "../../../test/fixtures/feedFixtures";
import { discoverFeeds } from "./discoverFeeds";

const FEED = { body: createRss([createRssItem("Tides")]) };

let dependencies: TestDependencies;

beforeEach(() => {
  dependencies = createTestDependencies();
});

async function discoverUrls(input: string, responses: Record<string, object>) {
  for (const [url, response] of Object.entries(responses)) {
    dependencies.httpFetcher.setResponse(url, response);
  }
  return (await discoverFeeds(dependencies, input)).map((candidate) => candidate.feedUrl);
}

function declareFeeds(...paths: string[]) {
  const links = paths.map(
    (path) => `<LINK REL="alternate" type="application/rss+xml" href="${path}">`,
  );
  return { body: `<html><head>${links.join("")}</head></html>` };
}

it("previews the feed at a feed address", async () => {
  dependencies.httpFetcher.setResponse(FEED_URL, FEED);

  expect(await discoverFeeds(dependencies, FEED_URL)).toMatchObject([
    { title: "Field Notes", latestEntries: [{ title: "Tides" }], followedFeedId: null },
  ]);
});

it.each(["https", "http"])("finds a feed:// address that is served over %s", async (scheme) => {
  const feedUrl = `${scheme}://example.com/rss`;

  expect(await discoverUrls("feed://example.com/rss", { [feedUrl]: FEED })).toEqual([feedUrl]);
});

it("offers /feed before an earlier /comments/feed", async () => {
  const urls = await discoverUrls("example.com", {
    "https://example.com": declareFeeds("/comments/feed", "/feed"),
    "https://example.com/comments/feed": FEED,
    [FEED_URL]: FEED,
  });

  expect(urls).toEqual([FEED_URL, "https://example.com/comments/feed"]);
});

it("offers a feed once when another address redirects to it", async () => {
  const urls = await discoverUrls("example.com", {
    "https://example.com": declareFeeds("/feed", "/rss"),
    "https://example.com/rss": { ...FEED, finalUrl: FEED_URL },
    [FEED_URL]: FEED,
  });

  expect(urls).toEqual([FEED_URL]);
});

it.each([
  ["declares no feed", declareFeeds(), "https://example.com/blog/index.xml"],
  ["declares a broken feed", declareFeeds("/gone"), "https://example.com/atom.xml"],
  ["refuses access", { status: 403 }, FEED_URL],
  [
    "only links its feed",
    { body: '<body><a href="/x/posts.rss">RSS</a>' },
    "https://example.com/x/posts.rss",
  ],
])("finds the feed of a page that %s", async (_name, page, feedUrl) => {
  const urls = await discoverUrls("example.com/blog", {
    "https://example.com/blog": page,
    [feedUrl]: FEED,
  });

  expect(urls).toEqual([feedUrl]);
});

it("marks a feed that is followed under a variant of its address", async () => {
  const feed = await followItems(dependencies, [], { feedUrl: "http://www.example.com/feed/" });
  dependencies.httpFetcher.setResponse(FEED_URL, FEED);

  expect(await discoverFeeds(dependencies, FEED_URL)).toMatchObject([{ followedFeedId: feed.id }]);
});

it.each([
  ["example.com", "feed_not_found"],
  ["example.org", "network_unreachable"],
  ["ftp://example.com", "url_scheme_unsupported"],
])("rejects %s with %s", async (input, code) => {
  await expect(
    discoverUrls(input, { "https://example.com": declareFeeds() }),
  ).rejects.toMatchObject({ code });
});
