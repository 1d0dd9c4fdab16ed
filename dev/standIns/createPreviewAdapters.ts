import { createDatabase } from "../../src/database/createDatabase";
import { inProcessExtractor } from "../../src/services/articles/inProcessExtractor";
import type { Adapters } from "../../src/types/dependencies";
import { createFakeShareReceiver } from "../../test/fakes/createFakeCapture";
import { createFakeNetwork } from "../../test/fakes/createFakeNetwork";
import { createNodeZipArchiver } from "../../test/fakes/createNodeZipArchiver";
import { browserAudioDevice } from "./audioDevice";
import { createBrowserFileStore, createCanvasResizer } from "./fileStore";
import { createProxyFetcher } from "./httpFetcher";
import { browserMediaPicker } from "./mediaPicker";
import { openWasmConnection } from "./openWasmConnection";
import { browserSystem } from "./system";
import { createPreviewWebViews } from "./webViews/createPreviewWebViews";

export type PreviewAdapters = Awaited<ReturnType<typeof createPreviewAdapters>>;

export async function createPreviewAdapters() {
  const fileStore = await createBrowserFileStore();
  const { networkMonitor } = createFakeNetwork();
  const httpFetcher = createProxyFetcher(networkMonitor);
  return {
    ...browserSystem,
    database: createDatabase(openWasmConnection),
    httpFetcher,
    networkMonitor,
    fileStore,
    zipArchiver: createNodeZipArchiver(fileStore),
    imageResizer: createCanvasResizer(fileStore),
    articleExtractor: inProcessExtractor,
    mediaPicker: browserMediaPicker,
    shareReceiver: createFakeShareReceiver(),
    audioDevice: browserAudioDevice,
    webViews: createPreviewWebViews({ httpFetcher, fileStore }),
    createUuid: () => crypto.randomUUID(),
    getNow: () => Date.now(),
  } satisfies Adapters;
}
