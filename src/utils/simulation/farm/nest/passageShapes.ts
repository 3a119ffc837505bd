import type { FarmNest, PathPoint, Shaft } from '../../../../types/farmNest';
import { clamp, getDistance, lerp, roundTo } from '../../../math';
import { hashToFloat, sampleValueNoise } from '../../random/hash';
import { nextFloat, nextIndex, nextInRange } from '../../random/randomStream';
import { FARM_WIDTH_MM } from '../farmGeometry';

const NODE_SPACING_MM = 8.5;
const RADIUS_VARIATION = 0.2;
const MAIN_SHAFT_RADIUS_RATIO = 1.2;
const SIDE_TUNNEL_RADIUS_RATIO = 0.92;
/** The depth over which a shaft covers half of its sideways offset. */
const FAN_DEPTH_MM = 34;
/** A passage changes direction about this often. */
const BEND_LENGTH_MM = 23;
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

/** Noise in [-1, 1] that changes sign about once per unit of position, so that a line bends left and right in turn. */
function sampleBends(position: number, seed: number): number {
  const warped = position + 1 + hashToFloat(seed, 0) * 2 + sampleValueNoise(position / 1.7, seed) * 0.45;
  const bend = Math.floor(warped);
  const fraction = warped - bend;
  return (bend % 2 === 0 ? 4 : -4) * fraction * (1 - fraction) * lerp(0.45, 1, hashToFloat(seed, bend));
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
    const meander =
      sampleValueNoise(lengthMm / 45, seed) * 0.7 + sampleBends(lengthMm / BEND_LENGTH_MM, seed + 1) * 0.6;
    // The meander is at right angles to the line, and weaker where the line is nearly level.
    const sidewaysMm = (meander * meanderMm * Math.min(1, lengthMm / 20)) / (1 + slope * slope);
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
  const count = Math.ceil(Math.abs(to.x - from.x) / (3 * NODE_SPACING_MM));
  return Array.from({ length: count }, (_, index) =>
    createPoint(lerp(from.x, to.x, (index + 1) / count), to.y, to.radiusMm),
  );
}

/** Returns the points after from, up to and including to, along a winding line that bows sideways by bowRatio. */
export function traceTunnel(nest: FarmNest, from: PathPoint, to: PathPoint, bowRatio: number): PathPoint[] {
  const { random, architecture } = nest;
  const lengthMm = getDistance(from.x, from.y, to.x, to.y);
  const count = Math.max(1, Math.round((lengthMm * 1.3) / NODE_SPACING_MM));
  const seed = nextIndex(random, 100000);
  const points: PathPoint[] = [];
  for (let index = 1; index < count; index++) {
    const ratio = index / count;
    const envelope = 4 * ratio * (1 - ratio);
    const meanderMm =
      sampleBends((ratio * lengthMm) / (BEND_LENGTH_MM * 0.7), seed) *
      Math.min(lengthMm / 8, architecture.meanderMm * 0.35);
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
export const DOOR_OFFSET_RATIO = 0.43;

/** Returns the x within the room's doors that is nearest to x. */
export function clampToDoors(room: RoomPlan, x: number): number {
  const reachMm = room.plannedWidthMm * DOOR_OFFSET_RATIO;
  return clamp(x, room.x - reachMm, room.x + reachMm);
}

/**
 * Returns the x at which a link meets the upper and the lower room. In soil it leaves the upper room by one end, so
 * that the floor stays whole; in a log it may pierce the floor.
 */
function chooseLinkEnds(nest: FarmNest, upper: RoomPlan, lower: RoomPlan): [upperX: number, lowerX: number] {
  const side = lower.x > upper.x ? 1 : -1;
  const upperDoorX = clampToDoors(upper, side * Infinity);
  const lowerDoorX = clampToDoors(lower, -side * Infinity);
  if ((upperDoorX - lowerDoorX) * side <= 0) return [upperDoorX, lowerDoorX];
  const upperX = nest.log ? clampToDoors(upper, lerp(upperDoorX, lowerDoorX, nextFloat(nest.random))) : upperDoorX;
  return [upperX, clampToDoors(lower, upperX + nextInRange(nest.random, -1, 1) * nest.architecture.meanderMm)];
}

/** Returns the points after the centre of source, up to and including the centre of target. */
export function traceRoomLink(nest: FarmNest, source: RoomPlan, target: RoomPlan): PathPoint[] {
  const isDescending = target.floorY > source.floorY;
  const [upperX, lowerX] = isDescending ? chooseLinkEnds(nest, source, target) : chooseLinkEnds(nest, target, source);
  const exit = getWalkwayPoint(nest, source, isDescending ? upperX : lowerX);
  const entry = getWalkwayPoint(nest, target, isDescending ? lowerX : upperX);
  // The link bows away from the upper room.
  const outwards = Math.sign(upperX - (isDescending ? source.x : target.x)) * (isDescending ? 1 : -1);
  const bowRatio = outwards * nextInRange(nest.random, -0.004, 0.018) * nest.architecture.meanderMm;
  return [
    ...traceWalkway(getWalkwayPoint(nest, source, source.x), exit),
    ...traceTunnel(nest, exit, entry, bowRatio),
    ...traceWalkway(entry, getWalkwayPoint(nest, target, target.x)),
  ];
}
