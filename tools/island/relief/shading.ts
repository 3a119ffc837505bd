import { clamp, lerp } from '../../../src/utils/math';
import { SHADOW_EXTENT } from '../../../src/utils/rendering/island/sprites/spriteCatalog';
import { blurField, type Bitmap } from './bitmap';
import type { Relief } from './relief';

const SUN_DIRECTION = [-0.52, -0.56, 0.645];
const HALF_VECTOR = [-0.287, -0.309, 0.907];
const SUN_COLOR = [0.9, 0.78, 0.55];
const SKY_COLOR = [0.46, 0.55, 0.66];
const SNOW_COLOR = [0.98, 1, 1.06];

const DEFAULT_SHADING = {
  /** The blur radius that separates the overall form from the detail. */
  formRadius: 0.04,
  formWeight: 0.7,
  detailWeight: 0.5,
  occlusion: 3,
  selfShadow: 0.75,
  selfShadowReach: 0.5,
  snow: 0,
  /** Each point casts a shadow from this fraction of its height upwards; 1 suits thin or floating shapes. */
  shadowStart: 0,
  shadowLength: 0.7,
  shadowBlurPx: 1,
  /** The opacity of the soft shadow around the outline. */
  contactShadow: 0,
};

export type Shading = Partial<typeof DEFAULT_SHADING>;

function getWrappedIndex(size: number, column: number, row: number): number {
  return ((row + size) % size) * size + ((column + size) % size);
}

/** Returns the smaller one-sided slope along a step, which ignores depth discontinuities. */
function getDetailSlope({ size, height }: Relief, index: number, beforeIndex: number, afterIndex: number): number {
  const before = height[index] - height[beforeIndex];
  const after = height[afterIndex] - height[index];
  return clamp(((Math.abs(before) < Math.abs(after) ? before : after) * size) / 2, -3, 3);
}

/** Returns the steepest slope to an obstacle in the direction of the sun. */
function getHorizonSlope({ size, isTiled, height }: Relief, column: number, row: number, reach: number): number {
  const z = height[row * size + column];
  let slope = 0;
  for (let distance = 2; distance < (reach * size) / 2; distance *= 1.35) {
    const sampleColumn = Math.round(column - distance * 0.68);
    const sampleRow = Math.round(row - distance * 0.73);
    if (!isTiled && (sampleColumn < 0 || sampleRow < 0)) break;
    const rise = ((height[getWrappedIndex(size, sampleColumn, sampleRow)] - z) * size) / 2;
    slope = Math.max(slope, rise / (distance + 1.5));
  }
  return slope;
}

/** Lights relief from the upper left, with sun, sky, self-shadow and ambient occlusion. */
export function shadeRelief(relief: Relief, options: Shading): Bitmap {
  const shading = { ...DEFAULT_SHADING, ...options };
  const { size, isTiled, height, albedo, gloss } = relief;
  const form = blurField(height, size, Math.max(1, Math.round((shading.formRadius * size) / 2)), isTiled);
  const pixels = new Float32Array(size * size * 4);
  const getSlope = (index: number, beforeIndex: number, afterIndex: number): number =>
    getDetailSlope(relief, index, beforeIndex, afterIndex) * shading.detailWeight +
    clamp(((form[afterIndex] - form[beforeIndex]) * size) / 4, -2, 2) * shading.formWeight;

  for (let index = 0; index < size * size; index++) {
    const z = height[index];
    if (z <= 0) continue;
    const column = index % size;
    const row = Math.floor(index / size);
    const slopeX = getSlope(index, getWrappedIndex(size, column - 1, row), getWrappedIndex(size, column + 1, row));
    const slopeY = getSlope(index, getWrappedIndex(size, column, row - 1), getWrappedIndex(size, column, row + 1));
    const normalZ = 1 / Math.sqrt(slopeX * slopeX + slopeY * slopeY + 1);
    const getFacing = (vector: number[]): number => (vector[2] - slopeX * vector[0] - slopeY * vector[1]) * normalZ;

    const diffuse = clamp((getFacing(SUN_DIRECTION) + 0.12) / 1.08, 0, 1);
    const horizonSlope = getHorizonSlope(relief, column, row, shading.selfShadowReach);
    const sun = 1 - shading.selfShadow * clamp((horizonSlope - 0.6) / 0.6, 0, 1);
    const ambient = clamp(1 - (form[index] - z) * shading.occlusion, 0.4, 1.08);
    const specular = gloss[index] * sun * Math.max(0, getFacing(HALF_VECTOR)) ** 36;
    const snowCover = shading.snow && clamp((shading.snow - 1.15 + normalZ + (z - form[index]) * 7) * 6, 0, 1);
    for (let channel = 0; channel < 3; channel++) {
      const skyLight = (SKY_COLOR[channel] + snowCover * (0.08 + channel * 0.06)) * ambient;
      const sunLight = SUN_COLOR[channel] * diffuse * sun * (0.5 + 0.5 * ambient) * (1 - snowCover * 0.3);
      const color = lerp(albedo[index * 3 + channel], SNOW_COLOR[channel], snowCover);
      pixels[index * 4 + channel] = Math.min(1, color * (skyLight + sunLight) + specular);
    }
    pixels[index * 4 + 3] = 1;
  }
  return { size, pixels };
}

/** Returns the white ground shadow of relief over SHADOW_EXTENT. */
export function projectShadow(relief: Relief, size: number, options: Shading): Bitmap {
  const { shadowStart, shadowLength, shadowBlurPx, contactShadow } = { ...DEFAULT_SHADING, ...options };
  const castMask = new Float32Array(size * size);
  const outlineMask = new Float32Array(size * size);
  const toCell = (value: number): number =>
    Math.floor(clamp((value - SHADOW_EXTENT.min) / SHADOW_EXTENT.size, 0, 0.96) * size);

  for (let row = 0; row < relief.size; row += 2) {
    for (let column = 0; column < relief.size; column += 2) {
      const z = relief.height[row * relief.size + column];
      if (z <= 0) continue;
      const x = (column / relief.size) * 2 - 1;
      const y = (row / relief.size) * 2 - 1;
      outlineMask[toCell(y) * size + toCell(x)] = 1;
      for (let fraction = 1; fraction >= shadowStart; fraction -= 1 / 16) {
        const offset = z * fraction * shadowLength;
        castMask[toCell(y + offset * 1.07) * size + toCell(x + offset)] = 1;
      }
    }
  }
  const contact = blurField(outlineMask, size, Math.ceil(size / 32));
  const pixels = new Float32Array(size * size * 4);
  blurField(castMask, size, shadowBlurPx).forEach((cast, index) => {
    pixels.fill(Math.max(cast, Math.min(1, contact[index] * 1.5) * contactShadow), index * 4, index * 4 + 4);
  });
  return { size, pixels };
}
