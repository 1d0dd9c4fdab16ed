import { useCallback } from "react";

import { useItemActions } from "../../hooks/library/useItemActions";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import type { ItemDetail } from "../../types/items";
import { LabeledButton } from "../LabeledButton";
import { MarkdownText } from "../MarkdownText";
import { AudioPlayerCard } from "./AudioPlayerCard";
import { LinkContent } from "./LinkContent";

/** The part of the detail screen that depends on the item's type. */
export function ItemContent({ item }: { item: ItemDetail }) {
  const navigation = useAppNavigation();
  const { openFile, openBrowser } = useItemActions(item);
  const openUrl = useCallback(
    (url: string) => navigation.navigate("Browser", { url }),
    [navigation],
  );
  const { type, body, mediaPath } = item;
  if (type === "link") return <LinkContent item={item} />;
  if (type === "file")
    return <LabeledButton label="Open file" icon="open-outline" onPress={openFile} />;
  if (type === "audio" && mediaPath)
    return <AudioPlayerCard path={mediaPath} storedDurationSec={item.durationSec ?? 0} />;
  if (type === "note" && body) return <MarkdownText markdown={body} onOpenUrl={openUrl} />;
  if (type === "quote" && item.url)
    return (
      <LabeledButton
        label="Open in browser"
        icon="globe-outline"
        variant="tonal"
        onPress={openBrowser}
      />
    );
  return null;
}
