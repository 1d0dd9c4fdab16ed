import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { DURATION_MS } from "../../theme/tokens";
import { createStyleHook } from "../../theme/useTheme";

type ReaderFooterProps = PropsWithChildren<{
  isHidden: boolean;
  height: number;
  onHeightChange: (height: number) => void;
}>;

export function ReaderFooter({ isHidden, height, onHeightChange, children }: ReaderFooterProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: withTiming(isHidden ? height : 0, { duration: DURATION_MS.medium }) },
    ],
  }));
  return (
    <Animated.View
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      style={[styles.footer, { paddingBottom: bottom }, slideStyle]}
    >
      {children}
    </Animated.View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    footer: {
      position: "absolute",
      left: 0,
      right: 0,
      bottom: 0,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colors.border,
      backgroundColor: colors.background,
    },
  }),
);
