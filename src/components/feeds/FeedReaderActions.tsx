import { useState } from "react";

import { useArticleActions } from "../../hooks/feeds/useArticleActions";
import type { FeedArticleSummary } from "../../types/feeds";
import { IconButton } from "../IconButton";
import { ArticleMenu } from "./ArticleMenu";

export function FeedReaderActions({ article }: { article: FeedArticleSummary }) {
  const { saveAction, browserAction } = useArticleActions(article);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const linkActions = article.link ? [saveAction, browserAction] : [];
  return (
    <>
      {linkActions.map(({ icon, title, onPress }, index) => (
        <IconButton
          key={index}
          icon={icon}
          label={title}
          color={icon === "bookmark" ? "primary" : "text"}
          onPress={onPress}
        />
      ))}
      <IconButton
        icon="ellipsis-horizontal"
        label="More actions"
        color="text"
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && <ArticleMenu article={article} onClose={() => setIsMenuOpen(false)} />}
    </>
  );
}
