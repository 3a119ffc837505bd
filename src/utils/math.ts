// The simulation calls these, so they use only arithmetic and sqrt, which every engine rounds identically.

export const TAU = 2 * Math.PI;
/** Successive multiples of this angle, in radians, fill a disc evenly. */
export const GOLDEN_ANGLE = 2.39996;

export function clamp(value: number, min: number, max: number): number {
  return value < min ? min : value > max ? max : value;
}

export function lerp(start: number, end: number, ratio: number): number {
  return start + (end - start) * ratio;
}

/** Rises from 0 at start to 1 at end, with Hermite interpolation. start may be greater than end. */
export function smoothstep(start: number, end: number, value: number): number {
  const ratio = (value - start) / (end - start);
  return ratio <= 0 ? 0 : ratio >= 1 ? 1 : ratio * ratio * (3 - 2 * ratio);
}

export function getDistance(fromX: number, fromY: number, toX: number, toY: number): number {
  return Math.sqrt((toX - fromX) * (toX - fromX) + (toY - fromY) * (toY - fromY));
}

/** Rounds value to a multiple of 1 / stepsPerUnit. */
export function roundTo(value: number, stepsPerUnit: number): number {
  return Math.round(value * stepsPerUnit) / stepsPerUnit;
}

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}
