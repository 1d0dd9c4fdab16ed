import type { SaveResult } from "../types/items";
import { useAppNavigation } from "./useAppNavigation";
import { useDependencies } from "./useDependencies";
import { useToast } from "./useToast";

/** Returns a function that confirms a save without leaving the page, and offers to open the item. */
export function useSaveToast() {
  const { haptics } = useDependencies();
  const navigation = useAppNavigation();
  const showToast = useToast();
  return function showSaveToast({ itemId, isDuplicate }: SaveResult, message = "Saved to library") {
    haptics.playTick();
    showToast({
      message: isDuplicate ? "Already in library" : message,
      action: { label: "View", onPress: () => navigation.navigate("ItemDetail", { itemId }) },
    });
  };
}
