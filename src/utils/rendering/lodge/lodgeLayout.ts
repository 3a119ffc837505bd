import type { LodgeLayout, LodgeProp, LodgePropId } from '../../../types/lodge';
import type { Rectangle } from '../../../types/scene';

/** Extent of each prop's drawing, in drawing units from its bottom center. */
const PROP_EXTENTS: Record<LodgePropId, Rectangle> = {
  computer: { x: -39, y: -70, width: 79, height: 73 },
  foodJar: { x: -23, y: -64, width: 46, height: 65 },
  books: { x: -43, y: -53, width: 91, height: 54 },
  lamp: { x: -37, y: -68, width: 74, height: 71 },
  sprayBottle: { x: -23, y: -68, width: 42, height: 69 },
  radio: { x: -35, y: -83, width: 70, height: 84 },
  loudspeaker: { x: -24, y: -72, width: 46, height: 73 },
};

/** The radio's aerial is drawn, but does not respond to a press. */
const RADIO_CABINET_EXTENT: Rectangle = { x: -35, y: -50, width: 70, height: 51 };

const MIN_WIDE_ASPECT_RATIO = 1;

/** Converts a rectangle in a prop's drawing units to millimeters. */
export function transformPropRect(extent: Rectangle, { x, y, scale }: Pick<LodgeProp, 'x' | 'y' | 'scale'>): Rectangle {
  return {
    x: x + extent.x * scale,
    y: y + extent.y * scale,
    width: extent.width * scale,
    height: extent.height * scale,
  };
}

function createProp(id: LodgePropId, x: number, y: number, scale: number): LodgeProp {
  const imageRect = transformPropRect(PROP_EXTENTS[id], { x, y, scale });
  const rect = id === 'radio' ? transformPropRect(RADIO_CABINET_EXTENT, { x, y, scale }) : imageRect;
  return { id, x, y, scale, rect, imageRect };
}

const TALL_LAYOUT: LodgeLayout = {
  id: 'tall',
  fitRect: { x: -27, y: -100, width: 354, height: 586 },
  windowRect: { x: 53, y: -148, width: 194, height: 114 },
  deskY: 390,
  furnitureRects: {
    window: { x: 14, y: -168, width: 272, height: 150 },
    shelves: { x: -150, y: -112, width: 600, height: 128 },
    desk: { x: -50, y: 396, width: 420, height: 150 },
  },
  props: [
    createProp('computer', 17, -28, 0.91),
    createProp('radio', 236, -27, 0.86),
    createProp('loudspeaker', 301, -27, 0.91),
    createProp('books', 19, 473, 0.95),
    createProp('foodJar', 89, 481, 0.91),
    createProp('sprayBottle', 205, 482, 0.84),
    createProp('lamp', 284, 480, 0.98),
  ],
};

const WIDE_LAYOUT: LodgeLayout = {
  id: 'wide',
  fitRect: { x: -258, y: -22, width: 816, height: 490 },
  windowRect: { x: -226, y: 0, width: 184, height: 244 },
  deskY: 382,
  furnitureRects: {
    window: { x: -264, y: -22, width: 256, height: 314 },
    shelves: { x: 318, y: -8, width: 244, height: 312 },
    desk: { x: -280, y: 396, width: 870, height: 120 },
  },
  props: [
    createProp('books', 386, 143, 1.14),
    createProp('radio', 380, 265, 1.26),
    createProp('loudspeaker', 468, 265, 1.18),
    createProp('computer', -168, 432, 1.66),
    createProp('foodJar', -52, 450, 1.21),
    createProp('sprayBottle', 360, 451, 1.21),
    createProp('lamp', 474, 441, 1.66),
  ],
};

export const LODGE_LAYOUTS = [TALL_LAYOUT, WIDE_LAYOUT];

/** Returns the arrangement for a region whose width divided by its height is aspectRatio. */
export function getLodgeLayout(aspectRatio: number): LodgeLayout {
  return aspectRatio >= MIN_WIDE_ASPECT_RATIO ? WIDE_LAYOUT : TALL_LAYOUT;
}
