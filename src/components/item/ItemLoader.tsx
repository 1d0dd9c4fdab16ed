import { Fragment, type ReactNode } from "react";

import { useGetItemQuery } from "../../store/libraryApi";
import type { ItemDetail } from "../../types/items";
import { ScreenLayout } from "../ScreenLayout";
import { QueryFallback, StatusMessage } from "../StatusMessage";
import { TitleBar } from "../TitleBar";

/** A screen about one item, with its loading, error and deleted states. */
export function ItemLoader({
  itemId,
  renderItem,
}: {
  itemId: string;
  renderItem: (item: ItemDetail) => ReactNode;
}) {
  const query = useGetItemQuery(itemId);
  const item = query.currentData;
  return (
    <ScreenLayout>
      {item ? (
        <Fragment key={item.id}>{renderItem(item)}</Fragment>
      ) : (
        <>
          <TitleBar hasBackButton />
          {item === null ? (
            <StatusMessage icon="trash-outline" title="This item has been deleted" />
          ) : (
            <QueryFallback query={query} />
          )}
        </>
      )}
    </ScreenLayout>
  );
}
