import { getReaderArticle } from "../../services/feeds/articleBody";
import {
  countNewArticles,
  getArticleSummaries,
  getFeedArticle,
  listFeedArticles,
} from "../../services/feeds/listFeedArticles";
import { listSubscriptions } from "../../services/feeds/subscriptions";
import type {
  FeedArticleCursor,
  FeedArticleDetail,
  FeedArticlePage,
  FeedArticleQuery,
  FeedArticleSummary,
  FeedListKey,
  SubscriptionList,
} from "../../types/feeds";
import type { ReaderArticle } from "../../types/reader";
import { baseApi, createQueryFn, getTableTag } from "../baseApi";

// Any new or deleted item can change an article's saved mark.
function getArticleTags(articleIds: string[]) {
  return [getTableTag("items"), ...articleIds.map((id) => ({ type: "feedArticles" as const, id }))];
}

const feedsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listSubscriptions: build.query<SubscriptionList, void>({
      queryFn: createQueryFn(listSubscriptions),
      providesTags: [getTableTag("feeds"), getTableTag("feedArticles")],
    }),
    // Without tags, so that no row appears, moves or vanishes while the user is in the list.
    listFeedArticles: build.infiniteQuery<FeedArticlePage, FeedListKey, FeedArticleCursor | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      queryFn: createQueryFn((dependencies, { queryArg, pageParam }) =>
        listFeedArticles(dependencies, queryArg, pageParam),
      ),
    }),
    // The current state of one page of that list. Only pages with a mounted row are kept current.
    getArticleSummaries: build.query<Record<string, FeedArticleSummary>, string[]>({
      queryFn: createQueryFn(getArticleSummaries),
      providesTags: (_summaries, _error, articleIds) => getArticleTags(articleIds),
    }),
    countNewArticles: build.query<number, FeedArticleQuery & { latestRowId: number }>({
      queryFn: createQueryFn(countNewArticles),
      providesTags: [getTableTag("feedArticles")],
    }),
    getFeedArticle: build.query<FeedArticleDetail, string>({
      queryFn: createQueryFn(getFeedArticle),
      providesTags: (_article, _error, articleId) => getArticleTags([articleId]),
    }),
    // `hasFullText` is a cache key in place of a tag, so marking as read does not sanitize again.
    getFeedReaderArticle: build.query<ReaderArticle, Pick<FeedArticleDetail, "id" | "hasFullText">>(
      {
        queryFn: createQueryFn((dependencies, { id }) => getReaderArticle(dependencies, id)),
      },
    ),
  }),
});

export const {
  useListSubscriptionsQuery,
  useListFeedArticlesInfiniteQuery,
  useGetArticleSummariesQuery,
  useCountNewArticlesQuery,
  useGetFeedArticleQuery,
  useGetFeedReaderArticleQuery,
} = feedsApi;
