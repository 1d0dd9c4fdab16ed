import { useEffect } from "react";

import { useListFeedArticlesInfiniteQuery } from "../../store/feeds/feedsApi";
import type { FeedListKey } from "../../types/feeds";

const PREFETCH_DISTANCE = 3;

/** Returns the neighbors of `articleId` in the list that it was opened from. */
export function useAdjacentArticles(listKey: FeedListKey, articleId: string) {
  const { data, hasNextPage, fetchNextPage } = useListFeedArticlesInfiniteQuery(listKey);
  const articles = data?.pages.flatMap((page) => page.articles) ?? [];
  const index = articles.findIndex((article) => article.id === articleId);
  const needsNextPage = hasNextPage && index >= articles.length - PREFETCH_DISTANCE;

  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [needsNextPage, fetchNextPage]);

  return { previousId: articles[index - 1]?.id, nextId: articles[index + 1]?.id };
}
