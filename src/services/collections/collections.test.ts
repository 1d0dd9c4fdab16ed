import { beforeEach, expect, it } from "vitest";

import { createTestDependencies } from "../../../test/createTestDependencies";
import { saveNote } from "../../../test/libraryFixtures";
import { getItemDetail } from "../items/getItem";
import { createCollection, deleteCollection, editCollection, listCollections } from "./collections";

let dependencies, collection;
beforeEach(async () => {
  dependencies = createTestDependencies();
  collection = await createCollection(dependencies, { name: "Études" });
});

it.each([
  ["name_taken", " études "],
  ["name_taken", "E\u0301TUDES"],
  ["name_required", "  "],
  ["name_too_long", "x".repeat(61)],
])("rejects with %s for the name %j", async (code, name) => {
  await expect(createCollection(dependencies, { name })).rejects.toMatchObject({ code });
});

it("counts an emoji as one character of a name", async () => {
  const name = "🚂".repeat(60);

  expect(await createCollection(dependencies, { name })).toMatchObject({ name });
});

it("lets a collection change the case of its own name", async () => {
  await editCollection(dependencies, collection.id, { name: "ÉTUDES", color: "#628A55" });

  expect(await listCollections(dependencies)).toMatchObject([{ name: "ÉTUDES", color: "#628A55" }]);
});

it("leaves the items of a deleted collection uncollected", async () => {
  const itemId = await saveNote(dependencies, "Scales", { collectionId: collection.id });

  await deleteCollection(dependencies, collection.id);

  expect(await getItemDetail(dependencies, itemId)).toMatchObject({ collectionId: null });
});
