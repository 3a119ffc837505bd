import type { SkImage } from '@shopify/react-native-skia';
import { createNoise2D } from 'simplex-noise';

import type { Graphics } from '../../src/types/graphics';
import { clamp, lerp, smoothstep, TAU } from '../../src/utils/math';
import { createArtRandom } from '../../src/utils/rendering/common/random';
import { createPixelImage, type Rgba } from '../pixelImage';

export interface StoneSheetStyle {
  columnCount: number;
  cellPx: number;
  /** The facets' exponent is 2 to this power: 3 gives a worn pebble and 4 a sharp grain. */
  sharpness: number;
  /** The largest angle between a stone's long axis and the horizontal, in radians. */
  maxTilt: number;
  shadowAlpha: number;
}

/** Below 1 inside the stone. Coordinates are in cell widths from its center, with z toward the viewer. */
type StoneField = (x: number, y: number, z: number) => number;

const FACET_COUNT = 18;
const STONE_RADIUS = 0.43;
const SHADOW_OFFSET = 0.045;
const BISECTION_STEP_COUNT = 14;
const GRADIENT_STEP = 0.002;
const AMBIENT_LIGHT = [0.36, 0.3, 0.26];

/** Returns a sphere that is truncated by random planes. */
function createStoneField(variant: number, { sharpness, maxTilt }: StoneSheetStyle): StoneField {
  const random = createArtRandom(variant + 40);
  const aspectRatio = lerp(0.68, 0.95, random());
  const tilt = lerp(-maxTilt, maxTilt, random());
  const [cosine, sine] = [Math.cos(tilt), Math.sin(tilt)];
  const facets = Array.from({ length: FACET_COUNT }, () => {
    const [azimuth, z, offset] = [random() * TAU, lerp(-0.3, 1, random()), lerp(0.7, 1, random())];
    const radius = Math.sqrt(1 - z * z);
    return { x: (Math.cos(azimuth) * radius) / offset, y: (Math.sin(azimuth) * radius) / offset, z: z / offset };
  });
  const raise = (base: number): number => {
    let result = base;
    for (let step = 0; step < sharpness; step++) result *= result;
    return result;
  };
  return (cellX, cellY, cellZ) => {
    const x = (cellX * cosine + cellY * sine) / STONE_RADIUS;
    const y = (cellY * cosine - cellX * sine) / (STONE_RADIUS * aspectRatio);
    const z = cellZ / (STONE_RADIUS * 0.7);
    let sum = raise(Math.sqrt(x * x + y * y + z * z));
    for (const facet of facets) sum += raise(Math.max(0, facet.x * x + facet.y * y + facet.z * z));
    return sum;
  };
}

function findSurfaceNormal(field: StoneField, x: number, y: number): [x: number, y: number, z: number] {
  let [inside, outside] = [0, STONE_RADIUS];
  for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
    const middle = (inside + outside) / 2;
    if (field(x, y, middle) < 1) inside = middle;
    else outside = middle;
  }
  const value = field(x, y, inside);
  const gradientX = field(x + GRADIENT_STEP, y, inside) - value;
  const gradientY = field(x, y + GRADIENT_STEP, inside) - value;
  const gradientZ = Math.max(0, field(x, y, inside + GRADIENT_STEP) - value);
  const length = Math.hypot(gradientX, gradientY, gradientZ) || 1;
  return [gradientX / length, gradientY / length, gradientZ / length];
}

/** Returns a grid of nearly white stones, lit from above, for tinting by multiplication. */
export function createStoneSheet(graphics: Graphics, style: StoneSheetStyle): SkImage {
  const { columnCount, cellPx, sharpness, shadowAlpha } = style;
  const fields = Array.from({ length: columnCount ** 2 }, (_, variant) => createStoneField(variant, style));
  const sampleNoise = createNoise2D(createArtRandom(7));
  const antialiasWidth = 2 / cellPx;

  return createPixelImage(graphics, columnCount * cellPx, columnCount * cellPx, (pixelX, pixelY): Rgba => {
    const [u, v] = [pixelX / cellPx, pixelY / cellPx];
    const field = fields[Math.floor(v) * columnCount + Math.floor(u)];
    const [x, y] = [(u % 1) - 0.5, (v % 1) - 0.48];
    const getRadiusRatio = (offsetY: number): number => field(x, y - offsetY, 0) ** (1 / 2 ** sharpness);
    const coverage = smoothstep(1 + antialiasWidth, 1 - antialiasWidth, getRadiusRatio(0));
    const cellFade = smoothstep(0.5, 0.45, Math.hypot(x, y - 0.02));
    const shadow = smoothstep(1.2, 0.9, getRadiusRatio(SHADOW_OFFSET)) * shadowAlpha * cellFade * (1 - coverage);
    if (coverage === 0) return [0.06, 0.03, 0.01, shadow];

    const [normalX, normalY, normalZ] = findSurfaceNormal(field, x, y);
    const bump = sampleNoise(u * 7, v * 9) * 0.045 + sampleNoise(u * 22, v * 26) * 0.03;
    const diffuse = clamp(-0.24 * normalX - 0.68 * normalY + 0.69 * normalZ + bump, 0, 1);
    const speckle = 0.95 + sampleNoise(u * 3, v * 5) * 0.04 + sampleNoise(u * 60, v * 60) * 0.04;
    const alpha = coverage + shadow;
    const [red, green, blue] = AMBIENT_LIGHT.map(
      (ambient) => ((lerp(ambient, 1, diffuse) * speckle + diffuse ** 14 * 0.08) * coverage) / alpha,
    );
    return [red, green, blue, alpha];
  });
}
