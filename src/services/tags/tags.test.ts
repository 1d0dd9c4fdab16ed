import { beforeEach, expect, it } from "vitest";

import { createTestDependencies } from "../../../test/createTestDependencies";
import { listTitles, saveNote, searchTitles } from "../../../test/libraryFixtures";
import { deleteTag, listTags, mergeTag, renameTag } from "./tags";

let dependencies, cooking, recipes;
beforeEach(async () => {
  dependencies = createTestDependencies();
  await saveNote(dependencies, "Soup", { tagNames: ["cooking"] });
  await saveNote(dependencies, "Bread", { tagNames: ["cooking", "recipes"] });
  [cooking, recipes] = await listTags(dependencies);
});

it("finds a renamed tag by its new name only", async () => {
  await renameTag(dependencies, recipes.id, "Baking");

  expect(await searchTitles(dependencies, "baking")).toEqual(["Bread"]);
  expect(await searchTitles(dependencies, "recipes")).toEqual([]);
});

it("refuses to rename a tag to another tag's name", async () => {
  await expect(renameTag(dependencies, recipes.id, "COOKING")).rejects.toMatchObject({
    code: "name_taken",
  });
});

it("counts an item that had both merged tags once", async () => {
  await mergeTag(dependencies, cooking.id, recipes.id);

  expect(await listTags(dependencies)).toEqual([{ ...recipes, itemCount: 2 }]);
});

it("finds a merged tag by its new name only", async () => {
  await mergeTag(dependencies, cooking.id, recipes.id);

  expect(await searchTitles(dependencies, "recipes")).toEqual(["Bread", "Soup"]);
  expect(await searchTitles(dependencies, "cooking")).toEqual([]);
});

it("keeps the items of a deleted tag", async () => {
  await deleteTag(dependencies, cooking.id);

  expect(await listTitles(dependencies)).toEqual(["Bread", "Soup"]);
});
