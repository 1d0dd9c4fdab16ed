import fs from "node:fs";
import { fileURLToPath } from "node:url";
import { expect, it, vi } from "vitest";

import { importFile } from "../../src/services/imports/importFile";
import { MEGABYTE } from "../../src/services/limits";
import { createZipFile } from "../backup/backupFiles";
import { createExternalFile, createTestDependencies } from "../createTestDependencies";
import { createProcessRunner } from "./createProcessRunner";

const runProcess = createProcessRunner("backupChild.ts");

function createCsvFile(sizeBytes) {
  const file = createExternalFile("links.csv", "url\n");
  fs.truncateSync(fileURLToPath(file.uri), sizeBytes);
  return { ...file, sizeBytes };
}

function createBytes(megabyteCount) {
  return new Uint8Array(megabyteCount * MEGABYTE);
}

it.each([
  [
    "a CSV file that declares no size",
    () => ({ ...createCsvFile(51 * MEGABYTE), sizeBytes: null }),
    "“links.csv” is larger than 50 MB.",
  ],
  [
    "zipped CSV parts",
    () => createZipFile({ "a.csv": createBytes(26), "b.csv": createBytes(25) }),
    "“archive.zip” is larger than 50 MB.",
  ],
  [
    "a media file in a backup",
    () => createZipFile({ "library.json": "{}", "media/a/film.mp4": createBytes(201) }),
    "“film.mp4” is larger than 200 MB.",
  ],
  [
    "a backup that exceeds free storage",
    () => createZipFile({ "library.json": "{}", "media/a/film.mp4": createBytes(61) }),
    "There isn't enough free space",
  ],
  [
    "one line of library.json",
    () => createZipFile({ "library.json": createBytes(51) }),
    "more than 50 MB of text",
  ],
])("names the limit for %s under a capped heap", async (_kind, createFile, expectedText) => {
  const options = { operationName: "import", file: createFile(), availableBytes: 60 * MEGABYTE };

  expect((await runProcess(options)).output).toContain(expectedText);
});

it("refuses a CSV file by its declared size without copying it", async () => {
  const dependencies = createTestDependencies();
  const copyFromUri = vi.spyOn(dependencies.fileStore, "copyFromUri");

  const result = importFile(dependencies, createCsvFile(51 * MEGABYTE));

  await expect(result).rejects.toMatchObject({ code: "file_too_large" });
  expect(copyFromUri).not.toHaveBeenCalled();
});
