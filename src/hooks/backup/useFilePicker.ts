import type { ExternalFile } from "../../types/adapters/files";
import { useAsyncAction } from "../useAsyncAction";
import { useDependencies } from "../useDependencies";

/** Returns a function that opens the document picker and passes the chosen file to `onPick`. */
export function useFilePicker(onPick: (file: ExternalFile) => Promise<void>) {
  const { mediaPicker } = useDependencies();
  const [pickFile] = useAsyncAction(async () => {
    // Providers disagree on the MIME types of CSV and zip files, so a filter would hide some.
    const [file] = await mediaPicker.pickFiles({ mimeType: "*/*", allowsMultiple: false });
    if (file) await onPick(file);
  });
  return pickFile;
}
