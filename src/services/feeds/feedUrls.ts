import { normalizeUrl } from "../links/normalizeUrl";
import { parseTypedUrl, resolveWebUrl } from "../links/webUrls";

// Matches only URLs that `new URL` accepts: an ASCII host name without "xn--" labels, and no port.
const SIMPLE_URL_PATTERN = /^https?:\/\/(?:(?!xn--)[a-z\d-]+\.)+[a-z]+(?:[/?#][!-~]*)?$/i;
// `normalizeUrl` returns these URLs unchanged, unless they have a "." or ".." segment.
const NORMALIZED_URL_PATTERN = /^https?:\/\/[a-z\d.-]+\.[a-z]+\/[\w./,~-]*(?:\?[a-z]+=[\w-]+)?$/;

/** Like `resolveWebUrl`, but skips the URL parser, which is slow on Hermes, where it can. */
export function resolveFeedUrl(reference: string | null, baseUrl?: string): string | null {
  if (!reference || reference.startsWith("data:")) return null;
  return SIMPLE_URL_PATTERN.test(reference) ? reference : resolveWebUrl(reference, baseUrl);
}

/** Returns the result of `normalizeUrl`, and likewise skips the URL parser where it can. */
export function normalizeFeedUrl(url: string): string {
  return NORMALIZED_URL_PATTERN.test(url) && !url.includes("/.") ? url : normalizeUrl(url);
}

/** Like `parseTypedUrl`, but also accepts `feed://host/path` and `feed:https://host/path`. */
export function parseFeedAddress(input: string): string {
  return parseTypedUrl(
    input
      .trim()
      .replace(/^feeds?:(\/\/)?(?=https?:)/i, "")
      .replace(/^feeds?:\/\//i, "https://"),
  );
}

/** Removes the parts of `normalizedUrl` that sites vary freely: scheme, "www." and a final slash. */
export function removeUrlVariants(normalizedUrl: string): string {
  const address = normalizedUrl.replace(/^https?:\/\/(www\.)?/, "");
  return address.endsWith("/") ? address.slice(0, -1) : address;
}

/** Returns the identity of a subscription. `feedUrl` must be a valid URL. */
export function getFeedUrlKey(feedUrl: string): string {
  return removeUrlVariants(normalizeFeedUrl(feedUrl));
}
