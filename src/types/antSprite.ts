import type { SkCanvas, SkColorFilter, SkImage, SkRect } from '@shopify/react-native-skia';

/** A 'callow' is a pale, newly emerged worker. A 'flier' beats her wings where the other forms walk. */
export type AntForm = 'minor' | 'major' | 'callow' | 'queen' | 'wingedQueen' | 'flier';

export type AntView = 'top' | 'side';

/** 'pupa' is a cocoon or a naked pupa, according to the species. */
export type ItemKind =
  | 'egg'
  | 'larva'
  | 'pupa'
  | 'corpse'
  | 'wing'
  | 'soilPellet'
  | 'sawdust'
  | 'needle'
  | 'refuse'
  | 'seed'
  | 'husk'
  | 'oatFlake'
  | 'leafFragment'
  | 'leaf'
  | 'fungus'
  | 'droplet'
  | 'sugarSide'
  | 'preyPiece'
  | 'fly'
  | 'flySide'
  | 'cricket'
  | 'cricketSide'
  | 'springtail'
  | 'springtailSide';

/** One ant to draw, in canvas units. It is read at once, so a caller can reuse one object for a whole crowd. */
export interface AntSprite {
  /** The centre of the body in the top view, and the ground point below it in the side view. */
  x: number;
  y: number;
  /** Radians clockwise from +x. The side view is mirrored when the heading points left, so she stays upright. */
  heading: number;
  /** Body length from mandibles to gaster. */
  length: number;
  form: AntForm;
  view: AntView;
  isWalking: boolean;
  /** Non-negative distance walked, in body lengths. It selects the gait phase, so planted feet do not slide. */
  gaitDistance: number;
  /** Non-negative time in seconds, offset per ant. It moves the antennae of a standing ant. */
  idleSeconds: number;
  load: ItemKind | null;
}

export interface SpriteFrame {
  rect: SkRect;
  /** The position of the sprite's origin in rect, in units of the sprite's length. */
  pivotX: number;
  pivotY: number;
  /** The reciprocal of the sprite's length in pixels. */
  lengthsPerPixel: number;
}

/** One frame per level of detail, smallest first. */
export type SpriteLevels = SpriteFrame[];

/** The point between the mandibles, in body lengths from the sprite's origin. */
export interface LoadAnchor {
  x: number;
  y: number;
}

export interface FormSprites {
  /** Each view holds the walking frames followed by the idle frames. */
  top: SpriteLevels[];
  sideRight: SpriteLevels[];
  sideLeft: SpriteLevels[];
  /** Gait cycles per body length walked. */
  cyclesPerLength: number;
  topLoadAnchor: LoadAnchor;
  sideLoadAnchor: LoadAnchor;
}

export interface AntSprites {
  image: SkImage;
  forms: Record<AntForm, FormSprites>;
  /** The variants of each item. */
  items: Record<ItemKind, SpriteLevels[]>;
  /** Releases this reference. The image is disposed with the last reference to it. */
  dispose(): void;
}

export interface SpriteBatch {
  /** Empties the batch. pixelsPerUnit (device pixels per canvas unit) selects each sprite's level of detail. */
  begin(pixelsPerUnit: number): void;
  /** Adds the ant and her load. */
  addAnt(ant: AntSprite): void;
  /** Adds only the ant's load. */
  addLoad(ant: AntSprite): void;
  /** variant is any non-negative integer; it wraps around the kind's variants. angle is in radians. */
  addItem(kind: ItemKind, variant: number, x: number, y: number, angle: number, length: number): void;
  /** Draws the sprites in the order added, with one drawAtlas call. */
  draw(canvas: SkCanvas, opacity?: number): void;
  setColorFilter(colorFilter: SkColorFilter | null): void;
  dispose(): void;
}

export interface LiveAntRenderer {
  /** Draws one ant and her load with the full shader. pixelsPerUnit is device pixels per canvas unit. */
  drawLiveAnt(canvas: SkCanvas, ant: AntSprite, pixelsPerUnit: number): void;
  dispose(): void;
}
