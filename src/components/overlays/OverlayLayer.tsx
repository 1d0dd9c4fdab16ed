import { BlurView } from "expo-blur";
import { createContext, type ReactNode, type RefObject, useEffect } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { useReanimatedKeyboardAnimation } from "react-native-keyboard-controller";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useHardwareBack } from "../../hooks/useHardwareBack";
import { DURATION_MS, PALETTES, SPACE, SPRING, type ThemeName } from "../../theme/tokens";
import { ThemeScope } from "../../theme/useTheme";

export type OverlayEntry = {
  id: string;
  content: ReactNode;
  onClose: () => void;
  themeName: ThemeName;
  hasScrim: boolean;
  isClosing: boolean;
};

/** Goes from 0 to 1 as the overlay opens, and back as it closes. */
export const OverlayProgressContext = createContext<SharedValue<number> | null>(null);

type OverlayLayerProps = {
  entry: OverlayEntry;
  isTopmost: boolean;
  blurTarget: RefObject<View | null>;
  onClosed: (id: string) => void;
};

export function OverlayLayer({ entry, isTopmost, blurTarget, onClosed }: OverlayLayerProps) {
  const { id, content, onClose, themeName, isClosing, hasScrim } = entry;
  const insets = useSafeAreaInsets();
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const progress = useSharedValue(0);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const keyboardStyle = useAnimatedStyle(() => ({ marginBottom: -keyboardOffset.value }));
  useHardwareBack(isTopmost, onClose);

  useEffect(() => {
    if (!isClosing) return progress.set(withSpring(1, SPRING));
    progress.set(withTiming(0, { duration: DURATION_MS.medium }));
    const timer = setTimeout(() => onClosed(id), DURATION_MS.medium);
    return () => clearTimeout(timer);
  }, [id, isClosing, onClosed, progress]);

  return (
    <View
      aria-hidden={!isTopmost}
      style={[StyleSheet.absoluteFill, styles.layer, isClosing && styles.closingLayer]}
    >
      {hasScrim && (
        <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
          <BlurView
            intensity={24}
            blurTarget={blurTarget}
            blurMethod="dimezisBlurViewSdk31Plus"
            style={StyleSheet.absoluteFill}
          />
          <View style={[StyleSheet.absoluteFill, { backgroundColor: PALETTES[themeName].scrim }]} />
        </Animated.View>
      )}
      <Pressable
        accessible={false}
        focusable={false}
        onPress={() => onClose()}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[styles.content, { marginTop: insets.top + SPACE.md }, keyboardStyle]}
      >
        <ThemeScope value={themeName}>
          <OverlayProgressContext value={progress}>{content}</OverlayProgressContext>
        </ThemeScope>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { overflow: "hidden" },
  // "box-only" absorbs the second tap of a double tap, which would otherwise reach the screen.
  closingLayer: { pointerEvents: "box-only" },
  content: { flex: 1, pointerEvents: "box-none" },
});
