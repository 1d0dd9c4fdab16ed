import { useEffect, useState } from "react";

import { MINUTE_MS } from "../../services/limits";
import { useAppStateChange } from "../useAppStateChange";
import { useDependencies } from "../useDependencies";

/** Returns the time to the minute, for text such as "5 min ago" that stays on screen. */
export function useCurrentTime(): number {
  const { getNow } = useDependencies();
  const [now, setNow] = useState(getNow);
  useAppStateChange(() => setNow(getNow()));
  useEffect(() => {
    const interval = setInterval(() => setNow(getNow()), MINUTE_MS);
    return () => clearInterval(interval);
  }, [getNow]);
  return now;
}
