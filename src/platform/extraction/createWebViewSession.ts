import type {
  ExtractionActions,
  ExtractionRequest,
  ExtractionResponse,
} from "./extractionMessages";

/** Covers the web view's start-up as well as one extraction. */
export const EXTRACTION_TIMEOUT_MS = 20_000;

/** The connection to one mounted web view. It carries one request at a time. */
export type WebViewSession = ExtractionActions & {
  id: number;
  /** Rejects after EXTRACTION_TIMEOUT_MS or on `abortRequest`; the session is then unusable. */
  sendRequest: (request: ExtractionRequest) => Promise<ExtractionResponse>;
  abortRequest: (error: Error) => void;
};

export function createWebViewSession(id: number): WebViewSession {
  let nextRequest = createDeferred<ExtractionRequest>();
  let pendingResponse: Deferred<ExtractionResponse> | null = null;

  function abortRequest(error: Error): void {
    pendingResponse?.reject(error);
  }

  async function sendRequest(request: ExtractionRequest): Promise<ExtractionResponse> {
    pendingResponse = createDeferred();
    nextRequest.resolve(request);
    const timer = setTimeout(() => {
      abortRequest(new Error(`no response within EXTRACTION_TIMEOUT_MS ${EXTRACTION_TIMEOUT_MS}`));
    }, EXTRACTION_TIMEOUT_MS);
    try {
      return await pendingResponse.promise;
    } finally {
      clearTimeout(timer);
    }
  }

  async function sendResponse(response: ExtractionResponse): Promise<void> {
    nextRequest = createDeferred();
    pendingResponse?.resolve(response);
  }

  return { id, sendRequest, abortRequest, takeRequest: () => nextRequest.promise, sendResponse };
}

type Deferred<Value> = {
  promise: Promise<Value>;
  resolve: (value: Value) => void;
  reject: (error: Error) => void;
};

function createDeferred<Value>(): Deferred<Value> {
  let resolvers!: Omit<Deferred<Value>, "promise">;
  const promise = new Promise<Value>((resolve, reject) => {
    resolvers = { resolve, reject };
  });
  return { promise, ...resolvers };
}
