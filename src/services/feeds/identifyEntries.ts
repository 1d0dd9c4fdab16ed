import { removeNulCharacters } from "../../database/parameters";
import type { EntryKey, FeedEntry } from "../../types/feeds";
import { groupByKey } from "../arrays";
import { hashText } from "../hashText";
import { normalizeFeedUrl, removeUrlVariants } from "./feedUrls";
import { mapInSteps, type Steps } from "../steps";

/** Precedes the suffix that tells apart the entries which share a guid. */
export const GUID_SUFFIX_SEPARATOR = "\n";

export type IncomingEntry = EntryKey & {
  entry: FeedEntry;
  link: string | null;
  normalizedLink: string | null;
  /** A hash of `link`. Null when `link` does not identify this one entry. */
  storyKey: number | null;
};

/** Gives each entry of one document a distinct guid, and drops repeated entries. */
export function* identifyEntries(entries: FeedEntry[]): Steps<IncomingEntry[]> {
  const identifiedEntries = yield* mapInSteps(entries.filter(hasData), identifyEntry);
  const distinctEntries = removeRepeats(identifiedEntries);
  yield;
  for (const entry of listSharing(distinctEntries, ({ storyKey }) => storyKey))
    entry.storyKey = null;
  for (const entry of listSharing(distinctEntries, ({ guid }) => guid)) {
    entry.guid += `${GUID_SUFFIX_SEPARATOR}${entry.linkTitleHash}`;
  }
  for (const entry of listSharing(distinctEntries, ({ guid }) => guid)) {
    entry.guid += `-${entry.publishedAt}-${entry.contentHash}`;
  }
  return distinctEntries;
}

function hasData({ guid, link, title, enclosureUrl, content }: FeedEntry): boolean {
  return Boolean(guid || link || title || enclosureUrl || content.source);
}

function identifyEntry(entry: FeedEntry): IncomingEntry {
  const { title, summary, publishedAt, enclosureUrl, content } = entry;
  const link = entry.originalLink ?? entry.link ?? enclosureUrl;
  const normalizedLink = link && normalizeFeedUrl(link);
  const address = removeUrlVariants(normalizedLink ?? "");
  const linkHash = hashToInteger(address);
  // Without a link or title, only its text tells an entry from others of the same date.
  const heading = title || (link ? "" : (summary ?? ""));
  const guid =
    removeNulCharacters(entry.guid) ?? link ?? String(hashToInteger(`${heading} ${publishedAt}`));
  // Hashing all of the content would cost more than parsing it.
  const fingerprint = `${content.source.length} ${enclosureUrl?.length} ${summary ?? enclosureUrl ?? entry.imageUrl}`;
  return {
    entry,
    link,
    normalizedLink,
    guid,
    // A home page is not a story.
    storyKey: address.includes("/") ? linkHash : null,
    linkTitleHash: hashToInteger(`${linkHash} ${heading}`),
    contentHash: content.source || enclosureUrl ? hashToInteger(fingerprint) : null,
    publishedAt,
  };
}

/** An entry repeats one with the same link and title if two of guid, date and content are equal. */
function removeRepeats(entries: IncomingEntry[]): IncomingEntry[] {
  const repeats = new Set<IncomingEntry>();
  const seenKeys = new Set<string>();
  for (const incoming of listSharing(entries, ({ linkTitleHash }) => linkTitleHash)) {
    const { guid, link, linkTitleHash, publishedAt, contentHash } = incoming;
    const keys = [
      `${linkTitleHash} date ${publishedAt ?? contentHash} ${guid}`,
      `${linkTitleHash} content ${contentHash ?? publishedAt} ${guid}`,
    ];
    if (link !== null && (publishedAt !== null || contentHash !== null)) {
      keys.push(`${linkTitleHash} ${publishedAt} ${contentHash}`);
    }
    if (keys.some((key) => seenKeys.has(key))) repeats.add(incoming);
    keys.forEach((key) => seenKeys.add(key));
  }
  return entries.filter((entry) => !repeats.has(entry));
}

/** Returns the entries whose key is also the key of another entry. */
function listSharing(entries: IncomingEntry[], getKey: (entry: IncomingEntry) => unknown) {
  return [...groupByKey(entries, getKey).values()].filter((group) => group.length > 1).flat();
}

/** Returns 52 bits of `hashText`, which SQLite indexes more compactly as a number. */
export function hashToInteger(text: string): number {
  return parseInt(hashText(text).slice(0, 13), 16);
}
