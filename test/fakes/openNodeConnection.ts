import BetterSqlite from "better-sqlite3";

import type { SqlConnection, SqlValue } from "../../src/types/adapters/database";

export type NodeConnection = SqlConnection & { close: () => void };

/** Opens real SQLite through better-sqlite3. */
export function openNodeConnection(filePath = ":memory:"): NodeConnection {
  const connection = new BetterSqlite(filePath);
  // better-sqlite3 enables foreign keys by default, whereas expo-sqlite does not.
  connection.pragma("foreign_keys = OFF");
  return {
    executeScript: async (sql) => void runNative(() => connection.exec(sql)),
    runStatement: async (sql, parameters) =>
      runNative(() => connection.prepare(sql).run(parameters).changes),
    getRows: async <Row>(sql: string, parameters: SqlValue[]) =>
      runNative(() => connection.prepare(sql).all(parameters) as Row[]),
    close: () => void connection.close(),
  };
}

/** The addon caches its error class per process, so it is not an Error in a later Jest sandbox. */
function runNative<Result>(operation: () => Result): Result {
  try {
    return operation();
  } catch (cause) {
    throw new Error(String(cause), { cause });
  }
}
