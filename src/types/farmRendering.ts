import type { SkCanvas, SkImage } from '@shopify/react-native-skia';

import type { SoilId } from './colony';
import type { Farm } from './farm';
import type { Rectangle, SceneFrame } from './scene';
import type { Season } from './simulation';
import type { SpeciesId } from './species';

export interface FarmRendererOptions {
  speciesId: SpeciesId;
  soilId: SoilId;
}

export interface NestInteriorFrame extends SceneFrame {
  season: Season;
}

export interface NestInteriorRenderer {
  /** Follows the contract of SceneRenderer.draw. frame.time is on the interior's own clock. */
  draw(canvas: SkCanvas, interior: Farm, frame: NestInteriorFrame): boolean;
  dispose(): void;
}

export interface FarmImages {
  backdrop: SkImage;
  beds: SkImage;
  grain: SkImage;
  looseGrains: SkImage;
  noise: SkImage;
  pebbles: SkImage;
  scenery: SkImage;
  /** Null unless the species builds with it. */
  log: SkImage | null;
  thatch: SkImage | null;
}

/** A frame with the values that every layer derives from it. */
export interface FarmView {
  frame: SceneFrame;
  /** The part of the scene that is on screen, overscan included, in millimeters. */
  visibleRect: Rectangle;
  /** Device pixels per millimeter. */
  pixelsPerMm: number;
  /** 0 while several rooms are in view, 1 when a single ant fills it. */
  magnification: number;
  /** Rises from 0 to 1 when the Ant cam starts to follow an ant, and falls when it stops. */
  followingRatio: number;
  /** The strength of the Ant cam's depth of field, from 0 to 1. */
  defocus: number;
  /** The level that is in focus, in millimeters. */
  focusY: number;
  /** Real seconds since the previous frame; infinite in the first frame, so that it shows every fade completed. */
  elapsedS: number;
}

/** Draws one part of the farm in millimeters. */
export interface FarmLayer {
  draw(canvas: SkCanvas, farm: Farm, view: FarmView): void;
  dispose(): void;
}
