import type { ImageStorage } from "../../types/reader";
import { listImageSources } from "../articles/imageSources";
import { MEDIA_DIRECTORY } from "../files/storagePaths";
import { MAX_ARTICLE_IMAGES } from "../limits";

/** Maps an image's source to its FileStore path, or to null if the reader omits the image. */
export type ImagePaths = Record<string, string | null>;

/** Splits the images of `html` into those to download and those whose path is known already. */
export function classifyImages(html: string, imageStorage: ImageStorage) {
  const knownPaths: ImagePaths = {};
  const remoteUrls: string[] = [];
  const maxDownloadCount = imageStorage === "cache" ? MAX_ARTICLE_IMAGES : 0;
  for (const source of listImageSources(html)) {
    if (source.startsWith(`${MEDIA_DIRECTORY}/`)) knownPaths[source] = source;
    else if (remoteUrls.length < maxDownloadCount) remoteUrls.push(source);
    else knownPaths[source] = null;
  }
  return { knownPaths, remoteUrls };
}
