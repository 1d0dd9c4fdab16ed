import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { type PropsWithChildren, use } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { LIST_END_PADDING, MAX_CONTENT_WIDTH, SPACE } from "../theme/tokens";
import { createStyleHook } from "../theme/useTheme";

/** Fills the screen inside the safe area. Without `isWide`, content is centered on a tablet. */
export function ScreenLayout({ isWide, children }: PropsWithChildren<{ isWide?: boolean }>) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={[styles.column, !isWide && styles.narrowColumn]}>{children}</View>
    </View>
  );
}

/** The padded, scrolling body of a screen. It keeps the focused field above the keyboard. */
export function ScrollBody({ children }: PropsWithChildren) {
  const styles = useStyles();
  const padding = useListPadding();
  return (
    <KeyboardAwareScrollView
      bottomOffset={LIST_END_PADDING}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={padding}
    >
      <View style={styles.sections}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

/** Returns the content padding that keeps a list clear of the home bar and the Capture button. */
export function useListPadding() {
  const { bottom } = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  return {
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.sm,
    paddingBottom: LIST_END_PADDING + (hasTabBar ? 0 : bottom),
  };
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    column: { flex: 1, width: "100%", alignSelf: "center" },
    narrowColumn: { maxWidth: MAX_CONTENT_WIDTH },
    sections: { gap: SPACE.xl },
  }),
);
