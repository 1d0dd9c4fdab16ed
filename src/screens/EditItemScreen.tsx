import { LabeledButton } from "../components/LabeledButton";
import {
  AddressField,
  NoteFields,
  QuoteFields,
  TitleField,
} from "../components/capture/ItemTextFields";
import { OrganizationFields } from "../components/capture/OrganizationFields";
import { Column } from "../components/Flex";
import { ItemLoader } from "../components/item/ItemLoader";
import { ScrollBody } from "../components/ScreenLayout";
import { TitleBar } from "../components/TitleBar";
import { useEditForm } from "../hooks/library/useEditForm";
import { isUrlEditable } from "../services/items/editItem";
import type { ItemDetail } from "../types/items";
import type { RouteProps } from "../types/navigation";

export function EditItemScreen({ route }: RouteProps<"EditItem">) {
  return (
    <ItemLoader itemId={route.params.itemId} renderItem={(item) => <EditForm item={item} />} />
  );
}

function EditForm({ item }: { item: ItemDetail }) {
  const { text, changeText, organization, errors, submitForm, isSubmitting } = useEditForm(item);
  const fieldProps = { text, errors, onChange: changeText };

  function renderTextFields() {
    if (item.type === "note") return <NoteFields isTall {...fieldProps} />;
    if (item.type === "quote") return <QuoteFields {...fieldProps} />;
    return <TitleField {...fieldProps} />;
  }

  return (
    <>
      <TitleBar title={`Edit ${item.type}`} hasBackButton>
        <LabeledButton label="Save" variant="plain" isBusy={isSubmitting} onPress={submitForm} />
      </TitleBar>
      <ScrollBody>
        <Column gap="lg">
          {renderTextFields()}
          {isUrlEditable(item) && <AddressField {...fieldProps} />}
          <OrganizationFields organization={organization} errors={errors} />
        </Column>
      </ScrollBody>
    </>
  );
}
