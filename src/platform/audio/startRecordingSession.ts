import { Platform } from "react-native";

import type { RecordingOptions, RecordingSession } from "../../types/adapters/audio";
import type { Logger } from "../../types/adapters/system";
import { findEntry } from "../files/fileEntries";
import { readDurationSec } from "./nativePlayers";
import { openRecorder } from "./openRecorder";

const STATUS_INTERVAL_MS = 100;
const SILENCE_DECIBELS = -60;
// Android writes no audio when it is stopped immediately after starting.
const MIN_UNVERIFIED_DURATION_SEC = 1;

export async function startRecordingSession(
  { maxDurationSec, onStatus, onFinish, onError }: RecordingOptions,
  logger: Logger,
): Promise<RecordingSession> {
  const { recorder, closeRecorder } = await openRecorder();
  // After a reset of the media services, iOS points `recorder.uri` at a new, empty file.
  const uri = recorder.uri ?? "";
  let sampledSec = 0;
  let isPausedByUser = false;
  let completion: Promise<void> | null = null;

  /** The limit is native too, because Android pauses JavaScript timers in the background. */
  function recordUntilLimit() {
    // iOS does not document whether a resumed duration counts from the start of the file.
    const elapsedSec = Platform.OS === "android" ? sampledSec : 0;
    recorder.record({ forDuration: maxDurationSec - elapsedSec });
  }

  function sampleStatus() {
    const { durationMillis, isRecording, metering = SILENCE_DECIBELS } = recorder.getStatus();
    // A stopped recorder reports a duration of 0.
    sampledSec = Math.max(sampledSec, durationMillis / 1000);
    // After an interruption, the library also resumes a recorder that the user paused.
    if (isRecording && isPausedByUser) recorder.pause();
    const isPaused = isPausedByUser || !isRecording;
    onStatus({ durationSec: sampledSec, level: isPaused ? 0 : getLevel(metering), isPaused });
  }

  async function readRecording(nativeError: string | null) {
    await recorder.stop().catch((error) => logger.logWarning("recorder.stop failed", error));
    await closeRecorder().catch((error) => logger.logWarning("closeRecorder failed", error));
    const hasValidSample = nativeError === null && sampledSec >= MIN_UNVERIFIED_DURATION_SEC;
    // The file is preferred, because the sample is stale after time in the background.
    const durationSec = (await readDurationSec(uri)) ?? (hasValidSample ? sampledSec : null);
    const sizeBytes = findEntry(uri)?.size;
    if (durationSec === null || !sizeBytes) {
      throw new Error(`uri ${uri} holds no audio`, { cause: nativeError });
    }
    return { file: { uri, name: "Recording.m4a", mimeType: "audio/mp4", sizeBytes }, durationSec };
  }

  function finishRecording(nativeError: string | null = null) {
    clearInterval(timer);
    subscription.remove();
    completion = readRecording(nativeError).then(onFinish, onError);
  }

  try {
    recordUntilLimit();
  } catch (error) {
    await closeRecorder();
    throw error;
  }
  const subscription = recorder.addListener("recordingStatusUpdate", ({ isFinished, error }) => {
    if (isFinished) finishRecording(error);
  });
  const timer = setInterval(() => {
    sampleStatus();
    if (sampledSec >= maxDurationSec) finishRecording();
  }, STATUS_INTERVAL_MS);

  function setPaused(isPaused: boolean) {
    if (completion) return;
    isPausedByUser = isPaused;
    if (!isPaused && !recorder.isRecording) recordUntilLimit();
    sampleStatus();
  }

  return {
    pause: () => setPaused(true),
    resume: () => setPaused(false),
    async stop() {
      if (!completion) {
        sampleStatus();
        finishRecording();
      }
      await completion;
    },
  };
}

function getLevel(decibels: number): number {
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));
}
