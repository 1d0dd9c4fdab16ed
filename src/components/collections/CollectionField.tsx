import { useState } from "react";
import { StyleSheet } from "react-native";

import { useCollection } from "../../hooks/library/useCollection";
import { RADIUS, SPACE } from "../../theme/tokens";
import { createStyleHook } from "../../theme/useTheme";
import { Icon } from "../Icon";
import { LabeledControl } from "../TextField";
import { Touchable } from "../Touchable";
import { Typography } from "../Typography";
import { CollectionPickerSheet } from "./CollectionPickerSheet";
import { ColorDot } from "./ColorDot";

type CollectionFieldProps = {
  collectionId: string | null;
  onChange: (collectionId: string | null) => void;
};

export function CollectionField({ collectionId, onChange }: CollectionFieldProps) {
  const styles = useStyles();
  const collection = useCollection(collectionId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const name = collection?.name ?? "None";
  return (
    <LabeledControl label="Collection">
      <Touchable
        aria-label={`Collection: ${name}`}
        onPress={() => setIsPickerOpen(true)}
        pressedScale={1}
        style={styles.field}
      >
        {collection && <ColorDot color={collection.color} />}
        <Typography color={collection ? "text" : "textMuted"} numberOfLines={1} style={styles.name}>
          {name}
        </Typography>
        <Icon name="chevron-down" size={18} />
      </Touchable>
      {isPickerOpen && (
        <CollectionPickerSheet
          title="Collection"
          selectedId={collectionId}
          onSelect={(selected) => onChange(selected?.id ?? null)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </LabeledControl>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    field: {
      minHeight: 50,
      flexDirection: "row",
      alignItems: "center",
      gap: SPACE.sm,
      paddingHorizontal: 14,
      borderRadius: RADIUS.md,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    name: { flex: 1 },
  }),
);
