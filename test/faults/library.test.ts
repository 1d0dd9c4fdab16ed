import { expect, it } from "vitest";

import { saveCapture } from "../../src/services/capture/saveCapture";
import {
  listShareDrafts,
  receiveShare,
  saveShareDraft,
} from "../../src/services/capture/shareDrafts";
import { createCollection } from "../../src/services/collections/collections";
import { cleanUpFiles } from "../../src/services/files/cleanUpFiles";
import { addTags, deleteItems, moveItems } from "../../src/services/items/bulkActions";
import { getItemDetail } from "../../src/services/items/getItem";
import { listMatchingItemIds } from "../../src/services/items/listItems";
import { DAY_MS, HOUR_MS } from "../../src/services/limits";
import { processPendingLinks } from "../../src/services/links/processPendingLinks";
import { saveLink } from "../../src/services/links/saveLink";
import { checkWatcher } from "../../src/services/watchers/checkWatcher";
import { addWatcher } from "../../src/services/watchers/watchers";
import { createExternalFile } from "../createTestDependencies";
import {
  ARTICLE_URL,
  createImageResponse,
  createLinksResponse,
  createPageResponse,
  listTitles,
  searchTitles,
} from "../libraryFixtures";
import { runWithEachFault } from "./injectFaults";
import { listNamedFiles } from "./libraryIntegrity";

const TITLES = ["ticket", "photo"];
const files = [createExternalFile("photo.jpg", "JPEG"), createExternalFile("ticket.pdf", "PDF")];

async function saveFiles(dependencies) {
  await saveCapture(dependencies, { kind: "files", files }, { tagNames: ["trip"] });
}

async function prepareFileItems(dependencies) {
  await saveFiles(dependencies);
  return listMatchingItemIds(dependencies, {});
}

async function expectNoOrphansAfterCleanup(dependencies) {
  dependencies.advanceTime(2 * DAY_MS);
  await cleanUpFiles(dependencies);
  expect(dependencies.fileStore.listAllFiles()).toEqual(
    await listNamedFiles(dependencies.database),
  );
}

it("saves all files of a capture or none, whichever operation fails", async () => {
  await runWithEachFault({
    prepareLibrary() {},
    runOperation: saveFiles,
    async verifyLibrary(dependencies, { isConfirmed }) {
      expect(await listTitles(dependencies)).toEqual(isConfirmed ? TITLES : []);
      await expectNoOrphansAfterCleanup(dependencies);
    },
  });
});

it("keeps a share either as a draft or as items, whichever operation fails", async () => {
  await runWithEachFault({
    async prepareLibrary(dependencies) {
      await receiveShare(dependencies, { text: null, title: null, files });
      return (await listShareDrafts(dependencies))[0];
    },
    runOperation: saveShareDraft,
    async verifyLibrary(dependencies, { fixture, isConfirmed }) {
      expect(await listTitles(dependencies)).toEqual(isConfirmed ? TITLES : []);
      expect(await listShareDrafts(dependencies)).toEqual(isConfirmed ? [] : [fixture]);
      await expectNoOrphansAfterCleanup(dependencies);
    },
  });
});

it("deletes all selected items or none, whichever operation fails", async () => {
  await runWithEachFault({
    prepareLibrary: prepareFileItems,
    runOperation: deleteItems,
    async verifyLibrary(dependencies, { isConfirmed }) {
      expect(await listTitles(dependencies)).toEqual(isConfirmed ? [] : TITLES);
      await expectNoOrphansAfterCleanup(dependencies);
    },
  });
});

it("moves all selected items or none, whichever operation fails", async () => {
  await runWithEachFault({
    prepareLibrary: async (dependencies) => ({
      itemIds: await prepareFileItems(dependencies),
      collectionId: (await createCollection(dependencies, { name: "Reading" })).id,
    }),
    runOperation: (dependencies, { itemIds, collectionId }) =>
      moveItems(dependencies, itemIds, collectionId),
    async verifyLibrary(dependencies, { fixture: { collectionId }, isConfirmed }) {
      expect(await listTitles(dependencies, { collectionId })).toEqual(isConfirmed ? TITLES : []);
    },
  });
});

it("tags all selected items or none, whichever operation fails", async () => {
  await runWithEachFault({
    prepareLibrary: prepareFileItems,
    runOperation: (dependencies, itemIds) => addTags(dependencies, itemIds, ["spring"]),
    async verifyLibrary(dependencies, { isConfirmed }) {
      expect(await searchTitles(dependencies, "spring")).toEqual(isConfirmed ? TITLES : []);
    },
  });
});

it.each([
  ["an illustrated page", createPageResponse({ content: '<img src="/photo.png">' })],
  ["a PDF", { body: "%PDF-1.7" }],
])("completes %s on the next run, whichever operation fails", async (_description, response) => {
  function fetchLinks(dependencies) {
    dependencies.httpFetcher.setResponse(ARTICLE_URL, response);
    dependencies.httpFetcher.setResponse("https://example.com/photo.png", createImageResponse());
    return processPendingLinks(dependencies);
  }

  await runWithEachFault({
    prepareLibrary: (dependencies) => saveLink(dependencies, { url: ARTICLE_URL }),
    runOperation: fetchLinks,
    async verifyLibrary(dependencies, { fixture }) {
      dependencies.advanceTime(HOUR_MS);
      await fetchLinks(dependencies);
      expect((await getItemDetail(dependencies, fixture.itemId)).extractStatus).toBe("ok");
      await expectNoOrphansAfterCleanup(dependencies);
    },
  });
});

it("saves a watcher's find exactly once by the next check, whichever operation fails", async () => {
  function checkPage(dependencies, watcher, names) {
    dependencies.httpFetcher.setResponse(watcher.url, createLinksResponse(names));
    return checkWatcher(dependencies, watcher.id);
  }

  await runWithEachFault({
    async prepareLibrary(dependencies) {
      const input = {
        url: "https://example.com/news",
        filter: null,
        intervalHours: 1,
        collectionId: null,
      };
      return checkPage(dependencies, await addWatcher(dependencies, input), ["a"]);
    },
    runOperation: (dependencies, watcher) => checkPage(dependencies, watcher, ["a", "b"]),
    async verifyLibrary(dependencies, { fixture }) {
      await checkPage(dependencies, fixture, ["a", "b"]);
      expect(await listTitles(dependencies)).toEqual(["example.com/b"]);
    },
  });
});
