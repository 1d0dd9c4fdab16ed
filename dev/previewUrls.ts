export const PROXY_PATH = "/fetch-proxy";
export const SAMPLE_SITE_PATH = "/sample-site/";

export type UpstreamMetadata = { status: number; url: string; headers: [string, string][] };

/** Maps a URL under the reserved ".example" domain to the sample site. Others are unchanged. */
export function getReachableUrl(url: string, previewOrigin: string): string {
  const { hostname, pathname } = new URL(url);
  return hostname.endsWith(".example")
    ? `${previewOrigin}${SAMPLE_SITE_PATH}${hostname}${pathname}`
    : url;
}
