import { StyleSheet, View } from "react-native";

import { RADIUS, SPACE } from "../../theme/tokens";
import { createStyleHook } from "../../theme/useTheme";
import { ITEM_TYPES, type ItemType } from "../../types/items";
import { Icon } from "../Icon";
import { ITEM_TYPE_DISPLAY } from "../library/itemPresentation";
import { Touchable } from "../Touchable";
import { Typography } from "../Typography";

export function CaptureTabs({
  value,
  onChange,
}: {
  value: ItemType;
  onChange: (type: ItemType) => void;
}) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {ITEM_TYPES.map((type) => {
        const { label, icon } = ITEM_TYPE_DISPLAY[type];
        const color = type === value ? "primary" : "textMuted";
        return (
          <Touchable
            key={type}
            role="tab"
            aria-label={label}
            aria-selected={type === value}
            onPress={() => onChange(type)}
            style={[styles.tab, type === value && styles.selectedTab]}
          >
            <Icon name={icon} color={color} />
            <Typography variant="tab" color={color}>
              {label}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    tabs: { flexDirection: "row", paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
    tab: {
      flex: 1,
      alignItems: "center",
      gap: 2,
      paddingVertical: SPACE.sm,
      borderRadius: RADIUS.md,
    },
    selectedTab: { backgroundColor: colors.primaryContainer },
  }),
);
