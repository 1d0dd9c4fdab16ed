import { useEffect, useMemo, useState } from "react";

import { subscribeToCachedImage } from "../../services/imageCache/subscribeToCachedImage";
import { classifyImages, type ImagePaths } from "../../services/reader/readerImages";
import type { ImageStorage } from "../../types/reader";
import { useDependencies } from "../useDependencies";

/** Returns the paths of the images in `html`. One that is still downloading has no entry. */
export function useImagePaths(html: string, imageStorage: ImageStorage): ImagePaths {
  const dependencies = useDependencies();
  const { knownPaths, remoteUrls } = useMemo(
    () => classifyImages(html, imageStorage),
    [html, imageStorage],
  );
  const [cachedPaths, setCachedPaths] = useState<ImagePaths>({});

  useEffect(() => {
    const unsubscribers = remoteUrls.map((url) =>
      subscribeToCachedImage(dependencies, { url }, (path) =>
        setCachedPaths((paths) => ({ ...paths, [url]: path })),
      ),
    );
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [dependencies, remoteUrls]);

  return useMemo(() => ({ ...cachedPaths, ...knownPaths }), [cachedPaths, knownPaths]);
}
