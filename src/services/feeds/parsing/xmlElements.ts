import { decodeHTMLStrict } from "entities";
import { XMLParser } from "fast-xml-parser";

import { AppError } from "../../../types/errors";
import { collapseWhitespace } from "../../text";
import type { XmlSection } from "./splitXmlFeed";

/** `attributes` and `text` still have their entities. */
export type XmlElement = {
  name: string;
  attributes: Record<string, string | undefined>;
  /** For a markup field, the element's inner XML. */
  text: string;
  children: XmlElement[];
};

/** fast-xml-parser's `preserveOrder` node: a text, or `{ [name]: children }` with attributes. */
type OrderedNode = { "#text"?: string; ":@"?: XmlElement["attributes"] } & Record<
  string,
  OrderedNode[]
>;

/** These can contain HTML, well-formed or not, and are most of a feed's size. */
const MARKUP_FIELDS = new Set([
  ...["title", "description", "summary", "content", "content:encoded", "dc:title"],
  ...["dc:description", "itunes:summary", "media:description"],
]);

const METADATA_FIELDS = new Set([
  ...["guid", "id", "link", "feedburner:origlink", "author", "dc:creator", "itunes:author"],
  ...["pubdate", "published", "issued", "dc:date", "updated", "modified"],
  ...["enclosure", "media:group", "media:content", "media:thumbnail", "itunes:image"],
  ...["channel", "image", "icon", "logo", "language", "dc:language"],
]);

const ATTRIBUTE_PATTERN = /\s*([^\s=]+)\s*=\s*(?:"([^"]*)"|'([^']*)')/y;

const xmlParser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: "",
  // Otherwise guid "007" becomes the number 7.
  parseTagValue: false,
  processEntities: false,
  trimValues: false,
  jPath: false,
});

/** Returns `section` as an element whose children are the fields that the app reads. */
export function parseSection({ attributeText, fields }: XmlSection): XmlElement {
  const section = parseElement("section", attributeText, "");
  for (const { name, attributeText, innerXml } of fields) {
    if (MARKUP_FIELDS.has(name)) {
      const attributes = parseAttributes(attributeText);
      section.children.push({ name, attributes, text: innerXml.trim(), children: [] });
    } else if (METADATA_FIELDS.has(name)) {
      section.children.push(parseElement(name, attributeText, innerXml));
    }
  }
  return section;
}

function parseElement(name: string, attributeText: string, innerXml: string): XmlElement {
  // Starting the parser for each element without children would double a feed's parse time.
  if (!innerXml.includes("<")) {
    return { name, attributes: parseAttributes(attributeText), text: innerXml, children: [] };
  }
  try {
    return convertNode(xmlParser.parse(`<${name}${attributeText}>${innerXml}</${name}>`)[0]);
  } catch (cause) {
    throw new AppError("feed_invalid", `element <${name}> is malformed`, {}, cause);
  }
}

function parseAttributes(text: string): XmlElement["attributes"] {
  const attributes: XmlElement["attributes"] = {};
  for (let match = ATTRIBUTE_PATTERN.exec(text); match; match = ATTRIBUTE_PATTERN.exec(text)) {
    attributes[match[1] ?? ""] = match[2] ?? match[3];
  }
  return attributes;
}

function convertNode(node: OrderedNode): XmlElement {
  const name = Object.keys(node).find((key) => key !== ":@") ?? "";
  const element: XmlElement = { name, attributes: node[":@"] ?? {}, text: "", children: [] };
  for (const child of node[name] ?? []) {
    if (child["#text"] === undefined) element.children.push(convertNode(child));
    else element.text += child["#text"];
  }
  return element;
}

export function listChildren(parent: XmlElement, name: string): XmlElement[] {
  return parent.children.filter((child) => child.name === name);
}

/** Returns the first non-empty child that has one of `names`, which are in order of preference. */
export function findChild(parent: XmlElement | undefined, names: string[]): XmlElement | undefined {
  for (const name of names) {
    const child = parent?.children.find((child) => child.name === name && child.text.trim() !== "");
    if (child) return child;
  }
  return undefined;
}

export function readText(element: XmlElement | undefined): string | null {
  return (element && collapseWhitespace(decodeHTMLStrict(element.text))) || null;
}

export function readAttribute(element: XmlElement | undefined, name: string): string | null {
  const value = element?.attributes[name];
  return (value && decodeHTMLStrict(value).trim()) || null;
}
