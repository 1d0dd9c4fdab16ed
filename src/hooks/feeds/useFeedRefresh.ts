import { useState } from "react";

import { describeRefresh } from "../../services/feeds/feedLabels";
import { refreshDueFeeds, refreshFeeds } from "../../services/feeds/refreshFeeds";
import type { FeedProgress, FeedScope } from "../../types/feeds";
import { useAsyncAction } from "../useAsyncAction";
import { useDependencies } from "../useDependencies";
import { useToast } from "../useToast";

/** `progress` is null unless one of the two returned actions is running. */
export function useFeedRefresh(scope: FeedScope) {
  const dependencies = useDependencies();
  const showToast = useToast();
  const [progress, setProgress] = useState<FeedProgress | null>(null);
  const clearProgress = () => setProgress(null);

  const [refreshScope] = useAsyncAction(async () => {
    const report = await refreshFeeds(dependencies, scope, setProgress).finally(clearProgress);
    showToast({ message: describeRefresh(report) });
  });
  const [refreshDue] = useAsyncAction(() =>
    refreshDueFeeds(dependencies, undefined, setProgress).finally(clearProgress),
  );
  return { progress, refreshScope, refreshDue };
}
