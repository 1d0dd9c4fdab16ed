import type { AudioMode } from "expo-audio";

// iOS resets each omitted field, so every mode is complete.
export const PLAYBACK_MODE: AudioMode = {
  playsInSilentMode: true,
  interruptionMode: "doNotMix",
  shouldPlayInBackground: true,
  shouldRouteThroughEarpiece: false,
  allowsRecording: false,
  allowsBackgroundRecording: false,
};

export function getRecordingMode(allowsBackgroundRecording: boolean): AudioMode {
  return { ...PLAYBACK_MODE, allowsRecording: true, allowsBackgroundRecording };
}
