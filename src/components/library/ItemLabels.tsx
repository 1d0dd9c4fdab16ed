import { StyleSheet, View } from "react-native";

import { RADIUS, SPACE } from "../../theme/tokens";
import { createStyleHook } from "../../theme/useTheme";
import type { ItemSummary } from "../../types/items";
import { Row } from "../Flex";
import { Icon } from "../Icon";
import { Typography } from "../Typography";
import { getSourceLabel, ITEM_TYPE_DISPLAY } from "./itemPresentation";

const MAX_VISIBLE_TAGS = 3;

export function SourceLine({ item, hasTypeIcon }: { item: ItemSummary; hasTypeIcon?: boolean }) {
  const styles = useStyles();
  return (
    <Row gap="xs">
      {hasTypeIcon && <Icon name={ITEM_TYPE_DISPLAY[item.type].icon} size={13} color="accent" />}
      <Typography variant="overline" color="accent" numberOfLines={1} style={styles.source}>
        {getSourceLabel(item)}
      </Typography>
      {item.favorite && <Icon name="heart" size={13} color="danger" />}
    </Row>
  );
}

export function TagPills({ tagNames }: { tagNames: string[] }) {
  const styles = useStyles();
  if (tagNames.length === 0) return null;
  const hiddenCount = tagNames.length - MAX_VISIBLE_TAGS;
  return (
    <Row gap="xs" isWrapping style={styles.tags}>
      {tagNames.slice(0, MAX_VISIBLE_TAGS).map((name, index) => (
        <View key={index} style={styles.pill}>
          <Typography variant="caption" color="textMuted" numberOfLines={1}>
            {name}
          </Typography>
        </View>
      ))}
      {hiddenCount > 0 && (
        <Typography variant="caption" color="textMuted">
          +{hiddenCount}
        </Typography>
      )}
    </Row>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    source: { flexShrink: 1 },
    tags: { marginTop: 2 },
    pill: {
      maxWidth: "100%",
      paddingHorizontal: SPACE.sm,
      paddingVertical: 1,
      borderRadius: RADIUS.sm,
      backgroundColor: colors.surfaceMuted,
    },
  }),
);
