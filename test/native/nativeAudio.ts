import type { AudioMode, RecordingOptions } from "expo-audio";
import { randomUUID } from "node:crypto";
import { Platform } from "react-native";

import { createNativeEmitter } from "./createNativeEmitter";
import { disk, writeNativeFile } from "./nativeFileSystem";

function createAudioState() {
  return {
    hasMicrophonePermission: true,
    hasNotificationPermission: true,
    /** When false, a stopped recorder leaves a file that no player can load. */
    isEncoderWorking: true,
    mode: {} as Partial<AudioMode>,
    durationsByUri: new Map<string, number>(),
    recorders: [] as AudioRecorder[],
    players: [] as ReturnType<typeof createPlayer>[],
  };
}

/** The device behind this replacement of expo-audio. */
export const audioState = createAudioState();

export function resetAudioState() {
  Object.assign(audioState, createAudioState());
}

export function lockScreen() {
  if (audioState.mode.allowsBackgroundRecording) return;
  audioState.recorders.forEach((recorder) => recorder.pause());
}

class AudioRecorder {
  emitter = createNativeEmitter();
  addListener = this.emitter.addListener;
  mode = audioState.mode;
  uri = "";
  isRecording = false;
  isReleased = false;
  isStopped = false;
  recordedMs = 0;
  startedAt = 0;
  forDuration: number | undefined;
  options: RecordingOptions;

  constructor(options: RecordingOptions) {
    if (!("outputFormat" in options)) throw new Error("options are not flattened");
    this.options = options;
    audioState.recorders.push(this);
  }

  async prepareToRecordAsync({ directory }: RecordingOptions) {
    const needsService = Platform.OS === "android" && this.mode.allowsBackgroundRecording;
    if (needsService && !audioState.hasNotificationPermission) {
      throw new Error("POST_NOTIFICATIONS is not granted");
    }
    const parentPath = directory === "document" ? disk.documentPath : disk.cachePath;
    this.uri = writeNativeFile(`${parentPath}/Audio/${randomUUID()}.m4a`, "AAC");
  }

  record({ forDuration }: { forDuration?: number } = {}) {
    if (!this.mode.allowsRecording) throw new Error("Recording is disabled");
    if (this.isRecording) throw new Error("start called in an invalid state");
    Object.assign(this, { forDuration, isRecording: true, startedAt: Date.now() });
  }

  pause() {
    if (!this.isRecording) throw new Error("pause called in an invalid state");
    Object.assign(this, { recordedMs: this.getStatus().durationMillis, isRecording: false });
  }

  async stop() {
    if (this.isStopped) return;
    if (audioState.isEncoderWorking) {
      audioState.durationsByUri.set(this.uri, this.getStatus().durationMillis / 1000);
    }
    Object.assign(this, { isStopped: true, isRecording: false, recordedMs: 0 });
    await this.emitter.emitEvent("recordingStatusUpdate", { isFinished: true, error: null });
  }

  getStatus() {
    if (this.isReleased) throw new Error("Cannot use shared object that was already released");
    return {
      isRecording: this.isRecording,
      durationMillis: this.recordedMs + (this.isRecording ? Date.now() - this.startedAt : 0),
      metering: this.options.isMeteringEnabled ? -30 : undefined,
    };
  }

  release() {
    this.isReleased = true;
  }
}

function createPlayer(uri: string, options: object) {
  const emitter = createNativeEmitter();
  const duration: number | undefined = audioState.durationsByUri.get(uri);
  const status = { isLoaded: true, playing: false, currentTime: 0, duration, error: null };
  const emitStatus = (fields: object) =>
    emitter.emitEvent("playbackStatusUpdate", { ...status, didJustFinish: false, ...fields });
  void Promise.resolve().then(() => emitStatus(duration ? {} : { error: "Source error" }));
  return {
    options,
    emitStatus,
    addListener: emitter.addListener,
    currentStatus: { ...status, isLoaded: false, duration: 0 },
    play: jest.fn(),
    pause: jest.fn(),
    seekTo: jest.fn(async () => {}),
    remove: jest.fn(),
    release: jest.fn(),
  };
}

export function createAudioPlayer({ uri }: { uri: string }, options: object) {
  const player = createPlayer(uri, options);
  audioState.players.push(player);
  return player;
}

export async function setAudioModeAsync(mode: Partial<AudioMode>) {
  if (mode.allowsRecording && !mode.playsInSilentMode) throw new Error("Invalid audio mode");
  audioState.mode = mode;
  if (mode.allowsRecording) return;
  for (const recorder of audioState.recorders) if (recorder.isRecording) await recorder.stop();
}

export async function requestRecordingPermissionsAsync() {
  return { granted: audioState.hasMicrophonePermission };
}

export async function requestNotificationPermissionsAsync() {
  if (Platform.OS !== "android") throw new Error("Only available on Android");
  return { granted: audioState.hasNotificationPermission };
}

export const AudioModule = { AudioRecorder };

export const RecordingPresets = {
  HIGH_QUALITY: { ios: { outputFormat: "aac " }, android: { outputFormat: "mpeg4" } },
};
