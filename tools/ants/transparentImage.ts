import type { ImageInfo, SkImage } from '@shopify/react-native-skia';

import type { Graphics } from '../../src/types/graphics';
import { writeImageAsset } from '../assetFiles';
import { BYTES_PER_PIXEL, createImageFromBytes } from '../pixelImage';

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
  const pixels = readImagePixels(graphics, image);
  for (let index = ALPHA_OFFSET; index < pixels.length; index += BYTES_PER_PIXEL) {
    pixels[index] = Math.round(pixels[index] / alphaStep) * alphaStep;
  }
  const quantizedImage = createImageFromBytes(graphics, getImageInfo(graphics, image), pixels);
  writeImageAsset(graphics, relativePath, quantizedImage, quality);
  quantizedImage.dispose();
  image.dispose();
}
