import type { SkPicture } from '@shopify/react-native-skia';

import type { Camera, Rectangle } from './scene';

/** The scene's size and its visible parts, in points. */
export interface SceneArea {
  widthPt: number;
  heightPt: number;
  /** The part between the header and the bottom bar, into which the overview fits. */
  overviewRect: Rectangle;
  /** The part of overviewRect that no card or sheet covers; the camera centers its target here. */
  freeRect: Rectangle;
}

export interface CameraLimits {
  area: SceneArea;
  /** The world rectangle that area.freeRect stays inside, or is centered on when it is the larger of the two. */
  bounds: Rectangle;
  minScale: number;
  maxScale: number;
}

/** A flight zooms out on the way, a glide moves in a straight line, and a zoom changes only the scale. */
export type CameraMotionKind = 'flight' | 'glide' | 'zoom';

export interface CameraMotion {
  kind: CameraMotionKind;
  from: Camera;
  to: Camera;
}

/** The JavaScript thread's handle on the camera, which lives on the UI thread. */
export interface CameraController {
  /** Returns the latest camera that the UI thread reported. */
  getCamera(): Camera;
  setLimits(limits: CameraLimits): void;
  /** A durationMs of 0 jumps. */
  moveCamera(kind: CameraMotionKind, target: Camera, durationMs: number): void;
}

/** A picture of the scene in screen points, with the camera and size that it was recorded for. */
export interface RecordedFrame {
  picture: SkPicture;
  camera: Camera;
  widthPt: number;
  heightPt: number;
  /** True when camera's center follows an ant, and so replaces the UI thread's. */
  isFollowing: boolean;
}
