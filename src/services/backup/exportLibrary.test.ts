import fc from "fast-check";
import { strFromU8 } from "fflate";
import { describe, expect, it, vi } from "vitest";

import { exportToFile, readZipEntries } from "../../../test/backup/backupFiles";
import {
  createFullLibrary,
  saveArticle,
  saveFile,
  saveNote,
} from "../../../test/backup/fillLibrary";
import { snapshotLibrary } from "../../../test/backup/snapshotLibrary";
import { createTestDependencies } from "../../../test/createTestDependencies";
import { saveCapture } from "../capture/saveCapture";
import { createCollection, deleteCollection } from "../collections/collections";
import { importFile } from "../imports/importFile";
import { deleteItems, moveItems } from "../items/bulkActions";
import { writeItemChanges } from "../items/itemWrites";
import { DEFAULT_SETTINGS } from "../settings/defaultSettings";
import { exportLibrary } from "./exportLibrary";

/** Exports `source`, imports the file under another storage root, and returns that library. */
async function copyThroughExport(source) {
  const target = createTestDependencies();
  await importFile(target, await exportToFile(source));
  return snapshotLibrary(target);
}

it("writes library.json as plain JSON with the format version and the settings", async () => {
  const entries = readZipEntries(await exportToFile(await createFullLibrary()));

  expect(JSON.parse(strFromU8(entries["library.json"]))).toMatchObject({
    formatVersion: 1,
    settings: DEFAULT_SETTINGS,
    collections: [{ name: "Reading" }],
  });
});

it("carries a row of every library table", async () => {
  const { tables } = await copyThroughExport(await createFullLibrary());

  expect(Object.keys(tables).filter((name) => tables[name].length === 0)).toEqual([]);
});

it("returns every entity and media byte after an import", async () => {
  const character = fc.string({ unit: "binary", minLength: 1, maxLength: 1 });
  const text = fc.string({ unit: fc.oneof(fc.constantFrom(...'"\\\n\r{}[],\u2028'), character) });
  const label = text.map((value) => `a${value}`);
  const capture = fc.oneof(
    fc.record({ kind: fc.constant("note"), title: text, body: label }),
    fc.record({ kind: fc.constant("quote"), body: label, source: text, url: fc.webUrl() }),
    fc.record({ kind: fc.constant("link"), url: fc.webUrl({ withFragments: true }), title: text }),
    fc.record({ kind: fc.constant("files"), name: label, bytes: fc.uint8Array({ minLength: 1 }) }),
  );
  const changes = fc.record({
    notes: text,
    favorite: fc.boolean(),
    readProgress: fc.nat(10_000).map((value) => value / 10_000),
    readAt: fc.option(fc.nat()),
  });
  const items = fc.array(fc.tuple(capture, fc.array(label, { maxLength: 3 }), changes));

  await fc.assert(
    fc.asyncProperty(items, async (inputs) => {
      const source = await createFullLibrary();
      for (const [content, tagNames, fields] of inputs) {
        const { itemId } = await (content.kind === "files"
          ? saveFile(source, content.name, content.bytes)
          : saveCapture(source, content, { tagNames }));
        await source.database.runTransaction((handle) => writeItemChanges(handle, itemId, fields));
      }

      expect(await copyThroughExport(source)).toEqual(await snapshotLibrary(source));
    }),
    { numRuns: 25 },
  );
});

it("round-trips a library that spans several batches and file chunks", async () => {
  const source = createTestDependencies();
  for (let index = 0; index < 300; index += 1) await saveNote(source, `Note ${index}`);
  for (const title of ["a", "ab", "abc"]) {
    await saveCapture(source, { kind: "note", title, body: "😀é ".repeat(80_000) });
  }

  expect(await copyThroughExport(source)).toEqual(await snapshotLibrary(source));
});

it("exports an article without an image whose file is lost", async () => {
  const source = createTestDependencies();
  const { imagePath } = await saveArticle(source, "https://example.com/a");
  await source.fileStore.deletePath(imagePath);

  const { tables } = await copyThroughExport(source);

  expect(tables.articles).toMatchObject([{ html: "<p>The corridor lights dim.</p>" }]);
});

it("keeps only the latest export in app storage", async () => {
  const dependencies = createTestDependencies();
  await exportLibrary(dependencies);
  dependencies.advanceTime(120_000);

  const path = await exportLibrary(dependencies);

  expect(dependencies.fileStore.listAllFiles()).toEqual([path]);
});

describe("with a write during the export", () => {
  /** Runs `write` once, just before the export starts the array `entity`. */
  function writeBeforeEntity({ fileStore }, entity, write) {
    const { appendBytes } = fileStore;
    const spy = vi.spyOn(fileStore, "appendBytes").mockImplementation(async (path, bytes) => {
      if (strFromU8(bytes).endsWith(`"${entity}":[`)) {
        spy.mockRestore();
        await write();
      }
      await appendBytes(path, bytes);
    });
  }

  it("omits an image that was deleted after its record was written", async () => {
    const source = createTestDependencies();
    await saveFile(source, "kept.jpg");
    const { itemId } = await saveFile(source, "deleted.jpg");
    writeBeforeEntity(source, "tags", () => deleteItems(source, [itemId]));

    const { tables } = await copyThroughExport(source);

    expect(tables.items).toMatchObject([{ mediaPath: expect.stringContaining("kept.jpg") }]);
  });

  it("starts again when a deletion makes the compression fail", async () => {
    const source = await createFullLibrary();
    vi.spyOn(source.zipArchiver, "createArchive").mockRejectedValueOnce(new Error("ENOENT"));

    expect(await copyThroughExport(source)).toEqual(await snapshotLibrary(source));
  });

  it("includes a collection that an item was just moved to", async () => {
    const source = createTestDependencies();
    const { itemId } = await saveNote(source, "A");
    writeBeforeEntity(source, "items", async () =>
      moveItems(source, [itemId], (await createCollection(source, { name: "New" })).id),
    );

    const { tables } = await copyThroughExport(source);

    expect(tables.collections).toMatchObject([{ name: "New", id: tables.items[0].collectionId }]);
  });

  it("leaves an item uncollected when its collection was deleted", async () => {
    const source = createTestDependencies();
    const { id: collectionId } = await createCollection(source, { name: "Old" });
    await saveNote(source, "A", { collectionId });
    writeBeforeEntity(source, "collections", () => deleteCollection(source, collectionId));

    const { tables } = await copyThroughExport(source);

    expect(tables.items).toMatchObject([{ title: "A", collectionId: null }]);
  });

  it("drops the articles of a feed that was removed", async () => {
    const source = await createFullLibrary();
    writeBeforeEntity(source, "feeds", () => source.database.runStatement("DELETE FROM feeds"));

    const { tables } = await copyThroughExport(source);

    expect(tables.feedArticles).toEqual([]);
  });
});
