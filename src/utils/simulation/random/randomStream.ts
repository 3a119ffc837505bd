import { xoroshiro128plusFromState } from 'pure-rand/generator/xoroshiro128plus';

import type { RandomStream } from '../../../types/simulation';
import { hashString } from './hash';

const STATE_WORD_INDICES = [0, 1, 2, 3];
const FLOAT_RESOLUTION = 16777216;

/** Creates an independent stream for each pair of seed (any string; a 64-bit seed in decimal) and streamName. */
export function createRandomStream(seed: string, streamName: string): RandomStream {
  return xoroshiro128plusFromState(STATE_WORD_INDICES.map((index) => hashString(`${streamName}:${seed}`, index + 1)));
}

export function getRandomState(random: RandomStream): number[] {
  return [...random.getState()];
}

/** Throws unless state is four 32-bit integers. */
export function restoreRandomStream(state: readonly number[]): RandomStream {
  if (!state.every((word) => word === (word | 0))) throw new Error(`Invalid random stream state: ${String(state)}`);
  return xoroshiro128plusFromState(state);
}

/** Returns a number in [0, 1). */
export function nextFloat(random: RandomStream): number {
  return (random.next() >>> 8) / FLOAT_RESOLUTION;
}

/** Returns a number in [min, max). */
export function nextInRange(random: RandomStream, min: number, max: number): number {
  return min + ((random.next() >>> 8) / FLOAT_RESOLUTION) * (max - min);
}

/** Returns an integer in [0, count). */
export function nextIndex(random: RandomStream, count: number): number {
  return (((random.next() >>> 8) / FLOAT_RESOLUTION) * count) | 0;
}

/** Returns true with the given probability. */
export function nextChance(random: RandomStream, probability: number): boolean {
  return (random.next() >>> 8) / FLOAT_RESOLUTION < probability;
}

/** Returns one element of items, which must not be empty. */
export function pickItem<Item>(random: RandomStream, items: readonly Item[]): Item {
  return items[(((random.next() >>> 8) / FLOAT_RESOLUTION) * items.length) | 0];
}
