import { FlashList } from "@shopify/flash-list";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { useListScrollReset } from "../../hooks/useListScrollReset";
import { useSetting } from "../../hooks/useSetting";
import { SPACE } from "../../theme/tokens";
import type { FeedGroup, Subscription, SubscriptionList } from "../../types/feeds";
import { GroupedCell } from "../RowGroup";
import { useListPadding } from "../ScreenLayout";
import { AllArticlesRow, FeedGroupRow, SubscriptionRow } from "./SubscriptionRows";

type CellContent =
  | { type: "all"; key: string; unreadCount: number }
  | { type: "group"; key: string; group: FeedGroup }
  | { type: "feed"; key: string; feed: Subscription };

type Cell = CellContent & { isFirst: boolean; isLast: boolean };

type SubscriptionListViewProps = { subscriptions: SubscriptionList; onRefresh: () => void };

export function SubscriptionListView({ subscriptions, onRefresh }: SubscriptionListViewProps) {
  const listRef = useListScrollReset<Cell>();
  const padding = useListPadding();
  const [collapsedNames] = useSetting("collapsedFeedGroups");
  const cells = useMemo(
    () => listCells(subscriptions, collapsedNames),
    [subscriptions, collapsedNames],
  );

  return (
    <FlashList
      ref={listRef}
      data={cells}
      keyExtractor={({ type, key }) => `${type} ${key}`}
      getItemType={({ type }) => type}
      renderItem={renderCell}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={padding}
      // The title bar shows the progress. A spinner would shift the list when the refresh ends.
      refreshing={false}
      onRefresh={onRefresh}
    />
  );
}

function listCells(subscriptions: SubscriptionList, collapsedNames: string[]): Cell[] {
  const { unreadCount, groups, ungroupedFeeds } = subscriptions;
  const listFeedCells = (feeds: Subscription[]) =>
    feeds.map((feed): CellContent => ({ type: "feed", key: feed.id, feed }));
  const cards: CellContent[][] = [
    [{ type: "all", key: "", unreadCount }],
    ...groups.map((group): CellContent[] => [
      { type: "group", key: group.name, group },
      ...listFeedCells(collapsedNames.includes(group.name) ? [] : group.feeds),
    ]),
    listFeedCells(ungroupedFeeds),
  ];
  return cards.flatMap((card) =>
    card.map((cell, index) => ({
      ...cell,
      isFirst: index === 0,
      isLast: index === card.length - 1,
    })),
  );
}

function renderCell({ item: cell }: { item: Cell }) {
  return (
    <View style={cell.isLast && styles.lastCell}>
      <GroupedCell isFirst={cell.isFirst} isLast={cell.isLast}>
        {cell.type === "all" && <AllArticlesRow unreadCount={cell.unreadCount} />}
        {cell.type === "group" && <FeedGroupRow group={cell.group} />}
        {cell.type === "feed" && <SubscriptionRow feed={cell.feed} />}
      </GroupedCell>
    </View>
  );
}

const styles = StyleSheet.create({ lastCell: { paddingBottom: SPACE.lg } });
