import type { SkCanvas } from '@shopify/react-native-skia';

import type { FarmNest } from '../../../types/farmNest';
import { lerp, smoothstep } from '../../math';
import { FARM_WIDTH_MM } from '../../simulation/farm/farmGeometry';
import { getGroundY, getSurfaceY } from '../../simulation/farm/nest/surface';
import { hashToFloat } from '../../simulation/random/hash';
import type { SceneryName } from './sceneryLayout';
import type { SceneryPainter } from './sceneryPainter';

export interface Vegetation {
  /** From 0 to 1. */
  mossCover: number;
  grassCover: number;
  /** The center of a stretch that stays bare, such as the feeder's. */
  clearingX: number | null;
  /** How far the plants continue beyond each side of the glass, in glass widths. */
  repeatCount: number;
  tint?: string;
}

/** A plant's position, sprite, full scale, and the grass cover at which it sprouts. The farm starts with those below 0. */
type PlantSite = [x: number, name: SceneryName, scale: number, minCover: number];

const PLANT_SITES: PlantSite[] = [
  [9, 'seededGrass', 1, 0.12],
  [200, 'seededGrass', 0.74, 0.25],
  [23, 'seededGrass', 0.7, 0.45],
  [292, 'tallGrass', 0.72, -0.14],
  [250, 'tallGrass', 0.62, -0.11],
  [50, 'tallGrass', 0.62, 0.3],
  [14, 'tallGrass', 0.9, -0.15],
  [104, 'tallGrass', 0.55, 0.6],
  [34, 'shortGrass', 1, -0.12],
  [178, 'shortGrass', 0.75, 0.5],
  [211, 'shortGrass', 1, -0.1],
  [226, 'shortGrass', 0.9, 0],
  [274, 'shortGrass', 0.85, 0.15],
  [42, 'clover', 1, 0.4],
  [188, 'clover', 0.8, 0.55],
  [217, 'clover', 0.9, 0.35],
  [260, 'clover', 0.85, 0.5],
];

const ROOT_SITES: [x: number, name: SceneryName][] = [
  [9, 'longRoot'],
  [24, 'forkedRoot'],
  [50, 'shortRoot'],
  [102, 'shortRoot'],
  [180, 'shortRoot'],
  [201, 'forkedRoot'],
  [228, 'shortRoot'],
  [250, 'shortRoot'],
  [290, 'longRoot'],
];

const MOSS_SITE_COUNT = 36;
const CLEARING_RADIUS_MM = 15;
/** The cover over which one plant grows from a sprout to its full size. */
const GROWTH_COVER_SPAN = 0.3;

/** Returns 1 on open ground, falling to 0 where the mound has buried it. */
function getExposure(nest: FarmNest, x: number): number {
  if (x < 0 || x > FARM_WIDTH_MM) return 1;
  const isAtEntrance = Math.abs(x - nest.mound.x) < CLEARING_RADIUS_MM;
  return isAtEntrance ? 0 : smoothstep(6, 1, getGroundY(nest, x) - getSurfaceY(nest, x));
}

export function drawRoots(
  canvas: SkCanvas,
  drawScenery: SceneryPainter,
  nest: FarmNest,
  { grassCover }: Vegetation,
): void {
  const scale = lerp(0.55, 1, grassCover);
  ROOT_SITES.forEach(([x, name], index) =>
    drawScenery(canvas, name, {
      x,
      y: getGroundY(nest, x) + 2,
      scale,
      isMirrored: index % 2 === 1,
      opacity: 0.6 + grassCover * 0.2,
    }),
  );
}

export function drawPlants(
  canvas: SkCanvas,
  drawScenery: SceneryPainter,
  nest: FarmNest,
  vegetation: Vegetation,
): void {
  const { mossCover, grassCover, clearingX, repeatCount, tint } = vegetation;
  const getGrowth = (x: number, cover: number, minCover: number): number => {
    if (clearingX !== null && Math.abs(x - clearingX) < CLEARING_RADIUS_MM + 4) return 0;
    return Math.sqrt(smoothstep(minCover, minCover + GROWTH_COVER_SPAN, cover)) * getExposure(nest, x);
  };
  for (let repeat = -repeatCount; repeat <= repeatCount; repeat++) {
    PLANT_SITES.forEach(([siteX, name, fullScale, minCover], index) => {
      const x = siteX + repeat * FARM_WIDTH_MM;
      const scale = fullScale * getGrowth(x, grassCover, minCover);
      drawScenery(canvas, name, { x, y: getSurfaceY(nest, x), scale, isMirrored: index % 2 === 1, tint });
    });
  }
  for (let index = -repeatCount * MOSS_SITE_COUNT; index < (repeatCount + 1) * MOSS_SITE_COUNT; index++) {
    const x = (index + hashToFloat(index, 1) * 0.6) * (FARM_WIDTH_MM / MOSS_SITE_COUNT);
    // Moss starts on the damp side, under the mister, and spreads from there.
    const minCover = hashToFloat(index, 2) * 0.35 + (1 - x / FARM_WIDTH_MM) * 0.25 - 0.06;
    const scale = lerp(0.7, 1.35, hashToFloat(index, 3)) * getGrowth(x, mossCover, Math.max(0, minCover));
    const name = hashToFloat(index, 4) < 0.5 ? 'roundMoss' : 'flatMoss';
    drawScenery(canvas, name, { x, y: getSurfaceY(nest, x) + scale, scale, isMirrored: index % 3 === 0, tint });
  }
}
