import type { SkCanvas, SkColor, SkImage, SkRect, SkRSXform } from '@shopify/react-native-skia';

import type { Graphics } from '../../../../types/graphics';
import type { AtlasFrame } from '../../../../types/islandMap';
import { SHADOW_EXTENT } from './spriteCatalog';

export const NO_TINT: SkColor = Float32Array.of(1, 1, 1, 1);

/** Collects sprites of one image and draws them with one drawAtlas call. Units are the canvas's. */
export interface AtlasBatch {
  addBody(frame: AtlasFrame, x: number, y: number, radius: number, angle?: number, tint?: SkColor): void;
  addShadow(frame: AtlasFrame, x: number, y: number, radius: number, angle?: number): void;
  /** Draws the sprites in the order added, and empties the batch. */
  flush(canvas: SkCanvas, opacity?: number): void;
  dispose(): void;
}

export function createAtlasBatch({ Skia, BlendMode, FilterMode, MipmapMode }: Graphics): AtlasBatch {
  const paint = Skia.Paint();
  const sampling = { filter: FilterMode.Linear, mipmap: MipmapMode.Linear };
  const transformPool: SkRSXform[] = [];
  let rects: SkRect[] = [];
  let colors: SkColor[] = [];
  let image: SkImage | null = null;
  let isTinted = false;

  /** The square starts at min on both axes and measures size, before its rotation about (x, y). */
  function addSquare(rect: SkRect, x: number, y: number, min: number, size: number, angle: number): void {
    const cosine = angle === 0 ? 1 : Math.cos(angle);
    const sine = angle === 0 ? 0 : Math.sin(angle);
    const scale = size / rect.width;
    if (rects.length === transformPool.length) transformPool.push(Skia.RSXform(1, 0, 0, 0));
    transformPool[rects.length].set(cosine * scale, sine * scale, x + min * (cosine - sine), y + min * (cosine + sine));
    rects.push(rect);
  }

  return {
    addBody(frame, x, y, radius, angle = 0, tint = NO_TINT) {
      image = frame.image;
      addSquare(frame.body, x, y, -radius, 2 * radius, angle);
      colors.push(tint);
      if (tint !== NO_TINT) isTinted = true;
    },
    addShadow(frame, x, y, radius, angle = 0) {
      if (!frame.shadow) return;
      image = frame.image;
      addSquare(frame.shadow, x, y, SHADOW_EXTENT.min * radius, SHADOW_EXTENT.size * radius, angle);
      colors.push(frame.shadowColor);
      isTinted = true;
    },
    flush(canvas, opacity = 1) {
      if (!image) return;
      const transforms = transformPool.slice(0, rects.length);
      paint.setAlphaf(opacity);
      canvas.drawAtlas(image, rects, transforms, paint, BlendMode.Modulate, isTinted ? colors : undefined, sampling);
      rects = [];
      colors = [];
      image = null;
      isTinted = false;
    },
    dispose() {
      paint.dispose();
      for (const transform of transformPool) transform.dispose();
    },
  };
}
