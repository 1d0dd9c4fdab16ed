import { beforeEach, describe, expect, it } from "vitest";

import { createTestDependencies } from "../../../test/createTestDependencies";
import { createLinksResponse, listTitles } from "../../../test/libraryFixtures";
import { deleteItems } from "../items/bulkActions";
import { listMatchingItemIds } from "../items/listItems";
import { HOUR_MS } from "../limits";
import { checkDueWatchers } from "./checkWatcher";
import { addWatcher, editWatcher, listWatchers, resumeWatcher } from "./watchers";

const PAGE_URL = "https://example.com/news";

let dependencies, watcher;
beforeEach(async () => {
  dependencies = createTestDependencies();
  watcher = await addWatcher(dependencies, {
    url: PAGE_URL,
    filter: null,
    intervalHours: 1,
    collectionId: null,
  });
});

async function runHourlyChecks(responses, signal) {
  for (const response of responses) {
    dependencies.httpFetcher.setResponse(PAGE_URL, response);
    dependencies.advanceTime(HOUR_MS);
    await checkDueWatchers(dependencies, signal);
  }
}

function checkPages(...pages) {
  return runHourlyChecks(pages.map(createLinksResponse));
}

function failChecks(checkCount) {
  return runHourlyChecks(Array(checkCount).fill({ status: 503 }));
}

function createNames(prefix, length) {
  return Array.from({ length }, (_, index) => `${prefix}${index}`);
}

describe("finds", () => {
  it("creates nothing on the first successful check", async () => {
    await failChecks(1);

    await checkPages(["a", "b"]);

    expect(await listTitles(dependencies)).toEqual([]);
  });

  it("saves a link that appears after the baseline, with origin watcher", async () => {
    await checkPages(["a"], ["a", "b"]);

    expect(await dependencies.database.getRows("SELECT url, origin FROM items")).toEqual([
      { url: "https://example.com/b", origin: "watcher" },
    ]);
  });

  it("does not take a script-only bot check for the baseline", async () => {
    await runHourlyChecks([{ status: 202, body: "<script>verifyBrowser()</script>" }]);

    await checkPages(["a", "b"]);

    expect(await listTitles(dependencies)).toEqual([]);
  });

  it("ignores links that return after an empty page", async () => {
    await checkPages(["a", "b"], [], ["a", "b"]);

    expect(await listTitles(dependencies)).toEqual([]);
  });

  it("does not add a find again after its item was deleted", async () => {
    await checkPages(["a"], ["b"]);
    await deleteItems(dependencies, await listMatchingItemIds(dependencies, {}));

    await checkPages(["a"], ["b"]);

    expect(await listTitles(dependencies)).toEqual([]);
  });

  it("finds nothing on an unchanged page with 2,100 links", async () => {
    await checkPages(createNames("a", 2100), createNames("a", 2100));

    expect(await listTitles(dependencies)).toEqual([]);
  });

  it("drops the least recently seen link, not the first one recorded, at 2,000", async () => {
    await checkPages(["pinned", ...createNames("a", 1999)], ["pinned", "new"], ["pinned", "a0"]);

    expect(await listTitles(dependencies)).toEqual(["example.com/a0", "example.com/new"]);
  });

  it("records a new baseline after the filter is widened", async () => {
    await editWatcher(dependencies, watcher.id, { ...watcher, filter: "/jobs" });
    await checkPages(["jobs", "about"]);
    await editWatcher(dependencies, watcher.id, { ...watcher, filter: "" });

    await checkPages(["jobs", "about"]);

    expect(await listTitles(dependencies)).toEqual([]);
  });
});

it("is not checked again before its interval has passed", async () => {
  await checkPages(["a"]);
  dependencies.advanceTime(HOUR_MS - 1);

  await checkDueWatchers(dependencies);

  expect(dependencies.httpFetcher.requests).toHaveLength(1);
});

it("cannot be added a second time with the same address and filter", async () => {
  await expect(addWatcher(dependencies, watcher)).rejects.toMatchObject({ code: "watcher_exists" });
});

describe("failures", () => {
  it.each([
    [4, "active"],
    [5, "paused"],
  ])("after %d in a row the status is %s", async (checkCount, status) => {
    await failChecks(checkCount);

    expect(await listWatchers(dependencies)).toMatchObject([{ status }]);
  });

  it("sends one notification, however long the page stays down", async () => {
    await failChecks(8);

    expect(dependencies.notifier.notifications).toMatchObject([{ title: "Watcher paused" }]);
  });

  it("resets the count on a success", async () => {
    await failChecks(4);

    await checkPages(["a"]);

    expect(await listWatchers(dependencies)).toMatchObject([
      { consecutiveFailures: 0, lastError: null },
    ]);
  });

  it("resets the count on Resume", async () => {
    await failChecks(5);

    await resumeWatcher(dependencies, watcher.id);

    expect(await listWatchers(dependencies)).toMatchObject([
      { status: "active", consecutiveFailures: 0 },
    ]);
  });

  it("stays active through six checks while the device is offline", async () => {
    dependencies.networkMonitor.setOnline(false);

    await failChecks(6);

    expect(await listWatchers(dependencies)).toMatchObject([
      { status: "active", consecutiveFailures: 0 },
    ]);
  });

  it("does not count a request that the system cancelled", async () => {
    const controller = new AbortController();

    await runHourlyChecks([() => controller.abort()], controller.signal);

    expect(await listWatchers(dependencies)).toMatchObject([{ consecutiveFailures: 0 }]);
  });
});
