import { useState } from "react";
import { useThrottledCallback } from "use-debounce";

import { describeRefresh } from "../../services/feeds/feedLabels";
import { refreshDueFeeds, refreshFeeds } from "../../services/feeds/refreshFeeds";
import type { FeedProgress, FeedScope } from "../../types/feeds";
import { useAsyncAction } from "../useAsyncAction";
import { useDependencies } from "../useDependencies";
import { useToast } from "../useToast";

// Each update renders the screen, and a refresh can finish dozens of feeds a second.
const PROGRESS_INTERVAL_MS = 300;

/** `progress` is null unless one of the two returned actions is running. */
export function useFeedRefresh(scope: FeedScope) {
  const dependencies = useDependencies();
  const showToast = useToast();
  const [progress, setProgress] = useState<FeedProgress | null>(null);
  const reportProgress = useThrottledCallback(setProgress, PROGRESS_INTERVAL_MS);

  function clearProgress() {
    reportProgress.cancel();
    setProgress(null);
  }

  const [refreshScope] = useAsyncAction(async () => {
    const report = await refreshFeeds(dependencies, scope, reportProgress).finally(clearProgress);
    showToast({ message: describeRefresh(report) });
  });
  const [refreshDue] = useAsyncAction(() =>
    refreshDueFeeds(dependencies, undefined, reportProgress).finally(clearProgress),
  );
  return { progress, refreshScope, refreshDue };
}
