import type { MatchQuery, SearchTier } from "../../database/searchMatches";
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

/**
 * Returns disjoint sets of matches in rank order: all terms in the title; in the title, tags or
 * domain; in the item's text; and last, some in its tags and the others in its text.
 */
export function createSearchTiers(
  terms: SearchTerm[],
): (SearchTier & { isContentMatch: boolean })[] {
  const termQueries = terms.map((term, index) =>
    createTermQueries(term, index === terms.length - 1),
  );
  const prefixes = termQueries.map(({ heading }) => heading.expression);
  const phrases = termQueries.map(({ content }) => content.expression);
  const heading: MatchQuery = { table: "titleSearch", expression: prefixes.join(" ") };
  const content: MatchQuery = { table: "contentSearch", expression: phrases.join(" ") };
  const titleExpression = `title : (${heading.expression})`;
  return [
    { ...heading, expression: titleExpression, isContentMatch: false },
    {
      ...heading,
      expression: `(${heading.expression}) NOT (${titleExpression})`,
      isContentMatch: false,
    },
    { ...content, excluded: [heading], isContentMatch: true },
    {
      ...heading,
      expression: `(tags : (${prefixes.join(" OR ")})) NOT (${heading.expression})`,
      required: termQueries.map((queries) => [queries.heading, queries.content]),
      excluded: [content],
      isContentMatch: true,
    },
  ];
}

function createTermQueries(
  term: SearchTerm,
  isLast: boolean,
): Record<"heading" | "content", MatchQuery> {
  // Tokens hold only letters, digits and marks, so a quoted phrase is never FTS5 syntax.
  const phrase = `"${term.join(" ")}"`;
  const isContentPrefix = isLast && isLongEnoughForPrefix(term);
  return {
    heading: { table: "titleSearch", expression: `${phrase}*` },
    content: { table: "contentSearch", expression: isContentPrefix ? `${phrase}*` : phrase },
  };
}

/** False when the last word of `text` matches only whole words outside titles, tags and domains. */
export function matchesWordBeginnings(text: string): boolean {
  return isLongEnoughForPrefix(parseSearchTerms(text).flat());
}

function isLongEnoughForPrefix(term: SearchTerm): boolean {
  return (term.at(-1)?.length ?? 0) >= MIN_CONTENT_PREFIX_LENGTH;
}
