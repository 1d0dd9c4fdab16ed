import fc from "fast-check";
import { beforeAll, describe, expect, it } from "vitest";

import {
  createZipFile,
  editLibraryJson,
  exportToFile,
  readFileBytes,
  readZipEntries,
} from "../../../test/backup/backupFiles";
import { createFullLibrary } from "../../../test/backup/fillLibrary";
import { snapshotLibrary } from "../../../test/backup/snapshotLibrary";
import { createExternalFile, createTestDependencies } from "../../../test/createTestDependencies";
import { AppError } from "../../types/errors";
import { describeError } from "../describeError";
import { importFile } from "../imports/importFile";
import { restoreLibrary } from "./restoreLibrary";

let source;
let backupFile;

beforeAll(async () => {
  source = await createFullLibrary();
  backupFile = await exportToFile(source);
});

function replaceJson(pattern, replacement) {
  return editLibraryJson(backupFile, (json) => json.replace(pattern, replacement));
}

function reformatJson(format) {
  return editLibraryJson(backupFile, (json) => format(JSON.parse(json)));
}

function renameEntries(getName) {
  const entries = Object.entries(readZipEntries(backupFile));
  return createZipFile(Object.fromEntries(entries.map(([name, bytes]) => [getName(name), bytes])));
}

const INVALID_BACKUPS = [
  [
    "a truncated zip",
    () => createExternalFile("backup.zip", readFileBytes(backupFile).slice(0, -100)),
    "damaged or incomplete",
  ],
  ["a truncated library.json", () => replaceJson(/\n"tags":[^]*/, ""), "is cut short"],
  [
    "a newer format version",
    () => replaceJson(/"formatVersion":1([^]*)"type":"note"/, '"formatVersion":2$1"type":"map"'),
    "newer version of Tuckleaf",
  ],
  ["mediaPath ../x", () => replaceJson(/"mediaPath":"[^"]*"/, '"mediaPath":"../x"'), "“../x”"],
  ["a path that climbs out", () => replaceJson("/photo.jpg", "/../../x"), "isn't safe"],
  ["a percent-encoded path", () => replaceJson("/photo.jpg", "/%2e%2e%2fx"), "isn't safe"],
  ["an entry that climbs out", () => renameEntries((name) => `../${name}`), "isn't safe"],
  [
    "an item id that is a path",
    () => replaceJson(/"id":"[^"]*","type":"link"/, '"id":"../x","type":"link"'),
    "items[0].id",
  ],
  [
    "a javascript: URL",
    () => replaceJson("https://example.com/trains", "javascript:alert(1)"),
    "items[0].url",
  ],
  [
    "a file: feed",
    () => replaceJson("https://example.com/feed", "file:///feed"),
    "feeds[0].feedUrl",
  ],
  ["a missing array", () => replaceJson('"items":[', '"things":['), "invalid value at items"],
  [
    "a missing media file",
    () => renameEntries((name) => name.replace("photo.jpg", "other.jpg")),
    "“photo.jpg” is missing",
  ],
];

describe.each([
  ["import", importFile],
  ["restore", (dependencies, file) => restoreLibrary(dependencies, { file })],
])("%s", (_name, applyFile) => {
  it.each(INVALID_BACKUPS)(
    "names the cause and changes nothing for %s",
    async (_kind, createFile, expectedText) => {
      const target = await createFullLibrary("example.org");
      const readState = async () => [
        await snapshotLibrary(target),
        target.fileStore.listAllFiles(),
      ];
      const expectedState = await readState();

      const message = await applyFile(target, createFile()).catch(describeError);

      expect(message).toContain(expectedText);
      expect(await readState()).toEqual(expectedState);
    },
  );
});

it.each([
  ["indented JSON", () => reformatJson((library) => JSON.stringify(library, null, 2))],
  ["JSON on one line", () => reformatJson(JSON.stringify)],
  [
    "its arrays in reverse order",
    () =>
      reformatJson((library) =>
        JSON.stringify(Object.fromEntries(Object.entries(library).reverse())),
      ),
  ],
  ["CRLF line endings", () => replaceJson(/\n/g, "\r\n")],
  ["a BOM", () => replaceJson(/^/, "\ufeff")],
  ["an unknown field", () => replaceJson(/\{"id":/g, '{"mood":"calm","id":')],
  ["its files inside a directory", () => renameEntries((name) => `My backup/${name}`)],
  ["decomposed file names", () => renameEntries((name) => name.normalize("NFD"))],
])("reads a backup with %s like the original", async (_variant, createFile) => {
  const target = createTestDependencies();

  await importFile(target, createFile());

  expect(await snapshotLibrary(target)).toEqual(await snapshotLibrary(source));
});

it("imports or throws an AppError for a malformed library.json", async () => {
  const insertion = fc.oneof(fc.constantFrom("", "\n", "null", '"', "],", "{"), fc.json());

  await fc.assert(
    fc.asyncProperty(fc.nat(1500), insertion, async (tokenIndex, text) => {
      const file = editLibraryJson(backupFile, (json) => {
        const tokens = json.match(/"[^"]*"|\w+|[^]/g);
        return tokens.with(tokenIndex % tokens.length, text).join("");
      });

      return importFile(createTestDependencies(), file).then(
        (report) => report.source === "backup",
        (error) => error instanceof AppError,
      );
    }),
  );
});
