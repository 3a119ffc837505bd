import type { Vector2 } from '../../../src/types/geometry';
import { smoothstep, TAU } from '../../../src/utils/math';
import { mixColors } from '../../../src/utils/rendering/common/color';
import { createFractalNoise, offsetPoint, scaleColor, type Random } from '../geometry';
import { blurField, type Bitmap } from '../relief/bitmap';
import { addEllipsoid, type Relief } from '../relief/relief';

const MAX_PUFF_DEPTH = 2;
const SLOPE_STEP_PX = 3;
const sampleNoise = createFractalNoise(9);

export function buildCloud(relief: Relief, random: Random): void {
  function addPuff(center: Vector2, z: number, radius: number, depth: number): void {
    addEllipsoid(relief, center, z, { length: radius, thickness: radius * 0.8, color: [1, 1, 1] });
    if (depth === MAX_PUFF_DEPTH) return;
    for (let child = 0; child < 7; child++) {
      const fraction = random(0.55, 1);
      const childZ = z + Math.sqrt(1 - fraction ** 2) * radius * 0.55;
      addPuff(offsetPoint(center, random(0, TAU), radius * fraction), childZ, radius * random(0.3, 0.55), depth + 1);
    }
  }

  for (let puff = 0; puff < 9; puff++) {
    const x = (puff / 8 - 0.5) * 1.4;
    addPuff([x, random(-0.2, 0.2) * (1 - Math.abs(x)) - x * 0.18], 0.01, random(0.17, 0.25) * (1.1 - Math.abs(x)), 0);
  }
}

/** Lights the blurred height. Opacity follows thickness, so the edges stay soft. */
export function shadeCloud({ size, height }: Relief): Bitmap {
  const [detail, form, fringe] = [3, 13, 18].map((radius) => blurField(height, size, radius));
  const pixels = new Float32Array(size * size * 4);
  const step = SLOPE_STEP_PX * (size + 1);
  for (let index = step; index < size * size - step; index++) {
    const wisp = sampleNoise(index % size, (index / size) * 1.7, 70, 4);
    const getSlope = (field: Float32Array): number => (field[index + step] - field[index - step]) * size * 0.06;
    const light = getSlope(detail) * 0.36 + getSlope(form) * 1.05 + (detail[index] - form[index]) * 5 + wisp * 0.1;
    const color = mixColors([0.62, 0.75, 0.91], [1, 0.995, 0.96], smoothstep(-0.9, 0.6, light));
    const core = smoothstep(0, 0.085, Math.max(detail[index] * (1 + wisp * 0.6), form[index] * 1.6 - 0.06));
    const alpha = core * 0.71 + smoothstep(0, 0.05, fringe[index] * (1 + wisp * 0.7)) * 0.27;
    pixels.set([...scaleColor(color, alpha), alpha], index * 4);
  }
  return { size, pixels };
}
