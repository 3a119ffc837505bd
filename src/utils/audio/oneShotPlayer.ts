import type { OneShotId, SoundMix, SoundPlayer } from '../../types/audio';
import { lerp } from '../math';

export interface OneShotPlayer {
  /** Plays a sound that something on screen causes. It replaces the previous one. */
  playEffect(soundId: OneShotId, volume: number): void;
  /** Starts at most one of the mix's random sounds, with the probability that its rate gives for elapsedS. */
  playRandomSound(mix: SoundMix, elapsedS: number): void;
  stop(): void;
  release(): void;
}

const SECONDS_PER_MINUTE = 60;
const RANDOM_GAIN_RANGE = { min: 0.2, max: 0.6 };

/** random returns numbers in [0, 1). */
export function createOneShotPlayer(player: SoundPlayer, random: () => number): OneShotPlayer {
  let isRandomSoundPlaying = false;
  const endRandomSound = (): void => {
    isRandomSoundPlaying = false;
  };
  const effectChannel = player.createChannel({ onFinish: () => {}, onError: () => {} });
  const randomChannel = player.createChannel({ onFinish: endRandomSound, onError: endRandomSound });

  return {
    playEffect(soundId, volume) {
      if (volume > 0) effectChannel.play(soundId, { volume, isLooping: false });
    },
    playRandomSound({ oneShotRates, oneShotVolume }, elapsedS) {
      if (isRandomSoundPlaying || oneShotVolume === 0) return;
      const rates = Object.entries(oneShotRates) as [OneShotId, number][];
      const chosen = rates.find(([, ratePerMinute]) => random() < (ratePerMinute * elapsedS) / SECONDS_PER_MINUTE);
      if (!chosen) return;
      isRandomSoundPlaying = true;
      const volume = oneShotVolume * lerp(RANDOM_GAIN_RANGE.min, RANDOM_GAIN_RANGE.max, random());
      randomChannel.play(chosen[0], { volume, isLooping: false });
    },
    stop() {
      effectChannel.pause();
      randomChannel.pause();
      endRandomSound();
    },
    release() {
      effectChannel.release();
      randomChannel.release();
    },
  };
}
