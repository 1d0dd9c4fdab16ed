import type { HttpRequestOptions, HttpResponse } from "../../types/adapters/network";
import type { Dependencies } from "../../types/dependencies";
import { AppError } from "../../types/errors";
import { REQUEST_TIMEOUT_MS } from "../limits";
import { getDomain } from "../links/webUrls";

/** Sends a GET with the standard timeout, and rejects with http_status for a status of 400 or more. */
export async function fetchResource(
  { httpFetcher }: Pick<Dependencies, "httpFetcher">,
  url: string,
  options: Omit<HttpRequestOptions, "timeout">,
): Promise<HttpResponse> {
  const response = await httpFetcher.get(url, { ...options, timeout: REQUEST_TIMEOUT_MS });
  if (response.status >= 400) {
    throw new AppError("http_status", `GET ${url} returned status ${response.status}`, {
      host: getDomain(url),
      status: response.status,
      retryAfter: response.headers["retry-after"] ?? "",
    });
  }
  return response;
}

export async function assertOnline({ networkMonitor }: Pick<Dependencies, "networkMonitor">) {
  if (!(await networkMonitor.isOnline())) {
    throw new AppError("offline", "networkMonitor.isOnline() returned false");
  }
}

/** A request that fails while this is true says nothing about the site, and does not count. */
export async function isInterrupted(
  { networkMonitor }: Pick<Dependencies, "networkMonitor">,
  signal?: AbortSignal,
): Promise<boolean> {
  return Boolean(signal?.aborted) || !(await networkMonitor.isOnline());
}
