import {
  AudioModule,
  type RecordingOptions,
  RecordingPresets,
  requestNotificationPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from "expo-audio";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Platform } from "react-native";

import { AppError } from "../../types/errors";
import { getRecordingMode, PLAYBACK_MODE } from "./audioModes";

const KEEP_AWAKE_TAG = "recording";
const ANDROID_13_API_LEVEL = 33;

/** Returns a prepared recorder that belongs to no component, so unmounting cannot release it. */
export async function openRecorder() {
  const { granted, status } = await requestRecordingPermissionsAsync();
  if (!granted) {
    throw new AppError("microphone_permission_denied", `permission status is ${status}`);
  }
  const canRecordInBackground = await requestBackgroundRecording();
  // A recorder reads the mode when it is constructed.
  await setAudioModeAsync(getRecordingMode(canRecordInBackground));

  const options: RecordingOptions = {
    ...RecordingPresets.HIGH_QUALITY,
    numberOfChannels: 1,
    isMeteringEnabled: true,
    directory: "document",
  };
  // Unlike prepareToRecordAsync, the constructor does not flatten the platform's options.
  const recorder = new AudioModule.AudioRecorder({
    ...options,
    ...(Platform.OS === "ios" ? options.ios : options.android),
  });

  async function closeRecorder() {
    recorder.release();
    if (!canRecordInBackground) await deactivateKeepAwake(KEEP_AWAKE_TAG);
    await setAudioModeAsync(PLAYBACK_MODE);
  }

  try {
    if (!canRecordInBackground) await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
    // Without options, iOS reuses the previous file.
    await recorder.prepareToRecordAsync(options);
  } catch (error) {
    await closeRecorder();
    throw error;
  }
  return { recorder, closeRecorder };
}

/** From Android 13, the recording service refuses to start without notification permission. */
async function requestBackgroundRecording(): Promise<boolean> {
  if (Platform.OS !== "android" || Platform.Version < ANDROID_13_API_LEVEL) return true;
  return (await requestNotificationPermissionsAsync()).granted;
}
