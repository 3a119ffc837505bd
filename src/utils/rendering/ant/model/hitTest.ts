import type { AntModel, AntPart } from '../../../../types/antModel';
import type { Vector2 } from '../../../../types/geometry';
import { getSolidPolygon } from './outline';

function isInsidePolygon(polygon: Vector2[], [x, y]: Vector2): boolean {
  let isInside = false;
  polygon.forEach(([startX, startY], index) => {
    const [endX, endY] = polygon[(index + 1) % polygon.length];
    if (startY > y !== endY > y && x < startX + ((endX - startX) * (y - startY)) / (endY - startY))
      isInside = !isInside;
  });
  return isInside;
}

/** Returns the topmost part that contains point, else the nearest part within tolerance, else null. */
export function findPartAt(model: AntModel, point: Vector2, tolerance: number): AntPart | null {
  let nearestPart: AntPart | null = null;
  let nearestDistance = tolerance;
  for (const part of [...model.parts].reverse()) {
    const polygon = getSolidPolygon(part);
    if (isInsidePolygon(polygon, point)) return part;
    const distance = Math.min(...polygon.map(([x, y]) => Math.hypot(x - point[0], y - point[1])));
    if (distance < nearestDistance) {
      nearestPart = part;
      nearestDistance = distance;
    }
  }
  return nearestPart;
}
