import type { SkCanvas } from '@shopify/react-native-skia';

import type { AntModel, AntPart, Vector3 } from '../../../types/antModel';
import type { Vector2 } from '../../../types/geometry';
import { type DrawingScope, withDrawingScope } from '../common/drawingScope';

/** Limbs below this height cast the sharper shadow that meets the feet. */
const FOOT_MAX_HEIGHT = 8;

export interface ShadowStyle {
  shadowOpacity?: number;
  shadowColor?: string;
}

/** Returns a function that draws the shadow of model on the ground, displaced by offset per unit of height. */
export function createShadowPainter(
  scope: DrawingScope,
  { shadowOpacity = 0.36, shadowColor = '#3A2410' }: ShadowStyle,
): (canvas: SkCanvas, model: AntModel, offset: Vector2) => void {
  const footPaint = scope.createPaint(shadowColor, { alpha: shadowOpacity, strokeWidth: 1.4, blur: 0.55 });
  const limbPaint = scope.createPaint(shadowColor, { alpha: shadowOpacity, strokeWidth: 2.4, blur: 1.6 });
  const bodyPaint = scope.createPaint(shadowColor, { alpha: shadowOpacity, blur: 2.6 });

  function drawSideShadow(canvas: SkCanvas, { centerX, bodyLength }: AntModel): void {
    canvas.drawOval({ x: centerX - bodyLength * 0.55, y: -2.4, width: bodyLength * 1.1, height: 6.5 }, bodyPaint);
  }

  function drawTopShadow(canvas: SkCanvas, { parts }: AntModel, [offsetX, offsetY]: Vector2): void {
    const projectToGround = ([x, y, z]: Vector3): string => `${x + offsetX * z} ${y + offsetY * z}`;
    const formatLimb = ({ start, end }: AntPart): string => `M${projectToGround(start)}L${projectToGround(end)}`;
    const formatBodyPart = ({ start, end, length, halfWidth }: AntPart): string => {
      const formatArc = (target: Vector3): string => `A${length / 2} ${halfWidth} 0 0 1 ${projectToGround(target)}`;
      return `M${projectToGround(start)}${formatArc(end)}${formatArc(start)}`;
    };
    const limbs = parts.filter((part) => part.isLimb);
    const isFoot = (part: AntPart): boolean => part.end[2] + part.start[2] < 2 * FOOT_MAX_HEIGHT;
    withDrawingScope(scope.graphics, ({ parsePath }) => {
      canvas.drawPath(parsePath(limbs.filter(isFoot).map(formatLimb).join('')), footPaint);
      canvas.drawPath(
        parsePath(
          limbs
            .filter((part) => !isFoot(part))
            .map(formatLimb)
            .join(''),
        ),
        limbPaint,
      );
      canvas.drawPath(
        parsePath(
          parts
            .filter((part) => part.isBody && !part.isSurfaceDetail)
            .map(formatBodyPart)
            .join(''),
        ),
        bodyPaint,
      );
    });
  }

  return (canvas, model, offset) => {
    if (shadowOpacity === 0) return;
    if (model.view === 'side') drawSideShadow(canvas, model);
    else drawTopShadow(canvas, model, offset);
  };
}
