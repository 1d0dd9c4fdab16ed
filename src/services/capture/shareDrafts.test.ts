import { beforeEach, expect, it } from "vitest";

import { createExternalFile, createTestDependencies } from "../../../test/createTestDependencies";
import { listTitles } from "../../../test/libraryFixtures";
import { MAX_FILE_BYTES } from "../limits";
import { discardShareDraft, listShareDrafts, receiveShare, saveShareDraft } from "./shareDrafts";

let dependencies;
beforeEach(() => {
  dependencies = createTestDependencies();
});

async function receiveDraft(fields) {
  await receiveShare(dependencies, { text: null, title: null, files: [], ...fields });
  return (await listShareDrafts(dependencies))[0];
}

it("saves three images that are all named photo.jpg as three items with their own bytes", async () => {
  const draft = await receiveDraft({
    files: ["1", "2", "3"].map((bytes) => createExternalFile("photo.jpg", bytes)),
  });

  await saveShareDraft(dependencies, draft);

  const rows = await dependencies.database.getRows("SELECT mediaPath FROM items ORDER BY rowId");
  const contents = await Promise.all(
    rows.map(({ mediaPath }) => dependencies.fileStore.readBytes(mediaPath)),
  );
  expect(contents.map((bytes) => Buffer.from(bytes).toString())).toEqual(["1", "2", "3"]);
});

it("keeps an unsaved share across a restart", async () => {
  const draft = await receiveDraft({ text: "Night trains https://example.com/a" });

  expect(await listShareDrafts(createTestDependencies(dependencies))).toEqual([draft]);
});

it("creates one item when a draft is saved twice", async () => {
  const draft = await receiveDraft({ text: "Buy stamps" });

  await Promise.allSettled([
    saveShareDraft(dependencies, draft),
    saveShareDraft(dependencies, draft),
  ]);

  expect(await listTitles(dependencies)).toEqual(["Buy stamps"]);
});

it("keeps the other files, with a warning, when one is over the limit", async () => {
  const oversizedFile = { ...createExternalFile("film.mov", ""), sizeBytes: MAX_FILE_BYTES + 1 };

  const draft = await receiveDraft({ files: [oversizedFile, createExternalFile("a.txt", "a")] });

  expect(draft).toMatchObject({
    content: { files: [{ name: "a.txt" }] },
    warnings: ["“film.mov” is larger than 200 MB."],
  });
});

it("rejects a share that has neither text nor files", async () => {
  await expect(receiveDraft({ text: " " })).rejects.toMatchObject({ code: "share_empty" });
});

it("deletes the copied files of a discarded share", async () => {
  const draft = await receiveDraft({ files: [createExternalFile("a.txt", "a")] });

  await discardShareDraft(dependencies, draft.id);

  expect(dependencies.fileStore.listAllFiles()).toEqual([]);
});
