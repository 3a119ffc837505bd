import type { SkCanvas } from '@shopify/react-native-skia';

import type { DrawingScope } from '../common/drawingScope';

/** Runs draw behind the Ant cam's focal plane. At a defocus of 1, its opacity falls by fading (0 to 1). */
type DefocusPainter = (canvas: SkCanvas, defocus: number, fading: number, draw: () => void) => void;

const MAX_BLUR_MM = 0.13;

export function createDefocusPainter(scope: DrawingScope): DefocusPainter {
  const { Skia, TileMode } = scope.graphics;
  const layerPaint = scope.createPaint('#ffffff');
  return (canvas, defocus, fading, draw) => {
    if (defocus === 0) {
      draw();
      return;
    }
    const sigmaMm = MAX_BLUR_MM * defocus * (1 + fading);
    const filter = Skia.ImageFilter.MakeBlur(sigmaMm, sigmaMm, TileMode.Decal, null);
    layerPaint.setImageFilter(filter);
    layerPaint.setAlphaf(1 - fading * defocus);
    canvas.saveLayer(layerPaint);
    draw();
    canvas.restore();
    filter.dispose();
  };
}
