import type { EntryContent, FeedEntry, ParsedFeed } from "../../../types/feeds";
import { parseDate } from "../../parseDate";
import { resolveFeedUrl } from "../feedUrls";
import { mapInSteps, type Steps } from "../../steps";
import { readBaseUrl, readContent, readTitle } from "./markupFields";
import { previewContent } from "./previewContent";
import { readEntryMedia } from "./readEntryMedia";
import { splitXmlFeed } from "./splitXmlFeed";
import {
  findChild,
  listChildren,
  parseSection,
  readAttribute,
  readText,
  type XmlElement,
} from "./xmlElements";

// Each list is in order of preference.
const TITLE_FIELDS = ["title", "dc:title"];
const DATE_FIELDS = ["pubdate", "published", "issued", "dc:date", "updated", "modified"];
const CONTENT_FIELDS = [
  ...["content:encoded", "content", "description", "summary"],
  ...["media:description", "itunes:summary", "dc:description"],
];

/** Reads RSS 0.9x, 1.0 and 2.0 and Atom alike, because real feeds mix their elements. */
export function* parseXmlFeed(xml: string, feedUrl: string): Steps<ParsedFeed> {
  const sections = yield* splitXmlFeed(xml.includes("\r") ? xml.replace(/\r\n?/g, "\n") : xml);
  const feed = parseSection(sections.feed);
  const baseUrl = readBaseUrl(listChildren(feed, "channel")[0], readBaseUrl(feed, feedUrl));
  const feedAuthor = readAuthor(feed);
  const artworkUrl = resolveFeedUrl(
    readAttribute(listChildren(feed, "itunes:image")[0], "href"),
    baseUrl,
  );
  const iconReference =
    readText(findChild(listChildren(feed, "image")[0], ["url"])) ??
    readText(findChild(feed, ["icon", "logo"]));

  const entries = yield* mapInSteps(sections.entries, (section) => {
    const entry = readEntry(parseSection(section), baseUrl);
    entry.author ??= feedAuthor;
    if (entry.enclosureUrl) entry.imageUrl ??= artworkUrl;
    return entry;
  });
  return {
    title: readTitle(findChild(feed, TITLE_FIELDS)),
    siteUrl: readLink(feed, baseUrl),
    iconUrl: resolveFeedUrl(iconReference, baseUrl) ?? artworkUrl,
    language:
      readText(findChild(feed, ["language", "dc:language"])) ?? readAttribute(feed, "xml:lang"),
    entries,
  };
}

function readEntry(entry: XmlElement, feedBaseUrl: string): FeedEntry {
  // Media RSS allows its elements on the entry, in a group and in each content element.
  for (const name of ["media:group", "media:content"]) {
    entry.children = entry.children.concat(
      listChildren(entry, name).flatMap((parent) => parent.children),
    );
  }
  const baseUrl = readBaseUrl(entry, feedBaseUrl);
  const content = readEntryContent(entry, baseUrl);
  const media = readEntryMedia(entry, baseUrl);
  const link = readLink(entry, baseUrl) ?? readPermalink(entry);
  const preview = previewContent(content);
  return {
    guid: readText(findChild(entry, ["guid", "id"])) ?? readAttribute(entry, "rdf:about"),
    link,
    originalLink: resolveFeedUrl(readText(findChild(entry, ["feedburner:origlink"]))),
    title: readTitle(findChild(entry, TITLE_FIELDS)),
    publishedAt: readDate(entry),
    author: readAuthor(entry),
    summary: preview.summary,
    wordCount: preview.wordCount,
    imageUrl: media.imageUrl ?? preview.imageUrl,
    enclosureUrl: media.enclosureUrl,
    enclosureType: media.enclosureType,
    content,
  };
}

function readEntryContent(entry: XmlElement, baseUrl: string): EntryContent {
  for (const name of CONTENT_FIELDS) {
    const element = findChild(entry, [name]);
    const content = element && readContent(element, baseUrl);
    if (content?.source) return content;
  }
  return { format: "html", baseUrl, source: "" };
}

function readLink(parent: XmlElement, baseUrl: string): string | null {
  const alternates = listChildren(parent, "link").filter(
    ({ attributes }) => (attributes.rel || "alternate") === "alternate",
  );
  const links = [
    ...alternates.filter(({ attributes }) => attributes.type?.includes("html") ?? true),
    ...alternates,
  ];
  for (const link of links) {
    const reference = readAttribute(link, "href") ?? readText(link);
    const url = resolveFeedUrl(reference, readBaseUrl(link, baseUrl));
    if (url) return url;
  }
  return null;
}

function readPermalink(entry: XmlElement): string | null {
  const guid = findChild(entry, ["guid", "id"]);
  return guid?.attributes.isPermaLink === "false" ? null : resolveFeedUrl(readText(guid));
}

function readDate(entry: XmlElement): number | null {
  for (const name of DATE_FIELDS) {
    const text = readText(findChild(entry, [name]));
    const timestamp = text === null ? null : parseDate(text);
    if (timestamp !== null) return timestamp;
  }
  return null;
}

function readAuthor(parent: XmlElement): string | null {
  const author =
    readText(findChild(listChildren(parent, "author")[0], ["name", "atom:name"])) ??
    readText(findChild(parent, ["dc:creator", "author", "itunes:author"]));
  // RSS 2.0 writes "address@example.com (Name)".
  return author && author.replace(/^[^\s@]+@\S+ \((.+)\)$/, "$1");
}
