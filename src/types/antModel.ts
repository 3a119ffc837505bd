import type { AntView } from './antSprite';
import type { Vector2 } from './geometry';

export type AntPartName = 'head' | 'antenna' | 'mandible' | 'thorax' | 'petiole' | 'gaster' | 'leg';

/** Skeleton space: x forward, y to the ant's right, z up, with the ground at z = 0. A worker is about 100 long. */
export type Vector3 = readonly [x: number, y: number, z: number];

type Vector4 = readonly [number, number, number, number];

/** A closed shape in unit space: x runs from 0 to 1 along the part, and y from -1 to 1 across it. */
export interface Outline {
  points: readonly Vector2[];
  /** The `profile` uniform of the chitin shader. */
  profile: readonly number[];
}

/** An ellipse of a second color, in the part's unit space. */
export type ColorPatch = readonly [color: string, x: number, y: number, radiusX: number, radiusY: number];

/** A Gaussian bump in the part's unit space; a negative height is a dent. */
export type Bump = readonly [x: number, y: number, radiusX: number, radiusY: number, height: number];

export interface Material {
  color: string;
  patch?: ColorPatch;
  /** The color of thin cuticle, at joints and margins. */
  amberColor?: string;
  /** The strength of amberColor at each end of the part. */
  amberEnds?: Vector2;
  gloss?: number;
  grain?: number;
  /** The density of fine, flat hair. */
  silk?: number;
  translucency?: number;
  exposure?: number;
  /** Thickness towards the viewer, relative to the half width. */
  depth?: number;
  doming?: number;
  facetSize?: number;
  ribCount?: number;
  /** The unit x of up to four sutures; a negative value disables one. */
  sutures?: Vector4;
  sutureBows?: Vector4;
  sutureDepth?: number;
  /** The strength of the translucent band behind each suture. */
  margin?: number;
  /** The unit length over which the part fades in from x = 0. */
  rootFade?: number;
  bumps?: readonly Bump[];
}

export interface PartDetails {
  isBody?: boolean;
  isLimb?: boolean;
  /** The part lies on another one and casts no shadow on the ground. */
  isSurfaceDetail?: boolean;
  /** The part is nearly level with the one below, so it has little rim light and occlusion. */
  isFlush?: boolean;
  isWingScar?: boolean;
  castsShadow?: boolean;
  hairCount?: number;
  /** 1 leans the hairs towards +x and -1 towards -x. */
  hairLean?: number;
  hasHairRows?: boolean;
  bristleCount?: number;
  hasSpur?: boolean;
  hasClaws?: boolean;
  hasClypeus?: boolean;
}

/** An outline that starts at (x, y), extends by length along angle, and is shaded as an inflated solid. */
export interface Solid extends Material, PartDetails {
  outline: Outline;
  x: number;
  y: number;
  angle: number;
  length: number;
  halfWidth: number;
  /** -1 mirrors the outline about its long axis. */
  flip?: number;
}

export interface AntPart extends Solid {
  name: AntPartName;
  start: Vector3;
  end: Vector3;
}

export interface Wing {
  x: number;
  y: number;
  degrees: number;
  length: number;
  /** Scales the width; a negative value mirrors the wing. */
  widthScale: number;
}

export interface AntPose {
  view: AntView;
  /** The position in the gait cycle, or null while standing. */
  gaitPhase: number | null;
  /** Each from -1 (forward) to 1 (outward). */
  antennaSweep: readonly [left: number, right: number];
  /** From 0 (closed) to 1. */
  mandibleOpening: number;
  /** 'dead' and 'pupa' apply to the side view only. */
  posture: 'alive' | 'dead' | 'pupa';
  /** From 0 (folded along the back) to 1 (spread), or null without wings. */
  wingSpread: number | null;
}

export interface AntModel {
  view: AntView;
  /** In painting order, with the head towards +x. */
  parts: AntPart[];
  wings: Wing[];
  /** The point between the mandibles. */
  loadAnchor: Vector2;
  bodyLength: number;
  /** The x of the middle of the body. */
  centerX: number;
  /** The distance per gait cycle at which planted feet do not slide. */
  strideLength: number;
  hairDensity: number;
}

/** The middle of the body (top view) or the ground below it (side view), with the heading in radians. */
export interface AntPlacement {
  x: number;
  y: number;
  heading: number;
  length: number;
}

export type HeadShape = 'oval' | 'rounded' | 'square' | 'heart' | 'trapezoid';
export type ThoraxShape = 'saddle' | 'domed' | 'wedge' | 'queen';

interface BodySegment {
  length: number;
  halfWidth: number;
  color: string;
  patch?: ColorPatch;
}

/** The proportions, in skeleton units, and the colors of one caste. */
export interface AntAnatomy {
  isQueen: boolean;
  cuticle: { gloss: number; grain: number; silk: number; amberColor: string; hairDensity: number };
  head: BodySegment & { shape: HeadShape; eyeSize: number; furrowDepth?: number; hasOcelli?: boolean };
  mandible: { length: number; toothCount: number; color: string };
  /** segmentCount excludes the scape. */
  antenna: { scapeLength: number; segmentCount: number; clubSegmentCount: number; color: string };
  thorax: BodySegment & { shape: ThoraxShape; plateColor?: string; grain?: number; hasSpines?: boolean };
  petiole: { nodeCount: 1 | 2; halfWidth: number; color: string };
  gaster: BodySegment & { sutures: Vector4; margin: number; hasSting?: boolean };
  leg: { scale: number; thickness: number; color: string; coxaColor?: string; tarsusColor: string };
}
