import { expect, it, vi } from "vitest";

import { createTestDependencies } from "../../../test/createTestDependencies";
import { createRssItem, followItems, listArticles } from "../../../test/fixtures/feedFixtures";
import {
  ARTICLE_URL,
  createArticlePage,
  createParagraphs,
} from "../../../test/fixtures/readerFixtures";
import { extractPage } from "../articles/extractPage";
import { requireItem } from "../items/getItem";
import { processPendingLinks } from "../links/processPendingLinks";
import { getArticleHtml } from "../reader/savedArticles";
import { findSavedItem } from "./findSavedItem";
import { saveBrowsedPage } from "./saveBrowsedPage";

function createBrowsedPage(content = createParagraphs(8)) {
  const page = extractPage(createArticlePage("Night trains", content), ARTICLE_URL);
  return { url: ARTICLE_URL, title: "Night trains", page };
}

it("requests the images of a captured page, but not the page", async () => {
  const dependencies = createTestDependencies();
  const browsedPage = createBrowsedPage(`<img src="/cabin.jpg">${createParagraphs(8)}`);

  const { itemId } = await saveBrowsedPage(dependencies, browsedPage);
  await processPendingLinks(dependencies);

  expect(dependencies.httpFetcher.requests.map(({ url }) => url)).toEqual([
    "https://example.com/cabin.jpg",
  ]);
  expect(await getArticleHtml(dependencies, itemId)).toContain("Paragraph 8");
});

it("saves a pending link when the page was not captured", async () => {
  const dependencies = createTestDependencies();

  const { itemId } = await saveBrowsedPage(dependencies, {
    url: ARTICLE_URL,
    title: "Timetable",
    page: null,
  });

  expect(await requireItem(dependencies.database, itemId)).toMatchObject({
    title: "Timetable",
    extractStatus: "pending",
    fetchedAt: null,
  });
});

it("keeps the copy of a link that is already saved", async () => {
  const dependencies = createTestDependencies();
  const { itemId } = await saveBrowsedPage(dependencies, createBrowsedPage(createParagraphs(8)));

  const result = await saveBrowsedPage(dependencies, createBrowsedPage(createParagraphs(2)));

  expect(result).toEqual({ itemId, isDuplicate: true });
  expect(await getArticleHtml(dependencies, itemId)).toContain("Paragraph 8");
});

it("saves nothing when the article cannot be written", async () => {
  const dependencies = createTestDependencies();
  const { runStatement } = dependencies.connection;
  vi.spyOn(dependencies.connection, "runStatement").mockImplementation(async (sql, parameters) => {
    if (sql.includes("INTO articles")) throw new Error("disk I/O error");
    return runStatement(sql, parameters);
  });

  await expect(saveBrowsedPage(dependencies, createBrowsedPage())).rejects.toThrow();

  expect(await findSavedItem(dependencies, [ARTICLE_URL])).toBeNull();
});

it.each([
  { entryLength: 2, pageLength: 9 },
  { entryLength: 9, pageLength: 2 },
])(
  "keeps the longer of a feed entry of $entryLength paragraphs and its page of $pageLength",
  async ({ entryLength, pageLength }) => {
    const dependencies = createTestDependencies();
    await followItems(dependencies, [
      createRssItem("Night trains", { description: createParagraphs(entryLength) }),
    ]);
    const feedArticleId = (await listArticles(dependencies))[0]?.id;
    const browsedPage = createBrowsedPage(createParagraphs(pageLength));

    const { itemId } = await saveBrowsedPage(dependencies, { ...browsedPage, feedArticleId });

    expect(await getArticleHtml(dependencies, itemId)).toContain("Paragraph 9");
    expect(await requireItem(dependencies.database, itemId)).toMatchObject({ origin: "feed" });
  },
);
