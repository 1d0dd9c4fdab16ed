import { find } from "linkifyjs";

import { resolveWebUrl } from "./webUrls";

// linkifyjs treats typographic quotes and CJK punctuation as part of a URL.
const URL_DELIMITER_PATTERN = /[“”„«»‹›「」『』【】（）。，、！？…<>"]/g;

/** Returns the http(s) URLs in `text`, as written. A bare name such as "notes.md" is not one. */
export function findUrls(text: string): string[] {
  return find(
    text.replace(URL_DELIMITER_PATTERN, " ").replace(/([\u0080-\uffff])(?=https?:\/\/)/gi, "$1 "),
    "url",
  )
    .map((link) => link.value.replace(/[‘’]+$/, ""))
    .filter((url) => /^https?:\/\//i.test(url) && resolveWebUrl(url) !== null);
}
