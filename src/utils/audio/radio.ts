import type { SoundPlayer } from '../../types/audio';
import { offsetTrackIndex, TRACKS } from './tracks';

export interface RadioState {
  isOn: boolean;
  trackIndex: number;
  volume: number;
}

export interface Radio {
  update(state: RadioState): void;
  /** The next update that finds the radio on continues the track. */
  pause(): void;
  release(): void;
}

/** onAdvance receives the index of the next track when one ends or cannot be loaded. */
export function createRadio(player: SoundPlayer, onAdvance: (trackIndex: number) => void): Radio {
  const failedTrackIndices = new Set<number>();
  let loadedTrackIndex: number | null = null;
  let isPlaying = false;
  let currentVolume = 0;

  const channel = player.createChannel({
    onFinish: advanceTrack,
    onError() {
      if (loadedTrackIndex !== null) failedTrackIndices.add(loadedTrackIndex);
      // With no playable track left, the radio stays silent on the last one instead of cycling for ever.
      if (failedTrackIndices.size < TRACKS.length) advanceTrack();
    },
  });

  function advanceTrack(): void {
    if (loadedTrackIndex === null) return;
    const nextTrackIndex = offsetTrackIndex(loadedTrackIndex, 1);
    loadedTrackIndex = null;
    onAdvance(nextTrackIndex);
  }

  function pause(): void {
    if (isPlaying) channel.pause();
    isPlaying = false;
  }

  return {
    update({ isOn, trackIndex, volume }) {
      if (!isOn) return pause();
      if (trackIndex !== loadedTrackIndex) {
        loadedTrackIndex = trackIndex;
        channel.play(TRACKS[trackIndex].id, { volume, isLooping: false });
      } else {
        if (volume !== currentVolume) channel.setVolume(volume);
        if (!isPlaying) channel.resume();
      }
      isPlaying = true;
      currentVolume = volume;
    },
    pause,
    release: channel.release,
  };
}
