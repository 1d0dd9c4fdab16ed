import { useImport } from "../../hooks/backup/useImport";
import { ActionButton } from "../ActionButton";

export function ImportButton() {
  const startImport = useImport();
  return (
    <ActionButton label="Import" variant="tonal" icon="download-outline" onPress={startImport} />
  );
}
