export type FeedErrorCode = "feed_not_found";
