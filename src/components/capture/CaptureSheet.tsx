import { useCaptureForm } from "../../hooks/capture/useCaptureForm";
import type { CaptureRequest } from "../../types/capture";
import { Notice } from "../Notice";
import { FormSheet } from "../overlays/FormSheet";
import { CaptureTabs } from "./CaptureTabs";
import { FileFields } from "./FileFields";
import { AddressField, NoteFields, QuoteFields } from "./ItemTextFields";
import { OrganizationFields } from "./OrganizationFields";

export function CaptureSheet({
  request,
  onClose,
}: {
  request: CaptureRequest;
  onClose: () => void;
}) {
  const form = useCaptureForm(request, onClose);
  const { type, input, errors, recorder, changeInput } = form;

  function renderFields() {
    const props = { text: input, errors, onChange: changeInput };
    if (type === "link") return <AddressField {...props} onSubmit={form.submitForm} />;
    if (type === "note") return <NoteFields {...props} />;
    if (type === "quote") return <QuoteFields {...props} />;
    return (
      <FileFields
        key={type}
        type={type}
        recorder={recorder}
        input={input}
        errors={errors}
        onChange={changeInput}
      />
    );
  }

  return (
    <FormSheet
      title="Capture"
      header={<CaptureTabs value={type} onChange={form.selectType} />}
      form={form}
      hasUnsavedInput={form.hasUnsavedInput}
      onClose={form.discardInput}
    >
      {recorder.status && type !== "audio" && (
        <Notice icon="mic-outline" message="A recording is in progress on the Audio tab." />
      )}
      {renderFields()}
      <OrganizationFields organization={form.organization} errors={errors} />
    </FormSheet>
  );
}
