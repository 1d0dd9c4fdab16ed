import { expect } from "vitest";

import { listImageSources } from "../../src/services/articles/imageSources";
import { reindexItems } from "../../src/services/search/reindexItems";

/** Checks SQLite's integrity, foreign keys, that every named file exists, and the search index. */
export async function expectConsistentLibrary({ database, fileStore }) {
  expect(await database.getRows("PRAGMA integrity_check")).toEqual([{ integrity_check: "ok" }]);
  expect(await database.getRows("PRAGMA foreign_key_check")).toEqual([]);
  expect(fileStore.listAllFiles()).toEqual(expect.arrayContaining(await listNamedFiles(database)));
  await expectCurrentSearchIndex(database);
}

export async function listNamedFiles(database) {
  const rows = await database.getRows(
    `SELECT thumbnailPath AS path FROM items UNION SELECT mediaPath FROM items
     UNION SELECT path FROM backupRecords
     UNION SELECT value ->> 'path' FROM shareDrafts, json_each(content, '$.files')`,
  );
  const articles = await database.getRows("SELECT html FROM articles");
  const paths = [
    ...rows.map((row) => row.path),
    ...articles.flatMap(({ html }) => listImageSources(html)),
  ];
  return [...new Set(paths)].filter((path) => path !== null && !/^https?:/.test(path)).sort();
}

export async function expectCurrentSearchIndex(database) {
  const storedTokens = await readIndexedTokens(database);
  await database.runTransaction(async (transaction) => {
    await transaction.runStatement("DELETE FROM titleSearch");
    await transaction.runStatement(
      "INSERT INTO contentSearch (contentSearch) VALUES ('delete-all')",
    );
    const items = await transaction.getRows("SELECT id FROM items");
    await reindexItems(
      transaction,
      items.map((item) => item.id),
    );
  });
  expect(storedTokens).toEqual(await readIndexedTokens(database));
}

/** Returns every token in the index, with its row, column and position. */
async function readIndexedTokens(database) {
  const tokensByTable = {};
  for (const table of ["titleSearch", "contentSearch"]) {
    await database.runStatement(
      `CREATE VIRTUAL TABLE IF NOT EXISTS temp.${table}Tokens USING fts5vocab(main, ${table}, instance)`,
    );
    tokensByTable[table] = await database.getRows(`SELECT * FROM ${table}Tokens`);
  }
  return tokensByTable;
}
