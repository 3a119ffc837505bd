export const TAU = 2 * Math.PI;

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function lerp(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** Returns 0 at startEdge and 1 at endEdge, with Hermite interpolation between them. */
export function smoothstep(startEdge: number, endEdge: number, value: number): number {
  const fraction = clamp((value - startEdge) / (endEdge - startEdge), 0, 1);
  return fraction * fraction * (3 - 2 * fraction);
}

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}
