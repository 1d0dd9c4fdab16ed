import { insertMissingRows } from "../../src/database/backup/libraryTables";
import { updateKnownLinks } from "../../src/database/watchers";
import { saveCapture } from "../../src/services/capture/saveCapture";
import { createCollection } from "../../src/services/collections/collections";
import { dismissSuggestion } from "../../src/services/collections/suggestions";
import { writeItemChanges } from "../../src/services/items/itemWrites";
import { saveLink } from "../../src/services/links/saveLink";
import { addWatcher } from "../../src/services/watchers/watchers";
import type { CaptureOptions } from "../../src/types/items";
import {
  createExternalFile,
  createTestDependencies,
  type TestDependencies,
} from "../createTestDependencies";

export function saveNote(dependencies: TestDependencies, title: string, options?: CaptureOptions) {
  return saveCapture(dependencies, { kind: "note", title, body: "Passport, *charger*" }, options);
}

export function saveFile(
  dependencies: TestDependencies,
  name: string,
  content: string | Uint8Array = `bytes of ${name}`,
) {
  return saveCapture(dependencies, { kind: "files", files: [createExternalFile(name, content)] });
}

/** Saves a fetched link whose article has one stored image. */
export async function saveArticle(
  dependencies: TestDependencies,
  url: string,
  options?: CaptureOptions,
) {
  const { itemId } = await saveLink(dependencies, { ...options, url });
  const imagePath = `media/${itemId}/image-0a.jpg`;
  await dependencies.fileStore.writeBytes(imagePath, new Uint8Array([255, 216, 0]));
  const text = "The corridor lights dim.";
  const article = { html: `<p>${text}</p><img src="${imagePath}">`, text, wordCount: 4 };
  const changes = { title: "Night trains", notes: "For May", favorite: true, readProgress: 0.5 };
  await dependencies.database.runTransaction((transaction) =>
    writeItemChanges(transaction, itemId, { ...changes, extractStatus: "ok" }, article),
  );
  return { itemId, imagePath };
}

/** Returns a library with a row in every table and an item of every type. URLs are on `host`. */
export async function createFullLibrary(
  host = "example.com",
  dependencies = createTestDependencies(),
): Promise<TestDependencies> {
  const origin = `https://${host}`;
  const { id: collectionId } = await createCollection(dependencies, { name: "Reading" });
  await saveArticle(dependencies, `${origin}/trains`, { collectionId, tagNames: ["travel"] });
  await saveNote(dependencies, "Packing list", { tagNames: ["travel", "lists"] });
  await saveCapture(dependencies, {
    kind: "quote",
    body: "Go slowly.",
    source: "Sign",
    url: origin,
  });
  for (const name of ["photo.jpg", "café menu.pdf", "memo.m4a"]) await saveFile(dependencies, name);
  await dismissSuggestion(dependencies, { basis: "domain", name: host });
  const watcherInput = { url: `${origin}/jobs`, filter: "/jobs/", collectionId };
  const watcher = await addWatcher(dependencies, { ...watcherInput, intervalHours: 6 });
  await updateKnownLinks(dependencies.database, watcher.id, [`${origin}/jobs/1`]);
  await insertFeed(dependencies, origin);
  return dependencies;
}

async function insertFeed({ database, createUuid, getNow }: TestDependencies, origin: string) {
  const [feedId, articleId, now, link] = [createUuid(), createUuid(), getNow(), `${origin}/trains`];
  const keys = { feedId, storyKey: Number.MAX_SAFE_INTEGER, linkTitleHash: 2, contentHash: 3 };
  const entry = { title: "Night trains", link, normalizedLink: link, read: true, wordCount: 2 };
  await insertMissingRows(database, "feeds", [
    { id: feedId, title: "Slow routes", feedUrl: `${origin}/feed`, status: "active" },
  ]);
  await insertMissingRows(database, "feedArticles", [
    { ...keys, ...entry, id: articleId, guid: "007", fetchedAt: now, sortAt: now },
  ]);
  await insertMissingRows(database, "feedArticleContents", [
    { articleId, format: "html", baseUrl: link, source: "<p>All aboard</p>" },
  ]);
  await insertMissingRows(database, "feedPrunedEntries", [
    { ...keys, id: createUuid(), guid: "006", storyKey: 6, lastSeenAt: now },
  ]);
}
