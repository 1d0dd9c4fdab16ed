import { isElement, isText } from "./elements";

/** Character counts, without the whitespace around each text node. */
export type TextSize = { textLength: number; linkLength: number };

export type GetTextSize = (element: Element) => TextSize;

/** Measures `root` and its descendants in one pass; later changes to them are not reflected. */
export function measureText(root: Element): GetTextSize {
  const sizes = new Map<Element, TextSize>();

  function measureElement(element: Element): TextSize {
    const size = { textLength: 0, linkLength: 0 };
    const firstChild = element.localName === "script" ? null : element.firstChild;
    for (let node = firstChild; node; node = node.nextSibling) {
      if (isText(node)) size.textLength += node.data.trim().length;
      if (!isElement(node)) continue;
      const childSize = measureElement(node);
      size.textLength += childSize.textLength;
      size.linkLength += childSize.linkLength;
    }
    if (element.localName === "a" && element.hasAttribute("href")) {
      size.linkLength = size.textLength;
    }
    sizes.set(element, size);
    return size;
  }

  measureElement(root);
  return (element) => sizes.get(element) ?? measureElement(element);
}

/** Returns the length of the text outside links. */
export function getProseLength({ textLength, linkLength }: TextSize): number {
  return textLength - linkLength;
}
