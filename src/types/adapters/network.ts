export type HttpRequestOptions = {
  /** Milliseconds for the whole request, body included. */
  timeout: number;
  maxBytes: number;
  headers?: Record<string, string>;
  signal?: AbortSignal;
};

export type HttpResponse = {
  status: number;
  /** Header names are lowercase. */
  headers: Record<string, string>;
  body: Uint8Array;
  finalUrl: string;
};

export type HttpFetcher = {
  /**
   * Sends one http(s) GET without cookies, follows redirects, and resolves for every status.
   * Rejects with url_scheme_unsupported, network_unreachable, request_timeout, request_aborted or
   * response_too_large. The error's details hold `host`, and `maxBytes` for the last.
   */
  get: (url: string, options: HttpRequestOptions) => Promise<HttpResponse>;
};

export type NetworkMonitor = {
  isOnline: () => Promise<boolean>;
  /** Returns a function that removes `listener`. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
};
