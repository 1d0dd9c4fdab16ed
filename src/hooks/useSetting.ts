import { useCallback } from "react";

import { useAppDispatch, useAppSelector } from "../store/createStore";
import { updateSettings } from "../store/settingsSlice";
import type { Settings } from "../types/settings";

/** Returns one persisted setting and its setter. */
export function useSetting<Key extends keyof Settings>(key: Key) {
  const dispatch = useAppDispatch();
  const value = useAppSelector((state): Settings[Key] => state.settings[key]);
  const setValue = useCallback(
    (newValue: Settings[Key]) => void dispatch(updateSettings({ [key]: newValue })),
    [dispatch, key],
  );
  return [value, setValue] as const;
}
