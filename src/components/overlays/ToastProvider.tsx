import { type PropsWithChildren, useCallback, useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import Animated, {
  Easing,
  FadeInDown,
  FadeOut,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { type Toast, ToastContext } from "../../hooks/useToast";
import { useAppSelector } from "../../store/createStore";
import { DURATION_MS, RADIUS, SPACE } from "../../theme/tokens";
import { createStyleHook, ThemeScope, useTheme } from "../../theme/useTheme";
import { LabeledButton } from "../LabeledButton";
import { Typography } from "../Typography";

const SHORT_TOAST_MS = 2500;
const LONG_TOAST_MS = 5000;
const MAX_SHORT_MESSAGE_LENGTH = 32;
// Clears the tab bar with its raised button, and the browser's toolbar.
const BOTTOM_OFFSET = 88;

export function ToastProvider({ children }: PropsWithChildren) {
  const [current, setCurrent] = useState<{ toast: Toast; key: number } | null>(null);
  const showToast = useCallback(
    (toast: Toast) => setCurrent((previous) => ({ toast, key: (previous?.key ?? 0) + 1 })),
    [],
  );
  const hideToast = useCallback(() => setCurrent(null), []);
  const inverseTheme = useTheme().name === "dark" ? "light" : "dark";
  return (
    <ToastContext value={showToast}>
      {children}
      <ThemeScope value={inverseTheme}>
        {current && <ToastView key={current.key} toast={current.toast} onHide={hideToast} />}
      </ThemeScope>
    </ToastContext>
  );
}

function ToastView({ toast: { message, action }, onHide }: { toast: Toast; onHide: () => void }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const durationMs =
    action || message.length > MAX_SHORT_MESSAGE_LENGTH ? LONG_TOAST_MS : SHORT_TOAST_MS;
  const remainingFraction = useSharedValue(1);
  const timerStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: remainingFraction.get() }] }));
  const isOverlayOpen = useAppSelector((state) => state.session.isOverlayOpen);
  const position = isOverlayOpen
    ? { top: insets.top + SPACE.sm }
    : { bottom: Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET };

  useAnnouncement(message);
  useEffect(() => {
    // The remaining time is information, so Reduce Motion does not skip it.
    remainingFraction.set(
      withTiming(0, {
        duration: durationMs,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
    const timer = setTimeout(onHide, durationMs);
    return () => clearTimeout(timer);
  }, [message, durationMs, onHide, remainingFraction]);

  return (
    <Animated.View
      entering={FadeInDown.duration(DURATION_MS.medium)}
      exiting={FadeOut.duration(DURATION_MS.short)}
      style={[styles.toast, !action && styles.passiveToast, position]}
    >
      <Typography role="status" style={styles.message}>
        {message}
      </Typography>
      {action && (
        <>
          <LabeledButton
            label={action.label}
            variant="plain"
            onPress={() => {
              onHide();
              action.onPress();
            }}
          />
          <Animated.View style={[styles.timer, timerStyle]} />
        </>
      )}
    </Animated.View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    toast: {
      position: "absolute",
      width: "92%",
      maxWidth: 520,
      alignSelf: "center",
      flexDirection: "row",
      alignItems: "center",
      overflow: "hidden",
      borderRadius: RADIUS.md,
      backgroundColor: colors.surface,
    },
    passiveToast: { pointerEvents: "none" },
    message: { flex: 1, paddingHorizontal: SPACE.lg, paddingVertical: 14, fontSize: 15 },
    timer: {
      position: "absolute",
      left: 0,
      right: 0,
      bottom: 0,
      height: 3,
      transformOrigin: "left",
      backgroundColor: colors.primary,
    },
  }),
);
