import { beforeEach, expect, it } from "vitest";

import { createTestDependencies } from "../../../test/createTestDependencies";
import { listTitles, saveNote } from "../../../test/libraryFixtures";
import { createCollection, deleteCollection } from "../collections/collections";
import { listTags } from "../tags/tags";
import {
  addTags,
  deleteItems,
  moveItems,
  setFavorite,
  toggleFavorites,
  undoMove,
} from "./bulkActions";
import { getItemDetail } from "./getItem";

let dependencies, trip, reading, itemIds;
beforeEach(async () => {
  dependencies = createTestDependencies();
  trip = await createCollection(dependencies, { name: "Trip" });
  reading = await createCollection(dependencies, { name: "Reading" });
  itemIds = [
    await saveNote(dependencies, "A", { collectionId: trip.id, tagNames: ["rail"] }),
    await saveNote(dependencies, "B"),
  ];
});

function listFieldValues(fieldName) {
  return Promise.all(itemIds.map(async (id) => (await getItemDetail(dependencies, id))[fieldName]));
}

it("returns each item to its own previous collection on undo", async () => {
  await undoMove(dependencies, await moveItems(dependencies, itemIds, reading.id));

  expect(await listFieldValues("collectionId")).toEqual([trip.id, null]);
});

it("leaves an item uncollected on undo when its previous collection was deleted", async () => {
  const previousAssignments = await moveItems(dependencies, itemIds, reading.id);
  await deleteCollection(dependencies, trip.id);

  await undoMove(dependencies, previousAssignments);

  expect(await listFieldValues("collectionId")).toEqual([null, null]);
});

it("adds tags beside the existing ones", async () => {
  await addTags(dependencies, itemIds, ["Spring"]);

  expect(await listFieldValues("tagNames")).toEqual([["rail", "spring"], ["spring"]]);
});

it.each([
  [1, [true, true]],
  [2, [false, false]],
])("toggles two items, %d of them favorites, to %j", async (favoriteCount, expected) => {
  await setFavorite(dependencies, itemIds.slice(0, favoriteCount), true);

  await toggleFavorites(dependencies, itemIds);

  expect(await listFieldValues("favorite")).toEqual(expected);
});

it("deletes only the given items, with their tag links", async () => {
  await deleteItems(dependencies, [itemIds[0]]);

  expect(await listTitles(dependencies)).toEqual(["B"]);
  expect(await listTags(dependencies)).toMatchObject([{ name: "rail", itemCount: 0 }]);
});
