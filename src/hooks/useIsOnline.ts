import { useEffect, useState } from "react";

import { useDependencies } from "./useDependencies";

export function useIsOnline(): boolean {
  const { networkMonitor } = useDependencies();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => {
    void networkMonitor.isOnline().then(setIsOnline);
    return networkMonitor.subscribe(setIsOnline);
  }, [networkMonitor]);
  return isOnline;
}
