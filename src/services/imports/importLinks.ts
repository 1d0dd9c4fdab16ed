import type {
  ExportedLink,
  LinkExport,
  LinkImportReport,
  ProgressListener,
} from "../../types/backup";
import type { Dependencies } from "../../types/dependencies";
import { hasErrorCode } from "../../types/errors";
import { splitIntoBatches } from "../arrays";
import { notifyLibraryChange } from "../items/itemWrites";
import { MAX_TAG_NAME_LENGTH } from "../limits";
import { buildLinkItem, FETCH_PRIORITY, insertNewLinks } from "../links/saveLink";
import { parseTagName } from "../tags/assignTags";
import { takePrefix } from "../text";

const IMPORT_BATCH_SIZE = 250;

type LinkItem = ReturnType<typeof buildLinkItem>;

/** Adds the links as pending items in one transaction. The link queue fetches them afterwards. */
export async function importLinks(
  dependencies: Dependencies,
  { links, invalidCount }: LinkExport,
  onProgress?: ProgressListener,
): Promise<LinkImportReport> {
  const counts = { addedCount: 0, duplicateCount: 0, invalidCount };
  const batches = splitIntoBatches(links, IMPORT_BATCH_SIZE);
  await dependencies.database.runTransaction(async (transaction) => {
    for (const [index, batch] of batches.entries()) {
      onProgress?.({ step: "adding", fraction: index / batches.length });
      const items = batch.flatMap((link) => buildImportedItem(dependencies, link) ?? []);
      const addedItems = await insertNewLinks(dependencies, transaction, items);
      counts.addedCount += addedItems.length;
      counts.duplicateCount += items.length - addedItems.length;
      counts.invalidCount += batch.length - items.length;
    }
  });
  if (counts.addedCount > 0) notifyLibraryChange(dependencies);
  return { source: "links", ...counts };
}

/** Returns null when `link.url` cannot be saved. */
function buildImportedItem(dependencies: Dependencies, link: ExportedLink): LinkItem | null {
  // Pocket writes the URL in place of a missing title.
  const title = /^https?:\/\/\S*$/i.test(link.title) ? "" : link.title;
  try {
    const item = buildLinkItem(dependencies, { url: link.url, title });
    const createdAt = Math.min(link.createdAt ?? item.createdAt, item.createdAt);
    return Object.assign(item, {
      // U+FFFD marks a character that the file's encoding lost, so the page's own title is better.
      hasCustomTitle: title !== "" && !title.includes("\ufffd"),
      tagNames: link.tags.flatMap((tag) => shortenTagName(tag) ?? []),
      notes: link.notes,
      favorite: link.isFavorite,
      readAt: link.isRead ? createdAt : null,
      fetchPriority: FETCH_PRIORITY.bulk,
      createdAt,
    });
  } catch (error) {
    if (hasErrorCode(error, "url_invalid")) return null;
    throw error;
  }
}

/** Returns a valid tag name, cut to MAX_TAG_NAME_LENGTH, or null when nothing of `tag` remains. */
function shortenTagName(tag: string): string | null {
  try {
    return parseTagName(takePrefix(tag.toLowerCase().normalize("NFC"), MAX_TAG_NAME_LENGTH));
  } catch {
    return null;
  }
}
