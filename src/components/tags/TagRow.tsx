import { useState } from "react";

import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useConfirmation } from "../../hooks/useConfirmation";
import { useDependencies } from "../../hooks/useDependencies";
import { formatCount } from "../../services/format";
import { deleteTag, mergeTag, renameTag } from "../../services/tags/tags";
import type { Tag, TagWithCount } from "../../types/items";
import { ListRow } from "../ListRow";
import { MenuButton } from "../overlays/MenuButton";
import { MenuSheet } from "../overlays/MenuSheet";
import { RenameSheet } from "../overlays/RenameSheet";

export function TagRow({ tag, allTags }: { tag: TagWithCount; allTags: Tag[] }) {
  const dependencies = useDependencies();
  const navigation = useAppNavigation();
  const askConfirmation = useConfirmation();
  const [openSheet, setOpenSheet] = useState<"rename" | "merge" | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const countLabel = formatCount(tag.itemCount, "item");

  const [confirmMerge] = useAsyncAction(async (target: Tag) => {
    const isConfirmed = await askConfirmation({
      title: `Merge “${tag.name}” into “${target.name}”?`,
      message: `“${target.name}” replaces “${tag.name}” on ${countLabel}.`,
      confirmLabel: "Merge",
    });
    if (isConfirmed) await mergeTag(dependencies, tag.id, target.id);
  });

  const [confirmDeletion] = useAsyncAction(async () => {
    const isConfirmed = await askConfirmation({
      title: `Delete the tag “${tag.name}”?`,
      message: `It is removed from ${countLabel}. Nothing else is deleted.`,
      confirmLabel: "Delete",
    });
    if (isConfirmed) await deleteTag(dependencies, tag.id);
  });

  return (
    <>
      <ListRow
        title={tag.name}
        icon="pricetag-outline"
        subtitle={countLabel}
        onPress={() => navigation.navigate("TagItems", { tagId: tag.id })}
        trailing={
          <MenuButton
            title={tag.name}
            options={[
              { title: "Rename", icon: "create-outline", onPress: () => setOpenSheet("rename") },
              allTags.length > 1 && {
                title: "Merge into another tag",
                icon: "git-merge-outline",
                onPress: () => setOpenSheet("merge"),
              },
              { title: "Delete", icon: "trash-outline", color: "danger", onPress: confirmDeletion },
            ]}
          />
        }
      />
      {openSheet === "rename" && (
        <RenameSheet
          title="Rename tag"
          currentName={tag.name}
          onRename={(name) => renameTag(dependencies, tag.id, name)}
          onClose={closeSheet}
        />
      )}
      {openSheet === "merge" && (
        <MenuSheet
          title={`Merge “${tag.name}” into`}
          options={allTags
            .filter(({ id }) => id !== tag.id)
            .map((target) => ({ title: target.name, onPress: () => confirmMerge(target) }))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
