import type { TextSegment } from "../../types/search";
import { normalizeSearchText, UNSPACED_SCRIPT_RANGES } from "./normalizeSearchText";
import type { SearchTerm } from "./searchTerms";

const WORD_PATTERN = /([\p{L}\p{N}\p{M}\u00ad]+)/u;
const UNSPACED_CHARACTER_PATTERN = new RegExp(`([${UNSPACED_SCRIPT_RANGES}])`);
// About 200 characters of one line, extended to the end of a word.
const PASSAGE_PATTERN = /.{1,200}[^\s。、，]{0,40}/g;
const MAX_LEADING_LENGTH = 32;

/** Splits `text` into segments, and marks each word that a term matches or begins. */
export function highlightText(text: string, terms: SearchTerm[]): TextSegment[] {
  const segments = text
    .split(WORD_PATTERN)
    .flatMap((part) => part.split(UNSPACED_CHARACTER_PATTERN))
    .filter((part) => part !== "")
    .map((part) => ({ text: part, isMatch: false }));
  const words = segments.filter((segment) => WORD_PATTERN.test(segment.text));
  const tokens = words.map((word) => normalizeSearchText(word.text).trim());
  for (const term of terms) {
    for (let index = 0; index < tokens.length; index += 1) {
      if (!matchesTerm(tokens, index, term)) continue;
      for (const word of words.slice(index, index + term.length)) word.isMatch = true;
    }
  }
  return mergeSegments(segments);
}

/** Returns the first passage of `content` with a match, preferring longer terms, or null. */
export function findContext(content: string, terms: SearchTerm[]): TextSegment[] | null {
  const longestFirst = [...terms].sort((left, right) => right.join().length - left.join().length);
  for (const term of longestFirst) {
    for (const [passage] of content.matchAll(PASSAGE_PATTERN)) {
      const normalizedPassage = normalizeSearchText(passage);
      if (!term.every((token) => normalizedPassage.includes(token))) continue;
      const segments = highlightText(passage.trim(), terms);
      if (segments.some((segment) => segment.isMatch)) return shortenLeadingText(segments);
    }
  }
  return null;
}

function matchesTerm(tokens: string[], startIndex: number, term: SearchTerm): boolean {
  return term.every((expected, offset) => {
    const token = tokens[startIndex + offset];
    return offset === term.length - 1 ? token?.startsWith(expected) : token === expected;
  });
}

function mergeSegments(segments: TextSegment[]): TextSegment[] {
  const merged: TextSegment[] = [];
  for (const segment of segments) {
    const previous = merged.at(-1);
    if (previous?.isMatch === segment.isMatch) previous.text += segment.text;
    else merged.push(segment);
  }
  return merged;
}

/** Keeps the first match within the two lines that a result row shows. */
function shortenLeadingText(segments: TextSegment[]): TextSegment[] {
  const [first, ...rest] = segments;
  if (!first || first.isMatch || first.text.length <= MAX_LEADING_LENGTH) return segments;
  const suffix = Array.from(first.text).slice(-MAX_LEADING_LENGTH).join("");
  return [{ text: `…${suffix.replace(/^\S*\s/, "")}`, isMatch: false }, ...rest];
}
