import { View } from "react-native";

import { useTheme } from "../../theme/useTheme";

/** A collection's color. Without one, the dot is neutral. */
export function ColorDot({ color, size = 12 }: { color?: string; size?: number }) {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: color ?? colors.border,
      }}
    />
  );
}
