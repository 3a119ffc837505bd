import type { IslandPoint } from '../../../../types/terrain';
import { getDistance, smoothstep } from '../../../math';
import {
  findBest,
  getDirection,
  getPerpendicular,
  getPointDistance,
  lerpPoint,
  offsetPoint,
  smoothPolyline,
  turnDirection,
} from '../geometry';
import { createTrailPath, getPathPoint } from '../trailPath';
import type { BiomeMap } from './biomes';
import {
  computeDiscField,
  computeField,
  getSmoothMaximum,
  sampleField,
  type Disc,
  type Field,
  type SlicedTask,
} from './field';
import type { IslandPlan } from './islandPlan';
import type { NoisePattern } from './noise';
import { findShorePoint, type GenerationContext, type Mainland } from './outline';
import { computeSignedDistance } from './signedDistance';
import { FRESH_WATER_RANGE_M } from './terrainGrid';

const STREAM_HALF_WIDTH_M = 1.25;
const STREAM_STEP_M = 0.8;
const STREAM_MEANDER_M = 4.5;
const MOUTH_SEARCH_TURNS = [-20, -1, 0, 1, 20];
const SPRING_RADIUS_M = 4.2;
const CHANNEL_REACH_M = 3;
/** No water lies this close to the lodge, which keeps the yard, the tube's mouth and the first nest sites dry. */
const YARD_RADIUS_M = 21;

/** The stream rises in a pond near the lodge, crosses the wetland and ends in the sea. */
function listStreamDiscs(mainland: Mainland, wetlandCenter: IslandPoint, meander: NoisePattern): Disc[] {
  const wetlandSide = wetlandCenter.x < 0 ? -1 : 1;
  const spring = { x: wetlandSide * 15, y: wetlandCenter.y < 0 ? -28 : 28 };
  const downstream = getDirection(spring, wetlandCenter);
  const mouths = MOUTH_SEARCH_TURNS.map((turn) => {
    const seaward = turnDirection(downstream, turn);
    return offsetPoint(findShorePoint(mainland.getLandValue, wetlandCenter, seaward), seaward, 8);
  });
  const mouth = findBest(mouths, (point) => -getPointDistance(point, wetlandCenter)) ?? mouths[0];
  const course = createTrailPath(
    smoothPolyline([spring, lerpPoint(spring, wetlandCenter, 0.5), wetlandCenter, mouth], 2),
  );
  const discs: Disc[] = [{ ...spring, radiusM: SPRING_RADIUS_M }];
  for (let distanceM = 0; distanceM < course.lengthM - STREAM_STEP_M; distanceM += STREAM_STEP_M) {
    const point = getPathPoint(course, distanceM, { x: 0, y: 0 });
    const direction = getDirection(point, getPathPoint(course, distanceM + 4, { x: 0, y: 0 }));
    const offsetM = meander(distanceM, 0) * STREAM_MEANDER_M * smoothstep(0, 8, distanceM);
    discs.push({ ...offsetPoint(point, getPerpendicular(direction, 1), offsetM), radiusM: STREAM_HALF_WIDTH_M });
  }
  return discs;
}

/** Returns the signed distance to the ponds, the lake and the stream, positive in the water. */
export function* computeFreshWater(
  { createNoise, gridSize }: GenerationContext,
  plan: IslandPlan,
  mainland: Mainland,
  { weights, wetlandCenter }: BiomeMap,
  coast: Field,
): SlicedTask<Field> {
  const streamDiscs = listStreamDiscs(mainland, wetlandCenter, createNoise(22, 1));
  const channels = yield* computeDiscField(gridSize, streamDiscs, CHANNEL_REACH_M);
  const pondNoise = createNoise(19, 1);
  const bankNoise = createNoise(8, 1);
  const water = yield* computeField(gridSize, (x, y, index) => {
    const coastM = coast.values[index];
    if (coastM < -4) return -FRESH_WATER_RANGE_M;
    const channel = channels.values[index];
    const wetland = sampleField(weights.wetland, x, y);
    if (wetland < 0.2 && channel <= -CHANNEL_REACH_M) return -FRESH_WATER_RANGE_M;
    const bank = bankNoise(x, y);
    const lakeDepth = plan.lakeRadiusM - getDistance(x, y, wetlandCenter.x, wetlandCenter.y);
    const lake = plan.lakeRadiusM > 0 ? 7 * smoothstep(-7, 5, lakeDepth) : 0;
    const ponds =
      (pondNoise(x, y * 1.2) + bank * 0.24 - 0.1) * 6.5 +
      lake -
      9 * smoothstep(0.8, 0.25, wetland) -
      12 * smoothstep(9, 2, coastM);
    const value = getSmoothMaximum(ponds, channel + bank * 0.25, 1.5);
    return Math.min(value, getDistance(0, 0, x, y) - YARD_RADIUS_M);
  });
  return yield* computeSignedDistance(water, FRESH_WATER_RANGE_M);
}
