import type { Graphics } from '../../src/types/graphics';
import { writeGuideFigures } from './guideFigures';
import { writeIcons } from './icons';
import { writeLensPictures } from './lensPictures';
import { writeFoodTiles, writePortraits } from './portraits';
import { writeSpriteSheets } from './spriteSheets';

export async function generateAntsAssets(graphics: Graphics): Promise<void> {
  writeSpriteSheets(graphics);
  writePortraits(graphics);
  writeFoodTiles(graphics);
  writeLensPictures(graphics);
  writeGuideFigures(graphics);
  writeIcons(graphics);
}
