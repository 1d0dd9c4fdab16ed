import type { Item } from "../../types/items";
import { useAppNavigation } from "../useAppNavigation";

/** Returns a function that shows the stored copy of `item` in the reader, or null if it has none. */
export function useSavedCopyOpener(item: Item | null): (() => void) | null {
  const navigation = useAppNavigation();
  if (!item || (item.wordCount === null && item.mediaPath === null)) return null;
  return function openSavedCopy() {
    const { name, params } = navigation.getState().routes.at(-2) ?? {};
    const isOpenedFromCopy =
      name === "Reader" && params && "itemId" in params && params.itemId === item.id;
    if (isOpenedFromCopy) navigation.goBack();
    else navigation.navigate("Reader", { itemId: item.id });
  };
}
