const ELEMENT_NODE = 1;
const TEXT_NODE = 3;

export const HEADING_TAGS = createNameSet("h1 h2 h3 h4 h5 h6");

/** Returns the set of the whitespace-separated `names`. */
export function createNameSet(names: string): Set<string> {
  return new Set(names.trim().split(/\s+/));
}

export function isElement(node: Node): node is Element {
  return node.nodeType === ELEMENT_NODE;
}

export function isText(node: Node): node is Text {
  return node.nodeType === TEXT_NODE;
}

/** linkedom keeps the uppercase names of the elements that Readability creates. */
export function getTagName(element: Element): string {
  return element.localName.toLowerCase();
}

/**
 * Returns the words of the class, id and itemprop: "post-shareBar" gives "post share bar". A
 * generated name such as "e1ad" or "kAdPq" stays one word.
 */
export function getNameWords(element: Element): string {
  const className = element.getAttributeNode("class")?.value ?? "";
  return `${className} ${element.id} ${element.getAttribute("itemprop") ?? ""}`
    .replace(/([a-z]{3})(?=[A-Z][a-z]{2})|[-_]+/g, "$1 ")
    .toLowerCase();
}

/**
 * Calls `visit` on the descendants of `root` in document order. It may remove or replace the
 * element that it receives, whose descendants are then skipped.
 */
export function visitElements(root: Element, visit: (element: Element) => void): void {
  let element = root.firstElementChild;
  while (element) {
    const nextElement = element.nextElementSibling;
    visit(element);
    if (element.parentNode === root) visitElements(element, visit);
    element = nextElement;
  }
}

/** Returns the descendants of `root` that match, several times faster than querySelectorAll. */
export function findElements(root: Element, isMatch: (element: Element) => boolean): Element[] {
  const elements: Element[] = [];
  visitElements(root, (element) => {
    if (isMatch(element)) elements.push(element);
  });
  return elements;
}

export function findByTagNames(root: Element, tagNames: Set<string>): Element[] {
  return findElements(root, (element) => tagNames.has(element.localName));
}

/** Replaces `element` with a `tagName` element that has its children and none of its attributes. */
export function replaceTag(element: Element, tagName: string): Element {
  const replacement = element.ownerDocument.createElement(tagName);
  while (element.firstChild) replacement.appendChild(element.firstChild);
  element.replaceWith(replacement);
  return replacement;
}

export function removeAttributes(element: Element, names: string[]): void {
  for (const name of names) element.removeAttribute(name);
}
