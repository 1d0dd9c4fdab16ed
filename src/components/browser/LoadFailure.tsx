import { useSavedCopyOpener } from "../../hooks/browser/useSavedCopyOpener";
import { useIsOnline } from "../../hooks/useIsOnline";
import { describeLoadFailure } from "../../services/browser/describeAddress";
import type { BrowserFailure } from "../../types/adapters/webViews";
import type { Item } from "../../types/items";
import { ActionButton } from "../ActionButton";
import { StatusMessage } from "../StatusMessage";

type LoadFailureProps = { failure: BrowserFailure; savedItem: Item | null; onRetry: () => void };

export function LoadFailure({ failure, savedItem, onRetry }: LoadFailureProps) {
  const openSavedCopy = useSavedCopyOpener(savedItem);
  const isOffline = !useIsOnline() && failure.cause === "unreachable";
  return (
    <StatusMessage
      icon={isOffline ? "cloud-offline-outline" : "alert-circle-outline"}
      title={isOffline ? "You're offline" : "Couldn't open this page"}
      message={
        isOffline
          ? "The page loads by itself when you're back online."
          : describeLoadFailure(failure)
      }
    >
      {openSavedCopy && <ActionButton label="Read saved copy" onPress={openSavedCopy} />}
      <ActionButton label="Retry" variant={openSavedCopy ? "tonal" : "filled"} onPress={onRetry} />
    </StatusMessage>
  );
}
