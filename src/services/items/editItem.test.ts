import { expect, it } from "vitest";

import { createTestDependencies } from "../../../test/createTestDependencies";
import { saveFetchedLink, saveNote, searchTitles } from "../../../test/libraryFixtures";
import { saveLink } from "../links/saveLink";
import { editItem, saveItemNotes } from "./editItem";
import { getItemDetail } from "./getItem";

it("keeps the fields that an edit omits", async () => {
  const dependencies = createTestDependencies();
  const itemId = await saveNote(dependencies, "Packing", { body: "Socks", tagNames: ["trip"] });

  await editItem(dependencies, itemId, { body: "Boots" });

  expect(await getItemDetail(dependencies, itemId)).toMatchObject({
    title: "Packing",
    body: "Boots",
    tagNames: ["trip"],
  });
});

it("queues a failed link again when its address is corrected", async () => {
  const dependencies = createTestDependencies();
  const itemId = await saveFetchedLink(dependencies, { body: "" });

  await editItem(dependencies, itemId, { url: "example.org/right" });

  expect(await getItemDetail(dependencies, itemId)).toMatchObject({
    title: "example.org/right",
    domain: "example.org",
    extractStatus: "pending",
  });
});

it("drops the old page's details when a link's address is corrected", async () => {
  const dependencies = createTestDependencies();
  const body = '<title>Wrong page</title><meta name="description" content="Wrong excerpt">';
  const itemId = await saveFetchedLink(dependencies, { body });

  await editItem(dependencies, itemId, { url: "example.org/right" });

  expect((await getItemDetail(dependencies, itemId)).excerpt).toBeNull();
});

it("refuses the address of another link", async () => {
  const dependencies = createTestDependencies();
  await saveLink(dependencies, { url: "example.com/a" });
  const { itemId } = await saveLink(dependencies, { url: "example.com/b" });

  await expect(editItem(dependencies, itemId, { url: "example.com/a#top" })).rejects.toMatchObject({
    code: "url_taken",
  });
});

it("makes an item's notes searchable", async () => {
  const dependencies = createTestDependencies();

  await saveItemNotes(
    dependencies,
    await saveNote(dependencies, "Packing"),
    "Ask about couchettes",
  );

  expect(await searchTitles(dependencies, "couchettes")).toEqual(["Packing"]);
});
