import type { SqlExecutor } from "../../types/adapters/database";
import { JSON_LIST } from "../parameters";

// The segment after "media/".
const ITEM_ID = "substr(path, 7, instr(substr(path, 7), '/') - 1)";

export async function insertCleanupCandidates(executor: SqlExecutor, paths: string[]) {
  if (paths.length === 0) return;
  await executor.runStatement(
    "INSERT OR IGNORE INTO cleanupCandidates (path) SELECT value FROM json_each(?)",
    [JSON.stringify(paths)],
  );
}

export async function deleteCleanupCandidates(executor: SqlExecutor, paths: string[]) {
  if (paths.length === 0) return;
  await executor.runStatement(`DELETE FROM cleanupCandidates WHERE path IN ${JSON_LIST}`, [
    JSON.stringify(paths),
  ]);
}

/** `isReferenced` is 1 when a backup record, an item or an article names the path. */
export function selectCleanupCandidates(executor: SqlExecutor, afterPath: string, limit: number) {
  return executor.getRows<{ path: string; isReferenced: number }>(
    `SELECT path, path IN (SELECT backupRecords.path FROM backupRecords) OR EXISTS (
       SELECT 1 FROM items LEFT JOIN articles ON articles.itemId = items.id
       WHERE items.id = ${ITEM_ID} AND (path IN (thumbnailPath, mediaPath) OR instr(html, path))
     ) AS isReferenced
     FROM cleanupCandidates WHERE path > ? ORDER BY path LIMIT ?`,
    [afterPath, limit],
  );
}
