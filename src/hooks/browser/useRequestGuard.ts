import { useRef } from "react";

import { getDisplayHost } from "../../services/browser/describeAddress";
import { getRequestPolicy } from "../../services/browser/getRequestPolicy";
import { resolveWebUrl } from "../../services/links/webUrls";
import { truncateText } from "../../services/text";
import type { BrowserViewProps } from "../../types/adapters/webViews";
import { useAsyncAction } from "../useAsyncAction";
import { useConfirmation } from "../useConfirmation";
import { useDependencies } from "../useDependencies";

const MAX_SHOWN_URL_LENGTH = 120;
// Leaves time to close a page that asks again in a loop.
const REFUSAL_COOLDOWN_MS = 3000;

/** Decides what a page may load. While `isVisible`, it offers to hand the rest to another app. */
export function useRequestGuard(
  isVisible: boolean,
): Pick<BrowserViewProps, "onRequest" | "onDownload"> {
  const { externalApps, getNow } = useDependencies();
  const askConfirmation = useConfirmation();
  const refusedAt = useRef(-Infinity);

  const [offerToOpen] = useAsyncAction(async (url: string, title: string, message: string) => {
    if (!isVisible || getNow() - refusedAt.current < REFUSAL_COOLDOWN_MS) return;
    if (await askConfirmation({ title, message, confirmLabel: "Open", isDestructive: false })) {
      await externalApps.openUrl(url);
    } else {
      refusedAt.current = getNow();
    }
  });

  return {
    onRequest(request) {
      const policy = getRequestPolicy(request);
      if (policy === "confirm") {
        void offerToOpen(
          request.url,
          "Open in another app?",
          truncateText(request.url, MAX_SHOWN_URL_LENGTH),
        );
      }
      return policy === "load";
    },
    onDownload(url) {
      if (resolveWebUrl(url) === null) return;
      const message = `This file from ${getDisplayHost(url)} can't be shown here. Your phone's browser can open or download it.`;
      void offerToOpen(url, "Open this file externally?", message);
    },
  };
}
