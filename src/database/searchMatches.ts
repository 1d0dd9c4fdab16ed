import type { SqlExecutor } from "../types/adapters/database";
import type { SearchFilter, SearchHit } from "../types/search";
import {
  createFilterTerms,
  decodeSummary,
  SUMMARY_COLUMNS,
  type SummaryRow,
} from "./itemSummaries";
import { encodeRows, JSON_LIST } from "./parameters";
import type { SearchTable } from "./searchIndex";

export type MatchQuery = { table: SearchTable; expression: string };

/** The rows of one query that match one query of each `required` group, and none of `excluded`. */
export type SearchTier = MatchQuery & { required?: MatchQuery[][]; excluded?: MatchQuery[] };

/** Returns the newest `limit` matches below `beforeRowId`, most relevant first. */
export async function selectRankedRowIds(
  executor: SqlExecutor,
  { table, expression, required = [], excluded = [] }: SearchTier,
  { filter, beforeRowId, limit }: { filter: SearchFilter; beforeRowId: number; limit: number },
): Promise<number[]> {
  const filterTerms = createFilterTerms(filter);
  const rowId = `${table}.rowid`;
  const join =
    filterTerms.parameters.length > 0 ? `CROSS JOIN items ON items.rowId = ${rowId}` : "";
  const terms = [
    `${table} MATCH ?`,
    // FTS5 uses a rowid bound only if it is an integer, and iOS binds every number as REAL.
    `${rowId} < CAST(? AS INTEGER)`,
    filterTerms.sql,
    // The unary plus stops the planner from running MATCH again for each row of the subquery.
    ...required.map((group) => `+${rowId} IN (${group.map(createSubquery).join(" UNION ALL ")})`),
    ...excluded.map((query) => `${rowId} NOT IN (${createSubquery(query)})`),
  ];
  const subexpressions = [...required.flat(), ...excluded].map((query) => query.expression);
  const row = await executor.getFirstRow<{ rowIds: string }>(
    `SELECT json_group_array(matchId ORDER BY score, matchId DESC) AS rowIds FROM (
       SELECT ${rowId} AS matchId, bm25(${table}) AS score FROM ${table} ${join}
       WHERE ${terms.join(" AND ")} ORDER BY ${rowId} DESC LIMIT ?
     )`,
    [expression, beforeRowId, ...filterTerms.parameters, ...subexpressions, limit],
  );
  return JSON.parse(row?.rowIds ?? "[]") as number[];
}

function createSubquery({ table }: MatchQuery): string {
  return `SELECT rowid FROM ${table}(?)`;
}

/** Returns the items of `hits` in order. `content` includes the long texts only for a content match. */
export async function selectHitItems(executor: SqlExecutor, hits: SearchHit[]) {
  const rows = await executor.getRows<SummaryRow & { content: string }>(
    `SELECT ${SUMMARY_COLUMNS},
       CASE WHEN hit.value ->> 1
         THEN concat_ws(char(10), excerpt, body, notes,
           (SELECT text FROM articles WHERE itemId = items.id), quoteSource, url)
         ELSE coalesce(excerpt, '')
       END AS content
     FROM ${JSON_LIST} AS hit CROSS JOIN items ON items.rowId = hit.value ->> 0`,
    [encodeRows(hits, ["rowId", "isContentMatch"])],
  );
  return rows.map(decodeSummary);
}
