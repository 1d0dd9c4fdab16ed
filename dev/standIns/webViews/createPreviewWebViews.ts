import type { WebViews } from "../../../src/types/adapters/webViews";
import type { Adapters } from "../../../src/types/dependencies";

export function createPreviewWebViews(
  _adapters: Pick<Adapters, "httpFetcher" | "fileStore">,
): WebViews {
  return { clearBrowsingData: async () => {} };
}
