import { Mutex } from "async-mutex";

import type { Database, SqlConnection, SqlExecutor, SqlValue } from "../types/adapters/database";
import { AppError } from "../types/errors";
import { MIGRATIONS } from "./migrations";
import { removeNulCharacters } from "./parameters";

/** Serializes all access to the connection that `openConnection` returns, which is opened lazily. */
export function createDatabase(
  openConnection: () => Promise<SqlConnection>,
  migrations: string[] = MIGRATIONS,
): Database {
  const mutex = new Mutex();
  let connection: SqlConnection | null = null;

  function runExclusive<Result>(callback: (connection: SqlConnection) => Promise<Result>) {
    return mutex
      .runExclusive(async () => {
        connection ??= await prepareConnection(await openConnection(), migrations);
        return callback(connection);
      })
      .catch(rethrowSqlError);
  }

  return {
    ...createExecutor({
      runStatement: (sql, parameters) =>
        runExclusive((connection) => connection.runStatement(sql, parameters)),
      getRows: (sql, parameters) =>
        runExclusive((connection) => connection.getRows(sql, parameters)),
    }),
    open: () => runExclusive(async () => {}),
    runTransaction: (callback) =>
      runExclusive((connection) =>
        runAtomically(connection, () => callback(createExecutor(connection))),
      ),
  };
}

function createExecutor(connection: Omit<SqlConnection, "executeScript">): SqlExecutor {
  function getRows<Row>(sql: string, parameters: SqlValue[] = []) {
    return connection.getRows<Row>(sql, parameters.map(removeNulCharacters));
  }
  return {
    getRows,
    getFirstRow: async <Row>(sql: string, parameters?: SqlValue[]) =>
      (await getRows<Row>(sql, parameters))[0] ?? null,
    runStatement: (sql, parameters = []) =>
      connection.runStatement(sql, parameters.map(removeNulCharacters)),
  };
}

async function prepareConnection(connection: SqlConnection, migrations: string[]) {
  // The version is read before any pragma that writes, so a newer database stays untouched.
  const [row] = await connection.getRows<{ user_version: number }>("PRAGMA user_version", []);
  const version = row?.user_version ?? 0;
  if (version > migrations.length) {
    throw new AppError(
      "database_too_new",
      `user_version ${version} exceeds the latest migration ${migrations.length}`,
    );
  }
  await connection.executeScript(
    "PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA busy_timeout = 5000;",
  );
  for (const [index, script] of migrations.entries()) {
    if (index < version) continue;
    await runAtomically(connection, () =>
      connection.executeScript(`${script}; PRAGMA user_version = ${index + 1};`),
    );
  }
  return connection;
}

async function runAtomically<Result>(connection: SqlConnection, callback: () => Promise<Result>) {
  await connection.executeScript("BEGIN IMMEDIATE");
  try {
    const result = await callback();
    await connection.executeScript("COMMIT");
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite has already rolled back and ROLLBACK fails.
    await connection.executeScript("ROLLBACK").catch(() => {});
    throw error;
  }
}

function rethrowSqlError(error: unknown): never {
  if (String(error).includes("database or disk is full")) {
    throw new AppError("storage_full", "SQLite returned SQLITE_FULL", {}, error);
  }
  throw error;
}
