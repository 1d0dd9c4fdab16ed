import { z } from "zod";

import type { ExtractedPage } from "../../types/articles";
import type { Dependencies } from "../../types/dependencies";
import { AppError } from "../../types/errors";
import { MAX_PAGE_BYTES } from "../limits";
import { normalizeUrl } from "../links/normalizeUrl";
import { resolveWebUrl } from "../links/webUrls";
import { parseJsonMessage } from "../parseJsonMessage";
import { createCaptureScript, LOAD_WAIT_MS } from "./createCaptureScript";

export const CAPTURE_TIMEOUT_MS = LOAD_WAIT_MS + 3000;

// JSON escapes lengthen a page, but by far less than this factor.
const MAX_MESSAGE_LENGTH = 2 * MAX_PAGE_BYTES;

const replySchema = z.object({
  requestId: z.string(),
  url: z.string(),
  html: z.string().nullable(),
});

type CaptureReply = z.infer<typeof replySchema>;

export function createPageCapturer({ articleExtractor, createUuid }: Dependencies) {
  const resolversByRequestId = new Map<string, (reply: CaptureReply) => void>();

  function requestReply(runScript: (script: string) => void): Promise<CaptureReply | null> {
    const requestId = createUuid();
    return new Promise<CaptureReply | null>((resolve) => {
      const timer = setTimeout(() => resolve(null), CAPTURE_TIMEOUT_MS);
      resolversByRequestId.set(requestId, (reply) => {
        clearTimeout(timer);
        resolve(reply);
      });
      runScript(createCaptureScript(requestId));
    }).finally(() => resolversByRequestId.delete(requestId));
  }

  return {
    /** Any frame of a page can post messages. Only the reply to an open request has an effect. */
    handleMessage(data: string): void {
      if (resolversByRequestId.size === 0 || data.length > MAX_MESSAGE_LENGTH) return;
      const reply = parseJsonMessage(replySchema, data);
      if (reply) resolversByRequestId.get(reply.requestId)?.(reply);
    },

    /**
     * Extracts the rendered page at `url`. Returns null if the view does not answer with the HTML of
     * that URL. Rejects with response_too_large or page_too_complex.
     */
    async capturePage(
      url: string,
      runScript: (script: string) => void,
    ): Promise<ExtractedPage | null> {
      const reply = await requestReply(runScript);
      const replyUrl = reply && resolveWebUrl(reply.url);
      if (!reply?.html || !replyUrl || normalizeUrl(replyUrl) !== normalizeUrl(url)) return null;
      if (reply.html.length > MAX_PAGE_BYTES) {
        throw new AppError(
          "response_too_large",
          `html of url ${url} exceeds MAX_PAGE_BYTES ${MAX_PAGE_BYTES}`,
          {
            maxBytes: MAX_PAGE_BYTES,
          },
        );
      }
      return articleExtractor.extractPage(reply.html, url);
    },
  };
}
