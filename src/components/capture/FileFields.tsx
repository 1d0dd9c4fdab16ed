import { useState } from "react";
import { StyleSheet } from "react-native";

import type { Recorder } from "../../hooks/capture/useRecorder";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useDependencies } from "../../hooks/useDependencies";
import type { CaptureInput } from "../../services/capture/captureInput";
import { assertFileSize } from "../../services/files/fileOperations";
import { MAX_FILE_BYTES } from "../../services/limits";
import type { ExternalFile } from "../../types/adapters/files";
import { LabeledButton } from "../LabeledButton";
import { Row } from "../Flex";
import type { IconName } from "../Icon";
import { Notice } from "../Notice";
import { AttachmentList } from "./AttachmentList";
import { CaptureErrorNotice } from "./CaptureErrorNotice";
import { type TextFieldsProps, TitleField } from "./ItemTextFields";
import { RecorderPanel } from "./RecorderPanel";

type FileSource = { label: string; icon: IconName; onPress: () => void };

type AttachmentFieldsProps = Pick<TextFieldsProps, "errors"> & {
  input: CaptureInput;
  onChange: (changes: Partial<CaptureInput>) => void;
};

export function AttachmentFields({ input, errors, onChange }: AttachmentFieldsProps) {
  return (
    <>
      {errors.files ? <Notice message={errors.files} isError /> : null}
      <AttachmentList files={input.files} onChange={(files) => onChange({ files })} />
      {(input.files.length > 0 || input.title !== "") && (
        <TitleField text={input} errors={errors} onChange={onChange} placeholder="Optional" />
      )}
    </>
  );
}

/** The Image, File and Audio tabs. */
export function FileFields({
  type,
  recorder,
  ...props
}: AttachmentFieldsProps & { type: "image" | "file" | "audio"; recorder: Recorder }) {
  const { mediaPicker } = useDependencies();
  const [pickError, setPickError] = useState<unknown>(null);
  const [addFiles] = useAsyncAction(async (pickFiles: () => Promise<ExternalFile[]>) => {
    setPickError(null);
    const pickedFiles = await pickFiles();
    const acceptedFiles = pickedFiles.filter((file) => (file.sizeBytes ?? 0) <= MAX_FILE_BYTES);
    props.onChange({ files: [...props.input.files, ...acceptedFiles] });
    for (const file of pickedFiles) assertFileSize(file.name, file.sizeBytes, MAX_FILE_BYTES);
  }, setPickError);
  const addDocuments = (mimeType: string) =>
    addFiles(() => mediaPicker.pickFiles({ mimeType, allowsMultiple: true }));

  const sources: Record<typeof type, FileSource[]> = {
    image: [
      { label: "Gallery", icon: "images-outline", onPress: () => addFiles(mediaPicker.pickImages) },
      { label: "Camera", icon: "camera-outline", onPress: () => addFiles(mediaPicker.takePhoto) },
    ],
    file: [
      { label: "Choose files", icon: "folder-open-outline", onPress: () => addDocuments("*/*") },
    ],
    audio: [
      { label: "Record", icon: "mic-outline", onPress: recorder.startRecording },
      { label: "Choose file", icon: "folder-open-outline", onPress: () => addDocuments("audio/*") },
    ],
  };

  return (
    <>
      {type === "audio" && recorder.status ? (
        <RecorderPanel recorder={recorder} status={recorder.status} />
      ) : (
        <Row gap="sm" isWrapping>
          {sources[type].map((source) => (
            <LabeledButton key={source.label} {...source} variant="tonal" style={styles.source} />
          ))}
        </Row>
      )}
      {type === "audio" && <CaptureErrorNotice error={recorder.error} />}
      <CaptureErrorNotice error={pickError} />
      <AttachmentFields {...props} />
    </>
  );
}

const styles = StyleSheet.create({ source: { flexGrow: 1 } });
