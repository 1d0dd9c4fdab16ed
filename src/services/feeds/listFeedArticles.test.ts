import { beforeEach, describe, expect, it } from "vitest";

import {
  createTestDependencies,
  type TestDependencies,
} from "../../../test/createTestDependencies";
import {
  createRssItem,
  followItems,
  listArticles,
  listTitles,
  refreshWithItems,
} from "../../../test/fixtures/feedFixtures";
import { listFeedArticles } from "./listFeedArticles";
import { markAllRead, setArticleRead, undoMarkAllRead } from "./readState";
import { listSubscriptions, unfollowFeed } from "./subscriptions";

const STORY = createRssItem("Story");

let dependencies: TestDependencies;

beforeEach(() => {
  dependencies = createTestDependencies();
});

function followCopy() {
  const copy = { title: "Copy", guid: "9", link: `${STORY.link}?utm_source=rss` };
  return followItems(dependencies, [copy], {
    feedUrl: "https://example.org/rss",
    groupName: "News",
  });
}

it("pages through articles of one date in document order", async () => {
  const titles = Array.from({ length: 120 }, (_, index) => `Entry ${index}`);
  await followItems(
    dependencies,
    titles.map((title) => createRssItem(title)),
  );

  const listedTitles = [];
  let cursor = null;
  do {
    const page = await listFeedArticles(dependencies, { scope: {}, filter: "unread" }, cursor);
    listedTitles.push(...page.articles.map((article) => article.title));
    cursor = page.nextCursor;
  } while (cursor);

  expect(listedTitles).toEqual(titles);
});

describe("a story that two feeds link", () => {
  let firstFeedId: string;
  let secondFeedId: string;

  beforeEach(async () => {
    firstFeedId = (await followItems(dependencies, [STORY])).id;
    secondFeedId = (await followCopy()).id;
  });

  it("is listed once in All Articles", async () => {
    expect(await listTitles(dependencies)).toEqual(["Story"]);
  });

  it("is listed in a group that has only the later copy", async () => {
    expect(await listTitles(dependencies, { scope: { groupName: "News" } })).toEqual(["Copy"]);
  });

  it("counts once in the total and once for each feed", async () => {
    expect(await listSubscriptions(dependencies)).toMatchObject({
      unreadCount: 1,
      groups: [{ name: "News", unreadCount: 1, feeds: [{ unreadCount: 1 }] }],
      ungroupedFeeds: [{ unreadCount: 1 }],
    });
  });

  it("is marked read in both feeds", async () => {
    const [article] = await listArticles(dependencies);

    await setArticleRead(dependencies, { articleId: article.id, read: true });

    const copies = await listArticles(dependencies, { scope: { feedId: secondFeedId } });
    expect(copies).toMatchObject([{ title: "Copy", read: true }]);
  });

  it("stays listed after the first feed is removed", async () => {
    await unfollowFeed(dependencies, firstFeedId);

    expect(await listTitles(dependencies)).toEqual(["Copy"]);
  });
});

it("stores a later copy of a read story as read", async () => {
  await followItems(dependencies, [STORY]);
  await markAllRead(dependencies, { scope: {} });

  await followCopy();

  expect(await listTitles(dependencies, { filter: "unread" })).toEqual([]);
});

it("lists the entries of two feeds that both link a home page", async () => {
  const link = "https://example.com/";
  await followItems(dependencies, [{ title: "A", link }]);
  await followItems(dependencies, [{ title: "B", link }], { feedUrl: "https://example.com/b" });

  expect(await listTitles(dependencies)).toEqual(["B", "A"]);
});

describe("markAllRead", () => {
  it("leaves the articles outside its scope unread", async () => {
    await followItems(dependencies, [createRssItem("Other")]);
    await followCopy();

    await markAllRead(dependencies, { scope: { groupName: "News" } });

    expect(await listTitles(dependencies, { filter: "unread" })).toEqual(["Other"]);
  });

  it("leaves an article unread that arrived after the list was loaded", async () => {
    await followItems(dependencies, [STORY]);
    const { latestRowId } = await listFeedArticles(dependencies, { scope: {}, filter: "all" });
    await refreshWithItems(dependencies, [createRssItem("Unseen")]);

    await markAllRead(dependencies, { scope: {}, latestRowId });

    expect(await listTitles(dependencies, { filter: "unread" })).toEqual(["Unseen"]);
  });

  it("is undone only for the articles that it marked", async () => {
    await followItems(dependencies, [createRssItem("Read"), createRssItem("Unread")]);
    const [article] = await listArticles(dependencies);
    await setArticleRead(dependencies, { articleId: article.id, read: true });

    await undoMarkAllRead(dependencies, await markAllRead(dependencies, { scope: {} }));

    expect(await listTitles(dependencies, { filter: "unread" })).toEqual(["Unread"]);
  });
});
