import { Mutex } from "async-mutex";
import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";
import { Paths } from "expo-file-system";
import { addEventListener as addLinkingListener, getLinkingURL } from "expo-linking";
import { getScheme, getShareExtensionKey, ShareIntentModule } from "expo-share-intent";
import { AppState, Platform } from "react-native";

import type { SharedPayload, ShareReceiver } from "../../types/adapters/capture";
import type { Logger, SettingsStorage } from "../../types/adapters/system";
import { listFiles } from "../files/fileEntries";
import { type NativeShare, parseNativeShare } from "./parseNativeShare";

type ShareListener = (payload: SharedPayload) => Promise<void>;
type NativeModule = NonNullable<typeof ShareIntentModule>;

const LAUNCH_SHARE_KEY = "lastLaunchShareDigest";

export function createPhoneShareReceiver(storage: SettingsStorage, logger: Logger): ShareReceiver {
  const mutex = new Mutex();
  let lastShareUrl: string | null = null;

  /** Android repeats the launch intent whenever it recreates the activity, in a new process too. */
  async function deliverOnce(share: NativeShare, listener: ShareListener) {
    const payload = parseNativeShare(share);
    if (!share.launchTaskId) return listener(payload);
    const identity = JSON.stringify([share.launchTaskId, payload.text, ...getFileUris(payload)]);
    const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, identity);
    if (digest === (await storage.getItem(LAUNCH_SHARE_KEY))) return;
    await listener(payload);
    await storage.setItem(LAUNCH_SHARE_KEY, digest);
  }

  async function receiveShare(value: string | NativeShare, listener: ShareListener) {
    // iOS keeps a share until it is cleared. On Android, clearing could drop the next share.
    if (Platform.OS === "ios") void ShareIntentModule?.clearShareIntent(getShareExtensionKey());
    // The list includes what earlier shares left behind, and excludes the files of a later one.
    const extensionFiles = listExtensionFiles();
    await mutex.runExclusive(async () => {
      try {
        await deliverOnce(typeof value === "string" ? JSON.parse(value) : value, listener);
      } finally {
        extensionFiles.filter((file) => file.exists).forEach((file) => file.delete());
      }
    });
  }

  /** Makes `nativeModule` emit `onChange` if it holds a share. */
  async function requestShare(nativeModule: NativeModule, url = "") {
    try {
      await nativeModule.getShareIntent(url);
    } catch (error) {
      logger.logWarning("getShareIntent failed", error);
    }
  }

  function watchIntents(nativeModule: NativeModule) {
    void requestShare(nativeModule);
    return [
      nativeModule.addListener("onStateChange", () => requestShare(nativeModule)),
      // A new activity in a running process stores its intent without an event.
      AppState.addEventListener("change", (state) => {
        if (state === "active") void requestShare(nativeModule);
      }),
    ];
  }

  function watchShareUrls(nativeModule: NativeModule) {
    function handleUrl(url: string | null) {
      if (url === null || url === lastShareUrl || !isShareUrl(url)) return;
      lastShareUrl = url;
      void requestShare(nativeModule, url);
    }
    const subscription = addLinkingListener("url", ({ url }) => handleUrl(url));
    handleUrl(getLinkingURL());
    return [subscription];
  }

  return {
    subscribe(listener) {
      if (!ShareIntentModule) throw new Error("ExpoShareIntentModule is not linked");
      const watchShares = Platform.OS === "ios" ? watchShareUrls : watchIntents;
      const subscriptions = [
        ShareIntentModule.addListener("onChange", ({ value }) =>
          receiveShare(value, listener).catch((error) =>
            logger.logWarning("receiveShare failed", error),
          ),
        ),
        ShareIntentModule.addListener("onError", ({ value }) =>
          logger.logWarning("ExpoShareIntentModule reported an error", value),
        ),
        ...watchShares(ShareIntentModule),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}

function getFileUris({ files }: SharedPayload): string[] {
  return files.map(({ uri }) => uri);
}

/** Any app can open the scheme, and the native module crashes on a URL without a fragment. */
function isShareUrl(url: string): boolean {
  const prefix = `${getScheme()}://dataUrl=${getShareExtensionKey()}?`;
  return url.startsWith(prefix) && /^[^#]*#(text|weburl|media|file)$/.test(url);
}

/** The iOS share extension copies into the App Group container and deletes nothing. */
function listExtensionFiles() {
  return Object.values(Paths.appleSharedContainers)
    .flatMap((container) => listFiles(container.uri))
    .filter((file) => !file.name.startsWith("."));
}
