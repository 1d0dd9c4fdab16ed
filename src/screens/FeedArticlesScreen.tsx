import { useEffect } from "react";
import { StyleSheet, View } from "react-native";

import { Chip, ChipRow } from "../components/Chip";
import { ArticleList } from "../components/feeds/ArticleList";
import { FeedErrorNotice } from "../components/feeds/FeedErrorNotice";
import { FeedMenuButton } from "../components/feeds/FeedMenuButton";
import { FeedTitleBar } from "../components/feeds/FeedTitleBar";
import { NewArticlesButton } from "../components/feeds/NewArticlesButton";
import { NoArticlesMessage } from "../components/feeds/NoArticlesMessage";
import { Column } from "../components/Flex";
import { IconButton } from "../components/IconButton";
import { ScreenLayout } from "../components/ScreenLayout";
import { QueryFallback } from "../components/StatusMessage";
import { useArticleList } from "../hooks/feeds/useArticleList";
import { useFeedRefresh } from "../hooks/feeds/useFeedRefresh";
import { useMarkAllRead } from "../hooks/feeds/useMarkAllRead";
import { useScopeSummary } from "../hooks/feeds/useScopeSummary";
import { SPACE } from "../theme/tokens";
import type { RouteProps } from "../types/navigation";

export function FeedArticlesScreen({ route, navigation }: RouteProps<"FeedArticles">) {
  const { initialFilter = "unread", ...scope } = route.params;
  const summary = useScopeSummary(scope);
  const { listKey, query, newCount, latestRowId, loadList } = useArticleList(scope, initialFilter);
  const { progress, refreshScope } = useFeedRefresh(scope);
  const markScopeRead = useMarkAllRead(scope, latestRowId);
  const feed = scope.feedId ? summary?.feeds[0] : undefined;
  const unreadCount = summary?.unreadCount ?? 0;
  const pages = query.isError ? undefined : query.currentData?.pages;
  const filterChips = [
    {
      filter: "unread",
      label: unreadCount > 0 ? `Unread ${unreadCount.toLocaleString("en-US")}` : "Unread",
    },
    { filter: "all", label: "All" },
    { filter: "saved", label: "Saved" },
  ] as const;

  const isScopeRemoved = summary === null;
  useEffect(() => {
    if (isScopeRemoved) navigation.popTo("FeedList");
  }, [isScopeRemoved, navigation]);

  function renderArticles() {
    if (!pages) return <QueryFallback query={query} />;
    if (pages[0]?.articles.length === 0) {
      const showAll = () => loadList("all");
      return (
        <NoArticlesMessage filter={listKey.filter} onShowAll={showAll} onRefresh={refreshScope} />
      );
    }
    const loadNextPage = () => query.hasNextPage && query.fetchNextPage();
    return (
      <ArticleList
        listKey={listKey}
        pages={pages}
        onEndReached={loadNextPage}
        onRefresh={refreshScope}
      />
    );
  }

  return (
    <ScreenLayout>
      <FeedTitleBar title={summary?.title} feeds={summary?.feeds} progress={progress} hasBackButton>
        <IconButton
          icon="checkmark-done-outline"
          label="Mark all as read"
          isDisabled={unreadCount === 0}
          onPress={markScopeRead}
        />
        {feed ? (
          <FeedMenuButton feed={feed} onRefresh={refreshScope} />
        ) : (
          <IconButton icon="refresh-outline" label="Refresh" onPress={refreshScope} />
        )}
      </FeedTitleBar>
      <ChipRow>
        {filterChips.map(({ filter, label }) => (
          <Chip
            key={filter}
            label={label}
            isSelected={filter === listKey.filter}
            onPress={() => loadList(filter)}
          />
        ))}
      </ChipRow>
      {feed?.lastError ? (
        <View style={styles.notice}>
          <FeedErrorNotice feedId={feed.id} message={feed.lastError} />
        </View>
      ) : null}
      <Column isFlexible>
        {renderArticles()}
        {newCount > 0 && <NewArticlesButton count={newCount} onPress={loadList} />}
      </Column>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm } });
