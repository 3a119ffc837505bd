import type { Vector2 } from '../src/types/geometry';
import { lerp } from '../src/utils/math';

export function mixPoints(start: Vector2, end: Vector2, fraction: number): Vector2 {
  return [lerp(start[0], end[0], fraction), lerp(start[1], end[1], fraction)];
}
