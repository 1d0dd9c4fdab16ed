import type { FeedArticleFilter, FeedListKey, FeedScope } from "./feeds";

/** Without `feedId` or `groupName`, the screen shows All Articles. */
export type FeedArticlesParams = FeedScope & { initialFilter?: FeedArticleFilter };

/** `listKey` names the list that the previous and next articles come from. */
export type FeedReaderParams = { articleId: string; listKey: FeedListKey };
