import { expect, it, vi } from "vitest";

import { createTestDependencies } from "../../../test/createTestDependencies";
import { AppError } from "../../types/errors";
import { writeReaderDocument } from "./writeReaderDocument";

const DISK_FULL_ERROR = new AppError("storage_full", "ENOSPC");

it("copies only the fonts that are missing", async () => {
  const dependencies = createTestDependencies();
  await writeReaderDocument(dependencies, "cache");
  await dependencies.fileStore.deletePath("cache/reader/serif.ttf");
  const getFontUri = vi.spyOn(dependencies.webViews, "getFontUri");

  await writeReaderDocument(dependencies, "cache");

  expect(getFontUri.mock.calls).toEqual([["serif"]]);
});

it("reuses the previous document when the disk is full", async () => {
  const dependencies = createTestDependencies();
  const uri = await writeReaderDocument(dependencies, "library");
  vi.spyOn(dependencies.fileStore, "writeBytes").mockRejectedValue(DISK_FULL_ERROR);

  expect(await writeReaderDocument(dependencies, "library")).toBe(uri);
});

it("reports a full disk when there is no previous document", async () => {
  const dependencies = createTestDependencies();
  vi.spyOn(dependencies.fileStore, "writeBytes").mockRejectedValue(DISK_FULL_ERROR);

  await expect(writeReaderDocument(dependencies, "library")).rejects.toBe(DISK_FULL_ERROR);
});
