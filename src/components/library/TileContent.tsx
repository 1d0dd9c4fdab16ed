import { StyleSheet } from "react-native";

import { addQuotationMarks } from "../../services/format";
import { SPACE } from "../../theme/tokens";
import type { ItemSummary } from "../../types/items";
import { Column } from "../Flex";
import { ProgressLine } from "../ProgressLine";
import { Typography } from "../Typography";
import { SourceLine, TagPills } from "./ItemLabels";
import { isPartlyRead } from "./itemPresentation";
import { ItemThumbnail } from "./ItemThumbnail";

/** The inside of a grid card. */
export function TileContent({ item, statusLabel }: { item: ItemSummary; statusLabel: string }) {
  const { type } = item;
  const hasCover =
    type === "image" ||
    (type === "link" && (item.thumbnailPath !== null || item.extractStatus !== "ok"));
  const hasExcerpt = type === "note" || (type === "link" && !hasCover);
  return (
    <>
      {hasCover && (
        <ItemThumbnail item={item} style={type === "image" ? styles.photo : styles.cover} />
      )}
      {isPartlyRead(item) && <ProgressLine label="Reading progress" progress={item.readProgress} />}
      <Column gap="xs" style={styles.text}>
        <SourceLine item={item} hasTypeIcon={type !== "link"} />
        {type === "quote" ? (
          <Typography variant="quote" numberOfLines={7}>
            {addQuotationMarks(item.excerpt ?? "")}
          </Typography>
        ) : (
          <Typography variant="heading" numberOfLines={3}>
            {item.title}
          </Typography>
        )}
        {hasExcerpt && item.excerpt ? (
          <Typography variant="caption" numberOfLines={4}>
            {item.excerpt}
          </Typography>
        ) : null}
        <Typography variant="caption" color="textMuted" numberOfLines={2}>
          {statusLabel}
        </Typography>
        <TagPills tagNames={item.tagNames} />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 1.6 },
  photo: { aspectRatio: 1 },
  text: { padding: SPACE.md },
});
