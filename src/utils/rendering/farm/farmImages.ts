import type { SkImage } from '@shopify/react-native-skia';

import backdropSource from '../../../../assets/farm/backdrop.webp';
import chalkBedsSource from '../../../../assets/farm/beds-chalk.webp';
import loamBedsSource from '../../../../assets/farm/beds-loam.webp';
import peatBedsSource from '../../../../assets/farm/beds-peat.webp';
import redClayBedsSource from '../../../../assets/farm/beds-red_clay.webp';
import sandBedsSource from '../../../../assets/farm/beds-sand.webp';
import volcanicBedsSource from '../../../../assets/farm/beds-volcanic.webp';
import grainSource from '../../../../assets/farm/grain.webp';
import logSource from '../../../../assets/farm/log.webp';
import looseGrainsSource from '../../../../assets/farm/loose-grains.webp';
import noiseSource from '../../../../assets/farm/noise.webp';
import pebblesSource from '../../../../assets/farm/pebbles.webp';
import scenerySource from '../../../../assets/farm/scenery.webp';
import thatchSource from '../../../../assets/farm/thatch.webp';
import type { SoilId } from '../../../types/colony';
import type { FarmImages, FarmRendererOptions } from '../../../types/farmRendering';
import type { Graphics } from '../../../types/graphics';
import { getSpecies } from '../../simulation/species/speciesCatalog';

const BEDS_SOURCES: Record<SoilId, number> = {
  loam: loamBedsSource,
  sand: sandBedsSource,
  red_clay: redClayBedsSource,
  chalk: chalkBedsSource,
  peat: peatBedsSource,
  volcanic: volcanicBedsSource,
};

/** Loads only the images that one species and soil need. */
export async function loadFarmImages(
  graphics: Graphics,
  { speciesId, soilId }: FarmRendererOptions,
): Promise<FarmImages> {
  const { hasLog, mound } = getSpecies(speciesId).nest;
  const [backdrop, beds, grain, looseGrains, noise, pebbles, scenery, log, thatch] = await Promise.all([
    graphics.loadImage(backdropSource),
    graphics.loadImage(BEDS_SOURCES[soilId]),
    graphics.loadImage(grainSource),
    graphics.loadImage(looseGrainsSource),
    graphics.loadImage(noiseSource),
    graphics.loadImage(pebblesSource),
    graphics.loadImage(scenerySource),
    hasLog ? graphics.loadImage(logSource) : null,
    mound.material === 'thatch' ? graphics.loadImage(thatchSource) : null,
  ]);
  return { backdrop, beds, grain, looseGrains, noise, pebbles, scenery, log, thatch };
}

export function disposeFarmImages(images: FarmImages): void {
  Object.values(images).forEach((image: SkImage | null) => image?.dispose());
}
