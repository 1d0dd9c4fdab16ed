import { useImport } from "../../hooks/backup/useImport";
import { LabeledButton } from "../LabeledButton";

export function ImportButton() {
  const startImport = useImport();
  return (
    <LabeledButton label="Import" variant="tonal" icon="download-outline" onPress={startImport} />
  );
}
