import { createContext } from "react";

import { useRequiredContext } from "./useRequiredContext";

export type Confirmation = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Defaults to true. */
  isDestructive?: boolean;
};

export const ConfirmationContext = createContext<
  ((confirmation: Confirmation) => Promise<boolean>) | null
>(null);

/** Returns a function that shows a dialog and resolves to whether the user confirmed. */
export function useConfirmation() {
  return useRequiredContext(ConfirmationContext, "OverlayProvider");
}

/** Returns a function that calls `onClose`, after asking if the form has unsaved input. */
export function useDiscardGuard<Args extends unknown[]>(
  hasUnsavedInput: boolean,
  onClose: (...args: Args) => void,
) {
  const askConfirmation = useConfirmation();
  return async function requestClose(...args: Args) {
    const canClose =
      !hasUnsavedInput ||
      (await askConfirmation({
        title: "Discard this?",
        message: "What you added hasn't been saved.",
        confirmLabel: "Discard",
        cancelLabel: "Keep editing",
      }));
    if (canClose) onClose(...args);
  };
}
