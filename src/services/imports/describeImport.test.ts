import { expect, it } from "vitest";

import { describeImport } from "./describeImport";

it("lists what a backup added and what it skipped", () => {
  const { message } = describeImport({
    source: "backup",
    items: { addedCount: 1200, skippedCount: 3 },
    collections: { addedCount: 2, skippedCount: 0 },
    feeds: { addedCount: 1, skippedCount: 0 },
    watchers: { addedCount: 0, skippedCount: 0 },
  });

  expect(message).toBe(
    "Added 1,200 items, 2 collections and 1 feed.\n\nSkipped 3 items already in your library.",
  );
});

it("says that nothing was added when every row was skipped", () => {
  const report = { source: "links", addedCount: 0, duplicateCount: 2, invalidCount: 1 };

  expect(describeImport(report)).toEqual({
    title: "Nothing new to import",
    message: "Skipped 2 duplicates.\n\nSkipped 1 row without a valid web address.",
  });
});
