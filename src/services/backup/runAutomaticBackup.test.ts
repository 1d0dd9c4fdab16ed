import { expect, it, vi } from "vitest";

import { createTestDependencies } from "../../../test/createTestDependencies";
import { AppError } from "../../types/errors";
import { DAY_MS, HOUR_MS } from "../limits";
import { createBackup, listBackups } from "./localBackups";
import { getAutomaticBackupError, runAutomaticBackup } from "./runAutomaticBackup";

function createScheduledDependencies(automaticBackup) {
  const dependencies = createTestDependencies();
  vi.spyOn(dependencies.settingsReader, "readSettings").mockResolvedValue({ automaticBackup });
  return dependencies;
}

async function runFailingBackup(dependencies) {
  const error = new AppError("storage_full", "injected failure");
  vi.spyOn(dependencies.zipArchiver, "createArchive").mockRejectedValueOnce(error);
  await expect(runAutomaticBackup(dependencies)).rejects.toBe(error);
}

it.each([
  ["off", 30 * DAY_MS, 0],
  ["daily", DAY_MS - 1, 1],
  ["daily", DAY_MS, 2],
  ["daily", -365 * DAY_MS, 2],
  ["weekly", 7 * DAY_MS - 1, 1],
  ["weekly", 7 * DAY_MS, 2],
])("with schedule %s, two runs %i ms apart make %i backups", async (schedule, delayMs, count) => {
  const dependencies = createScheduledDependencies(schedule);

  await runAutomaticBackup(dependencies);
  dependencies.advanceTime(delayMs);
  await runAutomaticBackup(dependencies);

  expect(await listBackups(dependencies)).toHaveLength(count);
});

it("is not postponed by a manual backup", async () => {
  const dependencies = createScheduledDependencies("daily");
  await createBackup(dependencies, "manual");

  await runAutomaticBackup(dependencies);

  expect(await listBackups(dependencies)).toMatchObject([
    { kind: "automatic" },
    { kind: "manual" },
  ]);
});

it("records why it failed", async () => {
  const dependencies = createScheduledDependencies("daily");

  await runFailingBackup(dependencies);

  expect(await getAutomaticBackupError(dependencies)).toContain("enough free space");
});

it("does not retry a failure within an hour", async () => {
  const dependencies = createScheduledDependencies("daily");
  await runFailingBackup(dependencies);
  dependencies.advanceTime(HOUR_MS - 1);

  await runAutomaticBackup(dependencies);

  expect(await listBackups(dependencies)).toEqual([]);
});

it("clears the failure when the retry succeeds", async () => {
  const dependencies = createScheduledDependencies("daily");
  await runFailingBackup(dependencies);
  dependencies.advanceTime(HOUR_MS);

  await runAutomaticBackup(dependencies);

  expect(await getAutomaticBackupError(dependencies)).toBeNull();
});
