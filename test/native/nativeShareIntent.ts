import { randomUUID } from "node:crypto";
import { Platform } from "react-native";

import type { NativeShare } from "../../src/platform/capture/parseNativeShare";
import { createNativeEmitter } from "./createNativeEmitter";
import { disk, writeNativeFile } from "./nativeFileSystem";

const emitter = createNativeEmitter();
const deliveries: Promise<void>[] = [];
let storedShare: NativeShare | null = null;
let linkingUrl: string | null = null;

export const shareIntentModule = {
  getScheme: () => "tuckleaf",
  getShareExtensionKey: () => "tuckleafShareKey",
  ShareIntentModule: {
    addListener: emitter.addListener,
    clearShareIntent: () => (storedShare = null),
    /** Android hands a share over once, as an object; iOS does so until cleared, as JSON. */
    getShareIntent: jest.fn(async (_url: string) => {
      if (!storedShare) return;
      const value = Platform.OS === "ios" ? JSON.stringify(storedShare) : storedShare;
      if (Platform.OS === "android") storedShare = null;
      deliveries.push(emitter.emitEvent("onChange", { value }));
    }),
  },
};

export const linkingModule = {
  addEventListener: emitter.addListener,
  getLinkingURL: () => linkingUrl,
};

/** Stores `share` without an event, as a new Android activity does. */
export function storeShare(share: NativeShare | null) {
  storedShare = share;
  linkingUrl = null;
}

export async function openAppUrl(url: string) {
  linkingUrl = url;
  await emitter.emitEvent("url", { url });
}

export async function sendShare(share: NativeShare) {
  storeShare(share);
  if (Platform.OS === "android") await emitter.emitEvent("onStateChange", { value: "pending" });
  else await openAppUrl(`tuckleaf://dataUrl=tuckleafShareKey?nonce=${randomUUID()}#file`);
}

export async function waitForDeliveries() {
  await Promise.all(deliveries.splice(0));
}

export function createSharedFile(fileName: string, content: string) {
  const fields = { fileName, mimeType: "image/jpeg" };
  if (Platform.OS === "ios") {
    const path = writeNativeFile(`${disk.appGroupPath}/${randomUUID()}.jpg`, content);
    return { ...fields, path, fileSize: content.length };
  }
  const contentUri = `content://media/${randomUUID()}`;
  disk.providerFiles.set(contentUri, { content, sizeBytes: content.length });
  return { ...fields, contentUri, fileSize: String(content.length) };
}
