import { resolveWebUrl } from "../links/webUrls";

/** A frame's own content, which makes no request and leaves the page's address as it is. */
const INLINE_SCHEME_PATTERN = /^(about|blob|data):/i;
/** These would read local files, run code, start any Android component or open this app. */
const BLOCKED_SCHEME_PATTERN =
  /^(android-app|content|file|filesystem|https?|intent|javascript|tuckleaf|view-source):/i;
const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:/i;

/** "confirm" means that another app may open `url` if the user agrees. */
export function getRequestPolicy({
  url,
  isTopFrame,
}: {
  url: string;
  isTopFrame: boolean;
}): "load" | "confirm" | "block" {
  if (resolveWebUrl(url) !== null) return "load";
  if (INLINE_SCHEME_PATTERN.test(url)) return isTopFrame ? "block" : "load";
  return isTopFrame && SCHEME_PATTERN.test(url) && !BLOCKED_SCHEME_PATTERN.test(url)
    ? "confirm"
    : "block";
}
