import fs from "node:fs";
import { expect, it } from "vitest";

import { createExternalFile, createTestDependencies } from "../../../test/createTestDependencies";
import {
  createRss,
  createRssItem,
  FEED_URL,
  followItems,
  listTitles,
} from "../../../test/fixtures/feedFixtures";
import { selectFeeds } from "../../database/feeds";
import { MAX_IMPORT_FILE_BYTES } from "../limits";
import { exportOpml } from "./exportOpml";
import { importOpml, pickAndImportOpml } from "./importOpml";
import { refreshDueFeeds } from "./refreshFeeds";

function createOpml(...urls: string[]) {
  return `<opml><body>${urls.map((url) => `<outline xmlUrl="${url}"/>`).join("")}</body></opml>`;
}

it("reports the added, skipped and invalid feeds", async () => {
  const dependencies = createTestDependencies();
  await followItems(dependencies, []);
  const opml = createOpml(FEED_URL, "feed://example.org/a", "http://example.org/a/", "file:///a");

  expect(await importOpml(dependencies, opml)).toEqual({
    addedCount: 1,
    skippedCount: 2,
    invalidCount: 1,
  });
});

it("makes an imported feed due at once", async () => {
  const dependencies = createTestDependencies();
  dependencies.httpFetcher.setResponse(FEED_URL, { body: createRss([createRssItem("Tides")]) });
  await importOpml(dependencies, createOpml(FEED_URL));

  await refreshDueFeeds(dependencies);

  expect(await listTitles(dependencies)).toEqual(["Tides"]);
});

it("keeps names and groups through an export and an import", async () => {
  const source = createTestDependencies();
  const target = createTestDependencies();
  await followItems(source, [], { title: "Tides", groupName: "Coast & sea" });
  await exportOpml(source);
  const exportedBytes = fs.readFileSync(new URL(source.externalApps.calls[0].value));
  target.mediaPicker.nextFiles = [createExternalFile("feeds.opml", exportedBytes)];

  await pickAndImportOpml(target);

  expect(await selectFeeds(target.database)).toMatchObject([
    { title: "Tides", feedUrl: FEED_URL, groupName: "Coast & sea" },
  ]);
});

it("refuses a file over the size limit", async () => {
  const dependencies = createTestDependencies();
  const file = createExternalFile("feeds.opml", createOpml(FEED_URL));
  dependencies.mediaPicker.nextFiles = [{ ...file, sizeBytes: MAX_IMPORT_FILE_BYTES + 1 }];

  await expect(pickAndImportOpml(dependencies)).rejects.toMatchObject({ code: "file_too_large" });
});
