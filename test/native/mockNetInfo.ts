// Import this module before the adapter under test.
import { TurboModuleRegistry } from "react-native";

/** The real JavaScript of NetInfo reads this state. */
export const nativeNetworkState = { type: "wifi", isConnected: true as boolean | null };

Object.assign(TurboModuleRegistry.getEnforcing("RNCNetInfo"), {
  configure: jest.fn(),
  getCurrentState: async () => ({ ...nativeNetworkState }),
});

beforeEach(() => {
  nativeNetworkState.isConnected = true;
});
