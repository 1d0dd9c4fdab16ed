import type { BrowserSession } from "../../hooks/browser/useBrowserSession";
import { useSavedCopyOpener } from "../../hooks/browser/useSavedCopyOpener";
import { useTextActions } from "../../hooks/reader/useTextActions";
import { useIsOnline } from "../../hooks/useIsOnline";
import { describeLoadFailure } from "../../services/browser/describeAddress";
import type { Item } from "../../types/items";
import { LabeledButton } from "../LabeledButton";
import { StatusMessage } from "../StatusMessage";

const OFFLINE_STATUS = {
  icon: "cloud-offline-outline",
  title: "You're offline",
  message: "The page loads when you reconnect.",
} as const;

/** Covers the web view when a load has ended without a page. */
export function LoadFailure({
  session,
  savedItem,
}: {
  session: BrowserSession;
  savedItem: Item | null;
}) {
  const { url, failure, reloadPage } = session;
  const openSavedCopy = useSavedCopyOpener(savedItem);
  const { openExternally } = useTextActions();
  const isOffline = !useIsOnline() && failure?.cause === "unreachable";
  const errorStatus = {
    icon: "alert-circle-outline",
    title: "Couldn't open this page",
    message: failure
      ? describeLoadFailure(failure)
      : "Loading was stopped, or this address is a file.",
  } as const;
  return (
    <StatusMessage {...(isOffline ? OFFLINE_STATUS : errorStatus)}>
      {openSavedCopy && <LabeledButton label="Read saved copy" onPress={openSavedCopy} />}
      <LabeledButton
        label="Retry"
        variant={openSavedCopy ? "tonal" : "filled"}
        onPress={reloadPage}
      />
      {!isOffline && (
        <LabeledButton
          label="Open externally"
          variant="plain"
          onPress={() => openExternally(url)}
        />
      )}
    </StatusMessage>
  );
}
