import type { SkCanvas, SkPicture } from '@shopify/react-native-skia';

import type { Graphics } from '../../../types/graphics';
import { recordPicture } from '../common/canvas';

type CacheKey = string | number;

export interface PictureCache {
  /** Draws the cached picture, after recording it again if key differs from the previous call's. */
  draw(canvas: SkCanvas, key: CacheKey, record: (canvas: SkCanvas) => void): void;
  dispose(): void;
}

export function createPictureCache(graphics: Graphics): PictureCache {
  let picture: SkPicture | null = null;
  let recordedKey: CacheKey | null = null;
  return {
    draw(canvas, key, record) {
      if (picture === null || key !== recordedKey) {
        // A frame that is still on screen holds its own reference to the old picture.
        picture?.dispose();
        picture = recordPicture(graphics, record);
        recordedKey = key;
      }
      canvas.drawPicture(picture);
    },
    dispose: () => picture?.dispose(),
  };
}
