import { AppError } from "../../types/errors";
import { MAX_EXCERPT_LENGTH } from "../limits";
import { getDomain, parseTypedUrl } from "../links/webUrls";
import { collapseWhitespace, takePrefix, truncateText } from "../text";

const MAX_DERIVED_TITLE_LENGTH = 80;
const EXCERPT_SOURCE_LENGTH = 2000;

/** Returns a note's stored fields. Without a title, its first line serves as one. */
export function parseNoteFields(input: { title: string; body: string }) {
  const customTitle = collapseWhitespace(input.title);
  if (customTitle === "" && input.body.trim() === "") {
    throw new AppError("note_empty", "title and body are both empty");
  }
  const lines = getPlainLines(input.body);
  const derivedTitle = truncateText(lines[0] ?? "Note", MAX_DERIVED_TITLE_LENGTH);
  const title = customTitle || derivedTitle;
  const excerptLines = title === lines[0] ? lines.slice(1) : lines;
  return {
    title,
    hasCustomTitle: customTitle !== "",
    body: input.body,
    excerpt: truncateText(excerptLines.join("\n"), MAX_EXCERPT_LENGTH) || null,
  };
}

export function parseQuoteFields(input: { body: string; source: string; url: string }) {
  const body = input.body.trim();
  if (body === "") throw new AppError("quote_empty", "body is empty");
  const url = input.url.trim() === "" ? null : parseTypedUrl(input.url);
  const excerpt = truncateText(collapseWhitespace(body), MAX_EXCERPT_LENGTH);
  return {
    title: truncateText(excerpt, MAX_DERIVED_TITLE_LENGTH),
    body,
    excerpt,
    quoteSource: collapseWhitespace(input.source) || null,
    url,
    domain: url && getDomain(url),
  };
}

/** Returns the first non-empty lines of `markdown`, without its most common markup. */
function getPlainLines(markdown: string): string[] {
  return takePrefix(markdown.trim(), EXCERPT_SOURCE_LENGTH)
    .replace(/^ *(?:```.*|[-*_=]{3,} *)$/gm, "")
    .replace(/^[ \t]*(?:#{1,6} |>+|[-*+] (?:\[[ x]\] )?)/gm, "")
    .replace(/!?\[([^\]]*)\]\([^)]*\)/g, "$1")
    .replace(/(\*{1,3}|~~|`)(\S(?:.*?\S)?)\1/g, "$2")
    .replace(/\b(_{1,2})(\S(?:.*?\S)?)\1\b/g, "$2")
    .split("\n")
    .map(collapseWhitespace)
    .filter((line) => line !== "");
}
