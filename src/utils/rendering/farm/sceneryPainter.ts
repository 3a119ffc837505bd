import type { SkCanvas, SkImage } from '@shopify/react-native-skia';

import type { DrawingScope } from '../common/drawingScope';
import { SCENERY_SPRITES, type SceneryName } from './sceneryLayout';

export interface SceneryPlacement {
  /** The position of the sprite's anchor. */
  x: number;
  y: number;
  scale?: number;
  /** Defaults to scale. */
  scaleY?: number;
  isMirrored?: boolean;
  opacity?: number;
  /** A #RRGGBB color that multiplies the sprite. */
  tint?: string;
}

export type SceneryPainter = (canvas: SkCanvas, name: SceneryName, placement: SceneryPlacement) => void;

/** Returns a function that draws one sprite of sheet. Many sprites belong in a cached picture. */
export function createSceneryPainter(scope: DrawingScope, sheet: SkImage): SceneryPainter {
  const { Skia, BlendMode, FilterMode, MipmapMode } = scope.graphics;
  const paint = scope.createPaint('#ffffff');
  paint.setAntiAlias(false);

  return (canvas, name, { x, y, scale = 1, scaleY = scale, isMirrored = false, opacity = 1, tint }) => {
    if (opacity <= 0 || scale <= 0) return;
    const { sourcePx, extentMm } = SCENERY_SPRITES[name];
    const colorFilter = tint ? Skia.ColorFilter.MakeBlend(Skia.Color(tint), BlendMode.Modulate) : null;
    paint.setColorFilter(colorFilter);
    paint.setAlphaf(Math.min(1, opacity));
    canvas.save();
    canvas.translate(x, y);
    canvas.scale(isMirrored ? -scale : scale, scaleY);
    canvas.drawImageRectOptions(sheet, sourcePx, extentMm, FilterMode.Linear, MipmapMode.Linear, paint);
    canvas.restore();
    colorFilter?.dispose();
  };
}
