import { useState } from "react";

import { useMarkAllRead } from "../../hooks/feeds/useMarkAllRead";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useConfirmation } from "../../hooks/useConfirmation";
import { useDependencies } from "../../hooks/useDependencies";
import { deleteFeedGroup, renameFeedGroup } from "../../services/feeds/feedGroups";
import type { FeedGroup } from "../../types/feeds";
import { MenuButton } from "../overlays/MenuButton";
import { RenameSheet } from "../overlays/RenameSheet";

export function GroupMenuButton({ group: { name, unreadCount } }: { group: FeedGroup }) {
  const dependencies = useDependencies();
  const askConfirmation = useConfirmation();
  const markGroupRead = useMarkAllRead({ groupName: name });
  const [renamedGroup, setRenamedGroup] = useState<string | null>(null);

  const [removeGroup] = useAsyncAction(async () => {
    const isConfirmed = await askConfirmation({
      title: "Remove this group?",
      message: `You'll still follow the feeds in “${name}”.`,
      confirmLabel: "Remove",
    });
    if (isConfirmed) await deleteFeedGroup(dependencies, name);
  });

  return (
    <>
      <MenuButton
        title={name}
        options={[
          unreadCount > 0 && {
            title: "Mark all as read",
            icon: "checkmark-done-outline",
            onPress: markGroupRead,
          },
          { title: "Rename", icon: "create-outline", onPress: () => setRenamedGroup(name) },
          { title: "Remove group", icon: "trash-outline", color: "danger", onPress: removeGroup },
        ]}
      />
      {renamedGroup !== null && (
        <RenameSheet
          title="Rename group"
          currentName={renamedGroup}
          onRename={(newName) =>
            renameFeedGroup(dependencies, { groupName: renamedGroup, newName })
          }
          onClose={() => setRenamedGroup(null)}
        />
      )}
    </>
  );
}
