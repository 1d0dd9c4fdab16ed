import { setAudioModeAsync } from "expo-audio";

import type { AudioDevice } from "../../types/adapters/audio";
import type { Logger } from "../../types/adapters/system";
import { findEntry } from "../files/fileEntries";
import { PLAYBACK_MODE } from "./audioModes";
import { openNativePlayer, readDurationSec } from "./nativePlayers";
import { startRecordingSession } from "./startRecordingSession";

const PLAYBACK_INTERVAL_MS = 250;

export function createPhoneAudioDevice(logger: Logger): AudioDevice {
  // On iOS, setting the playback mode or deactivating the audio session ends a recording.
  let isRecording = false;

  function logPlaybackError(error: unknown) {
    logger.logWarning("audio playback failed", error);
  }

  return {
    async startRecording(options) {
      if (isRecording) throw new Error("startRecording was called while isRecording is true");
      isRecording = true;
      try {
        return await startRecordingSession(
          {
            ...options,
            onFinish(recording) {
              isRecording = false;
              options.onFinish(recording);
            },
            onError(error) {
              isRecording = false;
              options.onError(error);
            },
          },
          logger,
        );
      } catch (error) {
        isRecording = false;
        throw error;
      }
    },

    deleteRecording: async ({ file }) => findEntry(file.uri)?.delete(),

    createPlayer(uri, onStatus) {
      let isReleased = false;
      const options = { updateInterval: PLAYBACK_INTERVAL_MS, keepAudioSessionActive: isRecording };
      const { player, releasePlayer } = openNativePlayer(uri, options, (status) => {
        const { didJustFinish, playing, currentTime, duration } = status;
        if (didJustFinish) {
          // Android would play again after the seek.
          player.pause();
          player.seekTo(0).catch(logPlaybackError);
        }
        onStatus({
          isPlaying: playing && !didJustFinish,
          positionSec: didJustFinish ? 0 : currentTime,
          durationSec: duration,
        });
      });

      async function startPlayback() {
        if (!isRecording) await setAudioModeAsync(PLAYBACK_MODE);
        if (!isReleased) player.play();
      }

      return {
        play: () => void startPlayback().catch(logPlaybackError),
        pause: () => player.pause(),
        seekTo: (positionSec) => void player.seekTo(positionSec, 0, 0).catch(logPlaybackError),
        release() {
          if (!isReleased) releasePlayer();
          isReleased = true;
        },
      };
    },

    readDurationSec,
  };
}
