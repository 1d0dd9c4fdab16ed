import { decodeHTML, decodeHTMLAttribute, decodeXML } from "entities";

import type { EntryContent, FeedEntry } from "../../../types/feeds";
import { countWords } from "../../articles/textStatistics";
import { collapseWhitespace, takePrefix, truncateText } from "../../text";
import { resolveFeedUrl } from "../feedUrls";

const MAX_SUMMARY_LENGTH = 200;
const SAMPLE_LENGTH = 240;
const MAX_SCANNED_TEXT_LENGTH = 2500;
const MAX_SCANNED_TAGS = 1000;
const MAX_INSPECTED_IMAGES = 20;
const MAX_ENTITY_LENGTH = "&amp;#x1F600;".length;
const TAG_DELIMITERS = {
  html: { open: "<", close: ">" },
  escapedHtml: { open: "&lt;", close: "&gt;" },
};
const TAG_START_PATTERN = /[a-z/!?]/i;
const INLINE_TAG_PATTERN = /^\/?(a|b|i|u|em|strong|span|code|abbr|mark|su[bp])\b/i;
const HIDDEN_TAG_PATTERN = /^(style|script|figcaption)\b/i;
const IMAGE_SOURCE_PATTERNS = [
  /\sdata-(?:lazy-)?src\s*=\s*["']([^"']+)/i,
  /\ssrc\s*=\s*(?:"([^"]+)|'([^']+)|([^\s"']+))/i,
];
// Tracking pixels, emoji and share buttons.
const DECORATIVE_IMAGE_PATTERN =
  /\s(width|height)\s*=\s*["']?[1-4]?\d(?![\d%])|smiley|emoji|feedburner\.com\/~/i;

export function decodeEntryContent({ format, source }: EntryContent): string {
  return format === "html" ? source : decodeXML(source);
}

/** Returns what a list row shows of `content`. Only the start of its text is decoded. */
export function previewContent(
  content: EntryContent,
): Pick<FeedEntry, "summary" | "wordCount" | "imageUrl"> {
  const { format, source, baseUrl } = content;
  // XML also allows a literal ">", and "&#60;" for "<".
  if (format === "escapedHtml" && !(source.includes("&lt;") && source.includes("&gt;"))) {
    return previewContent({ format: "html", baseUrl, source: decodeXML(source) });
  }
  const { sample, sampledShare } = sampleText(content);
  const text = collapseWhitespace(decodeHTML(sample));
  return {
    summary:
      text === "" ? null : truncateText(sampledShare < 1 ? `${text}…` : text, MAX_SUMMARY_LENGTH),
    wordCount: text === "" ? 0 : Math.round(countWords(text) / sampledShare),
    imageUrl: findImageUrl(content),
  };
}

/** Returns the URL of the first image in `content` that is not decorative. */
export function findImageUrl({ format, source, baseUrl }: EntryContent): string | null {
  const { open, close } = TAG_DELIMITERS[format];
  let index = source.indexOf(`${open}img`);
  for (let count = 0; index !== -1 && count < MAX_INSPECTED_IMAGES; count += 1) {
    const closeIndex = source.indexOf(close, index);
    if (closeIndex === -1) break;
    const tag = decodeEntryContent({ format, baseUrl, source: source.slice(index, closeIndex) });
    const imageUrl = readImageUrl(tag, baseUrl);
    if (imageUrl) return imageUrl;
    index = source.indexOf(`${open}img`, closeIndex);
  }
  return null;
}

/** Returns the start of the text, without tags, and its estimated share of the whole text. */
function sampleText({ format, source, baseUrl }: EntryContent) {
  const { open, close } = TAG_DELIMITERS[format];
  let sample = "";
  let sampledLength = 0;
  let textLength = 0;
  let tag = "";
  let index = 0;
  for (let tagCount = 0; tagCount < MAX_SCANNED_TAGS; tagCount += 1) {
    const tagIndex = findTagStart(source, open, index);
    const segment = source.slice(index, tagIndex);
    const length = segment.trim().length;
    if (sampledLength >= SAMPLE_LENGTH) {
      textLength += length;
    } else if (!HIDDEN_TAG_PATTERN.test(tag)) {
      const part = length > SAMPLE_LENGTH ? cutBeforeEntity(segment, length) : segment;
      sample += INLINE_TAG_PATTERN.test(tag) ? part : ` ${part}`;
      sampledLength += Math.min(length, SAMPLE_LENGTH);
      textLength += length;
    }
    const closeIndex = source.indexOf(close, tagIndex);
    index = closeIndex === -1 ? source.length : closeIndex + close.length;
    if (index === source.length || textLength >= MAX_SCANNED_TEXT_LENGTH) break;
    tag = source.slice(tagIndex + open.length, closeIndex);
  }
  return {
    sample: decodeEntryContent({ format, baseUrl, source: sample }),
    sampledShare: (sampledLength / textLength) * (index / source.length),
  };
}

/** Keeps the whitespace and SAMPLE_LENGTH characters of `segment`, without splitting an entity. */
function cutBeforeEntity(segment: string, trimmedLength: number): string {
  const prefix = takePrefix(segment, segment.length - trimmedLength + SAMPLE_LENGTH);
  const entityIndex = prefix.indexOf("&", prefix.length - MAX_ENTITY_LENGTH);
  return entityIndex === -1 ? prefix : prefix.slice(0, entityIndex);
}

/** Returns the length of `source` when no tag follows. The "<" of "a < b" starts no tag. */
function findTagStart(source: string, open: string, startIndex: number): number {
  let index = source.indexOf(open, startIndex);
  while (index !== -1 && !TAG_START_PATTERN.test(source.charAt(index + open.length))) {
    index = source.indexOf(open, index + 1);
  }
  return index === -1 ? source.length : index;
}

function readImageUrl(tag: string, baseUrl: string): string | null {
  if (DECORATIVE_IMAGE_PATTERN.test(tag)) return null;
  for (const pattern of IMAGE_SOURCE_PATTERNS) {
    const source = pattern.exec(tag)?.slice(1).find(Boolean);
    if (source) return resolveFeedUrl(decodeHTMLAttribute(source), baseUrl);
  }
  return null;
}
