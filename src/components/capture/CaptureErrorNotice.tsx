import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useDependencies } from "../../hooks/useDependencies";
import { describeError } from "../../services/describeError";
import { hasErrorCode } from "../../types/errors";
import { LabeledButton } from "../LabeledButton";
import { Notice } from "../Notice";

/** Explains a failed pick or recording. A denied permission gets a Settings button. */
export function CaptureErrorNotice({ error }: { error: unknown }) {
  const { externalApps } = useDependencies();
  const [openSettings] = useAsyncAction(() => externalApps.openAppSettings());
  if (!error) return null;
  const isDenied = hasErrorCode(error, "camera_permission_denied", "microphone_permission_denied");
  return (
    <Notice message={describeError(error)} isError={!isDenied}>
      {isDenied && (
        <LabeledButton label="Settings" variant="plain" isCompact onPress={openSettings} />
      )}
    </Notice>
  );
}
