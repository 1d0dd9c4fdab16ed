/** Without `feedId` or `groupName`, the screen shows All Articles. */
export type FeedArticlesParams = { feedId?: string; groupName?: string };

export type FeedReaderParams = { articleId: string };
