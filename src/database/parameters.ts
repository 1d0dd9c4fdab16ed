import type { SqlExecutor } from "../types/adapters/database";

/** Expands one JSON array parameter, so a list of any length costs one statement. */
export const JSON_LIST = "(SELECT value FROM json_each(?))";

/** expo-sqlite on iOS truncates bound text at the first NUL. */
export function removeNulCharacters<Value>(value: Value): Value | string {
  return typeof value === "string" ? value.replaceAll("\u0000", "") : value;
}

/** Encodes `rows` for `json_each` as arrays of the values of `columns`; `value ->> 0` is the first. */
export function encodeRows<Row>(rows: Row[], columns: readonly (keyof Row)[]): string {
  return JSON.stringify(
    rows.map((row) => columns.map((column) => removeNulCharacters(row[column]))),
  );
}

/** Inserts `rows` with one statement and returns the number inserted. Booleans become 0 and 1. */
export async function insertRows<Row>(
  executor: SqlExecutor,
  table: string,
  columns: readonly (keyof Row & string)[],
  rows: Row[],
  conflictClause = "",
): Promise<number> {
  if (rows.length === 0) return 0;
  const values = columns.map((_, index) => `value ->> ${index}`);
  // "WHERE true" lets SQLite's parser tell ON CONFLICT from a join constraint.
  return executor.runStatement(
    `INSERT INTO ${table} (${columns.join(", ")})
     SELECT ${values.join(", ")} FROM json_each(?) WHERE true ${conflictClause}`,
    [encodeRows(rows, columns)],
  );
}
