import { useState } from "react";

import { useMarkAllRead } from "../../hooks/feeds/useMarkAllRead";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useConfirmation } from "../../hooks/useConfirmation";
import { useDependencies } from "../../hooks/useDependencies";
import { useFormSubmit } from "../../hooks/useFormSubmit";
import { deleteFeedGroup, renameFeedGroup } from "../../services/feeds/feedGroups";
import type { FeedGroup } from "../../types/feeds";
import { FormSheet } from "../overlays/FormSheet";
import { MenuButton } from "../overlays/MenuButton";
import { TextField } from "../TextField";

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
        <RenameGroupSheet groupName={renamedGroup} onClose={() => setRenamedGroup(null)} />
      )}
    </>
  );
}

function RenameGroupSheet({ groupName, onClose }: { groupName: string; onClose: () => void }) {
  const dependencies = useDependencies();
  const [newName, setNewName] = useState(groupName);
  const form = useFormSubmit(() =>
    renameFeedGroup(dependencies, { groupName, newName }).then(onClose),
  );
  return (
    <FormSheet
      title="Rename group"
      form={form}
      hasUnsavedInput={newName !== groupName}
      onClose={onClose}
    >
      <TextField
        label="Name"
        value={newName}
        onChangeText={setNewName}
        onSubmitEditing={form.submitForm}
        error={form.errors.name}
        autoFocus
      />
    </FormSheet>
  );
}
