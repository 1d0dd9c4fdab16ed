import type { TextStyle } from "react-native";

const LIGHT_COLORS = {
  background: "#F7F2E9",
  surface: "#FFFCF6",
  surfaceMuted: "#EDE5D8",
  border: "#E4DACA",
  text: "#1A2438",
  textMuted: "#556073",
  primary: "#2F5F86",
  primaryContainer: "#D9E6F1",
  onPrimary: "#FFFFFF",
  accent: "#80601A",
  danger: "#9E3F3F",
  highlight: "#F3DFA2",
  scrim: "rgba(26, 36, 56, 0.4)",
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  background: "#12161E",
  surface: "#1C222D",
  surfaceMuted: "#272F3C",
  border: "#323B4A",
  text: "#EEE9DF",
  textMuted: "#A5ADBA",
  primary: "#94BCDD",
  primaryContainer: "#24384B",
  onPrimary: "#10202E",
  accent: "#D8B86F",
  danger: "#E59A96",
  highlight: "#55461F",
  scrim: "rgba(0, 0, 0, 0.55)",
};

const SEPIA_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: "#F3E8D0",
  surface: "#FBF4E3",
  surfaceMuted: "#EADCBD",
  border: "#DECDA8",
  text: "#433422",
  textMuted: "#665640",
  accent: "#755614",
};

export const PALETTES = { light: LIGHT_COLORS, dark: DARK_COLORS, sepia: SEPIA_COLORS };

export type ThemeName = keyof typeof PALETTES;

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 };

export const TOUCH_TARGET = 44;
export const BOTTOM_BAR_HEIGHT = 58;
export const MAX_CONTENT_WIDTH = 720;
/** Bottom padding that keeps a list's last row clear of the raised Capture button. */
export const LIST_END_PADDING = 48;

export const DURATION_MS = { short: 150, medium: 220, long: 300 };
export const SPRING = { damping: 32, stiffness: 340, mass: 1, overshootClamping: true };

export const FONTS = {
  sans: "Inter_400Regular",
  sansBold: "Inter_600SemiBold",
  serif: "Literata_400Regular",
  serifItalic: "Literata_400Regular_Italic",
  serifBold: "Literata_600SemiBold",
};

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.serifBold, fontSize: 32, lineHeight: 42, letterSpacing: -0.4 },
  title: { fontFamily: FONTS.serifBold, fontSize: 23, lineHeight: 30, letterSpacing: -0.2 },
  heading: { fontFamily: FONTS.serifBold, fontSize: 17, lineHeight: 23 },
  reading: { fontFamily: FONTS.serif, fontSize: 17, lineHeight: 27 },
  quote: { fontFamily: FONTS.serifItalic, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: FONTS.sans, fontSize: 16, lineHeight: 23 },
  action: { fontFamily: FONTS.sansBold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONTS.sansBold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONTS.sans, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: FONTS.sansBold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.6,
    textTransform: "uppercase",
  },
  tab: { fontFamily: FONTS.sansBold, fontSize: 11, lineHeight: 15 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
