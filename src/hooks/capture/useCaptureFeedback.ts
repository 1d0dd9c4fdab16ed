import type { CaptureResult } from "../../services/capture/saveCapture";
import { formatCount } from "../../services/format";
import { useAppNavigation } from "../useAppNavigation";
import { useSaveToast } from "../useSaveToast";
import { useToast } from "../useToast";

/** Returns a function that confirms a save, or opens the item that a duplicate link already has. */
export function useCaptureFeedback() {
  const navigation = useAppNavigation();
  const showSaveToast = useSaveToast();
  const showToast = useToast();
  return function showResult(result: CaptureResult) {
    if (result.isDuplicate) {
      navigation.navigate("ItemDetail", { itemId: result.itemId });
      showToast({ message: "Already in library" });
    } else if (result.itemCount > 1) {
      showToast({ message: `Saved ${formatCount(result.itemCount, "item")}` });
    } else {
      showSaveToast(result);
    }
  };
}
