import { clear } from "idb-keyval";

import type { Dependencies } from "../src/types/dependencies";
import { fillSampleLibrary } from "./fillSampleLibrary";
import type { PreviewAdapters } from "./standIns/createPreviewAdapters";
import { toExternalFile } from "./standIns/mediaPicker";

const INITIALIZED_KEY = "isPreviewInitialized";

declare global {
  interface Window {
    previewControls?: ReturnType<typeof createPreviewControls>;
  }
}

export async function fillSampleLibraryOnce(dependencies: Dependencies, hasSamples: boolean) {
  if (localStorage.getItem(INITIALIZED_KEY)) return;
  localStorage.setItem(INITIALIZED_KEY, "true");
  if (hasSamples) await fillSampleLibrary(dependencies);
}

/** The actions of the panel beside the frame, which the end-to-end tests also call. */
export function createPreviewControls({ networkMonitor, shareReceiver }: PreviewAdapters) {
  return {
    setOnline: networkMonitor.setOnline,
    shareText: (text: string) => shareReceiver.sendShare({ text }),
    shareFiles: (files: File[]) => shareReceiver.sendShare({ files: files.map(toExternalFile) }),
    async resetLibrary(hasSamples: boolean) {
      await clear();
      localStorage.clear();
      if (!hasSamples) localStorage.setItem(INITIALIZED_KEY, "true");
      location.reload();
    },
  };
}
