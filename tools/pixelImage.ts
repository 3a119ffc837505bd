import type { ImageInfo, SkImage } from '@shopify/react-native-skia';

import type { Graphics } from '../src/types/graphics';

export type Rgba = [red: number, green: number, blue: number, alpha: number];

export const BYTES_PER_PIXEL = 4;

export function createImageFromBytes({ Skia }: Graphics, info: ImageInfo, bytes: Uint8Array): SkImage {
  const image = Skia.Image.MakeImage(info, Skia.Data.fromBytes(bytes), info.width * BYTES_PER_PIXEL);
  if (!image) throw new Error(`Cannot create an image of width ${info.width} and height ${info.height}`);
  return image;
}

/** getPixel returns unpremultiplied channels from 0 to 1 for the center of each pixel. */
export function createPixelImage(
  graphics: Graphics,
  width: number,
  height: number,
  getPixel: (x: number, y: number) => Rgba,
): SkImage {
  const pixels = new Uint8ClampedArray(width * height * BYTES_PER_PIXEL);
  for (let index = 0; index < width * height; index++) {
    const channels = getPixel((index % width) + 0.5, Math.floor(index / width) + 0.5);
    pixels.set(
      channels.map((channel) => channel * 255),
      index * BYTES_PER_PIXEL,
    );
  }
  const info = { width, height, alphaType: graphics.AlphaType.Unpremul, colorType: graphics.ColorType.RGBA_8888 };
  return createImageFromBytes(graphics, info, new Uint8Array(pixels.buffer));
}
