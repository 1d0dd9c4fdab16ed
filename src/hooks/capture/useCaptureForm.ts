import { useState } from "react";

import {
  type CaptureInput,
  EMPTY_CAPTURE_INPUT,
  isInputEmpty,
  toCaptureContent,
} from "../../services/capture/captureInput";
import { saveCapture } from "../../services/capture/saveCapture";
import type { CaptureRequest } from "../../types/capture";
import { ITEM_TYPES, type ItemType } from "../../types/items";
import { useAppNavigation } from "../useAppNavigation";
import { useDependencies } from "../useDependencies";
import { useFormSubmit } from "../useFormSubmit";
import { useCaptureFeedback } from "./useCaptureFeedback";
import { useOrganizationInput } from "./useOrganizationInput";
import { useRecorder } from "./useRecorder";

/** The state of the Capture sheet. Each tab keeps its own input. */
export function useCaptureForm({ collectionId, images }: CaptureRequest, onClose: () => void) {
  const dependencies = useDependencies();
  const navigation = useAppNavigation();
  const showResult = useCaptureFeedback();
  const organization = useOrganizationInput({ collectionId });
  const [activeType, setActiveType] = useState<ItemType>(images ? "image" : "link");
  const [inputs, setInputs] = useState<Partial<Record<ItemType, Partial<CaptureInput>>>>({
    image: { files: images ?? [] },
  });

  function getInput(type: ItemType): CaptureInput {
    return { ...EMPTY_CAPTURE_INPUT, ...inputs[type] };
  }

  function changeInput(type: ItemType, changes: Partial<CaptureInput>) {
    setInputs((current) => ({ ...current, [type]: { ...current[type], ...changes } }));
  }

  const { submitForm, isSubmitting, errors } = useFormSubmit(
    [activeType, inputs, organization.tagInput],
    async (type: ItemType, input: CaptureInput, isRecording: boolean) => {
      const result = await saveCapture(
        dependencies,
        toCaptureContent(type, input),
        organization.parseOrganization(),
      );
      const unsavedType = isRecording
        ? "audio"
        : ITEM_TYPES.find((other) => other !== type && !isInputEmpty(getInput(other)));
      if (unsavedType) {
        changeInput(type, EMPTY_CAPTURE_INPUT);
        setActiveType(unsavedType);
      } else {
        onClose();
        if (!collectionId) navigation.navigate("Home", { screen: "Library" }, { pop: true });
      }
      showResult(result);
    },
  );

  // A recording that ends by itself is saved at once: the phone may be locked, and the app ended.
  const recorder = useRecorder(async (file, shouldSave) => {
    const input = { ...getInput("audio"), files: [...getInput("audio").files, file] };
    changeInput("audio", input);
    if (shouldSave) await submitForm("audio", input, false);
  });
  const isRecording = recorder.status !== null;

  return {
    type: activeType,
    input: getInput(activeType),
    organization,
    recorder,
    errors,
    isSubmitting,
    hasUnsavedInput:
      isRecording ||
      organization.isChanged ||
      ITEM_TYPES.some((type) => !isInputEmpty(getInput(type))),
    discardInput() {
      void recorder.stopRecording();
      onClose();
    },
    selectType: setActiveType,
    changeInput: (changes: Partial<CaptureInput>) => changeInput(activeType, changes),
    submitForm: () =>
      activeType === "audio" && isRecording
        ? recorder.stopAndSave()
        : submitForm(activeType, getInput(activeType), isRecording),
  };
}
