import type { SkCanvas, SkPoint } from '@shopify/react-native-skia';

import type { FarmView } from '../../../types/farmRendering';
import type { DrawingScope } from '../common/drawingScope';

type SelectionRingPainter = (canvas: SkCanvas, center: SkPoint, antLengthMm: number, view: FarmView) => void;

const MIN_RADIUS_PT = 13;
const RADIUS_RATIO = 0.72;
/** A dark stroke under a light one stays visible on both the walls and the soil. */
const STROKES = [
  { color: '#14100c', alpha: 0.6, widthPt: 5 },
  { color: '#fff1d0', alpha: 1, widthPt: 2 },
];

export function createSelectionRingPainter(scope: DrawingScope): SelectionRingPainter {
  const paints = STROKES.map(({ color }) => scope.createPaint(color, { strokeWidth: 1 }));
  return (canvas, { x, y }, antLengthMm, { frame, magnification }) => {
    // In the Ant cam close-up she is the only subject, and a ring would spoil the picture.
    const opacity = frame.followedAntId === frame.selectedAntId ? 1 - magnification : 1;
    const radiusMm = Math.max(antLengthMm * RADIUS_RATIO, MIN_RADIUS_PT / frame.camera.scale);
    STROKES.forEach(({ alpha, widthPt }, index) => {
      paints[index].setAlphaf(alpha * opacity);
      paints[index].setStrokeWidth(widthPt / frame.camera.scale);
      canvas.drawCircle(x, y, radiusMm, paints[index]);
    });
  };
}
