import { useWindowDimensions } from "react-native";

import { useTheme } from "../../theme/useTheme";
import { useSetting } from "../useSetting";

const MAX_FONT_SCALE = 2;

/** `measure` limits the line length on a tablet, and `margin` on a phone. */
const WIDTH_PROPERTIES = {
  narrow: { measure: "32rem", margin: "7vw" },
  wide: { measure: "46rem", margin: "4vw" },
};

/** The heights, in points, of the bars that cover the document. */
export type ReaderInsets = { top: number; bottom: number };

/** Returns the CSS custom properties for the reader settings and the current theme. */
export function useReaderAppearance(insets: ReaderInsets): Record<string, string> {
  const [{ font, size, lineHeight, width }] = useSetting("reader");
  const { name, colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const isDark = name === "dark";
  return {
    ...colors,
    ...WIDTH_PROPERTIES[width],
    scheme: isDark ? "dark" : "light",
    imageBackground: isDark ? colors.text : "transparent",
    font: `var(--${font})`,
    quoteStyle: font === "serif" ? "italic" : "normal",
    size: `${size * Math.min(fontScale, MAX_FONT_SCALE)}px`,
    lineHeight: String(lineHeight),
    topInset: `${insets.top}px`,
    bottomInset: `${insets.bottom}px`,
  };
}
