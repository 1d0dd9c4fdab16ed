import type {
  HttpFetcher,
  HttpRequestOptions,
  NetworkMonitor,
} from "../../src/types/adapters/network";
import { AppError } from "../../src/types/errors";

type CannedResponse = {
  status?: number;
  headers?: Record<string, string>;
  body?: string | Uint8Array;
  finalUrl?: string;
};

type Responder =
  CannedResponse | ((options: HttpRequestOptions) => CannedResponse | Promise<CannedResponse>);

/** A URL without a response is unreachable, and so is every URL while the monitor is offline. */
export function createFakeNetwork() {
  const responders = new Map<string, Responder>();
  const requests: ({ url: string } & HttpRequestOptions)[] = [];
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  const httpFetcher: HttpFetcher = {
    async get(url, options) {
      requests.push({ url, ...options });
      const details = { host: new URL(url).hostname, maxBytes: options.maxBytes };
      const responder = responders.get(url);
      const response = typeof responder === "function" ? await responder(options) : responder;
      if (!isOnline || !response) {
        throw new AppError("network_unreachable", `url ${url} is unreachable`, details);
      }
      if (options.signal?.aborted) {
        throw new AppError("request_aborted", `signal aborted url ${url}`, details);
      }
      const { status = 200, headers = {}, body = "", finalUrl = url } = response;
      const bytes = typeof body === "string" ? new Uint8Array(Buffer.from(body)) : body;
      if (bytes.length > options.maxBytes) {
        throw new AppError("response_too_large", `url ${url} exceeds maxBytes`, details);
      }
      return { status, headers, body: bytes, finalUrl };
    },
  };

  const networkMonitor: NetworkMonitor = {
    isOnline: async () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  return {
    httpFetcher: {
      ...httpFetcher,
      requests,
      setResponse: (url: string, responder: Responder) => void responders.set(url, responder),
    },
    networkMonitor: {
      ...networkMonitor,
      setOnline(value: boolean) {
        isOnline = value;
        listeners.forEach((listener) => listener(value));
      },
    },
  };
}
