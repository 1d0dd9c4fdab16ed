import { selectItemIdsByUrl, updateItemRows } from "../../database/items";
import type { SqlExecutor } from "../../types/adapters/database";
import type { Dependencies } from "../../types/dependencies";
import type { CaptureOptions, SaveResult } from "../../types/items";
import { buildItem, insertItems, type NewItem, notifyLibraryChange } from "../items/itemWrites";
import { reindexItemTags } from "../search/reindexItems";
import { assignTags } from "../tags/assignTags";
import { collapseWhitespace } from "../text";
import { normalizeUrl } from "./normalizeUrl";
import { decodeUrlText, getDomain, parseTypedUrl } from "./webUrls";

/** A link that the user saves is fetched before the finds of watchers and imported links. */
export const FETCH_PRIORITY = { bulk: 0, interactive: 1 };

/** Makes a link due for the queue, with all of its attempts left. */
export const PENDING_STATE = {
  extractStatus: "pending",
  attemptCount: 0,
  nextAttemptAt: 0,
  lastError: null,
} as const;

/** `title` is provisional: the page's own title replaces it. */
export type LinkInput = CaptureOptions & { url: string; title?: string | null };

/** Returns the title of a link whose page is not fetched: its host and path. */
export function getPlaceholderTitle(url: string): string {
  return decodeUrlText(
    url.replace(/^https?:\/\/([^/@]*@)?(www\.)?/i, "").replace(/\/?([?#].*)?$/, ""),
  );
}

/** Returns an unsaved pending link. Throws if `input.url` is not an http(s) address. */
export function buildLinkItem(
  dependencies: Pick<Dependencies, "createUuid" | "getNow">,
  input: LinkInput,
): NewItem & { normalizedUrl: string } {
  const url = parseTypedUrl(input.url);
  const item = buildItem(
    dependencies,
    {
      type: "link",
      title: collapseWhitespace(input.title ?? "") || getPlaceholderTitle(url),
      url,
      domain: getDomain(url),
      extractStatus: "pending",
      fetchPriority: FETCH_PRIORITY.interactive,
    },
    input,
  );
  return { ...item, normalizedUrl: normalizeUrl(url) };
}

/** Inserts the `links` whose URL is neither stored nor earlier in the list, and returns those. */
export async function insertNewLinks<Link extends NewItem & { normalizedUrl: string }>(
  dependencies: Pick<Dependencies, "createUuid">,
  transaction: SqlExecutor,
  links: Link[],
): Promise<Link[]> {
  const storedIds = await selectItemIdsByUrl(
    transaction,
    links.map((link) => link.normalizedUrl),
  );
  const knownUrls = new Set(storedIds.keys());
  const newLinks = [];
  for (const link of links) {
    if (!knownUrls.has(link.normalizedUrl)) newLinks.push(link);
    knownUrls.add(link.normalizedUrl);
  }
  await insertItems(dependencies, transaction, newLinks);
  return newLinks;
}

export async function findLinkItemId(executor: SqlExecutor, url: string): Promise<string | null> {
  const normalizedUrl = normalizeUrl(url);
  return (await selectItemIdsByUrl(executor, [normalizedUrl])).get(normalizedUrl) ?? null;
}

/** Inserts a link, or adds the collection and tags of `input` to the item that has its URL. */
export async function upsertLink(
  dependencies: Pick<Dependencies, "createUuid" | "getNow">,
  transaction: SqlExecutor,
  input: LinkInput,
): Promise<SaveResult> {
  const link = buildLinkItem(dependencies, input);
  const itemId = await findLinkItemId(transaction, link.normalizedUrl);
  if (itemId === null) {
    await insertItems(dependencies, transaction, [link]);
    return { itemId: link.id, isDuplicate: false };
  }
  const { collectionId, tagNames, updatedAt } = link;
  if (collectionId) await updateItemRows(transaction, [itemId], { collectionId, updatedAt });
  if (tagNames.length > 0) {
    await assignTags(
      dependencies,
      transaction,
      tagNames.map((tagName) => ({ itemId, tagName })),
    );
    await reindexItemTags(transaction, [itemId]);
  }
  return { itemId, isDuplicate: true };
}

/** Commits the link without a network request. The link queue fetches its page afterwards. */
export async function saveLink(dependencies: Dependencies, input: LinkInput): Promise<SaveResult> {
  const result = await dependencies.database.runTransaction((transaction) =>
    upsertLink(dependencies, transaction, input),
  );
  notifyLibraryChange(dependencies, [result.itemId]);
  return result;
}
