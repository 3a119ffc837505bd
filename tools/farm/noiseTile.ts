import type { SkImage } from '@shopify/react-native-skia';
import { createNoise4D } from 'simplex-noise';

import type { Graphics } from '../../src/types/graphics';
import { TAU } from '../../src/utils/math';
import { createArtRandom } from '../../src/utils/rendering/common/random';
import { NOISE_TILE_MM } from '../../src/utils/rendering/farm/textureLayout';
import { createPixelImage, type Rgba } from '../pixelImage';

const TILE_PX = 256;

type Octave = [wavelengthMm: number, amplitude: number];

const OUTLINE_OCTAVES: Octave[] = [
  [15, 0.36],
  [6, 0.2],
  [2.8, 0.08],
];
const MOTTLING_OCTAVES: Octave[] = [
  [12, 0.24],
  [5, 0.16],
  [2.2, 0.11],
];
const PATCH_OCTAVES: Octave[] = [
  [44, 0.4],
  [16, 0.16],
  [5, 0.07],
];

/** Returns the tileable noise of MASK_SHADER_LIBRARY, with 0.5 as zero. */
export function createNoiseTile(graphics: Graphics): SkImage {
  const sampleNoise = createNoise4D(createArtRandom(3));
  return createPixelImage(graphics, TILE_PX, TILE_PX, (x, y): Rgba => {
    const [angleX, angleY] = [(x / TILE_PX) * TAU, (y / TILE_PX) * TAU];
    // The tile is a torus in four dimensions, so it has no seam.
    const sumOctaves = (octaves: Octave[]): number =>
      octaves.reduce((sum, [wavelengthMm, amplitude]) => {
        const radius = NOISE_TILE_MM / wavelengthMm / TAU;
        const [first, second] = [Math.cos(angleX) * radius + wavelengthMm, Math.sin(angleX) * radius];
        return sum + amplitude * sampleNoise(first, second, Math.cos(angleY) * radius, Math.sin(angleY) * radius);
      }, 0.5);
    return [sumOctaves(OUTLINE_OCTAVES), sumOctaves(MOTTLING_OCTAVES), sumOctaves(PATCH_OCTAVES), 1];
  });
}
