import { expect, it, vi } from "vitest";

import { createFullLibrary } from "../../../test/backup/fillLibrary";
import { createTestDependencies } from "../../../test/createTestDependencies";
import { createBackup, deleteBackup, listBackups } from "./localBackups";

async function createBackupPaths(dependencies, kind, count) {
  const paths = [];
  while (paths.length < count) paths.push((await createBackup(dependencies, kind)).path);
  return paths;
}

it("records the item count and the size of the file", async () => {
  const dependencies = await createFullLibrary();

  const { path } = await createBackup(dependencies, "manual");

  const { sizeBytes } = await dependencies.fileStore.getInfo(path);
  expect(await listBackups(dependencies)).toMatchObject([{ path, itemCount: 6, sizeBytes }]);
});

it("keeps the last 5 automatic backups and every manual one", async () => {
  const dependencies = createTestDependencies();
  const manualPaths = await createBackupPaths(dependencies, "manual", 6);

  const automaticPaths = await createBackupPaths(dependencies, "automatic", 7);

  const expectedPaths = [...manualPaths, ...automaticPaths.slice(-5)].sort();
  expect(dependencies.fileStore.listAllFiles()).toEqual(expectedPaths);
});

it("keeps the oldest automatic backup when the new zip is truncated", async () => {
  const dependencies = createTestDependencies();
  const paths = await createBackupPaths(dependencies, "automatic", 5);
  vi.spyOn(dependencies.zipArchiver, "createArchive").mockImplementation((path) =>
    dependencies.fileStore.writeBytes(path, new Uint8Array([80, 75, 3, 4])),
  );

  await expect(createBackup(dependencies, "automatic")).rejects.toMatchObject({
    code: "backup_unverified",
  });
  expect(dependencies.fileStore.listAllFiles()).toEqual(paths.sort());
});

it("refuses a zip that lacks a media file which exists", async () => {
  const dependencies = await createFullLibrary();
  const { createArchive } = dependencies.zipArchiver;
  vi.spyOn(dependencies.zipArchiver, "createArchive").mockImplementation((path, sources) =>
    createArchive(path, { ...sources, includesMedia: false }),
  );

  await expect(createBackup(dependencies, "manual")).rejects.toMatchObject({
    code: "backup_unverified",
  });
});

it("deletes only the chosen backup's file", async () => {
  const dependencies = createTestDependencies();
  const keptBackup = await createBackup(dependencies, "manual");
  const { id } = await createBackup(dependencies, "manual");

  await deleteBackup(dependencies, id);

  expect(dependencies.fileStore.listAllFiles()).toEqual([keptBackup.path]);
});
