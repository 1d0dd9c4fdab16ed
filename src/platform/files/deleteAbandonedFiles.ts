import { DAY_MS } from "../../services/limits";
import type { Logger } from "../../types/adapters/system";
import { listFiles } from "./fileEntries";
import { CACHE_URI, DOCUMENT_URI, STAGING_URI } from "./storageUris";

// The Expo modules write to these directories and never delete from them.
const DIRECTORY_URIS = [
  `${CACHE_URI}ImagePicker`,
  `${CACHE_URI}DocumentPicker`,
  `${CACHE_URI}ImageManipulator`,
  `${DOCUMENT_URI}ExpoAudio`,
  `${DOCUMENT_URI}Audio`,
  STAGING_URI,
];

/**
 * Call only at process start, when no form holds a picked file: a copy on iOS keeps the original's
 * modification time. Recent files stay, because Android can restart the app to deliver a photo.
 */
export function deleteAbandonedFiles(logger: Logger, now: number): void {
  for (const directoryUri of DIRECTORY_URIS) {
    try {
      listFiles(directoryUri)
        .filter((file) => (file.lastModified ?? 0) < now - DAY_MS)
        .forEach((file) => file.delete());
    } catch (error) {
      logger.logWarning(`deleteAbandonedFiles failed for directoryUri ${directoryUri}`, error);
    }
  }
}
