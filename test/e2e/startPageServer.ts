import { once } from "node:events";
import http, { type IncomingMessage } from "node:http";
import type { AddressInfo } from "node:net";
import { onTestFinished } from "vitest";

type PageHtml = string | ((request: IncomingMessage) => string);

/** Serves `pages` by path on loopback, until the current test ends. */
export async function startPageServer(
  pages: Record<string, PageHtml>,
  headers: Record<string, string> = {},
) {
  const requestedPaths: string[] = [];
  const server = http.createServer((request, response) => {
    const path = request.url ?? "";
    const page = pages[path];
    if (path !== "/favicon.ico") requestedPaths.push(path);
    response.writeHead(page === undefined ? 404 : 200, {
      "content-type": "text/html; charset=utf-8",
      ...headers,
    });
    response.end(typeof page === "function" ? page(request) : page);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => server.close().closeAllConnections());
  return { origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, requestedPaths };
}
