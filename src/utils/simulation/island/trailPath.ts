import type { TrailPath } from '../../../types/island';
import type { IslandPoint } from '../../../types/terrain';
import { getBounds, getPointDistance, roundPoint, roundToMillimeter } from './geometry';

/** Rounds the points and distances to millimetres, so that a saved path is restored exactly. */
export function createTrailPath(sourcePoints: readonly IslandPoint[]): TrailPath {
  const points = sourcePoints.map(roundPoint);
  const distancesM = [0];
  for (let index = 1; index < points.length; index++) {
    distancesM.push(roundToMillimeter(distancesM[index - 1] + getPointDistance(points[index - 1], points[index])));
  }
  return { points, distancesM, lengthM: distancesM[points.length - 1], bounds: getBounds(points) };
}

export function getPathEnd(path: TrailPath): IslandPoint {
  return path.points[path.points.length - 1];
}

/** Writes the point at distanceM along path into result, and returns result. distanceM is clamped to the path. */
export function getPathPoint(path: TrailPath, distanceM: number, result: IslandPoint): IslandPoint {
  const { points, distancesM } = path;
  let low = 0;
  let high = points.length - 1;
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (distancesM[middle] <= distanceM) low = middle;
    else high = middle;
  }
  const startM = distancesM[low];
  const endM = distancesM[high];
  const ratio = distanceM >= endM ? 1 : distanceM <= startM ? 0 : (distanceM - startM) / (endM - startM);
  const start = points[low];
  const end = points[high];
  result.x = start.x + (end.x - start.x) * ratio;
  result.y = start.y + (end.y - start.y) * ratio;
  return result;
}
