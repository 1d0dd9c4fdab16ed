import { useEffect, useLayoutEffect, useRef, useState } from "react";

import { MAX_RECORDING_SEC } from "../../services/limits";
import type { Recording, RecordingSession } from "../../types/adapters/audio";
import type { CapturedFile } from "../../types/capture";
import { useAsyncAction } from "../useAsyncAction";
import { useDependencies } from "../useDependencies";

const METER_BAR_COUNT = 40;
const INITIAL_STATUS = {
  durationSec: 0,
  isPaused: false,
  levels: Array<number>(METER_BAR_COUNT).fill(0),
};

export type RecorderStatus = typeof INITIAL_STATUS;
export type Recorder = ReturnType<typeof useRecorder>;

/**
 * `status` is null while nothing is being recorded. `shouldSave` is false only after
 * `stopRecording`; an unmount, as when Android destroys the activity, saves the recording.
 */
export function useRecorder(onFinish: (file: CapturedFile, shouldSave: boolean) => Promise<void>) {
  const { audioDevice, logger } = useDependencies();
  const [status, setStatus] = useState<RecorderStatus | null>(null);
  const [error, setError] = useState<unknown>(null);
  const session = useRef<Promise<RecordingSession> | null>(null);
  const recordings = useRef<Recording[]>([]);
  const shouldSave = useRef(true);
  const pendingSave = useRef<Promise<void> | null>(null);
  const latestOnFinish = useRef(onFinish);
  useLayoutEffect(() => {
    latestOnFinish.current = onFinish;
  });

  function endSession(sessionError: unknown = null) {
    session.current = null;
    setStatus(null);
    setError(sessionError);
  }

  const [startRecording] = useAsyncAction(async () => {
    setError(null);
    shouldSave.current = true;
    session.current = audioDevice.startRecording({
      maxDurationSec: MAX_RECORDING_SEC,
      onStatus: ({ durationSec, isPaused, level }) =>
        setStatus(
          (current) =>
            current && {
              durationSec,
              isPaused,
              levels: isPaused ? current.levels : [...current.levels.slice(1), level],
            },
        ),
      onFinish(recording) {
        recordings.current.push(recording);
        endSession();
        pendingSave.current = latestOnFinish.current(
          { ...recording.file, durationSec: recording.durationSec },
          shouldSave.current,
        );
      },
      onError: endSession,
    });
    await session.current;
    setStatus(INITIAL_STATUS);
  }, endSession);

  const [finishRecording] = useAsyncAction(async (isSaving: boolean) => {
    shouldSave.current = isSaving;
    await (await session.current)?.stop();
  });

  const [togglePause] = useAsyncAction(async () => {
    const activeSession = await session.current;
    if (status?.isPaused) activeSession?.resume();
    else activeSession?.pause();
  });

  useEffect(() => {
    async function releaseRecorder() {
      await (await session.current)?.stop();
      await pendingSave.current;
      for (const recording of recordings.current) await audioDevice.deleteRecording(recording);
    }
    return () =>
      void releaseRecorder().catch((cause) => logger.logWarning("releaseRecorder failed", cause));
  }, [audioDevice, logger]);

  return {
    status,
    error,
    startRecording,
    togglePause,
    stopRecording: () => finishRecording(false),
    stopAndSave: () => finishRecording(true),
  };
}
