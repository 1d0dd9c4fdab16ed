import { describeImport } from "../../services/imports/describeImport";
import { importFile } from "../../services/imports/importFile";
import { useDependencies } from "../useDependencies";
import { useBackupTask } from "./useBackupTask";
import { useFilePicker } from "./useFilePicker";

/** Returns a function that asks for a file, imports it and shows the report. */
export function useImport() {
  const dependencies = useDependencies();
  const startTask = useBackupTask();
  return useFilePicker((file) =>
    startTask({
      title: "Importing",
      failureTitle: "Nothing was imported",
      runTask: async (onProgress) =>
        describeImport(await importFile(dependencies, file, onProgress)),
    }),
  );
}
