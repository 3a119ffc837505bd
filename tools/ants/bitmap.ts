import type { SkImage, SkRect } from '@shopify/react-native-skia';

import type { Graphics } from '../../src/types/graphics';
import { renderImage } from '../../src/utils/rendering/common/canvas';
import { BYTES_PER_PIXEL } from '../pixelImage';
import { type Artwork, renderArtwork } from './artwork';
import { ALPHA_OFFSET, readImagePixels } from './transparentImage';

/** Pixels with a lower alpha (0 to 255) are trimmed from the edges. */
const MIN_VISIBLE_ALPHA = 5;

/** A square image with the sprite's origin at its center. */
export interface Bitmap {
  image: SkImage;
  visibleBounds: SkRect;
  lengthPx: number;
  isMirrored: boolean;
}

function findVisibleBounds(graphics: Graphics, image: SkImage): SkRect {
  const size = image.width();
  const pixels = readImagePixels(graphics, image);
  let [left, top, right, bottom] = [size, size, 0, 0];
  for (let y = 0; y < size; y++) {
    for (let x = 0; x < size; x++) {
      if (pixels[(y * size + x) * BYTES_PER_PIXEL + ALPHA_OFFSET] < MIN_VISIBLE_ALPHA) continue;
      left = Math.min(left, x);
      top = Math.min(top, y);
      right = Math.max(right, x);
      bottom = Math.max(bottom, y);
    }
  }
  // One transparent pixel on each side lets a rotated sprite's edges fade out.
  return { x: left - 1, y: top - 1, width: right - left + 3, height: bottom - top + 3 };
}

function createBitmap(graphics: Graphics, image: SkImage, lengthPx: number): Bitmap {
  return { image, lengthPx, visibleBounds: findVisibleBounds(graphics, image), isMirrored: false };
}

/** Draws artwork, which is length units long, at lengthPx. It may extend 1.25 lengths from the origin. */
export function renderBitmap(graphics: Graphics, artwork: Artwork, length: number, lengthPx: number): Bitmap {
  const size = lengthPx * 2.5;
  const image = renderArtwork(graphics, size, size, { x: size / 2, y: size / 2, scale: lengthPx / length }, artwork);
  return createBitmap(graphics, image, lengthPx);
}

export function halveBitmap(graphics: Graphics, { image, lengthPx }: Bitmap): Bitmap {
  const size = image.width() / 2;
  const halvedImage = renderImage(graphics, size, size, (canvas) => {
    canvas.scale(0.5, 0.5);
    canvas.drawImageOptions(image, 0, 0, graphics.FilterMode.Linear, graphics.MipmapMode.None);
  });
  return createBitmap(graphics, halvedImage, lengthPx / 2);
}
