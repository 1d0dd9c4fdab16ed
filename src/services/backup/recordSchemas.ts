import { z } from "zod";

import type { BackupEntity } from "../../types/backup";
import { ITEM_TYPES } from "../../types/items";
import { parseCollectionName } from "../collections/collectionNames";
import { isWebUrl } from "../imports/isWebUrl";
import { parseTagName } from "../tags/assignTags";

// An id becomes a directory name.
const id = z.string().regex(/^[\w-]{1,100}$/);
const text = z.string();
const optionalText = text.nullable();
const count = z.int().nonnegative();
// The range of Date, outside which formatting throws.
const timestamp = z.int().min(-8.64e15).max(8.64e15);
// SQLite returns 0 and 1.
const flag = z.literal([true, false, 1, 0]).transform(Boolean);
const url = text.refine(isWebUrl);
// A publisher's value that the user never entered is not worth refusing a backup for.
const publisherUrl = url.nullable().catch(null);
const publisherDate = timestamp.nullable().catch(null);

function createNameSchema(parseName: (input: string) => string) {
  return text.transform((input, context) => {
    try {
      return parseName(input);
    } catch (error) {
      context.addIssue(String(error));
      return z.NEVER;
    }
  });
}

const item = z
  .object({
    id,
    type: z.enum(ITEM_TYPES),
    title: text,
    hasCustomTitle: flag,
    url: url.nullable(),
    body: optionalText,
    quoteSource: optionalText,
    excerpt: optionalText,
    notes: text,
    tagNames: z.array(createNameSchema(parseTagName)),
    collectionId: id.nullable(),
    favorite: flag,
    readProgress: z.number().min(0).max(1),
    readAt: timestamp.nullable(),
    origin: z.enum(["manual", "share", "feed", "watcher"]),
    createdAt: timestamp,
    updatedAt: timestamp,
    mediaPath: optionalText,
    thumbnailPath: optionalText,
    thumbnailUrl: publisherUrl,
    mimeType: optionalText,
    sizeBytes: count.nullable(),
    durationSec: z.int().nullable(),
    extractStatus: z.enum(["none", "pending", "ok", "failed"]),
    lastError: optionalText,
    attemptCount: count,
    nextAttemptAt: z.int(),
    fetchPriority: z.int(),
    fetchedAt: timestamp.nullable(),
    author: optionalText,
    siteName: optionalText,
    language: optionalText,
    direction: z.enum(["ltr", "rtl"]).nullable(),
    publishedAt: publisherDate,
    wordCount: count.nullable(),
    article: z.object({ html: text, text }).nullable(),
  })
  .refine((fields) => fields.type !== "link" || fields.url !== null, { path: ["url"] });

const feedEntryFields = {
  id,
  feedId: id,
  guid: text,
  storyKey: count,
  linkTitleHash: count,
  contentHash: count.nullable(),
  publishedAt: publisherDate,
};

const feedArticle = z.object({
  ...feedEntryFields,
  title: text,
  link: publisherUrl,
  normalizedLink: optionalText,
  summary: optionalText,
  author: optionalText,
  imageUrl: publisherUrl,
  enclosureUrl: publisherUrl,
  enclosureType: optionalText,
  read: flag,
  savedItemId: id.nullable(),
  isFullTextAttempted: flag,
  fetchedAt: timestamp,
  sortAt: timestamp,
  wordCount: count,
  content: z
    .object({
      format: z.enum(["html", "escapedHtml"]),
      baseUrl: url,
      source: text,
      fullHtml: optionalText,
    })
    .nullable(),
});

const feed = z.object({
  id,
  title: text,
  hasCustomTitle: flag,
  feedUrl: url,
  siteUrl: publisherUrl,
  iconUrl: publisherUrl,
  language: optionalText,
  groupName: optionalText,
  fetchesFullText: flag,
  lastFetchedAt: timestamp.nullable(),
  nextRefreshAt: z.int(),
  etag: optionalText,
  lastModified: optionalText,
  status: z.enum(["active", "error"]),
  lastError: optionalText,
});

const watcher = z.object({
  id,
  url,
  filter: optionalText,
  intervalHours: z.literal([1, 6, 12, 24]),
  collectionId: id.nullable(),
  status: z.enum(["active", "paused"]),
  consecutiveFailures: count,
  newLinkCount: count,
  lastCheckedAt: timestamp.nullable(),
  lastError: optionalText,
  createdAt: timestamp,
  knownLinks: z.array(text).nullable(),
});

/**
 * In the order of writing. A backup does not block writes, so each entity precedes those it refers
 * to: a reference then lacks its target only if the user deleted that target meanwhile.
 */
export const RECORD_SCHEMAS = {
  watchers: watcher,
  items: item,
  feedArticles: feedArticle,
  feedPrunedEntries: z.object({ ...feedEntryFields, lastSeenAt: timestamp }),
  feeds: feed,
  collections: z.object({
    id,
    name: createNameSchema(parseCollectionName),
    color: text.regex(/^#[\da-f]{6}$/i),
    createdAt: timestamp,
  }),
  tags: z.object({ id, name: createNameSchema(parseTagName) }),
  collectionSuggestions: z.object({
    id,
    basis: z.enum(["tag", "domain"]),
    name: text,
    dismissed: flag,
    createdAt: timestamp,
  }),
} satisfies Record<BackupEntity, z.ZodType>;

export const BACKUP_ENTITIES = Object.keys(RECORD_SCHEMAS) as BackupEntity[];

export type EntityRecord<Entity extends BackupEntity> = z.output<(typeof RECORD_SCHEMAS)[Entity]>;
