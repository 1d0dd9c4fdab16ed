import { expect, it } from "vitest";

import { createBackup, listBackups } from "../../src/services/backup/localBackups";
import { createFullLibrary } from "../backup/fillLibrary";
import { snapshotLibrary } from "../backup/snapshotLibrary";
import { BACKUP_SCENARIOS, expectAllOrNothing, expectNoLeftoverFiles } from "./backupScenarios";
import { runWithEachFault } from "./injectFaults";

it.each(BACKUP_SCENARIOS)(
  "applies all of $name or none of it when any call fails",
  async ({ createFile, applyFile, expected }) => {
    const faultCount = await runWithEachFault({
      prepareLibrary: async (dependencies) => ({
        file: await createFile(dependencies),
        original: await snapshotLibrary(dependencies),
      }),
      runOperation: (dependencies, { file }) => applyFile(dependencies, file),
      verifyLibrary: (dependencies, { fixture: { original }, isConfirmed }) =>
        expectAllOrNothing(dependencies, { isCommitted: isConfirmed, original, expected }),
    });

    expect(faultCount).toBeGreaterThan(20);
  },
);

it("replaces the oldest automatic backup only when the new one is confirmed", async () => {
  const faultCount = await runWithEachFault({
    async prepareLibrary(dependencies) {
      for (let count = 0; count < 5; count += 1) await createBackup(dependencies, "automatic");
      await createFullLibrary("example.com", dependencies);
      return listBackups(dependencies);
    },
    runOperation: (dependencies) => createBackup(dependencies, "automatic"),
    async verifyLibrary(dependencies, { fixture: oldBackups, isConfirmed }) {
      await expectNoLeftoverFiles(dependencies);
      expect(await listBackups(dependencies)).toMatchObject(
        isConfirmed ? [{ itemCount: 6 }, ...oldBackups.slice(0, 4)] : oldBackups,
      );
    },
  });

  expect(faultCount).toBeGreaterThan(20);
});
