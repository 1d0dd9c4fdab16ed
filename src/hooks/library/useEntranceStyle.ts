import { useLayoutEffect } from "react";
import { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { DURATION_MS } from "../../theme/tokens";
import { useDependencies } from "../useDependencies";

const NEW_ITEM_AGE_MS = 1000;

/** Fades in a just-created item. A recycled list cell does not mount, so `entering` would not run. */
export function useEntranceStyle(createdAt: number) {
  const { getNow } = useDependencies();
  const progress = useSharedValue(1);
  useLayoutEffect(() => {
    if (Math.abs(getNow() - createdAt) > NEW_ITEM_AGE_MS) return;
    progress.set(0);
    progress.set(withTiming(1, { duration: DURATION_MS.long }));
  }, [createdAt, getNow, progress]);
  return useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 0.9 + 0.1 * progress.get() }],
  }));
}
