import { createContext } from "react";

import type { ProgressListener } from "../../types/backup";
import { useRequiredContext } from "../useRequiredContext";

export type TaskReport = { title: string; message: string };

export type BackupTask = {
  title: string;
  failureTitle: string;
  /** A returned report stays on screen until the user closes it. */
  runTask: (onProgress: ProgressListener) => Promise<TaskReport | void>;
};

export const BackupTaskContext = createContext<((task: BackupTask) => Promise<void>) | null>(null);

/** Returns a function that runs a task behind a progress dialog, which outlives the caller. */
export function useBackupTask() {
  return useRequiredContext(BackupTaskContext, "BackupTaskProvider");
}
