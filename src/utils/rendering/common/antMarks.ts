import type { SkCanvas } from '@shopify/react-native-skia';

import type { AntSprite } from '../../../types/antSprite';
import type { SceneFrame } from '../../../types/scene';
import type { DrawingScope } from './drawingScope';

/** Above this speed a true gait would alias into flicker, so the legs move at a fixed rate. */
const MAX_TRUE_GAIT_SPEED = 2;
export const FAST_GAIT_LENGTHS_PER_SECOND = 4.5;

const MIN_RING_RADIUS_PT = 13;
const RING_RADIUS_RATIO = 0.72;
/** A dark stroke under a light one stays visible on any ground. */
const RING_STROKES = [
  { color: '#14100c', alpha: 0.6, widthPt: 5 },
  { color: '#fff1d0', alpha: 1, widthPt: 2 },
];

/** Sets the phases of sprite's legs and antennae. walkedDistance is in the unit of sprite.length. */
export function setAntAnimation(sprite: AntSprite, antId: number, walkedDistance: number, frame: SceneFrame): void {
  const phaseOffset = (antId % 97) * 0.37;
  const idleSeconds = frame.animationTimeS + phaseOffset;
  sprite.idleSeconds = idleSeconds;
  sprite.gaitDistance =
    frame.speed > MAX_TRUE_GAIT_SPEED
      ? idleSeconds * FAST_GAIT_LENGTHS_PER_SECOND
      : walkedDistance / sprite.length + phaseOffset;
}

/** ant is in canvas units, of which one measures pointsPerUnit on screen. */
type SelectionRingPainter = (
  canvas: SkCanvas,
  ant: Pick<AntSprite, 'x' | 'y' | 'length'>,
  pointsPerUnit: number,
  opacity: number,
) => void;

export function createSelectionRingPainter(scope: DrawingScope): SelectionRingPainter {
  const paints = RING_STROKES.map(({ color }) => scope.createPaint(color, { strokeWidth: 1 }));
  return (canvas, { x, y, length }, pointsPerUnit, opacity) => {
    const radius = Math.max(length * RING_RADIUS_RATIO, MIN_RING_RADIUS_PT / pointsPerUnit);
    RING_STROKES.forEach(({ alpha, widthPt }, index) => {
      paints[index].setAlphaf(alpha * opacity);
      paints[index].setStrokeWidth(widthPt / pointsPerUnit);
      canvas.drawCircle(x, y, radius, paints[index]);
    });
  };
}
