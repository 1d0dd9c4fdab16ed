import fc from "fast-check";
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
import { DAY_MS } from "../limits";
import { pruneFeedArticles } from "./pruneFeedArticles";
import { markAllRead } from "./readState";
import { refreshFeeds } from "./refreshFeeds";
import { saveFeedArticle } from "./saveFeedArticle";

const pubDate = "Tue, 05 Mar 2024 09:00:00 GMT";
const link = "https://example.com/a";

let dependencies: TestDependencies;

beforeEach(() => {
  dependencies = createTestDependencies();
});

it.each([
  [
    "its guid changes from http to https",
    { guid: "http://example.com/a", link, title: "A", pubDate },
    { guid: "https://example.com/a", link, title: "A", pubDate },
  ],
  [
    "its link changes from http to https and it has no guid",
    { link: "http://example.com/a", title: "A", pubDate },
    { link, title: "A", pubDate },
  ],
  [
    "its guid and date change on each request",
    { guid: "1", link, title: "A", description: "Text", pubDate },
    { guid: "2", link, title: "A", description: "Text", pubDate: "2024-04-01" },
  ],
  [
    "its title and link are edited",
    { guid: "1", link, title: "A" },
    { guid: "1", link: `${link}2`, title: "B" },
  ],
  ["it has neither guid nor link", { title: "A", pubDate }, { title: "A", pubDate }],
])("keeps an entry and its read state when %s", async (_change, before, after) => {
  await followItems(dependencies, [before]);
  await markAllRead(dependencies, { scope: {} });

  await refreshWithItems(dependencies, [after]);

  expect(await listArticles(dependencies)).toMatchObject([{ title: after.title, read: true }]);
});

it.each([
  [
    "share guid x",
    [
      { guid: "x", link },
      { guid: "x", link: "https://example.com/b" },
    ],
  ],
  [
    "share a link and date and have no guids",
    [
      { title: "Red", link, pubDate },
      { title: "Blue", link, pubDate },
    ],
  ],
  [
    "have the guids 007 and 7",
    [
      { guid: "007", title: "1984" },
      { guid: "7", title: "1984" },
    ],
  ],
  ["have only descriptions", [{ description: "Rain" }, { description: "Snow" }]],
  [
    "differ only in date and text",
    [
      { title: "Status", link, pubDate, description: "Up" },
      { title: "Status", link, pubDate: "2024-04-01", description: "Down" },
    ],
  ],
])("lists two entries that %s, also after a refresh", async (_similarity, items) => {
  await followItems(dependencies, items);
  const articles = await listArticles(dependencies);

  await refreshWithItems(dependencies, [...items].reverse());

  expect(articles).toHaveLength(2);
  expect(await listArticles(dependencies)).toEqual(articles);
});

it("lists an entry once when a document repeats it under another guid", async () => {
  await followItems(dependencies, [
    { guid: "1", link, title: "A", pubDate },
    { guid: "2", link, title: "A", pubDate },
  ]);

  expect(await listTitles(dependencies)).toEqual(["A"]);
});

it("adds the new entry of a feed that numbers its entries by position", async () => {
  const numberItems = (titles: string[]) =>
    titles.map((title, index) => createRssItem(title, { guid: String(index), pubDate }));
  await followItems(dependencies, numberItems(["B", "A"]));

  await refreshWithItems(dependencies, numberItems(["C", "B"]));

  expect(await listTitles(dependencies)).toEqual(["C", "B", "A"]);
});

it.each([undefined, "soon", "2099-01-01"])(
  "sorts an entry dated %s by its fetch time",
  async (date) => {
    const formatOffset = (days: number) =>
      new Date(dependencies.getNow() + days * DAY_MS).toISOString();
    await followItems(dependencies, [
      createRssItem("Earlier", { pubDate: formatOffset(-1) }),
      createRssItem("Undated", { pubDate: date }),
    ]);
    dependencies.advanceTime(2 * DAY_MS);

    await refreshWithItems(dependencies, [createRssItem("Later", { pubDate: formatOffset(-1) })]);

    expect(await listTitles(dependencies)).toEqual(["Later", "Undated", "Earlier"]);
  },
);

it("never lists an entry twice or resets its state, in any sequence of refreshes", async () => {
  const step = fc.record({
    entryNumbers: fc.array(fc.nat(5), { maxLength: 6 }),
    revision: fc.nat(2),
    action: fc.constantFrom("none", "markRead", "save", "prune", "overlap"),
  });
  // A feed can change its guids or its titles. An entry that changes both at once is a new entry.
  const itemStyles = {
    stableGuids: (number: number, revision: number) => ({
      guid: `${number}`,
      title: `${revision}`,
    }),
    noGuids: (_number: number, revision: number) => ({ title: `${revision}` }),
    changingGuids: (number: number, revision: number) => ({ guid: `${number + revision * 10}` }),
  };
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...Object.values(itemStyles)),
      fc.array(step),
      async (getFields, steps) => {
        const dependencies = createTestDependencies();
        await followItems(dependencies, []);
        const seenLinks = new Set<string>();
        for (const { entryNumbers, revision, action } of steps) {
          const items = entryNumbers.map((number) => ({
            link: `${link}/${number}`,
            description: `Revision ${revision}`,
            pubDate,
            ...getFields(number, revision),
          }));
          const expectedStates = await listStates(dependencies);
          for (const { link } of items) {
            if (!seenLinks.has(link)) expectedStates.push(`${link} false null`);
            seenLinks.add(link);
          }

          const refresh = refreshWithItems(dependencies, items);
          await Promise.all([refresh, action === "overlap" && refreshFeeds(dependencies)]);

          expect(await listStates(dependencies)).toEqual(expectedStates.sort());
          await performAction(dependencies, action);
        }
      },
    ),
    { numRuns: 50 },
  );
});

async function listStates(dependencies: TestDependencies) {
  const articles = await listArticles(dependencies);
  return articles.map(({ link, read, savedItemId }) => `${link} ${read} ${savedItemId}`).sort();
}

async function performAction(dependencies: TestDependencies, action: string) {
  const [article] = await listArticles(dependencies);
  if (action === "save" && article) await saveFeedArticle(dependencies, article.id);
  if (action === "markRead") await markAllRead(dependencies, { scope: {} });
  if (action === "prune") {
    // Ages the articles without the clock, because a key expires after 90 days of absence.
    await dependencies.database.runStatement("UPDATE feedArticles SET fetchedAt = 0");
    await pruneFeedArticles(dependencies);
  }
}
