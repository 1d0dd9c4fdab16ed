import { StyleSheet, View } from "react-native";

import type { Recorder, RecorderStatus } from "../../hooks/capture/useRecorder";
import { formatDuration } from "../../services/format";
import { RADIUS } from "../../theme/tokens";
import { createStyleHook } from "../../theme/useTheme";
import { LabeledButton } from "../LabeledButton";
import { Row } from "../Flex";
import { Surface } from "../Surface";
import { Typography } from "../Typography";

const METER_HEIGHT = 44;
const MIN_BAR_HEIGHT = 3;

export function RecorderPanel({
  recorder,
  status,
}: {
  recorder: Recorder;
  status: RecorderStatus;
}) {
  const styles = useStyles();
  const { isPaused, durationSec, levels } = status;
  return (
    <Surface isPadded>
      <Row style={styles.spread}>
        <Typography variant="overline" color={isPaused ? "textMuted" : "danger"}>
          {isPaused ? "Paused" : "Recording"}
        </Typography>
        <Typography role="timer" variant="title" style={styles.timer}>
          {formatDuration(durationSec)}
        </Typography>
      </Row>
      <Row aria-hidden style={[styles.spread, styles.meter]}>
        {levels.map((level, index) => (
          <View
            key={index}
            style={[styles.bar, { height: Math.max(MIN_BAR_HEIGHT, level * METER_HEIGHT) }]}
          />
        ))}
      </Row>
      <Row gap="sm" isWrapping>
        <LabeledButton
          label={isPaused ? "Resume" : "Pause"}
          icon={isPaused ? "mic-outline" : "pause"}
          variant="tonal"
          isCompact
          onPress={recorder.togglePause}
          style={styles.button}
        />
        <LabeledButton
          label="Stop"
          icon="stop"
          variant="danger"
          isCompact
          onPress={recorder.stopRecording}
          style={styles.button}
        />
      </Row>
    </Surface>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    spread: { justifyContent: "space-between" },
    timer: { fontVariant: ["tabular-nums"] },
    meter: { height: METER_HEIGHT },
    bar: { width: 3, borderRadius: RADIUS.pill, backgroundColor: colors.primary },
    button: { flexGrow: 1 },
  }),
);
