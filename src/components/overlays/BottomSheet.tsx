import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useKeyboardState } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";

import { FieldFocusContext, useFocusedFieldScroll } from "../../hooks/useFocusedFieldScroll";
import { useRequiredContext } from "../../hooks/useRequiredContext";
import { RADIUS, SPACE, SPRING } from "../../theme/tokens";
import { createStyleHook } from "../../theme/useTheme";
import { Row } from "../Flex";
import { IconButton } from "../IconButton";
import { Typography } from "../Typography";
import { Overlay } from "./Overlay";
import { OverlayProgressContext } from "./OverlayLayer";

const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 900;

type BottomSheetProps = PropsWithChildren<{
  title: string;
  /** Requests closing. The sheet stays until its parent unmounts it. */
  onClose: () => void;
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Stays below the scrolling content, and above the keyboard. */
  footer?: ReactNode;
  /** False for rows that have padding of their own. */
  isPadded?: boolean;
  /** False leaves the screen behind clearly visible, for settings that apply live. */
  hasScrim?: boolean;
}>;

export function BottomSheet({ hasScrim, ...props }: BottomSheetProps) {
  return (
    <Overlay onClose={props.onClose} hasScrim={hasScrim}>
      <SheetPanel {...props} />
    </Overlay>
  );
}

function SheetPanel({
  title,
  onClose,
  header,
  footer,
  isPadded = true,
  children,
}: BottomSheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { height } = useWindowDimensions();
  const { scrollRef, contentRef, revealField, handleLayout } = useFocusedFieldScroll();
  const progress = useRequiredContext(OverlayProgressContext, "Overlay");
  const dragOffset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * height + dragOffset.get() }],
  }));
  const dragGesture = Gesture.Pan()
    .activeOffsetY(SPACE.sm)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(onClose);
      dragOffset.set(withSpring(0, SPRING));
    });
  const paddingBottom = Math.max(SPACE.lg, isKeyboardVisible ? 0 : insets.bottom);

  return (
    <Animated.View
      role="dialog"
      aria-label={title}
      style={[styles.panel, { paddingBottom }, slideStyle]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <View style={styles.handle} />
          <Row style={styles.titleRow}>
            <Typography role="heading" variant="title" numberOfLines={2} style={styles.title}>
              {title}
            </Typography>
            <IconButton icon="close" label="Close" color="textMuted" onPress={onClose} />
          </Row>
        </View>
      </GestureDetector>
      {header}
      <ScrollView
        ref={scrollRef}
        onLayout={handleLayout}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
      >
        <View ref={contentRef} collapsable={false} style={isPadded && styles.paddedContent}>
          <FieldFocusContext value={revealField}>{children}</FieldFocusContext>
        </View>
      </ScrollView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Animated.View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    panel: {
      flexShrink: 1,
      width: "100%",
      maxWidth: 600,
      alignSelf: "center",
      marginTop: "auto",
      borderTopLeftRadius: RADIUS.xl,
      borderTopRightRadius: RADIUS.xl,
      backgroundColor: colors.surface,
      boxShadow: "0 -2px 16px rgba(0, 0, 0, 0.12)",
    },
    handle: {
      width: 36,
      height: 5,
      alignSelf: "center",
      marginTop: SPACE.sm,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.border,
    },
    titleRow: { paddingLeft: SPACE.lg, paddingRight: SPACE.sm, paddingVertical: SPACE.xs },
    title: { flex: 1 },
    paddedContent: { gap: SPACE.lg, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
    footer: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingTop: SPACE.md },
  }),
);
