import type { RandomStream } from '../../../../types/simulation';
import type { IslandPoint } from '../../../../types/terrain';
import { getDistance, lerp, smoothstep } from '../../../math';
import { nextChance, nextInRange, pickItem } from '../../random/randomStream';
import { getPerpendicular, getPointDistance, offsetPoint, turnDirection } from '../geometry';
import {
  computeDiscField,
  computeField,
  getSmoothMaximum,
  sampleField,
  type Disc,
  type Field,
  type SlicedTask,
} from './field';
import { getArmTip, type ArmNode, type IslandPlan } from './islandPlan';
import type { NoiseFactory } from './noise';
import { computeSignedDistance } from './signedDistance';
import { COAST_RANGE_M } from './terrainGrid';

export interface GenerationContext {
  random: RandomStream;
  createNoise: NoiseFactory;
  gridSize: number;
  /** The size of the grid for fields that vary slowly. */
  coarseGridSize: number;
}

/** The mainland before its shore is roughened. */
export interface Mainland {
  /** Approximates the signed distance to the shore, positive on land. */
  getLandValue(x: number, y: number): number;
  harbor: Disc;
  harborSide: 1 | -1;
}

export interface Outline {
  coast: Field;
  /** The signed distance to the sand spit. */
  spit: Field;
}

const LODGE_LAND_RADIUS_M = 31;
const WARP_AMPLITUDE_M = 10;
/** Beyond this distance from the shore, noise cannot turn land into sea or sea into land. */
const SHORE_BAND_M = 12;
const SPIT_REACH_M = 9;
const SPIT_STEP_M = 2;
const SPIT_LIMIT: IslandPoint = { x: 116, y: 149 };
const ISLET_COUNT = 12;
const LARGE_ISLET_COUNT = 2;
const ISLET_REACH_M = 6;

/** Unites the plan's discs, adds headlands, subtracts coves and the harbour, and warps the result. */
export function* createMainland({ random, createNoise }: GenerationContext, plan: IslandPlan): SlicedTask<Mainland> {
  const discs: Disc[] = plan.arms.flat().map(({ x, y, radiusM }) => ({ x, y, radiusM }));
  const coves: Disc[] = [];
  const warpX = createNoise(70, 2);
  const warpY = createNoise(70, 2);
  const getLandValue = (x: number, y: number): number => {
    const warpedX = x + warpX(x, y) * WARP_AMPLITUDE_M;
    const warpedY = y + warpY(x, y) * WARP_AMPLITUDE_M;
    let value = getDiscUnionValue(discs, warpedX, warpedY, 10);
    const coveValue = getDiscUnionValue(coves, (x + warpedX) / 2, (y + warpedY) / 2, 1);
    value = -getSmoothMaximum(-value, coveValue, 7);
    return getSmoothMaximum(value, LODGE_LAND_RADIUS_M - getDistance(0, 0, x, y * 0.85), 8);
  };
  const createShoreDisc = (start: IslandPoint, direction: IslandPoint, radiusM: number, insetRatio: number): Disc => ({
    ...offsetPoint(findShorePoint(getLandValue, start, direction), direction, -radiusM * insetRatio),
    radiusM,
  });
  const createFlankDisc = (node: ArmNode, radiusM: number, insetRatio: number): Disc => {
    const side = nextChance(random, 0.5) ? 1 : -1;
    const direction = turnDirection(getPerpendicular(node.direction, side), nextInRange(random, -0.4, 0.4));
    return createShoreDisc(node, direction, Math.min(radiusM, node.radiusM * 0.42), insetRatio);
  };

  for (const arm of plan.arms) {
    for (const node of arm.slice(0, -1)) {
      if (nextChance(random, 0.6)) discs.push(createFlankDisc(node, nextInRange(random, 8, 16), 0.15));
      if (nextChance(random, 0.6)) coves.push(createFlankDisc(node, nextInRange(random, 8, 22), 0.5));
    }
    yield;
  }
  const lodge = { x: 0, y: 0 };
  const getShoreDistanceM = (side: number): number =>
    Math.abs(findShorePoint(getLandValue, lodge, { x: side, y: 0 }).x);
  const harborSide = getShoreDistanceM(1) < getShoreDistanceM(-1) ? 1 : -1;
  const harbor = createShoreDisc({ x: 0, y: 6 }, { x: harborSide, y: 0 }, nextInRange(random, 15, 20), 0.5);
  coves.push(harbor);
  return { getLandValue, harbor, harborSide };
}

function getDiscUnionValue(discs: readonly Disc[], x: number, y: number, blendM: number): number {
  let value = -1000;
  for (let index = 0; index < discs.length; index++) {
    const disc = discs[index];
    const squaredDistance = (x - disc.x) * (x - disc.x) + (y - disc.y) * (y - disc.y);
    const reachM = disc.radiusM - value + blendM;
    if (reachM > 0 && squaredDistance < reachM * reachM) {
      value = getSmoothMaximum(value, disc.radiusM - Math.sqrt(squaredDistance), blendM);
    }
  }
  return value;
}

/** Walks from start in direction until getLandValue is no longer positive. */
export function findShorePoint(
  getLandValue: (x: number, y: number) => number,
  start: IslandPoint,
  direction: IslandPoint,
): IslandPoint {
  let point = start;
  for (let value = getLandValue(point.x, point.y); value > 0; value = getLandValue(point.x, point.y)) {
    point = offsetPoint(point, direction, Math.max(0.5, value * 0.6));
  }
  return point;
}

/** A tapering chain of discs that leaves the tip of the dunes' arm and curls into a hook. */
function createSpitDiscs(random: RandomStream, mainland: Mainland, tip: ArmNode): Disc[] {
  const side = nextChance(random, 0.5) ? 1 : -1;
  const root = findShorePoint(mainland.getLandValue, tip, turnDirection(tip.direction, -side * 1.5));
  let direction = turnDirection(tip.direction, side * 0.15);
  let point = offsetPoint(offsetPoint(root, direction, -10), getPerpendicular(direction, side), 7);
  const curvature = nextInRange(random, 0.011, 0.018);
  const lengthM = nextInRange(random, 58, 86);
  const discs: Disc[] = [];
  for (let distanceM = 0; distanceM < lengthM; distanceM += SPIT_STEP_M) {
    const ratio = distanceM / lengthM;
    const knobM = 2 * smoothstep(0.78, 0.92, ratio);
    discs.push({ ...point, radiusM: 2.6 + 9 * (1 - ratio) * (1 - ratio) + knobM });
    const ahead = offsetPoint(point, direction, 14);
    const isNearLimit = Math.abs(ahead.x) > SPIT_LIMIT.x || Math.abs(ahead.y) > SPIT_LIMIT.y;
    const turnPerMeter = curvature + 0.05 * ratio * ratio * ratio * ratio + (isNearLimit ? 0.04 : 0);
    direction = turnDirection(direction, side * turnPerMeter * SPIT_STEP_M);
    point = offsetPoint(point, direction, SPIT_STEP_M);
  }
  return discs;
}

function createIslet(random: RandomStream, mainland: Mainland, plan: IslandPlan, isLarge: boolean): Disc {
  const node = pickItem(random, pickItem(random, plan.arms.slice(1)).slice(-2));
  const direction = turnDirection(node.direction, nextInRange(random, -3, 3));
  const radiusM = isLarge ? nextInRange(random, 4.5, 8) : nextInRange(random, 1, 2.6);
  const shore = findShorePoint(mainland.getLandValue, node, direction);
  return { ...offsetPoint(shore, direction, radiusM + nextInRange(random, 4, 12)), radiusM };
}

/** Roughens the mainland's shore and adds the spit and the islets. */
export function* computeOutline(context: GenerationContext, plan: IslandPlan, mainland: Mainland): SlicedTask<Outline> {
  const { random, createNoise, gridSize, coarseGridSize } = context;
  const dunesTip = getArmTip(plan.arms[0]);
  const spit = yield* computeDiscField(gridSize, createSpitDiscs(random, mainland, dunesTip), SPIT_REACH_M);
  const isletDiscs: Disc[] = [];
  for (let index = 0; index < ISLET_COUNT; index++) {
    const islet = createIslet(random, mainland, plan, index < LARGE_ISLET_COUNT);
    if (Math.abs(islet.y) + islet.radiusM < SPIT_LIMIT.y + 4) isletDiscs.push(islet);
    yield;
  }
  const islets = yield* computeDiscField(gridSize, isletDiscs, ISLET_REACH_M);
  const smoothLand = yield* computeField(coarseGridSize, (x, y) =>
    Math.abs(x) > SPIT_LIMIT.x + SHORE_BAND_M ? -COAST_RANGE_M : mainland.getLandValue(x, y),
  );

  const shoreNoise = createNoise(27, 4);
  const spitNoise = createNoise(17, 1);
  const isletNoise = createNoise(8, 2);
  const land = yield* computeField(gridSize, (x, y, index) => {
    let value = sampleField(smoothLand, x, y);
    if (value > SHORE_BAND_M) return value;
    if (value > -SHORE_BAND_M) {
      const roughnessM = lerp(1.7, 6.2, smoothstep(30, 170, getPointDistance({ x, y }, dunesTip)));
      value += shoreNoise(x, y) * roughnessM;
    }
    const spitValue = spit.values[index];
    if (spitValue > -SPIT_REACH_M) value = getSmoothMaximum(value, spitValue + spitNoise(x, y) * 0.9, 7);
    const isletValue = islets.values[index];
    return isletValue > -ISLET_REACH_M ? Math.max(value, isletValue + isletNoise(x, y) * 1.4) : value;
  });
  return { coast: yield* computeSignedDistance(land, COAST_RANGE_M), spit };
}
