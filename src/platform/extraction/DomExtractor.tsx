"use dom";

import type { DOMProps } from "expo/dom";
import { useEffect, useEffectEvent } from "react";

import { inProcessExtractor } from "../../services/articles/inProcessExtractor";
import { AppError } from "../../types/errors";
import type {
  ExtractionActions,
  ExtractionRequest,
  ExtractionResponse,
} from "./extractionMessages";

type DomExtractorProps = ExtractionActions & { dom?: DOMProps };

/** Runs in a web view. A page is only parsed as a string; it never enters that view's document. */
export default function DomExtractor({ takeRequest, sendResponse }: DomExtractorProps) {
  // Expo replaces both functions whenever it sends props, which must not start a second loop.
  const serveRequests = useEffectEvent(async () => {
    while (true) await sendResponse(await createResponse(await takeRequest()));
  });

  useEffect(() => {
    void serveRequests();
  }, []);

  return null;
}

async function createResponse({
  operation,
  html,
  url,
}: ExtractionRequest): Promise<ExtractionResponse> {
  try {
    return { result: await inProcessExtractor[operation](html, url) };
  } catch (error) {
    if (!(error instanceof AppError)) return { error: { message: String(error) } };
    return { error: { message: error.message, code: error.code, details: error.details } };
  }
}
