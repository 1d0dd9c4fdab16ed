import { useEffect, useState } from "react";

import { getCachedImagePath } from "../services/imageCache/getCachedImagePath";
import { useDependencies } from "./useDependencies";
import { useIsOnline } from "./useIsOnline";

/** Returns a local URI for the remote image `url`, or null while it is loading or unavailable. */
export function useCachedImage(url: string | null, { isThumbnail = false } = {}): string | null {
  const dependencies = useDependencies();
  const isOnline = useIsOnline();
  const [image, setImage] = useState<{ url: string; uri: string } | null>(null);

  // `isOnline` repeats a failed download after reconnection.
  useEffect(() => {
    if (url === null) return;
    const controller = new AbortController();
    const { signal } = controller;
    void getCachedImagePath(dependencies, url, { isThumbnail, signal }).then((path) => {
      if (path && !signal.aborted) setImage({ url, uri: dependencies.fileStore.getUri(path) });
    });
    return () => controller.abort();
  }, [dependencies, url, isThumbnail, isOnline]);

  // A recycled list row still holds the image of its previous `url`.
  return image?.url === url ? image.uri : null;
}
