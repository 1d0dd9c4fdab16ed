import { parseHTML } from "linkedom/worker";

import { createNameSet } from "./elements";
import { type Attributes, parseHtml } from "./parseHtml";

const EMPTY_PAGE = "<!doctype html><html><head></head><body></body></html>";
const HEAD_TAGS = createNameSet("base link meta title");
const OMITTED_TAGS = createNameSet("script style svg template");
const TAGS_WITH_ALL_ATTRIBUTES = createNameSet(`
  amp-img amp-youtube audio embed iframe img link lite-youtube meta object script source video`);
const KEPT_ATTRIBUTES = createNameSet(`
  aria-hidden aria-modal class colspan content datetime dir display hidden href id itemprop lang
  mathvariant name rel reversed role rowspan start style type value xml:lang`);

/**
 * Returns the page as a linkedom document that always has `head` and `body`. Nodes are costly
 * to create, so it omits comments, style sheets, inline SVG, scripts other than JSON-LD, and
 * attributes that extraction never reads. Throws page_too_complex.
 *
 * linkedom's own tree builder cannot stop at a limit, keeps the case of attribute names and does
 * not insert omitted `html`, `head` or `body` tags.
 */
export function parseDocument(html: string, url: string): Document {
  const { document } = parseHTML(EMPTY_PAGE, { location: { href: url } });
  const { documentElement, head, body } = document;
  // The stack holds null for an omitted element.
  const ancestors: (Element | null)[] = [];
  let parent: Element | null = body;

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

  parseHtml(html, {
    openElement(tagName, attributes) {
      ancestors.push(parent);
      const isOmitted = OMITTED_TAGS.has(tagName) && !isJsonLd(tagName, attributes);
      parent = parent && !isOmitted ? insertElement(parent, tagName, attributes) : null;
    },
    closeElement() {
      parent = ancestors.pop() ?? null;
    },
    addText(text) {
      parent?.appendChild(document.createTextNode(text));
    },
  });
  return document;
}

function isJsonLd(tagName: string, attributes: Attributes): boolean {
  return tagName === "script" && attributes.get("type") === "application/ld+json";
}

function addAttributes(element: Element, attributes: Attributes): void {
  const keepsAll = TAGS_WITH_ALL_ATTRIBUTES.has(element.localName);
  attributes.forEach((value, name) => {
    if (!keepsAll && !KEPT_ATTRIBUTES.has(name)) return;
    // Unlike setAttribute, this does not build a class list for every element.
    const attribute = element.ownerDocument.createAttribute(name);
    attribute.value = value;
    element.setAttributeNode(attribute);
  });
}
