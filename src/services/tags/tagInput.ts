import type { TagWithCount } from "../../types/items";
import { removeDuplicates } from "../arrays";
import { foldText } from "../search/normalizeSearchText";
import { parseTagName } from "./assignTags";

const MAX_COMPLETION_COUNT = 3;

export const TAG_SEPARATOR_PATTERN = /[,，、]/;

/** The state of a tag field: the confirmed names, and the text that is still being typed. */
export type TagInput = { names: string[]; text: string };

/** Returns the confirmed names plus those in the typed text. Throws name_too_long. */
export function parseTagInput({ names, text }: TagInput): string[] {
  const typedNames = text.split(TAG_SEPARATOR_PATTERN).filter((part) => /[^\s#]/.test(part));
  return removeDuplicates([...names, ...typedNames.map(parseTagName)]);
}

/** Returns unassigned tags that contain the typed text: prefix matches first, then the most used. */
export function completeTagNames(tags: TagWithCount[], { names, text }: TagInput): string[] {
  const query = foldText(text.replace(/^[\s#]+/, "").trim());
  return tags
    .map((tag) => ({ ...tag, matchIndex: foldText(tag.name).indexOf(query) }))
    .filter((tag) => tag.matchIndex >= 0 && !names.includes(tag.name))
    .sort(
      (left, right) =>
        Math.sign(left.matchIndex) - Math.sign(right.matchIndex) ||
        right.itemCount - left.itemCount,
    )
    .slice(0, MAX_COMPLETION_COUNT)
    .map((tag) => tag.name);
}
