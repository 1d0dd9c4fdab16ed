import { memo, useState } from "react";

import { useArticleActions } from "../../hooks/feeds/useArticleActions";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useDependencies } from "../../hooks/useDependencies";
import { getArticleTitle } from "../../services/feeds/feedLabels";
import { useGetArticleSummariesQuery } from "../../store/feeds/feedsApi";
import type { FeedArticleSummary, FeedListKey } from "../../types/feeds";
import { type SwipeAction, SwipeRow } from "../SwipeRow";
import { Touchable } from "../Touchable";
import { ArticleMenu } from "./ArticleMenu";
import { ArticlePreview } from "./ArticlePreview";

type ArticleRowProps = {
  /** The article as it was when the list was loaded. */
  listedArticle: FeedArticleSummary;
  /** The ids of its page, whose rows share one query for their current state. */
  pageIds: string[];
  listKey: FeedListKey;
};

export const ArticleRow = memo(function ArticleRow(props: ArticleRowProps) {
  const { listedArticle, pageIds, listKey } = props;
  const { haptics } = useDependencies();
  const navigation = useAppNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { article } = useGetArticleSummariesQuery(pageIds, {
    selectFromResult: ({ data }) => ({ article: data?.[listedArticle.id] ?? listedArticle }),
  });
  const { id: articleId, link, read, savedItemId, feedTitle } = article;
  const { readAction, saveAction } = useArticleActions(article);
  const readSwipe: SwipeAction = {
    icon: readAction.icon,
    label: read ? "Unread" : "Read",
    onTrigger: readAction.onPress,
  };
  const saveSwipe: SwipeAction = {
    icon: saveAction.icon,
    label: savedItemId ? "View" : "Save",
    onTrigger: saveAction.onPress,
  };
  const labels = [
    getArticleTitle(article),
    feedTitle,
    read ? "read" : "unread",
    savedItemId && "saved",
  ];

  function openMenu() {
    haptics.playTick();
    setIsMenuOpen(true);
  }

  return (
    <SwipeRow leftAction={readSwipe} rightAction={link ? saveSwipe : undefined}>
      <Touchable
        aria-label={labels.filter(Boolean).join(", ")}
        accessibilityActions={[{ name: "menu", label: "More actions" }]}
        onAccessibilityAction={openMenu}
        onPress={() => navigation.navigate("FeedReader", { articleId, listKey })}
        onLongPress={openMenu}
        pressedScale={1}
      >
        <ArticlePreview article={article} />
      </Touchable>
      {isMenuOpen && <ArticleMenu article={article} onClose={() => setIsMenuOpen(false)} />}
    </SwipeRow>
  );
});
