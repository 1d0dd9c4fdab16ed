import { LinearGradient } from "expo-linear-gradient";
import { useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { useTheme } from "../../theme/useTheme";

const SWEEP_DURATION_MS = 1400;

/** A band of light that sweeps across its parent, which must clip its content. */
export function Shimmer() {
  const { colors } = useTheme();
  const offsetPercent = useSharedValue(-100);
  const sweepStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${offsetPercent.get()}%` as const }],
  }));
  useEffect(
    () => offsetPercent.set(withRepeat(withTiming(100, { duration: SWEEP_DURATION_MS }), -1)),
    [offsetPercent],
  );
  const transparent = `${colors.surface}00`;
  return (
    <Animated.View style={[StyleSheet.absoluteFill, sweepStyle]}>
      <LinearGradient
        colors={[transparent, `${colors.surface}B0`, transparent]}
        start={[0, 0]}
        end={[1, 0]}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}
