import { decodeHTMLStrict, decodeXML } from "entities";

import type { EntryContent } from "../../../types/feeds";
import { collapseWhitespace, takePrefix } from "../../text";
import { resolveFeedUrl } from "../feedUrls";
import { readAttribute, type XmlElement } from "./xmlElements";

export const MAX_TITLE_LENGTH = 2000;

const CDATA_START = "<![CDATA[";
const CDATA_END = "]]>";
const ANY_TAG_PATTERN = /<\/?[a-z][^<>]*>/gi;
// RSS does not say whether a title is HTML, so "Use <div> less" keeps its tag.
const FORMATTING_PATTERN =
  /<(a|b|i|em|strong|span|code|cite|su[bp]|font)(?: [^<>]*)?>(.*?)<\/\1>/gi;
const NON_VOID_EMPTY_TAG_PATTERN = /<(?!br|hr|img|source)([a-z]\w*)(\s[^<>]*)?\/>/g;

/** Returns the plain text of a title element. */
export function readTitle(element: XmlElement | undefined): string {
  if (!element) return "";
  const type = element.attributes.type ?? "";
  const xml = takePrefix(element.text, MAX_TITLE_LENGTH);
  if (type.includes("xhtml")) {
    return collapseWhitespace(decodeHTMLStrict(xml.replace(ANY_TAG_PATTERN, "")));
  }
  const text = decodeCharacterData(xml);
  if (type === "text") return collapseWhitespace(text);
  const html = type.includes("html")
    ? text.replace(ANY_TAG_PATTERN, "")
    : text.replace(FORMATTING_PATTERN, "$2");
  return collapseWhitespace(decodeHTMLStrict(html));
}

/** Returns the HTML of a content element. The two common forms, CDATA and escaped, are not decoded. */
export function readContent(element: XmlElement, parentBaseUrl: string): EntryContent {
  const { text: xml, attributes } = element;
  const baseUrl = readBaseUrl(element, parentBaseUrl);
  if (attributes.type?.includes("xhtml") && xml.startsWith("<") && !xml.startsWith(CDATA_START)) {
    const source = xml
      .replace(/<(\/?)x?html:/g, "<$1")
      .replace(NON_VOID_EMPTY_TAG_PATTERN, "<$1$2></$1>");
    return { format: "html", baseUrl, source };
  }
  if (xml.includes(CDATA_START)) {
    return { format: "html", baseUrl, source: decodeCharacterData(xml).trim() };
  }
  // Unescaped tags are HTML already, and so is XML-escaped plain text.
  const isHtml = xml.includes("<") || attributes.type === "text" || attributes.type === "plain";
  return { format: isHtml ? "html" : "escapedHtml", baseUrl, source: xml };
}

export function readBaseUrl(element: XmlElement | undefined, parentBaseUrl: string): string {
  return resolveFeedUrl(readAttribute(element, "xml:base"), parentBaseUrl) ?? parentBaseUrl;
}

/** Unwraps CDATA sections and decodes the entities between them. */
function decodeCharacterData(xml: string): string {
  let text = "";
  let index = 0;
  for (
    let start = xml.indexOf(CDATA_START);
    start !== -1;
    start = xml.indexOf(CDATA_START, index)
  ) {
    const terminatorIndex = xml.indexOf(CDATA_END, start);
    const end = terminatorIndex === -1 ? xml.length : terminatorIndex;
    text += decodeXML(xml.slice(index, start)) + xml.slice(start + CDATA_START.length, end);
    index = end + CDATA_END.length;
  }
  return text + decodeXML(xml.slice(index));
}
