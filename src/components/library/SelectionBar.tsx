import { useState } from "react";
import { StyleSheet } from "react-native";
import Animated, { SlideInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useBulkActions } from "../../hooks/library/useBulkActions";
import { BOTTOM_BAR_HEIGHT, DURATION_MS, SPACE } from "../../theme/tokens";
import { createStyleHook } from "../../theme/useTheme";
import { CollectionPickerSheet } from "../collections/CollectionPickerSheet";
import { Icon } from "../Icon";
import { TagsFormSheet } from "../tags/TagsFormSheet";
import { Touchable } from "../Touchable";
import { Typography } from "../Typography";

export function SelectionBar({
  itemIds,
  onComplete,
}: {
  itemIds: string[];
  onComplete: () => void;
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [openSheet, setOpenSheet] = useState<"move" | "tag" | null>(null);
  const { moveSelection, tagSelection, favoriteSelection, deleteSelection } = useBulkActions(
    itemIds,
    onComplete,
  );
  const closeSheet = () => setOpenSheet(null);
  const actions = [
    {
      label: "Move to Collection",
      icon: "albums-outline",
      color: "primary",
      onPress: () => setOpenSheet("move"),
    },
    {
      label: "Add Tag",
      icon: "pricetag-outline",
      color: "primary",
      onPress: () => setOpenSheet("tag"),
    },
    { label: "Favorite", icon: "heart-outline", color: "primary", onPress: favoriteSelection },
    { label: "Delete", icon: "trash-outline", color: "danger", onPress: deleteSelection },
  ] as const;

  return (
    <Animated.View
      role="toolbar"
      entering={SlideInDown.duration(DURATION_MS.medium)}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {actions.map(({ label, icon, color, onPress }) => (
        <Touchable
          key={label}
          aria-label={label}
          disabled={itemIds.length === 0}
          onPress={() => onPress()}
          style={styles.action}
        >
          <Icon name={icon} size={24} color={color} />
          <Typography variant="tab" color={color} numberOfLines={1}>
            {label}
          </Typography>
        </Touchable>
      ))}
      {openSheet === "move" && (
        <CollectionPickerSheet
          title="Move to Collection"
          onSelect={moveSelection}
          onClose={closeSheet}
        />
      )}
      {openSheet === "tag" && (
        <TagsFormSheet title="Add Tag" onSubmit={tagSelection} onClose={closeSheet} />
      )}
    </Animated.View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    bar: {
      flexDirection: "row",
      paddingHorizontal: SPACE.xs,
      borderTopWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    action: {
      flexGrow: 1,
      height: BOTTOM_BAR_HEIGHT,
      alignItems: "center",
      justifyContent: "center",
      gap: 2,
    },
  }),
);
