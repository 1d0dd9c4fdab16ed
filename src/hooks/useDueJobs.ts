import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

import { describeError } from "../services/describeError";
import { runDueJobs } from "../services/jobs/runDueJobs";
import { useAppDispatch } from "../store/createStore";
import { reportFailure } from "../store/sessionSlice";
import { useDependencies } from "./useDependencies";
import { useSetting } from "./useSetting";

// The first run waits, so that the first page of the library never queues behind a job.
const STARTUP_DELAY_MS = 750;
const JOB_INTERVAL_MS = 30_000;

/** Runs the due jobs at start-up, on foregrounding, on reconnection and on a timer. */
export function useDueJobs(): void {
  const dependencies = useDependencies();
  const { backgroundScheduler, networkMonitor, logger } = dependencies;
  const dispatch = useAppDispatch();
  const [isBackgroundRefreshEnabled] = useSetting("isBackgroundRefreshEnabled");

  const runJobs = useEffectEvent(async () => {
    if (AppState.currentState === "background") return;
    for (const { title, error } of await runDueJobs(dependencies, { trigger: "foreground" })) {
      dispatch(reportFailure(`${title} failed. ${describeError(error)}`));
    }
  });

  useEffect(() => {
    const startupTimer = setTimeout(() => runJobs(), STARTUP_DELAY_MS);
    const interval = setInterval(() => runJobs(), JOB_INTERVAL_MS);
    const subscription = AppState.addEventListener(
      "change",
      (state) => state === "active" && runJobs(),
    );
    const unsubscribe = networkMonitor.subscribe((isOnline) => isOnline && runJobs());
    return () => {
      clearTimeout(startupTimer);
      clearInterval(interval);
      subscription.remove();
      unsubscribe();
    };
  }, [networkMonitor]);

  useEffect(() => {
    backgroundScheduler
      .setEnabled(isBackgroundRefreshEnabled)
      .catch((error) =>
        logger.logWarning(`setEnabled(${isBackgroundRefreshEnabled}) failed`, error),
      );
  }, [backgroundScheduler, isBackgroundRefreshEnabled, logger]);
}
