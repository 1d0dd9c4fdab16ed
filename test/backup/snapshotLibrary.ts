import fs from "node:fs";

import type { TestDependencies } from "../createTestDependencies";

const DEVICE_TABLES = ["backupRecords", "backupAttempts", "cleanupCandidates", "shareDrafts"];

type Row = Record<string, unknown>;

/**
 * Returns the rows of every library table, search tables included, without rowids. The tables come
 * from the schema, so a table or column that backups omit fails the round-trip tests.
 */
export async function snapshotTables({ database }: TestDependencies) {
  const tables = await database.getRows<{ name: string }>(
    `SELECT name FROM pragma_table_list
     WHERE schema = 'main' AND type IN ('table', 'virtual') AND name NOT LIKE 'sqlite%'`,
  );
  const snapshot: Record<string, Row[]> = {};
  for (const { name } of tables.filter((table) => !DEVICE_TABLES.includes(table.name))) {
    const rows = await database.getRows<Row>(`SELECT * FROM ${name}`);
    snapshot[name] = rows.map(({ rowId: _rowId, ...row }) => row);
  }
  return snapshot;
}

/** Returns the library's rows and the content of its media files. */
export async function snapshotLibrary(dependencies: TestDependencies) {
  const { fileStore } = dependencies;
  const files = fileStore
    .listAllFiles("media")
    .map((path) => [path, fs.readFileSync(fileStore.resolvePath(path), "latin1")]);
  return { tables: await snapshotTables(dependencies), media: Object.fromEntries(files) };
}
