import { useState } from "react";
import { StyleSheet } from "react-native";

import { useDependencies } from "../../hooks/useDependencies";
import { useFormSubmit } from "../../hooks/useFormSubmit";
import {
  COLLECTION_COLORS,
  createCollection,
  editCollection,
} from "../../services/collections/collections";
import { RADIUS, TOUCH_TARGET } from "../../theme/tokens";
import type { Collection } from "../../types/items";
import { Row } from "../Flex";
import { FormSheet } from "../overlays/FormSheet";
import { LabeledControl, TextField } from "../TextField";
import { Touchable } from "../Touchable";
import { ColorDot } from "./ColorDot";

type CollectionFormSheetProps = {
  /** The collection to edit. Without it, the sheet creates one. */
  collection?: Collection;
  onCreated?: (collection: Collection) => void;
  onClose: () => void;
};

export function CollectionFormSheet({ collection, onCreated, onClose }: CollectionFormSheetProps) {
  const dependencies = useDependencies();
  const initialName = collection?.name ?? "";
  const initialColor = collection?.color ?? COLLECTION_COLORS[0].value;
  const [name, setName] = useState(initialName);
  const [color, setColor] = useState(initialColor);
  const form = useFormSubmit([name], async () => {
    if (collection) {
      await editCollection(dependencies, collection.id, { name, color });
    } else {
      const created = await createCollection(dependencies, { name, color });
      onCreated?.(created);
    }
    onClose();
  });

  return (
    <FormSheet
      title={collection ? "Edit collection" : "New collection"}
      submitLabel={collection ? "Save" : "Create"}
      form={form}
      hasUnsavedInput={name !== initialName || color !== initialColor}
      onClose={onClose}
    >
      <TextField
        label="Name"
        value={name}
        onChangeText={setName}
        onSubmitEditing={form.submitForm}
        error={form.errors.name}
        autoFocus={!collection}
      />
      <LabeledControl label="Color">
        <Row role="radiogroup" isWrapping>
          {COLLECTION_COLORS.map((option) => (
            <Touchable
              key={option.value}
              role="radio"
              aria-label={option.name}
              aria-checked={option.value === color}
              onPress={() => setColor(option.value)}
              style={[styles.swatch, option.value === color && { borderColor: color }]}
            >
              <ColorDot color={option.value} size={32} />
            </Touchable>
          ))}
        </Row>
      </LabeledControl>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: "transparent",
  },
});
