import type { MediaPicker } from "../../src/types/adapters/capture";
import type { ExternalFile } from "../../src/types/adapters/files";

export function chooseFiles(accept: string, multiple: boolean): Promise<File[]> {
  const input = Object.assign(document.createElement("input"), { type: "file", accept, multiple });
  return new Promise((resolve) => {
    input.addEventListener("change", () => resolve(Array.from(input.files ?? [])));
    input.addEventListener("cancel", () => resolve([]));
    input.click();
  });
}

export function toExternalFile(file: File): ExternalFile {
  return {
    uri: URL.createObjectURL(file),
    name: file.name,
    mimeType: file.type || null,
    sizeBytes: file.size,
  };
}

async function pickFiles({
  mimeType,
  allowsMultiple,
}: {
  mimeType: string;
  allowsMultiple: boolean;
}) {
  return (await chooseFiles(mimeType, allowsMultiple)).map(toExternalFile);
}

export const browserMediaPicker: MediaPicker = {
  pickFiles,
  pickImages: () => pickFiles({ mimeType: "image/*", allowsMultiple: true }),
  takePhoto: () => pickFiles({ mimeType: "image/*", allowsMultiple: false }),
  getPendingImages: async () => [],
};
