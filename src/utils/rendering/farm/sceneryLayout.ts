import type { Rectangle } from '../../../types/scene';

/** The extent of each sprite around its anchor, in millimeters, followed by its resolution. */
type SpriteExtent = [x: number, y: number, width: number, height: number, pixelsPerMm: number];

// Plants and the dish are anchored on the ground, the hopper and nozzle on the lid, and the rest at their centers.
// The order is by descending pixel height, which packs the rows tightly.
const SPRITE_EXTENTS = {
  seededGrass: [-21, -66, 42, 68, 11],
  longRoot: [-20, -1, 40, 82, 9],
  forkedRoot: [-24, -1, 48, 52, 11],
  shortRoot: [-14, -1, 28, 32, 13],
  tallGrass: [-19, -38, 38, 40, 12],
  closedPort: [-17, -17, 34, 36, 13],
  openPort: [-17, -17, 41, 36, 13],
  fullHopper: [-11, 0, 22, 36, 12],
  emptyHopper: [-11, 0, 22, 36, 12],
  shortGrass: [-12, -20, 24, 22, 16],
  clover: [-8, -20, 16, 22, 16],
  denseMould: [-10, -10, 20, 20, 16],
  sparseMould: [-10, -10, 20, 20, 16],
  nozzle: [-6, 0, 12, 19, 16],
  roundMoss: [-11, -11, 22, 15, 16],
  flatMoss: [-12, -11, 24, 15, 16],
  lampGlow: [-150, 0, 300, 100, 2],
  mistCone: [-40, 0, 80, 76, 2],
  dish: [-14, -4, 28, 7, 20],
  droplet: [-1.25, -1.25, 2.5, 2.5, 40],
  shadow: [-1, -1, 2, 2, 32],
} satisfies Record<string, SpriteExtent>;

export type SceneryName = keyof typeof SPRITE_EXTENTS;

export interface ScenerySprite {
  extentMm: Rectangle;
  sourcePx: Rectangle;
  pixelsPerMm: number;
}

export const SCENERY_SHEET_WIDTH_PX = 2048;
const GUTTER_PX = 16;

function packSprites(): Record<SceneryName, ScenerySprite> {
  let [left, top, rowBottom] = [0, 0, 0];
  const entries = Object.entries(SPRITE_EXTENTS).map(([name, [x, y, width, height, pixelsPerMm]]) => {
    const [widthPx, heightPx] = [width * pixelsPerMm, height * pixelsPerMm];
    if (left + widthPx > SCENERY_SHEET_WIDTH_PX) [left, top] = [0, rowBottom + GUTTER_PX];
    const sourcePx = { x: left, y: top, width: widthPx, height: heightPx };
    left += widthPx + GUTTER_PX;
    rowBottom = Math.max(rowBottom, top + heightPx);
    return [name, { extentMm: { x, y, width, height }, sourcePx, pixelsPerMm }];
  });
  return Object.fromEntries(entries);
}

export const SCENERY_SPRITES = packSprites();
