import { useEffect, useEffectEvent, useRef, useState } from "react";

import { createPageCapturer } from "../../services/browser/createPageCapturer";
import { normalizeUrl } from "../../services/links/normalizeUrl";
import type { BrowserFailure, BrowserPage, BrowserViewHandle } from "../../types/adapters/webViews";
import { useDependencies } from "../useDependencies";
import { useRendererRecovery } from "../useRendererRecovery";

const INITIAL_PROGRESS = 0.1;

export type BrowserSession = ReturnType<typeof useBrowserSession>["session"];

/** Returns the props for one BrowserView, and the `session` that describes and controls it. */
export function useBrowserSession(initialUrl: string) {
  const dependencies = useDependencies();
  const viewRef = useRef<BrowserViewHandle>(null);
  const [capturer] = useState(() => createPageCapturer(dependencies));
  const [page, setPage] = useState<BrowserPage>({
    url: initialUrl,
    title: "",
    canGoBack: false,
    canGoForward: false,
  });
  // Where `initialUrl` led after its redirects.
  const [landingUrl, setLandingUrl] = useState<string | null>(null);
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const [failure, setFailure] = useState<BrowserFailure | null>(null);
  const { viewKey, remountView, handleTermination } = useRendererRecovery(() =>
    setFailure({ url: page.url, cause: "crash", hasPreviousPage: false }),
  );
  const url = failure?.url ?? page.url;
  const hasRenderer = failure?.cause !== "crash";

  function handlePageChange(newPage: BrowserPage) {
    setPage(newPage);
    setLandingUrl((firstUrl) => firstUrl ?? newPage.url);
  }

  function reloadPage() {
    setFailure(null);
    setProgress(INITIAL_PROGRESS);
    if (failure?.hasPreviousPage) viewRef.current?.loadUrl(failure.url);
    else if (hasRenderer && landingUrl !== null) viewRef.current?.reloadPage();
    else remountView();
  }

  const handleConnectionChange = useEffectEvent((isOnline: boolean) => {
    if (isOnline && failure?.cause === "unreachable") reloadPage();
  });
  useEffect(
    () => dependencies.networkMonitor.subscribe((isOnline) => handleConnectionChange(isOnline)),
    [dependencies],
  );

  const viewProps = {
    ref: viewRef,
    initialUrl: page.url,
    onPageChange: handlePageChange,
    onProgress: setProgress,
    onFailure: setFailure,
    onMessage: capturer.handleMessage,
    onTerminate: handleTermination,
  };
  const session = {
    url,
    title: failure ? "" : page.title,
    progress,
    failure,
    isLoading: !failure && progress < 1,
    hasContent: !failure && landingUrl !== null,
    isInitialPage: normalizeUrl(url) === normalizeUrl(landingUrl ?? initialUrl),
    canGoBack: hasRenderer && (page.canGoBack || Boolean(failure?.hasPreviousPage)),
    canGoForward: hasRenderer && page.canGoForward,
    goBack() {
      setFailure(null);
      if (!failure?.hasPreviousPage) viewRef.current?.goBack();
    },
    goForward() {
      setFailure(null);
      viewRef.current?.goForward();
    },
    reloadPage,
    stopLoading() {
      viewRef.current?.stopLoading();
      setProgress(1);
    },
    capturePage: async () =>
      failure || landingUrl === null
        ? null
        : capturer.capturePage(url, (script) => viewRef.current?.runScript(script)),
  };
  return { viewKey, viewProps, session };
}
