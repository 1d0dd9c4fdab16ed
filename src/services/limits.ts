export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MEGABYTE = 1024 * 1024;

export const REQUEST_TIMEOUT_MS = 15_000;
/** The delay after the first and the second failure. The third failure is final. */
export const LINK_RETRY_DELAYS_MS = [20_000, 120_000];
export const MAX_PAGE_BYTES = 10 * MEGABYTE;
export const MAX_PAGE_ELEMENTS = 100_000;
export const MAX_PAGE_DEPTH = 500;
export const MAX_FEED_BYTES = 25 * MEGABYTE;
export const MAX_IMAGE_BYTES = 15 * MEGABYTE;
export const MAX_ARTICLE_IMAGES = 100;
export const MAX_FILE_BYTES = 200 * MEGABYTE;
export const MAX_RECORDING_SEC = 60 * 60;
export const MAX_IMPORT_FILE_BYTES = 50 * MEGABYTE;
export const MAX_COLLECTION_NAME_LENGTH = 60;
export const MAX_TAG_NAME_LENGTH = 40;
export const MAX_EXCERPT_LENGTH = 280;
