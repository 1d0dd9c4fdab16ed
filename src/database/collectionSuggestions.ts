import type { SqlExecutor } from "../types/adapters/database";
import type { CollectionSuggestion } from "../types/items";

export type SuggestionKey = Pick<CollectionSuggestion, "basis" | "name">;

const UNCOLLECTED_ITEMS = `
  SELECT 'tag' AS basis, tags.name AS name, items.id AS itemId
  FROM items INDEXED BY items_uncollected
  CROSS JOIN itemTags ON itemTags.itemId = items.id
  CROSS JOIN tags ON tags.id = itemTags.tagId
  WHERE collectionId IS NULL
  UNION ALL
  SELECT 'domain', domain, id FROM items INDEXED BY items_uncollected
  WHERE collectionId IS NULL AND domain IS NOT NULL`;

export function selectSuggestions(executor: SqlExecutor, minItemCount: number, limit: number) {
  return executor.getRows<CollectionSuggestion>(
    `SELECT basis, name, count(*) AS itemCount FROM (${UNCOLLECTED_ITEMS})
     GROUP BY basis, name
     HAVING itemCount >= ?
       AND (basis, name) NOT IN (SELECT basis, name FROM collectionSuggestions WHERE dismissed = 1)
     ORDER BY itemCount DESC, basis DESC, name LIMIT ?`,
    [minItemCount, limit],
  );
}

export async function selectSuggestedItemIds(
  executor: SqlExecutor,
  { basis, name }: SuggestionKey,
) {
  const rows = await executor.getRows<{ itemId: string }>(
    `SELECT itemId FROM (${UNCOLLECTED_ITEMS}) WHERE basis = ? AND name = ?`,
    [basis, name],
  );
  return rows.map((row) => row.itemId);
}

export async function insertDismissal(
  executor: SqlExecutor,
  { id, basis, name, createdAt }: SuggestionKey & { id: string; createdAt: number },
): Promise<void> {
  await executor.runStatement(
    `INSERT INTO collectionSuggestions (id, basis, name, dismissed, createdAt) VALUES (?, ?, ?, 1, ?)
     ON CONFLICT (basis, name) DO UPDATE SET dismissed = 1`,
    [id, basis, name, createdAt],
  );
}
