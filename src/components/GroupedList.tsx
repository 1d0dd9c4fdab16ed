import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { ReactNode } from "react";

import { useListScrollReset } from "../hooks/useListScrollReset";
import { GroupedCell } from "./RowGroup";
import { useListPadding } from "./ScreenLayout";

type GroupedListProps<Row> = Pick<FlashListProps<Row>, "onEndReached"> & {
  rows: Row[];
  /** The list returns to its top when this value changes. */
  queryKey?: string;
  getKey: (row: Row) => string;
  renderRow: (row: Row) => ReactNode;
};

/** A virtualized list that looks like one RowGroup. */
export function GroupedList<Row>({
  rows,
  queryKey,
  getKey,
  renderRow,
  ...props
}: GroupedListProps<Row>) {
  const listRef = useListScrollReset<Row>(queryKey);
  const padding = useListPadding();
  return (
    <FlashList
      {...props}
      ref={listRef}
      data={rows}
      keyExtractor={getKey}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={padding}
      renderItem={({ item, index }) => (
        <GroupedCell isFirst={index === 0} isLast={index === rows.length - 1}>
          {renderRow(item)}
        </GroupedCell>
      )}
    />
  );
}
