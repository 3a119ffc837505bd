import type { CameraLimits } from '../../../types/camera';
import type { Point } from '../../../types/geometry';
import type { Camera } from '../../../types/scene';
import { clampCamera, convertWorldToScreen, createAnchoredCamera, getRectangleCenter } from './cameraMath';

/** However fast the target moves, it gets no further than this from the focus once it has been this close. */
const MAX_LAG_PT = 56;
const SETTLED_OFFSET_PT = 0.5;

export interface FollowTracker {
  /** Returns the camera that keeps target near the center of the free area, at camera's scale. */
  trackTarget(camera: Camera, limits: CameraLimits, target: Point, deltaMs: number): Camera;
  /** Returns true when the camera has stopped moving. */
  isSettled(): boolean;
}

/** settleTimeMs is the time constant with which the target returns to the focus. */
export function createFollowTracker(settleTimeMs: number): FollowTracker {
  let previousCamera: Camera | null = null;
  let maxOffsetPt = Infinity;
  let stepPt = Infinity;

  return {
    trackTarget: (camera, limits, target, deltaMs) => {
      const { area } = limits;
      const focus = getRectangleCenter(area.freeRect);
      const startCamera = previousCamera ?? camera;
      const position = convertWorldToScreen(startCamera, area, target);
      const offsetPt = Math.hypot(position.x - focus.x, position.y - focus.y);

      const decay = Math.exp(-deltaMs / settleTimeMs);
      maxOffsetPt = Math.max(MAX_LAG_PT, Math.min(maxOffsetPt, offsetPt) * decay);
      const ratio = offsetPt === 0 ? 0 : Math.min(decay, maxOffsetPt / offsetPt);
      const anchor = { x: focus.x + (position.x - focus.x) * ratio, y: focus.y + (position.y - focus.y) * ratio };

      const nextCamera = clampCamera(createAnchoredCamera(area, target, anchor, camera.scale), limits);
      const distance = Math.hypot(nextCamera.centerX - startCamera.centerX, nextCamera.centerY - startCamera.centerY);
      stepPt = deltaMs === 0 ? Infinity : (distance * camera.scale) / (1 - decay);
      previousCamera = nextCamera;
      return nextCamera;
    },
    isSettled: () => stepPt < SETTLED_OFFSET_PT,
  };
}
