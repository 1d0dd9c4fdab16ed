import { expect, it } from "vitest";

import { editLibraryJson, exportToFile } from "../../../test/backup/backupFiles";
import { createFullLibrary, saveArticle, saveNote } from "../../../test/backup/fillLibrary";
import { snapshotLibrary, snapshotTables } from "../../../test/backup/snapshotLibrary";
import { createTestDependencies } from "../../../test/createTestDependencies";
import { createCollection, editCollection, listCollections } from "../collections/collections";
import { importFile } from "../imports/importFile";
import { deleteItems } from "../items/bulkActions";
import { editItem } from "../items/editItem";
import { saveLink } from "../links/saveLink";
import { listTags } from "../tags/tags";

it("skips and reports everything whose id exists", async () => {
  const dependencies = await createFullLibrary();

  const report = await importFile(dependencies, await exportToFile(dependencies));

  expect(report).toEqual({
    source: "backup",
    items: { addedCount: 0, skippedCount: 6 },
    collections: { addedCount: 0, skippedCount: 1 },
    feeds: { addedCount: 0, skippedCount: 1 },
    watchers: { addedCount: 0, skippedCount: 1 },
  });
});

it("keeps an edit that was made after the export", async () => {
  const dependencies = await createFullLibrary();
  const { itemId } = await saveNote(dependencies, "Draft");
  const file = await exportToFile(dependencies);
  await editItem(dependencies, itemId, { title: "Final" });
  const expected = await snapshotLibrary(dependencies);

  await importFile(dependencies, file);

  expect(await snapshotLibrary(dependencies)).toEqual(expected);
});

it("skips a link that the library has under another id, with its files", async () => {
  const [source, target] = [createTestDependencies(), createTestDependencies()];
  await saveArticle(source, "https://example.com/a?utm_source=mail");
  await saveLink(target, { url: "https://example.com/a" });
  const expected = await snapshotLibrary(target);

  await importFile(target, await exportToFile(source));

  expect(await snapshotLibrary(target)).toEqual(expected);
});

it("merges two collections named Reading that have different ids", async () => {
  const target = await createFullLibrary("example.org");

  await importFile(target, await exportToFile(await createFullLibrary("example.com")));

  expect(await listCollections(target)).toMatchObject([{ name: "Reading", itemCount: 2 }]);
});

it("merges tags by name", async () => {
  const target = createTestDependencies();
  await saveNote(target, "Mine", { tagNames: ["travel"] });

  await importFile(target, await exportToFile(await createFullLibrary()));

  expect(await listTags(target)).toMatchObject([
    { name: "lists" },
    { name: "travel", itemCount: 3 },
  ]);
});

it("returns a deleted item to its collection after a rename", async () => {
  const dependencies = createTestDependencies();
  const { id, color } = await createCollection(dependencies, { name: "Reading" });
  const { itemId } = await saveNote(dependencies, "A", { collectionId: id });
  const file = await exportToFile(dependencies);
  await deleteItems(dependencies, [itemId]);
  await editCollection(dependencies, id, { name: "Books", color });

  await importFile(dependencies, file);

  expect(await listCollections(dependencies)).toMatchObject([{ name: "Books", itemCount: 1 }]);
});

it.each(["feeds", "feedArticles", "feedArticleContents", "watchers", "collectionSuggestions"])(
  "adds nothing to %s when both libraries follow the same site under different ids",
  async (table) => {
    const target = await createFullLibrary("example.com");
    const expected = (await snapshotTables(target))[table];

    await importFile(target, await exportToFile(await createFullLibrary("example.com")));

    expect((await snapshotTables(target))[table]).toEqual(expected);
  },
);

it("sanitizes article HTML", async () => {
  const file = editLibraryJson(await exportToFile(await createFullLibrary()), (json) =>
    json.replace("<p>The corridor", "<script>alert(1)</script><p onclick=alert(1)>The corridor"),
  );
  const target = createTestDependencies();

  await importFile(target, file);

  expect((await snapshotTables(target)).articles[0].html).toMatch(/^<p>The corridor/);
});
