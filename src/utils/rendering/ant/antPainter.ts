import type { SkCanvas } from '@shopify/react-native-skia';

import type { AntModel, AntPlacement } from '../../../types/antModel';
import { toDegrees } from '../../math';
import type { DrawingScope } from '../common/drawingScope';
import { createShadowPainter, type ShadowStyle } from './shadowPainter';
import { createSolidPainter, getShadowOffset, type SolidStyle } from './solidPainter';
import { createWingPainter } from './wingPainter';

export interface AntStyle extends SolidStyle, ShadowStyle {
  /** Scales the shadow's offset; 0 puts it directly below the ant. */
  shadowOffsetScale?: number;
}

export interface AntPainter {
  /** model must be a pose of the same anatomy and view as the model that created the painter. */
  drawAnt(canvas: SkCanvas, model: AntModel, placement: AntPlacement): void;
}

/** Returns -1 for a side view that heads left, which is mirrored to stay upright, and otherwise 1. */
function getFlip(model: AntModel, { heading }: AntPlacement): number {
  return model.view === 'side' && Math.cos(heading) < 0 ? -1 : 1;
}

/** Runs draw in the model's own coordinates. */
export function withModelSpace(canvas: SkCanvas, model: AntModel, placement: AntPlacement, draw: () => void): void {
  const scale = placement.length / model.bodyLength;
  canvas.save();
  canvas.translate(placement.x, placement.y);
  canvas.rotate(toDegrees(placement.heading), 0, 0);
  canvas.scale(scale, scale * getFlip(model, placement));
  canvas.translate(-model.centerX, 0);
  draw();
  canvas.restore();
}

export function createAntPainter(scope: DrawingScope, { view, hairDensity }: AntModel, style: AntStyle): AntPainter {
  const { drawSolids } = createSolidPainter(scope, { isSideView: view === 'side', hairDensity, ...style });
  const drawShadow = createShadowPainter(scope, style);
  const drawWing = createWingPainter(scope);
  const shadowOffsetScale = style.shadowOffsetScale ?? 1;
  return {
    drawAnt(canvas, model, placement) {
      const orientation = { angle: placement.heading, flip: getFlip(model, placement) };
      const [shadowX, shadowY] = getShadowOffset(orientation);
      withModelSpace(canvas, model, placement, () => {
        drawShadow(canvas, model, [shadowX * shadowOffsetScale, shadowY * shadowOffsetScale]);
        drawSolids(canvas, model.parts, orientation);
        for (const wing of model.wings) drawWing(canvas, wing);
      });
    },
  };
}
