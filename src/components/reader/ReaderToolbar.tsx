import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { DURATION_MS, SPACE } from "../../theme/tokens";
import { createStyleHook } from "../../theme/useTheme";
import { Row } from "../Flex";
import { ProgressLine } from "../ProgressLine";

export const READER_TOOLBAR_HEIGHT = 52;

type ReaderToolbarProps = PropsWithChildren<{ progress: number | null; isHidden: boolean }>;

/** Slides under the status bar while `isHidden`, and leaves its progress line visible. */
export function ReaderToolbar({ progress, isHidden, children }: ReaderToolbarProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const offset = isHidden ? -READER_TOOLBAR_HEIGHT : 0;
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(offset, { duration: DURATION_MS.medium }) }],
  }));
  return (
    <>
      <Animated.View style={[styles.overlay, { top }, slideStyle]}>
        <Row style={[styles.opaque, styles.buttons]}>{children}</Row>
        {progress !== null && (
          <ProgressLine
            label="Reading progress"
            progress={progress}
            color="accent"
            hasTrack={false}
          />
        )}
      </Animated.View>
      <View style={[styles.overlay, styles.opaque, { height: top }]} />
    </>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    overlay: { position: "absolute", top: 0, left: 0, right: 0, zIndex: 1 },
    opaque: { backgroundColor: colors.background },
    buttons: { height: READER_TOOLBAR_HEIGHT, paddingHorizontal: SPACE.xs },
  }),
);
