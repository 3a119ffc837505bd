import type { SkCanvas, SkImage, SkShader } from '@shopify/react-native-skia';

import type { Vector2 } from '../../src/types/geometry';
import type { Graphics } from '../../src/types/graphics';
import { lerp } from '../../src/utils/math';
import { renderImage } from '../../src/utils/rendering/common/canvas';
import { type DrawingScope, type PaintOptions, withDrawingScope } from '../../src/utils/rendering/common/drawingScope';
import { createArtRandom } from '../../src/utils/rendering/common/random';

type Fill = string | SkShader;

/** Drawing shortcuts and a seeded generator for one piece of art. */
export interface ArtContext {
  canvas: SkCanvas;
  scope: DrawingScope;
  nextInRange(min: number, max: number): number;
  /** Approximately normal, with a standard deviation of 1. */
  nextNormal(): number;
  pickItem<Item>(items: readonly Item[]): Item;
  drawPath(svg: string, fill: Fill, options?: PaintOptions): void;
  drawOval(center: Vector2, radiusX: number, radiusY: number, fill: Fill, options?: PaintOptions): void;
  drawLine(start: Vector2, end: Vector2, strokeWidth: number, fill: Fill): void;
  /** Fills a polyline whose half-width falls from startRadius to endRadius. */
  drawTaperedLine(points: Vector2[], startRadius: number, endRadius: number, fill: Fill): void;
}

function getTaperedOutline(points: Vector2[], startRadius: number, endRadius: number): Vector2[] {
  const lastIndex = points.length - 1;
  const offsetPoints = (side: number): Vector2[] =>
    points.map(([x, y], index) => {
      const [before, after] = [points[Math.max(0, index - 1)], points[Math.min(lastIndex, index + 1)]];
      const angle = Math.atan2(after[1] - before[1], after[0] - before[0]);
      const radius = side * lerp(startRadius, endRadius, (index / lastIndex) ** 1.6);
      return [x - Math.sin(angle) * radius, y + Math.cos(angle) * radius];
    });
  return [...offsetPoints(1), ...offsetPoints(-1).reverse()];
}

function createArtContext(canvas: SkCanvas, scope: DrawingScope, seed: number): ArtContext {
  const random = createArtRandom(seed);
  return {
    canvas,
    scope,
    nextInRange: (min, max) => lerp(min, max, random()),
    nextNormal: () => (random() + random() + random() - 1.5) * 2,
    pickItem: (items) => items[Math.floor(random() * items.length)],
    drawPath: (svg, fill, options) => canvas.drawPath(scope.parsePath(svg), scope.createPaint(fill, options)),
    drawOval: ([x, y], radiusX, radiusY, fill, options) =>
      canvas.drawOval(
        { x: x - radiusX, y: y - radiusY, width: radiusX * 2, height: radiusY * 2 },
        scope.createPaint(fill, options),
      ),
    drawLine: (start, end, strokeWidth, fill) =>
      canvas.drawLine(...start, ...end, scope.createPaint(fill, { strokeWidth })),
    drawTaperedLine: (points, startRadius, endRadius, fill) =>
      canvas.drawPath(scope.createPolygon(getTaperedOutline(points, startRadius, endRadius)), scope.createPaint(fill)),
  };
}

export function renderArt(
  graphics: Graphics,
  widthPx: number,
  heightPx: number,
  draw: (art: ArtContext) => void,
  seed = 1,
): SkImage {
  return renderImage(graphics, widthPx, heightPx, (canvas) =>
    withDrawingScope(graphics, (scope) => draw(createArtContext(canvas, scope, seed))),
  );
}
