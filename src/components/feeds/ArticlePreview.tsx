import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";

import { useCachedImage } from "../../hooks/useCachedImage";
import { useDependencies } from "../../hooks/useDependencies";
import { describeArticle, getArticleTitle } from "../../services/feeds/feedLabels";
import { DURATION_MS, FONTS, RADIUS } from "../../theme/tokens";
import { createStyleHook } from "../../theme/useTheme";
import type { FeedArticleSummary } from "../../types/feeds";
import { Column, Row } from "../Flex";
import { Icon } from "../Icon";
import { Typography } from "../Typography";

/** The content of a list row. The image's space is reserved, so loading it moves nothing. */
export function ArticlePreview({ article }: { article: FeedArticleSummary }) {
  const { title, summary, feedTitle, imageUrl, read, savedItemId } = article;
  const styles = useStyles();
  const { getNow } = useDependencies();
  const imageUri = useCachedImage(imageUrl, { isThumbnail: true });
  return (
    <Row gap="md" style={styles.row}>
      <Column isFlexible gap="xs">
        <Row gap="xs">
          {!read && <View style={styles.unreadDot} />}
          <Typography variant="overline" color="accent" numberOfLines={1} style={styles.feedTitle}>
            {feedTitle}
          </Typography>
        </Row>
        <Typography
          variant="heading"
          color={read ? "textMuted" : "text"}
          numberOfLines={3}
          style={read && styles.readTitle}
        >
          {getArticleTitle(article)}
        </Typography>
        {title && summary && summary !== title ? (
          <Typography variant="caption" color="textMuted" numberOfLines={imageUrl ? 1 : 2}>
            {summary}
          </Typography>
        ) : null}
        <Row gap="sm" isWrapping>
          <Typography variant="caption" color="textMuted">
            {describeArticle(article, getNow())}
          </Typography>
          {savedItemId !== null && (
            <Row gap="xs">
              <Icon name="bookmark" size={13} color="primary" />
              <Typography variant="caption" color="primary">
                Saved
              </Typography>
            </Row>
          )}
        </Row>
      </Column>
      {imageUrl !== null && (
        <View style={styles.imageFrame}>
          {imageUri ? (
            <Image
              source={imageUri}
              recyclingKey={imageUri}
              transition={DURATION_MS.short}
              style={StyleSheet.absoluteFill}
            />
          ) : (
            <Icon name="image-outline" color="border" size={28} />
          )}
        </View>
      )}
    </Row>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    row: { alignItems: "flex-start", padding: 14 },
    unreadDot: { width: 8, height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.primary },
    feedTitle: { flex: 1 },
    readTitle: { fontFamily: FONTS.serif },
    imageFrame: {
      width: 72,
      height: 72,
      alignItems: "center",
      justifyContent: "center",
      overflow: "hidden",
      borderRadius: RADIUS.md,
      backgroundColor: colors.surfaceMuted,
    },
  }),
);
