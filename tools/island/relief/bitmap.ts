import type { SkImage } from '@shopify/react-native-skia';

import type { Graphics } from '../../../src/types/graphics';
import { clamp, smoothstep } from '../../../src/utils/math';
import type { Rgb } from '../../../src/utils/rendering/common/color';
import { createImageFromBytes } from '../../pixelImage';

/** A square of premultiplied RGBA values in [0, 1]. */
export interface Bitmap {
  size: number;
  pixels: Float32Array;
}

export function createOpaqueBitmap(size: number, getColor: (column: number, row: number) => Rgb): Bitmap {
  const pixels = new Float32Array(size * size * 4).fill(1);
  for (let index = 0; index < size * size; index++) {
    pixels.set(getColor(index % size, Math.floor(index / size)), index * 4);
  }
  return { size, pixels };
}

export function halveBitmap({ size, pixels }: Bitmap): Bitmap {
  const halfSize = size / 2;
  const rowLength = size * 4;
  const halved = new Float32Array(halfSize * halfSize * 4).map((_, index) => {
    const pixelIndex = index >> 2;
    const source = Math.floor(pixelIndex / halfSize) * 2 * rowLength + (pixelIndex % halfSize) * 8 + (index & 3);
    return (pixels[source] + pixels[source + 4] + pixels[source + rowLength] + pixels[source + rowLength + 4]) / 4;
  });
  return { size: halfSize, pixels: halved };
}

/** Fades to transparent between two distances from the center, where 1 is the distance to the edge. */
export function fadeBitmapEdge({ size, pixels }: Bitmap, startRadius: number, endRadius: number): Bitmap {
  const getRadius = (pixelIndex: number): number =>
    Math.hypot(((pixelIndex % size) / size) * 2 - 1, (pixelIndex / size / size) * 2 - 1);
  return {
    size,
    pixels: pixels.map((value, index) => value * smoothstep(endRadius, startRadius, getRadius(index >> 2))),
  };
}

/** Applies two box blurs to a square field. Each pass blurs the rows and transposes the result. */
export function blurField(field: Float32Array, size: number, radius: number, isTiled = false): Float32Array {
  const resolveColumn = (column: number): number => (isTiled ? (column + size) % size : clamp(column, 0, size - 1));
  let source = field;
  for (let pass = 0; pass < 4; pass++) {
    const transposed = new Float32Array(size * size);
    for (let row = 0; row < size; row++) {
      const start = row * size;
      let sum = 0;
      for (let column = -radius; column <= radius; column++) sum += source[start + resolveColumn(column)];
      for (let column = 0; column < size; column++) {
        transposed[column * size + row] = sum / (2 * radius + 1);
        sum += source[start + resolveColumn(column + radius + 1)] - source[start + resolveColumn(column - radius)];
      }
    }
    source = transposed;
  }
  return source;
}

export function convertBitmapToImage(graphics: Graphics, { size, pixels }: Bitmap): SkImage {
  const { AlphaType, ColorType } = graphics;
  const bytes = Uint8Array.from(pixels, (value) => Math.round(clamp(value, 0, 1) * 255));
  const info = { width: size, height: size, alphaType: AlphaType.Premul, colorType: ColorType.RGBA_8888 };
  return createImageFromBytes(graphics, info, bytes);
}
