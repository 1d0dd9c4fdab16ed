import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";

import type { NetworkMonitor } from "../../types/adapters/network";

export function createPhoneNetworkMonitor(): NetworkMonitor {
  // By default, NetInfo polls a Google server on iOS from its first use.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `fetch` returns a cached state, which is stale after the app was suspended.
    isOnline: async () => hasConnection(await NetInfo.refresh()),
    subscribe(listener) {
      let wasOnline: boolean | null = null;
      // NetInfo also calls its listeners for every `refresh`.
      return NetInfo.addEventListener((state) => {
        const isOnline = hasConnection(state);
        if (isOnline === wasOnline) return;
        wasOnline = isOnline;
        listener(isOnline);
      });
    },
  };
}

/** An unknown state counts as online, so that requests are attempted. */
function hasConnection({ isConnected }: NetInfoState): boolean {
  return isConnected !== false;
}
