import { useState } from "react";

import { useTextActions } from "../../hooks/reader/useTextActions";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useDependencies } from "../../hooks/useDependencies";
import { useToast } from "../../hooks/useToast";
import { setFavorite, setRead } from "../../services/items/bulkActions";
import { refetchLink } from "../../services/links/updateSavedCopy";
import type { Item } from "../../types/items";
import { IconButton } from "../IconButton";
import { type MenuOption, MenuSheet } from "../overlays/MenuSheet";

export function SavedArticleActions({ item, url }: { item: Item; url: string }) {
  const dependencies = useDependencies();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const { copyText, shareText, openExternally } = useTextActions();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isRead = item.readAt !== null;

  const [toggleFavorite] = useAsyncAction(() => {
    dependencies.haptics.playTick();
    return setFavorite(dependencies, [item.id], !item.favorite);
  });
  const [toggleRead] = useAsyncAction(async () => {
    await setRead(dependencies, [item.id], !isRead);
    showToast({ message: isRead ? "Marked as unread" : "Marked as read" });
  });
  const [fetchAgain, isFetching] = useAsyncAction(async () => {
    showToast({ message: "Fetching the page…" });
    await refetchLink(dependencies, item.id);
    showToast({ message: "Saved copy updated" });
  });

  const options: MenuOption[] = [
    {
      title: isRead ? "Mark as unread" : "Mark as read",
      icon: isRead ? "ellipse-outline" : "checkmark-circle-outline",
      onPress: toggleRead,
    },
    { title: "Fetch again", icon: "refresh-outline", isDisabled: isFetching, onPress: fetchAgain },
    { title: "Copy link", icon: "copy-outline", onPress: () => copyText(url) },
    { title: "Open externally", icon: "open-outline", onPress: () => openExternally(url) },
  ];

  return (
    <>
      <IconButton
        icon={item.favorite ? "heart" : "heart-outline"}
        label={item.favorite ? "Remove from favorites" : "Add to favorites"}
        color={item.favorite ? "danger" : "text"}
        onPress={toggleFavorite}
      />
      <IconButton
        icon="globe-outline"
        label="Open in browser"
        color="text"
        onPress={() => navigation.navigate("Browser", { url, itemId: item.id })}
      />
      <IconButton icon="share-outline" label="Share" color="text" onPress={() => shareText(url)} />
      <IconButton
        icon="ellipsis-horizontal"
        label="More actions"
        color="text"
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <MenuSheet title={item.title} options={options} onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
}
