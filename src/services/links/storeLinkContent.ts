import type { SqlExecutor } from "../../types/adapters/database";
import type { ExtractedPage } from "../../types/articles";
import type { Dependencies } from "../../types/dependencies";
import type { Item } from "../../types/items";
import { discardPath } from "../files/fileOperations";
import { getMimeExtension } from "../files/mediaTypes";
import { getItemDirectory, createSafeFileName, splitFileName } from "../files/storagePaths";
import { requireItem } from "../items/getItem";
import { writeItemChanges } from "../items/itemWrites";
import { MAX_EXCERPT_LENGTH } from "../limits";
import { collapseWhitespace, truncateText } from "../text";
import type { DownloadedFile } from "./downloadLink";
import { PENDING_STATE } from "./saveLink";

// Shorter lines are headings and captions.
const PARAGRAPH_PATTERN = /^.{80,}/m;

/**
 * Stores the metadata and article of `page`; a null value keeps the stored one. The item stays
 * pending, and readable, until the link queue has downloaded its images.
 */
export async function storePage(
  { getNow }: Dependencies,
  transaction: SqlExecutor,
  item: Item,
  page: ExtractedPage,
): Promise<void> {
  const excerpt = page.excerpt ?? page.article?.text.match(PARAGRAPH_PATTERN)?.[0];
  const changes: Partial<Item> = {
    ...PENDING_STATE,
    title: item.hasCustomTitle ? item.title : (page.title ?? item.title),
    excerpt: excerpt ? truncateText(excerpt, MAX_EXCERPT_LENGTH) : item.excerpt,
    author: page.author ?? item.author,
    siteName: page.siteName ?? item.siteName,
    publishedAt: page.publishedAt ?? item.publishedAt,
    language: page.language ?? item.language,
    direction: page.direction ?? item.direction,
    thumbnailUrl: page.thumbnailUrl ?? item.thumbnailUrl,
    fetchedAt: getNow(),
    updatedAt: getNow(),
  };
  await writeItemChanges(transaction, item.id, changes, page.article ?? undefined);
}

/** Stores a linked PDF or other file as the item's offline copy. */
export async function storeFile(dependencies: Dependencies, item: Item, file: DownloadedFile) {
  const { database, fileStore, createUuid, getNow } = dependencies;
  const title = getFileTitle(file, item.domain ?? "");
  // The media type decides the extension, because a name such as "download.php" is misleading.
  const extension = getMimeExtension(file.mimeType) || splitFileName(file.name ?? "").extension;
  const stem = createSafeFileName(title);
  const mediaPath = `${getItemDirectory(item.id)}/${stem} (${createUuid().slice(0, 8)})${extension}`;
  await fileStore.writeBytes(mediaPath, file.bytes);
  let unusedPath: string | null = mediaPath;
  try {
    unusedPath = await database.runTransaction(async (transaction) => {
      const current = await requireItem(transaction, item.id);
      if (current.normalizedUrl !== item.normalizedUrl) return mediaPath;
      await writeItemChanges(transaction, item.id, {
        ...PENDING_STATE,
        title: current.hasCustomTitle || current.wordCount !== null ? current.title : title,
        mediaPath,
        mimeType: file.mimeType,
        sizeBytes: file.bytes.length,
        fetchedAt: getNow(),
        updatedAt: getNow(),
      });
      return current.mediaPath;
    });
  } finally {
    if (unusedPath) await discardPath(dependencies, unusedPath);
  }
}

export function notifyLinkChange({ notifyChange }: Dependencies, itemId: string): void {
  notifyChange({ table: "items", ids: [itemId] });
  notifyChange({ table: "articles", ids: [itemId] });
}

function getFileTitle({ name, mimeType }: DownloadedFile, domain: string): string {
  const extension = getMimeExtension(mimeType);
  const stem = name?.replace(/\.[a-z][a-z\d]{1,4}$/i, "") ?? "";
  const words = collapseWhitespace(stem.includes(" ") ? stem : stem.replace(/[_+-]/g, " "));
  return words || `${extension.slice(1).toUpperCase() || "File"} from ${domain}`;
}
