import fc from "fast-check";
import { beforeEach, expect, it } from "vitest";

import { createTestDependencies } from "../../../test/createTestDependencies";
import { saveNote, searchTitles } from "../../../test/libraryFixtures";
import { createCollection } from "../collections/collections";
import { buildItem, insertItems } from "../items/itemWrites";
import { saveLink } from "../links/saveLink";
import { RANKING_WINDOW_SIZE, searchItems } from "./searchItems";

let dependencies;
beforeEach(() => {
  dependencies = createTestDependencies();
});

async function findFirstResult(text) {
  return (await searchItems(dependencies, { text, filter: {} })).results[0];
}

function listMatches(segments) {
  return segments.filter((segment) => segment.isMatch).map((segment) => segment.text);
}

it("ranks a title match before a tag match, and that before a text match", async () => {
  await saveNote(dependencies, "Recipes to try");
  await saveNote(dependencies, "Tagged", { tagNames: ["recipes"] });
  await saveNote(dependencies, "Mentioned", { body: "recipes recipes recipes" });

  expect(await searchTitles(dependencies, "recipes")).toEqual([
    "Recipes to try",
    "Tagged",
    "Mentioned",
  ]);
});

it("finds a tag by a short prefix", async () => {
  await saveNote(dependencies, "Soup", { tagNames: ["recipes"] });

  expect(await searchTitles(dependencies, "rec")).toEqual(["Soup"]);
});

it("requires every word, in any field", async () => {
  await saveNote(dependencies, "Soup", { body: "lentils" });
  await saveNote(dependencies, "Salad", { body: "lentils" });

  expect(await searchTitles(dependencies, "soup lent")).toEqual(["Soup"]);
});

it("finds an item once when one word is its tag and another is in its text", async () => {
  await saveNote(dependencies, "Soup", { body: "lentils", tagNames: ["recipes"] });
  await saveNote(dependencies, "Salad", { body: "recipes with lentils", tagNames: ["recipes"] });
  await saveNote(dependencies, "Bread", { body: "flour", tagNames: ["recipes"] });

  expect(await searchTitles(dependencies, "recipes lentils")).toEqual(["Salad", "Soup"]);
});

it("finds a link by a percent-encoded word of its URL", async () => {
  await saveLink(dependencies, { url: "example.com/caf%C3%A9-guide", title: "Guide" });

  expect(await searchTitles(dependencies, "café")).toEqual(["Guide"]);
});

it.each([
  ["東京", "明日は東京で会議です", ["東京"]],
  ["서울", "서울에서", ["서울"]],
  ["ガイド", "旅のガイドです", ["ガイド"]],
  ["รถไฟ", "นั่งรถไฟกลางคืน", ["รถไฟ"]],
  ["हिन्दी", "यह हिन्दी है", ["हिन्दी"]],
  ["cafe", "A Café table", ["Café"]],
  ["strasse", "Die Straße", ["Straße"]],
  ["lodz", "To Łódź", ["Łódź"]],
  ["istanbul", "In İstanbul", ["İstanbul"]],
  ["МОСКВА", "Это Москва", ["Москва"]],
  ["e-mail", "Send an e-mail", ["e", "mail"]],
  ["don't", "I don’t know", ["don", "t"]],
  ["example.com", "See example.com", ["example", "com"]],
  ["C++", "Learn C++", ["C"]],
  ["AND", "salt and pepper", ["and"]],
  ["a:b", "ratio a:b", ["a", "b"]],
  ["500", "Only 500₽", ["500"]],
  ["yum", "🥑yum🥰", ["yum"]],
  ["train", "🚂train🥐", ["train"]],
])("finds %j in %j and highlights %j", async (text, body, expected) => {
  await saveNote(dependencies, "Note", { body });

  expect(listMatches((await findFirstResult(text)).context)).toEqual(expected);
});

it("highlights the title word that a prefix begins", async () => {
  await saveNote(dependencies, "Night trains restrain");

  expect(listMatches((await findFirstResult("tra")).title)).toEqual(["trains"]);
});

it("starts the context shortly before a match deep in the text", async () => {
  await saveNote(dependencies, "Note", {
    body: `${"Some filler words. ".repeat(500)}Bring earplugs.`,
  });

  const { context } = await findFirstResult("earplugs");

  expect(context.map((segment) => segment.text).join("")).toMatch(/^.{0,40}earplugs\.$/);
});

it("filters by type", async () => {
  await saveNote(dependencies, "Trains note");
  await saveLink(dependencies, { url: "example.com", title: "Trains link" });

  expect(await searchTitles(dependencies, "trains", { type: "link" })).toEqual(["Trains link"]);
});

it("filters by collection", async () => {
  const { id: collectionId } = await createCollection(dependencies, { name: "Trip" });
  await saveNote(dependencies, "Inside", { body: "trains", collectionId });
  await saveNote(dependencies, "Outside", { body: "trains" });

  expect(await searchTitles(dependencies, "trains", { collectionId })).toEqual(["Inside"]);
});

it("pages through every match once, across ranking windows and tiers", async () => {
  const items = Array.from({ length: RANKING_WINDOW_SIZE + 80 }, (_, index) =>
    buildItem(dependencies, {
      type: "note",
      title: index % 40 ? "Note" : "Trains",
      body: `trains${" x".repeat(index % 7)}`,
    }),
  );
  await dependencies.database.runTransaction((transaction) =>
    insertItems(dependencies, transaction, items),
  );
  const foundIds = [];

  let cursor = null;
  do {
    const page = await searchItems(dependencies, { text: "trains", filter: {} }, cursor);
    foundIds.push(...page.results.map(({ item }) => item.id));
    cursor = page.nextCursor;
  } while (cursor);

  expect(foundIds.sort()).toEqual(items.map((item) => item.id).sort());
});

it("treats any input as text, never as query syntax", async () => {
  const fragment = fc.oneof(
    fc.constantFrom('"', "*", "AND", "NOT", "(", "title:", "NEAR(", " ", "^", "-"),
    fc.string({ unit: "binary" }),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(fragment), async (fragments) => {
      expect(await searchTitles(dependencies, fragments.join(""))).toEqual([]);
    }),
  );
});
