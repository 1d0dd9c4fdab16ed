import { beforeEach, expect, it, vi } from "vitest";

import { createExternalFile, createTestDependencies } from "../../../test/createTestDependencies";
import { listTitles } from "../../../test/libraryFixtures";
import { describeError } from "../describeError";
import { saveItemNotes } from "../items/editItem";
import { getItemDetail } from "../items/getItem";
import { MAX_FILE_BYTES } from "../limits";
import { saveCapture } from "./saveCapture";

let dependencies;
beforeEach(() => {
  dependencies = createTestDependencies();
});

async function saveContent(content) {
  return getItemDetail(dependencies, (await saveCapture(dependencies, content)).itemId);
}

function saveFiles(...files) {
  return saveContent({ kind: "files", files });
}

it("titles an untitled note with its first line, without markup", async () => {
  const note = await saveContent({
    kind: "note",
    title: "",
    body: "# Packing **list**\n\n- [x] snake_case_name",
  });

  expect(note).toMatchObject({ title: "Packing list", excerpt: "snake_case_name" });
});

it("saves a quote from a page that is already a link", async () => {
  await saveContent({ kind: "link", url: "example.com/a" });

  const quote = await saveContent({
    kind: "quote",
    body: "Go slowly.",
    source: "A guide",
    url: "example.com/a",
  });

  expect(quote).toMatchObject({
    type: "quote",
    quoteSource: "A guide",
    url: "https://example.com/a",
  });
});

it("appends shared text to the notes of a duplicate link", async () => {
  const { id } = await saveContent({ kind: "link", url: "example.com/a" });
  await saveItemNotes(dependencies, id, "Mine");

  const link = await saveContent({ kind: "link", url: "example.com/a", notes: "Shared" });

  expect(link.notes).toBe("Mine\n\nShared");
});

it.each([
  ["note_empty", { kind: "note", title: " ", body: "\n" }],
  ["quote_empty", { kind: "quote", body: " ", source: "A guide", url: "" }],
  [
    "url_scheme_unsupported",
    { kind: "quote", body: "Go.", source: "", url: "javascript:alert(1)" },
  ],
  ["file_required", { kind: "files", files: [] }],
])("rejects with %s for %j", async (code, content) => {
  await expect(saveContent(content)).rejects.toMatchObject({ code });
});

it.each([
  ["photo.jpg", null, { type: "image", thumbnailPath: expect.any(String) }],
  ["talk", "audio/mpeg", { mediaPath: expect.stringMatching(/\/talk\.mp3$/) }],
  ["Recording.m4a", "audio/mp4", { title: expect.stringMatching(/^Recording, \w+ \d+/) }],
  ["talk.mp3", "audio/mpeg", { type: "audio", durationSec: 134 }],
  [
    "ticket",
    "application/pdf",
    { type: "file", mediaPath: expect.stringMatching(/\/ticket\.pdf$/) },
  ],
])("stores %s of declared type %s by its kind", async (name, mimeType, expected) => {
  expect(await saveFiles(createExternalFile(name, "bytes", mimeType))).toMatchObject(expected);
});

it("keeps a file named ../../x.txt inside its item's directory", async () => {
  const { id } = await saveFiles(createExternalFile("../../x.txt", "bytes"));

  expect(dependencies.fileStore.listAllFiles()).toEqual([`media/${id}/_._x.txt`]);
});

it("names the file and the limit when a file is over 200 MB", async () => {
  const file = { ...createExternalFile("film.mov", ""), sizeBytes: MAX_FILE_BYTES + 1 };

  expect(await saveFiles(file).catch(describeError)).toBe("“film.mov” is larger than 200 MB.");
});

it("refuses a file whose undeclared size turns out to be over the limit", async () => {
  vi.spyOn(dependencies.fileStore, "copyFromUri").mockResolvedValue(MAX_FILE_BYTES + 1);

  await expect(
    saveFiles({ ...createExternalFile("film.mov", ""), sizeBytes: null }),
  ).rejects.toMatchObject({ code: "file_too_large" });
});

it("refuses a file that does not fit on the disk", async () => {
  vi.spyOn(dependencies.fileStore, "getAvailableBytes").mockResolvedValue(4);

  await expect(saveFiles(createExternalFile("a.txt", "12345"))).rejects.toMatchObject({
    code: "storage_full",
  });
});

it("leaves no item and no file when the second of two files is unreadable", async () => {
  const file = createExternalFile("a.jpg", "bytes");

  await expect(saveFiles(file, { ...file, uri: `${file.uri}-missing` })).rejects.toThrow();

  expect(await listTitles(dependencies)).toEqual([]);
  expect(dependencies.fileStore.listAllFiles()).toEqual([]);
});
