import { skipToken } from "@reduxjs/toolkit/query";
import { useId, useMemo, useState } from "react";

import {
  useCountNewArticlesQuery,
  useListFeedArticlesInfiniteQuery,
} from "../../store/feeds/feedsApi";
import type { FeedArticleFilter, FeedListKey, FeedScope } from "../../types/feeds";

/** A list that keeps its rows until `loadList`. `newCount` counts those that arrived meanwhile. */
export function useArticleList({ feedId, groupName }: FeedScope, initialFilter: FeedArticleFilter) {
  const screenId = useId();
  const [{ filter, loadCount }, setState] = useState({ filter: initialFilter, loadCount: 0 });
  const snapshotId = `${screenId}-${loadCount}`;
  const listKey = useMemo(
    (): FeedListKey => ({ scope: { feedId, groupName }, filter, snapshotId }),
    [feedId, groupName, filter, snapshotId],
  );
  const query = useListFeedArticlesInfiniteQuery(listKey);
  const firstPage = query.currentData?.pages[0];
  const { currentData: newCount = 0 } = useCountNewArticlesQuery(
    firstPage ? { ...listKey, latestRowId: firstPage.latestRowId } : skipToken,
  );

  function loadList(newFilter = filter) {
    setState({ filter: newFilter, loadCount: loadCount + 1 });
  }

  // An empty list has no position to keep.
  if (newCount > 0 && firstPage?.articles.length === 0) loadList();

  return { listKey, query, newCount, latestRowId: firstPage?.latestRowId, loadList };
}
