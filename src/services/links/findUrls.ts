import { find } from "linkifyjs";

import { resolveWebUrl } from "./webUrls";

// linkifyjs treats typographic quotes and CJK punctuation as part of a URL.
const URL_DELIMITER_PATTERN = /[“”„«»‹›「」『』【】（）。，、！？…<>"]/g;

/** Returns the http(s) URLs in `text`, as written. A bare name such as "notes.md" is not one. */
export function findUrls(text: string): string[] {
  return text
    .split("\n")
    .flatMap(findCandidates)
    .filter((url) => /^https?:\/\//i.test(url) && resolveWebUrl(url) !== null);
}

function findCandidates(line: string): string[] {
  const text = line
    .replace(URL_DELIMITER_PATTERN, " ")
    .replace(/([\u0080-\uffff])(?=https?:\/\/)/gi, "$1 ");
  // A URL on a line of its own is not in a sentence, so its final punctuation belongs to it.
  if (text === line && /^https?:\/\/[^\s/]+\/\S*$/i.test(line.trim())) return [line.trim()];
  return find(text, "url").map((link) => link.value.replace(/[‘’]+$/, ""));
}
