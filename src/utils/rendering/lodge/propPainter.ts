import type { SkCanvas } from '@shopify/react-native-skia';

import type { LiveFrame } from '../../../types/liveFrame';
import type { LodgeProp, LodgePropId } from '../../../types/lodge';
import type { Rectangle } from '../../../types/scene';
import { clamp } from '../../math';
import { withTransform } from '../common/canvas';
import type { DrawingScope } from '../common/drawingScope';
import { DIAL_EXTENT, SCREEN_EXTENT } from './artLayout';
import { drawLodgeImage, type LodgeImages } from './lodgeImages';
import { transformPropRect } from './lodgeLayout';
import type { RoomPaints } from './roomPaints';

export interface PropPainter {
  /** Returns true while a prop is moving in response to a press. */
  draw(canvas: SkCanvas, frame: LiveFrame, paints: RoomPaints): boolean;
}

const PRESSED_SHRINK_RATIO = 0.08;
const PRESS_DURATION_S = 0.09;
const MAX_FRAME_DURATION_S = 0.03;
const NOTE_SWAY_DEGREES = 7;

// In the drawing units of the radio and of the loudspeaker.
const NOTES_PATH =
  'M-13 -2a2.6 2.1 0 1 1 -1.1 -1.7v-9.5l9.6 -2.4v11.2a2.6 2.1 0 1 1 -1.1 -1.7v-6.3l-7.4 1.9Z' +
  'M6 -9a2.2 1.8 0 1 1 -1 -1.5v-9q1 2.4 3.4 3.6t0.8 4.6q0.2 -2.6 -3.2 -3.8Z';
const NOTES_ORIGIN = { x: -10, y: -52 };
const SOUND_WAVES_PATH = 'M-25 -58q2 -11 10 -16M-29.5 -60q2.4 -13 12 -19M-34 -62q3 -15 14 -22';

/** The painter's Skia objects belong to scope. */
export function createPropPainter(scope: DrawingScope, images: LodgeImages): PropPainter {
  const { graphics } = scope;
  const emissivePaint = scope.createPaint('#ffffff');
  const notesPaint = scope.createPaint('#ffd88c');
  const wavesPaint = scope.createPaint('#ffd88c', { strokeWidth: 1.5 });
  const notesPath = scope.parsePath(NOTES_PATH);
  const wavesPath = scope.parsePath(SOUND_WAVES_PATH);
  const pressRatios = new Map<LodgePropId, number>();
  let previousTimeS = 0;

  function drawState(canvas: SkCanvas, prop: LodgeProp, frame: LiveFrame): void {
    if (prop.id === 'computer') {
      drawLodgeImage(
        graphics,
        canvas,
        images.shared.computerScreen,
        transformPropRect(SCREEN_EXTENT, prop),
        emissivePaint,
      );
    } else if (prop.id === 'radio' && frame.isRadioOn) {
      drawLodgeImage(graphics, canvas, images.shared.radioDial, transformPropRect(DIAL_EXTENT, prop), emissivePaint);
      const { x, y } = transformPropRect({ ...NOTES_ORIGIN, width: 0, height: 0 }, prop);
      const degrees = frame.isReducedMotion ? 0 : Math.sin(frame.animationTimeS * 2) * NOTE_SWAY_DEGREES;
      withTransform(canvas, { x, y, degrees, scale: prop.scale }, () => canvas.drawPath(notesPath, notesPaint));
    } else if (prop.id === 'loudspeaker' && frame.isLoudspeakerOn) {
      withTransform(canvas, prop, () => canvas.drawPath(wavesPath, wavesPaint));
    }
  }

  return {
    draw(canvas, frame, paints) {
      const layout = frame.lodgeLayout;
      const elapsedS = Math.min(frame.animationTimeS - previousTimeS, MAX_FRAME_DURATION_S);
      const maxStep = frame.isReducedMotion ? 1 : elapsedS / PRESS_DURATION_S;
      previousTimeS = frame.animationTimeS;
      let isAnimating = false;
      for (const restingProp of layout.props) {
        const targetRatio = restingProp.id === frame.pressedPropId ? 1 : 0;
        const previousRatio = pressRatios.get(restingProp.id) ?? 0;
        const ratio = clamp(targetRatio, previousRatio - maxStep, previousRatio + maxStep);
        pressRatios.set(restingProp.id, ratio);
        isAnimating ||= ratio !== targetRatio;

        const prop = ratio === 0 ? restingProp : scaleProp(restingProp, 1 - ratio * PRESSED_SHRINK_RATIO);
        const paint = prop.y > layout.deskY ? paints.desk : paints.shelf;
        drawLodgeImage(graphics, canvas, images[layout.id][prop.id], prop.imageRect, paint);
        drawState(canvas, prop, frame);
      }
      return isAnimating;
    },
  };
}

/** Scales prop about its bottom center. */
function scaleProp(prop: LodgeProp, factor: number): LodgeProp {
  const extent: Rectangle = { ...prop.imageRect, x: prop.imageRect.x - prop.x, y: prop.imageRect.y - prop.y };
  return { ...prop, scale: prop.scale * factor, imageRect: transformPropRect(extent, { ...prop, scale: factor }) };
}
