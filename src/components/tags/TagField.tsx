import { useState } from "react";

import { describeError } from "../../services/describeError";
import {
  completeTagNames,
  parseTagInput,
  TAG_SEPARATOR_PATTERN,
  type TagInput,
} from "../../services/tags/tagInput";
import { useListTagsQuery } from "../../store/libraryApi";
import { LabeledButton } from "../LabeledButton";
import { Chip } from "../Chip";
import { Row } from "../Flex";
import { TextField } from "../TextField";
import { SPACE } from "../../theme/tokens";

type TagFieldProps = { input: TagInput; onChange: (input: TagInput) => void; error?: string };

/** A comma, Return or Add confirms the typed tag. Existing tags are offered under the field. */
export function TagField({ input, onChange, error }: TagFieldProps) {
  const { names, text } = input;
  const { data: tags = [] } = useListTagsQuery();
  const [nameError, setNameError] = useState<string>();
  const completions = completeTagNames(tags, input);

  function confirmText(confirmedText: string) {
    try {
      onChange({ names: parseTagInput({ names, text: confirmedText }), text: "" });
    } catch (parseError) {
      setNameError(describeError(parseError));
      onChange({ names, text: confirmedText });
    }
  }

  function changeText(newText: string) {
    setNameError(undefined);
    if (TAG_SEPARATOR_PATTERN.test(newText)) confirmText(newText);
    else onChange({ names, text: newText });
  }

  return (
    <TextField
      label="Tags"
      placeholder="Add a tag"
      value={text}
      error={nameError ?? error}
      onChangeText={changeText}
      onSubmitEditing={() => confirmText(text)}
      submitBehavior="submit"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        text.trim() !== "" && (
          <LabeledButton
            label="Add"
            accessibilityLabel="Add this tag"
            variant="plain"
            isCompact
            onPress={() => confirmText(text)}
          />
        )
      }
      accessory={
        names.length + completions.length > 0 && (
          <Row isWrapping style={{ columnGap: SPACE.sm }}>
            {names.map((name) => (
              <Chip
                key={name}
                label={name}
                accessibilityLabel={`Remove tag ${name}`}
                trailingIcon="close"
                isSelected
                onPress={() => onChange({ names: names.filter((other) => other !== name), text })}
              />
            ))}
            {completions.map((name) => (
              <Chip
                key={name}
                label={name}
                accessibilityLabel={`Add tag ${name}`}
                trailingIcon="add"
                onPress={() => onChange({ names: [...names, name], text: "" })}
              />
            ))}
          </Row>
        )
      }
    />
  );
}
