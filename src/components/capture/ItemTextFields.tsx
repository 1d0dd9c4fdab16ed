import { useState } from "react";
import { StyleSheet } from "react-native";

import type { FieldErrors } from "../../hooks/useFormSubmit";
import type { EditableText } from "../../services/items/editItem";
import { MarkdownText } from "../MarkdownText";
import { SegmentedControl } from "../SegmentedControl";
import { Surface } from "../Surface";
import { TextField } from "../TextField";
import { UrlField } from "../UrlField";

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
  return (
    <UrlField
      label={label}
      placeholder="example.com/article"
      value={text.url}
      onChangeText={(url) => onChange({ url })}
      onSubmitEditing={onSubmit}
      error={errors.url}
    />
  );
}

export function NoteFields({ isTall, ...props }: TextFieldsProps & { isTall?: boolean }) {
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
          style={isTall && styles.tallInput}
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

const styles = StyleSheet.create({ tallInput: { minHeight: 300, maxHeight: 300 } });
