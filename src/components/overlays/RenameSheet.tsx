import { useState } from "react";

import { useFormSubmit } from "../../hooks/useFormSubmit";
import { TextField } from "../TextField";
import { FormSheet } from "./FormSheet";

type RenameSheetProps = {
  title: string;
  currentName: string;
  onRename: (name: string) => Promise<unknown>;
  onClose: () => void;
};

export function RenameSheet({ title, currentName, onRename, onClose }: RenameSheetProps) {
  const [name, setName] = useState(currentName);
  const form = useFormSubmit([name], () => onRename(name).then(onClose));
  return (
    <FormSheet title={title} form={form} hasUnsavedInput={name !== currentName} onClose={onClose}>
      <TextField
        label="Name"
        value={name}
        onChangeText={setName}
        onSubmitEditing={form.submitForm}
        error={form.errors.name}
        autoFocus
      />
    </FormSheet>
  );
}
