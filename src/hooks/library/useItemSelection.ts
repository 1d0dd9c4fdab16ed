import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useLayoutEffect, useState } from "react";

import { listMatchingItemIds } from "../../services/items/listItems";
import { useAppDispatch } from "../../store/createStore";
import { setIsSelecting } from "../../store/sessionSlice";
import type { LibraryFilter } from "../../types/library";
import { useAsyncAction } from "../useAsyncAction";
import { useDependencies } from "../useDependencies";
import { useHardwareBack } from "../useHardwareBack";

export type ItemSelection = ReturnType<typeof useItemSelection>;

/** `selectedIds` is null outside multi-select. */
export function useItemSelection(filter: LibraryFilter) {
  const dependencies = useDependencies();
  const dispatch = useAppDispatch();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const isSelecting = selectedIds !== null;

  const endSelection = useCallback(() => setSelectedIds(null), []);
  const toggleItem = useCallback(
    (itemId: string) => {
      dependencies.haptics.playTick();
      setSelectedIds((current) => {
        const ids = new Set(current);
        if (ids.has(itemId)) ids.delete(itemId);
        else ids.add(itemId);
        return ids;
      });
    },
    [dependencies],
  );
  const [selectAll] = useAsyncAction(async () => {
    const itemIds = await listMatchingItemIds(dependencies, filter);
    setSelectedIds((current) => current && new Set(itemIds));
  });

  useHardwareBack(isSelecting, endSelection);
  useFocusEffect(useCallback(() => endSelection, [endSelection]));
  useLayoutEffect(() => {
    if (!isSelecting) return;
    dispatch(setIsSelecting(true));
    return () => void dispatch(setIsSelecting(false));
  }, [dispatch, isSelecting]);

  return { selectedIds, toggleItem, selectAll, endSelection };
}
