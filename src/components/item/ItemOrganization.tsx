import { useState } from "react";

import { useAutosave } from "../../hooks/useAutosave";
import { useDependencies } from "../../hooks/useDependencies";
import { useErrorReporter } from "../../hooks/useErrorReporter";
import { moveItems } from "../../services/items/bulkActions";
import { editItem, saveItemNotes } from "../../services/items/editItem";
import { SPACE } from "../../theme/tokens";
import type { ItemDetail } from "../../types/items";
import { Chip } from "../Chip";
import { CollectionField } from "../collections/CollectionField";
import { Column, Row } from "../Flex";
import { TagsFormSheet } from "../tags/TagsFormSheet";
import { LabeledControl, TextField } from "../TextField";

/** The collection, tags and notes of an item. Each change is saved at once. */
export function ItemOrganization({ item }: { item: ItemDetail }) {
  const dependencies = useDependencies();
  const reportError = useErrorReporter();
  const [isEditingTags, setIsEditingTags] = useState(false);
  const openTagSheet = () => setIsEditingTags(true);
  return (
    <Column gap="lg">
      <CollectionField
        collectionId={item.collectionId}
        onChange={(collectionId) =>
          moveItems(dependencies, [item.id], collectionId).catch(reportError)
        }
      />
      <LabeledControl label="Tags">
        <Row isWrapping style={{ columnGap: SPACE.sm }}>
          {item.tagNames.map((name) => (
            <Chip key={name} label={name} isSelected onPress={openTagSheet} />
          ))}
          <Chip label="Add tag" trailingIcon="add" onPress={openTagSheet} />
        </Row>
      </LabeledControl>
      <NotesField item={item} />
      {isEditingTags && (
        <TagsFormSheet
          title="Edit tags"
          initialNames={item.tagNames}
          onSubmit={(tagNames) => editItem(dependencies, item.id, { tagNames })}
          onClose={() => setIsEditingTags(false)}
        />
      )}
    </Column>
  );
}

function NotesField({ item }: { item: ItemDetail }) {
  const dependencies = useDependencies();
  const scheduleSave = useAutosave((notes: string) => saveItemNotes(dependencies, item.id, notes));
  const [unsavedNotes, setUnsavedNotes] = useState<string | null>(null);
  // Once the text is stored, the field follows the item again, which a share can append to.
  if (unsavedNotes === item.notes) setUnsavedNotes(null);

  function changeNotes(notes: string) {
    setUnsavedNotes(notes);
    scheduleSave(notes);
  }

  return (
    <TextField
      label="Notes"
      placeholder="Your thoughts, saved as you type"
      multiline
      value={unsavedNotes ?? item.notes}
      onChangeText={changeNotes}
    />
  );
}
