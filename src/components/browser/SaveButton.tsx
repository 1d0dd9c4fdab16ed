import type { PageSaving } from "../../hooks/browser/usePageSaving";
import type { ColorName } from "../../theme/tokens";
import { IconButton } from "../IconButton";
import { ToolbarSpinner } from "../reader/ToolbarSpinner";

type SaveButtonProps = { saving: PageSaving; color?: ColorName; onSavedPress: () => void };

export function SaveButton({ saving, color, onSavedPress }: SaveButtonProps) {
  if (saving.isBusy) return <ToolbarSpinner label="Saving" />;
  return saving.savedItem ? (
    <IconButton icon="bookmark" label="Saved in library" color={color} onPress={onSavedPress} />
  ) : (
    <IconButton
      icon="bookmark-outline"
      label="Save to library"
      color={color}
      onPress={saving.savePage}
    />
  );
}
