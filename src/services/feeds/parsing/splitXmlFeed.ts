import { AppError } from "../../../types/errors";
import type { Steps } from "../../steps";

/** A child element of a feed or an entry. `name` is lowercase, with its conventional prefix. */
export type XmlField = { name: string; attributeText: string; innerXml: string };

/** The feed itself or one entry. */
export type XmlSection = { attributeText: string; fields: XmlField[] };

type Tag = {
  name: string;
  attributeText: string;
  kind: "start" | "end" | "empty";
  endIndex: number;
};

const ROOT_NAME_PATTERN = /^(?:[\w-]+:)?(?:rss|feed|rdf)$/i;
const TAG_PATTERN = /<(\/?)([A-Za-z_][\w:.-]*)(\s[^"'<>]*(?:(?:"[^"]*"|'[^']*')[^"'<>]*)*|\/?)>/y;
const NAMESPACE_PATTERN = /xmlns:([\w.-]+)\s*=\s*["']([^"']*)/g;
const CONVENTIONAL_PREFIXES = [
  { uriPart: "w3.org/2005/atom", prefix: "" },
  { uriPart: "purl.org/rss/1.0/modules/content", prefix: "content:" },
  { uriPart: "purl.org/dc/elements", prefix: "dc:" },
  { uriPart: "search.yahoo.com/mrss", prefix: "media:" },
  { uriPart: "itunes.com/dtds/podcast", prefix: "itunes:" },
];
const TAGS_PER_STEP = 50;
// Each unclosed field is scanned to the end of its entry, so their number must be bounded.
const MAX_UNCLOSED_FIELDS = 20;

/**
 * Cuts `xml` into the fields of the feed and of each entry, without parsing their contents.
 * fast-xml-parser cannot pause and accepts truncated documents, so it gets one field at a time.
 */
export function* splitXmlFeed(xml: string): Steps<{ feed: XmlSection; entries: XmlSection[] }> {
  const root = findRootTag(xml);
  const getFieldName = createNameResolver(root.attributeText);
  const feed: XmlSection = { attributeText: root.attributeText, fields: [] };
  const entries: XmlSection[] = [];
  if (root.kind === "empty") return { feed, entries };

  let section = feed;
  let unclosedCount = 0;
  let index = root.endIndex;
  for (let tagCount = 1; unclosedCount <= MAX_UNCLOSED_FIELDS; tagCount += 1) {
    if (tagCount % TAGS_PER_STEP === 0) yield;
    const tag = readNextTag(xml, index);
    if (!tag) throw new AppError("feed_truncated", `root element <${root.name}> is never closed`);
    if (tag.kind === "end" && tag.name === root.name) return { feed, entries };
    index = tag.endIndex;
    const name = getFieldName(tag.name);
    if (name === "item" || name === "entry") {
      section = tag.kind === "start" ? { attributeText: tag.attributeText, fields: [] } : feed;
      if (section !== feed) entries.push(section);
      if (tag.kind === "end" && tag.name === name) unclosedCount = 0;
    } else if (tag.kind !== "end") {
      // The children of <channel> are read as fields of the feed.
      const isEmpty = tag.kind === "empty" || name === "channel";
      const endTagIndex = isEmpty ? index : findEndTag(xml, tag.name, index);
      if (endTagIndex === -1) unclosedCount += 1;
      else index = endTagIndex;
      const innerXml = xml.slice(tag.endIndex, index);
      section.fields.push({ name, attributeText: tag.attributeText, innerXml });
      if (innerXml !== "") index += 1;
    }
  }
  throw new AppError(
    "feed_truncated",
    `unclosedCount exceeds MAX_UNCLOSED_FIELDS ${MAX_UNCLOSED_FIELDS}`,
  );
}

function findRootTag(xml: string): Tag {
  // A misconfigured server prints a few tags of warnings before the root.
  let tag = readNextTag(xml, 0);
  for (let tagCount = 0; tag && tagCount < TAGS_PER_STEP; tagCount += 1) {
    if (/^(html|head|body|svg)$/i.test(tag.name)) break;
    if (tag.kind !== "end" && ROOT_NAME_PATTERN.test(tag.name)) return tag;
    tag = readNextTag(xml, tag.endIndex);
  }
  throw new AppError("feed_invalid", "document has no <rss>, <feed> or <rdf:RDF> root element");
}

function createNameResolver(rootAttributeText: string): (tagName: string) => string {
  const prefixes = new Map([["atom:", ""]]);
  for (const [, prefix, uri = ""] of rootAttributeText.toLowerCase().matchAll(NAMESPACE_PATTERN)) {
    const convention = CONVENTIONAL_PREFIXES.find(({ uriPart }) => uri.includes(uriPart));
    if (convention) prefixes.set(`${prefix}:`, convention.prefix);
  }
  return (tagName) => {
    const name = tagName.toLowerCase();
    const prefix = name.slice(0, name.indexOf(":") + 1);
    return prefixes.has(prefix) ? prefixes.get(prefix) + name.slice(prefix.length) : name;
  };
}

function readNextTag(xml: string, startIndex: number): Tag | null {
  for (let index = findTag(xml, startIndex); index !== -1; index = findTag(xml, index + 1)) {
    TAG_PATTERN.lastIndex = index;
    const match = TAG_PATTERN.exec(xml);
    if (!match) continue;
    const tail = match[3] ?? "";
    const isEmpty = tail.endsWith("/");
    return {
      name: match[2] ?? "",
      attributeText: isEmpty ? tail.slice(0, -1) : tail,
      kind: match[1] ? "end" : isEmpty ? "empty" : "start",
      endIndex: TAG_PATTERN.lastIndex,
    };
  }
  return null;
}

/** Returns the index of the end tag of `tagName`, or -1 when its entry or the document ends first. */
function findEndTag(xml: string, tagName: string, startIndex: number): number {
  for (let index = findTag(xml, startIndex); index !== -1; index = findTag(xml, index + 1)) {
    if (xml[index + 1] !== "/") continue;
    const nextCharacter = xml.charAt(index + 2 + tagName.length);
    if (xml.startsWith(tagName, index + 2) && "> \t\n".includes(nextCharacter)) return index;
    if (xml.startsWith("</item>", index) || xml.startsWith("</entry>", index)) break;
  }
  return -1;
}

/** Returns the index of the next "<" outside CDATA sections and comments, or -1. */
function findTag(xml: string, startIndex: number): number {
  let index = xml.indexOf("<", startIndex);
  while (index !== -1 && xml[index + 1] === "!") {
    const terminator = xml[index + 2] === "[" ? "]]>" : xml[index + 2] === "-" ? "-->" : ">";
    const terminatorIndex = xml.indexOf(terminator, index);
    index = terminatorIndex === -1 ? -1 : xml.indexOf("<", terminatorIndex);
  }
  return index;
}
