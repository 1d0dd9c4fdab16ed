import type { Sqlite3Static } from "@sqlite.org/sqlite-wasm";
import { get, set } from "idb-keyval";

import type { SqlConnection, SqlValue } from "../../src/types/adapters/database";

const DATABASE_KEY = "database";
const DATABASE_PATH = "/library.db";

declare const sqlite3InitModule: () => Promise<Sqlite3Static>;

/** SQLite in WebAssembly memory, copied to IndexedDB after each commit. */
export async function openWasmConnection(): Promise<SqlConnection> {
  const { capi, oo1 } = await sqlite3InitModule();
  const storedBytes = await get<Uint8Array>(DATABASE_KEY);
  if (storedBytes) capi.sqlite3_js_posix_create_file(DATABASE_PATH, storedBytes);
  const database = new oo1.DB(DATABASE_PATH);

  async function persistIfCommitted() {
    if (capi.sqlite3_txn_state(database, "main") === capi.SQLITE_TXN_NONE)
      await set(DATABASE_KEY, capi.sqlite3_js_db_export(database));
  }

  function selectRows(sql: string, parameters: SqlValue[]) {
    return database.selectObjects(sql, parameters.length > 0 ? parameters : undefined);
  }

  return {
    async executeScript(sql) {
      database.exec(sql);
      await persistIfCommitted();
    },
    async runStatement(sql, parameters) {
      selectRows(sql, parameters);
      const rowCount = database.changes();
      if (rowCount > 0) await persistIfCommitted();
      return rowCount;
    },
    getRows: async <Row>(sql: string, parameters: SqlValue[]) =>
      selectRows(sql, parameters).map((row) => ({ ...row }) as Row),
  };
}
