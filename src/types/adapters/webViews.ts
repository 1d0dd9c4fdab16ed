import type { ComponentType, Ref } from "react";

type WebViewEvents = {
  /** `data` is what the document passed to `window.ReactNativeWebView.postMessage`. */
  onMessage: (data: string) => void;
  /** The system ended the renderer. The view stays blank until it is mounted again. */
  onTerminate: () => void;
};

export type ReaderViewHandle = {
  /** Dispatches a "message" event in the document. */
  postMessage: (data: string) => void;
};

export type ReaderViewProps = WebViewEvents & {
  ref: Ref<ReaderViewHandle>;
  /**
   * The FileStore URI of the document. One under `cache/` can read only files under `cache/`, and
   * any other cannot read those.
   */
  uri: string;
  onLoad: () => void;
  onError: () => void;
};

export type BrowserPage = { url: string; title: string; canGoBack: boolean; canGoForward: boolean };

export type BrowserFailure = {
  url: string;
  cause: "unreachable" | "timeout" | "insecure" | "redirects" | "crash";
  /** True when the failed load added no history entry, so the view still has the page before it. */
  hasPreviousPage: boolean;
};

export type BrowserViewHandle = {
  goBack: () => void;
  goForward: () => void;
  reloadPage: () => void;
  stopLoading: () => void;
  /** Navigates from the current page, as a link does. */
  loadUrl: (url: string) => void;
  /** Evaluates `script` in the top frame. */
  runScript: (script: string) => void;
};

export type BrowserViewProps = WebViewEvents & {
  ref: Ref<BrowserViewHandle>;
  /** Read once, on mount. */
  initialUrl: string;
  /** Returns whether to load `url`. A request for a new window counts as one for the top frame. */
  onRequest: (request: { url: string; isTopFrame: boolean }) => boolean;
  /** Reports the page whose content is shown, not one that is only requested. */
  onPageChange: (page: BrowserPage) => void;
  /** `progress` is below 1 exactly while a page loads. */
  onProgress: (progress: number) => void;
  onFailure: (failure: BrowserFailure) => void;
  /** `url` is a file that the view cannot show. Nothing was downloaded. */
  onDownload: (url: string) => void;
};

export type ReaderFontName = "sans" | "sansBold" | "serif" | "serifItalic" | "serifBold";

export type WebViews = {
  /** Shows one local document, and never navigates. */
  ReaderView: ComponentType<ReaderViewProps>;
  /** Shows untrusted pages, without access to files, the camera or the microphone. */
  BrowserView: ComponentType<BrowserViewProps>;
  /** Returns a URI of the bundled font that `FileStore.copyFromUri` accepts. */
  getFontUri: (name: ReaderFontName) => Promise<string>;
  /** Deletes the in-app browser's cookies, site storage and cache. */
  clearBrowsingData: () => Promise<void>;
};
