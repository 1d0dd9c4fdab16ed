import { createContext, use } from "react";
import { useColorScheme } from "react-native";

import { type Colors, PALETTES, type ThemeName } from "./tokens";

/** Overrides the system's mode for a subtree, such as the reader. Null follows the system. */
export const ThemeScope = createContext<ThemeName | null>(null);

export function useTheme(): { name: ThemeName; colors: Colors } {
  const systemName = useColorScheme() === "dark" ? "dark" : "light";
  const name = use(ThemeScope) ?? systemName;
  return { name, colors: PALETTES[name] };
}

/** Returns a hook that gives the styles for the current theme, created once per theme. */
export function createStyleHook<Styles>(createStyles: (colors: Colors) => Styles) {
  const stylesByTheme: Partial<Record<ThemeName, Styles>> = {};
  const getStyles = (name: ThemeName) => (stylesByTheme[name] ??= createStyles(PALETTES[name]));
  return function useStyles(): Styles {
    return getStyles(useTheme().name);
  };
}
