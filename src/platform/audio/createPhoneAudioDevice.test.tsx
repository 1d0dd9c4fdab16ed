import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Platform } from "react-native";

import { describePlatform } from "../../../test/native/describePlatform";
import { disk, listNativeFiles } from "../../../test/native/mockFileSystem";
import { audioState, lockScreen, resetAudioState } from "../../../test/native/nativeAudio";
import type { AudioDevice } from "../../types/adapters/audio";
import { createPhoneAudioDevice } from "./createPhoneAudioDevice";

jest.mock("expo-audio", () => jest.requireActual("../../../test/native/nativeAudio"));
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

let audioDevice: AudioDevice;

async function startRecording() {
  const callbacks = { onStatus: jest.fn(), onFinish: jest.fn(), onError: jest.fn() };
  const session = await audioDevice.startRecording({ maxDurationSec: 60, ...callbacks });
  return { ...callbacks, session, recorder: audioState.recorders.at(-1)! };
}

function createPlayer() {
  const onStatus = jest.fn();
  audioState.durationsByUri.set("file:///a.m4a", 90);
  const player = audioDevice.createPlayer("file:///a.m4a", onStatus);
  return { player, onStatus, nativePlayer: audioState.players.at(-1)! };
}

function advanceSeconds(seconds: number) {
  return jest.advanceTimersByTimeAsync(seconds * 1000);
}

beforeEach(() => {
  jest.useFakeTimers().clearAllMocks();
  resetAudioState();
  audioDevice = createPhoneAudioDevice({ logWarning: jest.fn() });
});

afterEach(() => jest.useRealTimers());

describe("recording", () => {
  it("rejects without microphone permission", async () => {
    audioState.hasMicrophonePermission = false;

    await expect(startRecording()).rejects.toMatchObject({ code: "microphone_permission_denied" });
  });

  it("reports the duration and the input level", async () => {
    const { onStatus } = await startRecording();

    await advanceSeconds(2);

    expect(onStatus).toHaveBeenLastCalledWith({ durationSec: 2, level: 0.5, isPaused: false });
  });

  it("delivers one file outside the cache, even when stopped twice", async () => {
    const { session, onFinish } = await startRecording();
    await advanceSeconds(5);

    await Promise.all([session.stop(), session.stop()]);

    expect(onFinish.mock.calls).toMatchObject([
      [{ durationSec: 5, file: { uri: expect.stringContaining("/Documents/"), sizeBytes: 3 } }],
    ]);
  });

  it("continues while the screen is locked", async () => {
    const { recorder } = await startRecording();

    lockScreen();

    expect(recorder.isRecording).toBe(true);
  });

  it("stops at the limit, without counting paused time, and keeps the file", async () => {
    const { session, onFinish } = await startRecording();
    await advanceSeconds(20);
    session.pause();
    await advanceSeconds(30);
    session.resume();

    await advanceSeconds(50);

    expect(onFinish.mock.calls).toMatchObject([[{ durationSec: 60 }]]);
  });

  it("keeps the whole recording when the native limit ends it while timers are paused", async () => {
    const { recorder, onFinish } = await startRecording();
    jest.setSystemTime(Date.now() + recorder.forDuration! * 1000);

    await recorder.stop();
    await advanceSeconds(0);

    expect(onFinish.mock.calls).toMatchObject([[{ durationSec: 60 }]]);
  });

  it("sets the native limit again on resume", async () => {
    const { session, recorder } = await startRecording();
    await advanceSeconds(20);
    session.pause();

    session.resume();

    expect(recorder.forDuration).toBe(Platform.OS === "android" ? 40 : 60);
  });

  it("stays paused when the library resumes after an interruption", async () => {
    const { session, recorder } = await startRecording();
    session.pause();

    recorder.record();
    await advanceSeconds(0.1);

    expect(recorder.isRecording).toBe(false);
  });

  it("keeps what was recorded before a native error", async () => {
    const { recorder, onFinish } = await startRecording();
    await advanceSeconds(5);

    await recorder.emitter.emitEvent("recordingStatusUpdate", { isFinished: true, error: "a" });
    await advanceSeconds(0);

    expect(onFinish.mock.calls).toMatchObject([[{ durationSec: 5 }]]);
  });

  it("uses the duration sampled before stopping when no player can read one", async () => {
    const { session, onFinish } = await startRecording();
    audioState.isEncoderWorking = false;
    await advanceSeconds(5);

    await session.stop();

    expect(onFinish.mock.calls).toMatchObject([[{ durationSec: 5 }]]);
  });

  it("reports an error for a recording without audio", async () => {
    const { session, onError, onFinish } = await startRecording();

    await session.stop();

    expect(onError).toHaveBeenCalledTimes(1);
    expect(onFinish).not.toHaveBeenCalled();
  });

  it("releases the microphone after stopping", async () => {
    const { session, recorder } = await startRecording();

    await session.stop();

    expect(recorder.isReleased).toBe(true);
    expect(audioState.mode.allowsRecording).toBe(false);
  });

  it("deletes a recording's file", async () => {
    const { session, onFinish } = await startRecording();
    await advanceSeconds(5);
    await session.stop();

    await audioDevice.deleteRecording(onFinish.mock.calls[0][0]);

    expect(listNativeFiles(disk.documentPath)).toEqual([]);
  });

  describePlatform("android", () => {
    it("keeps the screen awake for a recording without notification permission", async () => {
      audioState.hasNotificationPermission = false;

      const { session } = await startRecording();
      expect(activateKeepAwakeAsync).toHaveBeenCalledWith("recording");

      await session.stop();
      expect(deactivateKeepAwake).toHaveBeenCalledWith("recording");
    });
  });
});

describe("playback", () => {
  it("plays while the phone is set to silent", async () => {
    const { player, nativePlayer } = createPlayer();
    nativePlayer.play.mockImplementation(() => audioState.mode.playsInSilentMode);

    player.play();
    await advanceSeconds(0);

    expect(nativePlayer.play).toHaveReturnedWith(true);
  });

  it("does not end a running recording", async () => {
    const { recorder } = await startRecording();

    createPlayer().player.play();
    await advanceSeconds(0);

    expect(recorder.isRecording).toBe(true);
  });

  it("pauses at position 0 at the end of the file", async () => {
    const { nativePlayer, onStatus } = createPlayer();
    await advanceSeconds(0);

    await nativePlayer.emitStatus({ didJustFinish: true, playing: true, currentTime: 90 });

    expect(nativePlayer.pause).toHaveBeenCalled();
    expect(nativePlayer.seekTo).toHaveBeenCalledWith(0);
    expect(onStatus).toHaveBeenLastCalledWith({
      isPlaying: false,
      positionSec: 0,
      durationSec: 90,
    });
  });

  it("does not start a player that was released in the meantime", async () => {
    const { player, nativePlayer } = createPlayer();

    player.play();
    player.release();
    await advanceSeconds(0);

    expect(nativePlayer.play).not.toHaveBeenCalled();
  });

  it("frees the player that read a duration", async () => {
    audioState.durationsByUri.set("file:///a.m4a", 90);

    expect(await audioDevice.readDurationSec("file:///a.m4a")).toBe(90);

    expect(audioState.players[0]?.release).toHaveBeenCalledTimes(1);
  });

  it("returns no duration for a file that is not audio", async () => {
    expect(await audioDevice.readDurationSec("file:///a.txt")).toBeNull();
  });
});
