import { useState } from "react";

import { useDependencies } from "../../hooks/useDependencies";
import { useFormSubmit } from "../../hooks/useFormSubmit";
import { renameTag } from "../../services/tags/tags";
import type { Tag } from "../../types/items";
import { FormSheet } from "../overlays/FormSheet";
import { TextField } from "../TextField";

export function RenameTagSheet({ tag, onClose }: { tag: Tag; onClose: () => void }) {
  const dependencies = useDependencies();
  const [name, setName] = useState(tag.name);
  const form = useFormSubmit(() => renameTag(dependencies, tag.id, name).then(onClose));
  return (
    <FormSheet title="Rename tag" form={form} hasUnsavedInput={name !== tag.name} onClose={onClose}>
      <TextField
        label="Name"
        value={name}
        onChangeText={setName}
        onSubmitEditing={form.submitForm}
        error={form.errors.name}
        autoCapitalize="none"
        autoFocus
      />
    </FormSheet>
  );
}
