import { useState } from "react";

import { useFormSubmit } from "../../hooks/useFormSubmit";
import { parseTagInput } from "../../services/tags/tagInput";
import { FormSheet } from "../overlays/FormSheet";
import { TagField } from "./TagField";

type TagsFormSheetProps = {
  title: string;
  initialNames?: string[];
  onSubmit: (tagNames: string[]) => Promise<void>;
  onClose: () => void;
};

export function TagsFormSheet({ title, initialNames = [], onSubmit, onClose }: TagsFormSheetProps) {
  const [input, setInput] = useState({ names: initialNames, text: "" });
  const form = useFormSubmit([input], async () => {
    await onSubmit(parseTagInput(input));
    onClose();
  });
  const hasUnsavedInput = input.text !== "" || input.names.join() !== initialNames.join();
  return (
    <FormSheet title={title} form={form} hasUnsavedInput={hasUnsavedInput} onClose={onClose}>
      <TagField input={input} onChange={setInput} error={form.errors.name} />
    </FormSheet>
  );
}
