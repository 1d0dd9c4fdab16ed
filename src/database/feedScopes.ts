import type { FeedScope } from "../types/feeds";

/** Returns the SQL condition that the feed id in `column` belongs to `scope`. */
export function getScopeCondition(
  { feedId, groupName }: FeedScope,
  column = "feedId",
): { sql: string; parameters: string[] } {
  if (feedId !== undefined) return { sql: `${column} = ?`, parameters: [feedId] };
  if (groupName === undefined) return { sql: "true", parameters: [] };
  return {
    sql: `${column} IN (SELECT id FROM feeds WHERE groupName = ?)`,
    parameters: [groupName],
  };
}
