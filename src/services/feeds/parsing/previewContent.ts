import { decodeHTML, decodeHTMLAttribute, decodeXML } from "entities";

import type { EntryContent, FeedEntry } from "../../../types/feeds";
import { collapseWhitespace, truncateText } from "../../text";
import { resolveFeedUrl } from "../feedUrls";

const MAX_SUMMARY_LENGTH = 200;
const SAMPLE_LENGTH = 400;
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
  if (format === "escapedHtml" && (source.includes(">") || !source.includes("&lt;"))) {
    return previewContent({ format: "html", baseUrl, source: decodeXML(source) });
  }
  const { open, close } = TAG_DELIMITERS[format];
  const readHtml = (start: number, end: number) =>
    decodeEntryContent({ format, baseUrl, source: source.slice(start, end) });

  let sample = "";
  let sampledLength = 0;
  let textLength = 0;
  let isHidden = false;
  let imageUrl: string | null = null;
  for (let index = 0; index < source.length;) {
    const tagIndex = findTagStart(source, open, index);
    if (!isHidden) textLength += tagIndex - index;
    if (!isHidden && sample.length < SAMPLE_LENGTH && tagIndex > index) {
      const end = Math.min(tagIndex, index + SAMPLE_LENGTH);
      const html = readHtml(index, end);
      // A cut can split an entity.
      sample += end < tagIndex ? `${html.replace(/&[#\w]*$/, "")}…`.padEnd(SAMPLE_LENGTH) : html;
      sample = sample.trimStart();
      sampledLength += end - index;
    }

    const closeIndex = source.indexOf(close, tagIndex);
    if (closeIndex === -1) break;
    const tag = source.slice(tagIndex + open.length, closeIndex);
    if (imageUrl === null && /^img\s/i.test(tag)) {
      imageUrl = readImageUrl(readHtml(tagIndex, closeIndex), baseUrl);
    }
    isHidden = sample.length < SAMPLE_LENGTH && HIDDEN_TAG_PATTERN.test(tag);
    if (sample.length < SAMPLE_LENGTH && !INLINE_TAG_PATTERN.test(tag)) {
      sample = `${sample.trimEnd()} `;
    }
    index = closeIndex + close.length;
  }

  const text = collapseWhitespace(decodeHTML(sample));
  if (text === "") return { summary: null, wordCount: 0, imageUrl };
  const wordCount = Math.round((text.split(" ").length * textLength) / sampledLength);
  return { summary: truncateText(text, MAX_SUMMARY_LENGTH), wordCount, imageUrl };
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
