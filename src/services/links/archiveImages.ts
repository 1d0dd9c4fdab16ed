import PQueue from "p-queue";

import { selectArticleHtml, updateArticleHtml } from "../../database/articles";
import { selectItem, updateItemRows } from "../../database/items";
import type { Dependencies } from "../../types/dependencies";
import type { Item } from "../../types/items";
import { removeDuplicates } from "../arrays";
import { listImageSources, replaceImageSources } from "../articles/imageSources";
import { createThumbnail } from "../files/createThumbnail";
import { discardPath } from "../files/fileOperations";
import { getItemDirectory, splitFileName } from "../files/storagePaths";
import { hashText } from "../hashText";
import { requireItem } from "../items/getItem";
import { LINK_RETRY_DELAYS_MS, MAX_ARTICLE_IMAGES } from "../limits";
import { isInterrupted } from "../network/fetchResource";
import { downloadImage } from "./downloadImage";
import { notifyLinkChange } from "./storeLinkContent";

const IMAGE_CONCURRENCY = 4;
const COMPLETE_STATE = { extractStatus: "ok", lastError: null } as const;
const ARCHIVE_NAME_PATTERN = /^(image|thumbnail)-[\da-f-]+\.\w+$/;

/**
 * Downloads a pending link's thumbnail and article images, and marks the link "ok". After a
 * transient failure, the link keeps the images so far and stays pending while it has attempts left.
 */
export async function archiveImages(
  dependencies: Dependencies,
  itemId: string,
  signal?: AbortSignal,
) {
  const { database } = dependencies;
  const item = await requireItem(database, itemId);
  const html = await selectArticleHtml(database, itemId);
  const sources = listImageSources(html ?? "").slice(0, MAX_ARTICLE_IMAGES);
  const urls = removeDuplicates([item.thumbnailUrl ?? "", ...sources]).filter(isRemoteSource);
  try {
    const { paths, hasRetryableFailure } = await storeImages(dependencies, itemId, urls, signal);
    const coverPath = getLinkedImagePath(item) ?? urls.map((url) => paths.get(url)).find(Boolean);
    const thumbnailPath = coverPath ? await createThumbnail(dependencies, itemId, coverPath) : null;
    const state = hasRetryableFailure
      ? await getRetryState(dependencies, item, signal)
      : COMPLETE_STATE;

    await database.runTransaction(async (transaction) => {
      const current = await requireItem(transaction, itemId);
      const isReplaced =
        current.fetchedAt !== item.fetchedAt ||
        (await selectArticleHtml(transaction, itemId)) !== html;
      if (isReplaced) return;
      if (html) {
        const localHtml = replaceImageSources(html, (source) => paths.get(source) ?? source);
        await updateArticleHtml(transaction, itemId, localHtml);
      }
      await updateItemRows(transaction, [itemId], {
        thumbnailPath: thumbnailPath ?? current.thumbnailPath,
        ...state,
      });
    });
    notifyLinkChange(dependencies, itemId);
  } finally {
    await discardUnusedImages(dependencies, itemId);
  }
}

async function getRetryState(
  dependencies: Dependencies,
  { attemptCount }: Item,
  signal?: AbortSignal,
) {
  if (await isInterrupted(dependencies, signal)) return {};
  const retryDelayMs = LINK_RETRY_DELAYS_MS[attemptCount];
  if (retryDelayMs === undefined) return COMPLETE_STATE;
  return { attemptCount: attemptCount + 1, nextAttemptAt: dependencies.getNow() + retryDelayMs };
}

function isRemoteSource(source: string): boolean {
  return /^https?:/.test(source);
}

function getLinkedImagePath(item: Item): string | null {
  return item.mimeType?.startsWith("image/") ? item.mediaPath : null;
}

function getImageStem(url: string): string {
  return `image-${hashText(url)}`;
}

/** Maps each of `urls` that is now stored to its path. A stored image is not downloaded again. */
async function storeImages(
  dependencies: Dependencies,
  itemId: string,
  urls: string[],
  signal?: AbortSignal,
) {
  const { fileStore } = dependencies;
  const directory = getItemDirectory(itemId);
  const storedNames = await fileStore.listNames(directory);
  const paths = new Map<string, string>();
  let hasRetryableFailure = false;

  async function storeImage(url: string) {
    const stem = getImageStem(url);
    let name = storedNames.find((storedName) => storedName.startsWith(stem));
    if (!name) {
      const { image, isRetryable } = await downloadImage(dependencies, url, signal);
      hasRetryableFailure ||= isRetryable;
      if (!image) return;
      name = `${stem}${image.extension}`;
      await fileStore.writeBytes(`${directory}/${name}`, image.bytes);
    }
    paths.set(url, `${directory}/${name}`);
  }

  const queue = new PQueue({ concurrency: IMAGE_CONCURRENCY });
  await queue.addAll(urls.map((url) => () => storeImage(url))).finally(() => queue.onIdle());
  return { paths, hasRetryableFailure };
}

async function discardUnusedImages(dependencies: Dependencies, itemId: string) {
  const { database, fileStore, storageMutex } = dependencies;
  const directory = getItemDirectory(itemId);
  // A restore moves files into this directory before it commits the rows that name them.
  await storageMutex.runExclusive(async () => {
    const item = await selectItem(database, itemId);
    if (!item) return discardPath(dependencies, directory);
    const sources = listImageSources((await selectArticleHtml(database, itemId)) ?? "");
    const usedPaths = new Set([item.thumbnailPath, item.mediaPath, ...sources]);
    const reusableStems = new Set(sources.filter(isRemoteSource).map(getImageStem));
    for (const name of await fileStore.listNames(directory)) {
      const path = `${directory}/${name}`;
      const isUsed = usedPaths.has(path) || reusableStems.has(splitFileName(name).stem);
      if (ARCHIVE_NAME_PATTERN.test(name) && !isUsed) await discardPath(dependencies, path);
    }
  });
}
