import { escapeAttribute } from "entities";

import { getReachableUrl } from "../../previewUrls";

/** Adds to `html` what a native web view provides: its URL, messaging and navigation events. */
export function createFrameDocument(html: string, url: string): string {
  const urlLiteral = JSON.stringify(url).replaceAll("<", "\\u003c");
  return `<!doctype html>
    <base href="${escapeAttribute(getReachableUrl(url, location.origin))}">
    <script>
      Object.defineProperty(document, "URL", { value: ${urlLiteral} });
      window.ReactNativeWebView = { postMessage: (message) => parent.postMessage({ message }, "*") };
      addEventListener("message", (event) => event.source === parent && (0, eval)(event.data));
      addEventListener("click", (event) => {
        const href = event.target.closest("a[href]")?.getAttribute("href");
        if (href === undefined || event.defaultPrevented) return;
        event.preventDefault();
        if (href.startsWith("#")) document.getElementById(href.slice(1))?.scrollIntoView();
        else parent.postMessage({ linkUrl: new URL(href, document.URL).href }, "*");
      });
    </script>${html}`;
}
