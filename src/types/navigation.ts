import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { FeedArticlesParams, FeedReaderParams } from "./feedRoutes";

export type CollectionsParamList = {
  CollectionList: undefined;
  CollectionItems: { collectionId: string };
};

export type FeedsParamList = { FeedList: undefined; FeedArticles: FeedArticlesParams };

export type TabParamList = {
  Library: undefined;
  Collections: NavigatorScreenParams<CollectionsParamList> | undefined;
  Feeds: NavigatorScreenParams<FeedsParamList> | undefined;
  More: undefined;
};

/** The screens that cover the tab bar. */
export type StackParamList = {
  Home: NavigatorScreenParams<TabParamList> | undefined;
  Search: undefined;
  TagItems: { tagId: string };
  ItemDetail: { itemId: string };
  EditItem: { itemId: string };
  /** `path` is a FileStore path. */
  ImageViewer: { path: string; label: string };
  Reader: { itemId: string };
  Browser: { url: string; itemId?: string; feedArticleId?: string };
  AddFeed: { url?: string } | undefined;
  FeedReader: FeedReaderParams;
  Tags: undefined;
  Watchers: undefined;
  Settings: undefined;
  Restore: undefined;
};

export type ScreenParamList = StackParamList & CollectionsParamList & FeedsParamList;

export type RouteProps<Name extends keyof ScreenParamList> = NativeStackScreenProps<
  ScreenParamList,
  Name
>;
