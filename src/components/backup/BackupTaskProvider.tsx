import { type PropsWithChildren, useCallback, useRef, useState } from "react";

import {
  type BackupTask,
  BackupTaskContext,
  type TaskReport,
} from "../../hooks/backup/useBackupTask";
import { useDependencies } from "../../hooks/useDependencies";
import { describeError } from "../../services/describeError";
import type { Progress } from "../../types/backup";
import { AppError } from "../../types/errors";
import { LabeledButton } from "../LabeledButton";
import { Dialog } from "../overlays/Dialog";
import { ProgressDialog } from "./ProgressDialog";

const FIRST_PROGRESS: Progress = { step: "preparing", fraction: null };

/** Shows the progress and the report of a backup, export, import or restore above every screen. */
export function BackupTaskProvider({ children }: PropsWithChildren) {
  const { logger } = useDependencies();
  const [runningTitle, setRunningTitle] = useState<string | null>(null);
  const [progress, setProgress] = useState(FIRST_PROGRESS);
  const [report, setReport] = useState<TaskReport | null>(null);
  // A second tap can arrive before the dialog covers the screen.
  const isRunning = useRef(false);

  const startTask = useCallback(
    async ({ title, failureTitle, runTask }: BackupTask) => {
      if (isRunning.current) return;
      isRunning.current = true;
      setProgress(FIRST_PROGRESS);
      setRunningTitle(title);
      try {
        setReport((await runTask(setProgress)) ?? null);
      } catch (error) {
        if (!(error instanceof AppError)) logger.logWarning(`task "${title}" failed`, error);
        setReport({ title: failureTitle, message: describeError(error) });
      }
      setRunningTitle(null);
      isRunning.current = false;
    },
    [logger],
  );

  return (
    <BackupTaskContext value={startTask}>
      {children}
      {runningTitle !== null && <ProgressDialog title={runningTitle} progress={progress} />}
      {report && (
        <Dialog {...report} onClose={() => setReport(null)}>
          <LabeledButton label="OK" onPress={() => setReport(null)} />
        </Dialog>
      )}
    </BackupTaskContext>
  );
}
