import {
  addExpirationListener,
  BackgroundTaskResult,
  registerTaskAsync,
  unregisterTaskAsync,
} from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { Platform } from "react-native";

import { MINUTE_MS } from "../../services/limits";
import type { BackgroundScheduler, Logger } from "../../types/adapters/system";

const INTERVAL_MINUTES = 60;
// Registering a name again is ignored, so a new interval needs a new name to take effect.
const TASK_NAME = `due-jobs-${INTERVAL_MINUTES}`;
// Android ends a run after about 10 minutes, without an event.
const TIMEOUT_MS = 9 * MINUTE_MS;

/** Call at module scope of the entry file: a task that is undefined when due is unregistered. */
export function defineBackgroundTask(
  runTask: (signal: AbortSignal) => Promise<unknown>,
  logger: Logger,
): void {
  defineTask(TASK_NAME, async () => {
    const controller = new AbortController();
    const abortTask = () => controller.abort();
    const timer = setTimeout(abortTask, TIMEOUT_MS);
    const subscription = Platform.OS === "ios" ? addExpirationListener(abortTask) : null;
    try {
      await runTask(controller.signal);
      return BackgroundTaskResult.Success;
    } catch (error) {
      logger.logWarning(`background task ${TASK_NAME} failed`, error);
      return BackgroundTaskResult.Failed;
    } finally {
      clearTimeout(timer);
      subscription?.remove();
    }
  });
}

export const phoneBackgroundScheduler: BackgroundScheduler = {
  setEnabled: (isEnabled) =>
    isEnabled
      ? registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES })
      : unregisterTaskAsync(TASK_NAME),
};
