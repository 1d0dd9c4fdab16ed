import type { SqlExecutor } from "../types/adapters/database";
import type { ArticleContent } from "../types/articles";

export async function upsertArticle(
  executor: SqlExecutor,
  itemId: string,
  article: Pick<ArticleContent, "html" | "text">,
): Promise<void> {
  await executor.runStatement(
    `INSERT INTO articles (itemId, text, html) VALUES (?, ?, ?)
     ON CONFLICT (itemId) DO UPDATE SET text = excluded.text, html = excluded.html`,
    [itemId, article.text, article.html],
  );
}

/** For a change that leaves the text, and so the search index, as it is. */
export async function updateArticleHtml(executor: SqlExecutor, itemId: string, html: string) {
  await executor.runStatement("UPDATE articles SET html = ? WHERE itemId = ?", [html, itemId]);
}

export async function selectArticleHtml(
  executor: SqlExecutor,
  itemId: string,
): Promise<string | null> {
  const row = await executor.getFirstRow<{ html: string }>(
    "SELECT html FROM articles WHERE itemId = ?",
    [itemId],
  );
  return row?.html ?? null;
}
