import { decodeHTMLStrict, escapeUTF8 } from "entities";

import { AppError } from "../../types/errors";
import type { Feed } from "../../types/feeds";
import { groupByKey } from "../arrays";
import { collapseWhitespace } from "../text";
import { runSteps, runStepsInSlices, type Steps } from "../steps";

/** The URLs are as written in the file, so they can be invalid. `title` can be empty. */
export type OpmlFeed = Pick<Feed, "title" | "feedUrl" | "siteUrl" | "groupName">;

const OPML_HEADER_LENGTH = 4096;
// Exporters leave "&", "<" and quotes unescaped in titles, which XML parsers reject or misread.
// A value therefore ends only at a quote that precedes another attribute or the end of the tag.
const ATTRIBUTE_PATTERN =
  /\s*([\w:.-]+)\s*=\s*(?:(["'])((?:(?!<outline)[^])*?)\2(?=\s*(?:[\w:.-]+\s*=|\/?>))|(\w+))/y;
const TAG_END_PATTERN = /[^<>]*>/y;

function isOpml(text: string): boolean {
  return /<opml[\s>]/i.test(text.slice(0, OPML_HEADER_LENGTH));
}

/** Returns the feeds in document order. Throws opml_invalid or opml_truncated. */
export function parseOpml(text: string): OpmlFeed[] {
  return runSteps(readOutlines(text));
}

/** Like `parseOpml`, but yields to the event loop between outlines. */
export function parseOpmlInSlices(text: string): Promise<OpmlFeed[]> {
  return runStepsInSlices(readOutlines(text));
}

function* readOutlines(text: string): Steps<OpmlFeed[]> {
  if (!isOpml(text)) throw new AppError("opml_invalid", "text has no <opml> root element");
  const feeds: OpmlFeed[] = [];
  // One entry per open outline: the group that its children belong to.
  const groupNames: (string | null)[] = [];
  const tokenPattern = /<!--[^]*?(?:-->|$)|<\/?outline\b|<\/opml\b/gi;
  for (let match = tokenPattern.exec(text); match; match = tokenPattern.exec(text)) {
    const token = match[0].toLowerCase();
    if (token === "</opml") return feeds;
    if (token === "</outline") groupNames.pop();
    if (token !== "<outline") continue;

    const { attributes, isEmpty, endIndex } = readOutlineTag(text, tokenPattern.lastIndex);
    tokenPattern.lastIndex = endIndex;
    const title = attributes.get("text") || attributes.get("title") || "";
    const groupName = groupNames.at(-1) ?? null;
    const feedUrl = attributes.get("xmlurl") ?? "";
    const isFeed = feedUrl !== "" || (isEmpty && attributes.get("type") === "rss");
    if (isFeed)
      feeds.push({ title, feedUrl, siteUrl: attributes.get("htmlurl") || null, groupName });
    if (!isEmpty) groupNames.push(isFeed ? groupName : title || groupName);
    yield;
  }
  throw new AppError("opml_truncated", "root element <opml> is never closed");
}

function readOutlineTag(text: string, startIndex: number) {
  const attributes = new Map<string, string>();
  let endIndex = startIndex;
  ATTRIBUTE_PATTERN.lastIndex = startIndex;
  for (let match = ATTRIBUTE_PATTERN.exec(text); match; match = ATTRIBUTE_PATTERN.exec(text)) {
    const [, name = "", , quotedValue, bareValue] = match;
    const value = quotedValue ?? bareValue ?? "";
    attributes.set(name.toLowerCase(), collapseWhitespace(decodeHTMLStrict(value)));
    endIndex = ATTRIBUTE_PATTERN.lastIndex;
  }
  TAG_END_PATTERN.lastIndex = endIndex;
  const isEmpty = TAG_END_PATTERN.exec(text)?.[0].endsWith("/>") ?? true;
  return { attributes, isEmpty, endIndex };
}

export function formatOpml(feeds: OpmlFeed[]): string {
  const outlines = [...groupByKey(feeds, (feed) => feed.groupName)].flatMap(([name, members]) => {
    const lines = members.map(formatFeedOutline);
    if (name === null) return lines;
    const startTag = `<outline${formatAttributes({ text: name, title: name })}>`;
    return [startTag, ...lines.map((line) => `  ${line}`), "</outline>"];
  });
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<opml version="2.0">',
    "  <head><title>Tuckleaf feeds</title></head>",
    "  <body>",
    ...outlines.map((line) => `    ${line}`),
    "  </body>",
    "</opml>\n",
  ].join("\n");
}

function formatFeedOutline({ title, feedUrl, siteUrl }: OpmlFeed): string {
  const attributes = { type: "rss", text: title, title, xmlUrl: feedUrl, htmlUrl: siteUrl };
  return `<outline${formatAttributes(attributes)}/>`;
}

function formatAttributes(attributes: Record<string, string | null>): string {
  return Object.entries(attributes)
    .map(([name, value]) => (value === null ? "" : ` ${name}="${escapeXml(value)}"`))
    .join("");
}

function escapeXml(text: string): string {
  // XML 1.0 has no representation for control characters.
  return escapeUTF8(text.replace(/[^ -\ufffd]/g, ""));
}
