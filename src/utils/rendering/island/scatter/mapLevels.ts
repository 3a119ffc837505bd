import { clamp, lerp, smoothstep } from '../../../math';
import type { MapSpriteName } from '../sprites/spriteCatalog';
import { ZOOM_RANGES } from '../zoomLevels';
import type { SpritePlacement, ScatterLayer, ScatterLevel } from './scatterLevel';
import type { Site } from './site';

export const OVERVIEW_PASS = { footpaths: 0, flowerDots: 1, lowPlants: 2, shrubs: 3, smallTrees: 4, largeTrees: 5 };
/** Larger trees overlap and shade the smaller ones. */
const LARGE_TREE_RADIUS_M = 3.7;

const MAX_VARIANT = 0.99;

function getFlowerVariant(site: Site): number {
  return clamp(0.42 + site.getPatch(26, 5) * 0.8, 0, MAX_VARIANT);
}

function placeTree(site: Site, chance: number, size: number): SpritePlacement<MapSpriteName> | null {
  if (site.freshWaterM > -1.2 || site.coastM < 4 || site.sand > 0.35 || site.rock > 0.5) return null;
  const forest = smoothstep(0.25, 0.7, site.woodland) * smoothstep(-0.85, -0.55, site.getPatch(24, 15)) * 0.95;
  const copse = (site.meadow * 0.75 + site.wetland * 0.9) * (0.05 + smoothstep(0.4, 0.7, site.getPatch(24, 16)) * 0.6);
  if (chance > forest + copse + site.heath * 0.018) return null;
  if (site.wetland > 0.4) return { name: 'willow', radiusM: lerp(2.7, 4, size) };
  const isConifer = site.heath * 3 + site.getPatch(30, 17) - site.meadow + chance * 0.5 > 0.75;
  return isConifer
    ? { name: 'conifer', radiusM: lerp(2.4, 3.8, size) }
    : { name: 'broadleaf', radiusM: 2.7 + size ** 1.5 * 2.9 };
}

/** Both tree layers have the same spacing and therefore the same candidates, which they divide by size. */
function defineTreeLayer(passIndex: number, isLarge: boolean): ScatterLayer<MapSpriteName> {
  return {
    passIndex,
    spacingM: 4.6,
    clearanceM: 5,
    maxTurn: 0.3,
    getPlacement(site, chance, size) {
      const tree = placeTree(site, chance, size);
      return tree && tree.radiusM >= LARGE_TREE_RADIUS_M === isLarge ? tree : null;
    },
  };
}

const TREE_LAYERS = [defineTreeLayer(OVERVIEW_PASS.smallTrees, false), defineTreeLayer(OVERVIEW_PASS.largeTrees, true)];

const HEATHER_LAYER: ScatterLayer<MapSpriteName> = {
  passIndex: OVERVIEW_PASS.lowPlants,
  spacingM: 1.6,
  clearanceM: 0.8,
  biome: 'heath',
  getPlacement: (site, chance, size) =>
    site.isTurf && chance < smoothstep(0.08, 0.6, site.heath) * (0.04 + smoothstep(-0.45, -0.1, site.getPatch(17, 8)))
      ? {
          name: 'heather',
          radiusM: lerp(1.1, 2, size),
          variant: clamp(0.38 + site.getPatch(17, 9) * 0.6 + size * 0.24, 0, MAX_VARIANT),
        }
      : null,
};

const LOW_LAYERS: ScatterLayer<MapSpriteName>[] = [
  {
    passIndex: OVERVIEW_PASS.flowerDots,
    spacingM: 1.5,
    clearanceM: 0.8,
    biome: 'meadow',
    getPlacement: (site, chance, size) =>
      site.isTurf && chance < (0.04 + smoothstep(0.05, 0.5, site.getPatch(14, 4))) * smoothstep(0.3, 0.7, site.meadow)
        ? { name: 'flowerDrift', radiusM: lerp(0.8, 1.2, size), variant: getFlowerVariant(site) }
        : null,
  },
  {
    passIndex: OVERVIEW_PASS.lowPlants,
    spacingM: 2.2,
    clearanceM: 0.6,
    getPlacement: (site, chance, size) =>
      site.isTurf && site.woodland < 0.7 && chance < smoothstep(0, 0.6, site.getPatch(12, 6)) * 0.7
        ? { name: 'grass', radiusM: lerp(0.55, 0.9, size) }
        : null,
  },
  {
    passIndex: OVERVIEW_PASS.lowPlants,
    spacingM: 1.45,
    clearanceM: 0.6,
    biome: 'dunes',
    getPlacement: (site, chance, size) =>
      site.isDry &&
      site.coastM > 3.5 &&
      site.sand > 0.3 &&
      chance < smoothstep(0.8, 0.5, site.sand + site.getPatch(11, 7) * 0.3) * (0.12 + site.dunes * 0.9) + 0.012
        ? { name: 'marram', radiusM: lerp(0.8, 1.7, size) }
        : null,
  },
  HEATHER_LAYER,
  {
    passIndex: OVERVIEW_PASS.lowPlants,
    spacingM: 1.7,
    clearanceM: 0,
    biome: 'wetland',
    getPlacement: (site, chance, size) =>
      site.freshWaterM > 0.9 &&
      site.coastM > 5 &&
      chance < (0.2 + smoothstep(-0.2, 0.4, site.getPatch(7, 10)) * 0.8) * smoothstep(3.6, 1.6, site.freshWaterM)
        ? { name: 'lily', radiusM: lerp(0.7, 1.15, size) }
        : null,
  },
  {
    passIndex: OVERVIEW_PASS.lowPlants,
    spacingM: 1.15,
    clearanceM: 0.5,
    biome: 'wetland',
    getPlacement(site, chance, size) {
      if (site.coastM < 2.5 || site.freshWaterM > 0.25) return null;
      const bed = Math.max(
        smoothstep(-1.9, -0.5, site.freshWaterM),
        site.wetland * smoothstep(0.3, 0.5, site.getPatch(14, 12)),
      );
      return chance < bed * smoothstep(-0.16, 0.04, site.getPatch(12, 11))
        ? { name: 'reed', radiusM: lerp(1.1, 1.9, size) }
        : null;
    },
  },
];

const SHRUB_LAYERS: ScatterLayer<MapSpriteName>[] = [
  {
    passIndex: OVERVIEW_PASS.shrubs,
    spacingM: 2.3,
    clearanceM: 1,
    maxTurn: 0.5,
    getPlacement(site, chance, size) {
      if (site.coastM < -0.8 || site.freshWaterM > 0) return null;
      const outcrop = site.heath > 0.1 ? site.heath * smoothstep(0.55, 0.72, site.getPatch(22, 13)) * 0.8 : 0;
      if (chance > site.rock * 0.62 + outcrop + 0.008) return null;
      return { name: 'rock', radiusM: (0.7 + size ** 2.2 * 3.4) * (0.45 + 0.55 * Math.max(site.rock, site.heath)) };
    },
  },
  {
    passIndex: OVERVIEW_PASS.shrubs,
    spacingM: 2.7,
    clearanceM: 1.3,
    getPlacement(site, chance, size) {
      if (!site.isTurf) return null;
      const forestEdge = site.woodland * (1 - site.woodland) * 2.2 + site.woodland * 0.15;
      const thicket = smoothstep(0.55, 0.85, site.getPatch(17, 14)) * 0.6 * (1 - site.heath * 0.6);
      const density = forestEdge + thicket + 0.012;
      if (chance > density) return null;
      return { name: chance < density * site.meadow * 0.4 ? 'blossomShrub' : 'shrub', radiusM: lerp(0.9, 1.9, size) };
    },
  },
];

export const OVERVIEW_LEVEL: ScatterLevel<MapSpriteName> = {
  tileSizeM: 32,
  reachM: 10,
  passes: [
    { zoomRange: ZOOM_RANGES.footpaths, shadowOpacity: 0 },
    { zoomRange: ZOOM_RANGES.flowerDots, shadowOpacity: 0.3 },
    { zoomRange: ZOOM_RANGES.lowPlants, shadowOpacity: 0.3 },
    { zoomRange: ZOOM_RANGES.shrubs, shadowOpacity: 0.48 },
    { zoomRange: ZOOM_RANGES.canopy, shadowOpacity: 0.5 },
    { zoomRange: ZOOM_RANGES.canopy, shadowOpacity: 0.5 },
  ],
  layers: [...LOW_LAYERS, ...SHRUB_LAYERS, ...TREE_LAYERS],
};

/** The layers that can be made out in a thumbnail. */
export const THUMBNAIL_LEVEL: ScatterLevel<MapSpriteName> = {
  ...OVERVIEW_LEVEL,
  layers: [{ ...HEATHER_LAYER, spacingM: 2.4 }, ...TREE_LAYERS],
};

export const FLOWER_LEVEL: ScatterLevel<MapSpriteName> = {
  tileSizeM: 8,
  reachM: 1.5,
  passes: [{ zoomRange: ZOOM_RANGES.flowers, shadowOpacity: 0.3 }],
  layers: [
    {
      passIndex: 0,
      spacingM: 0.6,
      clearanceM: 0,
      getPlacement(site, chance, size) {
        if (!site.isTurf || chance < site.heath * 0.7) return null;
        const patch = site.getPatch(5.5, 1);
        if (chance > 0.1 + 0.9 * smoothstep(-0.1, 0.35, patch)) return null;
        return { name: 'grass', radiusM: lerp(0.32, 0.48, size) + smoothstep(0, 0.7, patch) * 0.35 };
      },
    },
    {
      passIndex: 0,
      spacingM: 0.72,
      clearanceM: 0.3,
      biome: 'meadow',
      getPlacement(site, chance, size) {
        if (!site.isTurf) return null;
        const drift = smoothstep(0.15, 0.6, site.getPatch(14, 4) * 0.65 + site.getPatch(4, 2) * 0.5);
        if (chance > (0.02 + drift * 0.8) * site.meadow) return null;
        return { name: 'flower', radiusM: lerp(0.26, 0.42, size) + drift * 0.24, variant: getFlowerVariant(site) };
      },
    },
    {
      passIndex: 0,
      spacingM: 1.1,
      clearanceM: 0.5,
      biome: 'woodland',
      maxTurn: 0.6,
      getPlacement(site, chance, size) {
        if (!site.isTurf || chance > smoothstep(0.1, 0.4, site.woodland) * 0.6) return null;
        return chance < 0.008
          ? { name: 'log', radiusM: lerp(1, 1.5, size) }
          : { name: 'fern', radiusM: lerp(0.55, 0.95, size) };
      },
    },
  ],
};
