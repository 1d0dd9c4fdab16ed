import type { SqlExecutor } from "../types/adapters/database";

export type PendingLink = { id: string; domain: string; fetchPriority: number };

/** Returns the links that are due at `now`, by priority and then newest first. */
export function selectPendingLinks(executor: SqlExecutor, now: number, limit: number) {
  return executor.getRows<PendingLink>(
    `SELECT id, domain, fetchPriority FROM items INDEXED BY items_pending
     WHERE extractStatus = 'pending' AND nextAttemptAt <= ? AND type = 'link'
     ORDER BY fetchPriority DESC, createdAt DESC LIMIT ?`,
    [now, limit],
  );
}
