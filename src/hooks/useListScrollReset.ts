import { useScrollToTop } from "@react-navigation/native";
import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef } from "react";

/** Returns a list ref. The list goes to its top when `queryKey` changes or its tab is pressed again. */
export function useListScrollReset<Row>(queryKey?: string) {
  const listRef = useRef<FlashListRef<Row>>(null);
  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [queryKey]);
  return listRef;
}
