import { type PropsWithChildren, useCallback, useState } from "react";

import { type Confirmation, ConfirmationContext } from "../../hooks/useConfirmation";
import { LabeledButton } from "../LabeledButton";
import { Dialog } from "./Dialog";
import { OverlayHost } from "./OverlayHost";

type PendingConfirmation = Confirmation & { resolve: (isConfirmed: boolean) => void };

/** Hosts overlays, and lets screens and sheets alike ask for a confirmation. */
export function OverlayProvider({ children }: PropsWithChildren) {
  const [pending, setPending] = useState<PendingConfirmation | null>(null);
  const askConfirmation = useCallback(
    (confirmation: Confirmation) =>
      new Promise<boolean>((resolve) => setPending({ ...confirmation, resolve })),
    [],
  );

  function submitAnswer(isConfirmed: boolean) {
    setPending(null);
    pending?.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext value={askConfirmation}>
      <OverlayHost>
        {children}
        {pending && (
          <Dialog
            title={pending.title}
            message={pending.message}
            onClose={() => submitAnswer(false)}
          >
            <LabeledButton
              label={pending.confirmLabel}
              variant={pending.isDestructive === false ? "filled" : "danger"}
              onPress={() => submitAnswer(true)}
            />
            <LabeledButton
              label={pending.cancelLabel ?? "Cancel"}
              variant="plain"
              onPress={() => submitAnswer(false)}
            />
          </Dialog>
        )}
      </OverlayHost>
    </ConfirmationContext>
  );
}
