import type { PropsWithChildren, ReactNode } from "react";

import { useDiscardGuard } from "../../hooks/useConfirmation";
import { LabeledButton } from "../LabeledButton";
import { BottomSheet } from "./BottomSheet";

type FormSheetProps = PropsWithChildren<{
  title: string;
  header?: ReactNode;
  form: { submitForm: () => void; isSubmitting: boolean };
  submitLabel?: string;
  hasUnsavedInput: boolean;
  onClose: () => void;
}>;

/** A sheet with a submit button, which asks before it closes with unsaved input. */
export function FormSheet({
  form,
  submitLabel = "Save",
  hasUnsavedInput,
  onClose,
  ...props
}: FormSheetProps) {
  const requestClose = useDiscardGuard(hasUnsavedInput, onClose);
  return (
    <BottomSheet
      {...props}
      onClose={() => !form.isSubmitting && requestClose()}
      footer={
        <LabeledButton label={submitLabel} isBusy={form.isSubmitting} onPress={form.submitForm} />
      }
    />
  );
}
