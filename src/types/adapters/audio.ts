import type { ExternalFile } from "./files";

/** `level` is the input level, from 0 to 1. */
export type RecordingStatus = { durationSec: number; level: number; isPaused: boolean };

export type Recording = { file: ExternalFile; durationSec: number };

export type RecordingOptions = {
  maxDurationSec: number;
  onStatus: (status: RecordingStatus) => void;
  /** Called once: after `stop`, at `maxDurationSec`, or when the system ends the recording. */
  onFinish: (recording: Recording) => void;
  /** Called instead of `onFinish` when the recording ended without a file. */
  onError: (error: unknown) => void;
};

export type RecordingSession = { pause: () => void; resume: () => void; stop: () => Promise<void> };

export type PlaybackStatus = { isPlaying: boolean; positionSec: number; durationSec: number };

export type AudioPlayer = {
  play: () => void;
  pause: () => void;
  seekTo: (positionSec: number) => void;
  release: () => void;
};

export type AudioDevice = {
  /** Requests permission first, and rejects with microphone_permission_denied. */
  startRecording: (options: RecordingOptions) => Promise<RecordingSession>;
  /** Deletes the recorder's file, after it was copied into the library or discarded. */
  deleteRecording: (recording: Recording) => Promise<void>;
  /** At the end of the file, the player pauses and returns to position 0. */
  createPlayer: (uri: string, onStatus: (status: PlaybackStatus) => void) => AudioPlayer;
  /** Returns null when the duration cannot be read. */
  readDurationSec: (uri: string) => Promise<number | null>;
};
