import mime from "mime";

import { createSafeFileName, splitFileName } from "./storagePaths";

export const GENERIC_MIME_TYPE = "application/octet-stream";

// The registry lists "bin", "mpga" and "qt" first for these types.
const PREFERRED_EXTENSIONS: Record<string, string> = {
  [GENERIC_MIME_TYPE]: "",
  "audio/mpeg": "mp3",
  "video/quicktime": "mov",
};

/** Returns the lowercase type of a Content-Type value, or null if it is missing or unspecific. */
export function parseMimeType(contentType: string | null | undefined): string | null {
  const mimeType = contentType?.split(/[;,]/)[0]?.trim().toLowerCase() ?? "";
  const isSpecific = /^[\w.+-]+\/[\w.+-]+$/.test(mimeType) && !mimeType.endsWith("/octet-stream");
  return isSpecific ? mimeType : null;
}

export function getFileMimeType(file: { name: string; mimeType: string | null }): string {
  return parseMimeType(file.mimeType) ?? mime.getType(file.name) ?? GENERIC_MIME_TYPE;
}

export function getFileItemType(mimeType: string): "image" | "audio" | "file" {
  if (mimeType.startsWith("image/")) return "image";
  return mimeType.startsWith("audio/") ? "audio" : "file";
}

/** Returns the usual extension with its dot, or "" for an unknown type. */
export function getMimeExtension(mimeType: string): string {
  const extension = PREFERRED_EXTENSIONS[mimeType] ?? mime.getExtension(mimeType);
  return extension ? `.${extension}` : "";
}

/** Returns a safe file name that has an extension, by which system viewers choose an app. */
export function createStoredName(name: string, mimeType: string): string {
  const hasKnownExtension = mime.getType(splitFileName(name).extension) !== null;
  return createSafeFileName(hasKnownExtension ? name : `${name}${getMimeExtension(mimeType)}`);
}
