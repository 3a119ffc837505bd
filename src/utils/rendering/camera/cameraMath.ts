import type { CameraLimits, SceneArea } from '../../../types/camera';
import type { Point } from '../../../types/geometry';
import type { Camera, Rectangle } from '../../../types/scene';

// Gesture callbacks call these functions on the UI thread, so each is a worklet and is declared before its callers.

export function convertScreenToWorld(camera: Camera, area: SceneArea, point: Point): Point {
  'worklet';
  return {
    x: camera.centerX + (point.x - area.widthPt / 2) / camera.scale,
    y: camera.centerY + (point.y - area.heightPt / 2) / camera.scale,
  };
}

export function convertWorldToScreen(camera: Camera, area: SceneArea, point: Point): Point {
  'worklet';
  return {
    x: (point.x - camera.centerX) * camera.scale + area.widthPt / 2,
    y: (point.y - camera.centerY) * camera.scale + area.heightPt / 2,
  };
}

export function getRectangleCenter(rectangle: Rectangle): Point {
  'worklet';
  return { x: rectangle.x + rectangle.width / 2, y: rectangle.y + rectangle.height / 2 };
}

/** Returns the camera that draws worldPoint at screenPoint. */
export function createAnchoredCamera(area: SceneArea, worldPoint: Point, screenPoint: Point, scale: number): Camera {
  'worklet';
  return {
    centerX: worldPoint.x - (screenPoint.x - area.widthPt / 2) / scale,
    centerY: worldPoint.y - (screenPoint.y - area.heightPt / 2) / scale,
    scale,
  };
}

export function clampScale(scale: number, limits: CameraLimits): number {
  'worklet';
  return Math.min(Math.max(scale, limits.minScale), limits.maxScale);
}

function clampAxis(center: number, viewLength: number, boundsStart: number, boundsLength: number): number {
  'worklet';
  const boundsCenter = boundsStart + boundsLength / 2;
  const maxOffset = Math.max(0, (boundsLength - viewLength) / 2);
  return Math.min(Math.max(center, boundsCenter - maxOffset), boundsCenter + maxOffset);
}

export function clampCamera(camera: Camera, limits: CameraLimits): Camera {
  'worklet';
  const { area, bounds } = limits;
  const scale = clampScale(camera.scale, limits);
  const screenFocus = getRectangleCenter(area.freeRect);
  const worldFocus = convertScreenToWorld(camera, area, screenFocus);
  const clampedFocus = {
    x: clampAxis(worldFocus.x, area.freeRect.width / scale, bounds.x, bounds.width),
    y: clampAxis(worldFocus.y, area.freeRect.height / scale, bounds.y, bounds.height),
  };
  return createAnchoredCamera(area, clampedFocus, screenFocus, scale);
}

export function panCamera(camera: Camera, limits: CameraLimits, deltaXPt: number, deltaYPt: number): Camera {
  'worklet';
  const { centerX, centerY, scale } = camera;
  return clampCamera({ centerX: centerX - deltaXPt / scale, centerY: centerY - deltaYPt / scale, scale }, limits);
}

/** Multiplies the scale by factor and keeps the world point under screenPoint in position. */
export function zoomCamera(camera: Camera, limits: CameraLimits, screenPoint: Point, factor: number): Camera {
  'worklet';
  const worldPoint = convertScreenToWorld(camera, limits.area, screenPoint);
  const scale = clampScale(camera.scale * factor, limits);
  return clampCamera(createAnchoredCamera(limits.area, worldPoint, screenPoint, scale), limits);
}

export function areCamerasEqual(first: Camera, second: Camera): boolean {
  'worklet';
  return first.centerX === second.centerX && first.centerY === second.centerY && first.scale === second.scale;
}

/** Returns the camera that shows worldPoint at the center of the free area, within limits. */
export function createFocusedCamera(limits: CameraLimits, worldPoint: Point, scale: number): Camera {
  const screenFocus = getRectangleCenter(limits.area.freeRect);
  return clampCamera(createAnchoredCamera(limits.area, worldPoint, screenFocus, clampScale(scale, limits)), limits);
}

/** Returns the camera that shows the whole scene. */
export function createOverviewCamera(limits: CameraLimits): Camera {
  const { area, bounds, minScale } = limits;
  return createAnchoredCamera(area, getRectangleCenter(bounds), getRectangleCenter(area.overviewRect), minScale);
}

/** Returns the scale at which viewWidth world units span the shorter side of the scene. */
export function getScaleForViewWidth(area: SceneArea, viewWidth: number): number {
  return Math.min(area.widthPt, area.heightPt) / viewWidth;
}

/** Returns the largest scale at which all of rectangle lies within area.overviewRect. */
export function getFitScale(area: SceneArea, rectangle: Rectangle): number {
  return Math.min(area.overviewRect.width / rectangle.width, area.overviewRect.height / rectangle.height);
}

export function isAtOverview(camera: Camera, limits: CameraLimits): boolean {
  return camera.scale <= limits.minScale * 1.01;
}
