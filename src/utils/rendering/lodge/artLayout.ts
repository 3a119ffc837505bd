import type { Rectangle } from '../../../types/scene';

// The geometry of the lodge's images, shared by the generator and the renderer.

/** One repeat of the wall and of the desk, in millimeters. y is relative to the line where the two meet. */
export const WALL_TILE: Rectangle = { x: -106, y: -192, width: 512, height: 192 };
export const DESK_TILE: Rectangle = { x: -106, y: 0, width: 512, height: 256 };

/** The parts of the farm's frame, in millimeters. */
export const FRAME_RECTS = {
  leftPost: { x: -7, y: -4, width: 7, height: 408 },
  rightPost: { x: 300, y: -4, width: 7, height: 408 },
  plinth: { x: -24, y: 400, width: 348, height: 31 },
  lampBar: { x: -11, y: -13, width: 322, height: 14 },
  lampTube: { x: -12, y: -22, width: 324, height: 23 },
  heatMatGlow: { x: -18, y: 404, width: 336, height: 26 },
} satisfies Record<string, Rectangle>;

export const NAME_PLATE_RECT: Rectangle = { x: 101, y: 404, width: 98, height: 10.6 };
export const READOUT_RECT: Rectangle = { x: 206, y: 404.2, width: 32, height: 10.4 };

/** The parts of props that emit light, in the prop's drawing units. */
export const SCREEN_EXTENT: Rectangle = { x: -40, y: -76, width: 76, height: 66 };
export const DIAL_EXTENT: Rectangle = { x: -2, y: -50, width: 40, height: 40 };

/** The rows of the tree sheet. */
export const FOLIAGE_IDS = ['spring', 'summer', 'autumn', 'winter', 'snow'] as const;
export type FoliageId = (typeof FOLIAGE_IDS)[number];

/** Variants below CONIFER_VARIANT_COUNT are conifers, and the others are broadleaf trees. */
export const TREE_VARIANT_COUNT = 4;
export const CONIFER_VARIANT_COUNT = 2;

const NEAR_TREE_PX = 256;
const FAR_TREE_PX = 48;
export const TREE_SHEET_WIDTH_PX = TREE_VARIANT_COUNT * NEAR_TREE_PX + FAR_TREE_PX;
export const TREE_SHEET_HEIGHT_PX = FOLIAGE_IDS.length * NEAR_TREE_PX;

/** Returns a tree's square cell in the sheet. The tree stands on the center of its bottom edge. */
export function getTreeCell(foliageId: FoliageId, variant: number, isNear: boolean): Rectangle {
  const rowY = FOLIAGE_IDS.indexOf(foliageId) * NEAR_TREE_PX;
  return isNear
    ? { x: variant * NEAR_TREE_PX, y: rowY, width: NEAR_TREE_PX, height: NEAR_TREE_PX }
    : {
        x: TREE_VARIANT_COUNT * NEAR_TREE_PX,
        y: rowY + variant * FAR_TREE_PX,
        width: FAR_TREE_PX,
        height: FAR_TREE_PX,
      };
}
