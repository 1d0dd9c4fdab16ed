import type { Dependencies } from "../../types/dependencies";
import { splitIntoBatches } from "../arrays";
import { discardPath } from "../files/fileOperations";
import { CACHE_DIRECTORY } from "../files/storagePaths";
import { MEGABYTE } from "../limits";
import { yieldToEventLoop } from "../yieldToEventLoop";

export const IMAGE_CACHE_DIRECTORY = `${CACHE_DIRECTORY}/images`;

const MAX_CACHE_BYTES = 100 * MEGABYTE;
const RETAINED_FRACTION = 0.7;
// File operations block the JavaScript thread on a phone.
const FILES_PER_TASK = 20;

/** When the cache exceeds `maxBytes`, deletes its oldest files until it has room again. */
export async function trimImageCache(dependencies: Dependencies, maxBytes = MAX_CACHE_BYTES) {
  const { fileStore } = dependencies;
  let totalBytes = (await fileStore.getInfo(IMAGE_CACHE_DIRECTORY))?.sizeBytes ?? 0;
  if (totalBytes <= maxBytes) return;
  for (const files of splitIntoBatches(await listOldestFirst(dependencies), FILES_PER_TASK)) {
    for (const { path, sizeBytes } of files) {
      if (totalBytes <= maxBytes * RETAINED_FRACTION) return;
      await discardPath(dependencies, path);
      totalBytes -= sizeBytes;
    }
    await yieldToEventLoop();
  }
}

async function listOldestFirst({ fileStore }: Dependencies) {
  const files = [];
  const allNames = await fileStore.listNames(IMAGE_CACHE_DIRECTORY);
  for (const names of splitIntoBatches(allNames, FILES_PER_TASK)) {
    for (const name of names) {
      const path = `${IMAGE_CACHE_DIRECTORY}/${name}`;
      const info = await fileStore.getInfo(path);
      if (info) files.push({ path, ...info });
    }
    await yieldToEventLoop();
  }
  return files.sort((first, second) => first.modifiedAt - second.modifiedAt);
}
