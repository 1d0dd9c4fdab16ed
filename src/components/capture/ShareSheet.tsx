import { useState } from "react";

import { useCaptureFeedback } from "../../hooks/capture/useCaptureFeedback";
import { useOrganizationInput } from "../../hooks/capture/useOrganizationInput";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useDependencies } from "../../hooks/useDependencies";
import { useFormSubmit } from "../../hooks/useFormSubmit";
import { type CaptureInput, EMPTY_CAPTURE_INPUT } from "../../services/capture/captureInput";
import { discardShareDraft, saveShareDraft } from "../../services/capture/shareDrafts";
import { formatCount } from "../../services/format";
import type { ShareDraft } from "../../types/capture";
import { Notice } from "../Notice";
import { FormSheet } from "../overlays/FormSheet";
import { Typography } from "../Typography";
import { AttachmentFields } from "./FileFields";
import { AddressField, NoteFields } from "./ItemTextFields";
import { OrganizationFields } from "./OrganizationFields";

/** The filled-in form for something that another app shared. */
export function ShareSheet({ draft }: { draft: ShareDraft }) {
  const dependencies = useDependencies();
  const showResult = useCaptureFeedback();
  const organization = useOrganizationInput({});
  const [content, setContent] = useState({ ...EMPTY_CAPTURE_INPUT, ...draft.content });
  const [discardDraft] = useAsyncAction(() => discardShareDraft(dependencies, draft.id));
  const form = useFormSubmit([content, organization.tagInput], async () => {
    showResult(
      await saveShareDraft(
        dependencies,
        { id: draft.id, content },
        organization.parseOrganization(),
      ),
    );
  });
  const { kind, title, files, notes } = content;
  const fieldProps = {
    errors: form.errors,
    onChange: (changes: Partial<CaptureInput>) => setContent({ ...content, ...changes }),
  };

  return (
    <FormSheet
      title={`Save ${kind === "files" ? formatCount(files.length, "item") : kind}`}
      form={form}
      hasUnsavedInput
      onClose={discardDraft}
    >
      {draft.warnings.map((warning) => (
        <Notice key={warning} message={warning} isError />
      ))}
      {kind === "link" && title ? (
        <Typography variant="heading" numberOfLines={2}>
          {title}
        </Typography>
      ) : null}
      {kind === "link" && <AddressField text={content} {...fieldProps} />}
      {kind === "note" && <NoteFields text={content} {...fieldProps} />}
      {kind === "files" && <AttachmentFields input={content} {...fieldProps} />}
      {notes && notes !== title ? (
        <Typography variant="caption" color="textMuted" numberOfLines={3}>
          Added to notes: {notes}
        </Typography>
      ) : null}
      <OrganizationFields organization={organization} errors={form.errors} />
    </FormSheet>
  );
}
