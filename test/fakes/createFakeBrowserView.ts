import { useEffect, useEffectEvent, useImperativeHandle } from "react";

import type { BrowserViewProps } from "../../src/types/adapters/webViews";

/** `html` is the rendered document. Null stands for one that is not HTML, such as a PDF. */
type FakePage = { html: string | null; finalUrl?: string };

type BrowserEvents = Omit<BrowserViewProps, "ref" | "initialUrl">;

/** A URL without a page is unreachable and, as on iOS, leaves the history unchanged. */
export function createFakeBrowserView() {
  const pages = new Map<string, FakePage>();
  const requestedUrls: string[] = [];
  let events: BrowserEvents;
  let history: string[] = [];
  let historyIndex = 0;
  let shownPage: { url: string; html: string | null } | null = null;

  function loadEntry(urls: string[], index: number) {
    const url = urls[index] ?? "";
    const page = pages.get(url);
    requestedUrls.push(url);
    events.onProgress(0.1);
    if (page) {
      [history, historyIndex] = [urls, index];
      shownPage = { url: page.finalUrl ?? url, html: page.html };
      events.onPageChange({
        url: shownPage.url,
        title: /<title>(.*?)<\/title>/.exec(page.html ?? "")?.[1] ?? "",
        canGoBack: index > 0,
        canGoForward: index < urls.length - 1,
      });
    } else {
      events.onFailure({ url, cause: "unreachable", hasPreviousPage: history.length > 0 });
    }
    events.onProgress(1);
  }

  function loadUrl(url: string) {
    const previousUrls = history.slice(0, historyIndex + 1);
    loadEntry([...previousUrls, url], previousUrls.length);
  }

  function startHistory(url: string) {
    history = [];
    loadUrl(url);
  }

  function setEvents(currentEvents: BrowserEvents) {
    events = currentEvents;
  }

  function BrowserView({ ref, initialUrl, ...currentEvents }: BrowserViewProps) {
    useImperativeHandle(ref, () => ({
      goBack: () => loadEntry(history, historyIndex - 1),
      goForward: () => loadEntry(history, historyIndex + 1),
      reloadPage: () => loadEntry(history, historyIndex),
      stopLoading: () => events.onProgress(1),
      loadUrl,
      runScript(script) {
        const requestId = /requestId: "([^"]+)"/.exec(script)?.[1];
        events.onMessage(JSON.stringify({ requestId, ...shownPage }));
      },
    }));
    useEffect(() => setEvents(currentEvents));
    const loadInitialUrl = useEffectEvent(() => startHistory(initialUrl));
    useEffect(() => loadInitialUrl(), []);
    return null;
  }

  const browser = {
    requestedUrls,
    setPage: (url: string, page: FakePage) => void pages.set(url, page),
    getEvents: () => events,
    followLink(url: string) {
      if (events.onRequest({ url, isTopFrame: true })) loadUrl(url);
    },
  };
  return { BrowserView, browser };
}
