import type { TextDirection } from "../../types/items";

/** Scripts that are written without spaces, with the characters read in the time of one word. */
const UNSPACED_SCRIPTS = [
  { pattern: /[\u3001-\u30ff\u3400-\u9fff\uff01-\uff9f]+/g, charactersPerWord: 1.7 },
  { pattern: /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff]+/g, charactersPerWord: 4.5 },
];

const RIGHT_TO_LEFT_LETTER_PATTERN = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/g;
const LEFT_TO_RIGHT_LETTER_PATTERN = /[A-Za-z\u00c0-\u058f\u0900-\u1fff\u3040-\ud7a3]/g;
const DIRECTION_SAMPLE_LENGTH = 5000;

/** Counts words. Chinese, Japanese and Thai text counts as the words of equal reading time. */
export function countWords(text: string): number {
  let spacedText = text;
  let wordCount = 0;
  for (const { pattern, charactersPerWord } of UNSPACED_SCRIPTS) {
    spacedText = spacedText.replace(pattern, (run) => {
      wordCount += run.length / charactersPerWord;
      return " ";
    });
  }
  return Math.round(wordCount) + countMatches(spacedText, /\S+/g);
}

/** Returns the direction of `text`. `declaredDirection` decides when it mixes both. */
export function detectDirection(
  text: string,
  declaredDirection: string | null,
): TextDirection | null {
  const sample = text.slice(0, DIRECTION_SAMPLE_LENGTH);
  const rightToLeftCount = countMatches(sample, RIGHT_TO_LEFT_LETTER_PATTERN);
  const leftToRightCount = countMatches(sample, LEFT_TO_RIGHT_LETTER_PATTERN);
  if (rightToLeftCount + leftToRightCount === 0) return null;
  const minimumCount = declaredDirection?.toLowerCase() === "rtl" ? 0 : leftToRightCount;
  return rightToLeftCount > minimumCount ? "rtl" : "ltr";
}

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}
