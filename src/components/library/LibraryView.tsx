import { type ReactNode, useMemo, useState } from "react";

import { useItemSelection } from "../../hooks/library/useItemSelection";
import { useSetting } from "../../hooks/useSetting";
import { useListItemsInfiniteQuery } from "../../store/libraryApi";
import type { LibraryFilter } from "../../types/library";
import { LabeledButton } from "../LabeledButton";
import { ScreenLayout } from "../ScreenLayout";
import { QueryFallback, StatusMessage } from "../StatusMessage";
import { FilterChips, isFilterActive } from "./FilterChips";
import { LibraryList } from "./LibraryList";
import { SelectionBar } from "./SelectionBar";
import { SelectionTitleBar } from "./SelectionTitleBar";

type LibraryViewProps = {
  scope?: Pick<LibraryFilter, "collectionId" | "tagId">;
  titleBar: ReactNode;
  searchField?: ReactNode;
  /** Shown when the scope has no items at all. */
  emptyMessage: ReactNode;
};

/** The whole library, a collection or a tag, with filters and multi-select. */
export function LibraryView({ scope, titleBar, searchField, emptyMessage }: LibraryViewProps) {
  const [sort] = useSetting("librarySort");
  const [chipFilter, setChipFilter] = useState<LibraryFilter>({});
  const filter = { ...chipFilter, ...scope };
  const query = useListItemsInfiniteQuery({ filter, sort });
  const selection = useItemSelection(filter);
  const entries = useMemo(() => query.data?.pages.flatMap((page) => page.entries), [query.data]);
  const hasNoMatches = entries?.length === 0 && !query.hasNextPage;
  const isScopeEmpty =
    hasNoMatches && query.currentData !== undefined && !isFilterActive(chipFilter);

  function changeFilter(newFilter: LibraryFilter) {
    // A selection that the new filter hides could be deleted unseen.
    selection.endSelection();
    setChipFilter(newFilter);
  }

  function renderContent() {
    if (!entries || query.isError) return <QueryFallback query={query} />;
    if (isScopeEmpty) return emptyMessage;
    if (hasNoMatches) {
      return (
        <StatusMessage
          icon="funnel-outline"
          title="Nothing here"
          message="No items match these filters."
        >
          <LabeledButton label="Show all" variant="tonal" onPress={() => changeFilter({})} />
        </StatusMessage>
      );
    }
    return (
      <LibraryList
        entries={entries}
        queryKey={JSON.stringify([filter, sort])}
        selection={selection}
        onEndReached={() => query.hasNextPage && query.fetchNextPage()}
      />
    );
  }

  return (
    <ScreenLayout isWide>
      {selection.selectedIds ? <SelectionTitleBar selection={selection} /> : titleBar}
      {!isScopeEmpty && searchField}
      {!isScopeEmpty && <FilterChips filter={chipFilter} onChange={changeFilter} />}
      {renderContent()}
      {selection.selectedIds && (
        <SelectionBar itemIds={[...selection.selectedIds]} onComplete={selection.endSelection} />
      )}
    </ScreenLayout>
  );
}
