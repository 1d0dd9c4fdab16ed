import { getFontUri } from "../../../src/platform/webViews/getFontUri";
import type { WebViews } from "../../../src/types/adapters/webViews";
import type { Adapters } from "../../../src/types/dependencies";
import { createFrameBrowserView } from "./createFrameBrowserView";
import { FrameReaderView } from "./FrameReaderView";

export function createPreviewWebViews({
  httpFetcher,
}: Pick<Adapters, "httpFetcher" | "fileStore">): WebViews {
  return {
    ReaderView: FrameReaderView,
    BrowserView: createFrameBrowserView(httpFetcher),
    getFontUri,
    // A sandboxed frame has no cookies or storage to clear.
    clearBrowsingData: async () => {},
  };
}
