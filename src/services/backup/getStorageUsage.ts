import { selectStoredSizes } from "../../database/backup/libraryTables";
import type { StorageUsage } from "../../types/backup";
import type { Dependencies } from "../../types/dependencies";
import {
  BACKUPS_DIRECTORY,
  CACHE_DIRECTORY,
  MEDIA_DIRECTORY,
  SHARES_DIRECTORY,
  TEMPORARY_DIRECTORY,
} from "../files/storagePaths";

export async function getStorageUsage({
  database,
  fileStore,
}: Dependencies): Promise<StorageUsage> {
  async function measureDirectories(...directories: string[]) {
    const infos = await Promise.all(directories.map((directory) => fileStore.getInfo(directory)));
    return infos.reduce((total, info) => total + (info?.sizeBytes ?? 0), 0);
  }

  const sizes = await selectStoredSizes(database);
  const mediaBytes = await measureDirectories(MEDIA_DIRECTORY);
  return {
    ...sizes,
    // No column holds the size of article images and thumbnails.
    link: Math.max(mediaBytes - sizes.image - sizes.file - sizes.audio, 0),
    backups: await measureDirectories(BACKUPS_DIRECTORY),
    temporary: await measureDirectories(TEMPORARY_DIRECTORY, SHARES_DIRECTORY, CACHE_DIRECTORY),
  };
}
