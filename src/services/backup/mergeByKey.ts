import { insertMissingRows, selectColumns } from "../../database/backup/libraryTables";
import type { SqlExecutor } from "../../types/adapters/database";
import type { BackupEntity, MergeCount } from "../../types/backup";

/** Maps an id in the backup to the id of the same entity in the library. */
export type IdMap = Map<string, string>;

/** `column` is unique in `table`. Two values of it match when `getKey` returns the same key. */
type Identity<Column> = { table: BackupEntity; column: Column; getKey?: (value: string) => string };

/** Inserts the `rows` that match no stored row by key or by id. */
export async function mergeByKey<Column extends string>(
  transaction: SqlExecutor,
  rows: Record<NoInfer<Column> | "id", string>[],
  { table, column, getKey = String }: Identity<Column>,
): Promise<{ ids: IdMap; count: MergeCount }> {
  const storedRows = await selectColumns<(typeof rows)[number]>(transaction, table, ["id", column]);
  const storedIds = new Map(storedRows.map((row) => [getKey(row[column]), row.id]));
  const newRows = new Map<string, (typeof rows)[number]>();
  const ids: IdMap = new Map();
  for (const row of rows) {
    const matchingId = storedIds.get(getKey(row[column])) ?? newRows.get(row[column])?.id;
    ids.set(row.id, matchingId ?? row.id);
    if (!matchingId) newRows.set(row[column], row);
  }
  const addedCount = await insertMissingRows(transaction, table, [...newRows.values()]);
  return { ids, count: { addedCount, skippedCount: rows.length - addedCount } };
}
