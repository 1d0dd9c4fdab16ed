import { useRef, useState } from "react";

import { useDependencies } from "./useDependencies";

const CRASH_LOOP_INTERVAL_MS = 10_000;

/**
 * Returns a `key` that remounts a web view after its renderer ended. A second termination soon after
 * the first calls `onCrashLoop` instead, since the document itself is then the likely cause.
 */
export function useRendererRecovery(onCrashLoop: () => void) {
  const { getNow } = useDependencies();
  const [viewKey, setViewKey] = useState(0);
  const lastTerminatedAt = useRef(-Infinity);

  function remountView() {
    setViewKey((key) => key + 1);
  }

  function handleTermination() {
    if (getNow() - lastTerminatedAt.current < CRASH_LOOP_INTERVAL_MS) onCrashLoop();
    else remountView();
    lastTerminatedAt.current = getNow();
  }

  return { viewKey, remountView, handleTermination };
}
