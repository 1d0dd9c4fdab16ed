import type { Dependencies } from "../../types/dependencies";
import { hasErrorCode } from "../../types/errors";
import { getItemDirectory } from "./storagePaths";

const THUMBNAIL_WIDTH = 720;

/** Returns the path of a new thumbnail in the item's directory, or null for an undecodable image. */
export async function createThumbnail(
  {
    imageResizer,
    logger,
    createUuid,
  }: Pick<Dependencies, "imageResizer" | "logger" | "createUuid">,
  itemId: string,
  sourcePath: string,
): Promise<string | null> {
  // Image views cache by URI, so each thumbnail gets a name of its own.
  const thumbnailPath = `${getItemDirectory(itemId)}/thumbnail-${createUuid()}.webp`;
  try {
    await imageResizer.writeThumbnail(sourcePath, thumbnailPath, THUMBNAIL_WIDTH);
    return thumbnailPath;
  } catch (error) {
    if (hasErrorCode(error, "storage_full")) throw error;
    logger.logWarning(`writeThumbnail failed for sourcePath ${sourcePath}`, error);
    return null;
  }
}
