/** Thai, Lao, Myanmar, Khmer, kana, Han and Hangul, in which spaces do not delimit every word. */
export const UNSPACED_SCRIPT_RANGES =
  "\\u0e00-\\u0eff\\u1000-\\u109f\\u1780-\\u17ff\\u3040-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7a3";

const UNSPACED_CHARACTER_PATTERN = new RegExp(`[${UNSPACED_SCRIPT_RANGES}]`, "g");
// Soft hyphens, accents, Hebrew and Arabic vowel points, and variation selectors.
const IGNORED_MARK_PATTERN =
  /[\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u064b-\u065f\ufe00-\ufe0f\u00ad]/g;
const SYMBOL_PATTERN = /[^\p{L}\p{N}\p{M} ]/gu;
const NON_ASCII_RUN_PATTERN = /[\u0080-\uffff][\u0080-\uffff ]*/g;

/** Letters that Unicode does not decompose into a base letter and a mark. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  þ: "th",
  ħ: "h",
  ı: "i",
  ς: "σ",
};
const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join("")}]`, "g");

/** Folds case and accents, and makes each character of an unspaced script a word of its own. */
export function foldText(text: string): string {
  return text.replace(NON_ASCII_RUN_PATTERN, foldNonAsciiRun).toLowerCase();
}

/**
 * Like `foldText`, but also turns symbols into spaces: FTS5 takes newer ones, such as most emoji,
 * for letters. Indexed text and queries both pass through it; changing it requires a reindex.
 */
export function normalizeSearchText(text: string): string {
  return text
    .replace(NON_ASCII_RUN_PATTERN, (run) => foldNonAsciiRun(run).replace(SYMBOL_PATTERN, " "))
    .toLowerCase();
}

function foldNonAsciiRun(run: string): string {
  return run
    .replace(/[™℠]/g, " ")
    .normalize("NFKD")
    .toLowerCase()
    .replace(IGNORED_MARK_PATTERN, "")
    .replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .normalize("NFC")
    .replace(UNSPACED_CHARACTER_PATTERN, " $& ");
}
