import type { SearchTier } from "../../database/searchMatches";
import { normalizeSearchText } from "./normalizeSearchText";

const TOKEN_PATTERN = /[\p{L}\p{N}\p{M}]+/gu;
// contentSearch has no prefix index, so a shorter prefix would merge too many terms.
const MIN_CONTENT_PREFIX_LENGTH = 4;

/** The consecutive tokens of one typed word: "e-mail" is ["e", "mail"]. */
export type SearchTerm = string[];

export function parseSearchTerms(text: string): SearchTerm[] {
  return text
    .split(/\s+/)
    .map((word) => normalizeSearchText(word).match(TOKEN_PATTERN))
    .filter((tokens) => tokens !== null);
}

/** Returns disjoint FTS5 queries in rank order: titles, then tags and domains, then all text. */
export function createSearchTiers(terms: SearchTerm[]): SearchTier[] {
  // Tokens hold only letters, digits and marks, so a quoted phrase is never FTS5 syntax.
  const phrases = terms.map((tokens) => `"${tokens.join(" ")}"`);
  const prefixExpression = phrases.map((phrase) => `${phrase}*`).join(" ");
  const titleExpression = `title : (${prefixExpression})`;
  const lastToken = terms.flat().at(-1) ?? "";
  const wildcard = lastToken.length >= MIN_CONTENT_PREFIX_LENGTH ? "*" : "";
  return [
    { table: "titleSearch", expression: titleExpression },
    { table: "titleSearch", expression: `(${prefixExpression}) NOT (${titleExpression})` },
    {
      table: "contentSearch",
      expression: `${phrases.join(" ")}${wildcard}`,
      excludedExpression: prefixExpression,
    },
  ];
}
