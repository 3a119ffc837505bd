import type { SkCanvas } from '@shopify/react-native-skia';

import type { Point } from '../../../types/geometry';
import type { DrawingScope } from '../common/drawingScope';

/** The faint lines that join fast ants to their previous positions. Coordinates are in millimeters. */
interface StreakBatch {
  /** Empties the batch. */
  begin(): void;
  /** Ignores a streak whose width plus height reaches MAX_STREAK_LENGTH_MM. */
  add(fromX: number, fromY: number, toX: number, toY: number): void;
  draw(canvas: SkCanvas): void;
}

const MAX_STREAK_LENGTH_MM = 13;

export function createStreakBatch(scope: DrawingScope): StreakBatch {
  const paint = scope.createPaint('#24120638', { strokeWidth: 1.3 });
  const pointPool: Point[] = [];
  let pointCount = 0;

  function add(fromX: number, fromY: number, toX: number, toY: number): void {
    const widthMm = toX > fromX ? toX - fromX : fromX - toX;
    const heightMm = toY > fromY ? toY - fromY : fromY - toY;
    if (widthMm + heightMm >= MAX_STREAK_LENGTH_MM) return;
    if (pointCount === pointPool.length) pointPool.push({ x: 0, y: 0 }, { x: 0, y: 0 });
    const from = pointPool[pointCount];
    const to = pointPool[pointCount + 1];
    pointCount += 2;
    from.x = fromX;
    from.y = fromY;
    to.x = toX;
    to.y = toY;
  }

  return {
    begin() {
      pointCount = 0;
    },
    add,
    draw(canvas) {
      if (pointCount > 0) canvas.drawPoints(scope.graphics.PointMode.Lines, pointPool.slice(0, pointCount), paint);
    },
  };
}
