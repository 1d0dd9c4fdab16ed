import { beforeEach, describe, expect, it } from "vitest";

import {
  createTestDependencies,
  type TestDependencies,
} from "../../../test/createTestDependencies";
import {
  createRss,
  createRssItem,
  followItems,
  listArticles,
  listTitles,
} from "../../../test/fixtures/feedFixtures";
import { selectFeeds } from "../../database/feeds";
import { selectItem } from "../../database/items";
import type { Feed } from "../../types/feeds";
import { deleteFeedGroup, renameFeedGroup } from "./feedGroups";
import { refreshFeeds } from "./refreshFeeds";
import { saveFeedArticle } from "./saveFeedArticle";
import { editFeed, listSubscriptions, unfollowFeed } from "./subscriptions";

const OTHER_URL = "https://example.org/rss";

let dependencies: TestDependencies;
let feed: Feed;

beforeEach(async () => {
  dependencies = createTestDependencies();
  feed = await followItems(dependencies, [createRssItem("Tides")], { groupName: "Coast" });
});

it("refuses to follow a feed twice", async () => {
  await expect(followItems(dependencies, [])).rejects.toMatchObject({
    code: "feed_already_followed",
  });
});

it("keeps a saved item after unsubscribing", async () => {
  const { itemId } = await saveFeedArticle(dependencies, (await listArticles(dependencies))[0].id);

  await unfollowFeed(dependencies, feed.id);

  expect(await listTitles(dependencies)).toEqual([]);
  expect(await selectItem(dependencies.database, itemId)).toMatchObject({ title: "Tides" });
});

describe("editFeed", () => {
  it("keeps a typed name through a refresh", async () => {
    await editFeed(dependencies, { ...feed, title: "Mine" });

    await refreshFeeds(dependencies);

    expect(await selectFeeds(dependencies.database)).toMatchObject([{ title: "Mine" }]);
  });

  it("merges the entries at a new address with the stored ones", async () => {
    const body = createRss([createRssItem("Moved"), createRssItem("Tides")]);
    dependencies.httpFetcher.setResponse(OTHER_URL, { body });

    await editFeed(dependencies, { ...feed, feedUrl: OTHER_URL });

    expect(await listTitles(dependencies)).toEqual(["Moved", "Tides"]);
  });

  it("changes nothing when the new address has no feed", async () => {
    dependencies.httpFetcher.setResponse(OTHER_URL, { body: "<html></html>" });

    const edit = editFeed(dependencies, { ...feed, title: "Mine", feedUrl: OTHER_URL });

    await expect(edit).rejects.toMatchObject({ code: "feed_invalid" });
    expect(await selectFeeds(dependencies.database)).toEqual([feed]);
  });

  it("refuses the address of another subscription", async () => {
    await followItems(dependencies, [], { feedUrl: OTHER_URL });

    await expect(editFeed(dependencies, { ...feed, feedUrl: OTHER_URL })).rejects.toMatchObject({
      code: "feed_already_followed",
    });
  });
});

describe("groups", () => {
  it("merges a group that is renamed to another's name in any case", async () => {
    await followItems(dependencies, [], { feedUrl: OTHER_URL, groupName: "Sea" });

    await renameFeedGroup(dependencies, { groupName: "Sea", newName: "coast" });

    expect((await listSubscriptions(dependencies)).groups).toMatchObject([
      { name: "Coast", feeds: [{}, {}] },
    ]);
  });

  it("keeps the feeds of a deleted group", async () => {
    await deleteFeedGroup(dependencies, "Coast");

    expect(await listSubscriptions(dependencies)).toMatchObject({
      groups: [],
      ungroupedFeeds: [{ id: feed.id }],
    });
  });
});
