import { lerp } from '../../math';
import { hashString, sampleValueNoise } from '../../simulation/random/hash';
import { createArtRandom } from '../common/random';

/** The width of the window's view in view units. */
export const VIEW_WIDTH = 214;

/** Heights are fractions of the distance from the horizon to the sill; x is in view units. */
export interface Headland {
  /** The waterline: 0 at the horizon and 1 at the sill. */
  shoreDepth: number;
  left: number;
  right: number;
  peakHeight: number;
  /** 0 for full color, 1 for the color of the air. */
  haze: number;
  treeCount: number;
  treeHeight: number;
  noiseSeed: number;
}

export interface Coastline {
  /** From far to near. The last is the ground outside the lodge. */
  headlands: Headland[];
  /** Where the open sea meets the horizon. The sun and the moon rise and set there. */
  bayX: number;
  randomSeed: number;
}

/** side is -1 or 1 for the two sides of the bay; reach is the distance from its middle to the headland's tip. */
const HEADLAND_PLANS = [
  { shoreDepth: 0.02, side: 1, reach: 24, peakHeight: 0.17, haze: 0.8, treeCount: 0, treeHeight: 0 },
  { shoreDepth: 0.06, side: -1, reach: 20, peakHeight: 0.46, haze: 0.6, treeCount: 0, treeHeight: 0 },
  { shoreDepth: 0.24, side: -1, reach: 0, peakHeight: 0.44, haze: 0.3, treeCount: 130, treeHeight: 0.07 },
  { shoreDepth: 0.42, side: 1, reach: 18, peakHeight: 0.32, haze: 0.2, treeCount: 45, treeHeight: 0.095 },
  { shoreDepth: 0.56, side: -1, reach: 8, peakHeight: 0.42, haze: 0.08, treeCount: 55, treeHeight: 0.135 },
];
const VIEW_HASH_SALT = 0x77696e64;

/** Returns the hills and the bay that the window shows on the island with this seed. */
export function createCoastline(seed: string): Coastline {
  const randomSeed = hashString(seed, VIEW_HASH_SALT);
  const random = createArtRandom(randomSeed);
  const hillSide = random() < 0.5 ? 1 : -1;
  const bayX = VIEW_WIDTH / 2 + hillSide * lerp(8, 22, random());
  const headlands = HEADLAND_PLANS.map(({ side, reach, ...plan }, index): Headland => {
    const direction = side * hillSide;
    const tipX = bayX + direction * (reach + lerp(-9, 12, random()));
    const farX = tipX + direction * lerp(130, 220, random());
    return {
      ...plan,
      left: Math.min(tipX, farX),
      right: Math.max(tipX, farX),
      peakHeight: plan.peakHeight * lerp(0.7, 1.25, random()),
      treeCount: Math.round(plan.treeCount * lerp(0.5, 1.3, random())),
      noiseSeed: randomSeed + index,
    };
  });
  const foreground: Headland = {
    shoreDepth: 1.06,
    left: -100,
    right: VIEW_WIDTH + 100,
    peakHeight: 0.41,
    haze: 0,
    treeCount: 0,
    treeHeight: 0,
    noiseSeed: randomSeed - 1,
  };
  return { headlands: [...headlands, foreground], bayX, randomSeed };
}

/** Returns the depth of the headland's skyline at x. */
export function getRidgeDepth({ shoreDepth, left, right, peakHeight, noiseSeed }: Headland, x: number): number {
  const profile = Math.max(0, Math.sin(((x - left) / (right - left)) * Math.PI)) ** 1.1;
  const roughness = sampleValueNoise(x / 24, noiseSeed) * 0.2 + sampleValueNoise(x / 7, noiseSeed) * 0.045;
  return shoreDepth - peakHeight * profile * (1 + roughness);
}
