import { usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { type EditableText, editItem, getEditableText } from "../../services/items/editItem";
import type { ItemDetail } from "../../types/items";
import { useOrganizationInput } from "../capture/useOrganizationInput";
import { useAppNavigation } from "../useAppNavigation";
import { useDiscardGuard } from "../useConfirmation";
import { useDependencies } from "../useDependencies";
import { useFormSubmit } from "../useFormSubmit";

export function useEditForm(item: ItemDetail) {
  const dependencies = useDependencies();
  const navigation = useAppNavigation();
  const organization = useOrganizationInput(item);
  // Only touched fields are saved, so a title that the queue fetches meanwhile is not overwritten.
  const [edits, setEdits] = useState<Partial<EditableText>>({});
  const [isSaved, setIsSaved] = useState(false);
  const hasUnsavedInput = !isSaved && (organization.isChanged || Object.keys(edits).length > 0);
  const requestLeave = useDiscardGuard(hasUnsavedInput, navigation.dispatch);
  const form = useFormSubmit([edits, organization.tagInput], async () => {
    await editItem(dependencies, item.id, { ...edits, ...organization.parseChanges() });
    setIsSaved(true);
  });

  usePreventRemove(hasUnsavedInput, ({ data }) => requestLeave(data.action));
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return {
    ...form,
    organization,
    text: { ...getEditableText(item), ...edits },
    changeText: (changes: Partial<EditableText>) =>
      setEdits((current) => ({ ...current, ...changes })),
  };
}
