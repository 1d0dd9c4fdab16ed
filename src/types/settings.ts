import type { LibrarySort } from "./library";

export type ReaderTheme = "light" | "sepia" | "dark";

export type ReaderSettings = {
  font: "serif" | "sans";
  size: number;
  lineHeight: number;
  /** Null follows the system's light or dark mode. */
  theme: ReaderTheme | null;
  width: "narrow" | "wide";
};

export type Settings = {
  libraryView: "grid" | "list";
  librarySort: LibrarySort;
  collapsedFeedGroups: string[];
  reader: ReaderSettings;
  isBackgroundRefreshEnabled: boolean;
  automaticBackup: "off" | "daily" | "weekly";
};
