import type { SqlExecutor } from "../../types/adapters/database";
import type { BackupEntity } from "../../types/backup";
import type { Item } from "../../types/items";
import { TAG_NAMES_JSON } from "../itemTags";

const MAX_BATCH_ROWS = 250;
const MAX_BATCH_BYTES = 1_000_000;

type RowSource = {
  table: string;
  join?: string;
  condition?: string;
  /** Fields that are added to the table's columns, each as an expression that returns JSON. */
  jsonFields?: Record<string, string>;
  /** The columns that count toward MAX_BATCH_BYTES. */
  unboundedColumns?: string[];
};

const ROW_SOURCES: Partial<Record<BackupEntity, RowSource>> = {
  watchers: {
    table: "watchers",
    jsonFields: { knownLinks: "knownLinks" },
    unboundedColumns: ["knownLinks"],
  },
  items: {
    table: "items",
    join: "LEFT JOIN articles ON articles.itemId = items.id",
    jsonFields: {
      tagNames: TAG_NAMES_JSON,
      article: "iif(articles.itemId IS NULL, NULL, json_object('html', html, 'text', text))",
    },
    unboundedColumns: ["notes", "body", "text", "html"],
  },
  feedArticles: {
    table: "feedArticles",
    join: "LEFT JOIN feedArticleContents ON articleId = feedArticles.id",
    jsonFields: {
      content: `iif(articleId IS NULL, NULL, json_object(
        'format', format, 'baseUrl', baseUrl, 'source', source, 'fullHtml', fullHtml))`,
    },
    unboundedColumns: ["source", "fullHtml"],
  },
};

export type NoteRow = Pick<Item, "title" | "body" | "notes"> & {
  hasCustomTitle: number;
  tagNames: string[];
};

/** Yields every row of `entity` in insertion order, with flags as 0 and 1. */
export function readEntityRows(executor: SqlExecutor, entity: BackupEntity) {
  return readRows<unknown>(executor, ROW_SOURCES[entity] ?? { table: entity });
}

export function readNoteRows(executor: SqlExecutor) {
  return readRows<NoteRow>(executor, {
    table: "items",
    // The unary plus stops SQLite from using the type index and sorting every note per batch.
    condition: "+type = 'note'",
    jsonFields: { tagNames: TAG_NAMES_JSON },
    unboundedColumns: ["notes", "body"],
  });
}

/** Reads one batch per statement, so other queries run between batches. */
async function* readRows<Row>(executor: SqlExecutor, source: RowSource): AsyncGenerator<Row[]> {
  const sql = createBatchQuery(source);
  for (let cursor = 0; ;) {
    const rows = await executor.getRows<Row & { cursor: number; json: string }>(sql, [cursor]);
    const lastRow = rows.at(-1);
    if (!lastRow) return;
    cursor = lastRow.cursor;
    yield rows.map((row) => Object.assign(row, JSON.parse(row.json)));
  }
}

function createBatchQuery(source: RowSource): string {
  const { table, join = "", condition = "true", jsonFields = {}, unboundedColumns = [] } = source;
  // octet_length reads a value's header, not its content.
  const sizes = unboundedColumns.map((column) => `coalesce(octet_length(${column}), 0)`);
  const fields = Object.entries(jsonFields).map(([name, value]) => `'${name}', json(${value})`);
  return `
    WITH sizes AS (
      SELECT ${table}.rowid AS cursor, ${sizes.join(" + ") || 0} AS sizeBytes FROM ${table} ${join}
      WHERE ${table}.rowid > ? AND ${condition} ORDER BY ${table}.rowid LIMIT ${MAX_BATCH_ROWS}
    ), offsets AS (
      SELECT cursor, sum(sizeBytes) OVER (ORDER BY cursor) - sizeBytes AS offsetBytes FROM sizes
    )
    SELECT ${table}.*, ${table}.rowid AS cursor, json_object(${fields.join(", ")}) AS json
    FROM ${table} ${join}
    WHERE ${table}.rowid IN (SELECT cursor FROM offsets WHERE offsetBytes < ${MAX_BATCH_BYTES})
    ORDER BY ${table}.rowid`;
}
