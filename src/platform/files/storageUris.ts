import { Paths } from "expo-file-system";

import { CACHE_DIRECTORY, MEDIA_DIRECTORY } from "../../services/files/storagePaths";

export const DOCUMENT_URI = Paths.document.uri;
export const CACHE_URI = Paths.cache.uri;

/** Contains only `media/`, because the zip library adds a directory's contents, not its name. */
export const MEDIA_PARENT_URI = `${DOCUMENT_URI}library/`;

/** Holds each file until it is completely written. */
export const STAGING_URI = `${DOCUMENT_URI}staging/`;

/** Returns the file URI of the FileStore path `path`. */
export function getStorageUri(path: string): string {
  return getRootUri(path) + encodePath(path.normalize("NFC"));
}

/** expo-file-system resolves "..", and leaves "[" and "|" unescaped, which Android then rejects. */
export function encodePath(path: string): string {
  const segments = path.split("/").filter((segment) => segment !== "" && segment !== ".");
  if (segments.length === 0 || segments.includes("..")) {
    throw new Error(`path "${path}" is not inside app storage`);
  }
  return segments.map(encodeURIComponent).join("/");
}

function getRootUri(path: string): string {
  const [topDirectory] = path.split("/", 1);
  if (topDirectory === MEDIA_DIRECTORY) return MEDIA_PARENT_URI;
  return topDirectory === CACHE_DIRECTORY ? CACHE_URI : DOCUMENT_URI;
}
