import type { SkCanvas, SkPaint, SkPath, SkRect } from '@shopify/react-native-skia';

import type { Solid } from '../../../types/antModel';
import type { Vector2 } from '../../../types/geometry';
import { TAU } from '../../math';
import type { DrawingScope } from '../common/drawingScope';
import { type ChitinLighting, createChitinPaint } from './chitinPaint';
import { getDetailLayers, type HairStyle } from './hairs';

const MIN_HAIR_PIXELS_PER_UNIT = 1.3;
const MIN_OCCLUSION_PIXELS_PER_UNIT = 1;
const BODY_LIGHT_STEP_COUNT = 48;
const LIMB_LIGHT_STEP_COUNT = 12;
const LAYER_MARGIN = 8;
/** The offset of a shadow on the screen, per unit of height. */
const SCREEN_SHADOW_OFFSET: Vector2 = [0.2, 0.3];

export interface SolidStyle extends ChitinLighting, HairStyle {
  occlusionColor?: string;
  occlusionOpacity?: number;
}

/** How the canvas is oriented on the screen: mirrored about its x axis when flip is -1, then rotated by angle. */
export interface ScreenOrientation {
  angle: number;
  flip: number;
}

export interface SolidPainter {
  /** Paints back to front. Every call must pass the same solids in the same order, in any pose. */
  drawSolids(canvas: SkCanvas, solids: readonly Solid[], orientation: ScreenOrientation): void;
}

/** The paths and paints of one solid, built from the first pose that was drawn. */
interface PreparedSolid {
  solid: Solid;
  path: SkPath;
  details: { path: SkPath; paint: SkPaint }[];
  occlusion: { paint: SkPaint; height: number } | null;
  paintsByLightStep: Map<number, SkPaint>;
}

/** Returns the offset of a shadow per unit of height, in the canvas's space. */
export function getShadowOffset({ angle, flip }: ScreenOrientation): Vector2 {
  const [x, y] = SCREEN_SHADOW_OFFSET;
  return [Math.cos(angle) * x + Math.sin(angle) * y, (Math.cos(angle) * y - Math.sin(angle) * x) * flip];
}

/** The native saveLayer keeps a pointer to its bounds, which is only valid for a rectangle that Skia created. */
function getLayerBounds({ graphics }: DrawingScope, solids: readonly Solid[]): SkRect {
  let radius = 0;
  for (const { x, y, angle, length, halfWidth } of solids) {
    const reach = Math.max(
      Math.abs(x),
      Math.abs(y),
      Math.abs(x + Math.cos(angle) * length),
      Math.abs(y + Math.sin(angle) * length),
    );
    radius = Math.max(radius, reach + halfWidth + LAYER_MARGIN);
  }
  return graphics.Skia.XYWHRect(-radius, -radius, 2 * radius, 2 * radius);
}

function getOcclusionHeight(solid: Solid): number {
  if (solid.isFlush) return 0.6;
  return solid.isBody ? 3 : 1.5;
}

/** The painter's paths and paints are kept in scope, so drawing another pose creates almost nothing. */
export function createSolidPainter(scope: DrawingScope, style: SolidStyle): SolidPainter {
  const hasHairs = style.pixelsPerUnit >= MIN_HAIR_PIXELS_PER_UNIT && style.hairDensity !== 0;
  const hasOcclusion = style.pixelsPerUnit > MIN_OCCLUSION_PIXELS_PER_UNIT;
  const preparedSolids: PreparedSolid[] = [];

  function createOcclusion(solid: Solid): PreparedSolid['occlusion'] {
    if (!hasOcclusion || !(solid.isBody || solid.castsShadow)) return null;
    const height = getOcclusionHeight(solid);
    // SrcATop restricts the shadow to the solids that are already in the layer.
    const options = { alpha: style.occlusionOpacity ?? 0.55, blur: height * 0.33, blendMode: 'SrcATop' } as const;
    return { height, paint: scope.createPaint(style.occlusionColor ?? '#120602', options) };
  }

  function prepareSolid(solid: Solid, index: number): PreparedSolid {
    const layers = hasHairs ? getDetailLayers(solid, index, style) : [];
    return {
      solid,
      path: scope.createPolygon(solid.outline.points.map(([x, y]) => [x * solid.length, y * solid.halfWidth])),
      details: layers.map((layer) => ({
        path: scope.parsePath(layer.svg),
        paint: scope.createPaint(layer.color, layer),
      })),
      occlusion: createOcclusion(solid),
      paintsByLightStep: new Map(),
    };
  }

  function getPaint({ solid, paintsByLightStep }: PreparedSolid, screenAngle: number, screenFlip: number): SkPaint {
    const stepCount = solid.isLimb ? LIMB_LIGHT_STEP_COUNT : BODY_LIGHT_STEP_COUNT;
    const step = ((Math.round((screenAngle / TAU) * stepCount) % stepCount) + stepCount) % stepCount;
    const key = screenFlip * (step + 1);
    const paint =
      paintsByLightStep.get(key) ?? createChitinPaint(scope, solid, style, (step * TAU) / stepCount, screenFlip);
    paintsByLightStep.set(key, paint);
    return paint;
  }

  function drawSolids(canvas: SkCanvas, solids: readonly Solid[], orientation: ScreenOrientation): void {
    const [shadowX, shadowY] = getShadowOffset(orientation);
    if (hasOcclusion) canvas.saveLayer(undefined, getLayerBounds(scope, solids));
    solids.forEach((solid, index) => {
      const prepared = (preparedSolids[index] ??= prepareSolid(solid, index));
      const { x, y, angle, flip = 1 } = solid;
      const foreshortening = solid.length / prepared.solid.length;
      const cos = Math.cos(angle);
      const sin = Math.sin(angle);
      const enterSolidSpace = (originX: number, originY: number): void => {
        canvas.save();
        canvas.concat([cos * foreshortening, -sin * flip, originX, sin * foreshortening, cos * flip, originY, 0, 0, 1]);
      };
      if (prepared.occlusion !== null) {
        enterSolidSpace(x + shadowX * prepared.occlusion.height, y + shadowY * prepared.occlusion.height);
        canvas.drawPath(prepared.path, prepared.occlusion.paint);
        canvas.restore();
      }
      enterSolidSpace(x, y);
      canvas.drawPath(
        prepared.path,
        getPaint(prepared, orientation.angle + angle * orientation.flip, flip * orientation.flip),
      );
      for (const detail of prepared.details) canvas.drawPath(detail.path, detail.paint);
      canvas.restore();
    });
    if (hasOcclusion) canvas.restore();
  }

  return { drawSolids };
}
