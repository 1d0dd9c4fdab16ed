import { listShareDrafts } from "../services/capture/shareDrafts";
import { listCollections } from "../services/collections/collections";
import { listSuggestions } from "../services/collections/suggestions";
import { getItemDetail } from "../services/items/getItem";
import { listItems } from "../services/items/listItems";
import { searchItems } from "../services/search/searchItems";
import { listTags } from "../services/tags/tags";
import { listWatchers } from "../services/watchers/watchers";
import type { ShareDraft } from "../types/capture";
import type {
  CollectionSuggestion,
  CollectionWithCount,
  ItemDetail,
  TagWithCount,
} from "../types/items";
import type { LibraryCursor, LibraryPage, LibraryQuery } from "../types/library";
import type { SearchCursor, SearchPage, SearchQuery } from "../types/search";
import type { Watcher } from "../types/watchers";
import { baseApi, createQueryFn, getPatchedListTag, getTableTag } from "./baseApi";

export const libraryApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listItems: build.infiniteQuery<LibraryPage, LibraryQuery, LibraryCursor | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      queryFn: createQueryFn((dependencies, { queryArg, pageParam }) =>
        listItems(dependencies, queryArg, pageParam),
      ),
      providesTags: [getPatchedListTag("items")],
    }),
    searchItems: build.infiniteQuery<SearchPage, SearchQuery, SearchCursor | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      queryFn: createQueryFn((dependencies, { queryArg, pageParam }) =>
        searchItems(dependencies, queryArg, pageParam),
      ),
      providesTags: [getTableTag("items")],
    }),
    getItem: build.query<ItemDetail | null, string>({
      queryFn: createQueryFn(getItemDetail),
      providesTags: (_item, _error, id) => [{ type: "items", id }, getTableTag("collections")],
    }),
    listCollections: build.query<CollectionWithCount[], void>({
      queryFn: createQueryFn(listCollections),
      providesTags: [getTableTag("collections")],
    }),
    listSuggestions: build.query<CollectionSuggestion[], void>({
      queryFn: createQueryFn(listSuggestions),
      providesTags: [getTableTag("collectionSuggestions"), getTableTag("collections")],
    }),
    listTags: build.query<TagWithCount[], void>({
      queryFn: createQueryFn(listTags),
      providesTags: [getTableTag("tags")],
    }),
    listShareDrafts: build.query<ShareDraft[], void>({
      queryFn: createQueryFn(listShareDrafts),
      providesTags: [getTableTag("shareDrafts")],
    }),
    listWatchers: build.query<Watcher[], void>({
      queryFn: createQueryFn(listWatchers),
      providesTags: [getTableTag("watchers")],
    }),
  }),
});

export const {
  useListItemsInfiniteQuery,
  useSearchItemsInfiniteQuery,
  useGetItemQuery,
  useListCollectionsQuery,
  useListSuggestionsQuery,
  useListTagsQuery,
  useListShareDraftsQuery,
  useListWatchersQuery,
} = libraryApi;
