import { useEffect, useMemo, useState } from "react";

import { getCachedImagePath } from "../../services/imageCache/getCachedImagePath";
import { classifyImages, type ImagePaths } from "../../services/reader/readerImages";
import type { ImageStorage } from "../../types/reader";
import { useDependencies } from "../useDependencies";
import { useIsOnline } from "../useIsOnline";

/** Returns the paths of the images in `html`. One that is still downloading has no entry. */
export function useImagePaths(html: string, imageStorage: ImageStorage): ImagePaths {
  const dependencies = useDependencies();
  const isOnline = useIsOnline();
  const { knownPaths, remoteUrls } = useMemo(
    () => classifyImages(html, imageStorage),
    [html, imageStorage],
  );
  const [cachedPaths, setCachedPaths] = useState<ImagePaths>({});

  // `isOnline` repeats failed downloads after reconnection.
  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    for (const url of remoteUrls) {
      void getCachedImagePath(dependencies, url, { signal }).then((path) => {
        if (!signal.aborted) setCachedPaths((paths) => ({ ...paths, [url]: path }));
      });
    }
    return () => controller.abort();
  }, [dependencies, remoteUrls, isOnline]);

  return useMemo(() => ({ ...cachedPaths, ...knownPaths }), [cachedPaths, knownPaths]);
}
