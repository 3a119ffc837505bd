import type { ItemKind } from '../../src/types/antSprite';
import type { SpeciesId } from '../../src/types/species';
import { getSpecies } from '../../src/utils/simulation/species/speciesCatalog';
import { type Artwork, drawSolids } from './artwork';
import { drawCocoon, drawCorpse, drawEgg, drawLarva, drawNakedPupa } from './items/brood';
import { drawCricket, drawCricketFromSide } from './items/cricket';
import { drawNeedle, drawPreyPiece, drawRefuse, drawSawdust, drawShedWing, drawSoilPellet } from './items/debris';
import { drawFly, drawFlyFromSide } from './items/fly';
import { drawFungusGarden } from './items/fungus';
import {
  drawHusk,
  drawLeaf,
  drawLeafFragment,
  drawOatFlake,
  drawSugarBead,
  drawSugarDrop,
  SEEDS,
} from './items/plantFoods';
import { drawSpringtail, drawSpringtailFromSide } from './items/springtail';

export interface ItemVariant {
  artwork: Artwork;
  /** The artwork's length along x, in its own units. */
  length: number;
  /** The length at the largest level of detail. */
  maxLengthPx: 128 | 256;
}

function createVariant(artwork: Artwork, length: number, maxLengthPx: ItemVariant['maxLengthPx'] = 128): ItemVariant {
  return { artwork, length, maxLengthPx };
}

/** Returns the variants that face right and left. */
function createFacingVariants(
  artwork: Artwork,
  length: number,
  maxLengthPx?: ItemVariant['maxLengthPx'],
): ItemVariant[] {
  const drawMirrored: Artwork = (context) => {
    context.canvas.scale(-1, 1);
    artwork(context);
  };
  return [createVariant(artwork, length, maxLengthPx), createVariant(drawMirrored, length, maxLengthPx)];
}

const COCOON_VARIANTS = ['#E6D0A8', '#EEDCB8', '#D6BA8C'].map((color) =>
  createVariant((context) => drawCocoon(context, color), 66),
);
const NAKED_PUPA_VARIANTS = ['#F4E8CE', '#F8F0DE', '#E4BC80'].map((color) =>
  createVariant((context) => drawNakedPupa(context, color), 84),
);

const SHARED_VARIANTS: Record<Exclude<ItemKind, 'pupa' | 'corpse'>, ItemVariant[]> = {
  egg: [createVariant(drawEgg, 22)],
  larva: [createVariant(drawLarva, 52), ...createFacingVariants((context) => drawLarva(context, 11.5), 52)],
  wing: [createVariant(drawShedWing, 100)],
  soilPellet: [createVariant(drawSoilPellet, 24)],
  sawdust: [createVariant(drawSawdust, 25)],
  needle: [createVariant(drawNeedle, 100, 256)],
  refuse: [createVariant(drawRefuse, 25)],
  // The smaller seeds do not fill their length, so that a heap keeps their relative sizes.
  seed: [SEEDS.wheat, SEEDS.millet, SEEDS.grass, SEEDS.wheat, SEEDS.flax].map((seed) =>
    createVariant((context) => drawSolids(context, [seed], {}, 4), Math.max(seed.length, 32)),
  ),
  husk: [createVariant(drawHusk, 40)],
  oatFlake: [createVariant(drawOatFlake, 44)],
  leafFragment: [createVariant(drawLeafFragment, 62, 256)],
  leaf: [createVariant(drawLeaf, 100, 256)],
  fungus: [createVariant(drawFungusGarden, 104, 256)],
  droplet: [createVariant(drawSugarDrop, 74)],
  sugarSide: [createVariant(drawSugarBead, 76, 256)],
  preyPiece: [createVariant(drawPreyPiece, 34)],
  fly: [createVariant(drawFly, 82)],
  flySide: createFacingVariants(drawFlyFromSide, 82, 256),
  cricket: [createVariant(drawCricket, 84)],
  cricketSide: createFacingVariants(drawCricketFromSide, 84, 256),
  springtail: [createVariant(drawSpringtail, 78)],
  springtailSide: createFacingVariants(drawSpringtailFromSide, 78),
};

export function getItemVariants(speciesId: SpeciesId): Record<ItemKind, ItemVariant[]> {
  return {
    ...SHARED_VARIANTS,
    pupa: getSpecies(speciesId).hasCocoon ? COCOON_VARIANTS : NAKED_PUPA_VARIANTS,
    corpse: [createVariant((context) => drawCorpse(context, speciesId), 76)],
  };
}
