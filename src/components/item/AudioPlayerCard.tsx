import Slider from "@react-native-community/slider";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { useAudioPlayback } from "../../hooks/library/useAudioPlayback";
import { formatDuration } from "../../services/format";
import { TOUCH_TARGET } from "../../theme/tokens";
import { useTheme } from "../../theme/useTheme";
import { LabeledButton } from "../LabeledButton";
import { Column, Row } from "../Flex";
import { IconButton } from "../IconButton";
import { Surface } from "../Surface";
import { Typography } from "../Typography";

const SKIP_SEC = 15;
const MIN_SEEK_SEC = 1;

export function AudioPlayerCard({
  path,
  storedDurationSec,
}: {
  path: string;
  storedDurationSec: number;
}) {
  const { colors } = useTheme();
  const { isPlaying, positionSec, togglePlayback, seekTo, ...playback } = useAudioPlayback(path);
  // While the thumb is dragged, the slider's value is held, so playback does not pull it back.
  const [heldPositionSec, setHeldPositionSec] = useState<number | null>(null);
  const durationSec = playback.durationSec || storedDurationSec;

  function finishDrag(targetSec: number) {
    seekTo(targetSec);
    setHeldPositionSec(null);
  }

  return (
    <Surface isPadded>
      <Column>
        <Slider
          accessibilityLabel="Playback position"
          value={heldPositionSec ?? positionSec}
          maximumValue={Math.max(1, durationSec)}
          onSlidingStart={() => setHeldPositionSec(positionSec)}
          // A screen reader changes the value without a drag.
          onValueChange={(targetSec) =>
            heldPositionSec === null &&
            Math.abs(targetSec - positionSec) >= MIN_SEEK_SEC &&
            seekTo(targetSec)
          }
          onSlidingComplete={finishDrag}
          tapToSeek
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors.primary}
          style={styles.slider}
        />
        <Row style={styles.times}>
          <Typography variant="caption" color="textMuted">
            {formatDuration(positionSec)}
          </Typography>
          <Typography variant="caption" color="textMuted">
            {formatDuration(durationSec)}
          </Typography>
        </Row>
      </Column>
      <Row gap="lg">
        <IconButton
          icon="play-back-outline"
          label={`Back ${SKIP_SEC} seconds`}
          onPress={() => seekTo(Math.max(0, positionSec - SKIP_SEC))}
        />
        <LabeledButton
          label={isPlaying ? "Pause" : "Play"}
          icon={isPlaying ? "pause" : "play"}
          onPress={togglePlayback}
          style={styles.playButton}
        />
        <IconButton
          icon="play-forward-outline"
          label={`Forward ${SKIP_SEC} seconds`}
          onPress={() => seekTo(Math.min(durationSec, positionSec + SKIP_SEC))}
        />
      </Row>
    </Surface>
  );
}

const styles = StyleSheet.create({
  slider: { height: TOUCH_TARGET },
  times: { justifyContent: "space-between" },
  playButton: { flex: 1 },
});
