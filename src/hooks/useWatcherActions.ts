import { formatCount } from "../services/format";
import { getDomain } from "../services/links/webUrls";
import { checkWatcher } from "../services/watchers/checkWatcher";
import { deleteWatcher, resumeWatcher } from "../services/watchers/watchers";
import type { Watcher } from "../types/watchers";
import { useAsyncAction } from "./useAsyncAction";
import { useConfirmation } from "./useConfirmation";
import { useDependencies } from "./useDependencies";
import { useToast } from "./useToast";

export function useWatcherActions({ id, url }: Watcher) {
  const dependencies = useDependencies();
  const askConfirmation = useConfirmation();
  const showToast = useToast();

  const [runResume] = useAsyncAction(() => resumeWatcher(dependencies, id));
  const [runCheck, isChecking] = useAsyncAction(async () => {
    const { lastError, newLinkCount } = await checkWatcher(dependencies, id);
    const outcome =
      newLinkCount > 0 ? `Saved ${formatCount(newLinkCount, "new link")}` : "No new links";
    showToast({ message: lastError ? "The check failed" : outcome });
  });
  const [confirmDeletion] = useAsyncAction(async () => {
    const isConfirmed = await askConfirmation({
      title: `Stop watching ${getDomain(url)}?`,
      message: "The links that it found stay in your library.",
      confirmLabel: "Delete watcher",
    });
    if (isConfirmed) await deleteWatcher(dependencies, id);
  });

  return { runCheck, isChecking, runResume, confirmDeletion };
}
