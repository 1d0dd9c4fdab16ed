import { normalizeUrl } from "../links/normalizeUrl";
import { parseTypedUrl } from "../links/webUrls";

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
  return removeUrlVariants(normalizeUrl(feedUrl));
}
