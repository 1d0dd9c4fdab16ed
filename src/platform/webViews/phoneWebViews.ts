import { requireNativeModule } from "expo";

import type { WebViews } from "../../types/adapters/webViews";
import { getFontUri } from "./getFontUri";
import { PhoneBrowserView } from "./PhoneBrowserView";
import { PhoneReaderView } from "./PhoneReaderView";

/** Implemented in modules/browsing-data. */
type BrowsingDataModule = { clearAsync: () => Promise<void> };

export const phoneWebViews: WebViews = {
  ReaderView: PhoneReaderView,
  BrowserView: PhoneBrowserView,
  getFontUri,
  // The web view's own `clearCache` does nothing on iOS, and keeps cookies and storage on Android.
  clearBrowsingData: () => requireNativeModule<BrowsingDataModule>("BrowsingData").clearAsync(),
};
