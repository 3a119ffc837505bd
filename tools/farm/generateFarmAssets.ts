import type { Graphics } from '../../src/types/graphics';
import { writeFarmTextures } from './farmTextures';

export async function generateFarmAssets(graphics: Graphics): Promise<void> {
  writeFarmTextures(graphics);
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- it imports the textures, which must exist first
  const { writeFarmPictures }: typeof import('./farmPictures') = require('./farmPictures');
  await writeFarmPictures(graphics);
}
