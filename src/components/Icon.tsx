import Ionicons from "@expo/vector-icons/Ionicons";

import type { ColorName } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** A decorative icon. The control around it carries the accessibility label. */
export function Icon({ name, size = 22, color = "textMuted" }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
