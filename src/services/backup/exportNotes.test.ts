import { strFromU8, unzipSync } from "fflate";
import { expect, it } from "vitest";

import { saveFile, saveNote } from "../../../test/backup/fillLibrary";
import { createTestDependencies } from "../../../test/createTestDependencies";
import { saveItemNotes } from "../items/editItem";
import { exportNotes } from "./exportNotes";

async function exportEntries(dependencies) {
  return unzipSync(await dependencies.fileStore.readBytes(await exportNotes(dependencies)));
}

it("writes a note's tags, title, body and notes", async () => {
  const dependencies = createTestDependencies();
  const { itemId } = await saveNote(dependencies, "Packing", { tagNames: ["travel"] });
  await saveItemNotes(dependencies, itemId, "For May");

  const entries = await exportEntries(dependencies);

  expect(strFromU8(entries["Packing.md"])).toBe(
    '---\ntags: ["travel"]\n---\n\n# Packing\n\nPassport, *charger*\n\n---\n\nFor May\n',
  );
});

it.each([
  { titles: ["a/b", "a/b"], expected: ["a_b ~2.md", "a_b.md"] },
  { titles: ["Tea", "tea"], expected: ["Tea.md", "tea ~2.md"] },
  { titles: ["a", "a", "a ~2"], expected: ["a _2.md", "a ~2.md", "a.md"] },
  { titles: ["../../x", "..."], expected: ["_._x.md", "file.md"] },
])("writes one file for each of the titles $titles", async ({ titles, expected }) => {
  const dependencies = createTestDependencies();
  for (const title of titles) await saveNote(dependencies, title);

  expect(Object.keys(await exportEntries(dependencies))).toEqual(expected);
});

it("refuses a library without notes", async () => {
  const dependencies = createTestDependencies();
  await saveFile(dependencies, "photo.jpg");

  await expect(exportNotes(dependencies)).rejects.toMatchObject({ code: "export_has_no_notes" });
});
