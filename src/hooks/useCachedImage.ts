import { useEffect, useState } from "react";

import { subscribeToCachedImage } from "../services/imageCache/subscribeToCachedImage";
import { useDependencies } from "./useDependencies";

/** Returns a local URI for the remote image `url`, or null while it is loading or unavailable. */
export function useCachedImage(url: string | null, { isThumbnail = false } = {}): string | null {
  const dependencies = useDependencies();
  const [image, setImage] = useState<{ url: string; uri: string } | null>(null);

  useEffect(() => {
    if (url === null) return;
    return subscribeToCachedImage(dependencies, { url, isThumbnail }, (path) => {
      if (path) setImage({ url, uri: dependencies.fileStore.getUri(path) });
    });
  }, [dependencies, url, isThumbnail]);

  // A recycled list row still holds the image of its previous `url`.
  return image?.url === url ? image.uri : null;
}
