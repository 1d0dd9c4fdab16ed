import { useLayoutEffect } from "react";
import { useDebouncedCallback } from "use-debounce";

import { useAppStateChange } from "./useAppStateChange";
import { useErrorReporter } from "./useErrorReporter";

const SAVE_DELAY_MS = 400;
const MAX_SAVE_DELAY_MS = 2000;

/** Debounces `saveValue`. A waiting value is saved at once on unmount and when the app is left. */
export function useAutosave<Value>(
  saveValue: (value: Value) => Promise<unknown>,
): (value: Value) => void {
  const reportError = useErrorReporter();
  const scheduleSave = useDebouncedCallback(
    (value: Value) => void saveValue(value).catch(reportError),
    SAVE_DELAY_MS,
    { maxWait: MAX_SAVE_DELAY_MS },
  );
  // Android pauses JavaScript timers in the background.
  useAppStateChange(() => scheduleSave.flush());
  useLayoutEffect(() => () => scheduleSave.flush(), [scheduleSave]);
  return scheduleSave;
}
