import type { FileStore } from "../../types/adapters/files";
import type { Dependencies, HostQueue } from "../../types/dependencies";
import { discardPath } from "../files/fileOperations";
import { splitFileName } from "../files/storagePaths";
import { hashText } from "../hashText";
import { MEGABYTE } from "../limits";
import { type DownloadedImage, downloadImage } from "../links/downloadImage";
import { getDomain, resolveWebUrl } from "../links/webUrls";
import { createHostQueue } from "../network/createHostQueue";
import { IMAGE_CACHE_DIRECTORY, trimImageCache } from "./trimImageCache";

export const IMAGE_QUEUE_LIMITS = { concurrency: 6, hostConcurrency: 4 };
const THUMBNAIL_WIDTH = 400;
const TRIM_INTERVAL_BYTES = 10 * MEGABYTE;
const SKIPPED = Symbol("skipped");

type DownloadResult = string | null | typeof SKIPPED;

type ImageOptions = {
  isThumbnail?: boolean;
  /** Skips the download if it has not started yet. */
  signal?: AbortSignal;
};

type ImageCache = {
  queue: HostQueue<DownloadResult>;
  /** Maps a file's stem to its path, because the extension depends on the response. */
  paths?: Map<string, string>;
  bytesUntilTrim: number;
};

const caches = new WeakMap<FileStore, ImageCache>();

/** Returns the FileStore path of the image at `url`, or null if it cannot be downloaded or stored. */
export async function getCachedImagePath(
  dependencies: Dependencies,
  url: string,
  { isThumbnail = false, signal }: ImageOptions = {},
): Promise<string | null> {
  if (resolveWebUrl(url) === null) return null;
  const { fileStore, logger } = dependencies;
  const cache = getCache(fileStore);
  const stem = getStem(url, isThumbnail);

  async function downloadToCache(): Promise<DownloadResult> {
    if (signal?.aborted) return SKIPPED;
    const { image } = await downloadImage(dependencies, url);
    if (!image) return null;
    cache.bytesUntilTrim -= image.bytes.length;
    if (cache.bytesUntilTrim <= 0) {
      cache.bytesUntilTrim = TRIM_INTERVAL_BYTES;
      await trimImageCache(dependencies);
    }
    const path = await storeImage(dependencies, stem, image, isThumbnail);
    cache.paths?.set(stem, path);
    return path;
  }

  try {
    const paths = cache.paths ?? (await listPathsByStem(fileStore));
    const path = (cache.paths ??= paths).get(stem);
    // Trimming and the operating system delete files without updating `paths`.
    if (path && (await fileStore.getInfo(path))) return path;
    cache.paths.delete(stem);
    const task = { key: stem, host: getDomain(url), priority: isThumbnail ? 0 : 1 };
    // A task that this call joins is skipped if the call that queued it has aborted.
    while (!signal?.aborted) {
      const result = await cache.queue.addTask(task, downloadToCache);
      if (result !== SKIPPED) return result;
    }
    return null;
  } catch (error) {
    logger.logWarning(`getCachedImagePath failed for stem ${stem}`, error);
    return null;
  }
}

function getCache(fileStore: FileStore): ImageCache {
  const cache = caches.get(fileStore) ?? {
    queue: createHostQueue<DownloadResult>(IMAGE_QUEUE_LIMITS),
    bytesUntilTrim: 0,
  };
  caches.set(fileStore, cache);
  return cache;
}

function getStem(url: string, isThumbnail: boolean): string {
  return `${isThumbnail ? "thumbnail" : "image"}-${hashText(url)}`;
}

async function listPathsByStem(fileStore: FileStore): Promise<Map<string, string>> {
  const names = await fileStore.listNames(IMAGE_CACHE_DIRECTORY);
  return new Map(
    names.map((name) => [splitFileName(name).stem, `${IMAGE_CACHE_DIRECTORY}/${name}`]),
  );
}

async function storeImage(
  dependencies: Dependencies,
  stem: string,
  { bytes, extension }: DownloadedImage,
  isThumbnail: boolean,
): Promise<string> {
  const { fileStore, imageResizer } = dependencies;
  const basePath = `${IMAGE_CACHE_DIRECTORY}/${stem}`;
  // The resizer decodes only raster formats.
  const isResized = isThumbnail && extension !== ".svg";
  const sourcePath = `${basePath}${isResized ? "-source" : ""}${extension}`;
  await fileStore.writeBytes(sourcePath, bytes);
  if (!isResized) return sourcePath;
  try {
    await imageResizer.writeThumbnail(sourcePath, `${basePath}.webp`, THUMBNAIL_WIDTH);
    return `${basePath}.webp`;
  } finally {
    await discardPath(dependencies, sourcePath);
  }
}
