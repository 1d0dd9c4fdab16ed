import { Axios, type AxiosAdapter, type AxiosResponse } from "axios";

import { getDomain, resolveWebUrl } from "../services/links/webUrls";
import type { HttpFetcher, HttpRequestOptions } from "../types/adapters/network";
import { AppError } from "../types/errors";

type FetchResponse = Pick<Response, "status" | "headers" | "url" | "body">;

/** The part of `fetch` that the fetcher uses. The response's `url` is the URL after redirects. */
export type FetchFunction = (
  url: string,
  init: { headers: Record<string, string>; credentials: "omit"; signal: AbortSignal },
) => Promise<FetchResponse>;

const DEFAULT_HEADERS = {
  Accept: "*/*",
  // expo/fetch ignores the `cache` option, and both platforms have an HTTP cache.
  "Cache-Control": "no-cache",
  "User-Agent": "Mozilla/5.0 (compatible; Tuckleaf/1.0)",
};

// On Android, expo/fetch answers every URL with this prefix from the app's own files.
const LOCAL_FILE_URL_PREFIX = "http://filesystem.local";

/** axios's own adapters send cookies and buffer unlimited bodies on React Native. */
export function createHttpFetcher(fetch: FetchFunction): HttpFetcher {
  const adapter = createAxiosAdapter(fetch);
  return {
    async get(url, options) {
      const requestUrl = encodeRequestUrl(url);
      const response = await runWithDeadline(requestUrl, options, (signal) =>
        new Axios({ adapter }).get<Uint8Array>(requestUrl, {
          signal,
          headers: { ...DEFAULT_HEADERS, ...options.headers },
          maxContentLength: options.maxBytes,
        }),
      );
      return {
        status: response.status,
        headers: Object.fromEntries(Object.entries(response.headers)),
        body: response.data,
        finalUrl: response.request.responseURL,
      };
    },
  };
}

function encodeRequestUrl(url: string): string {
  if (resolveWebUrl(url) === null) {
    throw new AppError("url_scheme_unsupported", `url "${url}" is not an http(s) URL`);
  }
  const parsedUrl = new URL(url);
  // Given one character outside RFC 3986, iOS escapes the whole URL again, including each "%".
  const escapeText = (text: string) =>
    text.replace(/[[\]^`{|}\\]|%(?![\da-f]{2})/gi, encodeURIComponent);
  parsedUrl.pathname = escapeText(parsedUrl.pathname);
  parsedUrl.search = escapeText(parsedUrl.search);
  parsedUrl.hash = "";
  return parsedUrl.href;
}

/** Rejects without waiting for `sendRequest`: on iOS, a body that fails early never settles. */
async function runWithDeadline(
  url: string,
  { timeout, signal }: HttpRequestOptions,
  sendRequest: (signal: AbortSignal) => Promise<AxiosResponse<Uint8Array>>,
) {
  const details = { host: getDomain(url) };
  const createAbortError = () =>
    new AppError("request_aborted", `signal aborted GET ${url}`, details);
  if (signal?.aborted) throw createAbortError();

  const controller = new AbortController();
  const interruption = new Promise<never>((_resolve, reject) => {
    const rejectAsAborted = () => reject(createAbortError());
    const timer = setTimeout(() => {
      reject(new AppError("request_timeout", `GET ${url} exceeded timeout ${timeout}`, details));
    }, timeout);
    signal?.addEventListener("abort", rejectAsAborted);
    controller.signal.addEventListener("abort", () => {
      clearTimeout(timer);
      signal?.removeEventListener("abort", rejectAsAborted);
    });
  });
  try {
    return await Promise.race([sendRequest(controller.signal), interruption]);
  } catch (error) {
    if (error instanceof AppError) throw error;
    throw new AppError("network_unreachable", `GET ${url} failed`, details, error);
  } finally {
    // Only the signal stops a download on iOS; cancelling the body's reader does not.
    controller.abort();
  }
}

function createAxiosAdapter(fetch: FetchFunction): AxiosAdapter {
  return async (config) => {
    const { url = "", maxContentLength = 0 } = config;
    // OkHttp throws for a header value outside printable ASCII, which a stored ETag can hold.
    const requestHeaders = Object.entries(config.headers.toJSON(true)).filter(([, value]) =>
      /^[ -~]*$/.test(value),
    );
    const response = await fetch(url, {
      headers: Object.fromEntries(requestHeaders),
      credentials: "omit",
      signal: config.signal as AbortSignal,
    });
    if (response.url.startsWith(LOCAL_FILE_URL_PREFIX)) {
      throw new AppError("url_scheme_unsupported", `url ${url} names a local file`);
    }
    const data = await readBody(response, url, maxContentLength);
    const headers: Record<string, string> = {};
    response.headers.forEach((value, name) => (headers[name] = value));
    const request = { responseURL: response.url || url };
    return { data, headers, request, config, status: response.status, statusText: "" };
  };
}

async function readBody(response: FetchResponse, url: string, maxBytes: number) {
  const { status, headers, body } = response;
  if (body === null || status === 204 || status === 304) return new Uint8Array();

  function assertSize(sizeBytes: number) {
    if (sizeBytes <= maxBytes) return;
    throw new AppError("response_too_large", `GET ${url} exceeds maxBytes ${maxBytes}`, {
      host: getDomain(url),
      maxBytes,
    });
  }

  const declaredBytes = headers.has("content-encoding")
    ? 0
    : Number(headers.get("content-length")) || 0;
  assertSize(declaredBytes);
  const reader = body.getReader();
  const chunks: Uint8Array[] = [];
  let receivedBytes = 0;
  for (let result = await reader.read(); !result.done; result = await reader.read()) {
    receivedBytes += result.value.length;
    assertSize(receivedBytes);
    chunks.push(result.value);
  }
  // Android reports a body that failed before the first read as complete.
  if (receivedBytes < declaredBytes) {
    throw new Error(`receivedBytes ${receivedBytes} is below Content-Length ${declaredBytes}`);
  }
  return concatenateChunks(chunks, receivedBytes);
}

function concatenateChunks(chunks: Uint8Array[], totalBytes: number): Uint8Array {
  const bytes = new Uint8Array(totalBytes);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
