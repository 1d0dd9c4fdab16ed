import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationResponse,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from "expo-notifications";
import { Platform } from "react-native";

import type { Notifier } from "../../types/adapters/system";

const CHANNEL_ID = "watchers";

export const phoneNotifier: Notifier = {
  async requestPermission() {
    // Android 13 shows its prompt only after a channel exists.
    await createChannel();
    const { granted, canAskAgain } = await getPermissionsAsync();
    if (granted || !canAskAgain) return granted;
    return (await requestPermissionsAsync({ ios: { allowAlert: true } })).granted;
  },

  async sendNotification(content) {
    if (!(await getPermissionsAsync()).granted) return;
    await createChannel();
    // Without a handler, a notification is hidden while the app is in the foreground.
    setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
    });
    const trigger = Platform.OS === "android" ? { channelId: CHANNEL_ID } : null;
    await scheduleNotificationAsync({ content, trigger });
  },

  subscribeToTaps(listener) {
    function handleResponse(response: NotificationResponse | null) {
      if (!response) return;
      clearLastNotificationResponse();
      listener();
    }
    const subscription = addNotificationResponseReceivedListener(handleResponse);
    handleResponse(getLastNotificationResponse());
    return () => subscription.remove();
  },
};

async function createChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: "Paused watchers",
    importance: AndroidImportance.DEFAULT,
  });
}
