import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from "react";

import { decodeText } from "../../../src/services/decodeText";
import { MAX_PAGE_BYTES, REQUEST_TIMEOUT_MS } from "../../../src/services/limits";
import type { HttpFetcher } from "../../../src/types/adapters/network";
import type { BrowserViewProps } from "../../../src/types/adapters/webViews";
import { hasErrorCode } from "../../../src/types/errors";
import { createFrameDocument } from "./createFrameDocument";

const REQUEST_LIMITS = { timeout: REQUEST_TIMEOUT_MS, maxBytes: MAX_PAGE_BYTES };

/** Most sites refuse to be framed, so pages are fetched, then shown under an opaque origin. */
export function createFrameBrowserView(httpFetcher: HttpFetcher) {
  return function FrameBrowserView({ ref, initialUrl, ...events }: BrowserViewProps) {
    const frameRef = useRef<HTMLIFrameElement>(null);
    const history = useRef({ urls: [] as string[], index: 0 });
    const controller = useRef<AbortController>(null);
    const [frame, setFrame] = useState({ key: 0, html: "" });

    async function loadEntry(urls: string[], index: number) {
      const url = urls[index] ?? initialUrl;
      controller.current?.abort();
      const { signal } = (controller.current = new AbortController());
      events.onProgress(0.1);
      try {
        const { body, headers, finalUrl } = await httpFetcher.get(url, {
          ...REQUEST_LIMITS,
          signal,
        });
        const contentType = headers["content-type"] ?? "text/html";
        if (!contentType.includes("html")) {
          events.onProgress(1);
          return events.onDownload(finalUrl);
        }
        const html = decodeText(body, contentType);
        history.current = { urls, index };
        setFrame(({ key }) => ({ key: key + 1, html: createFrameDocument(html, finalUrl) }));
        events.onProgress(0.7);
        events.onPageChange({
          url: finalUrl,
          title: new DOMParser().parseFromString(html, "text/html").title,
          canGoBack: index > 0,
          canGoForward: index < urls.length - 1,
        });
      } catch (error) {
        if (signal.aborted) return;
        const cause = hasErrorCode(error, "request_timeout") ? "timeout" : "unreachable";
        events.onFailure({ url, cause, hasPreviousPage: history.current.urls.length > 0 });
        events.onProgress(1);
      }
    }

    function moveInHistory(offset: number) {
      void loadEntry(history.current.urls, history.current.index + offset);
    }

    function loadUrl(url: string) {
      const previousUrls = history.current.urls.slice(0, history.current.index + 1);
      void loadEntry([...previousUrls, url], previousUrls.length);
    }

    useImperativeHandle(ref, () => ({
      goBack: () => moveInHistory(-1),
      goForward: () => moveInHistory(1),
      reloadPage: () => moveInHistory(0),
      stopLoading() {
        controller.current?.abort();
        events.onProgress(1);
      },
      loadUrl,
      runScript: (script) => frameRef.current?.contentWindow?.postMessage(script, "*"),
    }));

    const loadInitialUrl = useEffectEvent(() => loadUrl(initialUrl));
    const handleMessage = useEffectEvent(({ source, data }: MessageEvent) => {
      if (source !== frameRef.current?.contentWindow) return;
      const { message, linkUrl: url } = Object(data);
      if (typeof message === "string") events.onMessage(message);
      if (typeof url === "string" && events.onRequest({ url, isTopFrame: true })) loadUrl(url);
    });
    useEffect(() => {
      const listener = (event: MessageEvent) => handleMessage(event);
      addEventListener("message", listener);
      loadInitialUrl();
      return () => removeEventListener("message", listener);
    }, []);

    return (
      <iframe
        key={frame.key}
        ref={frameRef}
        title="Web page"
        sandbox="allow-scripts"
        srcDoc={frame.html}
        onLoad={() => frame.html && events.onProgress(1)}
        style={{ flex: 1, border: 0, background: "white" }}
      />
    );
  };
}
