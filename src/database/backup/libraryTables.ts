import type { SqlExecutor } from "../../types/adapters/database";
import type { BackupEntity } from "../../types/backup";
import { insertRows, JSON_LIST } from "../parameters";

type LibraryTable = BackupEntity | "articles" | "feedArticleContents";

// Foreign keys and triggers empty the remaining tables.
const ROOT_TABLES = ["watchers", "feeds", "items", "collections", "tags", "collectionSuggestions"];

export async function deleteLibraryRows(transaction: SqlExecutor): Promise<void> {
  for (const table of ROOT_TABLES) await transaction.runStatement(`DELETE FROM ${table}`);
}

/** Inserts the `rows` that violate no unique key and returns their count. Keys are column names. */
export function insertMissingRows(
  executor: SqlExecutor,
  table: LibraryTable,
  rows: Record<string, unknown>[],
): Promise<number> {
  return insertRows(executor, table, Object.keys(rows[0] ?? {}), rows, "ON CONFLICT DO NOTHING");
}

export async function selectStoredIds(
  executor: SqlExecutor,
  table: BackupEntity,
  records: { id: string }[],
): Promise<Set<string>> {
  const rows = await executor.getRows<{ id: string }>(
    `SELECT id FROM ${table} WHERE id IN ${JSON_LIST}`,
    [JSON.stringify(records.map((record) => record.id))],
  );
  return new Set(rows.map((row) => row.id));
}

export function selectColumns<Row>(
  executor: SqlExecutor,
  table: BackupEntity,
  columns: (keyof Row & string)[],
): Promise<Row[]> {
  return executor.getRows(`SELECT ${columns.join(", ")} FROM ${table}`);
}

export async function countRows(executor: SqlExecutor, tables: BackupEntity[]): Promise<number> {
  const counts = tables.map((table) => `(SELECT count(*) FROM ${table})`);
  const row = await executor.getFirstRow<{ total: number }>(
    `SELECT ${counts.join(" + ")} AS total`,
  );
  return row?.total ?? 0;
}

/** Returns the size of the database and of the captured files of each type, in bytes. */
export async function selectStoredSizes(executor: SqlExecutor) {
  const emptySizes = { database: 0, image: 0, file: 0, audio: 0 };
  const sizes = await executor.getFirstRow<typeof emptySizes>(
    `SELECT (SELECT page_count * page_size FROM pragma_page_count, pragma_page_size) AS "database",
       total(sizeBytes) FILTER (WHERE type = 'image') AS image,
       total(sizeBytes) FILTER (WHERE type = 'file') AS file,
       total(sizeBytes) FILTER (WHERE type = 'audio') AS audio
     FROM items WHERE type IN ('image', 'file', 'audio')`,
  );
  return sizes ?? emptySizes;
}
