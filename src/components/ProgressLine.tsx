import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { type ColorName, DURATION_MS } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";

type ProgressLineProps = { label: string; progress: number; color?: ColorName; hasTrack?: boolean };

/** `progress` is between 0 and 1. */
export function ProgressLine({
  label,
  progress,
  color = "primary",
  hasTrack = true,
}: ProgressLineProps) {
  const { colors } = useTheme();
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: withTiming(progress, { duration: DURATION_MS.short }) }],
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={hasTrack && { backgroundColor: colors.border }}
    >
      <Animated.View style={[styles.fill, { backgroundColor: colors[color] }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { height: 3, transformOrigin: "left" } });
