import type { Vector2 } from '../../../src/types/geometry';
import { smoothstep, TAU } from '../../../src/utils/math';
import { mixColors, type Rgb } from '../../../src/utils/rendering/common/color';
import { createFractalNoise, scaleColor, type Random } from '../geometry';
import { addSurface, type Relief } from './relief';

const SIDE_COUNT = 7;
const TOP_FACET_COUNT = 6;
const LICHEN_COLOR: Rgb = [0.6, 0.66, 0.34];
const sampleNoise = createFractalNoise(7);

interface Stone {
  radius: number;
  color: Rgb;
  z?: number;
  /** Larger values blend the facets into a pebble. */
  rounding?: number;
  mottle?: number;
  lichen?: number;
  gloss?: number;
}

function createPlane(angle: number, slope: number, height: number): { slopeU: number; slopeV: number; height: number } {
  return { slopeU: Math.cos(angle) * slope, slopeV: Math.sin(angle) * slope, height };
}

/** Adds a convex stone: the smoothed lower envelope of random planes. */
export function addStone(relief: Relief, random: Random, center: Vector2, stone: Stone): void {
  const { radius, color, z = 0, rounding = 0.02, mottle = 0.1, lichen = 0, gloss = 0 } = stone;
  const sides = Array.from({ length: SIDE_COUNT }, (_, index) => {
    const slope = random(1.8, 3);
    return createPlane((index / SIDE_COUNT) * TAU + random(-0.3, 0.3), slope, slope * random(0.68, 0.88));
  });
  const topFacets = Array.from({ length: TOP_FACET_COUNT }, () => {
    const slope = random(0.15, 0.85);
    return createPlane(random(0, TAU), slope, 0.55 + slope * random(0.25, 0.45));
  });
  const planes = [...sides, ...topFacets];
  const aspectRatio = random(1, 1.35);
  const channel = random(0, 50);

  addSurface(relief, center, radius * 1.1, random(0, TAU), (localU, localV) => {
    const u = localU / radius;
    const v = (localV / radius) * aspectRatio;
    let sum = 0;
    for (const plane of planes) sum += Math.exp(-(plane.height - plane.slopeU * u - plane.slopeV * v) / rounding);
    const height = (1 - Math.log(sum)) * rounding;
    if (height <= 0) return null;
    if (mottle === 0) return [z + height * radius, color, gloss];
    const grain = sampleNoise(u, v, 0.6, 5, channel) * mottle;
    const lichenCover = lichen * smoothstep(0.25, 0.5, sampleNoise(u, v, 0.7, 3, channel + 1));
    const surfaceColor = scaleColor(mixColors(color, LICHEN_COLOR, lichenCover), 1 + grain);
    return [z + (height + grain * 0.22) * radius + 0.005, surfaceColor, gloss];
  });
}
