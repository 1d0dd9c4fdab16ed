import { getStringAsync, setStringAsync } from "expo-clipboard";
import { randomUUID } from "expo-crypto";
import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from "expo-haptics";
import { Storage } from "expo-sqlite/kv-store";
import { Platform } from "react-native";

import { createDatabase } from "../database/createDatabase";
import type { Adapters } from "../types/dependencies";
import { createPhoneAudioDevice } from "./audio/createPhoneAudioDevice";
import { createPhoneShareReceiver } from "./capture/createPhoneShareReceiver";
import { phoneMediaPicker } from "./capture/phoneMediaPicker";
import { createHttpFetcher, type FetchFunction } from "./createHttpFetcher";
import { phoneFileStore } from "./files/phoneFileStore";
import { phoneImageResizer } from "./files/phoneImageResizer";
import { phoneZipArchiver } from "./files/phoneZipArchiver";
import { openPhoneConnection } from "./openPhoneConnection";
import { phoneBackgroundScheduler } from "./system/backgroundTask";
import { consoleLogger } from "./system/consoleLogger";
import { createPhoneNetworkMonitor } from "./system/createPhoneNetworkMonitor";
import { phoneExternalApps } from "./system/phoneExternalApps";
import { phoneNotifier } from "./system/phoneNotifier";

/** Returns every adapter that needs no web view. */
export function createPhoneAdapters(
  fetch: FetchFunction,
): Omit<Adapters, "articleExtractor" | "webViews"> {
  return {
    database: createDatabase(openPhoneConnection),
    httpFetcher: createHttpFetcher(fetch),
    networkMonitor: createPhoneNetworkMonitor(),
    fileStore: phoneFileStore,
    zipArchiver: phoneZipArchiver,
    imageResizer: phoneImageResizer,
    mediaPicker: phoneMediaPicker,
    shareReceiver: createPhoneShareReceiver(Storage, consoleLogger),
    audioDevice: createPhoneAudioDevice(consoleLogger),
    notifier: phoneNotifier,
    clipboard: {
      readText: () => getStringAsync(),
      writeText: async (text) => void (await setStringAsync(text)),
    },
    externalApps: phoneExternalApps,
    haptics: { playTick },
    backgroundScheduler: phoneBackgroundScheduler,
    settingsStorage: Storage,
    logger: consoleLogger,
    createUuid: () => randomUUID(),
    getNow: () => Date.now(),
  };
}

function playTick(): void {
  // Android's view haptics follow the system setting and need no VIBRATE permission.
  const feedback =
    Platform.OS === "android"
      ? performAndroidHapticsAsync(AndroidHaptics.Context_Click)
      : selectionAsync();
  feedback.catch((error) => consoleLogger.logWarning("playTick failed", error));
}
