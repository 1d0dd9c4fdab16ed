import type { Dependencies } from "../../types/dependencies";
import { getCachedImagePath } from "./getCachedImagePath";

/**
 * Passes the result of `getCachedImagePath` to `listener`, and tries a failed image again after
 * reconnection. Returns a function that stops both.
 */
export function subscribeToCachedImage(
  dependencies: Dependencies,
  { url, isThumbnail }: { url: string; isThumbnail?: boolean },
  listener: (path: string | null) => void,
): () => void {
  const controller = new AbortController();
  const { signal } = controller;
  let unsubscribe: (() => void) | undefined;

  async function loadImage() {
    const path = await getCachedImagePath(dependencies, url, { isThumbnail, signal });
    if (signal.aborted) return;
    listener(path);
    if (path !== null) return;
    unsubscribe ??= dependencies.networkMonitor.subscribe((isOnline) => {
      if (isOnline) void loadImage();
    });
  }

  void loadImage();
  return () => {
    controller.abort();
    unsubscribe?.();
  };
}
