import type { SkCanvas, SkShader } from '@shopify/react-native-skia';

import type { Vector2 } from '../../src/types/geometry';
import type { Rectangle } from '../../src/types/scene';
import { toDegrees } from '../../src/utils/math';
import { type Placement, withTransform } from '../../src/utils/rendering/common/canvas';
import { formatHexChannel, mixHexColors, parseHexColor } from '../../src/utils/rendering/common/color';
import type { DrawingScope, PaintOptions } from '../../src/utils/rendering/common/drawingScope';
import { createTextPainter } from '../../src/utils/rendering/text/textPainter';
import type { Materials } from './materials';

type Fill = string | SkShader;

export const BRASS_COLORS = ['#5a3a14', '#f8dc94', '#c8923c', '#6c4618', '#a87830'];

/** Shorthand for drawing illustrations on one canvas. Colors are #RRGGBB or #RRGGBBAA. */
export interface Painter {
  canvas: SkCanvas;
  scope: DrawingScope;
  materials: Materials;
  drawPath(svg: string, fill: Fill, options?: PaintOptions): void;
  drawBox(
    x: number,
    y: number,
    width: number,
    height: number,
    radius: number,
    fill: Fill,
    options?: PaintOptions,
  ): void;
  drawOval(x: number, y: number, radiusX: number, radiusY: number, fill: Fill, options?: PaintOptions): void;
  drawCircle(x: number, y: number, radius: number, fill: Fill, options?: PaintOptions): void;
  drawLine(
    x0: number,
    y0: number,
    x1: number,
    y1: number,
    strokeWidth: number,
    fill: Fill,
    options?: PaintOptions,
  ): void;
  /** Fills a shape that narrows from startRadius at start to a point at end. */
  drawTaper(start: Vector2, end: Vector2, startRadius: number, fill: Fill): void;
  drawGlow(x: number, y: number, radius: number, color: string, alpha: number): void;
  /** x is the center of the text. */
  drawLabel(text: string, x: number, baselineY: number, size: number, color: string, family?: 'serif' | 'sans'): void;
  createLinearGradient(x0: number, y0: number, x1: number, y1: number, colors: string[], stops?: number[]): SkShader;
  createVerticalGradient(y0: number, y1: number, colors: string[], stops?: number[]): SkShader;
  createHorizontalGradient(x0: number, x1: number, colors: string[], stops?: number[]): SkShader;
  createRadialGradient(x: number, y: number, radius: number, colors: string[], stops?: number[]): SkShader;
  createWoodShader(darkColor: string, lightColor: string, seed: number, isVertical?: boolean): SkShader;
  withPlacement(placement: Placement, draw: () => void): void;
  withClip(shape: string | Rectangle, draw: () => void): void;
}

/** Multiplies the channels of color by gain. The result must not exceed white. */
export function scaleColor(color: string, gain: number): string {
  return mixHexColors('#000000', color, Math.min(gain, 1 / Math.max(...parseHexColor(color))));
}

export function formatPolyline(points: Vector2[]): string {
  return `M${points.map(([x, y]) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}`;
}

export function createPainter(canvas: SkCanvas, scope: DrawingScope, materials: Materials): Painter {
  const { Skia, ClipOp } = scope.graphics;
  const { createPaint } = scope;
  const painter: Painter = {
    canvas,
    scope,
    materials,
    drawPath: (svg, fill, options) => canvas.drawPath(scope.parsePath(svg), createPaint(fill, options)),
    drawBox: (x, y, width, height, radius, fill, options) =>
      canvas.drawRRect(Skia.RRectXY(Skia.XYWHRect(x, y, width, height), radius, radius), createPaint(fill, options)),
    drawOval: (x, y, radiusX, radiusY, fill, options) =>
      canvas.drawOval(Skia.XYWHRect(x - radiusX, y - radiusY, radiusX * 2, radiusY * 2), createPaint(fill, options)),
    drawCircle: (x, y, radius, fill, options) => canvas.drawCircle(x, y, radius, createPaint(fill, options)),
    drawLine: (x0, y0, x1, y1, strokeWidth, fill, options) =>
      canvas.drawLine(x0, y0, x1, y1, createPaint(fill, { ...options, strokeWidth })),
    drawTaper: ([x, y], [endX, endY], radius, fill) => {
      const length = Math.hypot(endX - x, endY - y);
      const degrees = toDegrees(Math.atan2(endY - y, endX - x));
      const outline = `M0 ${-radius}Q${length * 0.6} ${-radius * 1.2} ${length} 0Q${length * 0.6} ${radius * 1.2} 0 ${radius}Z`;
      withTransform(canvas, { x, y, degrees }, () => painter.drawPath(outline, fill));
    },
    drawGlow: (x, y, radius, color, alpha) => {
      const colors = [1, 0.62, 0.26, 0.07, 0].map((gain) => color + formatHexChannel(alpha * gain));
      painter.drawCircle(x, y, radius, painter.createRadialGradient(x, y, radius, colors));
    },
    drawLabel: (text, x, baselineY, size, color, family = 'serif') =>
      scope
        .track(createTextPainter(scope.graphics, materials.typefaces[family], size))
        .drawText(canvas, text, x, baselineY, createPaint(color), 0.5),
    createLinearGradient: (x0, y0, x1, y1, colors, stops) =>
      scope.createLinearGradient([x0, y0], [x1, y1], colors, stops),
    createVerticalGradient: (y0, y1, colors, stops) => scope.createLinearGradient([0, y0], [0, y1], colors, stops),
    createHorizontalGradient: (x0, x1, colors, stops) => scope.createLinearGradient([x0, 0], [x1, 0], colors, stops),
    createRadialGradient: (x, y, radius, colors, stops) => scope.createRadialGradient([x, y], radius, colors, stops),
    createWoodShader: (darkColor, lightColor, seed, isVertical = false) =>
      scope.track(
        materials.woodEffect.makeShaderWithChildren(
          [...parseHexColor(darkColor), ...parseHexColor(lightColor), seed, Number(isVertical)],
          [materials.noiseShader],
        ),
      ),
    withPlacement: (placement, draw) => withTransform(canvas, placement, draw),
    withClip: (shape, draw) => {
      canvas.save();
      if (typeof shape === 'string') canvas.clipPath(scope.parsePath(shape), ClipOp.Intersect, true);
      else canvas.clipRect(shape, ClipOp.Intersect, true);
      draw();
      canvas.restore();
    },
  };
  return painter;
}
