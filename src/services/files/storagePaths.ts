import { takePrefix } from "../text";

export const MEDIA_DIRECTORY = "media";
export const SHARES_DIRECTORY = "shares";
export const BACKUPS_DIRECTORY = "backups";
export const TEMPORARY_DIRECTORY = "temporary";
export const CACHE_DIRECTORY = "cache";

// 70 UTF-16 code units are at most 210 bytes; file systems allow 255 for the whole name.
const MAX_STEM_LENGTH = 70;

export function getItemDirectory(itemId: string): string {
  return `${MEDIA_DIRECTORY}/${itemId}`;
}

/** `extension` includes its dot, or is empty. */
export function splitFileName(name: string): { stem: string; extension: string } {
  const extension = /.(\.[a-z\d]{1,10})$/i.exec(name)?.[1] ?? "";
  return { stem: name.slice(0, name.length - extension.length), extension };
}

/** Returns `name` as one path segment that needs no escaping in a file system or a zip. */
export function createSafeFileName(name: string): string {
  const { stem, extension } = splitFileName(name.normalize("NFC"));
  const safeStem = takePrefix(stem, MAX_STEM_LENGTH)
    .replace(/[^\w .,()\u00a0-\uffff-]/g, "_")
    .replace(/\.{2,}/g, ".")
    .replace(/^[\s.]+|[\s.]+$/g, "");
  return `${safeStem || "file"}${extension}`;
}
