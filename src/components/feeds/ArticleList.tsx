import { FlashList } from "@shopify/flash-list";
import { isSameDay } from "date-fns/isSameDay";
import { useMemo } from "react";
import { StyleSheet } from "react-native";

import { useDependencies } from "../../hooks/useDependencies";
import { useListScrollReset } from "../../hooks/useListScrollReset";
import { formatDay } from "../../services/format";
import { SPACE } from "../../theme/tokens";
import type { FeedArticlePage, FeedArticleSummary, FeedListKey } from "../../types/feeds";
import { GroupedCell } from "../RowGroup";
import { useListPadding } from "../ScreenLayout";
import { Typography } from "../Typography";
import { ArticleRow } from "./ArticleRow";

type Cell = { article: FeedArticleSummary; pageIds: string[] };

type ArticleListProps = {
  listKey: FeedListKey;
  pages: FeedArticlePage[];
  onEndReached: () => void;
  onRefresh: () => void;
};

/** The articles of each day in one card, under the day's heading. */
export function ArticleList({ listKey, pages, onEndReached, onRefresh }: ArticleListProps) {
  const { getNow } = useDependencies();
  const listRef = useListScrollReset<Cell>();
  const padding = useListPadding();
  const cells = useMemo(() => pages.flatMap(listCells), [pages]);

  function renderCell({ item: { article, pageIds }, index }: { item: Cell; index: number }) {
    const isOtherDay = (cell?: Cell) => !cell || !isSameDay(cell.article.sortAt, article.sortAt);
    const isFirst = isOtherDay(cells[index - 1]);
    return (
      <>
        {isFirst && (
          <Typography role="heading" variant="label" color="textMuted" style={styles.heading}>
            {formatDay(article.sortAt, getNow())}
          </Typography>
        )}
        <GroupedCell isFirst={isFirst} isLast={isOtherDay(cells[index + 1])}>
          <ArticleRow listedArticle={article} pageIds={pageIds} listKey={listKey} />
        </GroupedCell>
      </>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={cells}
      keyExtractor={({ article }) => article.id}
      renderItem={renderCell}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ ...padding, paddingTop: 0 }}
      onEndReached={onEndReached}
      onEndReachedThreshold={1.5}
      refreshing={false}
      onRefresh={onRefresh}
    />
  );
}

function listCells({ articles }: FeedArticlePage): Cell[] {
  const pageIds = articles.map((article) => article.id);
  return articles.map((article) => ({ article, pageIds }));
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACE.xs, paddingTop: SPACE.lg, paddingBottom: SPACE.sm },
});
