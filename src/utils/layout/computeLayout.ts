import type { Insets, Layout, Posture, WindowRect, WindowSize } from '../../types/layout';
import { insetRect, intersectRects } from './rect';

const TABLET_MIN_SIDE = 600;
const TWO_COLUMN_MIN_WIDTH = 640;
const SHORT_MAX_HEIGHT = 480;
const HINGE_MARGIN = 8;
const DASHBOARD_WIDTH = { min: 330, max: 400, windowRatio: 0.33 };
const LANDSCAPE_SHEET_WIDTH = { max: 400, windowRatio: 0.62 };
const BOTTOM_SHEET_HEIGHT_RATIO = 0.64;

type Regions = Omit<Layout, 'window' | 'columnCount' | 'isShort' | 'safeSceneRect'>;

function getPhonePortraitRegions(windowRect: WindowRect, safeRect: WindowRect): Regions {
  return {
    kind: 'phonePortrait',
    sceneRect: windowRect,
    controlsRect: safeRect,
    dashboardRect: null,
    sheetRect: insetRect(windowRect, { top: windowRect.height * (1 - BOTTOM_SHEET_HEIGHT_RATIO) }),
    contentRect: safeRect,
    asideRect: null,
  };
}

function getPhoneLandscapeRegions(windowRect: WindowRect, safeRect: WindowRect): Regions {
  const sheetWidth = Math.min(LANDSCAPE_SHEET_WIDTH.max, safeRect.width * LANDSCAPE_SHEET_WIDTH.windowRatio);
  return {
    kind: 'phoneLandscape',
    sceneRect: windowRect,
    controlsRect: safeRect,
    dashboardRect: null,
    sheetRect: insetRect(safeRect, { left: safeRect.width - sheetWidth }),
    contentRect: safeRect,
    asideRect: null,
  };
}

function getTabletRegions(windowRect: WindowRect, safeRect: WindowRect): Regions {
  const { min, max, windowRatio } = DASHBOARD_WIDTH;
  const dashboardWidth = Math.min(max, Math.max(min, Math.round(safeRect.width * windowRatio)));
  const dashboardRect = insetRect(safeRect, { left: safeRect.width - dashboardWidth });
  const sceneRect = { ...windowRect, width: dashboardRect.x };
  return {
    kind: 'tablet',
    sceneRect,
    controlsRect: intersectRects(sceneRect, safeRect),
    dashboardRect,
    sheetRect: dashboardRect,
    contentRect: safeRect,
    asideRect: null,
  };
}

function getFoldedRegions(
  windowRect: WindowRect,
  safeRect: WindowRect,
  { kind, hinge }: Exclude<Posture, { kind: 'flat' }>,
): Regions {
  const isTabletop = kind === 'tabletop';
  const sceneRect = isTabletop
    ? { ...windowRect, height: hinge.y - HINGE_MARGIN }
    : { ...windowRect, width: hinge.x - HINGE_MARGIN };
  const oppositeRect = isTabletop
    ? insetRect(windowRect, { top: hinge.y + hinge.height + HINGE_MARGIN })
    : insetRect(windowRect, { left: hinge.x + hinge.width + HINGE_MARGIN });
  const contentRect = intersectRects(oppositeRect, safeRect);
  return {
    kind,
    sceneRect,
    controlsRect: contentRect,
    dashboardRect: null,
    sheetRect: contentRect,
    contentRect,
    asideRect: intersectRects(sceneRect, safeRect),
  };
}

/** Returns false for a hinge outside the window: a fold event can arrive before the window's new size. */
function isHingeInsideWindow({ x, y, width, height }: WindowRect, window: WindowSize): boolean {
  return x + width / 2 < window.width && y + height / 2 < window.height;
}

function getRegions(windowRect: WindowRect, safeRect: WindowRect, posture: Posture): Regions {
  if (posture.kind !== 'flat' && isHingeInsideWindow(posture.hinge, windowRect)) {
    return getFoldedRegions(windowRect, safeRect, posture);
  }
  if (Math.min(windowRect.width, windowRect.height) >= TABLET_MIN_SIDE) {
    return getTabletRegions(windowRect, safeRect);
  }
  return windowRect.width > windowRect.height
    ? getPhoneLandscapeRegions(windowRect, safeRect)
    : getPhonePortraitRegions(windowRect, safeRect);
}

/** Divides the window into the regions that every screen, sheet and dialog is positioned in. */
export function computeLayout(window: WindowSize, safeAreaInsets: Insets, posture: Posture): Layout {
  const windowRect = { x: 0, y: 0, width: window.width, height: window.height };
  const safeRect = insetRect(windowRect, safeAreaInsets);
  const regions = getRegions(windowRect, safeRect, posture);
  const { width, height } = regions.contentRect;
  return {
    ...regions,
    window,
    safeSceneRect: intersectRects(regions.sceneRect, safeRect),
    columnCount: width >= TWO_COLUMN_MIN_WIDTH ? 2 : 1,
    isShort: height <= SHORT_MAX_HEIGHT && width > SHORT_MAX_HEIGHT,
  };
}
