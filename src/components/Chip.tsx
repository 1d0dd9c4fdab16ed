import type { PropsWithChildren } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { RADIUS, SPACE, TOUCH_TARGET } from "../theme/tokens";
import { createStyleHook } from "../theme/useTheme";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";
import { Typography } from "./Typography";

type ChipProps = {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
};

export function Chip({
  label,
  onPress,
  isSelected,
  trailingIcon,
  accessibilityLabel = label,
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? "primary" : "textMuted";
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <Typography variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Typography>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
      </View>
    </Touchable>
  );
}

/** A line of chips that scrolls sideways from edge to edge. */
export function ChipRow({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    target: { minHeight: TOUCH_TARGET, maxWidth: 260, justifyContent: "center" },
    pill: {
      minHeight: 36,
      flexDirection: "row",
      alignItems: "center",
      gap: SPACE.xs,
      paddingHorizontal: 14,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.surfaceMuted,
    },
    selectedPill: { backgroundColor: colors.primaryContainer },
    label: { flexShrink: 1 },
    row: { flexGrow: 0, flexShrink: 0 },
    rowContent: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
  }),
);
