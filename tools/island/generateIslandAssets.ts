import type { SkImage } from '@shopify/react-native-skia';

import type { Graphics } from '../../src/types/graphics';
import { EFFECT_SPRITES, GROUND_SPRITES, MAP_SPRITES } from '../../src/utils/rendering/island/sprites/spriteCatalog';
import { LOSSLESS_QUALITY, writeImageAsset } from '../assetFiles';
import { bakeAtlas } from './bakeAtlas';
import { EFFECT_MODELS } from './effects/effectModels';
import { bakeSoilTile } from './ground/earth';
import { GROUND_MODELS } from './ground/groundModels';
import { FOLIAGE_PALETTES } from './map/foliagePalettes';
import { defineMapModels } from './map/mapModels';
import { convertBitmapToImage } from './relief/bitmap';
import { bakeDetailTile, bakeNoiseTile } from './textureTiles';

/** Lossy compression would mix the channels of a data texture. */
const DATA_QUALITY = LOSSLESS_QUALITY;

export async function generateIslandAssets(graphics: Graphics): Promise<void> {
  function writeImage(name: string, image: SkImage, quality?: number): void {
    writeImageAsset(graphics, `island/${name}.webp`, image, quality);
    image.dispose();
  }

  writeImage('effects', bakeAtlas(graphics, EFFECT_SPRITES, EFFECT_MODELS));
  writeImage('ground', bakeAtlas(graphics, GROUND_SPRITES, GROUND_MODELS));
  for (const [season, palette] of Object.entries(FOLIAGE_PALETTES)) {
    writeImage(season, bakeAtlas(graphics, MAP_SPRITES, defineMapModels(palette)));
  }
  writeImage('soil', convertBitmapToImage(graphics, bakeSoilTile()));
  writeImage('noise', convertBitmapToImage(graphics, bakeNoiseTile()), DATA_QUALITY);
  writeImage('detail', convertBitmapToImage(graphics, bakeDetailTile()), DATA_QUALITY);
}
