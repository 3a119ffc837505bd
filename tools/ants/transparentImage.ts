import type { ImageInfo, SkImage } from '@shopify/react-native-skia';

import type { Graphics } from '../../src/types/graphics';
import { writeImageAsset } from '../assetFiles';

export const BYTES_PER_PIXEL = 4;
export const ALPHA_OFFSET = 3;

export interface Compression {
  quality: number;
  /** A divisor of 255. WebP stores alpha losslessly, so fewer alpha levels make a much smaller file. */
  alphaStep: number;
}

function getImageInfo({ AlphaType, ColorType }: Graphics, image: SkImage): ImageInfo {
  return {
    width: image.width(),
    height: image.height(),
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  };
}

/** Returns unpremultiplied RGBA bytes. */
export function readImagePixels(graphics: Graphics, image: SkImage): Uint8Array {
  const pixels = image.readPixels(0, 0, getImageInfo(graphics, image));
  if (!(pixels instanceof Uint8Array)) throw new Error(`Cannot read the pixels of an image of width ${image.width()}`);
  return pixels;
}

/** Writes image to relativePath, under assets/, and disposes of it. */
export function writeTransparentImage(
  graphics: Graphics,
  relativePath: string,
  image: SkImage,
  { quality, alphaStep }: Compression,
): void {
  const { Skia } = graphics;
  const pixels = readImagePixels(graphics, image);
  for (let index = ALPHA_OFFSET; index < pixels.length; index += BYTES_PER_PIXEL) {
    pixels[index] = Math.round(pixels[index] / alphaStep) * alphaStep;
  }
  const quantizedImage = Skia.Image.MakeImage(
    getImageInfo(graphics, image),
    Skia.Data.fromBytes(pixels),
    image.width() * BYTES_PER_PIXEL,
  );
  if (quantizedImage === null) throw new Error(`Cannot create the image for relativePath ${relativePath}`);
  writeImageAsset(graphics, relativePath, quantizedImage, quality);
  quantizedImage.dispose();
  image.dispose();
}
