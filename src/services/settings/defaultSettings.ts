import type { Settings } from "../../types/settings";

export const READER_SIZE_RANGE = { min: 14, max: 28, step: 1 };
export const READER_LINE_HEIGHT_RANGE = { min: 1.2, max: 2, step: 0.1 };

export const DEFAULT_SETTINGS: Settings = {
  libraryView: "grid",
  librarySort: "newest",
  collapsedFeedGroups: [],
  reader: { font: "serif", size: 19, lineHeight: 1.6, theme: null, width: "narrow" },
  isBackgroundRefreshEnabled: true,
  automaticBackup: "off",
};
