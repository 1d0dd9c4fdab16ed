import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";

import type { SqlConnection } from "../types/adapters/database";

const DATABASE_NAME = "library.db";

// Repeated opens share one native object, which Android closes when any of them is collected.
let openPromise: Promise<SQLiteDatabase> | null = null;

export async function openPhoneConnection(): Promise<SqlConnection> {
  // By default, closing finalizes FTS5's own statements, which FTS5 then frees again and crashes.
  openPromise ??= openDatabaseAsync(DATABASE_NAME, {
    finalizeUnusedStatementsBeforeClosing: false,
  }).catch((error) => {
    openPromise = null;
    throw error;
  });
  const database = await openPromise;
  return {
    executeScript: (sql) => database.execAsync(sql),
    runStatement: async (sql, parameters) => (await database.runAsync(sql, parameters)).changes,
    getRows: (sql, parameters) => database.getAllAsync(sql, parameters),
  };
}
