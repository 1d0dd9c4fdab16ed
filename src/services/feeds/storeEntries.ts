import { upsertFeedArticleContents } from "../../database/feedArticleContents";
import { releaseGuids, selectEntryKeys, upsertFeedArticles } from "../../database/feedArticles";
import { deletePrunedEntries, upsertPrunedEntries } from "../../database/feedPrunedEntries";
import type { SqlExecutor } from "../../types/adapters/database";
import type { Dependencies } from "../../types/dependencies";
import type { StoredEntryKey } from "../../types/feeds";
import { splitIntoBatches } from "../arrays";
import { GUID_SUFFIX_SEPARATOR, hashToInteger, type IncomingEntry } from "./identifyEntries";
import { matchEntries } from "./matchEntries";
import { RETENTION_MS } from "./pruneFeedArticles";
import { mapInSteps, runStepsInSlices } from "../steps";

const WRITE_BATCH_SIZE = 100;

type StoreContext = Pick<Dependencies, "createUuid"> & { feedId: string; now: number };

/** Inserts the new entries of a feed and updates the edited ones. Returns the written ids. */
export async function storeEntries(
  { createUuid, getNow }: Pick<Dependencies, "createUuid" | "getNow">,
  transaction: SqlExecutor,
  feedId: string,
  entries: IncomingEntry[],
): Promise<string[]> {
  const now = getNow();
  const storedKeys = await selectEntryKeys(transaction, feedId, {
    guids: entries.map((entry) => entry.guid),
    linkTitleHashes: entries.map((entry) => entry.linkTitleHash),
    storyKeys: entries.flatMap(listStoryKeys),
  });
  const rows = await runStepsInSlices(buildRows({ createUuid, feedId, now }, entries, storedKeys));
  const articles = rows.filter((row) => !row.storedKey?.isPruned);

  await releaseGuids(
    transaction,
    articles.filter(({ storedKey, guid }) => storedKey && storedKey.guid !== guid).map(getId),
  );
  for (const batch of splitIntoBatches(articles, WRITE_BATCH_SIZE)) {
    await upsertFeedArticles(transaction, batch);
    await upsertFeedArticleContents(
      transaction,
      batch.map(({ id, content }) => ({ articleId: id, ...content })),
    );
  }
  await upsertPrunedEntries(
    transaction,
    rows.filter((row) => row.storedKey?.isPruned).map((row) => ({ ...row, lastSeenAt: now })),
  );
  // A key outlives its entry's absence, because a feed can be empty or stale for a while.
  await deletePrunedEntries(transaction, feedId, now - RETENTION_MS);
  return articles.map(getId);
}

/** Returns a row for each entry that is new, edited or pruned. */
function* buildRows(context: StoreContext, entries: IncomingEntry[], storedKeys: StoredEntryKey[]) {
  const matches = yield* matchEntries(entries, storedKeys);
  const changedEntries = entries.filter((entry) => !isCurrent(entry, matches.get(entry)));
  const changedKeys = new Set(changedEntries.map((entry) => matches.get(entry)));
  const usedGuids = new Set(
    storedKeys.filter((key) => !changedKeys.has(key)).map((key) => key.guid),
  );
  const usedStoryKeys = new Set(storedKeys.map((key) => key.storyKey));

  // With a shared prefix, the ids of one refresh fall on a few index pages instead of one each.
  const idPrefix = context.createUuid();

  // Feeds list their newest entry first, and the later row comes first among equal dates.
  return yield* mapInSteps(changedEntries.reverse(), (incoming, index) => {
    const { guid, publishedAt } = incoming;
    const storedKey = matches.get(incoming);
    const id = storedKey?.id ?? `${idPrefix}-${index}`;
    const storyKey =
      storedKey?.storyKey ??
      listStoryKeys(incoming).find((key) => !usedStoryKeys.has(key)) ??
      hashToInteger(id);
    usedStoryKeys.add(storyKey);
    return {
      ...incoming.entry,
      ...incoming,
      id,
      storedKey,
      feedId: context.feedId,
      guid: usedGuids.has(guid) ? `${guid}${GUID_SUFFIX_SEPARATOR}${id}` : guid,
      storyKey,
      read: false,
      fetchedAt: context.now,
      sortAt:
        publishedAt !== null && publishedAt > 0 ? Math.min(publishedAt, context.now) : context.now,
    };
  });
}

function isCurrent(entry: IncomingEntry, storedKey: StoredEntryKey | undefined): boolean {
  return (
    storedKey?.isPruned === false &&
    storedKey.guid === entry.guid &&
    storedKey.linkTitleHash === entry.linkTitleHash &&
    storedKey.contentHash === entry.contentHash &&
    storedKey.publishedAt === entry.publishedAt
  );
}

/** Returns the keys under which another feed can list the same story, in order of preference. */
function listStoryKeys(entry: IncomingEntry): number[] {
  if (entry.link === null) return [];
  const datedKey = Math.abs(entry.linkTitleHash - Math.abs(entry.publishedAt ?? 0));
  return entry.storyKey === null ? [datedKey] : [entry.storyKey, datedKey];
}

function getId(row: { id: string }): string {
  return row.id;
}
