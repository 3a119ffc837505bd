import type { BlendMode, SkPaint, SkPath, SkShader } from '@shopify/react-native-skia';

import type { Vector2 } from '../../../types/geometry';
import type { Graphics } from '../../../types/graphics';

export interface PaintOptions {
  alpha?: number;
  /** Makes the paint a stroke with round caps and joins. */
  strokeWidth?: number;
  /** The sigma of a Gaussian mask blur, in canvas units. */
  blur?: number;
  blendMode?: keyof typeof BlendMode;
}

/** Creates Skia objects and disposes of them together. Colors are #RRGGBB or #RRGGBBAA. */
export interface DrawingScope {
  graphics: Graphics;
  track<Resource extends { dispose(): void }>(resource: Resource): Resource;
  createPaint(fill: string | SkShader, options?: PaintOptions): SkPaint;
  parsePath(svg: string): SkPath;
  createPolygon(points: readonly Vector2[]): SkPath;
  createLinearGradient(start: Vector2, end: Vector2, colors: string[], stops?: number[]): SkShader;
  createRadialGradient(center: Vector2, radius: number, colors: string[], stops?: number[]): SkShader;
  createSweepGradient(center: Vector2, colors: string[], stops?: number[]): SkShader;
  dispose(): void;
}

export function createDrawingScope(graphics: Graphics): DrawingScope {
  const { Skia, BlendMode, BlurStyle, PaintStyle, StrokeCap, StrokeJoin, TileMode } = graphics;
  // The native SkMaskFilter has no dispose method, although its type declares one.
  const resources: { dispose?(): void }[] = [];
  const toSkPoint = ([x, y]: Vector2): { x: number; y: number } => ({ x, y });
  const parseColors = (colors: string[]): Float32Array[] => colors.map((color) => Skia.Color(color));

  function track<Resource extends { dispose(): void }>(resource: Resource): Resource {
    resources.push(resource);
    return resource;
  }

  function createPaint(fill: string | SkShader, { alpha, strokeWidth, blur, blendMode }: PaintOptions = {}): SkPaint {
    const paint = track(Skia.Paint());
    paint.setAntiAlias(true);
    if (typeof fill === 'string') paint.setColor(Skia.Color(fill));
    else paint.setShader(fill);
    if (alpha !== undefined) paint.setAlphaf(alpha);
    if (strokeWidth) {
      paint.setStyle(PaintStyle.Stroke);
      paint.setStrokeWidth(strokeWidth);
      paint.setStrokeCap(StrokeCap.Round);
      paint.setStrokeJoin(StrokeJoin.Round);
    }
    if (blur) paint.setMaskFilter(track(Skia.MaskFilter.MakeBlur(BlurStyle.Normal, blur, true)));
    if (blendMode) paint.setBlendMode(BlendMode[blendMode]);
    return paint;
  }

  function parsePath(svg: string): SkPath {
    const path = Skia.Path.MakeFromSVGString(svg);
    if (path === null) throw new SyntaxError(`Invalid SVG path data in svg: ${svg.slice(0, 80)}`);
    return track(path);
  }

  return {
    graphics,
    track,
    createPaint,
    parsePath,
    createPolygon: (points) => track(track(Skia.PathBuilder.Make()).addPoly(points.map(toSkPoint), true).build()),
    createLinearGradient: (start, end, colors, stops) =>
      track(
        Skia.Shader.MakeLinearGradient(
          toSkPoint(start),
          toSkPoint(end),
          parseColors(colors),
          stops ?? null,
          TileMode.Clamp,
        ),
      ),
    createRadialGradient: (center, radius, colors, stops) =>
      track(
        Skia.Shader.MakeRadialGradient(toSkPoint(center), radius, parseColors(colors), stops ?? null, TileMode.Clamp),
      ),
    createSweepGradient: ([x, y], colors, stops) =>
      track(Skia.Shader.MakeSweepGradient(x, y, parseColors(colors), stops ?? null, TileMode.Clamp)),
    dispose: () => resources.splice(0).forEach((resource) => resource.dispose?.()),
  };
}

/** Runs draw with a new scope and then disposes of it. A recorded picture keeps its own references. */
export function withDrawingScope<Result>(graphics: Graphics, draw: (scope: DrawingScope) => Result): Result {
  const scope = createDrawingScope(graphics);
  try {
    return draw(scope);
  } finally {
    scope.dispose();
  }
}
