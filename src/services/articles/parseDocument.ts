import { parseHTML } from "linkedom/worker";

import { isImageSourceAttribute } from "./cleanup/normalizeImages";
import { createNameSet } from "./elements";
import { type Attributes, parseHtml } from "./parseHtml";

const EMPTY_PAGE = "<!doctype html><html><head></head><body></body></html>";
const HEAD_TAGS = createNameSet("base link meta title");
const OMITTED_TAGS = createNameSet("script style svg template");
/** Outside a `pre`, whitespace after the start or end tag of these is never displayed. */
const LINE_BREAKING_TAGS = createNameSet(`
  article aside dd div dl dt figure footer form h1 h2 h3 h4 h5 h6 header li main nav ol option p
  section select table tbody td th thead tr ul`);
const KEPT_ATTRIBUTES = createNameSet(`
  alt aria-hidden aria-modal class colspan content data datetime dir display height hidden
  href http-equiv id itemprop lang mathvariant name property rel reversed role rowspan src
  start style type value width xml:lang`);
/** Longer values are inline data, and linkedom overflows the stack on a very long class list. */
const MAX_VALUE_LENGTH = 10_000;

/**
 * Returns the page as a linkedom document that always has `head` and `body`. Nodes are costly to
 * create, so it omits comments, style sheets, inline SVG, scripts other than JSON-LD, and
 * attributes that extraction never reads. Throws page_too_complex.
 *
 * linkedom's own tree builder cannot stop at a limit, keeps the case of attribute names and does
 * not insert omitted `html`, `head` or `body` tags.
 */
export function parseDocument(html: string, url: string): Document {
  const { document } = parseHTML(EMPTY_PAGE, { location: { href: url } });
  const { documentElement, head, body } = document;
  // Null stands for an omitted element.
  const ancestors: (Element | null)[] = [];
  let parent: Element | null = body;
  let preDepth = 0;
  let isAtLineStart = true;

  function insertElement(container: Element, tagName: string, attributes: Attributes): Element {
    if (tagName === "html" || tagName === "body") {
      addAttributes(tagName === "html" ? documentElement : body, attributes);
      return container;
    }
    if (tagName === "head") return container;
    const element = document.createElement(tagName);
    addAttributes(element, attributes);
    return (HEAD_TAGS.has(tagName) ? head : container).appendChild(element);
  }

  function updateLineStart(tagName: string): void {
    if (!HEAD_TAGS.has(tagName) && !OMITTED_TAGS.has(tagName))
      isAtLineStart = LINE_BREAKING_TAGS.has(tagName);
  }

  parseHtml(html, {
    openElement(tagName, attributes) {
      ancestors.push(parent);
      if (tagName === "pre") preDepth += 1;
      updateLineStart(tagName);
      const isOmitted = OMITTED_TAGS.has(tagName) && !isJsonLd(tagName, attributes);
      parent = parent && !isOmitted ? insertElement(parent, tagName, attributes) : null;
    },
    closeElement(tagName) {
      if (tagName === "pre") preDepth -= 1;
      updateLineStart(tagName);
      parent = ancestors.pop() ?? null;
    },
    addText(text) {
      if (!parent || (isAtLineStart && preDepth === 0 && text.trim() === "")) return;
      isAtLineStart = false;
      const data = parent.localName === "title" ? text.slice(0, MAX_VALUE_LENGTH) : text;
      parent.appendChild(document.createTextNode(data));
    },
  });
  return document;
}

function isJsonLd(tagName: string, attributes: Attributes): boolean {
  return tagName === "script" && attributes.get("type") === "application/ld+json";
}

function addAttributes(element: Element, attributes: Attributes): void {
  attributes.forEach((value, name) => {
    const isRead = KEPT_ATTRIBUTES.has(name) || isImageSourceAttribute(name);
    if (!isRead || value.length > MAX_VALUE_LENGTH) return;
    // Unlike setAttribute, this does not build a class list for every element.
    const attribute = element.ownerDocument.createAttribute(name);
    attribute.value = value;
    element.setAttributeNode(attribute);
  });
}
