import { createNoise2D } from 'simplex-noise';

import type { RandomStream } from '../../../../types/simulation';
import { nextFloat } from '../../random/randomStream';

/** Fractal noise in about [-1, 1]. */
export type NoisePattern = (x: number, y: number) => number;

/** Returns a pattern that is independent of those returned before. */
export type NoiseFactory = (wavelengthM: number, octaveCount: number) => NoisePattern;

const FIRST_AMPLITUDE = 0.8;
const AMPLITUDE_RATIO = 0.48;
const FREQUENCY_RATIO = 2.07;
/** Irregular offsets that move each pattern and octave to an unrelated part of the simplex lattice. */
const PATTERN_OFFSET_X = 31.7;
const PATTERN_OFFSET_Y = -17.1;
const OCTAVE_OFFSET = 5.3;

export function createNoiseFactory(random: RandomStream): NoiseFactory {
  const sampleSimplex = createNoise2D(() => nextFloat(random));
  let patternCount = 0;
  return (wavelengthM, octaveCount) => {
    patternCount++;
    const offsetX = patternCount * PATTERN_OFFSET_X;
    const offsetY = patternCount * PATTERN_OFFSET_Y;
    return (x, y) => {
      let sum = 0;
      let frequency = 1 / wavelengthM;
      let amplitude = FIRST_AMPLITUDE;
      for (let octave = 0; octave < octaveCount; octave++) {
        sum += amplitude * sampleSimplex(x * frequency + offsetX + octave * OCTAVE_OFFSET, y * frequency + offsetY);
        frequency *= FREQUENCY_RATIO;
        amplitude *= AMPLITUDE_RATIO;
      }
      return sum;
    };
  };
}
