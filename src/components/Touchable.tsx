import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";

import { SPRING } from "../theme/tokens";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export type TouchableProps = Omit<PressableProps, "style" | "onPressIn" | "onPressOut"> & {
  style?: StyleProp<ViewStyle>;
  /** The scale while pressed. A full-width row passes 1, and only dims. */
  pressedScale?: number;
};

/** The base of every control: a button that shrinks and dims while it is pressed. */
export function Touchable({ style, pressedScale = 0.97, ...props }: TouchableProps) {
  const pressProgress = useSharedValue(0);
  const restingOpacity = props.disabled ? 0.45 : 1;
  const pressStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity - 0.25 * pressProgress.get(),
    transform: [{ scale: 1 - (1 - pressedScale) * pressProgress.get() }],
  }));
  return (
    <AnimatedPressable
      role="button"
      {...props}
      onPressIn={() => pressProgress.set(withSpring(1, SPRING))}
      onPressOut={() => pressProgress.set(withSpring(0, SPRING))}
      style={[style, pressStyle]}
    />
  );
}
