import { Text, type TextProps } from "react-native";

import { type ColorName, TEXT_STYLES, type TextVariant } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";

// Large headings and tab labels scale less than body text, as they do in the system's own apps.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.5,
  tab: 1.2,
};

type TypographyProps = TextProps & { variant?: TextVariant; color?: ColorName };

export function Typography({ variant = "body", color = "text", style, ...props }: TypographyProps) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[TEXT_STYLES[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}
