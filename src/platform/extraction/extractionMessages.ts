import type { ArticleContent, ExtractedPage } from "../../types/articles";
import type { ArticleExtractor } from "../../types/dependencies";
import type { ErrorCode, ErrorDetails } from "../../types/errors";

export type ExtractionRequest = { operation: keyof ArticleExtractor; html: string; url: string };

/** `code` and `details` are set when the error was an AppError. */
export type SerializedError = { message: string; code?: ErrorCode; details?: ErrorDetails };

export type ExtractionResponse =
  { result: ExtractedPage | ArticleContent } | { error: SerializedError };

/**
 * The functions that the DOM component calls on the native side. It pulls each page as a call's
 * result, because Expo serializes props again on every render.
 */
export type ExtractionActions = {
  /** Resolves when there is a page to extract. */
  takeRequest: () => Promise<ExtractionRequest>;
  sendResponse: (response: ExtractionResponse) => Promise<void>;
};
