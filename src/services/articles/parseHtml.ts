import { Parser } from "htmlparser2";

import { AppError } from "../../types/errors";
import { MAX_PAGE_DEPTH, MAX_PAGE_ELEMENTS } from "../limits";

/** Further attributes are ignored: linkedom takes quadratic time to add them. */
const MAX_ELEMENT_ATTRIBUTES = 64;

export type Attributes = Map<string, string>;

export type TreeBuilder = {
  openElement: (tagName: string, attributes: Attributes) => void;
  /** Called once for each `openElement`, also when the end tag is omitted. */
  closeElement: (tagName: string) => void;
  addText: (text: string) => void;
};

/**
 * Reports the elements and text of `html` to `builder`, with names in lowercase and entities
 * decoded. Throws page_too_complex past MAX_PAGE_ELEMENTS or MAX_PAGE_DEPTH.
 */
export function parseHtml(html: string, builder: TreeBuilder): void {
  // A pass without a tree refuses an oversized page before its elements fill the heap.
  const mayExceedLimit = html.split("<", MAX_PAGE_ELEMENTS + 1).length > MAX_PAGE_ELEMENTS;
  if (mayExceedLimit) runParser(html, { openElement() {}, closeElement() {}, addText() {} });
  runParser(html, builder);
}

function runParser(html: string, builder: TreeBuilder): void {
  let elementCount = 0;
  let depth = 0;
  let attributes: Attributes = new Map();
  // The parser splits text at every entity.
  let pendingText = "";

  function flushText(): void {
    if (pendingText) builder.addText(pendingText);
    pendingText = "";
  }

  new Parser({
    onopentagname() {
      assertWithinLimits(++elementCount, ++depth);
      flushText();
      attributes = new Map();
    },
    onattribute(name, value) {
      if (attributes.size < MAX_ELEMENT_ATTRIBUTES && !attributes.has(name)) {
        attributes.set(name, value);
      }
    },
    onopentag: (tagName) => builder.openElement(tagName, attributes),
    onclosetag(tagName) {
      depth -= 1;
      flushText();
      builder.closeElement(tagName);
    },
    ontext(text) {
      pendingText += text;
    },
    onend: flushText,
  }).end(html.replaceAll("\0", ""));
}

function assertWithinLimits(elementCount: number, depth: number): void {
  if (depth > MAX_PAGE_DEPTH) {
    throw new AppError("page_too_complex", `depth exceeds MAX_PAGE_DEPTH ${MAX_PAGE_DEPTH}`, {
      maxDepth: MAX_PAGE_DEPTH,
    });
  }
  if (elementCount > MAX_PAGE_ELEMENTS) {
    throw new AppError(
      "page_too_complex",
      `elementCount exceeds MAX_PAGE_ELEMENTS ${MAX_PAGE_ELEMENTS}`,
      { maxElements: MAX_PAGE_ELEMENTS },
    );
  }
}
