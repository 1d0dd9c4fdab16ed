import { useState } from "react";

import { parseTagInput } from "../../services/tags/tagInput";
import type { Organization } from "../../types/items";

export type OrganizationInput = ReturnType<typeof useOrganizationInput>;

/** The state of a form's collection and tag fields. */
export function useOrganizationInput({
  collectionId: initialId = null,
  tagNames = [],
}: Partial<Organization>) {
  const [collectionId, setCollectionId] = useState(initialId);
  const [tagInput, setTagInput] = useState({ names: tagNames, text: "" });
  return {
    collectionId,
    setCollectionId,
    tagInput,
    setTagInput,
    isChanged:
      collectionId !== initialId ||
      tagInput.text !== "" ||
      tagInput.names.join() !== tagNames.join(),
    /** Includes a tag that is typed but not confirmed. Throws name_too_long. */
    parseOrganization: (): Organization => ({ collectionId, tagNames: parseTagInput(tagInput) }),
  };
}
