import type { SkCanvas, SkImage, SkPaint, SkShader } from '@shopify/react-native-skia';

import type { Vector2 } from '../../src/types/geometry';
import { clamp, toDegrees } from '../../src/utils/math';
import { withTransform } from '../../src/utils/rendering/common/canvas';
import { formatHexChannel, type Rgb } from '../../src/utils/rendering/common/color';
import { withDrawingScope, type DrawingScope } from '../../src/utils/rendering/common/drawingScope';
import { ORIGIN } from './geometry';

/** #RRGGBB, #RRGGBBAA or channels in [0, 1]. */
type Color = string | Rgb;
export type Box = [x: number, y: number, width: number, height: number];

interface Style {
  color?: Color;
  shader?: SkShader;
  alpha?: number;
  /** The stroke width. A shape without one is filled. */
  width?: number;
  blur?: number;
  cornerRadius?: number;
}

/** Draws vector shapes with one style object each. The default color is white. */
export class Painter {
  constructor(
    private readonly scope: DrawingScope,
    private readonly canvas: SkCanvas,
  ) {}

  /** points is an array, or an SVG list such as '0,0 1,2'. */
  drawPolygon(points: string | Vector2[], style: Style): void {
    this.drawPath(`${convertToSvgPath(points)}Z`, style);
  }

  drawPolyline(points: string | Vector2[], style: Style): void {
    this.drawPath(convertToSvgPath(points), style);
  }

  drawPath(svgPath: string, style: Style): void {
    this.drawWithStyle(style, (paint) => this.canvas.drawPath(this.scope.parsePath(svgPath), paint));
  }

  drawCircle(center: Vector2, radius: number, style: Style): void {
    this.drawEllipse(center, radius, radius, style);
  }

  drawEllipse([x, y]: Vector2, radiusX: number, radiusY: number, style: Style): void {
    const rect = { x: x - radiusX, y: y - radiusY, width: radiusX * 2, height: radiusY * 2 };
    this.drawWithStyle(style, (paint) => this.canvas.drawOval(rect, paint));
  }

  drawBox([x, y, width, height]: Box, style: Style): void {
    const radius = style.cornerRadius ?? 0;
    const roundedRect = { rect: { x, y, width, height }, rx: radius, ry: radius };
    this.drawWithStyle(style, (paint) => this.canvas.drawRRect(roundedRect, paint));
  }

  drawImage(image: SkImage, x: number, y: number): void {
    this.canvas.drawImage(image, x, y);
  }

  drawTransformed({ origin: [x, y] = ORIGIN, angle = 0, scale = 1 }, draw: () => void): void {
    withTransform(this.canvas, { x, y, degrees: toDegrees(angle), scale }, draw);
  }

  drawClipped(points: string, draw: () => void): void {
    const path = this.scope.parsePath(`${convertToSvgPath(points)}Z`);
    this.canvas.save();
    this.canvas.clipPath(path, this.scope.graphics.ClipOp.Intersect, true);
    draw();
    this.canvas.restore();
  }

  createLinearGradient(start: Vector2, end: Vector2, colors: Color[]): SkShader {
    return this.scope.createLinearGradient(start, end, colors.map(convertToHex));
  }

  createRadialGradient(center: Vector2, radius: number, colors: Color[]): SkShader {
    return this.scope.createRadialGradient(center, radius, colors.map(convertToHex));
  }

  private drawWithStyle(
    { color = '#FFFFFF', shader, alpha, width, blur }: Style,
    draw: (paint: SkPaint) => void,
  ): void {
    withDrawingScope(this.scope.graphics, (scope) =>
      draw(scope.createPaint(shader ?? convertToHex(color), { alpha, strokeWidth: width, blur })),
    );
  }
}

function convertToSvgPath(points: string | Vector2[]): string {
  return `M${typeof points === 'string' ? points : points.map(([x, y]) => `${x.toFixed(5)},${y.toFixed(5)}`).join(' ')}`;
}

function convertToHex(color: Color): string {
  if (typeof color === 'string') return color;
  return `#${color.map((channel) => formatHexChannel(clamp(channel, 0, 1))).join('')}`;
}
