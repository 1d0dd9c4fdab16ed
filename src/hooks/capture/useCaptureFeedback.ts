import type { CaptureResult } from "../../services/capture/saveCapture";
import { formatCount } from "../../services/format";
import { useAppNavigation } from "../useAppNavigation";
import { useDependencies } from "../useDependencies";
import { useToast } from "../useToast";

/** Returns a function that confirms a save, or opens the item that a duplicate link already has. */
export function useCaptureFeedback() {
  const { haptics } = useDependencies();
  const navigation = useAppNavigation();
  const showToast = useToast();
  return function showResult({ itemId, isDuplicate, itemCount }: CaptureResult) {
    haptics.playTick();
    if (isDuplicate) {
      navigation.navigate("ItemDetail", { itemId });
      showToast({ message: "Already in library" });
    } else {
      showToast({
        message: itemCount > 1 ? `Saved ${formatCount(itemCount, "item")}` : "Saved to library",
      });
    }
  };
}
