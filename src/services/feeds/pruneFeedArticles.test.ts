import { beforeEach, expect, it } from "vitest";

import {
  createTestDependencies,
  type TestDependencies,
} from "../../../test/createTestDependencies";
import {
  createRssItem,
  followItems,
  listTitles,
  refreshWithItems,
} from "../../../test/fixtures/feedFixtures";
import { DAY_MS } from "../limits";
import { saveLink } from "../links/saveLink";
import { pruneFeedArticles } from "./pruneFeedArticles";

const ITEM = createRssItem("Old", { pubDate: "2001-01-01" });

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = createTestDependencies();
  await followItems(dependencies, [ITEM]);
});

function pruneAfterDays(dayCount: number) {
  dependencies.advanceTime(dayCount * DAY_MS);
  return pruneFeedArticles(dependencies);
}

it("counts the 90 days from the fetch, not from the publication", async () => {
  expect(await pruneAfterDays(89)).toBe(0);
  expect(await pruneAfterDays(2)).toBe(1);
});

it("keeps a saved article", async () => {
  await saveLink(dependencies, { url: ITEM.link });

  await pruneAfterDays(91);

  expect(await listTitles(dependencies)).toEqual(["Old"]);
});

it("does not list a pruned entry again for as long as the feed has it", async () => {
  for (let round = 0; round < 4; round += 1) {
    await pruneAfterDays(91);
    await refreshWithItems(dependencies, [ITEM]);

    expect(await listTitles(dependencies)).toEqual([]);
  }
});

it("deletes the key of a pruned entry that has left the feed", async () => {
  await pruneAfterDays(91);
  dependencies.advanceTime(91 * DAY_MS);

  await refreshWithItems(dependencies, []);

  expect(await dependencies.database.getRows("SELECT id FROM feedPrunedEntries")).toEqual([]);
});
