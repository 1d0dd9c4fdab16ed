import { selectItemCollectionIds } from "../../database/items";
import { selectShareDrafts } from "../../database/shareDrafts";
import type { Dependencies } from "../../types/dependencies";
import { splitIntoBatches } from "../arrays";
import { DAY_MS } from "../limits";
import { yieldToEventLoop } from "../yieldToEventLoop";
import { discardPath } from "./fileOperations";
import { MEDIA_DIRECTORY, SHARES_DIRECTORY, TEMPORARY_DIRECTORY } from "./storagePaths";

const LAST_CLEANUP_KEY = "lastFileCleanupAt";
const LOOKUP_BATCH_SIZE = 2000;

/**
 * Deletes, at most once a day, the files that an interrupted operation left behind. A directory is
 * written before the row that names it, so only those unchanged for a day count as abandoned.
 */
export async function cleanUpFiles(dependencies: Dependencies): Promise<void> {
  const { database, settingsStorage, storageMutex, getNow } = dependencies;
  const lastCleanupAt = Number(await settingsStorage.getItem(LAST_CLEANUP_KEY));
  if (Math.abs(getNow() - lastCleanupAt) < DAY_MS) return;
  await storageMutex.runExclusive(async () => {
    await deleteOrphans(dependencies, TEMPORARY_DIRECTORY, async () => []);
    await deleteOrphans(dependencies, SHARES_DIRECTORY, () => selectShareDrafts(database));
    await deleteOrphans(dependencies, MEDIA_DIRECTORY, (ids) =>
      selectItemCollectionIds(database, ids),
    );
  });
  await settingsStorage.setItem(LAST_CLEANUP_KEY, String(getNow()));
}

async function deleteOrphans(
  dependencies: Dependencies,
  directory: string,
  selectOwners: (names: string[]) => Promise<{ id: string }[]>,
) {
  const { fileStore, getNow } = dependencies;
  for (const names of splitIntoBatches(await fileStore.listNames(directory), LOOKUP_BATCH_SIZE)) {
    const ownerIds = new Set((await selectOwners(names)).map((owner) => owner.id));
    for (const name of names.filter((name) => !ownerIds.has(name))) {
      const path = `${directory}/${name}`;
      const info = await fileStore.getInfo(path);
      if (info && getNow() - info.modifiedAt > DAY_MS) await discardPath(dependencies, path);
      await yieldToEventLoop();
    }
  }
}
