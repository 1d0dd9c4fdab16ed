import fc from "fast-check";
import { expect, it } from "vitest";

import { createTestDependencies } from "../../../test/createTestDependencies";
import { listTitles, saveNote } from "../../../test/libraryFixtures";
import { LIBRARY_SORTS } from "../../types/library";
import { createCollection } from "../collections/collections";
import { saveLink } from "../links/saveLink";
import { listTags } from "../tags/tags";
import { setFavorite, setRead } from "./bulkActions";
import { editItem } from "./editItem";
import { buildItem, insertItems } from "./itemWrites";
import { listItems, listItemsById, listMatchingItemIds, mergeEntries } from "./listItems";

async function insertNotes(dependencies, titles) {
  const items = titles.map((title) => buildItem(dependencies, { type: "note", title }));
  await dependencies.database.runTransaction((transaction) =>
    insertItems(dependencies, transaction, items),
  );
  return items.map((item) => item.id);
}

async function listRemainingIds(dependencies, query, cursor = null) {
  const { entries, nextCursor } = await listItems(dependencies, query, cursor);
  const laterIds = nextCursor ? await listRemainingIds(dependencies, query, nextCursor) : [];
  return [...entries.map((entry) => entry.id), ...laterIds];
}

it("sorts titles without regard to case, accents or quotes, and numbers by value", async () => {
  const dependencies = createTestDependencies();
  await insertNotes(dependencies, ["Zebra", "Part 10", "Émile", "“Fog”", "apple", "Part 2"]);

  expect(await listTitles(dependencies, {}, "titleAscending")).toEqual([
    "apple",
    "Émile",
    "“Fog”",
    "Part 2",
    "Part 10",
    "Zebra",
  ]);
});

it.each(LIBRARY_SORTS)(
  "pages through 100 items with equal sort keys once each, sorted by %s",
  async (sort) => {
    const dependencies = createTestDependencies();
    const itemIds = await insertNotes(dependencies, Array(100).fill("Same"));

    expect((await listRemainingIds(dependencies, { filter: {}, sort })).sort()).toEqual(
      itemIds.sort(),
    );
  },
);

it.each([
  [{ type: "note" }, ["Note"]],
  [{ isUnread: true }, ["Unread"]],
  [{ isFavorite: true }, ["Note", "Read"]],
  [{ isFavorite: true, type: "link" }, ["Read"]],
  [{ isUnread: true, type: "note" }, []],
])("filters by %j", async (filter, expected) => {
  const dependencies = createTestDependencies();
  await saveLink(dependencies, { url: "example.com/1", title: "Unread" });
  const { itemId } = await saveLink(dependencies, { url: "example.com/2", title: "Read" });
  await setRead(dependencies, [itemId], true);
  await setFavorite(dependencies, [itemId, await saveNote(dependencies, "Note")], true);

  expect(await listTitles(dependencies, filter)).toEqual(expected);
});

it("lists only the items of a collection", async () => {
  const dependencies = createTestDependencies();
  const { id: collectionId } = await createCollection(dependencies, { name: "Trip" });
  await saveNote(dependencies, "Inside", { collectionId });
  await saveNote(dependencies, "Outside");

  expect(await listTitles(dependencies, { collectionId })).toEqual(["Inside"]);
});

it("sorts a tag's items by their current titles", async () => {
  const dependencies = createTestDependencies();
  const itemId = await saveNote(dependencies, "A", { tagNames: ["trip"] });
  await saveNote(dependencies, "B", { tagNames: ["trip"] });
  const [tag] = await listTags(dependencies);

  await editItem(dependencies, itemId, { title: "C" });

  expect(await listTitles(dependencies, { tagId: tag.id }, "titleAscending")).toEqual(["B", "C"]);
});

it("returns every matching id for Select all, beyond the first page", async () => {
  const dependencies = createTestDependencies();
  await insertNotes(dependencies, Array(100).fill("Note"));
  await saveLink(dependencies, { url: "example.com" });

  expect(await listMatchingItemIds(dependencies, { type: "note" })).toHaveLength(100);
});

it("gives the same order whether an edited item is merged into a page or the list is reloaded", async () => {
  const title = fc.stringMatching(/^[a-cÉ1][a-cÉ1 ]{0,2}$/);
  const titles = fc.array(title, { minLength: 50, maxLength: 60 });
  await fc.assert(
    fc.asyncProperty(
      titles,
      title,
      fc.nat(49),
      fc.constantFrom(...LIBRARY_SORTS),
      async (initialTitles, newTitle, index, sort) => {
        const dependencies = createTestDependencies();
        const query = { filter: {}, sort };
        const itemId = (await insertNotes(dependencies, initialTitles))[index];
        const firstPage = await listItems(dependencies, query);
        await editItem(dependencies, itemId, { title: newTitle });

        const [page] = mergeEntries(
          [firstPage],
          sort,
          [itemId],
          await listItemsById(dependencies, query, [itemId]),
        );

        const laterIds = await listRemainingIds(dependencies, query, page.nextCursor);
        expect([...page.entries.map((entry) => entry.id), ...laterIds]).toEqual(
          await listRemainingIds(dependencies, query),
        );
      },
    ),
    { numRuns: 40 },
  );
});
