import type { FarmNest, PathPoint, Shaft } from '../../../../types/farmNest';
import { clamp, getDistance, lerp, roundTo } from '../../math';
import { hashToFloat, sampleValueNoise } from '../../random/hash';
import { nextIndex, nextInRange } from '../../random/randomStream';
import { FARM_WIDTH_MM } from '../farmGeometry';

const NODE_SPACING_MM = 10;
const RADIUS_VARIATION = 0.2;
const MAIN_SHAFT_RADIUS_RATIO = 1.2;
const SIDE_TUNNEL_RADIUS_RATIO = 0.92;
/** The depth over which a shaft covers half of its sideways offset. */
const FAN_DEPTH_MM = 34;
const EDGE_MARGIN_MM = 14;

/** The final extent of a room, existing or proposed. */
export interface RoomPlan {
  x: number;
  floorY: number;
  plannedWidthMm: number;
  plannedHeightMm: number;
}

/** Returns the position in the main shaft of the node at which a side shaft leaves it. */
export function getForkIndex(shaftIndex: number): number {
  return 1 + ((shaftIndex + 1) % 2);
}

function createPoint(x: number, y: number, radiusMm: number): PathPoint {
  return { x: roundTo(x, 10), y: roundTo(y, 10), radiusMm: roundTo(radiusMm, 100) };
}

/** Returns the line that a shaft follows as it is dug, from origin down. Index 0 is origin itself. */
export function traceShaft(nest: FarmNest, shaft: Shaft, origin: PathPoint): PathPoint[] {
  const { meanderMm, tunnelRadiusMm } = nest.architecture;
  const shaftIndex = nest.shafts.indexOf(shaft);
  const seed = nest.shapeSeed + 10 + shaftIndex * 2;
  const radiusMm = tunnelRadiusMm * (shaftIndex === 0 ? MAIN_SHAFT_RADIUS_RATIO : 1);
  const points = [origin];
  for (let depthMm = 0; origin.y + depthMm < shaft.endY;) {
    const slope = (1.15 * shaft.offsetMm * FAN_DEPTH_MM) / ((depthMm + FAN_DEPTH_MM) * (depthMm + FAN_DEPTH_MM));
    depthMm += NODE_SPACING_MM / Math.sqrt(1 + slope * slope);
    const fanMm = (1.15 * shaft.offsetMm * depthMm) / (depthMm + FAN_DEPTH_MM);
    const lengthMm = points.length * NODE_SPACING_MM;
    const meander = sampleValueNoise(lengthMm / 38, seed) * 0.8 + sampleValueNoise(lengthMm / 16, seed + 1) * 0.6;
    // The meander is at right angles to the line, and weaker where the line is nearly level.
    const sidewaysMm = (meander * meanderMm * Math.min(1, lengthMm / 35)) / (1 + slope * slope);
    const x = origin.x + fanMm + sidewaysMm;
    const radiusRatio = 1 + (hashToFloat(points.length, seed) * 2 - 1) * RADIUS_VARIATION;
    points.push(
      createPoint(
        clamp(x, EDGE_MARGIN_MM, FARM_WIDTH_MM - EDGE_MARGIN_MM),
        origin.y + depthMm - sidewaysMm * slope,
        radiusMm * radiusRatio,
      ),
    );
  }
  return points;
}

/** Returns the point at x on the walkway along a room's floor. */
export function getWalkwayPoint(nest: FarmNest, room: RoomPlan, x: number): PathPoint {
  const radiusMm = Math.min(nest.architecture.tunnelRadiusMm * SIDE_TUNNEL_RADIUS_RATIO, room.plannedHeightMm * 0.36);
  return createPoint(x, room.floorY - radiusMm - 0.4, radiusMm);
}

/** Returns the points after from, up to and including to, along a room's floor. */
export function traceWalkway(from: PathPoint, to: PathPoint): PathPoint[] {
  const count = Math.ceil(Math.abs(to.x - from.x) / (2 * NODE_SPACING_MM));
  return Array.from({ length: count }, (_, index) =>
    createPoint(lerp(from.x, to.x, (index + 1) / count), to.y, to.radiusMm),
  );
}

/** Returns the points after from, up to and including to, along a winding line that bows sideways by bowRatio. */
export function traceTunnel(nest: FarmNest, from: PathPoint, to: PathPoint, bowRatio: number): PathPoint[] {
  const { random, architecture } = nest;
  const lengthMm = getDistance(from.x, from.y, to.x, to.y);
  const count = Math.max(1, Math.round((lengthMm * 1.5) / NODE_SPACING_MM));
  const seed = nextIndex(random, 100000);
  const points: PathPoint[] = [];
  for (let index = 1; index < count; index++) {
    const ratio = index / count;
    const envelope = 4 * ratio * (1 - ratio);
    const meanderMm =
      sampleValueNoise((ratio * lengthMm) / 11, seed) * Math.min(lengthMm / 6, architecture.meanderMm * 0.55);
    const sideways = envelope * bowRatio + (Math.sqrt(envelope) * meanderMm) / lengthMm;
    const radiusRatio = SIDE_TUNNEL_RADIUS_RATIO * nextInRange(random, 1 - RADIUS_VARIATION, 1 + RADIUS_VARIATION);
    points.push(
      createPoint(
        lerp(from.x, to.x, ratio) + (to.y - from.y) * sideways,
        lerp(from.y, to.y, ratio) - (to.x - from.x) * sideways,
        architecture.tunnelRadiusMm * radiusRatio,
      ),
    );
  }
  points.push(to);
  return points;
}

/** The points at which tunnels meet a room lie this far from its centre, in widths. */
const DOOR_OFFSET_RATIO = 0.43;

/** Returns the x within the room's doors that is nearest to x. */
export function clampToDoors(room: RoomPlan, x: number): number {
  const reachMm = room.plannedWidthMm * DOOR_OFFSET_RATIO;
  return clamp(x, room.x - reachMm, room.x + reachMm);
}

/** Returns the points after the centre of source, up to and including the centre of target. */
export function traceRoomLink(nest: FarmNest, source: RoomPlan, target: RoomPlan): PathPoint[] {
  const side = target.x > source.x ? 1 : -1;
  const sourceDoorX = clampToDoors(source, side * Infinity);
  const targetDoorX = clampToDoors(target, -side * Infinity);
  const isStacked = (sourceDoorX - targetDoorX) * side > 0;
  // Stacked rooms are joined where they overlap, and the passage leans a little.
  const stackedX = lerp(sourceDoorX, targetDoorX, nextInRange(nest.random, 0, 1));
  const exit = getWalkwayPoint(nest, source, isStacked ? clampToDoors(source, stackedX) : sourceDoorX);
  const leanMm = nextInRange(nest.random, -1, 1) * nest.architecture.meanderMm;
  const entry = getWalkwayPoint(nest, target, isStacked ? clampToDoors(target, stackedX + leanMm) : targetDoorX);
  const bowRatio = nextInRange(nest.random, -0.02, 0.02) * nest.architecture.meanderMm;
  return [
    ...traceWalkway(getWalkwayPoint(nest, source, source.x), exit),
    ...traceTunnel(nest, exit, entry, bowRatio),
    ...traceWalkway(entry, getWalkwayPoint(nest, target, target.x)),
  ];
}
