import { deleteBackup } from "../../services/backup/localBackups";
import { restoreLibrary, type RestoreSource } from "../../services/backup/restoreLibrary";
import { formatCount } from "../../services/format";
import { formatBackupTime } from "../../services/backup/describeBackup";
import { useAppDispatch } from "../../store/createStore";
import { updateSettings } from "../../store/settingsSlice";
import type { BackupRecord } from "../../types/backup";
import { useAppNavigation } from "../useAppNavigation";
import { useAsyncAction } from "../useAsyncAction";
import { useConfirmation } from "../useConfirmation";
import { useDependencies } from "../useDependencies";
import { useBackupTask } from "./useBackupTask";
import { useFilePicker } from "./useFilePicker";

/** Each action asks for confirmation first. */
export function useRestoreActions() {
  const dependencies = useDependencies();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const askConfirmation = useConfirmation();
  const startTask = useBackupTask();

  async function confirmRestore(source: RestoreSource, sourceName: string) {
    const isConfirmed = await askConfirmation({
      title: "Replace your library?",
      message: `Your items, feeds, watchers and settings will be replaced by ${sourceName}. Tuckleaf backs up the current library first, so you can go back.`,
      confirmLabel: "Replace library",
    });
    if (!isConfirmed) return;
    await startTask({
      title: "Restoring",
      failureTitle: "Your library wasn't changed",
      async runTask(onProgress) {
        const { itemCount, settings } = await restoreLibrary(dependencies, source, onProgress);
        dispatch(updateSettings(settings));
        // Screens in other tabs may show a collection or a feed that no longer exists.
        navigation.reset({
          index: 2,
          routes: [
            { name: "Home", params: { screen: "More" } },
            { name: "Settings" },
            { name: "Restore" },
          ],
        });
        return {
          title: "Library restored",
          message: `It has ${formatCount(itemCount, "item")}. Your previous library is listed as “Before restore”.`,
        };
      },
    });
  }

  const restoreFile = useFilePicker((file) => confirmRestore({ file }, `“${file.name}”`));

  function restoreBackup(backup: BackupRecord) {
    return confirmRestore({ backupId: backup.id }, `the backup from ${formatBackupTime(backup)}`);
  }

  const [removeBackup] = useAsyncAction(async (backup: BackupRecord) => {
    const isConfirmed = await askConfirmation({
      title: "Delete this backup?",
      message: `The backup from ${formatBackupTime(backup)} will be removed from this phone. Your library stays as it is.`,
      confirmLabel: "Delete backup",
    });
    if (isConfirmed) await deleteBackup(dependencies, backup.id);
  });

  return { restoreFile, restoreBackup, removeBackup };
}
