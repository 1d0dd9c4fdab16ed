import { useImperativeHandle, useRef, useState } from "react";
import { Platform, View } from "react-native";
import { WebView } from "react-native-webview";

import { resolveWebUrl } from "../../services/links/webUrls";
import type { BrowserPage, BrowserViewProps } from "../../types/adapters/webViews";
import { getFailureCause } from "./getFailureCause";
import { getSharedProps } from "./getSharedProps";

// Until a response arrives, progress stays at 0.1 and iOS reports the requested URL over the old page.
const MIN_COMMITTED_PROGRESS = 0.11;

export function PhoneBrowserView({
  ref,
  initialUrl,
  onRequest,
  onPageChange,
  onProgress,
  onFailure,
  onDownload,
  ...events
}: BrowserViewProps) {
  const webViewRef = useRef<WebView>(null);
  const [source] = useState({ uri: initialUrl });
  const requestedUrl = useRef(initialUrl);
  const isIos = Platform.OS === "ios";

  function runScript(script: string) {
    // iOS logs an error unless the script's result can be serialized.
    webViewRef.current?.injectJavaScript(`${script};true;`);
  }

  function loadUrl(url: string) {
    // A new `source` would be ignored when it equals the previous one.
    runScript(`location.assign(${JSON.stringify(url)})`);
  }

  // Android omits `isTopFrame`.
  function handleRequest({ url, isTopFrame = true }: { url: string; isTopFrame?: boolean }) {
    const isAllowed = onRequest({ url, isTopFrame });
    if (isAllowed && isTopFrame) requestedUrl.current = url;
    return isAllowed;
  }

  function reportPage({ nativeEvent }: { nativeEvent: BrowserPage }) {
    const { url, title, canGoBack, canGoForward } = nativeEvent;
    // Before the first page, `url` is empty, null or "about:blank".
    if (resolveWebUrl(url)) onPageChange({ url, title: title ?? "", canGoBack, canGoForward });
  }

  useImperativeHandle(ref, () => ({
    goBack: () => webViewRef.current?.goBack(),
    goForward: () => webViewRef.current?.goForward(),
    reloadPage: () => webViewRef.current?.reload(),
    stopLoading: () => webViewRef.current?.stopLoading(),
    loadUrl,
    runScript,
  }));

  return (
    <WebView
      {...getSharedProps(events)}
      ref={webViewRef}
      source={source}
      allowFileAccess={false}
      thirdPartyCookiesEnabled={false}
      allowsBackForwardNavigationGestures
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      onShouldStartLoadWithRequest={handleRequest}
      onOpenWindow={({ nativeEvent: { targetUrl } }) => {
        if (handleRequest({ url: targetUrl })) loadUrl(targetUrl);
      }}
      // A history change, `pushState` included, is a load on iOS and a load start on Android.
      onLoad={isIos ? reportPage : undefined}
      onLoadStart={isIos ? undefined : reportPage}
      onLoadProgress={(event) => {
        if (event.nativeEvent.progress >= MIN_COMMITTED_PROGRESS) reportPage(event);
        onProgress(event.nativeEvent.progress);
      }}
      onError={({ nativeEvent }) => {
        // On iOS, the event names the page that is still shown, if there is one.
        const url = isIos ? requestedUrl.current : nativeEvent.url;
        const hasPreviousPage = nativeEvent.url !== url && resolveWebUrl(nativeEvent.url) !== null;
        onFailure({ url, cause: getFailureCause(nativeEvent), hasPreviousPage });
      }}
      // Android reports a link to a site with a bad certificate as a failed subresource.
      onLoadSubResourceError={({ nativeEvent: { url } }) => {
        if (url === requestedUrl.current)
          onFailure({ url, cause: "insecure", hasPreviousPage: true });
      }}
      onFileDownload={({ nativeEvent }) => onDownload(nativeEvent.downloadUrl)}
      renderLoading={renderEmptyView}
      renderError={renderEmptyView}
    />
  );
}

/** The screen draws progress and failures. The library's own views would cover the page in white. */
function renderEmptyView() {
  return <View />;
}
