import { beforeEach, describe, expect, it } from "vitest";

import { createTestDependencies } from "../../../test/createTestDependencies";
import {
  ARTICLE_URL,
  createImageResponse,
  createPageResponse,
  listTitles,
  saveFetchedLink,
  searchTitles,
} from "../../../test/libraryFixtures";
import { deleteItems } from "../items/bulkActions";
import { editItem } from "../items/editItem";
import { getItemDetail } from "../items/getItem";
import { writeItemChanges } from "../items/itemWrites";
import { HOUR_MS, MAX_PAGE_BYTES } from "../limits";
import { processPendingLinks } from "./processPendingLinks";
import { buildLinkItem, FETCH_PRIORITY, insertNewLinks, saveLink } from "./saveLink";

let dependencies;
beforeEach(() => {
  dependencies = createTestDependencies();
});

async function runAttempts(attemptCount) {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    await processPendingLinks(dependencies);
    dependencies.advanceTime(HOUR_MS);
  }
}

describe("a page", () => {
  it("becomes searchable by a word of its text, under its own title", async () => {
    await saveFetchedLink(
      dependencies,
      createPageResponse({ title: "Night trains", content: "<p>Bring earplugs.</p>" }),
    );

    expect(await searchTitles(dependencies, "earplugs")).toEqual(["Night trains"]);
  });

  it("without a description gets its first paragraph as the excerpt", async () => {
    const itemId = await saveFetchedLink(dependencies);

    expect((await getItemDetail(dependencies, itemId)).excerpt).toMatch(
      /^The sleeper leaves at dusk/,
    );
  });

  it("does not overwrite a title that the user typed", async () => {
    const { itemId } = await saveLink(dependencies, { url: ARTICLE_URL });
    await editItem(dependencies, itemId, { title: "For the trip" });

    await saveFetchedLink(dependencies);

    expect(await listTitles(dependencies)).toEqual(["For the trip"]);
  });

  it("keeps its URL as saved after a redirect", async () => {
    const itemId = await saveFetchedLink(dependencies, {
      ...createPageResponse(),
      finalUrl: "https://example.com/login",
    });

    expect((await getItemDetail(dependencies, itemId)).url).toBe(ARTICLE_URL);
  });

  it("is not a failure when it is a video without an article", async () => {
    dependencies.httpFetcher.setResponse("https://example.com/poster.png", createImageResponse());
    const body = `<title>A crossing</title><meta property="og:image" content="/poster.png"><video></video>`;

    const itemId = await saveFetchedLink(dependencies, { body });

    expect(await getItemDetail(dependencies, itemId)).toMatchObject({
      title: "A crossing",
      extractStatus: "ok",
      thumbnailPath: expect.any(String),
    });
  });

  it("keeps the known title and stores no article when it only asks for JavaScript", async () => {
    await saveLink(dependencies, { url: ARTICLE_URL, title: "Night trains" });
    const body =
      "<title>Just a moment</title><p>Please enable JavaScript and cookies to continue.</p>";

    const itemId = await saveFetchedLink(dependencies, { body });

    expect(await getItemDetail(dependencies, itemId)).toMatchObject({
      title: "Night trains",
      wordCount: null,
    });
  });

  it("fails at once, naming the limit, when it is over 10 MB", async () => {
    const itemId = await saveFetchedLink(dependencies, {
      body: new Uint8Array(MAX_PAGE_BYTES + 1),
    });

    expect(await getItemDetail(dependencies, itemId)).toMatchObject({
      extractStatus: "failed",
      lastError: "The download is larger than 10 MB.",
    });
  });
});

describe("a linked file", () => {
  const PDF_RESPONSE = { headers: { "content-type": "application/pdf" }, body: "%PDF-1.7" };

  it("is stored for opening offline", async () => {
    const { mediaPath } = await getItemDetail(
      dependencies,
      await saveFetchedLink(dependencies, PDF_RESPONSE),
    );

    expect(mediaPath).toMatch(/\.pdf$/);
    expect(Buffer.from(await dependencies.fileStore.readBytes(mediaPath)).toString()).toBe(
      "%PDF-1.7",
    );
  });

  it.each([
    ["", "PDF from example.com"],
    ['attachment; filename="tide_tables-2025.pdf"', "tide tables 2025"],
    ["attachment; filename*=UTF-8''Mar%C3%A9es.pdf", "Marées"],
  ])("with Content-Disposition %j is titled %j", async (disposition, expected) => {
    const headers = { ...PDF_RESPONSE.headers, "content-disposition": disposition };

    await saveFetchedLink(dependencies, { ...PDF_RESPONSE, headers });

    expect(await listTitles(dependencies)).toEqual([expected]);
  });

  it("leaves no file when its item is deleted during the request", async () => {
    const { itemId } = await saveLink(dependencies, { url: ARTICLE_URL });

    await saveFetchedLink(dependencies, () =>
      deleteItems(dependencies, [itemId]).then(() => PDF_RESPONSE),
    );

    expect(dependencies.fileStore.listAllFiles()).toEqual([]);
  });
});

describe("an unreachable link", () => {
  let itemId;
  beforeEach(async () => {
    ({ itemId } = await saveLink(dependencies, { url: ARTICLE_URL }));
  });

  it.each([
    [2, "pending"],
    [3, "failed"],
  ])("after %d failures is %s", async (attemptCount, extractStatus) => {
    await runAttempts(attemptCount);

    expect(await getItemDetail(dependencies, itemId)).toMatchObject({
      extractStatus,
      lastError: "Couldn't reach example.com.",
    });
  });

  it("is not requested again before its retry delay has passed", async () => {
    await processPendingLinks(dependencies);
    await processPendingLinks(dependencies);

    expect(dependencies.httpFetcher.requests).toHaveLength(1);
  });

  it("is not requested while the device is offline", async () => {
    dependencies.networkMonitor.setOnline(false);

    await runAttempts(4);

    expect(dependencies.httpFetcher.requests).toEqual([]);
  });

  it("does not count a request during which the device went offline", async () => {
    await saveFetchedLink(dependencies, () => dependencies.networkMonitor.setOnline(false));

    expect(await getItemDetail(dependencies, itemId)).toMatchObject({
      extractStatus: "pending",
      attemptCount: 0,
    });
  });
});

describe("a link that has a feed entry's text", () => {
  let itemId;
  beforeEach(async () => {
    ({ itemId } = await saveLink(dependencies, { url: ARTICLE_URL, origin: "feed" }));
    const article = { html: "<p>Entry</p>", text: "Entry", wordCount: 500 };
    await dependencies.database.runTransaction((transaction) =>
      writeItemChanges(transaction, itemId, {}, article),
    );
  });

  it("keeps it when the page has less", async () => {
    await saveFetchedLink(dependencies, createPageResponse({ paragraphCount: 8 }));

    expect((await getItemDetail(dependencies, itemId)).wordCount).toBe(500);
  });

  it("replaces it when the page has more", async () => {
    await saveFetchedLink(dependencies, createPageResponse({ paragraphCount: 40 }));

    expect((await getItemDetail(dependencies, itemId)).wordCount).toBeGreaterThan(500);
  });

  it("is not shown as failed when the page stays unreachable", async () => {
    await runAttempts(3);

    expect(await getItemDetail(dependencies, itemId)).toMatchObject({
      extractStatus: "ok",
      wordCount: 500,
    });
  });
});

describe("with 50 imported links waiting", () => {
  beforeEach(async () => {
    await saveLink(dependencies, { url: ARTICLE_URL });
    dependencies.advanceTime(1);
    const links = Array.from({ length: 50 }, (_, index) => ({
      ...buildLinkItem(dependencies, { url: `example.com/${index}` }),
      fetchPriority: FETCH_PRIORITY.bulk,
    }));
    await dependencies.database.runTransaction((transaction) =>
      insertNewLinks(dependencies, transaction, links),
    );
  });

  it("fetches an older link that the user saved first", async () => {
    await processPendingLinks(dependencies);

    expect(dependencies.httpFetcher.requests[0].url).toBe(ARTICLE_URL);
  });

  it("requests each link once although two runs overlap", async () => {
    await Promise.all([processPendingLinks(dependencies), processPendingLinks(dependencies)]);

    expect(dependencies.httpFetcher.requests).toHaveLength(51);
  });
});
