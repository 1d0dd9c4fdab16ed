import fs from "node:fs";
import path from "node:path";
import { isDeepStrictEqual } from "node:util";
import { expect, it } from "vitest";

import { snapshotLibrary, snapshotTables } from "../backup/snapshotLibrary";
import { createTestDependencies } from "../createTestDependencies";
import { openNodeConnection } from "../fakes/openNodeConnection";
import { createTemporaryDirectory } from "../temporaryDirectories";
import { createProcessRunner } from "./createProcessRunner";
import { BACKUP_SCENARIOS, expectAllOrNothing } from "./backupScenarios";
import { expectConsistentLibrary } from "./libraryIntegrity";

const runProcess = createProcessRunner("backupChild.ts");

function getLibraryPaths(directory) {
  return {
    databasePath: path.join(directory, "library.db"),
    storageDirectory: path.join(directory, "files"),
  };
}

function openLibrary(directory) {
  const { databasePath, storageDirectory } = getLibraryPaths(directory);
  return createTestDependencies({ connection: openNodeConnection(databasePath), storageDirectory });
}

it.each(BACKUP_SCENARIOS)(
  "leaves all of $name or none of it when the process is killed at any step",
  async ({ operationName, createFile, expected }) => {
    const templateDirectory = createTemporaryDirectory();
    const template = openLibrary(templateDirectory);
    const file = await createFile(template);
    const original = await snapshotLibrary(template);
    template.connection.close();
    const observedOutcomes = new Set();

    for (let killIndex = 0; ; killIndex += 1) {
      const directory = createTemporaryDirectory();
      fs.cpSync(templateDirectory, directory, { recursive: true });
      const paths = getLibraryPaths(directory);
      const { signal, output } = await runProcess({ operationName, file, killIndex, ...paths });
      expect(output).toBe("");
      if (signal !== "SIGKILL") break;

      const reopened = openLibrary(directory);
      await expectConsistentLibrary(reopened);
      const isCommitted = !isDeepStrictEqual(await snapshotTables(reopened), original.tables);
      await expectAllOrNothing(reopened, { isCommitted, original, expected });
      observedOutcomes.add(isCommitted ? "committed" : "rolled back");
      reopened.connection.close();
    }

    expect([...observedOutcomes]).toEqual(["rolled back", "committed"]);
  },
);
