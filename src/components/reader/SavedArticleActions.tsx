import { useState } from "react";

import { useItemActions } from "../../hooks/library/useItemActions";
import { useItemToggles } from "../../hooks/library/useItemToggles";
import type { ItemDetail } from "../../types/items";
import { IconButton } from "../IconButton";
import { type MenuOption, MenuSheet } from "../overlays/MenuSheet";
import { ToolbarSpinner } from "./ToolbarSpinner";

export function SavedArticleActions({ item }: { item: ItemDetail }) {
  const { openBrowser, shareItem, copyText, openExternally, fetchAgain, isFetching } =
    useItemActions(item);
  const { favoriteAction, readAction } = useItemToggles(item);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const options: (MenuOption | false)[] = [
    readAction !== undefined && {
      title: readAction.label,
      icon: readAction.icon,
      onPress: readAction.onTrigger,
    },
    { title: "Fetch again", icon: "refresh-outline", onPress: fetchAgain },
    copyText !== undefined && { title: "Copy link", icon: "copy-outline", onPress: copyText },
    { title: "Open externally", icon: "open-outline", onPress: openExternally },
  ];

  return (
    <>
      <IconButton
        icon={favoriteAction.icon}
        label={favoriteAction.label}
        color={item.favorite ? "danger" : "text"}
        onPress={favoriteAction.onTrigger}
      />
      <IconButton icon="globe-outline" label="Open in browser" color="text" onPress={openBrowser} />
      <IconButton icon="share-outline" label="Share" color="text" onPress={shareItem} />
      {isFetching ? (
        <ToolbarSpinner label="Fetching the page" />
      ) : (
        <IconButton
          icon="ellipsis-horizontal"
          label="More actions"
          color="text"
          onPress={() => setIsMenuOpen(true)}
        />
      )}
      {isMenuOpen && (
        <MenuSheet title={item.title} options={options} onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
}
