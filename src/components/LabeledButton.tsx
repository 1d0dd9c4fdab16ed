import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { RADIUS, SPACE, TOUCH_TARGET } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";
import { Typography } from "./Typography";

const VARIANT_COLORS = {
  filled: { background: "primary", foreground: "onPrimary" },
  tonal: { background: "primaryContainer", foreground: "primary" },
  plain: { background: null, foreground: "primary" },
  danger: { background: "danger", foreground: "onPrimary" },
} as const;

type LabeledButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  /** For screen readers, when `label` alone is ambiguous. */
  accessibilityLabel?: string;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function LabeledButton({
  label,
  onPress,
  variant = "filled",
  icon,
  accessibilityLabel = label,
  isCompact,
  isDisabled,
  isBusy,
  style,
}: LabeledButtonProps) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {!isBusy && icon && <Icon name={icon} size={19} color={foreground} />}
      <Typography variant={isCompact ? "label" : "action"} color={foreground} style={styles.label}>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.md,
  },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: SPACE.md },
  label: { flexShrink: 1, textAlign: "center" },
});
