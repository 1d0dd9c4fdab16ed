import fs from "node:fs";
import type { IncomingMessage, ServerResponse } from "node:http";
import path from "node:path";

import { renderSampleResource } from "../sampleSite/renderSampleResource";
import { PROXY_PATH, SAMPLE_SITE_PATH } from "../previewUrls";
import { forwardRequest } from "./forwardRequest";

// Metro cannot bundle the Worker URLs in this package, so the page loads it as static files.
const SQLITE_DIRECTORY = path.dirname(require.resolve("@sqlite.org/sqlite-wasm/sqlite3.wasm"));
const SQLITE_CONTENT_TYPES: Record<string, string> = {
  "/sqlite/sqlite3.js": "text/javascript",
  "/sqlite/sqlite3.wasm": "application/wasm",
};

export function handlePreviewRequest(
  request: IncomingMessage,
  response: ServerResponse,
  passToMetro: () => void,
): void {
  const { pathname, searchParams } = new URL(request.url ?? "/", "http://localhost");
  const sqliteContentType = SQLITE_CONTENT_TYPES[pathname];
  if (sqliteContentType) {
    const body = fs.readFileSync(path.join(SQLITE_DIRECTORY, path.basename(pathname)));
    response.writeHead(200, { "content-type": sqliteContentType }).end(body);
  } else if (pathname === PROXY_PATH) {
    void forwardRequest(request, response, searchParams.get("url") ?? "");
  } else if (pathname.startsWith(SAMPLE_SITE_PATH)) {
    const resource = renderSampleResource(pathname.slice(SAMPLE_SITE_PATH.length));
    if (resource)
      response.writeHead(200, { "content-type": resource.contentType }).end(resource.body);
    else response.writeHead(404).end();
  } else {
    passToMetro();
  }
}
