import type { SkCanvas, SkImage } from '@shopify/react-native-skia';

import type { AntModel, AntPlacement, Solid } from '../../src/types/antModel';
import type { Vector2 } from '../../src/types/geometry';
import type { Graphics } from '../../src/types/graphics';
import { toRadians } from '../../src/utils/math';
import { type AntStyle, createAntPainter } from '../../src/utils/rendering/ant/antPainter';
import { getSolidPolygon } from '../../src/utils/rendering/ant/model/outline';
import { OUTLINES } from '../../src/utils/rendering/ant/model/shapes';
import {
  createSolidPainter,
  getShadowOffset,
  type ScreenOrientation,
  type SolidStyle,
} from '../../src/utils/rendering/ant/solidPainter';
import { type Placement, renderImage, withTransform } from '../../src/utils/rendering/common/canvas';
import { type DrawingScope, type PaintOptions, withDrawingScope } from '../../src/utils/rendering/common/drawingScope';

export interface ArtContext extends DrawingScope {
  canvas: SkCanvas;
}

/** Draws one subject around the origin, in the units of the ant model. */
export type Artwork = (context: ArtContext) => void;

export type SolidOptions = Omit<Solid, 'x' | 'y' | 'angle' | 'length' | 'halfWidth' | 'outline'> &
  Partial<Pick<Solid, 'outline'>>;

/** [x, y, degrees, length, halfWidth] of a solid centered on (x, y). */
export type SolidPlacement = [x: number, y: number, degrees: number, length: number, halfWidth: number];

export function renderArtwork(
  graphics: Graphics,
  widthPx: number,
  heightPx: number,
  placement: Placement,
  artwork: Artwork,
): SkImage {
  return renderImage(graphics, widthPx, heightPx, (canvas) =>
    withDrawingScope(graphics, (scope) => drawAt({ ...scope, canvas }, placement, artwork)),
  );
}

export function drawAt(context: ArtContext, placement: Placement, artwork: Artwork): void {
  withTransform(context.canvas, placement, () => artwork(context));
}

export function drawSvgPath(
  context: ArtContext,
  svg: string,
  fill: Parameters<ArtContext['createPaint']>[0],
  options?: PaintOptions,
): void {
  context.canvas.drawPath(context.parsePath(svg), context.createPaint(fill, options));
}

export function drawClipped(context: ArtContext, svg: string, draw: () => void): void {
  context.canvas.save();
  context.canvas.clipPath(context.parsePath(svg), context.graphics.ClipOp.Intersect, true);
  draw();
  context.canvas.restore();
}

export function createSegment([x, y]: Vector2, [endX, endY]: Vector2, halfWidth: number, options: SolidOptions): Solid {
  return {
    outline: OUTLINES.ellipse,
    x,
    y,
    halfWidth,
    angle: Math.atan2(endY - y, endX - x),
    length: Math.hypot(endX - x, endY - y),
    ...options,
  };
}

export function createSolid([x, y, degrees, length, halfWidth]: SolidPlacement, options: SolidOptions): Solid {
  const offsetX = (Math.cos(toRadians(degrees)) * length) / 2;
  const offsetY = (Math.sin(toRadians(degrees)) * length) / 2;
  return createSegment([x - offsetX, y - offsetY], [x + offsetX, y + offsetY], halfWidth, { isBody: true, ...options });
}

function measureCanvas(canvas: SkCanvas): { pixelsPerUnit: number; orientation: ScreenOrientation } {
  const [scaleX, skewX, , skewY, scaleY] = canvas.getTotalMatrix().get();
  return {
    pixelsPerUnit: Math.hypot(scaleX, skewY),
    orientation: { angle: Math.atan2(skewY, scaleX), flip: Math.sign(scaleX * scaleY - skewX * skewY) },
  };
}

/** Draws solids over the shadow that they cast from shadowHeight; 0 omits the shadow. */
export function drawSolids(
  context: ArtContext,
  solids: Solid[],
  style: Partial<SolidStyle> = {},
  shadowHeight = 6,
): void {
  const { canvas, createPaint, createPolygon } = context;
  const { pixelsPerUnit, orientation } = measureCanvas(canvas);
  if (shadowHeight > 0) {
    const [offsetX, offsetY] = getShadowOffset(orientation);
    const shadowPaint = createPaint('#1E1006', { blur: shadowHeight * 0.22 });
    canvas.saveLayer(createPaint('#000000', { alpha: 0.42 }));
    canvas.translate(offsetX * shadowHeight, offsetY * shadowHeight);
    for (const solid of solids) canvas.drawPath(createPolygon(getSolidPolygon(solid)), shadowPaint);
    canvas.restore();
  }
  createSolidPainter(context, { pixelsPerUnit, ...style }).drawSolids(canvas, solids, orientation);
}

export function drawAntModel(
  context: ArtContext,
  model: AntModel,
  placement: AntPlacement,
  style: Partial<AntStyle> = {},
): void {
  const pixelsPerUnit = (measureCanvas(context.canvas).pixelsPerUnit * placement.length) / model.bodyLength;
  createAntPainter(context, model, { pixelsPerUnit, ...style }).drawAnt(context.canvas, model, placement);
}
