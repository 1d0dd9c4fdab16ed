import { StyleSheet } from "react-native";

import { useAdjacentArticles } from "../../hooks/feeds/useAdjacentArticles";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useDependencies } from "../../hooks/useDependencies";
import { getMediaKind } from "../../services/feeds/feedLabels";
import { loadFullArticle } from "../../services/feeds/fullText";
import { MAX_CONTENT_WIDTH, SPACE } from "../../theme/tokens";
import type { FeedArticleDetail, FeedListKey } from "../../types/feeds";
import { LabeledButton } from "../LabeledButton";
import { Column, Row } from "../Flex";
import { IconButton } from "../IconButton";

type FeedReaderFooterProps = {
  article: FeedArticleDetail;
  listKey: FeedListKey;
  onOpenArticle: (articleId: string) => void;
};

export function FeedReaderFooter({ article, listKey, onOpenArticle }: FeedReaderFooterProps) {
  const { id, link, enclosureUrl, enclosureType, hasFullText } = article;
  const { previousId, nextId } = useAdjacentArticles(listKey, id);
  const hasArticlePage =
    link !== null && link !== enclosureUrl && getMediaKind(enclosureType) !== "video";
  return (
    <Row style={styles.bar}>
      <IconButton
        icon="chevron-up"
        label="Previous article"
        color="text"
        isDisabled={!previousId}
        onPress={() => previousId && onOpenArticle(previousId)}
      />
      <Column isFlexible style={styles.center}>
        {hasArticlePage && !hasFullText && <LoadFullArticleButton key={id} articleId={id} />}
      </Column>
      <IconButton
        icon="chevron-down"
        label="Next article"
        color="text"
        isDisabled={!nextId}
        onPress={() => nextId && onOpenArticle(nextId)}
      />
    </Row>
  );
}

function LoadFullArticleButton({ articleId }: { articleId: string }) {
  const dependencies = useDependencies();
  const [loadArticle, isLoading] = useAsyncAction(() => loadFullArticle(dependencies, articleId));
  return (
    <LabeledButton
      label="Load full article"
      icon="reader-outline"
      variant="plain"
      isCompact
      isBusy={isLoading}
      onPress={loadArticle}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: "center",
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
  },
  center: { alignItems: "center" },
});
