import fc from "fast-check";
import { it } from "vitest";

import { createTestDependencies } from "../../../test/createTestDependencies";
import { expectCurrentSearchIndex } from "../../../test/faults/libraryIntegrity";
import {
  ARTICLE_URL,
  createPageResponse,
  saveFetchedLink,
  saveNote,
} from "../../../test/libraryFixtures";
import { hasErrorCode } from "../../types/errors";
import { addTags, deleteItems } from "../items/bulkActions";
import { editItem, saveItemNotes } from "../items/editItem";
import { listMatchingItemIds } from "../items/listItems";
import { saveLink } from "../links/saveLink";
import { deleteTag, listTags, mergeTag, renameTag } from "../tags/tags";

const WRITES = {
  saveNote: (dependencies, { word }) =>
    saveNote(dependencies, word, { body: word, tagNames: [word] }),
  saveLink: (dependencies, { word }) =>
    saveLink(dependencies, { url: ARTICLE_URL, tagNames: [word] }),
  fetchLink: (dependencies, { word }) =>
    saveFetchedLink(dependencies, createPageResponse({ title: word })),
  editItem: (dependencies, { itemId, word }) =>
    editItem(dependencies, itemId, { title: word, tagNames: [word] }),
  saveItemNotes: (dependencies, { itemId, word }) => saveItemNotes(dependencies, itemId, word),
  addTags: (dependencies, { itemId, word }) => addTags(dependencies, [itemId], [word]),
  deleteItems: (dependencies, { itemId }) => deleteItems(dependencies, [itemId]),
  renameTag: (dependencies, { tagId, word }) => renameTag(dependencies, tagId, word),
  mergeTag: (dependencies, { tagId, firstTagId }) => mergeTag(dependencies, tagId, firstTagId),
  deleteTag: (dependencies, { tagId }) => deleteTag(dependencies, tagId),
};

async function applyWrite(dependencies, { name, word, index }) {
  const itemIds = await listMatchingItemIds(dependencies, {});
  const tagIds = (await listTags(dependencies)).map((tag) => tag.id);
  const pickId = (ids, offset) => ids[offset % ids.length] ?? "missing";
  const operands = {
    word,
    itemId: pickId(itemIds, index),
    tagId: pickId(tagIds, index),
    firstTagId: pickId(tagIds, 0),
  };
  await WRITES[name](dependencies, operands).catch((error) => {
    if (!hasErrorCode(error, "not_found", "name_taken")) throw error;
  });
}

it("equals an index rebuilt from the tables after any sequence of writes", async () => {
  const write = fc.record({
    name: fc.constantFrom(...Object.keys(WRITES)),
    word: fc.constantFrom("rail", "Straße", "東京", "two words", "Café"),
    index: fc.nat(9),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(write, { minLength: 8, maxLength: 24 }), async (writes) => {
      const dependencies = createTestDependencies();
      for (const nextWrite of writes) await applyWrite(dependencies, nextWrite);
      await expectCurrentSearchIndex(dependencies.database);
    }),
    { numRuns: 60 },
  );
});
