import { resolveWebUrl } from "../links/webUrls";

// A URL with a plain ASCII host is always valid, and skips the URL parser, which is slow on Hermes.
const PLAIN_URL_PATTERN = /^https?:\/\/(?![^/]*xn--)(?:[a-z\d-]+\.){1,9}[a-z]+(?:[/?#]|$)/;

/** Returns whether `text` is an absolute http(s) URL. */
export function isWebUrl(text: string): boolean {
  if (PLAIN_URL_PATTERN.test(text)) return true;
  return /^https?:\/\//i.test(text) && resolveWebUrl(text) !== null;
}
