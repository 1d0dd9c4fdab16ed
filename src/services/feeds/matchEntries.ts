import type { StoredEntryKey } from "../../types/feeds";
import { groupByKey } from "../arrays";
import { GUID_SUFFIX_SEPARATOR, type IncomingEntry } from "./identifyEntries";
import type { Steps } from "../steps";

type MatchFields = Omit<StoredEntryKey, "id" | "isPruned" | "storyKey"> & {
  storyKey: number | null;
};

// Each rule returns a key that is equal for two versions of one entry, or null if it does not apply.
// The guid alone comes late, because some feeds number their entries by position.
const MATCH_RULES: ((fields: MatchFields) => string | null)[] = [
  ({ linkTitleHash, publishedAt, guid }) => `${linkTitleHash} ${publishedAt} ${guid}`,
  ({ linkTitleHash, publishedAt }) => joinKey(linkTitleHash, publishedAt),
  ({ linkTitleHash, guid }) => joinKey(linkTitleHash, guid),
  ({ linkTitleHash, contentHash }) => joinKey(linkTitleHash, contentHash),
  ({ storyKey, guid }) => joinKey(removeGuidSuffix(guid), storyKey),
  ({ guid }) => guid,
];

/** Pairs entries with stored keys, each at most once. An entry without a pair is new. */
export function* matchEntries(
  entries: IncomingEntry[],
  storedKeys: StoredEntryKey[],
): Steps<Map<IncomingEntry, StoredEntryKey>> {
  const matches = new Map<IncomingEntry, StoredEntryKey>();
  const unmatchedKeys = new Set(storedKeys);
  for (const getKey of MATCH_RULES) {
    if (unmatchedKeys.size === 0) break;
    const candidates = groupByKey([...unmatchedKeys], getKey);
    candidates.delete(null);
    for (const entry of entries) {
      if (matches.has(entry)) continue;
      const storedKey = candidates.get(getKey(entry))?.shift();
      if (storedKey) {
        matches.set(entry, storedKey);
        unmatchedKeys.delete(storedKey);
      }
      yield;
    }
  }
  return matches;
}

function joinKey(first: string | number, second: string | number | null): string | null {
  return second === null ? null : `${first} ${second}`;
}

function removeGuidSuffix(guid: string): string {
  return guid.split(GUID_SUFFIX_SEPARATOR, 1).join("");
}
