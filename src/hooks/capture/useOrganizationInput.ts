import { useState } from "react";

import { parseTagInput } from "../../services/tags/tagInput";
import type { Organization } from "../../types/items";

export type OrganizationInput = ReturnType<typeof useOrganizationInput>;

/** The state of a form's collection and tag fields. */
export function useOrganizationInput(organization: Partial<Organization>) {
  const [{ collectionId: initialId = null, tagNames: initialNames = [] }] = useState(organization);
  const [collectionId, setCollectionId] = useState(initialId);
  const [tagInput, setTagInput] = useState({ names: initialNames, text: "" });
  const isCollectionChanged = collectionId !== initialId;
  const areTagsChanged = tagInput.text !== "" || tagInput.names.join() !== initialNames.join();
  return {
    collectionId,
    setCollectionId,
    tagInput,
    setTagInput,
    isChanged: isCollectionChanged || areTagsChanged,
    /** Includes a tag that is typed but not confirmed. Throws name_too_long. */
    parseOrganization: (): Organization => ({ collectionId, tagNames: parseTagInput(tagInput) }),
    /** Like `parseOrganization`, without the fields that are unchanged. */
    parseChanges: (): Partial<Organization> => ({
      ...(isCollectionChanged && { collectionId }),
      ...(areTagsChanged && { tagNames: parseTagInput(tagInput) }),
    }),
  };
}
