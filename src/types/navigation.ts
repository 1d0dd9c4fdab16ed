import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { FeedArticlesParams, FeedReaderParams } from "./feedRoutes";

export type TabParamList = {
  Library: undefined;
  Collections: undefined;
  Feeds: undefined;
  More: undefined;
};

export type StackParamList = {
  Home: NavigatorScreenParams<TabParamList> | undefined;
  Search: undefined;
  CollectionItems: { collectionId: string };
  TagItems: { tagId: string };
  ItemDetail: { itemId: string };
  EditItem: { itemId: string };
  /** `path` is a FileStore path. */
  ImageViewer: { path: string; label: string };
  Reader: { itemId: string };
  Browser: { url: string; itemId?: string; feedArticleId?: string };
  AddFeed: { url?: string } | undefined;
  FeedArticles: FeedArticlesParams;
  FeedReader: FeedReaderParams;
  Tags: undefined;
  Watchers: undefined;
  Settings: undefined;
  Restore: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;
