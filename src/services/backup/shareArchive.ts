import { format } from "date-fns/format";

import type { Dependencies } from "../../types/dependencies";
import { TEMPORARY_DIRECTORY } from "../files/storagePaths";

/**
 * Returns the path for a new export and deletes the previous one of its kind. The file outlives the
 * share sheet, because on Android the receiving app reads it later; cleanup deletes it after a day.
 */
export async function prepareExportPath(
  { fileStore, getNow }: Dependencies,
  kind: "library" | "notes",
): Promise<string> {
  const directory = `${TEMPORARY_DIRECTORY}/${kind}-export`;
  await fileStore.deletePath(directory);
  return `${directory}/Tuckleaf-${kind}-${format(getNow(), "yyyy-MM-dd-HHmm")}.zip`;
}

/** Opens the system's share or save dialog for the zip at `path`. */
export function shareArchive({ externalApps, fileStore }: Dependencies, path: string) {
  return externalApps.shareFile(fileStore.getUri(path), "application/zip");
}
