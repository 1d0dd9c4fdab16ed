import type { SqlExecutor } from "../types/adapters/database";
import type { Tag, TagWithCount } from "../types/items";
import { insertRows } from "./parameters";

export function selectTags(executor: SqlExecutor): Promise<TagWithCount[]> {
  return executor.getRows(
    "SELECT id, name, (SELECT count(*) FROM itemTags WHERE tagId = tags.id) AS itemCount FROM tags",
  );
}

export function selectTagByName(executor: SqlExecutor, name: string): Promise<Tag | null> {
  return executor.getFirstRow("SELECT id, name FROM tags WHERE name = ?", [name]);
}

export async function insertMissingTags(executor: SqlExecutor, tags: Tag[]): Promise<void> {
  await insertRows(executor, "tags", ["id", "name"], tags, "ON CONFLICT (name) DO NOTHING");
}

export async function updateTagName(executor: SqlExecutor, tagId: string, name: string) {
  await executor.runStatement("UPDATE tags SET name = ? WHERE id = ?", [name, tagId]);
}

export async function deleteTagRow(executor: SqlExecutor, tagId: string): Promise<void> {
  await executor.runStatement("DELETE FROM tags WHERE id = ?", [tagId]);
}
