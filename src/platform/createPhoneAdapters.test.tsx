import { getStringAsync } from "expo-clipboard";
import { performAndroidHapticsAsync, selectionAsync } from "expo-haptics";
import { Platform } from "react-native";

import "../../test/native/mockBackgroundTask";
import "../../test/native/mockFileSystem";
import "../../test/native/mockNetInfo";
import "../../test/native/mockSqlite";
import { createPhoneAdapters } from "./createPhoneAdapters";

jest.mock("expo-audio", () => ({}));
jest.mock("expo-notifications", () => ({}));
jest.mock("@react-native-documents/viewer", () => ({}));
jest.mock("expo-clipboard", () => {
  let text = "";
  return {
    getStringAsync: jest.fn(async () => text),
    setStringAsync: async (value: string) => (text = value),
  };
});
jest.mock("expo-haptics", () => ({
  AndroidHaptics: {},
  performAndroidHapticsAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

beforeEach(() => jest.clearAllMocks());

it("does not read the clipboard at start", () => {
  createPhoneAdapters(jest.fn());

  expect(getStringAsync).not.toHaveBeenCalled();
});

it("reads the text that it wrote to the clipboard", async () => {
  const { clipboard } = createPhoneAdapters(jest.fn());

  await clipboard.writeText("https://example.com/a");

  expect(await clipboard.readText()).toBe("https://example.com/a");
});

it("plays a tick through an API that needs no permission", () => {
  createPhoneAdapters(jest.fn()).haptics.playTick();

  expect(
    Platform.OS === "android" ? performAndroidHapticsAsync : selectionAsync,
  ).toHaveBeenCalled();
});

it("enforces foreign keys inside a transaction", async () => {
  const { database } = createPhoneAdapters(jest.fn());

  const row = await database.runTransaction(({ getFirstRow }) =>
    getFirstRow("PRAGMA foreign_keys"),
  );

  expect(row).toEqual({ foreign_keys: 1 });
});

it("persists settings in the key-value store", async () => {
  await createPhoneAdapters(jest.fn()).settingsStorage.setItem("persist:settings", "{}");

  const { Storage } = jest.requireMock("expo-sqlite/kv-store");
  expect(await Storage.getItem("persist:settings")).toBe("{}");
});
