import type { OrganizationInput } from "../../hooks/capture/useOrganizationInput";
import type { FieldErrors } from "../../hooks/useFormSubmit";
import { CollectionField } from "../collections/CollectionField";
import { TagField } from "../tags/TagField";

export function OrganizationFields({
  organization,
  errors,
}: {
  organization: OrganizationInput;
  errors: FieldErrors;
}) {
  return (
    <>
      <CollectionField
        collectionId={organization.collectionId}
        onChange={organization.setCollectionId}
      />
      <TagField
        input={organization.tagInput}
        onChange={organization.setTagInput}
        error={errors.name}
      />
    </>
  );
}
