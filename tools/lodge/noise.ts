import type { SkImage } from '@shopify/react-native-skia';

import type { Graphics } from '../../src/types/graphics';
import { lerp, smoothstep } from '../../src/utils/math';
import { hashToFloat } from '../../src/utils/simulation/random/hash';
import { createPixelImage } from '../pixelImage';

const OCTAVE_COUNT = 5;
const BASE_CELL_COUNT = 8;
const PERSISTENCE = 0.55;

/** Value noise in [-1, 1] that repeats every cellCount cells. */
function sampleTiledNoise(x: number, y: number, cellCount: number, seed: number): number {
  const getCorner = (columnOffset: number, rowOffset: number): number => {
    const column = (Math.floor(x) + columnOffset) % cellCount;
    const row = (Math.floor(y) + rowOffset) % cellCount;
    return hashToFloat(row * cellCount + column, seed) * 2 - 1;
  };
  const [u, v] = [smoothstep(0, 1, x % 1), smoothstep(0, 1, y % 1)];
  return lerp(lerp(getCorner(0, 0), getCorner(1, 0), u), lerp(getCorner(0, 1), getCorner(1, 1), u), v);
}

/** Returns a tile with independent fractal noise around 0.5 in each color channel. */
export function createNoiseImage(graphics: Graphics, sizePx: number): SkImage {
  return createPixelImage(graphics, sizePx, sizePx, (x, y) => {
    const sampleChannel = (channel: number): number => {
      let sum = 0;
      for (let octave = 0; octave < OCTAVE_COUNT; octave++) {
        const cellCount = BASE_CELL_COUNT << octave;
        const [cellX, cellY] = [(x / sizePx) * cellCount + octave * 0.37, (y / sizePx) * cellCount + octave * 0.61];
        sum += sampleTiledNoise(cellX, cellY, cellCount, channel * OCTAVE_COUNT + octave) * PERSISTENCE ** octave;
      }
      return 0.5 + sum * 0.32;
    };
    return [sampleChannel(0), sampleChannel(1), sampleChannel(2), 1];
  });
}
