import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { useDependencies } from "../hooks/useDependencies";
import { SPACE, SPRING } from "../theme/tokens";
import { createStyleHook } from "../theme/useTheme";
import { Icon, type IconName } from "./Icon";
import { Typography } from "./Typography";

const ACTION_THRESHOLD = 88;
const ACTIVATION_DISTANCE = 16;

export type SwipeAction = { icon: IconName; label: string; onTrigger: () => void };

type SwipeRowProps = PropsWithChildren<{ leftAction?: SwipeAction; rightAction?: SwipeAction }>;

/** Releasing a swipe past the threshold triggers the revealed action; the row then springs back. */
export function SwipeRow({ leftAction, rightAction, children }: SwipeRowProps) {
  const styles = useStyles();
  const { haptics } = useDependencies();
  const offset = useSharedValue(0);
  const maxOffset = leftAction ? 2 * ACTION_THRESHOLD : 0;
  const minOffset = rightAction ? -2 * ACTION_THRESHOLD : 0;
  const playTick = () => haptics.playTick();
  const triggerAction = (distance: number) =>
    (distance > 0 ? leftAction : rightAction)?.onTrigger();

  const gesture = Gesture.Pan()
    .enabled(Boolean(leftAction ?? rightAction))
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      const wasPastThreshold = Math.abs(offset.get()) >= ACTION_THRESHOLD;
      offset.set(Math.min(maxOffset, Math.max(minOffset, translationX)));
      if (!wasPastThreshold && Math.abs(offset.get()) >= ACTION_THRESHOLD) scheduleOnRN(playTick);
    })
    .onEnd((_event, isCompleted) => {
      if (isCompleted && Math.abs(offset.get()) >= ACTION_THRESHOLD)
        scheduleOnRN(triggerAction, offset.get());
      offset.set(withSpring(0, SPRING));
    });
  const rowStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>
        {leftAction && <RevealedAction action={leftAction} direction={1} offset={offset} />}
        {rightAction && <RevealedAction action={rightAction} direction={-1} offset={offset} />}
        <Animated.View style={[styles.row, rowStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

type RevealedActionProps = { action: SwipeAction; direction: 1 | -1; offset: SharedValue<number> };

function RevealedAction({ action, direction, offset }: RevealedActionProps) {
  const styles = useStyles();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, Math.max(0, (direction * offset.get()) / ACTION_THRESHOLD)),
  }));
  const alignItems = direction === 1 ? "flex-start" : "flex-end";
  return (
    <Animated.View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.action, { alignItems }, fadeStyle]}
    >
      <View style={styles.actionContent}>
        <Icon name={action.icon} color="onPrimary" />
        <Typography variant="tab" color="onPrimary">
          {action.label}
        </Typography>
      </View>
    </Animated.View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    row: { backgroundColor: colors.surface },
    action: { justifyContent: "center", backgroundColor: colors.primary },
    actionContent: { width: ACTION_THRESHOLD, alignItems: "center", gap: SPACE.xs },
  }),
);
