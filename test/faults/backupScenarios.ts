import { expect } from "vitest";

import { restoreLibrary } from "../../src/services/backup/restoreLibrary";
import { cleanUpInterruptedOperation } from "../../src/services/backup/storageOperation";
import { importFile } from "../../src/services/imports/importFile";
import { deleteItems } from "../../src/services/items/bulkActions";
import { createZipFile, exportToFile } from "../backup/backupFiles";
import { createFullLibrary, saveFile } from "../backup/fillLibrary";
import { snapshotLibrary } from "../backup/snapshotLibrary";
import { listNamedFiles } from "./libraryIntegrity";

/** Returns a backup that shares most items with the library, has "deleted" and lacks "added". */
async function createDivergedBackup(dependencies) {
  await createFullLibrary("example.com", dependencies);
  const { itemId } = await saveFile(dependencies, "deleted.jpg");
  const file = await exportToFile(dependencies);
  await dependencies.fileStore.deletePath("temporary");
  await deleteItems(dependencies, [itemId]);
  await saveFile(dependencies, "added.jpg");
  return file;
}

/** Returns an export that takes two batches. */
async function createPocketExport(dependencies) {
  await saveFile(dependencies, "added.jpg");
  const urls = Array.from({ length: 251 }, (_, index) => `https://example.com/${index}`);
  return createZipFile({ "part_000000.csv": `url\n${urls.join("\n")}` });
}

/** `expected` describes the library after the operation has committed. */
export const BACKUP_SCENARIOS = [
  {
    name: "a backup import",
    operationName: "import",
    createFile: createDivergedBackup,
    applyFile: importFile,
    expected: { itemCount: 8, imageNames: ["photo.jpg", "added.jpg", "deleted.jpg"] },
  },
  {
    name: "a link import",
    operationName: "import",
    createFile: createPocketExport,
    applyFile: importFile,
    expected: { itemCount: 252, imageNames: ["added.jpg"] },
  },
  {
    name: "a restore",
    operationName: "restore",
    createFile: createDivergedBackup,
    applyFile: (dependencies, file) => restoreLibrary(dependencies, { file }),
    expected: { itemCount: 7, imageNames: ["photo.jpg", "deleted.jpg"] },
  },
];

export async function expectNoLeftoverFiles(dependencies) {
  await cleanUpInterruptedOperation(dependencies);
  expect(dependencies.fileStore.listAllFiles()).toEqual(
    await listNamedFiles(dependencies.database),
  );
}

/** Checks that the library is exactly `original` or, if `isCommitted`, as `expected` describes. */
export async function expectAllOrNothing(dependencies, { isCommitted, original, expected }) {
  await expectNoLeftoverFiles(dependencies);
  const snapshot = await snapshotLibrary(dependencies);
  const { items } = snapshot.tables;
  const imageNames = items
    .filter((item) => item.type === "image")
    .map((item) => item.mediaPath.split("/").at(-1));
  if (isCommitted) expect({ itemCount: items.length, imageNames }).toEqual(expected);
  else expect(snapshot).toEqual(original);
}
