import { expect, it } from "vitest";

import { createExternalFile, createTestDependencies } from "../../../test/createTestDependencies";
import { saveCapture } from "../capture/saveCapture";
import { receiveShare } from "../capture/shareDrafts";
import { DAY_MS, HOUR_MS } from "../limits";
import { cleanUpFiles } from "./cleanUpFiles";

const UNNAMED_PATHS = ["media/unknown/a.jpg", "shares/unknown/a.jpg", "temporary/unknown/a.zip"];

it.each([
  ["deletes", 2 * DAY_MS, []],
  ["keeps", HOUR_MS, UNNAMED_PATHS],
])("%s files that no row names at an age of %d ms", async (_outcome, ageMs, expected) => {
  const dependencies = createTestDependencies();
  for (const path of UNNAMED_PATHS) await dependencies.fileStore.writeBytes(path, Uint8Array.of(1));
  dependencies.advanceTime(ageMs);

  await cleanUpFiles(dependencies);

  expect(dependencies.fileStore.listAllFiles()).toEqual(expected);
});

it("keeps the old files of items and of unsaved shares", async () => {
  const dependencies = createTestDependencies();
  const files = [createExternalFile("a.jpg", "bytes")];
  await saveCapture(dependencies, { kind: "files", files });
  await receiveShare(dependencies, { text: null, title: null, files });
  const storedPaths = dependencies.fileStore.listAllFiles();
  dependencies.advanceTime(2 * DAY_MS);

  await cleanUpFiles(dependencies);

  expect(dependencies.fileStore.listAllFiles()).toEqual(storedPaths);
});
