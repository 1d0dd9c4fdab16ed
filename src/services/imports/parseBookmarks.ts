import { decodeHTML, decodeHTMLAttribute } from "entities";
import { Parser } from "htmlparser2";

import type { ExportedLink, LinkExport } from "../../types/backup";
import { collapseWhitespace } from "../text";
import { parseExportDate } from "./exportDates";
import { isWebUrl } from "./isWebUrl";
import { splitTags } from "./splitTags";

// Bookmark files leave most elements unclosed, so any of these tags ends the current text.
const STRUCTURE_TAGS = new Set(["a", "dd", "dl", "dt", "h1", "h2", "h3", "hr", "li", "ol", "ul"]);

// Pocket and Instapaper group their links under <h1> headings.
const READ_HEADING_PATTERN = /^(read )?archive$/i;
const FAVORITE_HEADING_PATTERN = /^(starred|liked)$/i;

type TextBuffer = { text: string };

/** Entities in the attributes and the text are not decoded yet. */
type Anchor = {
  attributes: Record<string, string>;
  heading: TextBuffer;
  title: TextBuffer;
  description: TextBuffer;
};

/** Reads the bookmarks HTML of a browser, Pocket or Instapaper. */
export function parseBookmarks(html: string): LinkExport {
  const candidates = readAnchors(html).map(createLink);
  const links = candidates.filter((link) => isWebUrl(link.url));
  return { links, invalidCount: candidates.length - links.length };
}

function readAnchors(html: string): Anchor[] {
  const anchors: Anchor[] = [];
  let heading: TextBuffer = { text: "" };
  let activeBuffer: TextBuffer | undefined;
  let previousTag = "";

  function openTag(name: string, attributes: Record<string, string>) {
    if (!STRUCTURE_TAGS.has(name)) return;
    activeBuffer = undefined;
    if (name === "h1") {
      heading = { text: "" };
      activeBuffer = heading;
    } else if (name === "a" && attributes.href !== undefined) {
      activeBuffer = { text: "" };
      anchors.push({ attributes, heading, title: activeBuffer, description: { text: "" } });
    } else if (name === "dd" && previousTag === "a") {
      activeBuffer = anchors.at(-1)?.description;
    }
    previousTag = name;
  }

  const handler = {
    onopentag: openTag,
    onclosetag(name: string) {
      if (STRUCTURE_TAGS.has(name)) activeBuffer = undefined;
    },
    ontext(text: string) {
      if (activeBuffer) activeBuffer.text += text;
    },
  };
  // Without decodeEntities, the tokenizer skips each embedded icon with one indexOf call.
  new Parser(handler, { decodeEntities: false }).end(html);
  return anchors;
}

function createLink({ attributes, heading, title, description }: Anchor): ExportedLink {
  const headingText = heading.text.trim();
  return {
    url: decodeHTMLAttribute(attributes.href ?? "").trim(),
    title: collapseWhitespace(decodeHTML(title.text)),
    tags: splitTags(decodeHTMLAttribute(attributes.tags ?? "")),
    notes: decodeHTML(description.text).replace(/\r\n?/g, "\n").trim(),
    createdAt: parseExportDate((attributes.add_date ?? attributes.time_added ?? "").trim()),
    isFavorite: FAVORITE_HEADING_PATTERN.test(headingText),
    isRead: READ_HEADING_PATTERN.test(headingText) || attributes.toread === "0",
  };
}
