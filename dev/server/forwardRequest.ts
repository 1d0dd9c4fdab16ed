import type { IncomingMessage, ServerResponse } from "node:http";

import { getReachableUrl, type UpstreamMetadata } from "../previewUrls";

const LOOPBACK_ADDRESS_PATTERN = /^(::1|(::ffff:)?127\.0\.0\.1)$/;
const LOOPBACK_HOST_PATTERN = /^(localhost|127\.0\.0\.1|\[::1\]):\d+$/;

/** Streams one GET of `url` to the preview, which CORS would stop from making it directly. */
export async function forwardRequest(
  request: IncomingMessage,
  response: ServerResponse,
  url: string,
) {
  if (!isFromPreview(request) || !/^https?:\/\//i.test(url)) {
    response.writeHead(403).end();
    return;
  }
  const controller = new AbortController();
  response.once("close", () => controller.abort());
  try {
    const reachableUrl = getReachableUrl(url, `http://${request.headers.host}`);
    const upstream = await fetch(reachableUrl, {
      headers: JSON.parse(String(request.headers["x-upstream-headers"] ?? "{}")),
      signal: controller.signal,
    });
    const metadata: UpstreamMetadata = {
      status: upstream.status,
      url: reachableUrl === url ? upstream.url : url,
      headers: [...upstream.headers].filter(([name]) => name !== "set-cookie"),
    };
    response.writeHead(200, {
      "content-type": "application/octet-stream",
      "cache-control": "no-store",
      "x-upstream-metadata": encodeURIComponent(JSON.stringify(metadata)),
    });
    await upstream.body?.pipeTo(
      new WritableStream({ write: (chunk) => void response.write(chunk) }),
    );
    response.end();
  } catch {
    response.destroy();
  }
}

/** Refuses other machines, other sites, and host names that were rebound to loopback. */
function isFromPreview({ socket, headers }: IncomingMessage): boolean {
  return (
    LOOPBACK_ADDRESS_PATTERN.test(socket.remoteAddress ?? "") &&
    LOOPBACK_HOST_PATTERN.test(headers.host ?? "") &&
    headers["sec-fetch-site"] === "same-origin"
  );
}
