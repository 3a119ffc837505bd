import type { Vector3 } from '../../../../types/antModel';
import { toRadians } from '../../../math';

/** Returns origin + offset * factor. */
export function addScaled(origin: Vector3, offset: Vector3, factor = 1): Vector3 {
  return [origin[0] + offset[0] * factor, origin[1] + offset[1] * factor, origin[2] + offset[2] * factor];
}

export function getDotProduct(first: Vector3, second: Vector3): number {
  return first[0] * second[0] + first[1] * second[1] + first[2] * second[2];
}

export function normalizeVector(vector: Vector3): Vector3 {
  return addScaled([0, 0, 0], vector, 1 / Math.hypot(...vector));
}

/** Returns a unit vector. side is 1 for the ant's right and -1 for her left, and mirrors yawDegrees. */
export function getDirection(yawDegrees: number, pitchDegrees: number, side = 1): Vector3 {
  const yaw = toRadians(yawDegrees);
  const pitch = toRadians(pitchDegrees);
  return [Math.cos(yaw) * Math.cos(pitch), side * Math.sin(yaw) * Math.cos(pitch), Math.sin(pitch)];
}
