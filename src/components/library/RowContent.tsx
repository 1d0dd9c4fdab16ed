import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACE } from "../../theme/tokens";
import type { ItemSummary } from "../../types/items";
import { Column, Row } from "../Flex";
import { ProgressLine } from "../ProgressLine";
import { Typography } from "../Typography";
import { SourceLine, TagPills } from "./ItemLabels";
import { isPartlyRead } from "./itemPresentation";
import { ItemThumbnail } from "./ItemThumbnail";

type RowContentProps = { item: ItemSummary; title: ReactNode; detail: ReactNode };

/** The inside of a list row or a search result. */
export function RowContent({ item, title, detail }: RowContentProps) {
  return (
    <Row gap="md" style={styles.row}>
      <Column gap="xs" isFlexible>
        <SourceLine item={item} />
        <Typography variant={item.type === "quote" ? "quote" : "heading"} numberOfLines={2}>
          {title}
        </Typography>
        {detail ? (
          <Typography variant="caption" color="textMuted" numberOfLines={2}>
            {detail}
          </Typography>
        ) : null}
        <TagPills tagNames={item.tagNames} />
      </Column>
      <View style={styles.thumbnailFrame}>
        <ItemThumbnail item={item} style={styles.thumbnail} />
        {isPartlyRead(item) && (
          <ProgressLine label="Reading progress" progress={item.readProgress} />
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start", padding: SPACE.md },
  thumbnailFrame: { overflow: "hidden", borderRadius: RADIUS.md },
  thumbnail: { width: 68, height: 68 },
});
