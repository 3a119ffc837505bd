import type { Farm } from '../../../types/farm';
import type { FarmView } from '../../../types/farmRendering';
import type { Rectangle, SceneFrame } from '../../../types/scene';
import { clamp, lerp, smoothstep } from '../../math';
import { computeAntPose, createAntPose } from '../../simulation/farm/antPose';
import { FARM_HEIGHT_MM, FARM_WIDTH_MM } from '../../simulation/farm/farmGeometry';

export const GLASS_RECT: Rectangle = { x: 0, y: 0, width: FARM_WIDTH_MM, height: FARM_HEIGHT_MM };

const MAGNIFICATION_START_SCALE = 4.6;
const MAGNIFICATION_END_SCALE = 9;
const FOLLOWING_FADE_DURATION_S = 0.4;

/** Returns value moved toward target by the share of a fade of durationS that passes in elapsedS. */
export function advanceFade(value: number, target: number, durationS: number, elapsedS: number): number {
  const step = elapsedS / durationS;
  return clamp(target, value - step, value + step);
}

function getVisibleRect({ camera, viewport }: SceneFrame, bounds: Rectangle): Rectangle {
  const halfWidth = (viewport.widthPt / 2 + viewport.overscanPt) / camera.scale;
  const halfHeight = (viewport.heightPt / 2 + viewport.overscanPt) / camera.scale;
  const x = Math.max(bounds.x, camera.centerX - halfWidth);
  const y = Math.max(bounds.y, camera.centerY - halfHeight);
  const width = Math.min(bounds.x + bounds.width, camera.centerX + halfWidth) - x;
  const height = Math.min(bounds.y + bounds.height, camera.centerY + halfHeight) - y;
  return { x, y, width, height };
}

/** The followed ant is not at the camera's center when a panel covers part of the screen. */
function getFocusY(farm: Farm, { followedAntId, camera, viewport, time }: SceneFrame): number {
  const ant = followedAntId === null ? undefined : farm.adultsById.get(followedAntId);
  if (!ant) return camera.centerY;
  const pose = createAntPose();
  computeAntPose(farm.nest, ant, time, pose);
  const maxOffsetMm = viewport.heightPt / 4 / camera.scale;
  return clamp(pose.y, camera.centerY - maxOffsetMm, camera.centerY + maxOffsetMm);
}

/** bounds limits what is drawn. previousView is null for the first frame. */
export function createFarmView(
  farm: Farm,
  frame: SceneFrame,
  bounds: Rectangle,
  previousView: FarmView | null,
): FarmView {
  const { camera, viewport } = frame;
  const elapsedS = previousView ? Math.max(0, frame.animationTimeS - previousView.frame.animationTimeS) : Infinity;
  const magnification = smoothstep(MAGNIFICATION_START_SCALE, MAGNIFICATION_END_SCALE, camera.scale);
  const followingTarget = frame.followedAntId === null ? 0 : 1;
  const followingRatio = advanceFade(
    previousView?.followingRatio ?? 0,
    followingTarget,
    FOLLOWING_FADE_DURATION_S,
    elapsedS,
  );
  const defocus = followingRatio * magnification;
  return {
    frame: { ...frame },
    visibleRect: getVisibleRect(frame, bounds),
    pixelsPerMm: camera.scale * viewport.pixelRatio,
    magnification,
    followingRatio,
    defocus,
    focusY: lerp(camera.centerY, getFocusY(farm, frame), defocus),
    elapsedS,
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
