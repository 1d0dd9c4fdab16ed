import { MAX_PAGE_BYTES } from "../limits";

export const LOAD_WAIT_MS = 3000;

/**
 * Returns a script that posts `{ requestId, url, html }` for the rendered page. `html` is null for a
 * document that is not HTML or not fully parsed, and is cut just past MAX_PAGE_BYTES characters.
 */
export function createCaptureScript(requestId: string): string {
  // Serializing by hand includes shadow trees, and needs no DOM sink that Trusted Types would refuse.
  return `(() => {
    const OMITTED_SELECTOR = 'script:not([type="application/ld+json"]), style, svg, template, input, textarea, select';
    const VOID_SELECTOR = "area, base, br, col, embed, hr, img, link, meta, source, track, wbr";
    const ENTITIES = { "&": "&amp;", "<": "&lt;", '"': "&quot;" };
    const escapeText = (text) => text.replace(/[&<"]/g, (character) => ENTITIES[character]);

    function listRenderedChildren(element) {
      const assignedNodes = element.localName === "slot" ? element.assignedNodes() : [];
      return assignedNodes.length > 0 ? assignedNodes : [...(element.shadowRoot ?? element).childNodes];
    }

    function serializeNode(node) {
      if (node.nodeType === 3) return escapeText(node.data);
      if (node.nodeType !== 1 || node.matches(OMITTED_SELECTOR)) return "";
      const attributes = [...node.attributes].map(({ name, value }) => " " + name + '="' + escapeText(value) + '"');
      const startTag = "<" + node.localName + attributes.join("") + ">";
      if (node.matches(VOID_SELECTOR)) return startTag;
      const content = node.matches("script, noscript")
        ? node.textContent
        : listRenderedChildren(node).map(serializeNode).join("");
      return startTag + content + "</" + node.localName + ">";
    }

    function sendPage() {
      clearTimeout(timer);
      removeEventListener("load", sendPage);
      let html = null;
      try {
        if (document.contentType.includes("html") && document.readyState !== "loading") {
          html = serializeNode(document.documentElement).slice(0, ${MAX_PAGE_BYTES + 1});
        }
      } finally {
        const reply = { requestId: ${JSON.stringify(requestId)}, url: document.URL, html };
        window.ReactNativeWebView.postMessage(JSON.stringify(reply));
      }
    }

    const timer = setTimeout(sendPage, document.readyState === "complete" ? 0 : ${LOAD_WAIT_MS});
    addEventListener("load", sendPage);
  })()`;
}
