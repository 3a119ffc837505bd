import type { Insets, Layout, WindowRect } from '../../types/layout';
import { insetRect } from './rect';

export const CONTROLS_MARGIN = 10;
export const HEADER_HEIGHT = 46;
export const BAR_THICKNESS = 64;
export const LANDSCAPE_DOCK_WIDTH = 320;

const HEADER_EXTENT = HEADER_HEIGHT + CONTROLS_MARGIN;
const BAR_EXTENT = BAR_THICKNESS + CONTROLS_MARGIN;

export function isFolded({ kind }: Layout): boolean {
  return kind === 'tabletop' || kind === 'book';
}

/** Returns the part of the scene that neither the system bars, the header nor the bar covers. */
export function getUncoveredSceneRect(layout: Layout): WindowRect {
  if (isFolded(layout)) return layout.safeSceneRect;
  const barInset = layout.kind === 'phoneLandscape' ? { right: BAR_EXTENT } : { bottom: BAR_EXTENT };
  return insetRect(layout.safeSceneRect, { top: HEADER_EXTENT, ...barInset });
}

/** Returns the distances from the edges of the scene to its uncovered part, optionally beside a landscape phone's card. */
export function getSceneInsets(layout: Layout, isDockExcluded = false): Insets {
  const { sceneRect } = layout;
  const dockWidth = isDockExcluded && layout.kind === 'phoneLandscape' ? LANDSCAPE_DOCK_WIDTH : 0;
  const { x, y, width, height } = insetRect(getUncoveredSceneRect(layout), { right: dockWidth });
  return {
    top: y - sceneRect.y,
    left: x - sceneRect.x,
    right: sceneRect.x + sceneRect.width - x - width,
    bottom: sceneRect.y + sceneRect.height - y - height,
  };
}

/** Cinematic fills the window, except in a folded posture, where the scene stays on its side of the hinge. */
export function getCinematicRect(layout: Layout): WindowRect {
  return isFolded(layout) ? layout.sceneRect : { x: 0, y: 0, ...layout.window };
}
