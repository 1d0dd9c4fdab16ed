import { decodeHTMLStrict, escapeText } from "entities";

import { AppError } from "../../../types/errors";
import type { EntryContent, FeedEntry, ParsedFeed } from "../../../types/feeds";
import { parseDate } from "../../parseDate";
import { collapseWhitespace, takePrefix } from "../../text";
import { resolveFeedUrl } from "../feedUrls";
import { mapInSteps, type Steps } from "../../steps";
import { MAX_TITLE_LENGTH } from "./markupFields";
import { previewContent } from "./previewContent";

type JsonObject = Record<string, unknown>;

/** Reads JSON Feed 1.0 and 1.1. A value of the wrong type counts as missing. */
export function* parseJsonFeed(text: string, feedUrl: string): Steps<ParsedFeed> {
  const feed = parseJson(text.trim());
  if (!readString(feed.version)?.includes("jsonfeed.org") || !Array.isArray(feed.items)) {
    throw new AppError("feed_invalid", "JSON document has no JSON Feed version or items");
  }
  const feedAuthor = readAuthor(feed);
  const entries = yield* mapInSteps(listObjects(feed.items), (item) =>
    readEntry(item, feedUrl, feedAuthor),
  );
  return {
    title: readTitle(feed),
    siteUrl: resolveFeedUrl(readString(feed.home_page_url), feedUrl),
    iconUrl: resolveFeedUrl(readString(feed.icon) ?? readString(feed.favicon), feedUrl),
    language: readString(feed.language),
    entries,
  };
}

function parseJson(text: string): JsonObject {
  try {
    return JSON.parse(text);
  } catch (cause) {
    const code = text.includes("jsonfeed.org") ? "feed_truncated" : "feed_invalid";
    throw new AppError(code, "text is not valid JSON", {}, cause);
  }
}

function readEntry(item: JsonObject, feedUrl: string, feedAuthor: string | null): FeedEntry {
  const readUrl = (value: unknown) => resolveFeedUrl(readString(value), feedUrl);
  const readDate = (value: unknown) => parseDate(readString(value) ?? "");
  const link = readUrl(item.url) ?? readUrl(item.external_url);
  const source =
    readString(item.content_html) ??
    escapeText(readString(item.content_text) ?? readString(item.summary) ?? "");
  const content: EntryContent = { format: "html", baseUrl: link ?? feedUrl, source };
  const preview = previewContent(content);
  const [attachment] = listObjects(item.attachments);
  const enclosureUrl = readUrl(attachment?.url);
  return {
    ...preview,
    guid: readString(item.id),
    link,
    originalLink: null,
    title: readTitle(item),
    publishedAt: readDate(item.date_published) ?? readDate(item.date_modified),
    author: readAuthor(item) ?? feedAuthor,
    imageUrl: readUrl(item.image) ?? readUrl(item.banner_image) ?? preview.imageUrl,
    enclosureUrl,
    enclosureType: enclosureUrl && readString(attachment?.mime_type),
    content,
  };
}

function readTitle(parent: JsonObject): string {
  const title = takePrefix(readString(parent.title) ?? "", MAX_TITLE_LENGTH);
  // Titles are plain text by the specification, but WordPress writes entities into them.
  return collapseWhitespace(decodeHTMLStrict(title));
}

function readAuthor(parent: JsonObject): string | null {
  return readString(listObjects(parent.authors ?? [parent.author])[0]?.name);
}

function readString(value: unknown): string | null {
  if (typeof value === "number") return String(value);
  return (typeof value === "string" && value.trim()) || null;
}

function listObjects(value: unknown): JsonObject[] {
  return Array.isArray(value) ? value.filter((item) => typeof item === "object" && item) : [];
}
