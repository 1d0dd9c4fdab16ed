import { deleteCleanupCandidates } from "../../database/backup/cleanupCandidates";
import { insertMissingRows, selectStoredIds } from "../../database/backup/libraryTables";
import { insertItemRows, selectItemIdsByUrl } from "../../database/items";
import type { SqlExecutor } from "../../types/adapters/database";
import type { Dependencies } from "../../types/dependencies";
import { normalizeUrl } from "../links/normalizeUrl";
import { getDomain } from "../links/webUrls";
import { createSortKey } from "../names";
import { reindexItems } from "../search/reindexItems";
import { assignTags } from "../tags/assignTags";
import { cleanArticleHtml } from "./cleanArticleHtml";
import { listMediaPaths } from "./itemMedia";
import type { OpenBackup } from "./openBackup";
import type { EntityRecord } from "./recordSchemas";

type ItemRecord = EntityRecord<"items">;
type DerivedItem = ReturnType<typeof addDerivedFields>;

/** Inserts the `records` whose id and link are new, with their files, and returns their ids. */
export async function mergeItems(
  dependencies: Dependencies,
  transaction: SqlExecutor,
  backup: OpenBackup,
  records: ItemRecord[],
): Promise<string[]> {
  const items = await filterNewItems(transaction, records.map(addDerivedFields));
  for (const { id, article } of items) {
    if (article) article.html = cleanArticleHtml(article.html, id);
  }
  const itemIds = items.map((item) => item.id);
  const mediaPaths = items.flatMap(listMediaPaths);
  await moveMediaFiles(dependencies, backup, mediaPaths);
  await deleteCleanupCandidates(transaction, mediaPaths);
  await insertItemRows(transaction, items);
  await insertMissingRows(
    transaction,
    "articles",
    items.flatMap(({ id, article }) => (article ? { itemId: id, ...article } : [])),
  );
  await assignTags(
    dependencies,
    transaction,
    items.flatMap(({ id, tagNames }) => tagNames.map((tagName) => ({ itemId: id, tagName }))),
  );
  await reindexItems(transaction, itemIds);
  return itemIds;
}

function addDerivedFields(record: ItemRecord) {
  const { type, url, title } = record;
  return Object.assign(record, {
    normalizedUrl: type === "link" && url ? normalizeUrl(url) : null,
    domain: url && getDomain(url),
    sortTitle: createSortKey(title),
  });
}

async function filterNewItems(transaction: SqlExecutor, items: DerivedItem[]) {
  const knownIds = await selectStoredIds(transaction, "items", items);
  const urls = items.flatMap((item) => item.normalizedUrl ?? []);
  const knownUrls = new Set((await selectItemIdsByUrl(transaction, urls)).keys());
  return items.filter(({ id, normalizedUrl }) => {
    if (knownIds.has(id) || (normalizedUrl && knownUrls.has(normalizedUrl))) return false;
    knownIds.add(id);
    if (normalizedUrl) knownUrls.add(normalizedUrl);
    return true;
  });
}

/** A media path always names the same content, so a file of the old library is never replaced. */
async function moveMediaFiles({ fileStore }: Dependencies, backup: OpenBackup, paths: string[]) {
  for (const path of paths) {
    if (await fileStore.getInfo(path)) continue;
    await fileStore.movePath(backup.getExtractedPath(path), path);
  }
}
