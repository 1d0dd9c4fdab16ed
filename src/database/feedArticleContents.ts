import type { SqlExecutor } from "../types/adapters/database";
import type { EntryContent } from "../types/feeds";
import { insertRows } from "./parameters";

export async function upsertFeedArticleContents(
  executor: SqlExecutor,
  contents: (EntryContent & { articleId: string })[],
): Promise<void> {
  await insertRows(
    executor,
    "feedArticleContents",
    ["articleId", "format", "baseUrl", "source"],
    contents,
    `ON CONFLICT (articleId) DO UPDATE
     SET format = excluded.format, baseUrl = excluded.baseUrl, source = excluded.source`,
  );
}

export function selectFeedArticleContent(executor: SqlExecutor, articleId: string) {
  return executor.getFirstRow<EntryContent & { fullHtml: string | null }>(
    "SELECT format, baseUrl, source, fullHtml FROM feedArticleContents WHERE articleId = ?",
    [articleId],
  );
}

export async function updateFullHtml(executor: SqlExecutor, articleId: string, fullHtml: string) {
  await executor.runStatement("UPDATE feedArticleContents SET fullHtml = ? WHERE articleId = ?", [
    fullHtml,
    articleId,
  ]);
}
