import type { AntModel } from '../../src/types/antModel';
import type { Graphics } from '../../src/types/graphics';
import { getAntAnatomy } from '../../src/utils/rendering/ant/model/anatomy';
import { buildAntModel } from '../../src/utils/rendering/ant/model/antModel';
import { buildPortraitModel, fitModelInSquare } from '../../src/utils/rendering/ant/portrait';
import type { Placement } from '../../src/utils/rendering/common/canvas';
import { SPECIES_IDS } from '../../src/utils/simulation/species/speciesCatalog';
import { type ArtContext, type Artwork, drawAntModel, drawAt, drawSolids, renderArtwork } from './artwork';
import { drawCricket } from './items/cricket';
import { drawFly } from './items/fly';
import { drawLeaf, drawOatFlake, drawSugarDrop, SEEDS } from './items/plantFoods';
import { writeTransparentImage } from './transparentImage';

const PORTRAIT_SIZE_PX = 360;
const PLATE_SIZE_PX = 840;
const FOOD_TILE_SIZE_PX = 288;
const COMPRESSION = { quality: 88, alphaStep: 5 };

const SEED_GROUP: [keyof typeof SEEDS, Placement][] = [
  ['wheat', { x: -14, y: -24, degrees: -24 }],
  ['wheat', { x: 2, y: 4, degrees: 28 }],
  ['millet', { x: 27, y: -24, degrees: 70 }],
  ['millet', { x: -33, y: 6, degrees: 130 }],
  ['grass', { x: -12, y: 29, degrees: 8 }],
  ['flax', { x: 35, y: 12, degrees: -70 }],
  ['poppy', { x: 23, y: 34 }],
  ['poppy', { x: -40, y: 24, degrees: 50 }],
];

const OAT_GROUP: Placement[] = [
  { x: -18, y: -20, degrees: -30 },
  { x: 22, y: -10, degrees: 60 },
  { x: -20, y: 20, degrees: 20 },
  { x: 14, y: 24, degrees: -16 },
];

function drawSeedGroup(context: ArtContext): void {
  for (const [name, placement] of SEED_GROUP) drawAt(context, placement, () => drawSolids(context, [SEEDS[name]]));
}

/** Each tile's artwork, the width of the tile in the artwork's units, and its rotation. */
const FOOD_TILES: Record<string, { artwork: Artwork; width: number; degrees?: number }> = {
  seeds: { artwork: drawSeedGroup, width: 112 },
  sugar: { artwork: drawSugarDrop, width: 120 },
  fly: { artwork: drawFly, width: 122, degrees: -90 },
  cricket: { artwork: drawCricket, width: 156, degrees: -90 },
  leaves: { artwork: drawLeaf, width: 104, degrees: -40 },
  oats: {
    artwork: (context) => OAT_GROUP.forEach((placement) => drawAt(context, placement, drawOatFlake)),
    width: 108,
  },
};

function writePortrait(graphics: Graphics, relativePath: string, model: AntModel, sizePx: number): void {
  const image = renderArtwork(graphics, sizePx, sizePx, {}, (context) =>
    drawAntModel(context, model, fitModelInSquare(model, sizePx), { shadowOpacity: 0.3 }),
  );
  writeTransparentImage(graphics, relativePath, image, COMPRESSION);
}

/** Writes the small portraits, and the larger plates of the field guide. */
export function writePortraits(graphics: Graphics): void {
  for (const speciesId of SPECIES_IDS) {
    for (const caste of ['worker', 'queen'] as const) {
      const model = buildPortraitModel(speciesId, caste);
      writePortrait(graphics, `ants/portraits/${speciesId}-${caste}.webp`, model, PORTRAIT_SIZE_PX);
      writePortrait(graphics, `ants/guide/${speciesId}-${caste}.webp`, model, PLATE_SIZE_PX);
    }
    const minorModel = buildAntModel(getAntAnatomy(speciesId, 'minor'));
    writePortrait(graphics, `ants/portraits/${speciesId}-minor.webp`, minorModel, PORTRAIT_SIZE_PX);
  }
}

export function writeFoodTiles(graphics: Graphics): void {
  const center = FOOD_TILE_SIZE_PX / 2;
  for (const [name, { artwork, width, degrees }] of Object.entries(FOOD_TILES)) {
    const placement = { x: center, y: center, degrees, scale: FOOD_TILE_SIZE_PX / width };
    const image = renderArtwork(graphics, FOOD_TILE_SIZE_PX, FOOD_TILE_SIZE_PX, placement, artwork);
    writeTransparentImage(graphics, `ants/foods/${name}.webp`, image, COMPRESSION);
  }
}
