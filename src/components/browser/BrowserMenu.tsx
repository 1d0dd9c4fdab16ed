import type { BrowserSession } from "../../hooks/browser/useBrowserSession";
import type { PageSaving } from "../../hooks/browser/usePageSaving";
import { useSavedCopyOpener } from "../../hooks/browser/useSavedCopyOpener";
import { useTextActions } from "../../hooks/reader/useTextActions";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { getDisplayHost } from "../../services/browser/describeAddress";
import { truncateText } from "../../services/text";
import { type MenuOption, MenuSheet } from "../overlays/MenuSheet";

const MAX_SUBTITLE_LENGTH = 80;

type BrowserMenuProps = { session: BrowserSession; saving: PageSaving; onClose: () => void };

export function BrowserMenu({
  session: { url, title, hasContent },
  saving,
  onClose,
}: BrowserMenuProps) {
  const { savedItem, updatableItem } = saving;
  const navigation = useAppNavigation();
  const openSavedCopy = useSavedCopyOpener(savedItem);
  const { copyText, openExternally } = useTextActions();
  const options: (MenuOption | false)[] = [
    savedItem
      ? {
          title: "View in library",
          icon: "bookmark",
          onPress: () => navigation.navigate("ItemDetail", { itemId: savedItem.id }),
        }
      : { title: "Save to library", icon: "bookmark-outline", onPress: saving.savePage },
    openSavedCopy !== null && {
      title: "Read saved copy",
      icon: "book-outline",
      onPress: openSavedCopy,
    },
    updatableItem !== null &&
      hasContent && {
        title: "Update saved copy",
        subtitle: savedItem
          ? "Keeps the page as you see it now"
          : `Keeps this page for “${truncateText(updatableItem.title, MAX_SUBTITLE_LENGTH)}”`,
        icon: "sync-outline",
        onPress: () => saving.updateCopy(updatableItem),
      },
    {
      title: "Copy link",
      subtitle: truncateText(url, MAX_SUBTITLE_LENGTH),
      icon: "copy-outline",
      onPress: () => copyText(url),
    },
    { title: "Open externally", icon: "open-outline", onPress: () => openExternally(url) },
    {
      title: "Follow this site",
      icon: "newspaper-outline",
      onPress: () => navigation.navigate("AddFeed", { url }),
    },
  ];
  return <MenuSheet title={title || getDisplayHost(url)} options={options} onClose={onClose} />;
}
