import { lerp, smoothstep } from '../../../math';
import { NO_TINT } from '../sprites/atlasBatch';
import type { GroundSpriteName } from '../sprites/spriteCatalog';
import { ZOOM_RANGES } from '../zoomLevels';
import type { SpritePlacement, ScatterLevel } from './scatterLevel';
import type { Site } from './site';

const COVER_PASS = { humus: 0, moss: 1, litter: 2, plants: 3 };
const GRASSY_HUMUS_TINT = Float32Array.of(0.17, 0.18, 0.05, 0.5);
const PEATY_HUMUS_TINT = Float32Array.of(0.15, 0.09, 0.05, 0.42);
const GRIT_TINT = Float32Array.of(0.9, 0.88, 0.86, 1);

/** Returns 1 on turf and 0 on open sand, rock and water. */
function getFertility(site: Site): number {
  return site.isDry ? smoothstep(0.6, 0.3, site.sand) * smoothstep(0.6, 0.35, site.rock) : 0;
}

function placeMoss(site: Site, chance: number, size: number): SpritePlacement<GroundSpriteName> | null {
  const density = 0.56 + site.wetland * 0.25 - site.heath * 0.2 - site.woodland * 0.2 + site.getPatch(0.7, 20) * 0.3;
  return chance < getFertility(site) * density ? { name: 'moss', radiusM: lerp(0.04, 0.062, size) } : null;
}

function placeLeaf(site: Site, chance: number, size: number): SpritePlacement<GroundSpriteName> | null {
  const density = 0.42 + site.woodland * 0.58 - site.heath * 0.36;
  return chance < getFertility(site) * density ? { name: 'leaf', radiusM: lerp(0.04, 0.058, size) } : null;
}

function placeSmallPlant(site: Site, chance: number, size: number): SpritePlacement<GroundSpriteName> | null {
  const fertility = getFertility(site);
  if (chance < fertility * site.heath * 0.95) return { name: 'heatherSprig', radiusM: lerp(0.055, 0.09, size) };
  const openness = fertility * (site.meadow + site.wetland * 0.6 + site.woodland * 0.3);
  if (1 - chance < openness * 0.13) return { name: 'daisy', radiusM: lerp(0.011, 0.016, size), tint: NO_TINT };
  return 1 - chance < openness * 0.62 ? { name: 'clover', radiusM: lerp(0.032, 0.046, size) } : null;
}

function placeDebris(site: Site, chance: number, size: number): SpritePlacement<GroundSpriteName> | null {
  if (!site.isDry) return null;
  const woodland = site.woodland * getFertility(site);
  if (chance < 0.035 + woodland * 0.1 - site.sand * 0.03) return { name: 'twig', radiusM: lerp(0.055, 0.085, size) };
  if (chance < 0.025 + woodland * 0.18) return { name: 'acorn', radiusM: lerp(0.015, 0.019, size) };
  if (1 - chance < site.sand * 0.06) return { name: 'shell', radiusM: lerp(0.011, 0.02, size) };
  const pebbleChance = 0.3 + site.rock * 0.6 + site.heath * 0.2 - site.sand * 0.18;
  return 1 - chance < pebbleChance ? { name: 'pebble', radiusM: 0.007 + size * size * 0.014 } : null;
}

export const TUFT_LEVEL: ScatterLevel<GroundSpriteName> = {
  tileSizeM: 3,
  reachM: 0.35,
  passes: [{ zoomRange: ZOOM_RANGES.tufts, shadowOpacity: 0 }],
  layers: [
    {
      passIndex: 0,
      spacingM: 0.19,
      clearanceM: 0.1,
      maxTurn: 0.8,
      getPlacement(site, chance, size) {
        const radiusM = lerp(0.1, 0.155, size);
        const density = getFertility(site) * (0.9 - site.woodland * 0.55 - site.heath * 0.55);
        if (chance < density * (0.85 + site.getPatch(1.7, 21) * 0.5)) return { name: 'tuft', radiusM };
        const isMarram =
          site.isDry && site.coastM > 3 && 1 - chance < site.dunes * smoothstep(0.2, 0.8, site.getPatch(2.3, 22)) * 0.5;
        return isMarram ? { name: 'dryTuft', radiusM } : null;
      },
    },
  ],
};

export const COVER_LEVEL: ScatterLevel<GroundSpriteName> = {
  tileSizeM: 1,
  reachM: 0.25,
  passes: [
    { zoomRange: ZOOM_RANGES.groundCover, shadowOpacity: 0 },
    { zoomRange: ZOOM_RANGES.groundCover, shadowOpacity: 0.62 },
    { zoomRange: ZOOM_RANGES.groundCover, shadowOpacity: 0.62 },
    { zoomRange: ZOOM_RANGES.groundCover, shadowOpacity: 0.62 },
  ],
  layers: [
    {
      passIndex: COVER_PASS.humus,
      spacingM: 0.1,
      clearanceM: 0.05,
      maxTurn: Math.PI,
      getPlacement: (site, chance, size) =>
        chance < getFertility(site)
          ? {
              name: 'humus',
              radiusM: lerp(0.11, 0.15, size),
              tint: size < site.meadow * 0.8 + site.wetland ? GRASSY_HUMUS_TINT : PEATY_HUMUS_TINT,
            }
          : null,
    },
    { passIndex: COVER_PASS.moss, spacingM: 0.08, clearanceM: 0, maxTurn: 0.7, getPlacement: placeMoss },
    { passIndex: COVER_PASS.litter, spacingM: 0.105, clearanceM: 0, maxTurn: 0.7, getPlacement: placeLeaf },
    { passIndex: COVER_PASS.plants, spacingM: 0.095, clearanceM: -0.5, maxTurn: 0.6, getPlacement: placeDebris },
    { passIndex: COVER_PASS.plants, spacingM: 0.11, clearanceM: 0, maxTurn: 0.6, getPlacement: placeSmallPlant },
  ],
};

export const FINE_LITTER_LEVEL: ScatterLevel<GroundSpriteName> = {
  tileSizeM: 0.25,
  reachM: 0.03,
  passes: [{ zoomRange: ZOOM_RANGES.fineLitter, shadowOpacity: 0.4 }],
  layers: [
    {
      passIndex: 0,
      spacingM: 0.017,
      clearanceM: -0.5,
      maxTurn: 0.8,
      getPlacement(site, chance, size) {
        if (!site.isDry) return null;
        if (chance < getFertility(site) * 0.14) return { name: 'fragment', radiusM: 0.0025 + size ** 3 * 0.007 };
        if (chance < 0.3 + site.sand * 0.45) return null;
        return { name: chance > 0.85 ? 'pebble' : 'grit', radiusM: 0.0006 + size ** 6 * 0.004, tint: GRIT_TINT };
      },
    },
  ],
};
