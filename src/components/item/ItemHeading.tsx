import { StyleSheet } from "react-native";

import { useAppNavigation } from "../../hooks/useAppNavigation";
import {
  addQuotationMarks,
  formatDate,
  formatReadingTime,
  joinDetails,
} from "../../services/format";
import { RADIUS } from "../../theme/tokens";
import type { ItemDetail, ItemOrigin } from "../../types/items";
import { Column } from "../Flex";
import { getFileLabel, getSourceLabel } from "../library/itemPresentation";
import { ItemThumbnail } from "../library/ItemThumbnail";
import { Touchable } from "../Touchable";
import { Typography } from "../Typography";

const ORIGIN_LABELS: Record<ItemOrigin, string> = {
  manual: "Saved",
  share: "Shared from another app",
  feed: "Saved from a feed",
  watcher: "Found by a watcher",
};

export function ItemHeading({ item }: { item: ItemDetail }) {
  const navigation = useAppNavigation();
  const { type, title, mediaPath, wordCount } = item;
  // The title of a quote or an untitled note only repeats the start of its text.
  const hasOwnTitle = type === "note" ? item.hasCustomTitle : type !== "quote";
  const byline = joinDetails(
    item.quoteSource,
    item.author,
    item.publishedAt !== null && formatDate(item.publishedAt),
  );
  return (
    <Column gap="lg">
      {type === "link" && (item.thumbnailPath !== null || item.extractStatus !== "ok") && (
        <ItemThumbnail item={item} style={styles.cover} />
      )}
      {type === "image" && mediaPath ? (
        <Touchable
          aria-label="View full screen"
          onPress={() => navigation.navigate("ImageViewer", { path: mediaPath, label: title })}
          pressedScale={0.99}
        >
          <ItemThumbnail item={item} contentFit="contain" style={styles.photo} />
        </Touchable>
      ) : null}
      <Column gap="sm">
        <Typography variant="overline" color="accent">
          {joinDetails(
            getSourceLabel(item),
            wordCount !== null && formatReadingTime(wordCount),
            getFileLabel(item),
          )}
        </Typography>
        {type === "quote" && (
          <Typography variant="quote" selectable style={styles.quote}>
            {addQuotationMarks(item.body ?? "")}
          </Typography>
        )}
        {hasOwnTitle && (
          <Typography role="heading" variant="title" selectable>
            {title}
          </Typography>
        )}
        {byline ? (
          <Typography variant="label" color="textMuted">
            {byline}
          </Typography>
        ) : null}
        <Typography variant="caption" color="textMuted">
          {joinDetails(ORIGIN_LABELS[item.origin], formatDate(item.createdAt))}
        </Typography>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 16 / 9, borderRadius: RADIUS.lg },
  photo: { aspectRatio: 4 / 3, borderRadius: RADIUS.lg },
  quote: { fontSize: 22, lineHeight: 33 },
});
