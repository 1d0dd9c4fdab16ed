import type { ProgressListener } from "../../types/backup";
import type { Dependencies } from "../../types/dependencies";
import { prepareExportPath } from "./shareArchive";
import { runStorageOperation } from "./storageOperation";
import { writeArchive } from "./writeArchive";

/** Writes a backup zip for `shareArchive` and returns its path. */
export function exportLibrary(
  dependencies: Dependencies,
  onProgress?: ProgressListener,
): Promise<string> {
  return runStorageOperation(dependencies, async (directory) => {
    const targetPath = await prepareExportPath(dependencies, "library");
    await writeArchive(dependencies, dependencies.database, { directory, targetPath, onProgress });
    return targetPath;
  });
}
