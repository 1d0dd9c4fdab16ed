import type { ErrorMessages } from "../../types/errors";
import type { FeedErrorCode } from "../../types/feeds";

export const FEED_ERROR_MESSAGES: ErrorMessages<FeedErrorCode> = {
  feed_not_found: ({ host }) => `Couldn't find a feed on ${host}.`,
};
