import { useKeepAwake } from "expo-keep-awake";
import { ActivityIndicator } from "react-native";

import { useTheme } from "../../theme/useTheme";
import type { Progress, ProgressStep } from "../../types/backup";
import { Column, Row } from "../Flex";
import { Dialog } from "../overlays/Dialog";
import { ProgressLine } from "../ProgressLine";
import { Typography } from "../Typography";

const STEP_LABELS: Record<ProgressStep, string> = {
  preparing: "Getting ready…",
  checking: "Checking the backup…",
  writing: "Copying your library…",
  compressing: "Compressing files…",
  adding: "Adding items…",
};

/** It cannot be dismissed. The screen stays on, because a locked phone suspends the task. */
export function ProgressDialog({ title, progress }: { title: string; progress: Progress }) {
  const { colors } = useTheme();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const label = STEP_LABELS[progress.step];
  return (
    <Dialog title={title} message="Keep Tuckleaf open until this finishes." onClose={() => {}}>
      <Row gap="sm">
        <ActivityIndicator aria-hidden color={colors.primary} />
        <Column isFlexible>
          <Typography accessibilityLiveRegion="polite">{label}</Typography>
        </Column>
      </Row>
      <ProgressLine key={progress.step} label={label} progress={progress.fraction ?? 0} />
    </Dialog>
  );
}
