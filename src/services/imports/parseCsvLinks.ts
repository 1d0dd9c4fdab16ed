import type { ExportedLink, LinkExport } from "../../types/backup";
import { AppError } from "../../types/errors";
import { parseTypedUrl } from "../links/webUrls";
import { collapseWhitespace } from "../text";
import { parseDateColumn } from "./exportDates";
import { isWebUrl } from "./isWebUrl";
import { parseCsvTable } from "./parseCsvTable";
import { splitTags } from "./splitTags";

/** The headings of each field, in order of preference, as `normalizeHeading` returns them. */
const HEADINGS = {
  url: ["url", "link", "href", "uri", "address", "webaddress"],
  title: ["title", "name"],
  tags: ["tags", "tag", "labels", "documenttags"],
  notes: ["note", "notes", "selection"],
  date: [
    "timeadded",
    "timestamp",
    "created",
    "createdat",
    "dateadded",
    "saveddate",
    "added",
    "date",
  ],
  favorite: ["favorite", "favourite", "starred"],
  read: ["read", "archived"],
  status: ["status", "folder", "location"],
};

// Spreadsheets write TRUE in the user's language.
const TRUE_PATTERN = /^(1|x|y|yes|true|wahr|vrai|vero|waar|verdadero|verdadeiro|истина)$/i;
const READ_STATUS_PATTERN = /^(archived?|read)$/i;
const FAVORITE_STATUS_PATTERN = /^(starred|liked)$/i;

/** Finds the columns by heading, in any order. Returns null when there is no URL column. */
export function parseCsvLinks(text: string): LinkExport | null {
  const table = parseCsvTable(text, (cells) => findColumnIndex(cells, HEADINGS.url) !== -1);
  if (!table) return null;
  // Safari exports its passwords, with their sites' URLs, in the same zip as its bookmarks.
  if (findColumnIndex(table.header, ["password"]) !== -1) {
    throw new AppError("import_has_passwords", "header has a password column");
  }
  const readColumn = (headings: string[]) => {
    const columnIndex = findColumnIndex(table.header, headings);
    return columnIndex === -1 ? [] : table.rows.map((cells) => cells[columnIndex]?.trim() ?? "");
  };
  const titles = readColumn(HEADINGS.title);
  const tags = readColumn(HEADINGS.tags);
  const notes = readColumn(HEADINGS.notes);
  const dates = parseDateColumn(readColumn(HEADINGS.date));
  const favoriteFlags = readColumn(HEADINGS.favorite);
  const readFlags = readColumn(HEADINGS.read);
  const statuses = readColumn(HEADINGS.status);

  const links: ExportedLink[] = [];
  readColumn(HEADINGS.url).forEach((cell, index) => {
    const url = parseUrlCell(cell);
    if (url === null) return;
    const status = statuses[index] ?? "";
    links.push({
      url,
      title: collapseWhitespace(titles[index] ?? ""),
      tags: splitTags(tags[index] ?? ""),
      notes: notes[index] ?? "",
      createdAt: dates[index] ?? null,
      isFavorite:
        TRUE_PATTERN.test(favoriteFlags[index] ?? "") || FAVORITE_STATUS_PATTERN.test(status),
      isRead: TRUE_PATTERN.test(readFlags[index] ?? "") || READ_STATUS_PATTERN.test(status),
    });
  });
  return { links, invalidCount: table.rows.length - links.length };
}

function findColumnIndex(header: string[], headings: string[]): number {
  const names = header.map(normalizeHeading);
  return headings.map((heading) => names.indexOf(heading)).find((index) => index !== -1) ?? -1;
}

function normalizeHeading(heading: string): string {
  return heading.toLowerCase().replace(/[\s"'_:*#-]/g, "");
}

function parseUrlCell(cell: string): string | null {
  if (isWebUrl(cell)) return cell;
  try {
    return parseTypedUrl(cell);
  } catch {
    return null;
  }
}
