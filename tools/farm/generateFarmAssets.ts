import type { Graphics } from '../../src/types/graphics';
import { writeFarmTextures } from './farmTextures';

export async function generateFarmAssets(graphics: Graphics): Promise<void> {
  writeFarmTextures(graphics);
  // The farm renderer imports the textures, so it can be loaded only once they exist.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { writeFarmPictures }: typeof import('./farmPictures') = require('./farmPictures');
  await writeFarmPictures(graphics);
}
