// M* keeps combining marks inside a token; without it, Hindi and Tamil words split at each vowel.
const TOKENIZER = `"unicode61 remove_diacritics 0 categories 'L* N* M*'"`;

export const SEARCH_SCHEMA = `
CREATE VIRTUAL TABLE titleSearch USING fts5 (
  title, tags, domain, prefix = '1 2 3', tokenize = ${TOKENIZER}
);

-- FTS5 tokenizes a whole row again to update it, and a stored one to delete it. Without tags and
-- without stored content, tagging or deleting an item never reads its article.
CREATE VIRTUAL TABLE contentSearch USING fts5 (
  title, url, excerpt, quoteSource, notes, body, articleText,
  content = '', contentless_delete = 1, tokenize = ${TOKENIZER}
);

CREATE TRIGGER items_deleteSearchRows AFTER DELETE ON items BEGIN
  DELETE FROM titleSearch WHERE rowid = old.rowId;
  DELETE FROM contentSearch WHERE rowid = old.rowId;
END;
`;
