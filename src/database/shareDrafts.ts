import type { SqlExecutor } from "../types/adapters/database";

type ShareDraftRow = { id: string; content: string; createdAt: number };

export async function insertShareDraft(executor: SqlExecutor, row: ShareDraftRow): Promise<void> {
  await executor.runStatement("INSERT INTO shareDrafts (id, content, createdAt) VALUES (?, ?, ?)", [
    row.id,
    row.content,
    row.createdAt,
  ]);
}

export function selectShareDrafts(executor: SqlExecutor): Promise<ShareDraftRow[]> {
  return executor.getRows("SELECT id, content, createdAt FROM shareDrafts ORDER BY rowid");
}

export function deleteShareDraftRow(executor: SqlExecutor, draftId: string): Promise<number> {
  return executor.runStatement("DELETE FROM shareDrafts WHERE id = ?", [draftId]);
}
