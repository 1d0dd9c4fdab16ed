import type { SqlExecutor } from "../types/adapters/database";
import { encodeRows } from "./parameters";

export type TagAssignment = { itemId: string; tagName: string };

/** A JSON array of the sorted tag names of the current `items` row. */
export const TAG_NAMES_JSON = `(
  SELECT json_group_array(tags.name ORDER BY tags.name)
  FROM itemTags AS assignment JOIN tags ON tags.id = assignment.tagId
  WHERE assignment.itemId = items.id
)`;

/** Skips an assignment that exists, or whose item or tag does not. */
export async function insertItemTags(executor: SqlExecutor, assignments: TagAssignment[]) {
  if (assignments.length === 0) return;
  await executor.runStatement(
    `INSERT OR IGNORE INTO itemTags (itemId, tagId, rowId, createdAt, sortTitle)
     SELECT items.id, tags.id, items.rowId, items.createdAt, items.sortTitle
     FROM json_each(?) AS assignment
     CROSS JOIN items ON items.id = assignment.value ->> 0
     CROSS JOIN tags ON tags.name = assignment.value ->> 1`,
    [encodeRows(assignments, ["itemId", "tagName"])],
  );
}

export async function copyItemTags(
  executor: SqlExecutor,
  sourceTagId: string,
  targetTagId: string,
) {
  await executor.runStatement(
    `INSERT OR IGNORE INTO itemTags (itemId, tagId, rowId, createdAt, sortTitle)
     SELECT itemId, ?, rowId, createdAt, sortTitle FROM itemTags WHERE tagId = ?`,
    [targetTagId, sourceTagId],
  );
}

export async function deleteItemTags(executor: SqlExecutor, itemId: string): Promise<void> {
  await executor.runStatement("DELETE FROM itemTags WHERE itemId = ?", [itemId]);
}

export async function selectTagNames(executor: SqlExecutor, itemId: string): Promise<string[]> {
  const rows = await executor.getRows<{ name: string }>(
    "SELECT name FROM itemTags JOIN tags ON tags.id = tagId WHERE itemId = ? ORDER BY name",
    [itemId],
  );
  return rows.map((row) => row.name);
}

export async function selectTaggedItemIds(executor: SqlExecutor, tagId: string): Promise<string[]> {
  const rows = await executor.getRows<{ itemId: string }>(
    "SELECT itemId FROM itemTags WHERE tagId = ?",
    [tagId],
  );
  return rows.map((row) => row.itemId);
}
