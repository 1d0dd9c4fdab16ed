import { DeviceEventEmitter } from "react-native";

import { nativeNetworkState } from "../../../test/native/mockNetInfo";
import { createPhoneNetworkMonitor } from "./createPhoneNetworkMonitor";

it("sends no reachability request", async () => {
  const fetchMock = jest.fn(async () => ({ status: 204 }));
  Object.assign(globalThis, { fetch: fetchMock });

  await createPhoneNetworkMonitor().isOnline();

  expect(fetchMock).not.toHaveBeenCalled();
});

it("notices a change that was not announced while the app was suspended", async () => {
  const networkMonitor = createPhoneNetworkMonitor();
  await networkMonitor.isOnline();

  nativeNetworkState.isConnected = false;

  expect(await networkMonitor.isOnline()).toBe(false);
});

it("treats an unknown state as online", async () => {
  nativeNetworkState.isConnected = null;

  expect(await createPhoneNetworkMonitor().isOnline()).toBe(true);
});

it("calls a listener only when the state changes", async () => {
  const networkMonitor = createPhoneNetworkMonitor();
  const listener = jest.fn();
  networkMonitor.subscribe(listener);

  await networkMonitor.isOnline();
  await networkMonitor.isOnline();
  DeviceEventEmitter.emit("netInfo.networkStatusDidChange", { type: "none", isConnected: false });

  expect(listener.mock.calls).toEqual([[true], [false]]);
});
