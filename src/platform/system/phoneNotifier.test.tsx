import { Platform } from "react-native";

import { describePlatform } from "../../../test/native/describePlatform";
import { phoneNotifier } from "./phoneNotifier";

// The push token functions are left out, because they contact a server.
jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.requireMock("expo-notifications");
const CONTENT = { title: "Watcher paused", body: "example.com" };

beforeEach(() => {
  jest.clearAllMocks();
  notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  notifications.clearLastNotificationResponse.mockImplementation(() =>
    notifications.getLastNotificationResponse.mockReturnValue(null),
  );
});

it("returns the answer to the permission prompt", async () => {
  expect(await phoneNotifier.requestPermission()).toBe(true);
});

it("does not prompt after a final refusal", async () => {
  notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

  expect(await phoneNotifier.requestPermission()).toBe(false);
});

it("neither sends nor prompts without permission", async () => {
  await phoneNotifier.sendNotification(CONTENT);

  expect(notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

it("sends at once, through the channel on Android", async () => {
  notifications.getPermissionsAsync.mockResolvedValue({ granted: true });

  await phoneNotifier.sendNotification(CONTENT);

  expect(notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: CONTENT,
    trigger: Platform.OS === "android" ? { channelId: "watchers" } : null,
  });
});

it("shows a banner in the foreground", async () => {
  notifications.getPermissionsAsync.mockResolvedValue({ granted: true });

  await phoneNotifier.sendNotification(CONTENT);

  const [{ handleNotification }] = notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

it("reports the tap that started the app once", () => {
  notifications.getLastNotificationResponse.mockReturnValue({ actionIdentifier: "default" });
  const listener = jest.fn();

  phoneNotifier.subscribeToTaps(listener);
  phoneNotifier.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});

it("reports a tap while the app is running", () => {
  const listener = jest.fn();
  phoneNotifier.subscribeToTaps(listener);

  notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({});

  expect(listener).toHaveBeenCalledTimes(1);
});

describePlatform("android", () => {
  it("creates the channel before prompting", async () => {
    await phoneNotifier.requestPermission();

    expect(notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
      notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
    );
  });
});
