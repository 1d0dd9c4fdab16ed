import { z } from "zod";

import { LIBRARY_SORTS } from "../../types/library";
import type { Settings } from "../../types/settings";
import {
  DEFAULT_SETTINGS,
  READER_LINE_HEIGHT_RANGE,
  READER_SIZE_RANGE,
} from "../settings/defaultSettings";

/** Replaces each missing or invalid setting with its default, so none can block a restore. */
export function parseSettings(input: unknown): Settings {
  const { reader, ...defaults } = DEFAULT_SETTINGS;
  const createRange = ({ min, max }: { min: number; max: number }) => z.number().min(min).max(max);
  const readerSchema = z.object({
    font: z.enum(["serif", "sans"]).catch(reader.font),
    size: createRange(READER_SIZE_RANGE).catch(reader.size),
    lineHeight: createRange(READER_LINE_HEIGHT_RANGE).catch(reader.lineHeight),
    theme: z.enum(["light", "sepia", "dark"]).nullable().catch(reader.theme),
    width: z.enum(["narrow", "wide"]).catch(reader.width),
  });
  const settingsSchema = z.object({
    libraryView: z.enum(["grid", "list"]).catch(defaults.libraryView),
    librarySort: z.enum(LIBRARY_SORTS).catch(defaults.librarySort),
    reader: readerSchema.catch(reader),
    collapsedFeedGroups: z.array(z.string()).catch(defaults.collapsedFeedGroups),
    isBackgroundRefreshEnabled: z.boolean().catch(defaults.isBackgroundRefreshEnabled),
    automaticBackup: z.enum(["off", "daily", "weekly"]).catch(defaults.automaticBackup),
  });
  return settingsSchema.catch(DEFAULT_SETTINGS).parse(input);
}
