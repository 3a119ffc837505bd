import type { Graphics } from '../src/types/graphics';
import { createNodeGraphics } from './nodeGraphics';

type AssetGenerator = (graphics: Graphics) => Promise<void>;

/* eslint-disable @typescript-eslint/no-require-imports -- an area may import the files that an earlier one writes */
const GENERATOR_LOADERS: Record<string, () => AssetGenerator> = {
  ants: () => require('./ants/generateAntsAssets').generateAntsAssets,
  farm: () => require('./farm/generateFarmAssets').generateFarmAssets,
  lodge: () => require('./lodge/generateLodgeAssets').generateLodgeAssets,
  island: () => require('./island/generateIslandAssets').generateIslandAssets,
  audio: () => require('./audio/generateAudioAssets').generateAudioAssets,
};
/* eslint-enable @typescript-eslint/no-require-imports */

async function generateAssets(requestedAreas: string[]): Promise<void> {
  const knownAreas = Object.keys(GENERATOR_LOADERS);
  const unknownArea = requestedAreas.find((area) => !knownAreas.includes(area));
  if (unknownArea) throw new Error(`Unknown area "${unknownArea}"; expected one of ${knownAreas.join(', ')}`);

  const graphics = await createNodeGraphics();
  for (const area of requestedAreas.length > 0 ? requestedAreas : knownAreas) {
    console.log(`Generating ${area}`);
    await GENERATOR_LOADERS[area]()(graphics);
  }
}

generateAssets(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
