export function clamp(value: number, min: number, max: number): number {
  return value < min ? min : value > max ? max : value;
}

export function lerp(start: number, end: number, ratio: number): number {
  return start + (end - start) * ratio;
}

/** Uses sqrt, which every engine rounds identically, unlike Math.hypot. */
export function getDistance(fromX: number, fromY: number, toX: number, toY: number): number {
  return Math.sqrt((toX - fromX) * (toX - fromX) + (toY - fromY) * (toY - fromY));
}

/** Rounds value to a multiple of 1 / stepsPerUnit. */
export function roundTo(value: number, stepsPerUnit: number): number {
  return Math.round(value * stepsPerUnit) / stepsPerUnit;
}
