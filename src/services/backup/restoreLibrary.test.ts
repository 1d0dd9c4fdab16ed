import { expect, it, vi } from "vitest";

import { editLibraryJson, exportToFile } from "../../../test/backup/backupFiles";
import { createFullLibrary, saveArticle, saveNote } from "../../../test/backup/fillLibrary";
import { snapshotLibrary } from "../../../test/backup/snapshotLibrary";
import { createExternalFile, createTestDependencies } from "../../../test/createTestDependencies";
import { selectItem, updateItemRows } from "../../database/items";
import { DEFAULT_SETTINGS } from "../settings/defaultSettings";
import { createBackup, listBackups } from "./localBackups";
import { restoreLibrary } from "./restoreLibrary";

it("replaces every row and media file under another storage root", async () => {
  const source = await createFullLibrary("example.com");
  const target = await createFullLibrary("example.org");

  await restoreLibrary(target, { file: await exportToFile(source) });

  expect(await snapshotLibrary(target)).toEqual(await snapshotLibrary(source));
});

it("returns to a local backup", async () => {
  const dependencies = await createFullLibrary();
  const expected = await snapshotLibrary(dependencies);
  const backup = await createBackup(dependencies, "manual");
  await saveArticle(dependencies, "https://example.com/later");

  await restoreLibrary(dependencies, { backupId: backup.id });

  expect(await snapshotLibrary(dependencies)).toEqual(expected);
});

it("is undone by restoring its safety backup", async () => {
  const dependencies = await createFullLibrary();
  const expected = await snapshotLibrary(dependencies);
  await restoreLibrary(dependencies, { file: await exportToFile(createTestDependencies()) });
  const safetyBackup = (await listBackups(dependencies)).find(({ kind }) => kind === "safety");

  await restoreLibrary(dependencies, { backupId: safetyBackup.id });

  expect(await snapshotLibrary(dependencies)).toEqual(expected);
});

it("deletes a file that a kept item no longer names", async () => {
  const dependencies = createTestDependencies();
  const { itemId, imagePath } = await saveArticle(dependencies, "https://example.com/a");
  const backup = await createBackup(dependencies, "manual");
  const thumbnailPath = `media/${itemId}/thumbnail-0b.jpg`;
  await dependencies.fileStore.writeBytes(thumbnailPath, new Uint8Array([1]));
  await updateItemRows(dependencies.database, [itemId], { thumbnailPath });

  await restoreLibrary(dependencies, { backupId: backup.id });

  expect(dependencies.fileStore.listAllFiles("media")).toEqual([imagePath]);
});

it("keeps a note that is saved while the safety backup is compressed", async () => {
  const dependencies = createTestDependencies();
  const file = await exportToFile(await createFullLibrary());
  let pendingSave;

  await restoreLibrary(dependencies, { file }, ({ step }) => {
    if (step === "compressing") pendingSave = saveNote(dependencies, "Shared meanwhile");
  });

  const item = await selectItem(dependencies.database, (await pendingSave).itemId);
  expect(item.title).toBe("Shared meanwhile");
});

it("returns the backup's settings", async () => {
  const source = createTestDependencies();
  const settings = { ...DEFAULT_SETTINGS, libraryView: "list", automaticBackup: "weekly" };
  vi.spyOn(source.settingsReader, "readSettings").mockResolvedValue(settings);

  const result = await restoreLibrary(createTestDependencies(), {
    file: await exportToFile(source),
  });

  expect(result.settings).toEqual(settings);
});

it("replaces an invalid setting with its default", async () => {
  const file = editLibraryJson(await exportToFile(createTestDependencies()), (json) =>
    json.replace(/"font":"serif","size":\d+/, '"font":"sans","size":"1;}</style>"'),
  );

  const { settings } = await restoreLibrary(createTestDependencies(), { file });

  expect(settings.reader).toEqual({ ...DEFAULT_SETTINGS.reader, font: "sans" });
});

it("refuses a CSV file", async () => {
  const file = createExternalFile("links.csv", "url\nhttps://example.com/a");

  await expect(restoreLibrary(createTestDependencies(), { file })).rejects.toMatchObject({
    code: "backup_not_recognized",
  });
});
