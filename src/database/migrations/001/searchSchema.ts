// M* keeps combining marks inside a token; without it, Hindi and Tamil words split at each vowel.
const TOKENIZER = `"unicode61 remove_diacritics 0 categories 'L* N* M*'"`;

export const SEARCH_SCHEMA = `
CREATE VIRTUAL TABLE titleSearch USING fts5 (
  title, tags, domain, prefix = '1 2 3', tokenize = ${TOKENIZER}
);

CREATE VIRTUAL TABLE contentSearch USING fts5 (
  title, tags, url, excerpt, quoteSource, notes, body, articleText, tokenize = ${TOKENIZER}
);

CREATE TRIGGER items_deleteSearchRows AFTER DELETE ON items BEGIN
  DELETE FROM titleSearch WHERE rowid = old.rowId;
  DELETE FROM contentSearch WHERE rowid = old.rowId;
END;
`;
