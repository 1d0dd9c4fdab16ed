import { ActivityIndicator, StyleSheet } from "react-native";

import { TOUCH_TARGET } from "../../theme/tokens";
import { useTheme } from "../../theme/useTheme";

/** Takes the space of an IconButton while its action runs. */
export function ToolbarSpinner({ label }: { label: string }) {
  const { colors } = useTheme();
  return (
    <ActivityIndicator accessibilityLabel={label} color={colors.primary} style={styles.spinner} />
  );
}

const styles = StyleSheet.create({ spinner: { width: TOUCH_TARGET, height: TOUCH_TARGET } });
