import { AppError } from "../../types/errors";
import { MAX_IMPORT_FILE_BYTES } from "../limits";

export const FORMAT_VERSION = 1;
export const LIBRARY_FILE_NAME = "library.json";

/** Returns the form in which entry names are compared: iOS and macOS store names decomposed. */
export function getEntryKey(name: string): string {
  return name.normalize("NFC");
}

/** Limits the text that is parsed at once: one record, or all of a reformatted library.json. */
export function assertBufferedLength(length: number): void {
  const maxBytes = MAX_IMPORT_FILE_BYTES;
  if (length <= maxBytes) return;
  throw new AppError("backup_record_too_large", `length ${length} exceeds maxBytes ${maxBytes}`, {
    maxBytes,
  });
}
