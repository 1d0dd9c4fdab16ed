import { expect, it } from "vitest";

import { createZipFile } from "../../../test/backup/backupFiles";
import { createExternalFile, createTestDependencies } from "../../../test/createTestDependencies";
import { describeError } from "../describeError";
import { getItemDetail } from "../items/getItem";
import { FETCH_PRIORITY, findLinkItemId, saveLink } from "../links/saveLink";
import { importFile } from "./importFile";

const LINK_URL = "https://example.com/a";

/** Imports a CSV file that has one row for LINK_URL, and returns its item. */
async function importRow(headings, cells, dependencies = createTestDependencies()) {
  const file = createExternalFile("links.csv", `url,${headings}\n${LINK_URL},${cells}`);
  await importFile(dependencies, file);
  return getItemDetail(dependencies, await findLinkItemId(dependencies.database, LINK_URL));
}

it("keeps the title, tags, date added, favorite and read state", async () => {
  const item = await importRow(
    "title,tags,time_added,favorite,status",
    "Night trains,Travel|#rail,1700000000,TRUE,archive",
  );

  expect(item).toMatchObject({
    title: "Night trains",
    hasCustomTitle: true,
    tagNames: ["rail", "travel"],
    createdAt: 1_700_000_000_000,
    favorite: true,
    readAt: 1_700_000_000_000,
  });
});

it("queues a link behind those that the user saves", async () => {
  expect(await importRow("title", "A")).toMatchObject({
    extractStatus: "pending",
    fetchPriority: FETCH_PRIORITY.bulk,
  });
});

it.each(["", LINK_URL, "Caf\ufffd"])("lets the page replace the title '%s'", async (title) => {
  expect((await importRow("title", title)).hasCustomTitle).toBe(false);
});

it("shortens an over-long tag and drops an empty one", async () => {
  const item = await importRow("tags", `${"x".repeat(50)}|#`);

  expect(item.tagNames).toEqual(["x".repeat(40)]);
});

it("replaces a future date with the time of the import", async () => {
  const dependencies = createTestDependencies();

  const item = await importRow("created", "2199-01-01", dependencies);

  expect(item.createdAt).toBe(dependencies.getNow());
});

it("reports added, duplicate and invalid rows", async () => {
  const dependencies = createTestDependencies();
  await saveLink(dependencies, { url: "https://example.com/stored" });
  const rows = [
    "https://example.com/stored",
    "https://example.com/new",
    "https://example.com/new?utm_source=mail",
    "ftp://example.com/a",
    "https://example.com/b https://example.com/c",
  ];

  const report = await importFile(dependencies, createExternalFile("a", `url\n${rows.join("\n")}`));

  expect(report).toEqual({ source: "links", addedCount: 1, duplicateCount: 2, invalidCount: 2 });
});

it("reads every CSV part of a zipped Pocket export", async () => {
  const file = createZipFile({
    "part_000000.csv": "title,url\nA,https://example.com/a",
    "part_000001.csv": "title,url\nB,https://example.com/b",
    "annotations/part_000000.json": "[]",
    "__MACOSX/._part_000000.csv": "\u0000\u0005",
  });

  expect(await importFile(createTestDependencies(), file)).toMatchObject({ addedCount: 2 });
});

it("ignores the passwords in a browser's zipped export", async () => {
  const file = createZipFile({
    "Bookmarks.html": '<DT><A HREF="https://example.com/a">A</A>',
    "Passwords.csv": "Title,URL,Username,Password,Notes\nBank,https://example.com/b,me,sample,",
  });

  expect(await importFile(createTestDependencies(), file)).toMatchObject({ addedCount: 1 });
});

it("recognizes bookmarks HTML whose name ends in .zip", async () => {
  const file = createExternalFile("export.zip", '<DT><A HREF="https://example.com/a">A</A>');

  expect(await importFile(createTestDependencies(), file)).toMatchObject({ addedCount: 1 });
});

it("reads the UTF-16 text that a spreadsheet saves", async () => {
  const bytes = Buffer.from("\ufeffTitle\tURL\r\nCafé\thttps://example.com/a\r\n", "utf16le");

  const report = await importFile(createTestDependencies(), createExternalFile("a.txt", bytes));

  expect(report).toMatchObject({ addedCount: 1, invalidCount: 0 });
});

it.each([
  ["an OPML file", () => createExternalFile("a.xml", "<opml><body/></opml>"), "Feeds tab"],
  ["a workbook", () => createZipFile({ "xl/workbook.xml": "<workbook/>" }), "Save it as CSV"],
  ["an unrelated zip", () => createZipFile({ "photo.jpg": "JPEG" }), "can't import this file"],
])("says what to do with %s", async (_kind, createFile, expectedText) => {
  const message = await importFile(createTestDependencies(), createFile()).catch(describeError);

  expect(message).toContain(expectedText);
});
