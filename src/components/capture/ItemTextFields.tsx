import { useState } from "react";

import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useDependencies } from "../../hooks/useDependencies";
import type { FieldErrors } from "../../hooks/useFormSubmit";
import { useToast } from "../../hooks/useToast";
import type { EditableText } from "../../services/items/editItem";
import { findUrls } from "../../services/links/findUrls";
import { ActionButton } from "../ActionButton";
import { MarkdownText } from "../MarkdownText";
import { SegmentedControl } from "../SegmentedControl";
import { Surface } from "../Surface";
import { TextField, URL_INPUT_PROPS } from "../TextField";

const NOTE_MODES = [
  { value: false, label: "Write" },
  { value: true, label: "Preview" },
];

/** The Capture sheet, the share form and the Edit screen are composed of these fields. */
export type TextFieldsProps = {
  text: EditableText;
  errors: FieldErrors;
  onChange: (changes: Partial<EditableText>) => void;
};

export function TitleField({
  text,
  errors,
  onChange,
  placeholder,
}: TextFieldsProps & { placeholder?: string }) {
  return (
    <TextField
      label="Title"
      placeholder={placeholder}
      value={text.title}
      onChangeText={(title) => onChange({ title })}
      error={errors.title}
    />
  );
}

export function AddressField({
  text,
  errors,
  onChange,
  label = "Address",
  onSubmit,
}: TextFieldsProps & { label?: string; onSubmit?: () => void }) {
  const { clipboard } = useDependencies();
  const showToast = useToast();
  const [pasteAddress] = useAsyncAction(async () => {
    const copiedText = (await clipboard.readText()).trim();
    if (copiedText === "") showToast({ message: "Nothing to paste" });
    else onChange({ url: findUrls(copiedText)[0] ?? copiedText });
  });
  return (
    <TextField
      label={label}
      placeholder="example.com/article"
      value={text.url}
      onChangeText={(url) => onChange({ url })}
      onSubmitEditing={onSubmit}
      error={errors.url}
      trailing={<ActionButton label="Paste" variant="plain" isCompact onPress={pasteAddress} />}
      {...URL_INPUT_PROPS}
    />
  );
}

export function NoteFields(props: TextFieldsProps) {
  const { text, onChange } = props;
  const [isPreviewing, setIsPreviewing] = useState(false);
  const hasBody = text.body.trim() !== "";
  return (
    <>
      <TitleField {...props} />
      {isPreviewing && hasBody ? (
        <Surface isPadded>
          <MarkdownText markdown={text.body} />
        </Surface>
      ) : (
        <TextField
          label="Text"
          placeholder="Markdown works here"
          multiline
          value={text.body}
          onChangeText={(body) => onChange({ body })}
        />
      )}
      {hasBody && (
        <SegmentedControl
          label="Note view"
          options={NOTE_MODES}
          value={isPreviewing}
          onChange={setIsPreviewing}
        />
      )}
    </>
  );
}

export function QuoteFields(props: TextFieldsProps) {
  const { text, errors, onChange } = props;
  return (
    <>
      <TextField
        label="Quote text"
        multiline
        value={text.body}
        onChangeText={(body) => onChange({ body })}
        error={errors.body}
      />
      <TextField
        label="Source (optional)"
        placeholder="Author or book"
        value={text.source}
        onChangeText={(source) => onChange({ source })}
      />
      <AddressField {...props} label="Address (optional)" />
    </>
  );
}
