import { Mutex } from "async-mutex";
import { File } from "expo-file-system";
import { ImageManipulator, type ImageRef, SaveFormat } from "expo-image-manipulator";

import type { ImageResizer } from "../../types/adapters/files";
import { writeThroughStagingFile } from "./fileEntries";
import { getStorageUri } from "./storageUris";

const QUALITY = 0.8;

// A decoded 48-megapixel photo takes about 200 MB, so only one is in memory at a time.
const mutex = new Mutex();

export const phoneImageResizer: ImageResizer = {
  writeThumbnail: (sourcePath, targetPath, maxWidth) =>
    mutex.runExclusive(() =>
      writeThroughStagingFile(getStorageUri(targetPath), async (stagingUri) => {
        const format = targetPath.endsWith(".webp") ? SaveFormat.WEBP : SaveFormat.JPEG;
        const cacheUri = await saveResizedImage(getStorageUri(sourcePath), maxWidth, format);
        await new File(cacheUri).move(new File(stagingUri));
      }),
    ),
};

async function saveResizedImage(sourceUri: string, maxWidth: number, format: SaveFormat) {
  const context = ImageManipulator.manipulate(sourceUri);
  let original: ImageRef | undefined;
  let resized: ImageRef | undefined;
  try {
    original = await context.renderAsync();
    if (original.width > maxWidth) {
      resized = await context.resize({ width: maxWidth }).renderAsync();
    }
    return (await (resized ?? original).saveAsync({ format, compress: QUALITY })).uri;
  } finally {
    resized?.release();
    original?.release();
    context.release();
  }
}
