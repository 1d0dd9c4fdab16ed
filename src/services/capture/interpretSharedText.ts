import type { CaptureContent } from "../../types/capture";
import { removeDuplicates } from "../arrays";
import { findUrls } from "../links/findUrls";
import { collapseWhitespace } from "../text";

const MAX_SHARED_TITLE_LENGTH = 120;

/**
 * Text that contains a URL becomes a link, and other text a note. The words around the URL may be
 * the user's own, so they are kept in the link's notes. Short ones are also its provisional title.
 */
export function interpretSharedText(text: string, sharedTitle: string): CaptureContent {
  const [url, ...otherUrls] = removeDuplicates(findUrls(text));
  if (!url) return { kind: "note", title: sharedTitle, body: text };
  const remainder = collapseWhitespace(text.replaceAll(url, " "))
    .replace(/[(“"<[] ?[)”">\]]/g, "")
    .replace(/^[ .:|–—-]{1,8}|[ :|–—-]{1,8}$/g, "");
  if (otherUrls.length > 0 || remainder.length > MAX_SHARED_TITLE_LENGTH) {
    return { kind: "link", url, title: sharedTitle, notes: text };
  }
  const notes = remainder === sharedTitle ? "" : remainder;
  return { kind: "link", url, title: remainder || sharedTitle, notes };
}
