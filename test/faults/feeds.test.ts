import { expect, it } from "vitest";

import { selectFeeds } from "../../src/database/feeds";
import { pruneFeedArticles, RETENTION_MS } from "../../src/services/feeds/pruneFeedArticles";
import { refreshDueFeeds } from "../../src/services/feeds/refreshFeeds";
import { saveFeedArticle } from "../../src/services/feeds/saveFeedArticle";
import { HOUR_MS } from "../../src/services/limits";
import {
  createRss,
  createRssItem,
  FEED_URL,
  followItems,
  listArticles,
  listTitles,
  refreshWithItems,
} from "../fixtures/feedFixtures";
import { runWithEachFault } from "./injectFaults";

const STORED_ITEM = createRssItem("Stored", { description: "Text" });

it("stores a refresh's entries and ETag together, or neither", async () => {
  const faultCount = await runWithEachFault({
    async prepareLibrary(dependencies) {
      await followItems(dependencies, [STORED_ITEM]);
      const body = createRss([createRssItem("New"), { ...STORED_ITEM, guid: "changed" }]);
      dependencies.httpFetcher.setResponse(FEED_URL, { headers: { etag: "2" }, body });
      dependencies.advanceTime(HOUR_MS);
    },
    runOperation: (dependencies) => refreshDueFeeds(dependencies),
    async verifyLibrary(dependencies, { isConfirmed }) {
      expect(await listTitles(dependencies)).toEqual(isConfirmed ? ["New", "Stored"] : ["Stored"]);
      expect(await selectFeeds(dependencies.database)).toMatchObject([
        { etag: isConfirmed ? "2" : null },
      ]);
    },
  });

  expect(faultCount).toBeGreaterThan(5);
});

it("follows a feed with its entries, or not at all", async () => {
  await runWithEachFault({
    prepareLibrary() {},
    runOperation: (dependencies) => followItems(dependencies, [STORED_ITEM]),
    async verifyLibrary(dependencies, { isConfirmed }) {
      expect(await selectFeeds(dependencies.database)).toHaveLength(Number(isConfirmed));
      expect(await listTitles(dependencies)).toHaveLength(Number(isConfirmed));
    },
  });
});

it("marks an article as saved exactly when its save was confirmed", async () => {
  await runWithEachFault({
    async prepareLibrary(dependencies) {
      await followItems(dependencies, [STORED_ITEM]);
      return (await listArticles(dependencies))[0].id;
    },
    runOperation: saveFeedArticle,
    async verifyLibrary(dependencies, { isConfirmed }) {
      expect(await listTitles(dependencies, { filter: "saved" })).toHaveLength(Number(isConfirmed));
    },
  });
});

it("never prunes an article without keeping its key", async () => {
  await runWithEachFault({
    async prepareLibrary(dependencies) {
      await followItems(dependencies, [STORED_ITEM]);
      dependencies.advanceTime(RETENTION_MS + HOUR_MS);
    },
    runOperation: pruneFeedArticles,
    async verifyLibrary(dependencies) {
      expect((await refreshWithItems(dependencies, [STORED_ITEM])).newArticleCount).toBe(0);
    },
  });
});
