import { useItemActions } from "../../hooks/library/useItemActions";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useDependencies } from "../../hooks/useDependencies";
import { useIsOnline } from "../../hooks/useIsOnline";
import { refetchLink, retryLink } from "../../services/links/updateSavedCopy";
import type { Item } from "../../types/items";
import { LabeledButton } from "../LabeledButton";
import { StatusMessage } from "../StatusMessage";

const BROWSER_HINT = "If you can read it in the browser, choose “Update saved copy” there.";

/** Explains why the link `item` has no article, and offers the next step. */
export function MissingArticle({ item }: { item: Item }) {
  const { id: itemId, mediaPath, lastError } = item;
  const dependencies = useDependencies();
  const { openBrowser, openFile } = useItemActions(item);
  const isOnline = useIsOnline();
  // The queue does not fetch a page again once it is stored, even one without an article.
  const [retryFetch, isRetrying] = useAsyncAction(() =>
    item.fetchedAt === null ? retryLink(dependencies, itemId) : refetchLink(dependencies, itemId),
  );

  if (mediaPath) {
    return (
      <StatusMessage
        icon="document-outline"
        title="This link is a file"
        message="A copy is saved on this phone."
      >
        <LabeledButton label="Open file" onPress={openFile} />
      </StatusMessage>
    );
  }
  if (item.extractStatus !== "pending") {
    return (
      <StatusMessage
        icon="reader-outline"
        title="Couldn't extract article"
        message={`${lastError ?? "This page has no article text."} ${BROWSER_HINT}`}
      >
        <LabeledButton label="Open in browser" onPress={openBrowser} />
        <LabeledButton label="Retry" variant="tonal" isBusy={isRetrying} onPress={retryFetch} />
      </StatusMessage>
    );
  }
  if (!isOnline) {
    return (
      <StatusMessage
        icon="cloud-offline-outline"
        title="Waiting for a connection"
        message="The link is saved. Its article downloads by itself when you're back online."
      />
    );
  }
  return (
    <StatusMessage
      icon="cloud-download-outline"
      title="Getting the article…"
      message={
        lastError
          ? `${lastError} Tuckleaf will try again shortly.`
          : "It opens here as soon as it's ready."
      }
    >
      {lastError !== null && <LabeledButton label="Retry" onPress={retryFetch} />}
      <LabeledButton label="Open in browser" variant="tonal" onPress={openBrowser} />
    </StatusMessage>
  );
}
