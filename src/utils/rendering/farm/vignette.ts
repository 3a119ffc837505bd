import type { SkCanvas } from '@shopify/react-native-skia';

import type { FarmView } from '../../../types/farmRendering';
import { lerp, smoothstep } from '../../math';
import type { DrawingScope } from '../common/drawingScope';

/** Draws in screen points. */
type VignettePainter = (canvas: SkCanvas, view: FarmView) => void;

const FADE_START_SCALE = 2.4;
const FADE_END_SCALE = 4.4;
const ZOOM_OPACITY = 0.55;
const COLORS = ['#14100c00', '#14100c10', '#14100c80', '#14100ce8'];
const STOPS = [0.3, 0.48, 0.76, 1];

export function createVignettePainter(scope: DrawingScope): VignettePainter {
  const paint = scope.createPaint(scope.createRadialGradient([0, 0], 1, COLORS, STOPS));
  paint.setDither(true);
  return (canvas, { frame: { camera, viewport }, defocus, focusY }) => {
    const opacity = smoothstep(FADE_START_SCALE, FADE_END_SCALE, camera.scale) * lerp(ZOOM_OPACITY, 1, defocus);
    if (opacity === 0) return;
    const longSidePt = Math.max(viewport.widthPt, viewport.heightPt);
    paint.setAlphaf(opacity);
    canvas.save();
    canvas.translate(viewport.widthPt / 2, viewport.heightPt / 2 + (focusY - camera.centerY) * camera.scale);
    canvas.scale(lerp(viewport.widthPt, longSidePt, 0.45) * 0.58, lerp(viewport.heightPt, longSidePt, 0.45) * 0.58);
    canvas.drawPaint(paint);
    canvas.restore();
  };
}
