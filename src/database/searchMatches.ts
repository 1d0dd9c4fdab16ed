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

export type SearchTier = {
  table: SearchTable;
  expression: string;
  /** Rows of `titleSearch` that match this expression belong to an earlier tier. */
  excludedExpression?: string;
};

/** Returns the newest `limit` matches below `beforeRowId`, most relevant first. */
export async function selectRankedRowIds(
  executor: SqlExecutor,
  { table, expression, excludedExpression }: SearchTier,
  { filter, beforeRowId, limit }: { filter: SearchFilter; beforeRowId: number; limit: number },
): Promise<number[]> {
  const terms = createFilterTerms(filter);
  const join =
    terms.parameters.length > 0 ? `CROSS JOIN items ON items.rowId = ${table}.rowid` : "";
  const exclusion = excludedExpression
    ? `${table}.rowid NOT IN (SELECT rowid FROM titleSearch(?))`
    : "true";
  // FTS5 uses a rowid bound only if it is an integer, and drivers bind large numbers as REAL.
  const row = await executor.getFirstRow<{ rowIds: string }>(
    `SELECT json_group_array(matchId ORDER BY score, matchId DESC) AS rowIds FROM (
       SELECT ${table}.rowid AS matchId, bm25(${table}) AS score FROM ${table} ${join}
       WHERE ${table} MATCH ? AND ${table}.rowid < CAST(? AS INTEGER) AND ${terms.sql} AND ${exclusion}
       ORDER BY ${table}.rowid DESC LIMIT ?
     )`,
    [
      expression,
      beforeRowId,
      ...terms.parameters,
      ...(excludedExpression ? [excludedExpression] : []),
      limit,
    ],
  );
  return JSON.parse(row?.rowIds ?? "[]") as number[];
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
