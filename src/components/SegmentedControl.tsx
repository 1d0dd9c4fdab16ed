import { StyleSheet, View } from "react-native";

import { RADIUS, SPACE, TOUCH_TARGET } from "../theme/tokens";
import { createStyleHook } from "../theme/useTheme";
import { Touchable } from "./Touchable";
import { Typography } from "./Typography";

type SegmentedControlProps<Value> = {
  /** For screen readers; it is not shown. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <Typography
              variant="label"
              color={isSelected ? "primary" : "textMuted"}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {option.label}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    track: { flexDirection: "row", borderRadius: RADIUS.md, backgroundColor: colors.surfaceMuted },
    segment: {
      flex: 1,
      minHeight: TOUCH_TARGET,
      alignItems: "center",
      justifyContent: "center",
      paddingHorizontal: SPACE.xs,
      borderRadius: RADIUS.md,
      borderWidth: 3,
      borderColor: colors.surfaceMuted,
    },
    selectedSegment: { backgroundColor: colors.surface },
  }),
);
