import { setArticleRead } from "../../services/feeds/readState";
import { saveFeedArticle } from "../../services/feeds/saveFeedArticle";
import type { FeedArticleSummary } from "../../types/feeds";
import { useSaveToast } from "../useSaveToast";
import { useAppNavigation } from "../useAppNavigation";
import { useAsyncAction } from "../useAsyncAction";
import { useDependencies } from "../useDependencies";

/** The actions that a row's swipes, its menu and the reader's toolbar share. */
export function useArticleActions({ id: articleId, link, read, savedItemId }: FeedArticleSummary) {
  const dependencies = useDependencies();
  const navigation = useAppNavigation();
  const showSaveToast = useSaveToast();

  const [toggleRead] = useAsyncAction(() =>
    setArticleRead(dependencies, { articleId, read: !read }),
  );
  const [saveArticle] = useAsyncAction(() =>
    saveFeedArticle(dependencies, articleId).then(showSaveToast),
  );

  return {
    readAction: {
      title: read ? "Mark as unread" : "Mark as read",
      icon: read ? "ellipse-outline" : "checkmark-circle-outline",
      onPress: toggleRead,
    },
    saveAction: {
      title: savedItemId ? "Saved, view in library" : "Save",
      icon: savedItemId ? "bookmark" : "bookmark-outline",
      onPress: savedItemId
        ? () => navigation.navigate("ItemDetail", { itemId: savedItemId })
        : saveArticle,
    },
    browserAction: {
      title: "Open in browser",
      icon: "globe-outline",
      onPress: () =>
        link && navigation.navigate("Browser", { url: link, feedArticleId: articleId }),
    },
  } as const;
}
