import type { Element as HastElement, ElementContent, Properties } from "hast";

import { BLOCK_TAGS } from "./sanitizeTree";

const PROPERTY_NAMES = new Map([
  ["colspan", "colSpan"],
  ["rowspan", "rowSpan"],
]);

export type { ElementContent as HastNode, HastElement };

export function createElement(
  tagName: string,
  children: ElementContent[],
  properties: Properties = {},
): HastElement {
  return { type: "element", tagName, properties, children };
}

export function createText(value: string): ElementContent {
  return { type: "text", value };
}

export function getPropertyName(attributeName: string): string {
  return PROPERTY_NAMES.get(attributeName) ?? attributeName;
}

export function isBlock(node: ElementContent): boolean {
  return node.type === "element" && BLOCK_TAGS.has(node.tagName);
}

/** Returns the elements among `nodes` and their descendants, in document order. */
export function listElements(nodes: ElementContent[], elements: HastElement[] = []): HastElement[] {
  for (const node of nodes) {
    if (node.type !== "element") continue;
    elements.push(node);
    listElements(node.children, elements);
  }
  return elements;
}

export function hasContent(node: ElementContent): boolean {
  if (node.type !== "element") return /[^\s\u200b]/.test(node.value);
  return node.tagName === "img" || node.tagName === "hr" || node.children.some(hasContent);
}

/** Returns the text of `nodes`, one block per line. */
export function getPlainText(nodes: ElementContent[]): string {
  return nodes
    .map(getRawText)
    .join("")
    .replace(/\s{2,}/g, (whitespace) => (whitespace.includes("\n") ? "\n" : " "))
    .trim();
}

function getRawText(node: ElementContent): string {
  if (node.type !== "element") return node.value;
  // Ruby annotations would split the words that they explain.
  if (node.tagName === "rt" || node.tagName === "rp") return "";
  const text = node.children.map(getRawText).join("");
  return isBlock(node) || node.tagName === "br" ? `\n${text}\n` : text;
}
