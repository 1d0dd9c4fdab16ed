import { useRef, useState } from "react";

import { useErrorReporter } from "./useErrorReporter";

/**
 * Returns `[runAction, isRunning]`. A call during a run is ignored, so a double tap acts once.
 * A failure goes to `onError`, or else to a toast.
 */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  onError?: (error: unknown) => void,
) {
  const reportError = useErrorReporter();
  const [isRunning, setIsRunning] = useState(false);
  // State alone would miss a second tap that arrives before the next render.
  const isLocked = useRef(false);

  async function runAction(...args: Args): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      (onError ?? reportError)(error);
    }
    isLocked.current = false;
    setIsRunning(false);
  }

  return [runAction, isRunning] as const;
}
