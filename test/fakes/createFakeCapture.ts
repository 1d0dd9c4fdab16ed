import type { AudioDevice, Recording, RecordingOptions } from "../../src/types/adapters/audio";
import type { SharedPayload } from "../../src/types/adapters/capture";
import type { ExternalFile } from "../../src/types/adapters/files";
import { AppError } from "../../src/types/errors";

const FAKE_AUDIO_DURATION_SEC = 134;

/** Every picker returns `nextFiles`. */
export function createFakeMediaPicker() {
  const pickFiles = async (): Promise<ExternalFile[]> => mediaPicker.nextFiles;
  const mediaPicker = {
    nextFiles: [] as ExternalFile[],
    pendingImages: [] as ExternalFile[],
    pickImages: pickFiles,
    takePhoto: pickFiles,
    pickFiles,
    getPendingImages: async (): Promise<ExternalFile[]> => mediaPicker.pendingImages.splice(0),
  };
  return mediaPicker;
}

/** A payload that is sent before the app subscribes is delivered then, as on a cold start. */
export function createFakeShareReceiver() {
  const pendingPayloads: SharedPayload[] = [];
  let activeListener: ((payload: SharedPayload) => Promise<void>) | null = null;
  return {
    subscribe(listener: (payload: SharedPayload) => Promise<void>) {
      activeListener = listener;
      pendingPayloads.splice(0).forEach((payload) => void listener(payload));
      return () => {
        activeListener = null;
      };
    },
    async sendShare(fields: Partial<SharedPayload>) {
      const payload = { text: null, title: null, files: [], ...fields };
      if (activeListener) await activeListener(payload);
      else pendingPayloads.push(payload);
    },
  };
}

export function createFakeAudioDevice(createRecordingFile: () => ExternalFile) {
  const state = {
    isPermitted: true,
    activeOptions: null as RecordingOptions | null,
    deletedRecordings: [] as Recording[],
  };

  function finishRecording(durationSec: number) {
    state.activeOptions?.onFinish({ file: createRecordingFile(), durationSec });
    state.activeOptions = null;
  }

  const audioDevice: AudioDevice = {
    async startRecording(options) {
      if (!state.isPermitted) {
        throw new AppError("microphone_permission_denied", "isPermitted is false");
      }
      state.activeOptions = options;
      return {
        pause: () => options.onStatus({ durationSec: 1, level: 0, isPaused: true }),
        resume: () => options.onStatus({ durationSec: 1, level: 0.5, isPaused: false }),
        stop: async () => finishRecording(FAKE_AUDIO_DURATION_SEC),
      };
    },
    deleteRecording: async (recording) => void state.deletedRecordings.push(recording),
    createPlayer(_uri, onStatus) {
      let status = { isPlaying: false, positionSec: 0, durationSec: FAKE_AUDIO_DURATION_SEC };
      function updateStatus(changes: Partial<typeof status>) {
        status = { ...status, ...changes };
        onStatus(status);
      }
      return {
        play: () => updateStatus({ isPlaying: true }),
        pause: () => updateStatus({ isPlaying: false }),
        seekTo: (positionSec) => updateStatus({ positionSec }),
        release() {},
      };
    },
    readDurationSec: async () => FAKE_AUDIO_DURATION_SEC,
  };
  return { ...audioDevice, state, finishRecording };
}
