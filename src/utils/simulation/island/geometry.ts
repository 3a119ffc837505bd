import type { RandomStream } from '../../../types/simulation';
import type { IslandBounds, IslandPoint } from '../../../types/terrain';
import { getDistance, lerp } from '../../math';
import { nextInRange } from '../random/randomStream';

// Directions are unit vectors instead of angles, because engines round trigonometric functions differently.

export const MILLIMETERS_PER_METER = 1000;

export function getPointDistance(from: IslandPoint, to: IslandPoint): number {
  return getDistance(from.x, from.y, to.x, to.y);
}

/** Returns the unit vector along (x, y), or +x for a zero vector. */
export function normalizeVector(x: number, y: number): IslandPoint {
  const length = Math.sqrt(x * x + y * y);
  return length === 0 ? { x: 1, y: 0 } : { x: x / length, y: y / length };
}

export function getDirection(from: IslandPoint, to: IslandPoint): IslandPoint {
  return normalizeVector(to.x - from.x, to.y - from.y);
}

/** Rotates direction clockwise by the angle whose tangent is turn. */
export function turnDirection(direction: IslandPoint, turn: number): IslandPoint {
  return normalizeVector(direction.x - direction.y * turn, direction.y + direction.x * turn);
}

/** Returns the direction at a right angle to direction: clockwise for side 1, anticlockwise for side -1. */
export function getPerpendicular(direction: IslandPoint, side: number): IslandPoint {
  return { x: -direction.y * side, y: direction.x * side };
}

export function offsetPoint(origin: IslandPoint, direction: IslandPoint, distanceM: number): IslandPoint {
  return { x: origin.x + direction.x * distanceM, y: origin.y + direction.y * distanceM };
}

export function lerpPoint(start: IslandPoint, end: IslandPoint, ratio: number): IslandPoint {
  return { x: lerp(start.x, end.x, ratio), y: lerp(start.y, end.y, ratio) };
}

export function roundToMillimeter(valueM: number): number {
  // Adding 0 turns -0 into 0, which JSON cannot tell apart.
  return Math.round(valueM * MILLIMETERS_PER_METER) / MILLIMETERS_PER_METER + 0;
}

export function roundPoint(point: IslandPoint): IslandPoint {
  return { x: roundToMillimeter(point.x), y: roundToMillimeter(point.y) };
}

/** Returns a point in a random direction from center, between minDistanceM and maxDistanceM away. */
export function nextPointNear(
  random: RandomStream,
  center: IslandPoint,
  minDistanceM: number,
  maxDistanceM: number,
): IslandPoint {
  for (;;) {
    const x = nextInRange(random, -1, 1);
    const y = nextInRange(random, -1, 1);
    const squaredLength = x * x + y * y;
    // Rejecting the corners of the square makes every direction equally likely.
    if (squaredLength > 1 || squaredLength === 0) continue;
    const scale = nextInRange(random, minDistanceM, maxDistanceM) / Math.sqrt(squaredLength);
    return { x: roundToMillimeter(center.x + x * scale), y: roundToMillimeter(center.y + y * scale) };
  }
}

/** Chaikin corner cutting, which preserves both end points. */
export function smoothPolyline(points: IslandPoint[], passCount: number): IslandPoint[] {
  if (passCount === 0) return points;
  const innerPoints = points
    .slice(1)
    .flatMap((point, index) => [lerpPoint(points[index], point, 0.25), lerpPoint(points[index], point, 0.75)]);
  return smoothPolyline([points[0], ...innerPoints, points[points.length - 1]], passCount - 1);
}

export function getBounds(points: readonly IslandPoint[]): IslandBounds {
  const xs = points.map((point) => point.x);
  const ys = points.map((point) => point.y);
  return { minX: Math.min(...xs), minY: Math.min(...ys), maxX: Math.max(...xs), maxY: Math.max(...ys) };
}

export function isNearBounds(bounds: IslandBounds, x: number, y: number, marginM: number): boolean {
  return (
    x >= bounds.minX - marginM && x <= bounds.maxX + marginM && y >= bounds.minY - marginM && y <= bounds.maxY + marginM
  );
}

/** Returns the item with the highest score, or null when no score exceeds -Infinity. */
export function findBest<Item>(items: readonly Item[], getScore: (item: Item) => number): Item | null {
  let bestItem: Item | null = null;
  let bestScore = -Infinity;
  for (const item of items) {
    const score = getScore(item);
    if (score > bestScore) {
      bestItem = item;
      bestScore = score;
    }
  }
  return bestItem;
}
