import { findSavedItem } from "../services/browser/findSavedItem";
import { getArticleHtml } from "../services/reader/savedArticles";
import { writeReaderDocument } from "../services/reader/writeReaderDocument";
import type { Item } from "../types/items";
import type { ImageStorage } from "../types/reader";
import { baseApi, createQueryFn, getTableTag } from "./baseApi";

const readerApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getReaderDocumentUri: build.query<string, ImageStorage>({
      queryFn: createQueryFn(writeReaderDocument),
    }),
    getArticleHtml: build.query<string | null, string>({
      queryFn: createQueryFn(getArticleHtml),
      providesTags: (_html, _error, id) => [{ type: "articles", id }],
    }),
    findSavedItem: build.query<Item | null, string[]>({
      queryFn: createQueryFn(findSavedItem),
      providesTags: [getTableTag("items")],
    }),
  }),
});

export const { useGetReaderDocumentUriQuery, useGetArticleHtmlQuery, useFindSavedItemQuery } =
  readerApi;
