import { escapeAttribute } from "entities";

import { renderSampleResource } from "../../sampleSite/renderSampleResource";

/** Adds to `html` what a native web view provides: its URL, messaging and navigation events. */
export function createFrameDocument(html: string, url: string): string {
  const urlLiteral = JSON.stringify(url).replaceAll("<", "\\u003c");
  return `<!doctype html>
    <base href="${escapeAttribute(url)}">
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
    </script>${inlineSampleImages(html, new URL(url).hostname)}`;
}

/** The sample hosts exist only behind the preview's proxy, which a sandboxed frame cannot use. */
function inlineSampleImages(html: string, hostname: string): string {
  return html.replace(/ src="([\w-]+\.svg)"/g, (attribute, name) => {
    const image = renderSampleResource(`${hostname}/${name}`);
    return image
      ? `${attribute} srcset="data:image/svg+xml;base64,${btoa(image.body)}"`
      : attribute;
  });
}
