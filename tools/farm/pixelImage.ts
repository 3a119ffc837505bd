import type { SkImage } from '@shopify/react-native-skia';

import type { Graphics } from '../../src/types/graphics';

export type Rgba = [red: number, green: number, blue: number, alpha: number];

/** getPixel returns unpremultiplied channels from 0 to 1 for the center of each pixel. */
export function createPixelImage(
  { Skia, AlphaType, ColorType }: Graphics,
  width: number,
  height: number,
  getPixel: (x: number, y: number) => Rgba,
): SkImage {
  const pixels = new Uint8ClampedArray(width * height * 4);
  for (let index = 0; index < width * height; index++) {
    const channels = getPixel((index % width) + 0.5, Math.floor(index / width) + 0.5);
    for (let channel = 0; channel < 4; channel++) pixels[index * 4 + channel] = channels[channel] * 255;
  }
  const info = { width, height, alphaType: AlphaType.Unpremul, colorType: ColorType.RGBA_8888 };
  const image = Skia.Image.MakeImage(info, Skia.Data.fromBytes(new Uint8Array(pixels.buffer)), width * 4);
  if (!image) throw new Error(`Cannot create an image of width ${width} and height ${height}`);
  return image;
}
