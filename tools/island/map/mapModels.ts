import { mixColors, parseHexColor } from '../../../src/utils/rendering/common/color';
import { BUILDING_FRAMES, type MapSpriteName } from '../../../src/utils/rendering/island/sprites/spriteCatalog';
import type { SpriteModel } from '../bakeAtlas';
import { scaleColor, type Random } from '../geometry';
import type { Painter } from '../painter';
import type { Shading } from '../relief/shading';
import type { FoliagePalette } from './foliagePalettes';
import { buildLog, buildMound, buildRocks, paintFootpath } from './landforms';
import { paintLodge } from './lodge';
import { buildFern, buildFlowerDrift, buildFlowers, buildHeather, buildLilyPads, buildTuft } from './lowPlants';
import { paintJetty, paintStation } from './outbuildings';
import { buildBareTree, buildConifer, buildCrown } from './trees';

const TREE: Shading = {
  formRadius: 0.06,
  formWeight: 0.8,
  detailWeight: 0.4,
  occlusion: 2.6,
  selfShadow: 0.7,
  shadowStart: 0.2,
  shadowLength: 0.85,
};
const BARE_TREE: Shading = {
  formWeight: 0,
  detailWeight: 0.8,
  occlusion: 0,
  selfShadow: 0.3,
  shadowStart: 1,
  shadowLength: 0.6,
};
const SHRUB: Shading = { ...TREE, shadowStart: 0, shadowLength: 0.55 };
const TUFT: Shading = {
  formWeight: 0.1,
  detailWeight: 0.35,
  occlusion: 0.8,
  selfShadow: 0.35,
  shadowStart: 1,
  shadowLength: 0.45,
};

const LEAFLESS_TREE: SpriteModel = {
  shading: BARE_TREE,
  build: (relief, random) => buildBareTree(relief, random, [0.44, 0.33, 0.28], [0.78, 0.69, 0.68]),
};

function defineBuilding(
  name: keyof typeof BUILDING_FRAMES,
  paint: (painter: Painter, random: Random) => void,
): SpriteModel {
  const { radiusM, offsetXM, offsetYM } = BUILDING_FRAMES[name];
  return {
    paint: (painter, random) =>
      painter.drawTransformed({ origin: [-offsetXM / radiusM, -offsetYM / radiusM], scale: 1 / radiusM }, () =>
        paint(painter, random),
      ),
  };
}

function defineBroadleaf({ broadleaf, blossoms }: FoliagePalette): SpriteModel {
  if (!broadleaf) return LEAFLESS_TREE;
  return {
    shading: TREE,
    build(relief, random, index) {
      const blossomHex = blossoms[index];
      buildCrown(relief, random, {
        color: parseHexColor(broadleaf[index]),
        boughCount: 6 + (index % 3),
        leafLength: 0.03,
        blossom: blossomHex ? { color: scaleColor(parseHexColor(blossomHex), 1.1), clumpRatio: 0.9 } : undefined,
      });
    },
  };
}

function defineWillow({ willow }: FoliagePalette): SpriteModel {
  if (!willow) return LEAFLESS_TREE;
  const crown = { color: parseHexColor(willow), boughCount: 8, leafLength: 0.055, isWeeping: true };
  return { shading: TREE, build: (relief, random) => buildCrown(relief, random, crown) };
}

export function defineMapModels(palette: FoliagePalette): Record<MapSpriteName, SpriteModel> {
  const { hasSnow } = palette;
  const snow = hasSnow ? 0.5 : 0;
  const [baseColor, tipColor] = palette.grass.map(parseHexColor);
  const [reedBaseColor, reedTipColor] = palette.reed.map(parseHexColor);
  const shrubColors = palette.shrub.map(parseHexColor);
  const flowerColors = palette.flowers.map(parseHexColor);
  const shrubShape = { boughCount: 5, leafLength: 0.055 };

  return {
    lodge: defineBuilding('lodge', (painter, random) => paintLodge(painter, random, hasSnow)),
    station: defineBuilding('station', (painter, random) => paintStation(painter, random, hasSnow)),
    jetty: defineBuilding('jetty', paintJetty),
    broadleaf: defineBroadleaf(palette),
    willow: defineWillow(palette),
    conifer: {
      shading: { ...TREE, formRadius: 0.09, detailWeight: 0.3, selfShadow: 0.6, snow: snow * 0.72, shadowLength: 1 },
      build: (relief, random) => buildConifer(relief, random, parseHexColor(palette.conifer)),
    },
    charredTree: {
      shading: BARE_TREE,
      build: (relief, random) => buildBareTree(relief, random, [0.07, 0.06, 0.06], [0.24, 0.19, 0.17]),
    },
    shrub: {
      shading: { ...SHRUB, snow },
      build: (relief, random, index) => buildCrown(relief, random, { ...shrubShape, color: shrubColors[index] }),
    },
    blossomShrub: {
      shading: { ...SHRUB, snow },
      build: (relief, random, index) =>
        buildCrown(relief, random, {
          ...shrubShape,
          color: shrubColors[0],
          blossom: hasSnow ? undefined : { color: flowerColors[index], clumpRatio: 0.45 },
        }),
    },
    heather: {
      shading: { formRadius: 0.06, detailWeight: 0.2, occlusion: 1.5, selfShadow: 0.4, snow },
      build: (relief, random, index) => buildHeather(relief, random, parseHexColor(palette.heather[index])),
    },
    rock: { shading: { formWeight: 0.1, detailWeight: 0.9, occlusion: 2, snow: snow * 0.8 }, build: buildRocks },
    grass: {
      shading: TUFT,
      build: (relief, random) =>
        buildTuft(relief, random, { baseColor, tipColor, bladeCount: 38, spread: 0.25, bladeWidth: 0.036 }),
    },
    marram: {
      shading: TUFT,
      build: (relief, random) =>
        buildTuft(relief, random, {
          baseColor: mixColors(baseColor, [0.5, 0.6, 0.38], 0.6 - snow),
          tipColor: mixColors(tipColor, [0.78, 0.8, 0.5], 0.6 - snow),
          bladeCount: 70,
          spread: 0.16,
        }),
    },
    reed: {
      shading: { ...TUFT, selfShadow: 0.25 },
      build: (relief, random) =>
        buildTuft(relief, random, {
          baseColor: reedBaseColor,
          tipColor: reedTipColor,
          bladeCount: 70,
          spread: 0.3,
          lean: 0.5,
          rise: 0.8,
          seedHeadColor: [0.45, 0.28, 0.16],
        }),
    },
    flower: {
      shading: { ...TUFT, selfShadow: 0.1 },
      build(relief, random, index) {
        buildTuft(relief, random, { baseColor, tipColor, bladeCount: 16, spread: 0.45, rise: 0.15 });
        buildFlowers(relief, random, flowerColors[index]);
      },
    },
    flowerDrift: {
      shading: { ...TUFT, selfShadow: 0, detailWeight: 0.1, occlusion: 0 },
      build: (relief, random, index) => buildFlowerDrift(relief, random, flowerColors[index]),
    },
    fern: {
      shading: { ...TUFT, selfShadow: 0.5, snow },
      build: (relief, random) => buildFern(relief, random, shrubColors[1]),
    },
    log: { shading: { formWeight: 0.5, snow }, build: buildLog },
    lily: { shading: TUFT, build: buildLilyPads },
    mound: { shading: { detailWeight: 0.35, formWeight: 0.9, snow }, build: buildMound },
    footpath: { paint: (painter, random) => paintFootpath(painter, random, hasSnow) },
  };
}
