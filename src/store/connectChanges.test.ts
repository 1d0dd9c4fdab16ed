import { afterEach, beforeEach, expect, it, vi } from "vitest";

import { createTestDependencies } from "../../test/createTestDependencies";
import { saveNote } from "../../test/libraryFixtures";
import { deleteItems, setFavorite } from "../services/items/bulkActions";
import { connectChanges } from "./connectChanges";
import { createStore } from "./createStore";
import { libraryApi } from "./libraryApi";

const QUERY = { filter: {}, sort: "newest" };
const { listItems } = libraryApi.endpoints;

// Two pages of a list of 90 notes are loaded.
let dependencies, store, disconnectChanges, rowsSpy;
beforeEach(async () => {
  dependencies = createTestDependencies();
  for (let index = 0; index < 90; index += 1) await saveNote(dependencies, `Note ${index}`);
  store = createStore(dependencies);
  disconnectChanges = connectChanges(store, dependencies);
  await store.dispatch(listItems.initiate(QUERY));
  await store.dispatch(listItems.initiate(QUERY, { direction: "forward" }));
  rowsSpy = vi.spyOn(dependencies.connection, "getRows");
});
afterEach(() => disconnectChanges());

function listCachedEntries() {
  return listItems
    .select(QUERY)(store.getState())
    .data.pages.flatMap((page) => page.entries);
}

function countPageQueries() {
  return rowsSpy.mock.calls.filter(([sql]) => sql.includes("items_all_createdAt")).length;
}

async function favoriteEntry(index) {
  await setFavorite(dependencies, [listCachedEntries()[index].id], true);
  await expect.poll(() => listCachedEntries()[index].favorite).toBe(true);
}

it("replaces only the changed entry, so other cards do not render again", async () => {
  const previousEntries = listCachedEntries();

  await favoriteEntry(50);

  expect(listCachedEntries().filter((entry) => !previousEntries.includes(entry))).toHaveLength(1);
});

it("refetches no page when one item changes", async () => {
  await favoriteEntry(50);

  expect(countPageQueries()).toBe(0);
});

it("puts a new item at the top", async () => {
  await saveNote(dependencies, "Newest");

  await expect.poll(() => listCachedEntries()[0].title).toBe("Newest");
});

it("removes a deleted item", async () => {
  await deleteItems(dependencies, [listCachedEntries()[0].id]);

  await expect.poll(() => listCachedEntries()[0].title).toBe("Note 88");
});

it("refetches each loaded page once for a burst of 500 changes", async () => {
  for (let index = 0; index < 500; index += 1)
    dependencies.notifyChange({ table: "items", ids: [String(index)] });

  await expect.poll(countPageQueries).toBe(2);
});
