import { getStoredState } from "redux-persist";

import type { SettingsStorage } from "../../types/adapters/system";
import type { SettingsReader } from "../../types/dependencies";
import { DEFAULT_SETTINGS } from "./defaultSettings";

export const SETTINGS_KEY = "settings";

/** Reads the persisted settings without a store, which the background task does not have. */
export function createSettingsReader(storage: SettingsStorage): SettingsReader {
  return {
    async readSettings() {
      const storedState = await getStoredState({ key: SETTINGS_KEY, storage });
      const { _persist, ...settings } = { _persist: null, ...DEFAULT_SETTINGS, ...storedState };
      return settings;
    },
  };
}
