import type {
  AudioDevice,
  AudioPlayer,
  PlaybackStatus,
  RecordingOptions,
  RecordingSession,
} from "../../src/types/adapters/audio";
import { AppError } from "../../src/types/errors";
import { toExternalFile } from "./mediaPicker";

const STATUS_INTERVAL_MS = 100;

async function startRecording({
  maxDurationSec,
  onStatus,
  onFinish,
}: RecordingOptions): Promise<RecordingSession> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true }).catch((error) => {
    throw new AppError("microphone_permission_denied", "getUserMedia was rejected", {}, error);
  });
  const recorder = new MediaRecorder(stream);
  const context = new AudioContext();
  const analyser = context.createAnalyser();
  context.createMediaStreamSource(stream).connect(analyser);
  const samples = new Float32Array(analyser.fftSize);
  let durationSec = 0;

  const timer = setInterval(() => {
    const isPaused = recorder.state === "paused";
    if (!isPaused) durationSec += STATUS_INTERVAL_MS / 1000;
    analyser.getFloatTimeDomainData(samples);
    onStatus({ durationSec, isPaused, level: isPaused ? 0 : Math.min(1, Math.max(...samples)) });
    if (durationSec >= maxDurationSec) recorder.stop();
  }, STATUS_INTERVAL_MS);

  recorder.addEventListener("dataavailable", ({ data }) => {
    clearInterval(timer);
    stream.getTracks().forEach((track) => track.stop());
    void context.close();
    const file = new File([data], `${crypto.randomUUID()}.weba`, { type: "audio/webm" });
    onFinish({ file: toExternalFile(file), durationSec });
  });
  recorder.start();

  return {
    pause: () => recorder.pause(),
    resume: () => recorder.resume(),
    stop: () =>
      new Promise((resolve) => {
        recorder.addEventListener("stop", () => resolve());
        recorder.stop();
      }),
  };
}

function createPlayer(uri: string, onStatus: (status: PlaybackStatus) => void): AudioPlayer {
  const audio = new Audio(uri);
  for (const eventName of ["durationchange", "timeupdate", "play", "pause"]) {
    audio.addEventListener(eventName, () =>
      onStatus({
        isPlaying: !audio.paused,
        positionSec: audio.currentTime,
        durationSec: getDurationSec(audio) ?? 0,
      }),
    );
  }
  audio.addEventListener("ended", () => (audio.currentTime = 0));
  return {
    play: () => void audio.play(),
    pause: () => audio.pause(),
    seekTo: (positionSec) => (audio.currentTime = positionSec),
    release: () => audio.pause(),
  };
}

function getDurationSec({ duration }: HTMLAudioElement): number | null {
  return Number.isFinite(duration) ? duration : null;
}

export const browserAudioDevice: AudioDevice = {
  startRecording,
  createPlayer,
  deleteRecording: async ({ file }) => URL.revokeObjectURL(file.uri),
  readDurationSec: (uri) =>
    new Promise((resolve) => {
      const audio = new Audio(uri);
      audio.addEventListener("loadedmetadata", () => resolve(getDurationSec(audio)));
      audio.addEventListener("error", () => resolve(null));
    }),
};
