import type { LinkExport } from "../../types/backup";
import { AppError } from "../../types/errors";
import { parseBookmarks } from "./parseBookmarks";
import { parseCsvLinks } from "./parseCsvLinks";

const SNIFF_LENGTH = 20_000;
const BOOKMARKS_PATTERN =
  /<!doctype netscape-bookmark|<title>(bookmarks|pocket export|instapaper: export)<|\s(add_date|time_added)=/i;
// PDF and JSON.
const OTHER_FORMAT_PATTERN = /^(%PDF|\{|\[\s*\{)/;

/** Reads another app's export, and tells bookmarks HTML from CSV by content. */
export function parseLinkExport(text: string): LinkExport {
  const prefix = text.trimStart().slice(0, SNIFF_LENGTH);
  if (prefix === "") throw new AppError("import_file_empty", "text is blank");
  if (prefix.startsWith("<")) {
    if (/<opml[\s>]/i.test(prefix)) throw new AppError("import_is_opml", "text has an opml root");
    if (isBookmarksFile(prefix)) return parseBookmarks(text);
  } else if (!OTHER_FORMAT_PATTERN.test(prefix)) {
    const linkExport = parseCsvLinks(text);
    if (linkExport) return linkExport;
    const isBinary = prefix.includes("\u0000");
    if (!isBinary) throw new AppError("import_url_column_missing", "text has no URL heading");
  }
  throw new AppError("import_format_unknown", "text is neither bookmarks HTML nor CSV");
}

/** A saved web page is not one: importing it would add every link of its menus. */
function isBookmarksFile(prefix: string): boolean {
  if (BOOKMARKS_PATTERN.test(prefix)) return true;
  return /<a\s/i.test(prefix) && !/<(div|link|nav|script|style)[\s>]/i.test(prefix);
}
