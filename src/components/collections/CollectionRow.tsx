import { useState } from "react";

import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useConfirmation } from "../../hooks/useConfirmation";
import { useDependencies } from "../../hooks/useDependencies";
import { deleteCollection } from "../../services/collections/collections";
import { formatCount } from "../../services/format";
import type { CollectionWithCount } from "../../types/items";
import { ListRow } from "../ListRow";
import { MenuButton } from "../overlays/MenuButton";
import { CollectionFormSheet } from "./CollectionFormSheet";
import { CollectionIcon } from "./CollectionIcon";

export function CollectionRow({ collection }: { collection: CollectionWithCount }) {
  const { id, name, color, itemCount } = collection;
  const dependencies = useDependencies();
  const navigation = useAppNavigation();
  const askConfirmation = useConfirmation();
  const [isEditing, setIsEditing] = useState(false);
  const [confirmDeletion] = useAsyncAction(async () => {
    const isConfirmed = await askConfirmation({
      title: `Delete “${name}”?`,
      message: "Its items stay in your library, without a collection.",
      confirmLabel: "Delete",
    });
    if (isConfirmed) await deleteCollection(dependencies, id);
  });

  return (
    <>
      <ListRow
        title={name}
        subtitle={formatCount(itemCount, "item")}
        leading={<CollectionIcon color={color} />}
        onPress={() => navigation.navigate("CollectionItems", { collectionId: id })}
        trailing={
          <MenuButton
            title={name}
            options={[
              {
                title: "Rename or recolor",
                icon: "create-outline",
                onPress: () => setIsEditing(true),
              },
              { title: "Delete", icon: "trash-outline", color: "danger", onPress: confirmDeletion },
            ]}
          />
        }
      />
      {isEditing && (
        <CollectionFormSheet collection={collection} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}
