import { expect, it } from "vitest";

import { saveFile } from "../../../test/backup/fillLibrary";
import { createTestDependencies } from "../../../test/createTestDependencies";
import { getStorageUsage } from "./getStorageUsage";
import { createBackup } from "./localBackups";

it("assigns each file to one category", async () => {
  const dependencies = createTestDependencies();
  await saveFile(dependencies, "photo.jpg", new Uint8Array(10));
  await saveFile(dependencies, "menu.pdf", new Uint8Array(200));
  await saveFile(dependencies, "memo.m4a", new Uint8Array(3000));
  await dependencies.fileStore.writeBytes("cache/feed.jpg", new Uint8Array(4));
  const backup = await createBackup(dependencies, "manual");

  expect(await getStorageUsage(dependencies)).toMatchObject({
    image: 10,
    // The fake thumbnail is a copy of the photo.
    link: 10,
    file: 200,
    audio: 3000,
    temporary: 4,
    backups: backup.sizeBytes,
  });
});

it("counts the database of an empty library", async () => {
  expect((await getStorageUsage(createTestDependencies())).database).toBeGreaterThan(0);
});
