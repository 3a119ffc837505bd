import type { SkColor } from '@shopify/react-native-skia';

import type { ScatterSprite, ZoomRange } from '../../../../types/islandMap';
import type { Biome, IslandBounds } from '../../../../types/terrain';
import { clamp } from '../../../math';
import { getCellIndex, MAX_BYTE } from '../../../simulation/island/terrain/terrainGrid';
import { hashToFloat } from '../../../simulation/random/hash';
import type { Site, SiteSampler } from './site';

/** Cells whose coast byte is below this lie more than about 1 m out to sea. */
const MIN_COAST_BYTE = 110;
const MIN_BIOME_BYTE = 0.06 * MAX_BYTE;
const POSITION_JITTER = 0.85;
const SHADE_STEP_COUNT = 12;
/** Sprites on a slope that faces away from the sun turn cooler by these amounts of red, green and blue. */
const SHADE_WEIGHTS = [0.52, 0.46, 0.26];
const SHADE_TINTS: SkColor[] = Array.from({ length: SHADE_STEP_COUNT + 1 }, (_, step) =>
  Float32Array.of(...SHADE_WEIGHTS.map((weight) => 1 - (weight * step) / SHADE_STEP_COUNT), 1),
);

export interface SpritePlacement<Name extends string> {
  name: Name;
  radiusM: number;
  /** In [0, 1); the default is random. */
  variant?: number;
  /** The default follows the light on the hill. */
  tint?: SkColor;
}

/** One candidate per cell of a jittered grid. */
export interface ScatterLayer<Name extends string> {
  passIndex: number;
  spacingM: number;
  /** The least distance from buildings and footpaths. */
  clearanceM: number;
  /** Skips cells without this biome before any other work. */
  biome?: Biome;
  /** Sprites are lit from the upper left, so they can turn only a little. In radians. */
  maxTurn?: number;
  /** chance and size are independent and uniform in [0, 1). */
  getPlacement(site: Site, chance: number, size: number): SpritePlacement<Name> | null;
}

export interface ScatterPass {
  zoomRange: ZoomRange;
  shadowOpacity: number;
}

/** The sprites of one level of detail. A pass is drawn for all tiles before the next pass. */
export interface ScatterLevel<Name extends string> {
  tileSizeM: number;
  /** How far a sprite and its shadow can extend beyond their tile. */
  reachM: number;
  passes: ScatterPass[];
  layers: ScatterLayer<Name>[];
}

/** light is 0.5 on level ground. variation is in [0, 1). */
function getShadeTint(light: number, variation: number): SkColor {
  return SHADE_TINTS[Math.round(clamp((0.54 - light) * 1.6 + variation * 0.14, 0, 1) * SHADE_STEP_COUNT)];
}

export function countCandidates({ tileSizeM, layers }: ScatterLevel<string>): number {
  return layers.reduce((sum, { spacingM }) => sum + (tileSizeM / spacingM) ** 2, 0);
}

/** Each candidate depends only on its grid cell, so tiles can be filled in any order and join without seams. */
export function scatterLayer<Name extends string>(
  sampler: SiteSampler,
  layer: ScatterLayer<Name>,
  bounds: IslandBounds,
): ScatterSprite<Name>[] {
  const { terrain } = sampler;
  const { spacingM, passIndex, maxTurn = 0 } = layer;
  const biomeLayer = layer.biome && terrain[layer.biome];
  const layerSeed = sampler.seed + Math.round(spacingM * 1e4);
  const firstColumn = Math.ceil(bounds.minX / spacingM);
  const endColumn = Math.ceil(bounds.maxX / spacingM);
  const endRow = Math.ceil(bounds.maxY / spacingM);
  const sprites: ScatterSprite<Name>[] = [];

  for (let row = Math.ceil(bounds.minY / spacingM); row < endRow; row++) {
    for (let column = firstColumn; column < endColumn; column++) {
      const cellIndex = getCellIndex(terrain, column * spacingM, row * spacingM);
      if (terrain.coast[cellIndex] < MIN_COAST_BYTE || (biomeLayer && biomeLayer[cellIndex] < MIN_BIOME_BYTE)) continue;

      const key = row * 40_009 + column;
      const x = (column + (row & 1) / 2 + (hashToFloat(key, layerSeed) - 0.75) * POSITION_JITTER) * spacingM;
      const y = (row + (hashToFloat(key, layerSeed + 1) - 0.5) * POSITION_JITTER) * spacingM;
      const site = sampler.sampleSite(x, y);
      const placement = layer.getPlacement(site, hashToFloat(key, layerSeed + 2), hashToFloat(key, layerSeed + 3));
      if (!placement || sampler.getClearanceM(x, y) < layer.clearanceM) continue;

      const rank = hashToFloat(key, layerSeed + 4);
      const variation = hashToFloat(key, layerSeed + 5);
      sprites.push({
        name: placement.name,
        x,
        y,
        radiusM: placement.radiusM,
        angle: (variation * 2 - 1) * maxTurn,
        variant: placement.variant ?? hashToFloat(key, layerSeed + 6),
        rank,
        tint: placement.tint ?? getShadeTint(site.light, variation),
        passIndex,
      });
    }
  }
  return sprites;
}
