import type { ErrorMessages } from "../../types/errors";
import type { FeedErrorCode } from "../../types/feeds";

export const FEED_ERROR_MESSAGES: ErrorMessages<FeedErrorCode> = {
  feed_not_found: ({ host }) => `Couldn't find a feed on ${host}.`,
  feed_invalid: "This address doesn't return a feed. It may have moved or need a sign-in.",
  feed_truncated: "The feed arrived incomplete or damaged.",
  feed_already_followed: ({ title }) => `You already follow “${title}”.`,
  feed_article_unlinked: "This article has no web address.",
  feed_full_text_unavailable: "The page has no more text than the feed.",
  opml_invalid: "This isn't an OPML file. Export one from your other feed reader.",
  opml_truncated: "This OPML file is incomplete. Export it again.",
};
