import { exportLibrary } from "../../services/backup/exportLibrary";
import { exportNotes } from "../../services/backup/exportNotes";
import { createBackup } from "../../services/backup/localBackups";
import { shareArchive } from "../../services/backup/shareArchive";
import { formatCount } from "../../services/format";
import { useDependencies } from "../useDependencies";
import { useErrorReporter } from "../useErrorReporter";
import { useToast } from "../useToast";
import { useBackupTask } from "./useBackupTask";

export function useBackupActions() {
  const dependencies = useDependencies();
  const startTask = useBackupTask();
  const showToast = useToast();
  const reportError = useErrorReporter();

  function startBackup() {
    return startTask({
      title: "Backing up",
      failureTitle: "Couldn't back up",
      async runTask(onProgress) {
        const { itemCount } = await createBackup(dependencies, "manual", onProgress);
        showToast({ message: `Backed up ${formatCount(itemCount, "item")}` });
      },
    });
  }

  function startExport(writeExport: typeof exportLibrary) {
    return startTask({
      title: "Exporting",
      failureTitle: "Couldn't export",
      async runTask(onProgress) {
        const path = await writeExport(dependencies, onProgress);
        // Not awaited, so the progress dialog closes while the share sheet is open.
        shareArchive(dependencies, path).catch(reportError);
      },
    });
  }

  return {
    startBackup,
    startLibraryExport: () => startExport(exportLibrary),
    startNotesExport: () => startExport(exportNotes),
  };
}
