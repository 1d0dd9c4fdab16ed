import type { ItemSelection } from "../../hooks/library/useItemSelection";
import { formatCount } from "../../services/format";
import { LabeledButton } from "../LabeledButton";
import { IconButton } from "../IconButton";
import { TitleBar } from "../TitleBar";

export function SelectionTitleBar({ selection }: { selection: ItemSelection }) {
  return (
    <TitleBar
      title={formatCount(selection.selectedIds?.size ?? 0, "selected", "selected")}
      leading={
        <IconButton icon="close" label="Cancel selection" onPress={selection.endSelection} />
      }
    >
      <LabeledButton label="Select all" variant="plain" isCompact onPress={selection.selectAll} />
    </TitleBar>
  );
}
