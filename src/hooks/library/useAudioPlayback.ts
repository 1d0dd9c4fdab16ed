import { useEffect, useRef, useState } from "react";

import type { AudioPlayer, PlaybackStatus } from "../../types/adapters/audio";
import { useDependencies } from "../useDependencies";

export function useAudioPlayback(path: string) {
  const { audioDevice, fileStore } = useDependencies();
  const player = useRef<AudioPlayer | null>(null);
  const [status, setStatus] = useState<PlaybackStatus>({
    isPlaying: false,
    positionSec: 0,
    durationSec: 0,
  });

  useEffect(() => {
    const createdPlayer = audioDevice.createPlayer(fileStore.getUri(path), setStatus);
    player.current = createdPlayer;
    return () => createdPlayer.release();
  }, [audioDevice, fileStore, path]);

  return {
    ...status,
    togglePlayback: () => (status.isPlaying ? player.current?.pause() : player.current?.play()),
    seekTo: (positionSec: number) => player.current?.seekTo(positionSec),
  };
}
