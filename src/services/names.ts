import { AppError } from "../types/errors";
import { foldText } from "./search/normalizeSearchText";
import { collapseWhitespace, countCharacters, takePrefix } from "./text";

const MAX_SORT_KEY_LENGTH = 80;
const SORT_NUMBER_WIDTH = 8;

/** Returns the cleaned name of a collection, tag or group, or throws if its length is invalid. */
export function parseName(input: string, maxLength: number): string {
  const name = collapseWhitespace(input.replaceAll("\u0000", "")).normalize("NFC");
  if (name === "") throw new AppError("name_required", "name is empty");
  const length = countCharacters(name);
  if (length > maxLength) {
    throw new AppError("name_too_long", `name length ${length} exceeds maxLength ${maxLength}`, {
      maxLength,
    });
  }
  return name;
}

/** Returns a key that ignores case, accents and leading punctuation, and sorts "2" before "10". */
export function createSortKey(text: string): string {
  return foldText(takePrefix(text, MAX_SORT_KEY_LENGTH))
    .replace(/^[\s"'“”‘’«»„([{¿¡#*_.-]+/, "")
    .replace(/\d+/g, (digits) => digits.padStart(SORT_NUMBER_WIDTH, "0"));
}

export function compareKeys<Key extends string | number>(left: Key, right: Key): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

export function sortByText<Value>(values: Value[], getText: (value: Value) => string): Value[] {
  return values
    .map((value) => ({ value, key: createSortKey(getText(value)) }))
    .sort((left, right) => compareKeys(left.key, right.key))
    .map(({ value }) => value);
}
