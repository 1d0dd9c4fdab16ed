import { useArticleActions } from "../../hooks/feeds/useArticleActions";
import { useTextActions } from "../../hooks/reader/useTextActions";
import { getArticleTitle } from "../../services/feeds/feedLabels";
import type { FeedArticleSummary } from "../../types/feeds";
import { type MenuOption, MenuSheet } from "../overlays/MenuSheet";

type ArticleMenuProps = { article: FeedArticleSummary; onClose: () => void };

export function ArticleMenu({ article, onClose }: ArticleMenuProps) {
  const { readAction, saveAction, browserAction } = useArticleActions(article);
  const { copyText, shareText, openExternally } = useTextActions();

  function listLinkOptions(url: string): MenuOption[] {
    return [
      saveAction,
      browserAction,
      { title: "Open externally", icon: "open-outline", onPress: () => openExternally(url) },
      { title: "Share link", icon: "share-outline", onPress: () => shareText(url) },
      { title: "Copy link", icon: "copy-outline", onPress: () => copyText(url) },
    ];
  }

  const options = [readAction, ...(article.link ? listLinkOptions(article.link) : [])];
  return <MenuSheet title={getArticleTitle(article)} options={options} onClose={onClose} />;
}
