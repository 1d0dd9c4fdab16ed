import { expect, it, vi } from "vitest";

import { createLibraryWithArticle } from "../../../test/fixtures/readerFixtures";
import { requireItem } from "../items/getItem";
import { getResumePosition, saveReadPosition } from "./savedArticles";

it("stores a position with one statement, and leaves the rest of the item unchanged", async () => {
  const { dependencies, itemId } = await createLibraryWithArticle();
  const original = await requireItem(dependencies.database, itemId);
  const runStatement = vi.spyOn(dependencies.connection, "runStatement");
  dependencies.advanceTime(1000);

  await saveReadPosition(dependencies, itemId, 0.4);

  expect(runStatement).toHaveBeenCalledTimes(1);
  expect(await requireItem(dependencies.database, itemId)).toEqual({
    ...original,
    readProgress: 0.4,
  });
});

it("keeps the time at which the end was first reached", async () => {
  const { dependencies, itemId } = await createLibraryWithArticle();
  const readAt = dependencies.getNow();
  await saveReadPosition(dependencies, itemId, 1);
  dependencies.advanceTime(1000);

  await saveReadPosition(dependencies, itemId, 0.2);
  await saveReadPosition(dependencies, itemId, 1);

  expect(await requireItem(dependencies.database, itemId)).toMatchObject({ readAt });
});

it.each([
  [0.4, 0.4],
  [1, 0],
])("resumes readProgress %d at position %d", (readProgress, expected) => {
  expect(getResumePosition({ readProgress })).toBe(expected);
});
