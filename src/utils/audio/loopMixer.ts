import type { LoopId, SoundChannel, SoundMix, SoundPlayer } from '../../types/audio';
import { clamp } from '../math';

export interface LoopMixer {
  /** Fades the loudest loops towards targetVolumes, and every other loop out. */
  update(targetVolumes: SoundMix['loopVolumes'], elapsedS: number): void;
  /** Keeps each loop on its channel, because the system resumes the same channels when the app returns. */
  pause(): void;
  resume(): void;
  release(): void;
}

interface LoopSlot {
  channel: SoundChannel;
  loopId: LoopId | null;
  volume: number;
}

const CHANNEL_COUNT = 4;
/** Volume change per second. */
const FADE_RATE = 0.4;
/** A smaller change is inaudible, and not worth a native call. */
const MIN_VOLUME_CHANGE = 0.004;

export function createLoopMixer(player: SoundPlayer): LoopMixer {
  const failedLoopIds = new Set<LoopId>();
  const slots = Array.from({ length: CHANNEL_COUNT }, () => {
    const onError = (): void => {
      if (slot.loopId !== null) failedLoopIds.add(slot.loopId);
      slot.loopId = null;
    };
    const slot: LoopSlot = { channel: player.createChannel({ onFinish: () => {}, onError }), loopId: null, volume: 0 };
    return slot;
  });

  const listOccupiedSlots = (): LoopSlot[] => slots.filter((slot) => slot.loopId !== null);

  function stopSlot(slot: LoopSlot): void {
    slot.loopId = null;
    slot.channel.pause();
  }

  function fadeSlot(slot: LoopSlot, targetVolume: number, elapsedS: number): void {
    const volume = clamp(targetVolume, slot.volume - FADE_RATE * elapsedS, slot.volume + FADE_RATE * elapsedS);
    if (volume === 0) stopSlot(slot);
    else if (Math.abs(volume - slot.volume) >= MIN_VOLUME_CHANGE) {
      slot.volume = volume;
      slot.channel.setVolume(volume);
    }
  }

  function startLoop(loopId: LoopId): void {
    const slot = slots.find((candidate) => candidate.loopId === null);
    if (!slot) return;
    Object.assign(slot, { loopId, volume: 0 });
    slot.channel.play(loopId, { volume: 0, isLooping: true });
  }

  return {
    update(targetVolumes, elapsedS) {
      const loudestLoops = new Map(
        (Object.entries(targetVolumes) as [LoopId, number][])
          .filter(([loopId, volume]) => !failedLoopIds.has(loopId) && volume >= MIN_VOLUME_CHANGE)
          .sort(([, first], [, second]) => second - first)
          .slice(0, CHANNEL_COUNT),
      );
      for (const slot of slots) {
        if (slot.loopId !== null) fadeSlot(slot, loudestLoops.get(slot.loopId) ?? 0, elapsedS);
      }
      for (const loopId of loudestLoops.keys()) {
        if (!slots.some((slot) => slot.loopId === loopId)) startLoop(loopId);
      }
    },
    pause: () => listOccupiedSlots().forEach((slot) => slot.channel.pause()),
    resume: () => listOccupiedSlots().forEach((slot) => slot.channel.resume()),
    release: () => slots.forEach((slot) => slot.channel.release()),
  };
}
