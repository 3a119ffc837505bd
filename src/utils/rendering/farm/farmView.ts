import type { FarmView } from '../../../types/farmRendering';
import type { Rectangle, SceneFrame } from '../../../types/scene';
import { FARM_HEIGHT_MM, FARM_WIDTH_MM } from '../../simulation/farm/farmGeometry';
import { clamp, smoothstep } from '../common/math';

export const GLASS_RECT: Rectangle = { x: 0, y: 0, width: FARM_WIDTH_MM, height: FARM_HEIGHT_MM };

const MAGNIFICATION_START_SCALE = 5;
const MAGNIFICATION_END_SCALE = 13;

/** bounds limits what is drawn. previousView is null for the first frame. */
export function createFarmView(frame: SceneFrame, bounds: Rectangle, previousView: FarmView | null): FarmView {
  const { camera, viewport } = frame;
  const halfWidth = (viewport.widthPt / 2 + viewport.overscanPt) / camera.scale;
  const halfHeight = (viewport.heightPt / 2 + viewport.overscanPt) / camera.scale;
  const x = Math.max(bounds.x, camera.centerX - halfWidth);
  const y = Math.max(bounds.y, camera.centerY - halfHeight);
  const width = Math.min(bounds.x + bounds.width, camera.centerX + halfWidth) - x;
  const height = Math.min(bounds.y + bounds.height, camera.centerY + halfHeight) - y;
  return {
    frame: { ...frame },
    visibleRect: { x, y, width, height },
    pixelsPerMm: camera.scale * viewport.pixelRatio,
    magnification: smoothstep(MAGNIFICATION_START_SCALE, MAGNIFICATION_END_SCALE, camera.scale),
    elapsedS: previousView ? Math.max(0, frame.animationTimeS - previousView.frame.animationTimeS) : Infinity,
  };
}

/** Returns whether (x, y) lies within margin of rectangle. */
export function isNearRectangle(rectangle: Rectangle, x: number, y: number, margin: number): boolean {
  return (
    x > rectangle.x - margin &&
    x < rectangle.x + rectangle.width + margin &&
    y > rectangle.y - margin &&
    y < rectangle.y + rectangle.height + margin
  );
}

/** Returns value moved toward target by the share of a fade of durationS that has passed since the previous frame. */
export function advanceFade(value: number, target: number, durationS: number, view: FarmView): number {
  const step = view.elapsedS / durationS;
  return clamp(target, value - step, value + step);
}
