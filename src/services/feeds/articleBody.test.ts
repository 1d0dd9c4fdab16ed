import { beforeEach, describe, expect, it } from "vitest";

import {
  createTestDependencies,
  type TestDependencies,
} from "../../../test/createTestDependencies";
import { FEED_URL, listArticles } from "../../../test/fixtures/feedFixtures";
import { HOUR_MS } from "../limits";
import { loadFullArticle } from "./fullText";
import { getFeedArticleBody } from "./articleBody";
import { refreshDueFeeds } from "./refreshFeeds";
import { editFeed, followFeed } from "./subscriptions";

const PAGE_URL = "https://example.com/a";
const PARAGRAPH = `<p>${"The ferry leaves the harbour at dawn, whatever the weather. ".repeat(10)}</p>`;
const PAGE = { body: `<html><body><article>${PARAGRAPH.repeat(3)}</article></body></html>` };

let dependencies: TestDependencies;

beforeEach(() => {
  dependencies = createTestDependencies();
});

async function followItemXml(xml: string) {
  const body = `<rss><channel><item><link>${PAGE_URL}</link>${xml}</item></channel></rss>`;
  dependencies.httpFetcher.setResponse(FEED_URL, { body });
  const feed = await followFeed(dependencies, { feedUrl: FEED_URL });
  const articleId = (await listArticles(dependencies))[0].id;
  return { feed, articleId, getBody: () => getFeedArticleBody(dependencies, articleId) };
}

it("shows a podcast episode's image, audio link and description", async () => {
  const { getBody } = await followItemXml(`<itunes:image href="/art.jpg"/>
    <enclosure url="/1.mp3" type="audio/mpeg"/><description>Notes</description>`);

  expect((await getBody()).html).toMatch(/src="https:\/\/example.com\/art.jpg".*\/1\.mp3".*Notes/);
});

it("keeps the line breaks and links the URLs of a plain-text description", async () => {
  const { getBody } = await followItemXml(
    "<description>A\nB\n\nSee https://example.org/b.</description>",
  );

  expect((await getBody()).html).toBe(
    '<p>A<br>B</p><p>See <a href="https://example.org/b">https://example.org/b</a>.</p>',
  );
});

describe("full text", () => {
  it("replaces a summary with the page's article", async () => {
    const { articleId, getBody } = await followItemXml("<description>Summary</description>");
    dependencies.httpFetcher.setResponse(PAGE_URL, PAGE);

    await loadFullArticle(dependencies, articleId);

    expect((await getBody()).wordCount).toBe(300);
  });

  it("is refused when the page has less text than the entry", async () => {
    const { articleId } = await followItemXml(`<description>${PARAGRAPH.repeat(4)}</description>`);
    dependencies.httpFetcher.setResponse(PAGE_URL, PAGE);

    await expect(loadFullArticle(dependencies, articleId)).rejects.toMatchObject({
      code: "feed_full_text_unavailable",
    });
  });

  it.each([true, false])(
    "is fetched on refresh exactly when the switch is on (%s)",
    async (fetchesFullText) => {
      const { feed, getBody } = await followItemXml("<description>Summary</description>");
      dependencies.httpFetcher.setResponse(PAGE_URL, PAGE);
      await editFeed(dependencies, { ...feed, fetchesFullText });
      dependencies.advanceTime(HOUR_MS);

      await refreshDueFeeds(dependencies);

      expect((await getBody()).text.includes("ferry")).toBe(fetchesFullText);
    },
  );

  it("is requested only once on refresh from a page that fails", async () => {
    const { feed } = await followItemXml("<description>Summary</description>");
    await editFeed(dependencies, { ...feed, fetchesFullText: true });
    await refreshDueFeeds(dependencies);
    dependencies.advanceTime(HOUR_MS);

    await refreshDueFeeds(dependencies);

    expect(dependencies.httpFetcher.requests.filter(({ url }) => url === PAGE_URL)).toHaveLength(1);
  });
});
