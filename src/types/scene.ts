import type { SkCanvas } from '@shopify/react-native-skia';

import type { Colony } from './colony';
import type { SkyState } from './sky';

/** A point in millimetres (farm) or metres (island). */
export interface SceneLocation {
  scene: 'farm' | 'island';
  x: number;
  y: number;
}

/** Something that is happening now, which a tour can show. */
export interface SceneSubject {
  kind: string;
  location: SceneLocation;
  /** The suggested width of the view, in the scene's units. */
  viewWidth: number;
  /** The ant that the camera follows during the hold, if any. */
  antId: number | null;
}

export interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** A world point (x, y) is drawn at ((x - centerX) * scale + widthPt / 2, (y - centerY) * scale + heightPt / 2). */
export interface Camera {
  centerX: number;
  centerY: number;
  /** Points per world unit. */
  scale: number;
}

export interface Viewport {
  widthPt: number;
  heightPt: number;
  /** Device pixels per point. */
  pixelRatio: number;
  /** The margin to draw beyond each edge, which the UI thread reveals when a gesture outruns the recording. */
  overscanPt: number;
}

export interface SceneFrame {
  camera: Camera;
  viewport: Viewport;
  /** The fractional tick to draw, in [colony.tick, colony.tick + 1). */
  time: number;
  /** The simulation speed, or 0 while the simulation is not advancing. */
  speed: number;
  /** Real seconds from an arbitrary origin, for cosmetic motion such as waves and mist. */
  animationTimeS: number;
  sky: SkyState;
  /** The ant with the selection ring. */
  selectedAntId: number | null;
  /** The ant that Ant cam follows, drawn with the live model when large enough. */
  followedAntId: number | null;
  isScentVisible: boolean;
  /** False in thumbnails and Cinematic. */
  areLabelsVisible: boolean;
  isReducedMotion: boolean;
  /** The maximum number of moving ant sprites; at least 300. */
  spriteBudget: number;
}

/** Returns the id of the nearest ant that the latest frame showed; a crowd is thinned. Lengths are in the scene's units. */
export type DrawnAntFinder = (x: number, y: number, maxDistance: number) => number | null;

export interface SceneRenderer<Frame extends SceneFrame = SceneFrame> {
  /**
   * Draws in screen points, with the origin at the viewport's top left.
   * Returns true when another frame is needed even if the simulation is paused and the camera is at rest
   * (tiles or images are pending, or a fade is in progress).
   */
  draw(canvas: SkCanvas, colony: Colony, frame: Frame): boolean;
  dispose(): void;
}

/** A renderer of a scene in which the player can tap an ant. */
export interface PickableRenderer extends SceneRenderer {
  findDrawnAnt: DrawnAntFinder;
}
