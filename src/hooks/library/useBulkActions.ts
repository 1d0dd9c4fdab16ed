import { formatCount } from "../../services/format";
import {
  addTags,
  deleteItems,
  moveItems,
  toggleFavorites,
  undoMove,
} from "../../services/items/bulkActions";
import type { Collection } from "../../types/items";
import { useAsyncAction } from "../useAsyncAction";
import { useConfirmation } from "../useConfirmation";
import { useDependencies } from "../useDependencies";
import { useErrorReporter } from "../useErrorReporter";
import { useToast } from "../useToast";

export function useBulkActions(itemIds: string[], onComplete: () => void) {
  const dependencies = useDependencies();
  const askConfirmation = useConfirmation();
  const reportError = useErrorReporter();
  const showToast = useToast();
  const countLabel = formatCount(itemIds.length, "item");

  const [moveSelection] = useAsyncAction(async (collection: Collection | null) => {
    const previousAssignments = await moveItems(dependencies, itemIds, collection?.id ?? null);
    onComplete();
    showToast({
      message: collection
        ? `Moved ${countLabel} to ${collection.name}`
        : `Removed ${countLabel} from collections`,
      action: {
        label: "Undo",
        onPress: () => undoMove(dependencies, previousAssignments).catch(reportError),
      },
    });
  });

  async function tagSelection(tagNames: string[]) {
    if (tagNames.length === 0) return;
    await addTags(dependencies, itemIds, tagNames);
    onComplete();
    showToast({ message: `Tagged ${countLabel}` });
  }

  const [favoriteSelection] = useAsyncAction(async () => {
    const isFavorite = await toggleFavorites(dependencies, itemIds);
    onComplete();
    showToast({ message: isFavorite ? "Added to Favorites" : "Removed from Favorites" });
  });

  const [deleteSelection] = useAsyncAction(async () => {
    const isConfirmed = await askConfirmation({
      title: `Delete ${countLabel}?`,
      message: "Saved text, notes and files are deleted too. This can't be undone.",
      confirmLabel: "Delete",
    });
    if (!isConfirmed) return;
    onComplete();
    await deleteItems(dependencies, itemIds);
    showToast({ message: `Deleted ${countLabel}` });
  });

  return { moveSelection, tagSelection, favoriteSelection, deleteSelection };
}
