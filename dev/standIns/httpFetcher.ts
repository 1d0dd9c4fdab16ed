import { createHttpFetcher } from "../../src/platform/createHttpFetcher";
import type { HttpFetcher, NetworkMonitor } from "../../src/types/adapters/network";
import { PROXY_PATH, type UpstreamMetadata } from "../previewUrls";

/** The phone's own fetcher, over a `fetch` that goes through the preview server. */
export function createProxyFetcher(networkMonitor: NetworkMonitor): HttpFetcher {
  return createHttpFetcher(async (url, { headers, signal }) => {
    if (!(await networkMonitor.isOnline())) throw new Error("the preview is in airplane mode");
    const response = await fetch(`${PROXY_PATH}?url=${encodeURIComponent(url)}`, {
      headers: { "x-upstream-headers": JSON.stringify(headers) },
      signal,
    });
    const encodedMetadata = response.headers.get("x-upstream-metadata") ?? "";
    const metadata = JSON.parse(decodeURIComponent(encodedMetadata)) as UpstreamMetadata;
    return { ...metadata, headers: new Headers(metadata.headers), body: response.body };
  });
}
