import { createNoise2D } from 'simplex-noise';

import type { Vector2 } from '../../src/types/geometry';
import { lerp, TAU } from '../../src/utils/math';
import type { Rgb } from '../../src/utils/rendering/common/color';
import { createArtRandom } from '../../src/utils/rendering/common/random';

/** Returns a uniform value in [min, max); the default range is [0, 1). */
export type Random = (min?: number, max?: number) => number;
/** Returns a value in about [-1, 1]. Each channel is an independent pattern. */
export type FractalNoise = (x: number, y: number, wavelength: number, octaveCount?: number, channel?: number) => number;

export const ORIGIN: Vector2 = [0, 0];
/** The direction in which shadows fall, in radians. */
export const SHADOW_ANGLE = 0.82;

export function createRandom(seed: number): Random {
  const getFraction = createArtRandom(seed);
  return (min = 0, max = 1) => lerp(min, max, getFraction());
}

export function createFractalNoise(seed: number): FractalNoise {
  const sampleSimplex = createNoise2D(createArtRandom(seed));
  return (x, y, wavelength, octaveCount = 1, channel = 0) => {
    let sum = 0;
    for (let octave = 0, frequency = 1 / wavelength, amplitude = 0.8; octave < octaveCount; octave++) {
      sum += amplitude * sampleSimplex(x * frequency + channel * 31.7 + octave * 5.3, y * frequency - channel * 17.1);
      frequency *= 2.07;
      amplitude *= 0.48;
    }
    return sum;
  };
}

export function pickItem<Item>(random: Random, items: Item[]): Item {
  return items[Math.floor(random(0, items.length))];
}

export function offsetPoint([x, y]: Vector2, angle: number, distance: number): Vector2 {
  return [x + Math.cos(angle) * distance, y + Math.sin(angle) * distance];
}

export function samplePointInDisc(random: Random, radius: number, center = ORIGIN): Vector2 {
  return offsetPoint(center, random(0, TAU), Math.sqrt(random()) * radius);
}

export function scaleColor([red, green, blue]: Rgb, factor: number): Rgb {
  return [red * factor, green * factor, blue * factor];
}

/** Shifts brightness and warmth by up to amount each. */
export function varyColor(random: Random, color: Rgb, amount: number): Rgb {
  const [red, green, blue] = scaleColor(color, 1 + random(-amount, amount));
  const warmth = random(-amount, amount);
  return [red * (1 + warmth), green * (1 + warmth * 0.25), blue * (1 - warmth * 0.5)];
}
