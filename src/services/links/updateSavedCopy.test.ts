import { expect, it } from "vitest";

import { createTestDependencies } from "../../../test/createTestDependencies";
import { ARTICLE_URL, createPageResponse, saveFetchedLink } from "../../../test/libraryFixtures";
import { selectArticleHtml } from "../../database/articles";
import { getItemDetail } from "../items/getItem";
import { refetchLink, retryLink } from "./updateSavedCopy";

it("replaces the stored article with the page's current text", async () => {
  const dependencies = createTestDependencies();
  const itemId = await saveFetchedLink(dependencies);
  dependencies.httpFetcher.setResponse(
    ARTICLE_URL,
    createPageResponse({ content: "<p>It now runs daily.</p>" }),
  );

  await refetchLink(dependencies, itemId);

  expect(await selectArticleHtml(dependencies.database, itemId)).toContain("It now runs daily.");
});

it.each([
  ["http_status", { status: 500 }],
  ["article_not_found", { body: "<title>Sign in</title>" }],
  ["article_shorter", createPageResponse({ paragraphCount: 5 })],
])("keeps the stored article when fetching again fails with %s", async (code, response) => {
  const dependencies = createTestDependencies();
  const itemId = await saveFetchedLink(dependencies, createPageResponse({ paragraphCount: 30 }));
  const storedHtml = await selectArticleHtml(dependencies.database, itemId);
  dependencies.httpFetcher.setResponse(ARTICLE_URL, response);

  await expect(refetchLink(dependencies, itemId)).rejects.toMatchObject({ code });

  expect(await selectArticleHtml(dependencies.database, itemId)).toBe(storedHtml);
});

it("gives a failed link all of its attempts again on Retry", async () => {
  const dependencies = createTestDependencies();
  const itemId = await saveFetchedLink(dependencies, { body: "" });

  await retryLink(dependencies, itemId);

  expect(await getItemDetail(dependencies, itemId)).toMatchObject({
    extractStatus: "pending",
    attemptCount: 0,
  });
});

it.each([
  [
    "a JSON error",
    { headers: { "content-type": "application/json" }, body: '{"error":"expired"}' },
  ],
  ["an empty body", { status: 202, headers: { "content-type": "application/pdf" } }],
  ["a sign-in page", createPageResponse({ title: "Sign in" })],
])("keeps a saved PDF when fetching again returns %s", async (_description, response) => {
  const dependencies = createTestDependencies();
  const itemId = await saveFetchedLink(dependencies, { body: "%PDF-1.7" });
  const storedItem = await getItemDetail(dependencies, itemId);
  dependencies.httpFetcher.setResponse(ARTICLE_URL, response);

  await expect(refetchLink(dependencies, itemId)).rejects.toMatchObject({
    code: "file_type_changed",
  });

  expect(await getItemDetail(dependencies, itemId)).toEqual(storedItem);
});
