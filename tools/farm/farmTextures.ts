import type { SkImage } from '@shopify/react-native-skia';

import type { Graphics } from '../../src/types/graphics';
import { SOIL_PALETTES } from '../../src/utils/rendering/farm/soilPalettes';
import {
  LOOSE_GRAIN_CELL_PX,
  LOOSE_GRAIN_COLUMN_COUNT,
  PEBBLE_CELL_PX,
  PEBBLE_COLUMN_COUNT,
} from '../../src/utils/rendering/farm/textureLayout';
import { LOSSLESS_QUALITY, writeImageAsset } from '../assetFiles';
import { createBackdrop } from './atmosphere';
import { createLogImage } from './log';
import { createNoiseTile } from './noiseTile';
import { createScenerySheet } from './scenerySheet';
import { createSoilBeds } from './soilBeds';
import { createStoneSheet } from './stones';
import { createGrainTile, createThatchTile } from './tiles';

const LOOSE_GRAIN_STYLE = {
  columnCount: LOOSE_GRAIN_COLUMN_COUNT,
  cellPx: LOOSE_GRAIN_CELL_PX,
  sharpness: 4,
  maxTilt: Math.PI,
  shadowAlpha: 0.5,
};
const PEBBLE_STYLE = {
  columnCount: PEBBLE_COLUMN_COUNT,
  cellPx: PEBBLE_CELL_PX,
  sharpness: 3,
  maxTilt: 0.5,
  shadowAlpha: 0.75,
};

/** Writes the images that the farm renderer loads. */
export function writeFarmTextures(graphics: Graphics): void {
  const write = (name: string, image: SkImage, quality?: number): void =>
    writeImageAsset(graphics, `farm/${name}.webp`, image, quality);
  write('grain', createGrainTile(graphics), 85);
  write('thatch', createThatchTile(graphics), 80);
  write('noise', createNoiseTile(graphics), LOSSLESS_QUALITY);
  write('loose-grains', createStoneSheet(graphics, LOOSE_GRAIN_STYLE));
  write('pebbles', createStoneSheet(graphics, PEBBLE_STYLE));
  write('log', createLogImage(graphics));
  write('backdrop', createBackdrop(graphics));
  write('scenery', createScenerySheet(graphics));
  for (const [soilId, palette] of Object.entries(SOIL_PALETTES)) {
    write(`beds-${soilId}`, createSoilBeds(graphics, palette), 95);
  }
}
