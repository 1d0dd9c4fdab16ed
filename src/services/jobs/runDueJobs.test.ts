import { beforeEach, expect, it, vi } from "vitest";

import { createTestDependencies } from "../../../test/createTestDependencies";
import { expectConsistentLibrary } from "../../../test/faults/libraryIntegrity";
import {
  ARTICLE_URL,
  createLinksResponse,
  createPageResponse,
  listTitles,
  saveNote,
} from "../../../test/libraryFixtures";
import { HOUR_MS } from "../limits";
import { saveLink } from "../links/saveLink";
import { DEFAULT_SETTINGS } from "../settings/defaultSettings";
import { checkWatcher } from "../watchers/checkWatcher";
import { addWatcher } from "../watchers/watchers";
import { runDueJobs } from "./runDueJobs";

const WATCHED_URL = "https://example.com/news";

// A watcher is due, and its page has gained a link to ARTICLE_URL.
let dependencies;
beforeEach(async () => {
  dependencies = createTestDependencies();
  const { httpFetcher } = dependencies;
  httpFetcher.setResponse(WATCHED_URL, createLinksResponse([]));
  const { id } = await addWatcher(dependencies, {
    url: WATCHED_URL,
    filter: null,
    intervalHours: 1,
    collectionId: null,
  });
  await checkWatcher(dependencies, id);
  httpFetcher.setResponse(WATCHED_URL, createLinksResponse(["trains"]));
  httpFetcher.setResponse(ARTICLE_URL, createPageResponse({ title: "Night trains" }));
  httpFetcher.requests.length = 0;
  dependencies.advanceTime(HOUR_MS);
});

it("fetches a watcher's finds in the same run", async () => {
  await runDueJobs(dependencies, { trigger: "background" });

  expect(await listTitles(dependencies)).toEqual(["Night trains"]);
});

it("requests each page once when two runs start together", async () => {
  await Promise.all([
    runDueJobs(dependencies, { trigger: "background" }),
    runDueJobs(dependencies, { trigger: "foreground" }),
  ]);

  expect(dependencies.httpFetcher.requests.map(({ url }) => url)).toEqual([
    WATCHED_URL,
    ARTICLE_URL,
  ]);
});

it("neither loses nor duplicates foreground saves that overlap a background run", async () => {
  await Promise.all([
    runDueJobs(dependencies, { trigger: "background" }),
    saveLink(dependencies, { url: ARTICLE_URL }),
    saveNote(dependencies, "Packing"),
  ]);

  expect(await listTitles(dependencies, {}, "titleAscending")).toEqual(["Night trains", "Packing"]);
  await expectConsistentLibrary(dependencies);
});

it.each([
  ["background", 0],
  ["foreground", 2],
])("with background refresh off, a %s run makes %d requests", async (trigger, requestCount) => {
  vi.spyOn(dependencies.settingsReader, "readSettings").mockResolvedValue({
    ...DEFAULT_SETTINGS,
    isBackgroundRefreshEnabled: false,
  });

  await runDueJobs(dependencies, { trigger });

  expect(dependencies.httpFetcher.requests).toHaveLength(requestCount);
});

it("returns a job's failure and still runs the later jobs", async () => {
  const error = new Error("injected failure");
  vi.spyOn(dependencies.settingsStorage, "setItem").mockRejectedValue(error);

  const failures = await runDueJobs(dependencies, { trigger: "foreground" });

  expect(failures).toContainEqual({ title: "Removing temporary files", error });
  expect(await listTitles(dependencies)).toEqual(["Night trains"]);
});
