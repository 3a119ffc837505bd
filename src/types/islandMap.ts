import type { SkCanvas, SkColor, SkImage, SkRect } from '@shopify/react-native-skia';

import type { Island, IslandWeather } from './island';
import type { SceneFrame } from './scene';
import type { Season } from './simulation';
import type { IslandBounds } from './terrain';

/** Maps metres to screen points in double precision, so that Skia receives only small numbers. */
export interface MapView {
  /** Points per metre. */
  scale: number;
  /** The position in metres of the viewport's top left corner. */
  originX: number;
  originY: number;
  widthPt: number;
  heightPt: number;
  /** The area to draw, overscan included: in points, and in metres. */
  rect: SkRect;
  bounds: IslandBounds;
  /** Seconds for cosmetic motion; constant under reduced motion. */
  motionTimeS: number;
}

/** The scales, in points per metre, between which something fades in and out. */
export interface ZoomRange {
  fadeIn?: [start: number, end: number];
  fadeOut?: [start: number, end: number];
}

/** The foliage turns from one season to the next as progress goes from 0 to 1. */
export interface SeasonBlend {
  from: Season;
  to: Season;
  progress: number;
}

/** What changes the look of the land. */
export interface LandConditions {
  tick: number;
  seasons: SeasonBlend;
  weather: Pick<IslandWeather, 'snowCover' | 'pondIce' | 'drought'>;
  /** Null in a picture of an island that has no ants. */
  island: Island | null;
}

/** Everything that a layer needs to draw one frame. */
export interface MapScene extends LandConditions {
  canvas: SkCanvas;
  view: MapView;
  frame: SceneFrame;
  island: Island;
  weather: IslandWeather;
}

export interface AtlasFrame {
  image: SkImage;
  body: SkRect;
  shadow: SkRect | null;
  shadowColor: SkColor;
}

export interface Atlas<Name extends string> {
  /** The variants of each sprite. */
  frames: Record<Name, AtlasFrame[]>;
  dispose(): void;
}

/** One plant or stone, in metres. */
export interface ScatterSprite<Name extends string> {
  name: Name;
  x: number;
  y: number;
  radiusM: number;
  angle: number;
  /** In [0, 1); selects the variant. */
  variant: number;
  /** In [0, 1); decides when the sprite turns with the season, thins out or regrows. */
  rank: number;
  tint: SkColor;
  passIndex: number;
}
