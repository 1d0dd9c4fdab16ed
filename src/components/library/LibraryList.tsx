import { FlashList } from "@shopify/flash-list";
import { useCallback } from "react";
import { useWindowDimensions } from "react-native";

import type { ItemSelection } from "../../hooks/library/useItemSelection";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useListScrollReset } from "../../hooks/useListScrollReset";
import { useSetting } from "../../hooks/useSetting";
import { SPACE } from "../../theme/tokens";
import type { LibraryEntry } from "../../types/library";
import { useListPadding } from "../ScreenLayout";
import { CELL_MARGIN, LibraryCell } from "./LibraryCell";

const TARGET_COLUMN_WIDTH = 200;

type LibraryListProps = {
  entries: LibraryEntry[];
  /** The list returns to its top when this value changes. */
  queryKey: string;
  selection: ItemSelection;
  onEndReached: () => void;
};

export function LibraryList({ entries, queryKey, selection, onEndReached }: LibraryListProps) {
  const navigation = useAppNavigation();
  const padding = useListPadding();
  const isOnline = useIsOnline();
  const [view] = useSetting("libraryView");
  const { width, fontScale } = useWindowDimensions();
  const listRef = useListScrollReset<LibraryEntry>(queryKey);
  const openItem = useCallback(
    (itemId: string) => navigation.navigate("ItemDetail", { itemId }),
    [navigation],
  );
  const { selectedIds, toggleItem } = selection;
  const isGrid = view === "grid";
  const columnWidth = TARGET_COLUMN_WIDTH * Math.max(1, fontScale);
  const columnCount = isGrid ? Math.max(1, Math.round(width / columnWidth)) : 1;

  return (
    <FlashList
      key={`${view}-${columnCount}`}
      ref={listRef}
      data={entries}
      masonry={isGrid}
      numColumns={columnCount}
      keyExtractor={(entry) => entry.id}
      getItemType={(entry) => entry.type}
      // Otherwise a new first card would be inserted above the viewport, out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={onEndReached}
      onEndReachedThreshold={1.5}
      contentContainerStyle={{
        ...padding,
        paddingTop: 0,
        paddingHorizontal: SPACE.lg - CELL_MARGIN,
      }}
      renderItem={({ item }) => (
        <LibraryCell
          item={item}
          isGrid={isGrid}
          isOnline={isOnline}
          isSelected={selectedIds?.has(item.id)}
          onPress={selectedIds ? toggleItem : openItem}
          onLongPress={toggleItem}
        />
      )}
    />
  );
}
