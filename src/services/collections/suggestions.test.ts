import { beforeEach, expect, it } from "vitest";

import { createTestDependencies } from "../../../test/createTestDependencies";
import { saveNote } from "../../../test/libraryFixtures";
import { saveLink } from "../links/saveLink";
import { createCollection, listCollections } from "./collections";
import { acceptSuggestion, dismissSuggestion, listSuggestions } from "./suggestions";

const RECIPES = { basis: "tag", name: "recipes" };

let dependencies;
beforeEach(() => {
  dependencies = createTestDependencies();
});

async function saveRecipes(itemCount, collectionId) {
  for (let index = 0; index < itemCount; index += 1)
    await saveNote(dependencies, "Soup", { tagNames: ["recipes"], collectionId });
}

it("suggests a tag that five uncollected items share", async () => {
  await saveRecipes(5);

  expect(await listSuggestions(dependencies)).toEqual([{ ...RECIPES, itemCount: 5 }]);
});

it("suggests a domain that five uncollected items share, with or without www", async () => {
  for (const [index, prefix] of ["", "", "", "www.", "www."].entries())
    await saveLink(dependencies, { url: `${prefix}example.com/${index}` });

  expect(await listSuggestions(dependencies)).toEqual([
    { basis: "domain", name: "example.com", itemCount: 5 },
  ]);
});

it("does not count collected items", async () => {
  await saveRecipes(4);
  await saveRecipes(1, (await createCollection(dependencies, { name: "Kitchen" })).id);

  expect(await listSuggestions(dependencies)).toEqual([]);
});

it("never repeats a dismissed suggestion, although it gains items", async () => {
  await saveRecipes(5);
  await dismissSuggestion(dependencies, RECIPES);

  await saveRecipes(5);

  expect(await listSuggestions(dependencies)).toEqual([]);
});

it("moves only the uncollected items into the new collection", async () => {
  await saveRecipes(5);
  await saveRecipes(1, (await createCollection(dependencies, { name: "Kitchen" })).id);

  await acceptSuggestion(dependencies, RECIPES);

  expect(await listCollections(dependencies)).toMatchObject([
    { name: "Kitchen", itemCount: 1 },
    { name: "recipes", itemCount: 5 },
  ]);
});

it("uses an existing collection of the suggested name", async () => {
  await saveRecipes(5);
  await createCollection(dependencies, { name: "Recipes" });

  await acceptSuggestion(dependencies, RECIPES);

  expect(await listCollections(dependencies)).toMatchObject([{ name: "Recipes", itemCount: 5 }]);
});
