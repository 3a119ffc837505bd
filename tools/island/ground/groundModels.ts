import { TAU } from '../../../src/utils/math';
import { GROUND_SPRITES, type GroundSpriteName } from '../../../src/utils/rendering/island/sprites/spriteCatalog';
import type { SpriteModel } from '../bakeAtlas';
import { fadeBitmapEdge } from '../relief/bitmap';
import { shadeRelief, type Shading } from '../relief/shading';
import { buildAntlionPit, buildCrater, buildGrit, buildPebble, paintHumus } from './earth';
import { paintGrassTuft } from './grassTuft';
import { buildAcorn, buildLeaf, buildLeafFragment, buildShell, buildTwig } from './litter';
import { buildClover, buildDaisy, buildHeatherSprig, buildMoss } from './smallPlants';
import { paintSpider } from './spider';

const SOLID: Shading = { formWeight: 0, detailWeight: 1, occlusion: 0.5, shadowBlurPx: 2, contactShadow: 0.8 };
const RAISED: Shading = { ...SOLID, selfShadow: 0.6, shadowStart: 1, contactShadow: 0.4 };
const GRAINS: Shading = { formRadius: 0.025, formWeight: 0.9, detailWeight: 0.5, occlusion: 22, selfShadow: 0.5 };

export const GROUND_MODELS: Record<GroundSpriteName, SpriteModel> = {
  crater: { shading: GRAINS, build: buildCrater },
  tuft: { paint: (painter, random) => paintGrassTuft(painter, random, false) },
  dryTuft: { paint: (painter, random) => paintGrassTuft(painter, random, true) },
  leaf: { shading: { ...SOLID, selfShadow: 0.5, shadowLength: 1.15 }, build: buildLeaf },
  twig: { shading: { ...SOLID, shadowLength: 1.3 }, build: (relief, _, index) => buildTwig(relief, index) },
  spider: { paint: (painter, _, index) => paintSpider(painter, (index / GROUND_SPRITES.spider.variantCount) * TAU) },
  antlionPit: {
    shading: {},
    shade: (relief) => fadeBitmapEdge(shadeRelief(relief, { ...GRAINS, detailWeight: 0.3, occlusion: 4 }), 0.64, 0.92),
    build: (relief, random, index) => buildAntlionPit(relief, random, index === 0),
  },
  moss: {
    shading: { detailWeight: 0.25, formWeight: 0.8, occlusion: 5, selfShadow: 0.5, contactShadow: 0.8 },
    build: buildMoss,
  },
  clover: { shading: RAISED, build: buildClover },
  heatherSprig: { shading: { ...RAISED, detailWeight: 0.5, selfShadow: 0.4 }, build: buildHeatherSprig },
  pebble: { shading: { ...SOLID, shadowLength: 0.95 }, build: buildPebble },
  acorn: { shading: SOLID, build: buildAcorn },
  shell: { shading: SOLID, build: buildShell },
  daisy: { shading: { ...RAISED, selfShadow: 0.35, shadowLength: 1, shadowBlurPx: 3 }, build: buildDaisy },
  fragment: { shading: { ...SOLID, shadowBlurPx: 1, contactShadow: 0 }, build: buildLeafFragment },
  grit: { shading: { ...SOLID, shadowBlurPx: 1, contactShadow: 0 }, build: buildGrit },
  humus: { paint: paintHumus },
};
