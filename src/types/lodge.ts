import type { Rectangle } from './scene';

// Lengths are in millimeters, with the origin at the top left of the farm's glass.

export type LodgePropId = 'computer' | 'foodJar' | 'books' | 'lamp' | 'sprayBottle' | 'radio' | 'loudspeaker';

export type LodgeLayoutId = 'tall' | 'wide';

export interface LodgeProp {
  id: LodgePropId;
  /** Bottom center of the prop. */
  x: number;
  y: number;
  /** Millimeters per drawing unit. */
  scale: number;
  /** The area that responds to a press. */
  rect: Rectangle;
  /** The area that the prop's image covers. */
  imageRect: Rectangle;
}

export interface LodgeLayout {
  id: LodgeLayoutId;
  /** Contains the farm and every prop; the camera's widest view fits it. The wall and the desk repeat beyond it. */
  fitRect: Rectangle;
  /** The window's glass. */
  windowRect: Rectangle;
  /** Where the wall meets the desk. */
  deskY: number;
  /** The areas that the three furniture images cover. */
  furnitureRects: Record<'window' | 'shelves' | 'desk', Rectangle>;
  props: readonly LodgeProp[];
}
