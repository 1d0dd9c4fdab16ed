import type { BackupErrorCode } from "../../types/backup";
import type { ErrorMessages } from "../../types/errors";
import { formatBytes } from "../format";

export const BACKUP_ERROR_MESSAGES: ErrorMessages<BackupErrorCode> = {
  backup_corrupt: "This zip file is damaged or incomplete. Copy or download it again.",
  backup_not_recognized:
    "This file isn't a Tuckleaf backup. To add links from another app, use Import.",
  backup_too_new:
    "This backup was made by a newer version of Tuckleaf. Update the app and try again.",
  backup_json_invalid:
    "This backup is damaged: its library.json is cut short or isn't valid UTF-8 JSON.",
  backup_record_invalid: ({ location }) =>
    `This backup is damaged: its library.json has an invalid value at ${location}.`,
  backup_record_too_large: ({ maxBytes }) =>
    `A backup can't hold more than ${formatBytes(Number(maxBytes))} of text in one item, or in a library.json that another program has rewritten.`,
  backup_path_unsafe: ({ path }) =>
    `This backup isn't safe to open: it points to “${path}”, outside the folder where it belongs.`,
  backup_media_missing: ({ name }) => `This backup is incomplete: the file “${name}” is missing.`,
  backup_unverified: "The backup came out incomplete and was discarded. Please try again.",
  import_file_empty: "This file is empty. Export it again and choose the new file.",
  import_format_unknown:
    "Tuckleaf can't import this file. Choose a Tuckleaf backup, a bookmarks HTML file or a CSV file of links.",
  import_is_opml: "This is a list of feeds (OPML). Import it from the Feeds tab.",
  import_is_workbook: "This is a spreadsheet. Save it as CSV and import that file.",
  import_has_passwords: "This is a list of passwords, not of links, so Tuckleaf didn't import it.",
  import_url_column_missing:
    "This file has no column named “URL”. Put that heading above the web addresses and import it again.",
  import_date_ambiguous: ({ value }) =>
    `The date “${value}” could start with the day or the month. Format the dates like 2024-12-31 and import the file again.`,
  import_date_rounded: ({ value }) =>
    `A spreadsheet has rounded the dates in this file, as in “${value}”. Import the original export, or remove the date column.`,
  export_has_no_notes: "There are no notes to export yet.",
};
