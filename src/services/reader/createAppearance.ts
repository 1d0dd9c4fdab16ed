import type { ReaderInsets } from "../../types/reader";
import type { ReaderSettings, ReaderTheme } from "../../types/settings";

const MAX_FONT_SCALE = 2;

/** `measure` limits the line length on a tablet, and `margin` on a phone. */
const WIDTH_PROPERTIES = {
  narrow: { measure: "32rem", margin: "7vw" },
  wide: { measure: "46rem", margin: "4vw" },
};

type Environment = {
  theme: { name: ReaderTheme; colors: { text: string } & Record<string, string> };
  fontScale: number;
  insets: ReaderInsets;
};

/** Returns the CSS custom properties of the reader document. */
export function createAppearance(
  { font, size, lineHeight, width }: ReaderSettings,
  { theme, fontScale, insets }: Environment,
): Record<string, string> {
  const isDark = theme.name === "dark";
  return {
    ...theme.colors,
    ...WIDTH_PROPERTIES[width],
    scheme: isDark ? "dark" : "light",
    imageBackground: isDark ? theme.colors.text : "transparent",
    font: `var(--${font})`,
    quoteStyle: font === "serif" ? "italic" : "normal",
    size: `${size * Math.min(fontScale, MAX_FONT_SCALE)}px`,
    lineHeight: String(lineHeight),
    topInset: `${insets.top}px`,
    bottomInset: `${insets.bottom}px`,
  };
}
