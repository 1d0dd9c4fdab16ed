import type { HttpResponse } from "../../types/adapters/network";
import type { Dependencies } from "../../types/dependencies";
import type { Feed, ParsedFeed } from "../../types/feeds";
import { decodeText } from "../decodeText";
import { MAX_FEED_BYTES } from "../limits";
import { fetchResource } from "../network/fetchResource";
import { identifyEntries, type IncomingEntry } from "./identifyEntries";
import { createParseSteps } from "./parseFeed";
import { runStepsInSlices, type Steps } from "../steps";

const ACCEPTED_TYPES =
  "application/rss+xml, application/atom+xml, application/feed+json, application/xml;q=0.9, */*;q=0.8";

type Validators = Pick<Feed, "etag" | "lastModified">;

export type DownloadedFeed = Omit<ParsedFeed, "entries"> &
  Validators & { finalUrl: string; entries: IncomingEntry[] };

/** With `etag` or `lastModified`, the request is conditional and its status can be 304. */
export function requestFeed(
  dependencies: Pick<Dependencies, "httpFetcher">,
  { feedUrl, etag, lastModified }: Pick<Feed, "feedUrl"> & Partial<Validators>,
  signal?: AbortSignal,
): Promise<HttpResponse> {
  const headers = {
    Accept: ACCEPTED_TYPES,
    ...(etag && { "If-None-Match": etag }),
    ...(lastModified && { "If-Modified-Since": lastModified }),
  };
  return fetchResource(dependencies, feedUrl, { headers, maxBytes: MAX_FEED_BYTES, signal });
}

/** Rejects with feed_invalid or feed_truncated. */
export function readFeedResponse(response: HttpResponse): Promise<DownloadedFeed> {
  return runStepsInSlices(createReadSteps(response));
}

export async function downloadFeed(
  dependencies: Pick<Dependencies, "httpFetcher">,
  feedUrl: string,
): Promise<DownloadedFeed> {
  return readFeedResponse(await requestFeed(dependencies, { feedUrl }));
}

function* createReadSteps({ body, headers, finalUrl }: HttpResponse): Steps<DownloadedFeed> {
  const text = decodeText(body, headers["content-type"]);
  yield;
  const feed = yield* createParseSteps(text, finalUrl);
  return {
    ...feed,
    entries: yield* identifyEntries(feed.entries),
    etag: headers.etag ?? null,
    lastModified: headers["last-modified"] ?? null,
    finalUrl,
  };
}
