import { expect, it } from "vitest";

import { createFullLibrary } from "../../../test/backup/fillLibrary";
import { createTestDependencies } from "../../../test/createTestDependencies";
import { insertCleanupCandidates } from "../../database/backup/cleanupCandidates";
import { createBackup } from "./localBackups";
import { cleanUpInterruptedOperation, runStorageOperation } from "./storageOperation";

const BYTES = new Uint8Array([1]);

it("deletes only the candidates that no row names", async () => {
  const dependencies = await createFullLibrary();
  const { database, fileStore } = dependencies;
  await createBackup(dependencies, "manual");
  const referencedPaths = fileStore.listAllFiles();
  for (const path of referencedPaths) await fileStore.writeBytes(`${path}.old`, BYTES);
  await insertCleanupCandidates(database, fileStore.listAllFiles());

  await cleanUpInterruptedOperation(dependencies);

  expect(fileStore.listAllFiles()).toEqual(referencedPaths);
});

it("keeps the backups of a database that was lost", async () => {
  const original = createTestDependencies();
  const { path } = await createBackup(original, "manual");
  const reinstalled = createTestDependencies({ storageDirectory: original.storageDirectory });

  await cleanUpInterruptedOperation(reinstalled);

  expect(reinstalled.fileStore.listAllFiles()).toEqual([path]);
});

it("keeps the files of a running operation", async () => {
  const dependencies = createTestDependencies();

  const bytes = await runStorageOperation(dependencies, async (directory) => {
    await dependencies.fileStore.writeBytes(`${directory}/input`, BYTES);
    await cleanUpInterruptedOperation(dependencies);
    return dependencies.fileStore.readBytes(`${directory}/input`);
  });

  expect(bytes).toEqual(BYTES);
});
