import { beforeEach, expect, it } from "vitest";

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
import { selectArticleHtml } from "../../database/articles";
import { deleteItemRows, selectItem } from "../../database/items";
import { processPendingLinks } from "../links/processPendingLinks";
import { saveLink } from "../links/saveLink";
import { saveFeedArticle } from "./saveFeedArticle";

const ITEM = createRssItem("Tides", {
  description: "<p>Low at noon.</p><script>alert(1)</script>",
});

let dependencies: TestDependencies;
let articleId: string;

beforeEach(async () => {
  dependencies = createTestDependencies();
  await followItems(dependencies, [ITEM]);
  articleId = (await listArticles(dependencies))[0].id;
});

it("creates a pending link with origin feed", async () => {
  const { itemId } = await saveFeedArticle(dependencies, articleId);

  expect(await selectItem(dependencies.database, itemId)).toMatchObject({
    type: "link",
    origin: "feed",
    url: ITEM.link,
    title: "Tides",
    extractStatus: "pending",
  });
});

it("stores the entry's sanitized text while offline", async () => {
  dependencies.networkMonitor.setOnline(false);

  const { itemId } = await saveFeedArticle(dependencies, articleId);

  expect(await selectArticleHtml(dependencies.database, itemId)).toBe("<p>Low at noon.</p>");
});

it.each([
  ["longer", "The page explains the whole tide table in detail. ".repeat(30), "The page explains"],
  ["empty", "", "Low at noon."],
])("keeps the longer text after fetching a page that is %s", async (_length, text, expected) => {
  dependencies.httpFetcher.setResponse(ITEM.link, { body: `<article><p>${text}</p></article>` });
  const { itemId } = await saveFeedArticle(dependencies, articleId);

  await processPendingLinks(dependencies);

  expect(await selectArticleHtml(dependencies.database, itemId)).toContain(expected);
});

it("returns the item of a link that the user captured", async () => {
  const { itemId } = await saveLink(dependencies, { url: `${ITEM.link}#top` });

  expect(await saveFeedArticle(dependencies, articleId)).toEqual({ itemId, isDuplicate: true });
});

it("marks a new article as saved when its link is already in the library", async () => {
  const item = createRssItem("Ferries");
  await saveLink(dependencies, { url: item.link });

  await refreshWithItems(dependencies, [item]);

  expect(await listTitles(dependencies, { filter: "saved" })).toEqual(["Ferries"]);
});

it("clears the saved mark when the item is deleted", async () => {
  const { itemId } = await saveFeedArticle(dependencies, articleId);

  await deleteItemRows(dependencies.database, [itemId]);

  expect(await listArticles(dependencies)).toMatchObject([{ savedItemId: null }]);
});

it("rejects an article without a link", async () => {
  await refreshWithItems(dependencies, [{ title: "Notice" }]);
  const [article] = await listArticles(dependencies);

  await expect(saveFeedArticle(dependencies, article.id)).rejects.toMatchObject({
    code: "feed_article_unlinked",
  });
});
