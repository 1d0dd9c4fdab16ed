import { StyleSheet, View, type ViewProps } from "react-native";

import { RADIUS, SPACE } from "../theme/tokens";
import { createStyleHook } from "../theme/useTheme";

/** A bordered card. */
export function Surface({ isPadded, style, ...props }: ViewProps & { isPadded?: boolean }) {
  const styles = useStyles();
  return <View style={[styles.surface, isPadded && styles.padded, style]} {...props} />;
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    surface: {
      overflow: "hidden",
      borderRadius: RADIUS.lg,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    padded: { padding: SPACE.lg, gap: SPACE.md },
  }),
);
