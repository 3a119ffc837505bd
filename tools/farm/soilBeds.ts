import type { SkImage } from '@shopify/react-native-skia';
import { createNoise2D } from 'simplex-noise';

import type { Graphics } from '../../src/types/graphics';
import { lerp, smoothstep } from '../../src/utils/math';
import { parseHexColor } from '../../src/utils/rendering/common/color';
import { createArtRandom } from '../../src/utils/rendering/common/random';
import type { SoilPalette } from '../../src/utils/rendering/farm/soilPalettes';
import { FARM_HEIGHT_MM, FARM_WIDTH_MM } from '../../src/utils/simulation/farm/farmGeometry';
import { createPixelImage, type Rgba } from '../pixelImage';

const PIXELS_PER_MM = 2;

const BEDS: [bottomMm: number, colorIndex: number][] = [
  [103, 0],
  [128, 1],
  [158, 2],
  [163, 3],
  [170, 4],
  [200, 1],
  [207, 6],
  [240, 2],
  [251, 4],
  [257, 3],
  [262, 4],
  [296, 5],
  [312, 3],
  [320, 2],
  [352, 5],
  [372, 3],
  [9999, 6],
];

/** Returns the color of the soil across the whole glass: warped beds without their grains. */
export function createSoilBeds(graphics: Graphics, palette: SoilPalette): SkImage {
  const sampleNoise = createNoise2D(createArtRandom(5));
  const colors = BEDS.map(([, colorIndex]) => parseHexColor(palette.beds[colorIndex]));
  const [widthPx, heightPx] = [FARM_WIDTH_MM * PIXELS_PER_MM, FARM_HEIGHT_MM * PIXELS_PER_MM];

  return createPixelImage(graphics, widthPx, heightPx, (pixelX, pixelY): Rgba => {
    const [x, y] = [pixelX / PIXELS_PER_MM, pixelY / PIXELS_PER_MM];
    const fold = sampleNoise(x / 230, y / 130) * 9 + sampleNoise(x / 80, y / 42 + 9) * 3.6;
    const warp = (fold + Math.sin(x * 0.017 + y * 0.021) * 6 - (x - 150) * 0.04) * smoothstep(70, 150, y);
    const bedY = y + warp + sampleNoise(x / 24, y / 14 + 30) * 1.2 + sampleNoise(x / 7, y / 5) * 0.5;
    const index = BEDS.findIndex(([bottomMm]) => bedY < bottomMm);
    const nextColor = colors[Math.min(index + 1, colors.length - 1)];
    const transition = smoothstep(BEDS[index][0] - (index === 0 ? 12 : 2.5), BEDS[index][0], bedY);

    const lamination = sampleNoise(bedY / 3, 50) * 0.05 + sampleNoise(bedY / 11, 70) * 0.06;
    const mottling = sampleNoise(x / 26, y / 15 + 90) * 0.06 + sampleNoise(x / 8, y / 6 + 90) * 0.035;
    const exposure = 1 + 0.14 * smoothstep(200, 0, Math.hypot(x - 150, y - 210));
    const [red, green, blue] = colors[index].map(
      (value, channel) => lerp(value, nextColor[channel], transition) * (1 + lamination + mottling) * exposure,
    );
    return [red, green, blue, 1];
  });
}
