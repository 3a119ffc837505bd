import type { RandomStream } from '../../../types/simulation';
import type { IslandPoint, Terrain } from '../../../types/terrain';
import { sampleValueNoise } from '../random/hash';
import { nextInRange } from '../random/randomStream';
import {
  getDirection,
  getPerpendicular,
  getPointDistance,
  lerpPoint,
  offsetPoint,
  smoothPolyline,
  turnDirection,
} from './geometry';
import { getBuildingClearanceM } from './terrain/landmarks';
import { getCellIndex, getWaterClearanceM, isDryCell } from './terrain/terrainGrid';

const STEP_M = 1.2;
const LOOK_AHEAD_M = 2.4;
/** Steering starts at this distance from an obstacle. */
const STEERING_CLEARANCE_M = 1.8;
const MIN_CLEARANCE_M = 0.5;
const MAX_DETOUR_RATIO = 1.7;
const MEANDER_TURN = 0.6;
const MEANDER_WAVELENGTH_M = 5;
/** The tangents of the turns that one step can make. */
const TURNS = [0, -0.22, 0.22, -0.5, 0.5, -0.9, 0.9];

/** Returns the distance to the nearest water or building; negative inside one. */
export function getObstacleClearanceM(terrain: Terrain, { x, y }: IslandPoint): number {
  return Math.min(getWaterClearanceM(terrain, x, y), getBuildingClearanceM(terrain.landmarks, x, y));
}

/** Returns the direction that best trades progress along preferred against the obstacles ahead. */
function chooseDirection(
  terrain: Terrain,
  point: IslandPoint,
  direction: IslandPoint,
  preferred: IslandPoint,
): IslandPoint {
  const isOpenGround = getObstacleClearanceM(terrain, point) > LOOK_AHEAD_M + STEERING_CLEARANCE_M;
  let bestDirection = direction;
  let bestScore = -Infinity;
  for (const turn of TURNS) {
    const candidate = turnDirection(direction, turn);
    let score = 2 * (candidate.x * preferred.x + candidate.y * preferred.y);
    if (!isOpenGround && score > bestScore) {
      const clearanceM = getObstacleClearanceM(terrain, offsetPoint(point, candidate, LOOK_AHEAD_M));
      score -= Math.max(0, STEERING_CLEARANCE_M - clearanceM);
    }
    if (score > bestScore) {
      bestDirection = candidate;
      bestScore = score;
    }
  }
  return bestDirection;
}

/** Returns a meandering route that steers around water and buildings, or null if there is no short one. */
export function findRoute(
  terrain: Terrain,
  random: RandomStream,
  start: IslandPoint,
  end: IslandPoint,
): IslandPoint[] | null {
  const meanderSeed = random.next();
  const maxStepCount = (getPointDistance(start, end) * MAX_DETOUR_RATIO) / STEP_M + 2;
  const points: IslandPoint[] = [{ x: start.x, y: start.y }];
  let point = points[0];
  let direction = getDirection(start, end);
  for (let remainingM = getPointDistance(start, end); remainingM > 1.4 * STEP_M;) {
    if (points.length > maxStepCount) return null;
    const meander = sampleValueNoise((points.length * STEP_M) / MEANDER_WAVELENGTH_M, meanderSeed);
    const preferred = turnDirection(getDirection(point, end), meander * MEANDER_TURN * Math.min(1, remainingM / 6));
    direction = chooseDirection(terrain, point, direction, preferred);
    point = offsetPoint(point, direction, STEP_M);
    if (getObstacleClearanceM(terrain, point) < MIN_CLEARANCE_M) return null;
    points.push(point);
    remainingM = getPointDistance(point, end);
  }
  return smoothPolyline([...points, { x: end.x, y: end.y }], 1);
}

/** Returns a gentle curve between two points that are a few metres apart on open ground. */
export function createShortRoute(random: RandomStream, start: IslandPoint, end: IslandPoint): IslandPoint[] {
  const sideways = getPerpendicular(getDirection(start, end), 1);
  const maxBendM = getPointDistance(start, end) * 0.18;
  const bends = [1 / 3, 2 / 3].map((ratio) =>
    offsetPoint(lerpPoint(start, end, ratio), sideways, nextInRange(random, -maxBendM, maxBendM)),
  );
  return smoothPolyline([start, ...bends, end], 2);
}

/** Returns 1 for each dry cell that an ant can walk to from start, and 0 for every other cell. */
export function findReachableCells(terrain: Terrain, start: IslandPoint): Uint8Array {
  const reached = new Uint8Array(terrain.coast.length);
  const pendingCells: number[] = [];
  const visit = (cellIndex: number): void => {
    if (reached[cellIndex] !== 0 || !isDryCell(terrain, cellIndex)) return;
    reached[cellIndex] = 1;
    pendingCells.push(cellIndex);
  };
  visit(getCellIndex(terrain, start.x, start.y));
  for (let cellIndex = pendingCells.pop(); cellIndex !== undefined; cellIndex = pendingCells.pop()) {
    visit(cellIndex - 1);
    visit(cellIndex + 1);
    visit(cellIndex - terrain.gridSize);
    visit(cellIndex + terrain.gridSize);
  }
  return reached;
}
