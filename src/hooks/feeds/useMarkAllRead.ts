import { markAllRead, undoMarkAllRead } from "../../services/feeds/readState";
import { formatCount } from "../../services/format";
import type { FeedScope } from "../../types/feeds";
import { useAsyncAction } from "../useAsyncAction";
import { useDependencies } from "../useDependencies";
import { useErrorReporter } from "../useErrorReporter";
import { useToast } from "../useToast";

/** Returns an action that marks `scope` read, up to `latestRowId` if given, and offers Undo. */
export function useMarkAllRead(scope: FeedScope, latestRowId?: number) {
  const dependencies = useDependencies();
  const showToast = useToast();
  const reportError = useErrorReporter();
  const [markScopeRead] = useAsyncAction(async () => {
    const stories = await markAllRead(dependencies, { scope, latestRowId });
    if (stories.storyCount === 0) {
      showToast({ message: "Everything listed is already read" });
      return;
    }
    showToast({
      message: `Marked ${formatCount(stories.storyCount, "article")} as read`,
      action: {
        label: "Undo",
        onPress: () => undoMarkAllRead(dependencies, stories).catch(reportError),
      },
    });
  });
  return markScopeRead;
}
