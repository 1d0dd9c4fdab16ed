import { useState } from "react";

import { useListCollectionsQuery } from "../../store/libraryApi";
import type { Collection } from "../../types/items";
import { LabeledButton } from "../LabeledButton";
import { ListRow } from "../ListRow";
import { BottomSheet } from "../overlays/BottomSheet";
import { CollectionFormSheet } from "./CollectionFormSheet";
import { ColorDot } from "./ColorDot";

type CollectionPickerSheetProps = {
  title: string;
  /** Null checks "No collection"; undefined checks nothing. */
  selectedId?: string | null;
  onSelect: (collection: Collection | null) => void;
  onClose: () => void;
};

export function CollectionPickerSheet({
  title,
  selectedId,
  onSelect,
  onClose,
}: CollectionPickerSheetProps) {
  const { data: collections = [] } = useListCollectionsQuery();
  const [isCreating, setIsCreating] = useState(false);

  function selectCollection(collection: Collection | null) {
    onClose();
    onSelect(collection);
  }

  if (isCreating)
    return (
      <CollectionFormSheet onCreated={selectCollection} onClose={() => setIsCreating(false)} />
    );
  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      isPadded={false}
      footer={
        <LabeledButton
          label="New collection"
          icon="add"
          variant="tonal"
          onPress={() => setIsCreating(true)}
        />
      }
    >
      {[null, ...collections].map((collection) => (
        <ListRow
          key={collection?.id ?? "none"}
          title={collection?.name ?? "No collection"}
          leading={<ColorDot color={collection?.color} />}
          isChecked={(collection?.id ?? null) === selectedId}
          onPress={() => selectCollection(collection)}
        />
      ))}
    </BottomSheet>
  );
}
