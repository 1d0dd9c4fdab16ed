import { type AudioPlayerOptions, type AudioStatus, createAudioPlayer } from "expo-audio";

const LOAD_TIMEOUT_MS = 5000;

export function openNativePlayer(
  uri: string,
  options: AudioPlayerOptions,
  onStatus: (status: AudioStatus) => void,
) {
  const player = createAudioPlayer({ uri }, options);
  const subscription = player.addListener("playbackStatusUpdate", onStatus);
  function releasePlayer() {
    subscription.remove();
    // `remove` only unregisters the player; `release` stops it and frees its decoder.
    player.remove();
    player.release();
  }
  return { player, releasePlayer };
}

export async function readDurationSec(uri: string): Promise<number | null> {
  let releasePlayer: (() => void) | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const durationSec = await new Promise<number | null>((resolve) => {
    function handleStatus({ isLoaded, duration, error }: AudioStatus) {
      if (error) resolve(null);
      else if (isLoaded && duration > 0) resolve(duration);
    }
    timer = setTimeout(() => resolve(null), LOAD_TIMEOUT_MS);
    const nativePlayer = openNativePlayer(uri, {}, handleStatus);
    releasePlayer = nativePlayer.releasePlayer;
    handleStatus(nativePlayer.player.currentStatus);
  }).catch(() => null);
  clearTimeout(timer);
  releasePlayer?.();
  return durationSec;
}
