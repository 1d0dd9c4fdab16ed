import { once } from "node:events";
import http from "node:http";
import type { AddressInfo } from "node:net";
import { gzipSync } from "node:zlib";
import { describe, expect, it, onTestFinished, vi } from "vitest";

import { createHttpFetcher, type FetchFunction } from "./createHttpFetcher";

const OPTIONS = { timeout: 60_000, maxBytes: 1000 };

async function startServer(listener: http.RequestListener) {
  const server = http.createServer(listener).listen(0, "127.0.0.1");
  await once(server, "listening");
  onTestFinished(() => void server.close().closeAllConnections());
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

function createFetchMock(fields: Partial<Awaited<ReturnType<FetchFunction>>> = {}) {
  return vi.fn<FetchFunction>(async (url) => ({
    status: 200,
    headers: new Headers(),
    body: null,
    url,
    ...fields,
  }));
}

describe("against a loopback server", () => {
  const httpFetcher = createHttpFetcher(fetch);

  it("returns the status, lowercase headers and undecoded bytes", async () => {
    const origin = await startServer((_request, response) =>
      response.writeHead(200, { ETag: '"a"' }).end(Buffer.from([0, 255, 233])),
    );

    expect(await httpFetcher.get(`${origin}/a`, OPTIONS)).toEqual({
      status: 200,
      headers: expect.objectContaining({ etag: '"a"' }),
      body: new Uint8Array([0, 255, 233]),
      finalUrl: `${origin}/a`,
    });
  });

  it.each([404, 429, 500])("resolves for status %i", async (status) => {
    const origin = await startServer((_request, response) => response.writeHead(status).end());

    expect(await httpFetcher.get(origin, OPTIONS)).toMatchObject({ status });
  });

  it("resolves a 304 whose Content-Length describes the omitted body", async () => {
    const origin = await startServer((request, response) => {
      const status = request.headers["if-none-match"] === '"a"' ? 304 : 400;
      response.writeHead(status, { "Content-Length": 5000 }).end();
    });

    const headers = { "If-None-Match": '"a"' };
    const response = await httpFetcher.get(origin, { ...OPTIONS, headers });

    expect(response).toMatchObject({ status: 304, body: new Uint8Array() });
  });

  it("returns the URL after a redirect as finalUrl", async () => {
    const origin = await startServer((request, response) =>
      request.url === "/a" ? response.writeHead(302, { Location: "/b" }).end() : response.end(),
    );

    expect((await httpFetcher.get(`${origin}/a`, OPTIONS)).finalUrl).toBe(`${origin}/b`);
  });

  it("does not return a cookie that the server set", async () => {
    const cookies: (string | undefined)[] = [];
    const origin = await startServer((request, response) => {
      cookies.push(request.headers.cookie);
      response.writeHead(200, { "Set-Cookie": "id=1" }).end();
    });

    await httpFetcher.get(origin, OPTIONS);
    await httpFetcher.get(origin, OPTIONS);

    expect(cookies).toEqual([undefined, undefined]);
  });

  it("times out when the server stalls in mid-body", async () => {
    const origin = await startServer((_request, response) => response.write("partial"));

    await expect(httpFetcher.get(origin, { ...OPTIONS, timeout: 300 })).rejects.toMatchObject({
      code: "request_timeout",
      details: { host: "127.0.0.1" },
    });
  });

  it("accepts a body of exactly maxBytes", async () => {
    const origin = await startServer((_request, response) => response.end(Buffer.alloc(1000)));

    expect((await httpFetcher.get(origin, OPTIONS)).body).toHaveLength(1000);
  });

  it("refuses a declared length above maxBytes before the body arrives", async () => {
    const origin = await startServer((_request, response) =>
      response.writeHead(200, { "Content-Length": 1001 }).flushHeaders(),
    );

    await expect(httpFetcher.get(origin, OPTIONS)).rejects.toMatchObject({
      code: "response_too_large",
      details: { host: "127.0.0.1", maxBytes: 1000 },
    });
  });

  it("closes the connection when an undeclared length exceeds maxBytes", async () => {
    const onClose = vi.fn();
    const origin = await startServer((_request, response) =>
      response.on("close", onClose).write(Buffer.alloc(1001)),
    );

    await expect(httpFetcher.get(origin, OPTIONS)).rejects.toMatchObject({
      code: "response_too_large",
    });
    await expect.poll(() => onClose, { timeout: 20_000 }).toHaveBeenCalled();
  });

  it("applies maxBytes to the decompressed body", async () => {
    const origin = await startServer((_request, response) =>
      response.writeHead(200, { "Content-Encoding": "gzip" }).end(gzipSync(Buffer.alloc(50_000))),
    );

    await expect(httpFetcher.get(origin, OPTIONS)).rejects.toMatchObject({
      code: "response_too_large",
    });
  });

  it("accepts a decompressed body that is shorter than Content-Length", async () => {
    const origin = await startServer((_request, response) =>
      response.setHeader("Content-Encoding", "gzip").end(gzipSync("a")),
    );

    expect((await httpFetcher.get(origin, OPTIONS)).body).toEqual(new Uint8Array([97]));
  });

  it("rejects with request_aborted when the signal aborts during the request", async () => {
    const controller = new AbortController();
    const origin = await startServer(() => controller.abort());

    await expect(
      httpFetcher.get(origin, { ...OPTIONS, signal: controller.signal }),
    ).rejects.toMatchObject({ code: "request_aborted" });
  });

  it("rejects with network_unreachable when the connection is reset", async () => {
    const origin = await startServer((request) => request.socket.destroy());

    await expect(httpFetcher.get(origin, OPTIONS)).rejects.toMatchObject({
      code: "network_unreachable",
      details: { host: "127.0.0.1" },
    });
  });
});

describe("against a fetch that behaves like expo/fetch", () => {
  it.each(["file:///a", "content://a/b", "ftp://example.com", "data:,a", "/a"])(
    "refuses %s without calling fetch",
    async (url) => {
      const fetchMock = createFetchMock();

      await expect(createHttpFetcher(fetchMock).get(url, OPTIONS)).rejects.toMatchObject({
        code: "url_scheme_unsupported",
      });
      expect(fetchMock).not.toHaveBeenCalled();
    },
  );

  it("sends no request for a signal that is already aborted", async () => {
    const fetchMock = createFetchMock();
    const options = { ...OPTIONS, signal: AbortSignal.abort() };

    await expect(
      createHttpFetcher(fetchMock).get("https://example.com", options),
    ).rejects.toMatchObject({ code: "request_aborted" });
    expect(fetchMock).not.toHaveBeenCalled();
  });

  it("omits credentials, revalidates the HTTP cache and names the app", async () => {
    const fetchMock = createFetchMock();

    await createHttpFetcher(fetchMock).get("https://example.com", OPTIONS);

    expect(fetchMock).toHaveBeenCalledWith("https://example.com/", {
      credentials: "omit",
      signal: expect.any(AbortSignal),
      headers: {
        Accept: "*/*",
        "Cache-Control": "no-cache",
        "User-Agent": expect.stringContaining("Tuckleaf"),
      },
    });
  });

  it("lets a lowercase header replace a default header", async () => {
    const fetchMock = createFetchMock();
    const headers = { accept: "text/html" };

    await createHttpFetcher(fetchMock).get("https://example.com", { ...OPTIONS, headers });

    expect(new Headers(fetchMock.mock.calls[0]?.[1].headers).get("accept")).toBe("text/html");
  });

  it("drops a header value that OkHttp would reject", async () => {
    const fetchMock = createFetchMock();
    const headers = { "If-None-Match": '"é"' };

    await createHttpFetcher(fetchMock).get("https://example.com", { ...OPTIONS, headers });

    expect(fetchMock.mock.calls[0]?.[1].headers).not.toHaveProperty("If-None-Match");
  });

  it("escapes characters outside RFC 3986 and keeps existing escapes", async () => {
    const fetchMock = createFetchMock();

    await createHttpFetcher(fetchMock).get("https://example.com/a%20b|c?d[]=5%#e", OPTIONS);

    expect(fetchMock.mock.calls[0]?.[0]).toBe("https://example.com/a%20b%7Cc?d%5B%5D=5%25");
  });

  it("refuses the response of the host that Android maps to local files", async () => {
    const httpFetcher = createHttpFetcher(createFetchMock({ body: new Response("a").body }));

    await expect(httpFetcher.get("http://filesystem.local/a", OPTIONS)).rejects.toMatchObject({
      code: "url_scheme_unsupported",
    });
  });

  it("rejects a truncated body that Android reports as complete", async () => {
    const headers = new Headers({ "Content-Length": "100" });
    const fetchMock = createFetchMock({ headers, body: new Response("partial").body });

    await expect(
      createHttpFetcher(fetchMock).get("https://example.com", OPTIONS),
    ).rejects.toMatchObject({ code: "network_unreachable" });
  });

  it("times out when the body ignores the signal, as a failed body does on iOS", async () => {
    const httpFetcher = createHttpFetcher(createFetchMock({ body: new ReadableStream() }));

    await expect(
      httpFetcher.get("https://example.com", { ...OPTIONS, timeout: 10 }),
    ).rejects.toMatchObject({ code: "request_timeout" });
  });
});
