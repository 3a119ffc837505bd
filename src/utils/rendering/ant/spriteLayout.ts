import type { AntForm, ItemKind, LoadAnchor } from '../../../types/antSprite';

export const WALK_FRAME_COUNT = 8;
export const IDLE_FRAME_COUNT = 3;

/** The length of a sprite at each level of detail. Each is twice the one before, so no mipmaps are needed. */
export const LEVEL_LENGTHS_PX = [16, 32, 64, 128, 256];

/** The rectangle in the sheet, the origin within that rectangle, and the sprite's length: all in pixels. */
export type FrameRecord = [
  x: number,
  y: number,
  width: number,
  height: number,
  pivotX: number,
  pivotY: number,
  length: number,
];

/** Indices into SheetLayout.frames, one per level of detail. The largest levels may be absent. */
export type LevelIndices = number[];

export interface FormLayout {
  top: LevelIndices[];
  sideRight: LevelIndices[];
  sideLeft: LevelIndices[];
  cyclesPerLength: number;
  topLoadAnchor: LoadAnchor;
  sideLoadAnchor: LoadAnchor;
}

/** The JSON file that accompanies a sprite sheet. */
export interface SheetLayout {
  /** Each element is a FrameRecord; JSON imports do not infer tuples. */
  frames: number[][];
  forms: Record<AntForm, FormLayout>;
  items: Record<ItemKind, LevelIndices[]>;
}
