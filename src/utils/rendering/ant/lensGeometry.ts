import type { Rectangle } from '../../../types/scene';

// The Lens's pictures and its views share one coordinate space, which is scaled to fit the screen.

export const LENS_STAGE_SIZE = { width: 390, height: 474 };

export const LENS_GLASS = { x: 202, y: 180, radius: 160 };

export const LENS_GLASS_BOUNDS: Rectangle = {
  x: LENS_GLASS.x - LENS_GLASS.radius,
  y: LENS_GLASS.y - LENS_GLASS.radius,
  width: 2 * LENS_GLASS.radius,
  height: 2 * LENS_GLASS.radius,
};

export const DISH = { x: 186, y: 290, radius: 176 };

/** The area that each picture covers. The magnifier's handle and the brush extend beyond the stage. */
export const LENS_PICTURE_BOUNDS = {
  dish: { x: -6, y: 100, width: 392, height: 392 },
  magnifier: { x: 10, y: -6, width: 470, height: 510 },
  brush: { x: -130, y: 364, width: 290, height: 380 },
} satisfies Record<string, Rectangle>;

export const BRUSH_TIP = { x: 142, y: 384 };
