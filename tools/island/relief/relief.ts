import type { Vector2 } from '../../../src/types/geometry';
import { lerp } from '../../../src/utils/math';
import { mixColors, type Rgb } from '../../../src/utils/rendering/common/color';
import { offsetPoint } from '../geometry';

/** A colored height field that spans -1 to 1 on x and y; heights use the same unit. */
export interface Relief {
  size: number;
  isTiled: boolean;
  height: Float32Array;
  albedo: Float32Array;
  gloss: Float32Array;
}

type SurfaceSample = [z: number, color: Rgb, gloss?: number];

interface Ellipsoid {
  length: number;
  color: Rgb;
  width?: number;
  thickness?: number;
  angle?: number;
  /** The height gained per unit of length. */
  slope?: number;
}

interface Stroke {
  angle: number;
  length: number;
  width: number;
  color: Rgb;
  rise?: number;
  /** The total turn from start to tip, in radians. */
  curl?: number;
  tipWidth?: number;
  tipColor?: Rgb;
}

export function createRelief(size: number, isTiled = false): Relief {
  const cellCount = size * size;
  return {
    size,
    isTiled,
    height: new Float32Array(cellCount),
    albedo: new Float32Array(cellCount * 3),
    gloss: new Float32Array(cellCount),
  };
}

/** Fills with a depth test. getSample receives coordinates relative to center, rotated by angle. */
export function addSurface(
  relief: Relief,
  [x, y]: Vector2,
  radius: number,
  angle: number,
  getSample: (u: number, v: number) => SurfaceSample | null,
): void {
  const { size, isTiled, height, albedo, gloss } = relief;
  const halfSize = size / 2;
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  for (let row = Math.floor((y - radius + 1) * halfSize); row <= (y + radius + 1) * halfSize; row++) {
    for (let column = Math.floor((x - radius + 1) * halfSize); column <= (x + radius + 1) * halfSize; column++) {
      if (!isTiled && (row < 0 || column < 0 || row >= size || column >= size)) continue;
      const deltaX = (column + 0.5) / halfSize - 1 - x;
      const deltaY = (row + 0.5) / halfSize - 1 - y;
      const sample = getSample(deltaX * cosine + deltaY * sine, deltaY * cosine - deltaX * sine);
      const index = ((row + size) % size) * size + ((column + size) % size);
      if (!sample || sample[0] <= height[index]) continue;
      height[index] = sample[0];
      for (let channel = 0; channel < 3; channel++) albedo[index * 3 + channel] = sample[1][channel];
      gloss[index] = sample[2] ?? 0;
    }
  }
}

export function addEllipsoid(relief: Relief, center: Vector2, z: number, ellipsoid: Ellipsoid): void {
  const { length, color, width = length, thickness = width, angle = 0, slope = 0 } = ellipsoid;
  addSurface(relief, center, Math.max(length, width), angle, (u, v) => {
    const remainder = 1 - (u / length) ** 2 - (v / width) ** 2;
    return remainder > 0 ? [z + Math.sqrt(remainder) * thickness + u * slope, color] : null;
  });
}

/** Adds a tapered, curved, rising stroke and returns its tip. */
export function addStroke(relief: Relief, start: Vector2, z: number, stroke: Stroke): Vector2 {
  const { angle, length, width, color, rise = 0, curl = 0, tipWidth = width / 4, tipColor = color } = stroke;
  const stepCount = Math.ceil(length / Math.max(tipWidth * 0.9, 1.6 / relief.size));
  let point = start;
  for (let step = 0; step <= stepCount; step++) {
    const fraction = step / stepCount;
    addEllipsoid(relief, point, z + rise * fraction * (2 - fraction), {
      length: lerp(width, tipWidth, fraction ** 1.5),
      color: mixColors(color, tipColor, fraction),
    });
    point = offsetPoint(point, angle + curl * fraction, length / stepCount);
  }
  return point;
}
