import type { SkCanvas } from '@shopify/react-native-skia';

import type { ScatterSprite } from '../../../../types/islandMap';
import type { IslandPoint, Terrain } from '../../../../types/terrain';
import { smoothPolyline } from '../../../simulation/island/geometry';
import { getWaterClearanceM } from '../../../simulation/island/terrain/terrainGrid';
import { createTrailPath, getPathPoint } from '../../../simulation/island/trailPath';
import { hashToFloat } from '../../../simulation/random/hash';
import type { DrawingScope } from '../../common/drawingScope';
import { NO_TINT } from '../sprites/atlasBatch';
import type { MapSpriteName } from '../sprites/spriteCatalog';
import { OVERVIEW_PASS } from './mapLevels';

/** +x is the harbor's side of the lodge. */
type Planting = [name: MapSpriteName, x: number, y: number, radiusM: number, variant: number];

const GARDEN_PLANTS: Planting[] = [
  ['rock', 8.6, 11.6, 1.15, 0],
  ['rock', 9.8, 12.6, 0.6, 0.5],
  ['rock', -1.9, -15.4, 0.8, 0.9],
  ['fern', 7.5, 12.1, 0.75, 0.6],
  ['fern', -2.4, -5.1, 0.85, 0],
  ['shrub', 4.9, -3.9, 1.25, 0],
  ['shrub', 3.2, -4.4, 0.95, 0.4],
  ['shrub', -4.5, -4, 1, 0.4],
  ['shrub', 10.6, 11, 1.3, 0.4],
  ['blossomShrub', 5.8, -2.4, 0.95, 0],
  ['blossomShrub', 5.1, 4.9, 1.05, 0.8],
  ['blossomShrub', 3.3, 6, 0.8, 0.55],
  ['blossomShrub', 1.8, 6, 0.66, 0.8],
  ['blossomShrub', -1.55, 6, 0.66, 0.55],
  ['blossomShrub', -5.1, 4.9, 0.9, 0],
];
const GARDEN_TREES: Planting[] = [
  ['broadleaf', 0.3, -8.6, 2.7, 0.7],
  ['broadleaf', 13.4, -4, 3.5, 0.55],
  ['broadleaf', -13.2, -1.5, 3.6, 0.2],
];
const FENCE_COURSE: IslandPoint[] = [
  { x: 2, y: 9.9 },
  { x: 6.5, y: 9.6 },
  { x: 10, y: 8 },
  { x: 13, y: 6.4 },
];
const FENCE_POST_SPACING_M = 1.25;
const FENCE_RAIL_HEIGHTS_M = [0.22, 0.5];
const FENCE_POST_HEIGHT_M = 0.62;
const FOOTPATH_PATCH_SPACING_M = 0.3;
const FOOTPATH_PATCH_RADIUS_M = 1;

function resamplePolyline(points: IslandPoint[], spacingM: number): IslandPoint[] {
  const path = createTrailPath(points);
  const length = Math.floor(path.lengthM / spacingM) + 1;
  return Array.from({ length }, (_, index) => getPathPoint(path, index * spacingM, { x: 0, y: 0 }));
}

function createSprite([name, x, y, radiusM, variant]: Planting, passIndex: number): ScatterSprite<MapSpriteName> {
  return { name, x, y, radiusM, angle: 0, variant, rank: variant * 0.4, tint: NO_TINT, passIndex };
}

/** Returns the footpaths and the fixed planting around the lodge. */
export function createYardSprites(terrain: Terrain): ScatterSprite<MapSpriteName>[] {
  const { harborSide, footpaths } = terrain.landmarks;
  const createPlants = (plantings: Planting[], passIndex: number): ScatterSprite<MapSpriteName>[] =>
    plantings
      .map(([name, x, ...rest]) => createSprite([name, x * harborSide, ...rest], passIndex))
      .filter(({ x, y }) => getWaterClearanceM(terrain, x, y) > 1);
  const patches = footpaths
    .flatMap((path) => resamplePolyline(path, FOOTPATH_PATCH_SPACING_M))
    .map(({ x, y }, index) => ({
      ...createSprite(['footpath', x, y, FOOTPATH_PATCH_RADIUS_M, hashToFloat(index, 1)], OVERVIEW_PASS.footpaths),
      angle: index,
    }));
  return [
    ...patches,
    ...createPlants(GARDEN_PLANTS, OVERVIEW_PASS.shrubs),
    ...createPlants(GARDEN_TREES, OVERVIEW_PASS.smallTrees),
  ];
}

/** Draws in metres from the lodge. */
export function drawFence(canvas: SkCanvas, scope: DrawingScope, harborSide: number): void {
  const course = smoothPolyline(
    FENCE_COURSE.map(({ x, y }) => ({ x: x * harborSide, y })),
    2,
  );
  const posts = resamplePolyline(course, FENCE_POST_SPACING_M);
  /** A point at a height of 1 m appears at (leanX, leanY) from its foot. */
  function drawTimber(color: string, widthM: number, leanX: number, leanY: number): void {
    const getPoint = ({ x, y }: IslandPoint, heightM: number): string =>
      `${x + leanX * heightM},${y + leanY * heightM}`;
    const rails = FENCE_RAIL_HEIGHTS_M.map((heightM) => `M${posts.map((post) => getPoint(post, heightM)).join(' ')}`);
    const uprights = posts.map((post) => `M${getPoint(post, 0)} ${getPoint(post, FENCE_POST_HEIGHT_M)}`);
    canvas.drawPath(scope.parsePath(rails.join('')), scope.createPaint(color, { strokeWidth: widthM }));
    canvas.drawPath(scope.parsePath(uprights.join('')), scope.createPaint(color, { strokeWidth: widthM * 1.6 }));
  }

  drawTimber('#0F2F3C44', 0.1, 0.8, 0.8);
  drawTimber('#5E4028', 0.11, 0, -0.96);
  drawTimber('#D6B584', 0.055, -0.02, -1);
}
