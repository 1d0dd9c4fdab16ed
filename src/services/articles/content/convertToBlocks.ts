import type { Properties } from "hast";

import { resolveWebUrl } from "../../links/webUrls";
import { createNameSet, getTagName, HEADING_TAGS, isElement, isText } from "../elements";
import { groupCompactly, groupIntoBlocks, wrapInlineNodes } from "./blocks";
import { EMBED_TAGS, getEmbedLink } from "./embeds";
import { indexLinkTargets } from "./links";
import {
  createElement,
  createText,
  getPlainText,
  getPropertyName,
  hasContent,
  type HastElement,
  type HastNode,
} from "./nodes";
import { getPreformattedText } from "./preformatted";
import { BLOCK_TAGS, INLINE_TAGS, MATH_TAGS, STRIPPED_TAGS } from "./sanitizeTree";

const CONTAINER_TAGS = createNameSet(`
  address article aside center details div fieldset footer form header hgroup legend main nav
  section summary`);

/** The children that each structure allows. Anything else is wrapped in the first of them. */
const PART_TAGS = new Map<string, [string, ...string[]]>([
  ["ul", ["li"]],
  ["ol", ["li"]],
  ["dl", ["dd", "dt"]],
  ["table", ["tr", "caption", "thead", "tbody", "tfoot"]],
  ["thead", ["tr"]],
  ["tbody", ["tr"]],
  ["tfoot", ["tr"]],
  ["tr", ["td", "th"]],
]);
const ALL_PART_TAGS = new Set([...PART_TAGS.values()].flat());
const MAX_DATA_CELL_LENGTH = 1000;
/** An unclosed inline element is repeated in every block after it, so their number is limited. */
const MAX_INLINE_DEPTH = 8;

type Context = {
  baseUrl: string;
  /** Returns the id to give `element`, if a link points to it. */
  getTargetId: (element: Element) => string | undefined;
  /** The nearest ancestor that is kept. */
  parentTag?: string;
  isInLink?: boolean;
  inlineDepth: number;
};

/**
 * Converts the children of `root` to a flat list of validly nested blocks, without layout
 * wrappers. The result is not yet sanitized.
 */
export function convertToBlocks(root: Element, baseUrl: string): HastElement[] {
  const getTargetId = indexLinkTargets(root, baseUrl);
  return groupIntoBlocks(convertChildren(root, { baseUrl, getTargetId, inlineDepth: 0 }));
}

function convertChildren(parent: Element, context: Context): HastNode[] {
  const nodes: HastNode[] = [];
  for (let child = parent.firstChild; child; child = child.nextSibling) {
    if (isText(child)) nodes.push(createText(child.data.replace(/[ \t\r\n]{2,}|[\t\r\n]/g, " ")));
    if (!isElement(child)) continue;
    const childNodes = addId(convertElement(child, context), context.getTargetId(child));
    for (const node of childNodes) nodes.push(node);
  }
  return nodes;
}

function convertElement(element: Element, context: Context): HastNode[] {
  const tagName = getOutputTag(element, context);
  if (EMBED_TAGS.has(tagName)) return convertEmbed(element, context);
  if (STRIPPED_TAGS.has(tagName)) return [];
  const properties = getProperties(element);
  if (tagName === "br" || tagName === "hr") return [createElement(tagName, [])];
  if (tagName === "math") return convertMath(element);
  if (tagName === "img") {
    const src = resolveWebUrl(element.getAttribute("src") || "about:blank", context.baseUrl);
    return src ? [createElement("img", [], { ...properties, src })] : [];
  }
  if (tagName === "pre") {
    const code = createElement("code", [createText(getPreformattedText(element))]);
    return hasContent(code) ? [createElement("pre", [code])] : [];
  }
  const isInline = INLINE_TAGS.has(tagName);
  const isPlainSpan = tagName === "span" && !properties.dir && !properties.lang;
  if (isPlainSpan || (isInline && tagName !== "a" && context.inlineDepth >= MAX_INLINE_DEPTH)) {
    return convertChildren(element, context);
  }
  const childContext =
    isInline || BLOCK_TAGS.has(tagName) ? enterElement(context, tagName) : context;
  return createNodes(tagName, convertChildren(element, childContext), properties);
}

function enterElement(context: Context, tagName: string): Context {
  return {
    ...context,
    parentTag: tagName,
    isInLink: context.isInLink || tagName === "a",
    inlineDepth: context.inlineDepth + Number(INLINE_TAGS.has(tagName)),
  };
}

/** Returns "div" or "span" for an element that only groups its children where it stands. */
function getOutputTag(element: Element, { parentTag = "", isInLink }: Context): string {
  const tagName = getTagName(element);
  if (tagName === "h1") return "h2";
  if (CONTAINER_TAGS.has(tagName) || (tagName === "table" && isLayoutTable(element))) return "div";
  if (ALL_PART_TAGS.has(tagName) && !PART_TAGS.get(parentTag)?.includes(tagName)) return "div";
  if (tagName === "figcaption" && parentTag === "figcaption") return "div";
  if (tagName === "a" && (isInLink || !element.hasAttribute("href"))) return "span";
  if ((tagName === "rt" || tagName === "rp") && parentTag !== "ruby") return "span";
  return tagName === "tt" ? "code" : tagName;
}

function createNodes(tagName: string, children: HastNode[], properties: Properties): HastNode[] {
  if (tagName === "div" || tagName === "p") {
    return groupIntoBlocks(children).map((block) => inheritLanguage(block, properties));
  }
  if (INLINE_TAGS.has(tagName)) {
    return wrapInlineNodes(children, (nodes) => createElement(tagName, nodes, { ...properties }));
  }
  if (!BLOCK_TAGS.has(tagName)) return children;
  if (tagName !== "td" && tagName !== "th" && !children.some(hasContent)) return [];
  if (HEADING_TAGS.has(tagName)) {
    // A heading whose end tag is missing contains the blocks after it.
    const [first, ...rest] = groupIntoBlocks(children);
    if (first?.tagName !== "p") return groupIntoBlocks(children);
    return [createElement(tagName, first.children, properties), ...rest];
  }
  return [createElement(tagName, arrangeChildren(tagName, children), properties)];
}

function arrangeChildren(tagName: string, children: HastNode[]): HastNode[] {
  const partTags = PART_TAGS.get(tagName);
  if (tagName === "figure") return children.flatMap(unwrapImageParagraph);
  if (!partTags) return groupCompactly(children);
  return groupIntoBlocks(children).map((block) =>
    partTags.includes(block.tagName)
      ? block
      : createElement(partTags[0], arrangeChildren(partTags[0], [block])),
  );
}

function unwrapImageParagraph(node: HastNode): HastNode[] {
  const isParagraph = node.type === "element" && node.tagName === "p";
  return isParagraph && getPlainText([node]) === "" ? node.children : [node];
}

function isLayoutTable(table: Element): boolean {
  const firstIndicator = table.querySelector("th, table");
  if (firstIndicator) return firstIndicator.localName === "table";
  const cells = [...table.getElementsByTagName("td")];
  return (
    table.getAttribute("role") === "presentation" ||
    cells.length <= table.getElementsByTagName("tr").length ||
    cells.some((cell) => cell.textContent.trim().length > MAX_DATA_CELL_LENGTH)
  );
}

function convertEmbed(element: Element, { baseUrl, isInLink }: Context): HastNode[] {
  const link = isInLink ? null : getEmbedLink(element, baseUrl);
  if (!link) return [];
  return [
    createElement("figure", [createElement("a", [createText(link.label)], { href: link.url })]),
  ];
}

function convertMath(node: Node): HastNode[] {
  if (isText(node)) return [createText(node.data.trim())];
  if (!isElement(node) || STRIPPED_TAGS.has(node.localName)) return [];
  const children = [...node.childNodes].flatMap(convertMath);
  return MATH_TAGS.has(node.localName)
    ? [createElement(node.localName, children, getProperties(node))]
    : children;
}

function getProperties(element: Element): Properties {
  const properties: Properties = {};
  for (const name of element.getAttributeNames()) {
    if (name !== "id" && name !== "class")
      properties[getPropertyName(name)] = element.getAttribute(name);
  }
  return properties;
}

function inheritLanguage(block: HastElement, { dir, lang }: Properties): HastElement {
  block.properties.dir ??= dir;
  block.properties.lang ??= lang;
  return block;
}

function addId(nodes: HastNode[], id: string | undefined): HastNode[] {
  if (!id) return nodes;
  const [first] = nodes;
  if (first?.type !== "element" || first.properties.id) {
    return [createElement("span", [], { id }), ...nodes];
  }
  first.properties.id = id;
  return nodes;
}
